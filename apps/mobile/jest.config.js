const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** The iOS preset by default; JEST_PLATFORM=android runs the same tests on the other. */
module.exports = {
  preset: `jest-expo/${process.env.JEST_PLATFORM ?? 'ios'}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The smaller build is an ES module only.
    '^(libphonenumber-js/max)/es6$': '$1',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@sentry|make-plural|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/native-mocks.ts'],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  testTimeout: 120_000,
};
