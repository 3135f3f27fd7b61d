import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// A layer imports only from the layers after it.
const LAYERS = [['navigation'], ['screens'], ['components', 'context'], ['stores'], ['engine'], ['data']];

const LAYER_ZONES = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports run one way: screens, components and context, stores, engine, data.',
}));

const NATIVE_PACKAGES = {
  group: [
    'expo-audio',
    'expo-file-system',
    'expo-notifications',
    'expo-linking',
    'expo-haptics',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '**/services/**',
  ],
  message: 'Only src/services/ imports native services; other modules receive them as arguments.',
};

const UI_PACKAGES = {
  regex: '^(react|expo|@expo|@react)',
  message: 'Stores, the engine and the data are plain JavaScript with no React or Expo import.',
};

export default defineConfig([
  globalIgnores(['build/', 'dev/build/', '**/.expo/', 'test-results/', 'android/', 'ios/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'no-empty': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: ['./src', './server', './index.js'], from: ['./dev', './test', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-default-export': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Development code belongs in dev/.' }],
      'no-restricted-syntax': [
        'error',
        { selector: 'BinaryExpression > Literal[value="web"]', message: 'Browser code belongs in dev/.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_PACKAGES] }] },
  },
  {
    files: ['src/{stores,engine,data}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_PACKAGES, UI_PACKAGES] }] },
  },
  {
    files: ['{bench,dev,plugins,scripts,server,test}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
  },
]);
