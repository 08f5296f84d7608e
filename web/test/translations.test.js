import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadTranslations } from './support/translations.js';

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' ? `${prefix}${name}` : listKeys(value, `${prefix}${name}.`),
  );
}

/** Returns the English keys, with the plural forms that `language` needs. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return listKeys(loadTranslations('en'))
    .filter((key) => !key.endsWith('_one'))
    .flatMap((key) =>
      key.endsWith('_other') ? pluralCategories.map((category) => key.replace(/other$/, category)) : key,
    );
}

for (const language of ['de', 'pl']) {
  test(`"${language}" has every English key, with its own plural forms`, () => {
    assert.deepEqual(listKeys(loadTranslations(language)).sort(), listExpectedKeys(language).sort());
  });
}
