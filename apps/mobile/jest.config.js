const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Keeps Expo from putting its native fetch in place of Node's, which the tests need to reach the server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(.pnpm|', '(@shopify/flash-list|@gorhom|'),
  ),
  testTimeout: 120_000,
  // Most of the time goes on loading React Native, which a second worker would only do again.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
};
