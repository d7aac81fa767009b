const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [ignoredPackages, ...otherIgnorePatterns] = transformIgnorePatterns;
const ES_MODULE_PACKAGES = 'supercluster|kdbush|adhan';

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/{acceptance,app,platform}/**/*.test.js'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/setUpHermes.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhone.js'],
    transformIgnorePatterns: [
      ignoredPackages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Tests spend much of their time waiting for the server, so no core needs to stay free.
  maxWorkers: '100%',
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      // Pure logic behaves the same on both platforms and needs no React Native.
      displayName: 'unit',
      roots: ['<rootDir>/tests'],
      testMatch: ['<rootDir>/tests/unit/**/*.test.js'],
      setupFiles: ['<rootDir>/tests/support/setUpHermes.js'],
      transformIgnorePatterns: [`/node_modules/(?!(expo|${ES_MODULE_PACKAGES})/)`],
    },
  ],
};
