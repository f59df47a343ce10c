const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const DEV_IMPORTS = {
  group: ['**/dev', '**/dev/**'],
  message: 'Production code must not import from dev/.',
};
const UPPER_LAYER_IMPORTS = {
  group: ['@/screens/*', '**/screens/*'],
  message: 'Imports point from screens to the other layers, never back.',
};
const IMPURE_IMPORTS = {
  regex: '^(react|expo|@expo|@react|@/(?!domain/))',
  message: 'src/domain holds pure rules and imports no framework or other layer.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', '**/*.generated.*', 'test-results'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      // Hermes lacks these, so a test would pass where a phone throws.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Array', property: 'fromAsync' },
      ],
      // These parse every imported package; tsc reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  // Playwright's fixture callback `use` is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['mobile/src/**', 'mobile/index.ts'], [DEV_IMPORTS]),
  restrictImports(
    ['mobile/src/{components,database,hooks,services,stores}/**'],
    [DEV_IMPORTS, UPPER_LAYER_IMPORTS],
  ),
  restrictImports(['mobile/src/domain/**'], [DEV_IMPORTS, IMPURE_IMPORTS]),
]);
