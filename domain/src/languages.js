export const LANGUAGES = ['en', 'de', 'pl'];
export const DEFAULT_LANGUAGE = 'en';
export const SYSTEM_LOCALE = 'system';
export const LOCALES = [...LANGUAGES, SYSTEM_LOCALE];

/** Resolves a user's `locale` setting against the device's language codes, most preferred first. */
export function resolveLanguage(locale, deviceLanguageCodes) {
  return [locale, ...deviceLanguageCodes].find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}
