const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// What each of the app's folders may import from the others.
const BASICS = ['codes', 'store', 'text', 'constants', 'locales'];
const MAY_IMPORT = {
  app: ['screens', 'components', 'contexts'],
  screens: ['components', 'hooks', 'contexts', ...BASICS],
  components: ['hooks', 'contexts', ...BASICS],
  hooks: ['contexts', ...BASICS],
  contexts: BASICS,
  store: ['codes', 'text', 'locales'],
  codes: ['text', 'locales'],
  text: [],
  constants: [],
  locales: [],
  reader: ['codes'],
  services: ['reader'],
};
const APP_FOLDERS = Object.keys(MAY_IMPORT);

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: [...APP_FOLDERS, 'dev', 'test'].filter(
    (from) => from !== target && !allowed.includes(from),
  ),
}));

const NOT_IN_HERMES = 'Node and Chromium have this, but Hermes, on the phone, does not.';
const NO_NETWORK = 'The app makes no network calls.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    rules: {
      'no-unused-vars': 'error',
      curly: ['error', 'multi-line'],
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      // The plugin's resolver does not follow a package's `exports`.
      'import/no-unresolved': [
        'error',
        { ignore: ['^bwip-js/', '^zxing-wasm/', '^@hyzyla/pdfium', '^p-timeout'] },
      ],
    },
  },
  {
    files: ['index.js', 'Root.js', ...APP_FOLDERS.map((folder) => `${folder}/**`)],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': [
        'error',
        { name: 'WebAssembly', message: NOT_IN_HERMES },
        ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({ name, message: NO_NETWORK })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'Segmenter', message: NOT_IN_HERMES },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Hand in a stand-in from dev/ instead.' },
      ],
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'dev/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
