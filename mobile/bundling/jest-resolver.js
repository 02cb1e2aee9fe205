// Jest leaves out the same files as Metro, so the tests run on what a phone gets.
const resolve = require('react-native-worklets/jest/resolver.js');
const { isLeftOut } = require('./unused-files');

module.exports = (request, options) => {
  const file = resolve(request, options);
  return isLeftOut(file, 'android', true)
    ? require.resolve('metro-runtime/src/modules/empty-module.js')
    : file;
};
