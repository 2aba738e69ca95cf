const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// The CommonJS build of @gorhom/bottom-sheet reads every export of react-native,
// including native modules that do not exist under Jest.
function selectBottomSheetSource(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWithPreset(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectBottomSheetSource,
      }),
  });
