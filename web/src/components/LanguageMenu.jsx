import { mdiWeb } from '@mdi/js';
import { Button } from '@mui/material';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@dutytap/domain/languages';
import { selectLanguage } from '../stores/preference-store';
import { ActionMenu } from './ActionMenu';
import { Icon } from './Icon';

export function LanguageMenu({ sx }) {
  const { t, i18n } = useTranslation();
  const items = LANGUAGES.map((language) => ({
    label: t('common.languageName', { lng: language }),
    isSelected: language === i18n.language,
    onSelect: () => selectLanguage(language),
  }));
  return (
    <ActionMenu
      items={items}
      renderButton={(buttonProps) => (
        <Button
          aria-label={t('common.currentLanguage')}
          startIcon={<Icon path={mdiWeb} />}
          sx={sx}
          {...buttonProps}
        >
          {t('common.languageName')}
        </Button>
      )}
    />
  );
}
