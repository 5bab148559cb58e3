const { resolver } = require("@react-native/jest-preset");
const resolveReanimated = require("react-native-reanimated/jest/resolver");

const resolveReactNative = require(resolver);

module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    defaultResolver: (path, innerOptions) =>
      resolveReactNative(path, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
