const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

function selectNativeEntry(packageJson) {
  return { ...packageJson, main: packageJson['react-native'] ?? packageJson.main };
}

/**
 * Resolves react-native-gesture-handler by its "react-native" field, as Metro does. The worklets
 * plugin does not recognize the gesture callbacks in its CommonJS build.
 */
module.exports = function resolveModule(request, options) {
  const overrides = request.startsWith('react-native-gesture-handler')
    ? { packageFilter: selectNativeEntry }
    : {};
  return resolveWorkletsModule(request, { ...options, ...overrides });
};
