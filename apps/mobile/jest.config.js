const preset = require('@react-native/jest-preset');

const onPlatform = (platform) => ({
  ...preset,
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  resolver: '<rootDir>/test/resolver.js',
  setupFiles: [...preset.setupFiles, '<rootDir>/test/native-modules.tsx'],
  transform: { ...preset.transform, '\\.mjs$': require.resolve('babel-jest') },
  // These ship modules or JSX that Metro would transform.
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|@react-navigation|standard-navigation|@shopify|dinero|immer|react-redux|@reduxjs|@hookform|@standard-schema))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 240_000,
  maxWorkers: 2,
  // RTK Query keeps its cache timers running.
  forceExit: true,
};
