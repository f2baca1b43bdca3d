const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = [
  'index.ts',
  'registerApp.tsx',
  '{app,components,lib,modules,dev}/**/*.{ts,tsx}',
];
const PURE_FILES = ['lib/{rules,stats,share}/**/*.ts'];

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['./app'],
  ['./components'],
  ['./lib/store'],
  ['./lib/storage'],
  ['./lib/services', './lib/theme'],
  ['./lib/share', './lib/stats', './lib/format'],
  ['./lib/rules'],
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: LAYERS.flat(), from: ['./lib/adapters', './modules'] },
  {
    target: ['./index.ts', './registerApp.tsx', './app', './components', './lib', './modules'],
    from: './dev',
  },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

const IMPURE_CALLS = [
  { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
  { object: 'Math', property: 'random', message: 'Take the random source as a parameter.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-nested-ternary': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: PURE_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*'] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ...IMPURE_CALLS],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  {
    // These are not type-checked, so the linter reports undefined names.
    files: ['{tests,e2e,benchmarks,scripts}/**/*.{ts,tsx}'],
    languageOptions: { globals: globals.node },
    rules: { 'no-undef': 'error' },
  },
  prettierConfig,
]);
