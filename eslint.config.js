const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE_DIRECTORY = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'data', 'services', 'lib', 'constants'];
const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: `${SOURCE_DIRECTORY}/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `${SOURCE_DIRECTORY}/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' > ')}.`,
}));
const PRODUCT_ZONE = {
  target: 'apps/mobile',
  from: ['dev', 'e2e', 'bench', 'apps/mobile/tests'],
  message: 'Product code must not import development or test code.',
};

// Metro does not tree-shake, so a barrel import ships the whole package.
const BARREL_IMPORTS = [
  { regex: '^lucide-react-native(/icons)?$', message: 'Import lucide-react-native/icons/<name>.' },
  { regex: '^@expo-google-fonts/[^/]+$', message: 'Import @expo-google-fonts/<family>/<weight>.' },
  { regex: '^date-fns(/locale|/fp)?$', message: 'Import date-fns/<function>.' },
].map((pattern) => ({ ...pattern, allowTypeImports: true }));
const REACT_IMPORTS = {
  regex: '^(react|react-native|expo-router|@legendapp/state/react)($|/)',
  message: 'The data layer is plain TypeScript: use React from hooks.',
};

// Node and Chromium have these APIs, so no test would catch their use.
const HERMES_MISSING_PROPERTIES = [
  ...['toSorted', 'toBase64', 'fromBase64'].map((property) => ({ property })),
  { object: 'Array', property: 'fromAsync' },
  ...['randomUUID', 'getRandomValues', 'subtle'].map((property) => ({ object: 'crypto', property })),
  ...[
    'RelativeTimeFormat',
    'Segmenter',
    'PluralRules',
    'ListFormat',
    'DisplayNames',
    'DurationFormat',
    'Locale',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
  pathGroups: [{ pattern: '@{,assets,tests}/**', group: 'internal' }],
  pathGroupsExcludedImportTypes: [],
  'newlines-between': 'always',
  alphabetize: { order: 'asc' },
};

const DEV_ENTRY_MESSAGE = 'Development and browser behaviour belongs in dev/app.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/generated',
    'apps/server',
    'dev/server',
    'apps/mobile/{android,ios}',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/apps/mobile/tsconfig.json` } },
      // tsc checks the exports of packages, which ESLint would otherwise parse again.
      'import/ignore': ['node_modules'],
    },
  },
  {
    files: ['eslint.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
      'import/order': ['error', IMPORT_ORDER],
    },
  },
  {
    files: ['apps/mobile/index.tsx', `${SOURCE_DIRECTORY}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...LAYER_ZONES, PRODUCT_ZONE] }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: DEV_ENTRY_MESSAGE }],
      'no-restricted-imports': ['error', { patterns: BARREL_IMPORTS }],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
          message: DEV_ENTRY_MESSAGE,
        },
        {
          selector: 'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
          message: DEV_ENTRY_MESSAGE,
        },
      ],
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/data/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...BARREL_IMPORTS, REACT_IMPORTS] }] },
  },
  {
    // A Playwright fixture's use() is not the React hook.
    files: ['{e2e,bench}/**/*.ts'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
