const androidPreset = require('jest-expo/android/jest-preset');

const [transformedPackagesPattern, ...otherIgnorePatterns] = androidPreset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/tests/(browser|build|native|screenshots)/'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.ts'],
  // @yume-chan packages are published as ES modules only.
  transformIgnorePatterns: [
    transformedPackagesPattern.replace('(?!(', '(?!(@yume-chan|'),
    ...otherIgnorePatterns,
  ],
  // The first route test of a file transpiles and loads every route.
  testTimeout: 120_000,
};
