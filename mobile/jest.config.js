const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@rnmapbox',
  '@sentry/react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  // React Native loads lazily, so on a cold run the first test of a file waits for Babel.
  testTimeout: 240_000,
  // On two cores Jest would use only one.
  maxWorkers: 2,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  // Babel is most of a cold run, so it gets only the packages that Node can't load as they are.
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};
