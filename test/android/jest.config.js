// Runs Expo's command-line tools on the production entry. None of them needs the Android SDK.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/android'],
  testEnvironment: 'node',
  testTimeout: 20 * 60_000,
};
