const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@shopify/flash-list',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/*.native.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
        plugins: ['dynamic-import-node'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/testing/startServer.js',
  globalTeardown: '<rootDir>/testing/stopServer.js',
  // A first run compiles each screen as the test reaches it.
  testTimeout: 240_000,
  maxWorkers: 2,
};
