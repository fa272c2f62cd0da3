const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@exodus/bytes',
  'react-redux',
  'immer',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/cleanup.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
      // In this order, the app is unmounted before its database is closed.
      setupFilesAfterEnv: ['<rootDir>/test/setup/native.ts', '<rootDir>/test/setup/cleanup.ts'],
      transformIgnorePatterns,
    },
  ],
};
