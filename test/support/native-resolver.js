const reactNative = require("@react-native/jest-preset/jest/resolver");
const worklets = require("react-native-worklets/jest/resolver");

/** Both libraries ship a resolver for Jest, which takes only one. */
module.exports = (path, options) =>
  worklets(path, {
    ...options,
    defaultResolver: (request, narrowed) =>
      reactNative(request, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
