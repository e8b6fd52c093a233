const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// The CommonJS build of gesture-handler is not workletized, so use its source entry.
const selectEntryPoint = (manifest, packageDirectory) =>
  packageDirectory.includes('react-native-gesture-handler')
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: selectEntryPoint });
