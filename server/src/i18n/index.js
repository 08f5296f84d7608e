import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@dutytap/domain/languages';

function loadTranslations(language) {
  const directory = path.join(import.meta.dirname, language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}

const i18n = createInstance();
i18n.init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: loadTranslations(language) }]),
  ),
  initAsync: false,
  // Pushes, e-mails and CSV files are plain text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

/** Returns i18next's `t` for `language`. A key starts with the name of its JSON file: 'push.shiftChanged'. */
export function getTranslator(language) {
  return i18n.getFixedT(language);
}
