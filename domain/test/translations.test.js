import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import {
  extractKeys,
  findCatalogErrors,
  findUndefinedKeys,
  listUsedKeys,
  loadCatalogs,
} from './translation-checks.js';

const TRANSLATED_WORKSPACES = ['mobile', 'server', 'web'];

for (const workspace of TRANSLATED_WORKSPACES) {
  const sourceDirectory = path.join(import.meta.dirname, '../..', workspace, 'src');

  test(`${workspace}: every language has all keys, plural forms and interpolation names`, () => {
    assert.deepEqual(findCatalogErrors(loadCatalogs(sourceDirectory)), []);
  });

  test(`${workspace}: every literal key passed to t() exists`, () => {
    const usedKeys = listUsedKeys(sourceDirectory);

    assert.notEqual(usedKeys.length, 0);
    assert.deepEqual(findUndefinedKeys(usedKeys, loadCatalogs(sourceDirectory).en), []);
  });
}

test('a key that a language lacks is reported', () => {
  const catalogs = { en: { save: 'Save' }, de: {} };

  assert.deepEqual(findCatalogErrors(catalogs), ['de: missing key save']);
});

test('a key that English lacks is reported', () => {
  const catalogs = { en: {}, de: { save: 'Speichern' } };

  assert.deepEqual(findCatalogErrors(catalogs), ['de: unexpected key save']);
});

test('a missing Polish plural form is reported', () => {
  const catalogs = {
    en: { tags_one: 'One tag', tags_other: '{{count}} tags' },
    pl: { tags_one: '{{count}} tag', tags_many: '{{count}} tagów', tags_other: '{{count}} tagu' },
  };

  assert.deepEqual(findCatalogErrors(catalogs), ['pl: missing key tags_few']);
});

test('a different interpolation name is reported', () => {
  const catalogs = { en: { greeting: 'Hello {{name}}' }, de: { greeting: 'Hallo {{user}}' } };

  assert.deepEqual(findCatalogErrors(catalogs), ['de: greeting interpolates [user], expected [name]']);
});

test('an undefined key in a conditional t() argument is reported', () => {
  const usedKeys = extractKeys("<Text>{t(isNew ? 'add' : 'save')}</Text>");

  assert.deepEqual(findUndefinedKeys(usedKeys, { save: 'Save' }), ['add']);
});
