const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  'color[^/]*',
  'immer',
  'p-queue',
  'p-timeout',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/mocks/realmEnvironment.js',
  testMatch: ['<rootDir>/__tests__/**/*-test.js'],
  testTimeout: 60000,
  resolver: 'react-native-worklets/jest/resolver.js',
  // The entry that Metro uses. The CommonJS build's worklets capture all of
  // react-native, which loads native modules that Jest lacks.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  setupFilesAfterEnv: ['<rootDir>/mocks/consoleGuard.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/mocks/jestSetup.js',
  ],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
