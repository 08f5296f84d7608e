import { getLocales } from 'expo-localization';

export const deviceLocale = {
  /** Returns the device's language codes, most preferred first. */
  getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
};
