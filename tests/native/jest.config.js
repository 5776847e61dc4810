module.exports = {
  preset: 'jest-expo/node',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/native/**/*.test.ts'],
  // Covers the start of kotlinc and ktlint on two cores.
  testTimeout: 300_000,
};
