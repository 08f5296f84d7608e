import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the web platform's translations for `language`, keyed by feature. */
export function loadTranslations(language) {
  const directory = path.join(import.meta.dirname, '../../src/i18n', language);
  const readJson = (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [path.parse(fileName).name, readJson(fileName)]),
  );
}
