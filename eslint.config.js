import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';

const TEST_FILES = ['*/test/**'];

function forbidImports(target, sources) {
  return sources.map((from) => ({ target, from }));
}

const WORKSPACE_IMPORT_ZONES = [
  ...forbidImports('./domain', ['./server', './mobile', './web', './dev']),
  ...forbidImports('./server', ['./mobile', './web', './dev']),
  ...forbidImports('./web', ['./server', './mobile', './dev']),
  ...forbidImports('./mobile', ['./server', './web', './dev']),
];

const MOBILE_IMPORT_ZONES = [
  ...forbidImports(
    ['./mobile/src/components', './mobile/src/hooks'],
    ['./mobile/src/screens', './mobile/src/navigation'],
  ),
  ...forbidImports(
    ['./mobile/src/services', './mobile/src/stores'],
    ['./mobile/src/screens', './mobile/src/navigation', './mobile/src/components', './mobile/src/hooks'],
  ),
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', 'dev/.data', 'test-results']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', 350],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...WORKSPACE_IMPORT_ZONES, ...MOBILE_IMPORT_ZONES] }],
    },
  },
  {
    files: ['mobile/App.js', 'mobile/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/device/*'], message: 'Only entry points import device adapters.' }] },
      ],
    },
  },
  {
    files: ['mobile/App.js', 'mobile/src/**/*.js', 'web/src/**/*.jsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              'description',
              'message',
              'placeholder',
              'helperText',
              'alt',
              'accessibilityHint',
            ],
          },
          callees: { exclude: ['.*'] },
          'should-validate-template': true,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name="showToast"][arguments.0.type=/Literal$/]',
          message: 'Pass a translated message to showToast.',
        },
      ],
    },
  },
  {
    files: [
      '*.js',
      '*/*.config.{js,cjs}',
      'server/**',
      'dev/**',
      'bench/**',
      'e2e/**',
      '.ci/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['server/scripts/**', 'dev/**', 'bench/**', 'e2e/screenshots/**', '.ci/**'],
    rules: { 'no-console': 'off' },
  },
]);
