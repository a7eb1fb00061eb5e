const { ASSET_EXTENSIONS } = require('./scripts/build/assetExtensions');

/** Packages that ship untranspiled source or ES modules. Each is a prefix of a package name. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'three',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/{,src/**/}*.phone.test.{ts,tsx}'],
  testTimeout: 120_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./src/services/phone/testing/jestSetup.ts'],
  // Jest picks these packages' CommonJS builds, where Metro picks the following.
  moduleNameMapper: {
    '^three$': '<rootDir>/node_modules/three/build/three.module.js',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {
    [`\\.(${ASSET_EXTENSIONS.join('|')})$`]: 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
