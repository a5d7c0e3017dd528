const reactNative = require('@react-native/jest-preset/jest/resolver');

// Worklets and Reanimated have no native runtime here, so they get their plain JavaScript files.
module.exports = (request, options) => {
  const isAnimation = /react-native-(worklets|reanimated)/.test(options.basedir + request);
  const extensions = options.extensions?.filter(
    (extension) => !(isAnimation && extension.includes('native')),
  );
  return reactNative(request, { ...options, extensions });
};
