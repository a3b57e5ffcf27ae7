const expoPreset = require('jest-expo/jest-preset');

/** Packages that are published only as ES modules. */
const TRANSFORMED_PACKAGES = ['d3-array', 'd3-contour', 'internmap'];
const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** @returns {import('jest').Config} */
function createProject(platform) {
  const [transformer, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];
  // The platform presets drop Expo's Babel options, which a project without babel.config.js needs.
  const transform = [
    transformer,
    { ...babelOptions, caller: { ...babelOptions.caller, platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Jest has no XMLHttpRequest, so requests to the fake server need the Node build.
      '^axios$': require.resolve('axios'),
    },
    transform: { [SCRIPT_PATTERN]: transform, '\\.mjs$': transform },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ),
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createProject('ios'),
    { ...createProject('android'), testMatch: ['<rootDir>/test/routes.test.tsx'] },
  ],
  testTimeout: 30_000,
};
