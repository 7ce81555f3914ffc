const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const untranspiled = 'react-redux|@reduxjs|immer|@sentry|@gorhom|@legendapp|standard-navigation';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './testing/jestSetup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiled}|`),
  ),
  setupFilesAfterEnv: ['./testing/jestAfterEnv.js'],
  testTimeout: 60_000,
};
