const { availableParallelism } = require('node:os');
const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const untranspiled = 'react-redux|@reduxjs|immer|@sentry|@gorhom|standard-navigation';

const SOURCE_FILES = '\\.[jt]sx?$';
const [babelJest, babelOptions] = transform[SOURCE_FILES];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './testing/jestSetup.js'],
  // Jest cannot run the import() that loads a lazy screen.
  transform: {
    [SOURCE_FILES]: [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiled}|`),
  ),
  setupFilesAfterEnv: ['./testing/jestAfterEnv.js'],
  testTimeout: 60_000,
  // After the default half second, Jest would report a short timer or a slow exit as a leak.
  workerGracefulExitTimeout: 3000,
  // Jest would leave one core free, which is half of a small machine.
  maxWorkers: Math.min(4, availableParallelism()),
};
