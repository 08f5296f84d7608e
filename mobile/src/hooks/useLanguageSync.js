import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '@dutytap/domain/languages';
import { useRuntime } from './useRuntime';

/** Keeps the interface language in line with `locale` and with the device's languages. */
export function useLanguageSync(locale) {
  const { i18n } = useTranslation();
  const { appStateMonitor, deviceLocale } = useRuntime();

  useLayoutEffect(() => {
    function applyLanguage() {
      const language = resolveLanguage(locale, deviceLocale.getLanguageCodes());
      if (language !== i18n.language) {
        i18n.changeLanguage(language);
      }
    }
    applyLanguage();
    // Android does not restart the app when the device language changes.
    return appStateMonitor.subscribe(applyLanguage);
  }, [appStateMonitor, deviceLocale, i18n, locale]);
}
