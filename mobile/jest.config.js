const expoPreset = require('jest-expo/jest-preset');

/** Packages that are published only as ES modules. */
const TRANSFORMED_PACKAGES = ['d3-array', 'd3-contour', 'internmap'];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Jest has no XMLHttpRequest, so requests to the fake server need the Node build.
    '^axios$': require.resolve('axios'),
  },
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
  ),
  testTimeout: 30_000,
};
