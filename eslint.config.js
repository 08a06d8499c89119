const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports run down each list, never back up. Folders on one row may use each other.
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['src/api'],
  ['src/services'],
  ['src/utils'],
  ['constants'],
];
const SERVER_LAYERS = [
  ['moderation', 'flows'],
  ['picks', 'cards', 'chat', 'dates'],
  ['matches', 'screening'],
  ['profiles', 'accounts', 'membership', 'notices'],
  ['policies'],
  ['db'],
  ['platform'],
].map((row) => row.map((folder) => `server/src/${folder}`));

const upwardImports = (layers) =>
  layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports run down the layers, never back up.',
  }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.local']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', '*.config.js'],
    languageOptions: { globals: globals.node },
    // That rule is about Expo's bundler, which never sees these files.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['**/__tests__/**', 'test/screens/**'],
    ignores: ['server/**', 'dev/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    ignores: ['dev/**', 'test/**', '**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: '.',
              from: ['dev', 'test'],
              message: 'The product ships without dev/ and test/; hand stand-ins in instead.',
            },
            { target: APP_LAYERS.flat(), from: 'server' },
            { target: 'server', from: APP_LAYERS.flat() },
            ...upwardImports(APP_LAYERS),
            ...upwardImports(SERVER_LAYERS),
          ],
        },
      ],
    },
  },
]);
