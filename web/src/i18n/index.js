import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, LANGUAGES, resolveLanguage } from '@dutytap/domain/languages';
import { selectLanguage, usePreferenceStore } from '../stores/preference-store';
import { useSessionStore } from '../stores/session-store';

const TRANSLATIONS_BY_PATH = import.meta.glob('./*/*.json', { eager: true, import: 'default' });

/** A key starts with the name of its JSON file: 'members.title' is in <language>/members.json. */
function buildResources() {
  const resources = Object.fromEntries(LANGUAGES.map((language) => [language, { translation: {} }]));
  for (const [path, translations] of Object.entries(TRANSLATIONS_BY_PATH)) {
    const [, language, feature] = path.replace('.json', '').split('/');
    resources[language].translation[feature] = translations;
  }
  return resources;
}

/** The language chosen in this browser overrides the account's, which overrides the browser's default. */
function getPreferredLanguage() {
  const accountLocale = useSessionStore.getState().user?.locale;
  const browserLanguages = navigator.languages.map((languageTag) => languageTag.split('-')[0]);
  return resolveLanguage(usePreferenceStore.getState().language, [accountLocale, ...browserLanguages]);
}

export function createI18n() {
  // The app passes its language when it opens a page.
  const urlLanguage = new URLSearchParams(window.location.search).get('language');
  if (LANGUAGES.includes(urlLanguage)) {
    selectLanguage(urlLanguage);
  }

  const i18n = createInstance({
    lng: getPreferredLanguage(),
    fallbackLng: DEFAULT_LANGUAGE,
    resources: buildResources(),
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  i18n.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));
  i18n.init();

  function applyPreferredLanguage() {
    const language = getPreferredLanguage();
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }
  usePreferenceStore.subscribe(applyPreferredLanguage);
  useSessionStore.subscribe(applyPreferredLanguage);
  return i18n;
}
