import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** Bans importing any of `folders`, through the `@/` alias or a relative path. */
const layersAbove = (...folders) => ({
  regex: `^(@/|(\\.\\./)+)(${folders.join('|')})(/|$)`,
  message: 'Imports run one way: app → features → components, hooks, lib, services → core.',
});

const serverCode = { regex: '(^|/)server/src/', message: 'The app reaches the server over HTTP only.' };
const appCode = { regex: '^@/|(^|/)mobile/', message: 'Rules that the app shares belong in core.' };
const devTooling = { regex: '(^|/)dev/', message: 'The release must work with dev/ deleted.' };
const inputAndOutput = {
  regex: '^(node:|react|expo|fastify|kysely)',
  message: 'Core is pure: no I/O, React or Node.',
};

const deviceMessage = 'Only lib/device touches a device API or tests the platform.';
const devicePackages = {
  group: [
    ...['camera', 'constants', 'crypto', 'document-picker', 'file-system', 'haptics', 'image-manipulator']
      .concat(['image-picker', 'linking', 'notifications', 'print', 'secure-store', 'sharing'])
      .map((name) => `expo-${name}`),
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    'idb-keyval',
    'react-native-view-shot',
  ],
  message: deviceMessage,
};
const deviceExports = {
  regex: '^react-native$',
  importNames: ['Platform', 'Linking', 'Share', 'AppState', 'Vibration', 'PermissionsAndroid'],
  message: deviceMessage,
};
const rawPrimitives = {
  regex: '^react-native$',
  importNames: ['Text', 'TextInput', 'Alert'],
  allowTypeImports: true,
  message: 'Use the text, field and dialog in components/, which carry the theme and work on the web.',
};
const wholeLibraries = {
  regex: '^(date-fns|@expo/vector-icons)$',
  allowTypeImports: true,
  message: 'Import the one part by its own path: Metro would bundle the whole library.',
};

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: testFiles,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const everywhereInApp = [serverCode, devTooling, wholeLibraries];
const offDevice = [...everywhereInApp, devicePackages, deviceExports];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'test-results', 'mobile/ios', 'mobile/android']),
  { files: ['mobile/**'], extends: [expo], settings: { react: { version: '19.2' } } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['mobile/**'],
    // The type check already resolves every import, and these would parse each library again to do so.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  // Metro loads assets, and native modules that may be absent, through require().
  { files: ['mobile/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

  restrictImports(['core/**'], inputAndOutput, serverCode, appCode, wholeLibraries),
  restrictImports(['server/**'], appCode, devTooling),
  restrictImports(['mobile/app/**'], ...offDevice, rawPrimitives),
  restrictImports(['mobile/features/**'], ...offDevice, rawPrimitives, layersAbove('app')),
  restrictImports(['mobile/components/**'], ...offDevice, layersAbove('app', 'features')),
  restrictImports(
    ['mobile/{hooks,lib,services,constants}/**'],
    ...offDevice,
    rawPrimitives,
    layersAbove('app', 'features'),
  ),
  restrictImports(['mobile/lib/device/**'], ...everywhereInApp, layersAbove('app', 'features')),
);
