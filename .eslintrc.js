const APP_FILES = ['App.jsx', 'index.js', 'src/**'];
const FIRMWARE_SHARED_FILES = [
  'src/battery/**',
  'src/logger/**',
  'src/protocol/**',
];

const PURE_LAYERS = ['battery', 'protocol', 'config', 'utils'];

/** The directories of src/ that each directory can import, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', ...PURE_LAYERS],
  screens: ['components', 'hooks', ...PURE_LAYERS],
  components: ['hooks', 'locales', ...PURE_LAYERS],
  hooks: ['store', ...PURE_LAYERS],
  store: ['services', ...PURE_LAYERS],
  services: ['database', 'simulator', 'logger', ...PURE_LAYERS],
  database: PURE_LAYERS,
  simulator: ['logger', ...PURE_LAYERS],
  logger: ['battery', 'protocol', 'utils'],
  battery: ['protocol', 'utils'],
  protocol: ['battery', 'utils'],
  config: PURE_LAYERS,
  utils: ['battery'],
  locales: ['config'],
  platform: ['utils'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, ...allowedLayers])].map(name => `./${name}`),
  })),
  { target: './App.jsx', from: './src/platform' },
  {
    target: ['./src', './App.jsx', './index.js', './firmware'],
    from: ['./dev', './test', './bench', './scripts'],
  },
];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'react-native-ble-plx',
  'react-native-haptic-feedback',
  'react-native-permissions',
  'react-native-share',
  'react-native-sqlite-storage',
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_GLOBALS = ['TextDecoder', 'structuredClone', 'Buffer'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { property: 'fromAsync' },
  { property: 'fromBase64' },
  { property: 'formatToParts' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'i18next'],
  env: { es2022: true },
  ignorePatterns: ['/build/', '/coverage/'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
  rules: {
    curly: 'error',
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'no-bitwise': 'off',
    'no-undef': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 2022,
        sourceType: 'module',
        ecmaFeatures: { jsx: true },
      },
      rules: {
        'ft-flow/define-flow-type': 'off',
        'ft-flow/use-flow-type': 'off',
      },
    },
    {
      files: APP_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...MISSING_HERMES_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_HERMES_PROPERTIES.map(property => ({
            ...property,
            message: HERMES_MESSAGE,
          })),
        ],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                'accessibilityHint',
                'accessibilityLabel',
                'aria-label',
                'cancelLabel',
                'caption',
                'confirmLabel',
                'description',
                'label',
                'message',
                'note',
                'placeholder',
                'subtitle',
                'text',
                'title',
              ],
            },
            callees: { include: ['String'] },
          },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-raw-text': [
          'error',
          { skip: ['ThemedText', 'ActionButton'] },
        ],
      },
    },
    {
      files: APP_FILES,
      excludedFiles: ['src/platform/**'],
      rules: { 'no-restricted-imports': ['error', ...NATIVE_LIBRARIES] },
    },
    {
      files: ['src/{components,navigation,screens}/**'],
      rules: {
        'no-restricted-imports': ['error', 'react-redux', ...NATIVE_LIBRARIES],
      },
    },
    {
      files: ['src/**/*.jsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'Property[key.name=/^(description|label|message|title)$/] > Literal[value=/[a-z]{3}/i]',
            message: 'Text that users see comes from t().',
          },
        ],
      },
    },
    {
      files: FIRMWARE_SHARED_FILES,
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value=/^[^.]/]',
            message: 'The firmware runs this module, so it imports no package.',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'test/browser/**', 'scripts/**'],
      env: { browser: true },
    },
    {
      files: ['*.config.js', 'bench/**', 'dev/**', 'scripts/**', 'test/**'],
      env: { node: true },
    },
    {
      files: ['test/**', 'bench/**'],
      env: { jest: true },
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'fc.assert'] },
        ],
      },
    },
  ],
};
