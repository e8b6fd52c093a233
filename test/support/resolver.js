const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// The CommonJS build of gesture-handler is not workletized, and that of element-dropdown is not patched.
const SOURCE_PACKAGES = /react-native-(gesture-handler|element-dropdown)/;

const selectEntryPoint = (manifest, packageDirectory) =>
  SOURCE_PACKAGES.test(packageDirectory)
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: selectEntryPoint });
