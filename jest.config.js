process.env.TZ = 'Asia/Tokyo';

const PACKAGES_TO_TRANSFORM = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
  '@reduxjs',
  'react-redux',
  'immer',
];

const moduleNameMapper = {
  '\\.css$': '<rootDir>/tests/support/emptyModule.ts',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
};

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
  moduleNameMapper,
  clearMocks: true,
};

/** Domain rules, repositories and services, without React Native. */
function createNodeProject(displayName, timeZone, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    testPathIgnorePatterns: ['/src/adapters/', '/tests/contract/'],
    testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupTests.ts'],
  };
}

/** Screens and device adapters. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setupTests.ts',
      '<rootDir>/tests/support/setupNativeModules.ts',
    ],
  };
}

module.exports = {
  // The first test of a file transforms the app when the cache is cold.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('node', 'Asia/Tokyo', ['**/*.test.ts']),
    // Santiago is west of UTC and skips midnight when daylight saving starts.
    createNodeProject('daylight-saving', 'America/Santiago', ['<rootDir>/src/domain/**/*.test.ts']),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
