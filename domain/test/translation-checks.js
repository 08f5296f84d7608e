// Checks for any source directory whose texts are in i18n/<language>/<namespace>.json.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Linter } from 'eslint';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../src/languages.js';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenTexts(value, key) {
  if (typeof value === 'string') {
    return [[key, value]];
  }
  return Object.entries(value).flatMap(([name, child]) => flattenTexts(child, `${key}.${name}`));
}

function loadCatalog(languageDirectory) {
  const fileNames = readdirSync(languageDirectory).filter((fileName) => fileName.endsWith('.json'));
  const entries = fileNames.flatMap((fileName) => {
    const texts = JSON.parse(readFileSync(path.join(languageDirectory, fileName), 'utf8'));
    return flattenTexts(texts, path.parse(fileName).name);
  });
  return Object.fromEntries(entries);
}

/** Returns one catalog per language. A catalog maps full keys, such as 'auth.signIn', to texts. */
export function loadCatalogs(sourceDirectory) {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, loadCatalog(path.join(sourceDirectory, 'i18n', language))]),
  );
}

/** Maps each key that `language` needs to its reference text. Plural forms refer to the `_other` text. */
function getRequiredTexts(referenceCatalog, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = Object.entries(referenceCatalog).flatMap(([key, text]) => {
    const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
    const pluralText = referenceCatalog[`${baseKey}_other`];
    // i18next accepts an optional `_zero` text in every language.
    if (pluralText === undefined || key === baseKey || key.endsWith('_zero')) {
      return [[key, text]];
    }
    return pluralCategories.map((category) => [`${baseKey}_${category}`, pluralText]);
  });
  return Object.fromEntries(entries);
}

function formatInterpolationNames(key, text) {
  const names = new Set(Array.from(text.matchAll(/{{\s*([\w.]+)/g), (match) => match[1]));
  // A singular text may use a word instead of the number.
  if (key.endsWith('_one')) {
    names.delete('count');
  }
  return [...names].sort().join(', ');
}

function findTextError(key, text, referenceText) {
  if (referenceText === undefined) {
    return `unexpected key ${key}`;
  }
  if (!text?.trim()) {
    return `missing key ${key}`;
  }
  const actualNames = formatInterpolationNames(key, text);
  const expectedNames = formatInterpolationNames(key, referenceText);
  return actualNames === expectedNames
    ? null
    : `${key} interpolates [${actualNames}], expected [${expectedNames}]`;
}

/** Compares the keys, plural forms and interpolation names of each catalog with the default language. */
export function findCatalogErrors(catalogs) {
  return Object.entries(catalogs).flatMap(([language, catalog]) => {
    const requiredTexts = getRequiredTexts(catalogs[DEFAULT_LANGUAGE], language);
    return Object.keys({ ...requiredTexts, ...catalog })
      .map((key) => findTextError(key, catalog[key], requiredTexts[key]))
      .filter(Boolean)
      .map((error) => `${language}: ${error}`);
  });
}

function listLiteralKeys(node) {
  switch (node.type) {
    case 'Literal':
      return [node.value];
    case 'ConditionalExpression':
      return [...listLiteralKeys(node.consequent), ...listLiteralKeys(node.alternate)];
    case 'ArrayExpression':
      return node.elements.flatMap(listLiteralKeys);
    default:
      return [];
  }
}

/** Returns the literal keys that `sourceText` passes to `t()` or `i18n.t()`. */
export function extractKeys(sourceText) {
  const keys = [];
  const visitor = {
    'CallExpression:matches([callee.name="t"], [callee.property.name="t"])': (call) => {
      keys.push(...listLiteralKeys(call.arguments[0]));
    },
  };
  const [parseError] = new Linter().verify(sourceText, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { translations: { rules: { 'extract-keys': { create: () => visitor } } } },
    rules: { 'translations/extract-keys': 'error' },
  });
  if (parseError) {
    throw new SyntaxError(parseError.message);
  }
  return keys;
}

export function listUsedKeys(sourceDirectory) {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((filePath) => /\.jsx?$/.test(filePath))
    .flatMap((filePath) => extractKeys(readFileSync(path.join(sourceDirectory, filePath), 'utf8')));
}

export function findUndefinedKeys(keys, catalog) {
  return keys.filter((key) => !(key in catalog) && !(`${key}_other` in catalog));
}
