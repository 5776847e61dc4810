module.exports = {
  preset: 'jest-expo/node',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/build/**/*.test.ts'],
  // Covers a bundle with an empty Metro cache on two cores.
  testTimeout: 600_000,
};
