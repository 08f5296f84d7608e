import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

/** Returns the `t` function for the texts of `workspace`, 'web' or 'mobile', in `language`. */
export function createTranslator(workspace, language) {
  const directory = path.join(import.meta.dirname, '../..', workspace, 'src/i18n', language);
  const readJson = (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
  const translation = Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [path.parse(fileName).name, readJson(fileName)]),
  );
  const i18n = createInstance();
  const resources = { [language]: { translation } };
  i18n.init({ lng: language, resources, initAsync: false, interpolation: { escapeValue: false } });
  return i18n.t;
}
