const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.js'],
  resolver: '<rootDir>/bundling/jest-resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: {
    '^#domain/(.*)$': '<rootDir>/../domain/$1',
    // The sources, which Metro takes and bundling/ trims.
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/jest-utils$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
    '^react-native-svg(/css)?$': '<rootDir>/node_modules/react-native-svg/src$1',
    // The Node build makes real requests.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
