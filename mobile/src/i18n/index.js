// Hermes lacks Intl.PluralRules. Without the polyfill, Polish plurals silently use the wrong form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, resolveLanguage, SYSTEM_LOCALE } from '@dutytap/domain/languages';
import * as de from './de';
import * as en from './en';
import * as pl from './pl';

export function createI18n(deviceLocale) {
  const i18n = createInstance();
  i18n.init({
    lng: resolveLanguage(SYSTEM_LOCALE, deviceLocale.getLanguageCodes()),
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en: { translation: en }, de: { translation: de }, pl: { translation: pl } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
