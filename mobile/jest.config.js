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
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: {
    '^#domain/(.*)$': '<rootDir>/../domain/$1',
    // The Node build makes real requests.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
