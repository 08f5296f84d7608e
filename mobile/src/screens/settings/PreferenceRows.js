import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LANGUAGES, SYSTEM_LOCALE } from '@dutytap/domain/languages';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useMember } from '../../hooks/useMember';
import { useRuntime } from '../../hooks/useRuntime';
import { SYSTEM_THEME } from '../../services/theme-service';

function SelectRow({ icon, title, options, value, onSelect }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const { profileService, runInBackground } = useRuntime();
  const { user } = useMember();
  const options = [
    { value: SYSTEM_LOCALE, label: t('settings.followDevice') },
    ...LANGUAGES.map((language) => ({ value: language, label: t(`settings.language.${language}`) })),
  ];
  return (
    <SelectRow
      icon="translate"
      title={t('settings.language.title')}
      options={options}
      value={user.locale}
      onSelect={(locale) => runInBackground(profileService.selectLocale(locale))}
    />
  );
}

export function ThemeRow() {
  const { t } = useTranslation();
  const { themeService, runInBackground } = useRuntime();
  const selectedTheme = useStore(themeService.store, (state) => state.theme);
  const options = [
    { value: SYSTEM_THEME, label: t('settings.followDevice'), icon: 'cellphone' },
    { value: 'light', label: t('settings.theme.light'), icon: 'white-balance-sunny' },
    { value: 'dark', label: t('settings.theme.dark'), icon: 'weather-night' },
  ];
  return (
    <SelectRow
      icon="palette-outline"
      title={t('settings.theme.title')}
      options={options}
      value={selectedTheme}
      onSelect={(theme) => runInBackground(themeService.selectTheme(theme))}
    />
  );
}
