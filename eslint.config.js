const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const importSortPlugin = require('eslint-plugin-simple-import-sort');

const SOURCE_DIRECTORY = `${__dirname}/mobile/src`;

/** A layer imports only from the layers after it. docs/architecture.md describes each. */
const LAYERS = [
  'shell',
  'screens',
  'device',
  'components',
  'navigation',
  'hooks',
  'sync',
  'services',
  'stores',
  'database',
  'domain',
  'constants',
];

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  message: `${layer}/ imports only from the layers after it in LAYERS.`,
}));
const FEATURE_ZONES = readdirSync(`${SOURCE_DIRECTORY}/screens`).map((feature) => ({
  target: `./screens/${feature}`,
  from: './screens',
  except: [`./${feature}`],
  message: 'Code that two features share belongs in components/, hooks/ or domain/.',
}));
const ENTRY_ZONES = [
  {
    target: ['.', '../index.ts'],
    from: '../dev',
    message: 'Production code must not import from dev/.',
  },
  {
    target: ['./shell', './screens'],
    from: './device',
    message: 'Only an entry point imports device adapters; use useServices().',
  },
];

function restrictPackages(files, pattern) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', '**/*.generated.*', 'test-results'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: {
      'simple-import-sort/imports': 'error',
      // Hermes lacks these, so a test would pass where a phone throws.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Array', property: 'fromAsync' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(useDeferredValue|useTransition|startTransition)$/]',
          message:
            'FlashList mutates its layout while rendering, so an interrupted render crashes it.',
        },
      ],
      // These parse every imported package; tsc reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        afterEach: 'readonly',
        beforeEach: 'readonly',
        jest: 'readonly',
      },
    },
  },
  // Playwright's fixture callback `use` is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['mobile/src/**', 'mobile/index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: SOURCE_DIRECTORY, zones: [...LAYER_ZONES, ...FEATURE_ZONES, ...ENTRY_ZONES] },
      ],
    },
  },
  restrictPackages(['mobile/src/{screens,shell,components}/**'], {
    regex: '^react-native$',
    importNames: ['Modal'],
    message: 'Use ThemedModal, which carries the theme into the modal.',
  }),
  restrictPackages(['mobile/src/{database,services,sync}/**'], {
    regex: '^(react|@tanstack/react-query)$',
    allowImportNamePattern: '^[A-Z]',
    message: 'Hooks belong in hooks/, and components in components/ or device/.',
  }),
  restrictPackages(['mobile/src/domain/**'], {
    regex: '^(react|expo|@expo|@react)',
    message: 'domain/ holds pure rules and imports no framework.',
  }),
]);
