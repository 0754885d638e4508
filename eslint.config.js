const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

const TOOLING_FILES = ['dev/**', 'scripts/**', 'test/**', '*.config.{js,ts}'];

const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';
const HERMES_RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: HERMES_MESSAGE },
  { property: 'formatToParts', message: HERMES_MESSAGE },
  { property: 'localeCompare', message: 'localeCompare stalls long sorts on Android. Compare search keys.' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
  ...['PluralRules', 'ListFormat', 'DisplayNames', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
];

const PACKAGE_INDEX_IMPORTS = [
  'lucide-react-native',
  '@lucide/lab',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/inter',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: the index adds megabytes to the bundle.',
}));

const DEVICE_SERVICE_IMPORTS = {
  group: [
    'expo-sqlite',
    'expo-print',
    'expo-file-system',
    'expo-sharing',
    '@react-native-async-storage/*',
    '@/services/device/*',
    '@/assets/regions/*',
  ],
  message: 'Reach storage, files, printing and sharing through useServices.',
};

/** Each layer imports only from itself and the layers before it. */
const LAYERS = [
  ['./types', './constants'],
  ['./domain'],
  ['./utils', './services'],
  ['./i18n'],
  ['./presenters', './graphics'],
  ['./report'],
  ['./contexts', './hooks', './draft'],
  ['./components'],
  ['./app'],
];

const IMPORT_ZONES = [
  { target: '.', from: ['./dev', './test'] },
  ...LAYERS.slice(0, -1).map((target, index) => ({ target, from: LAYERS.slice(index + 1).flat() })),
];

module.exports = defineConfig([
  globalIgnores(['build/', 'dev/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['dev/**', 'test/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TOOLING_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...HERMES_RESTRICTED_PROPERTIES],
      'no-restricted-imports': [
        'error',
        { paths: PACKAGE_INDEX_IMPORTS, patterns: [DEVICE_SERVICE_IMPORTS] },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "BinaryExpression > Literal[value='web']", message: 'Browser branches belong in dev/.' },
      ],
    },
  },
  {
    files: ['index.tsx', 'services/device/**'],
    rules: { 'no-restricted-imports': ['error', { paths: PACKAGE_INDEX_IMPORTS }] },
  },
  { files: ['services/device/createErrorLog.ts'], rules: { 'no-console': 'off' } },
  {
    files: ['domain/**', 'constants/**', 'types/**'],
    rules: {
      'no-restricted-globals': ['error', 'Date'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^[^.]|constants/theme',
              message:
                'Import only types/ and the tables in constants/, by relative path, so that plain Node can load the calculation.',
            },
          ],
        },
      ],
    },
  },
  { files: ['dev/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**'], ...jestPlugin.configs['flat/recommended'] },
]);
