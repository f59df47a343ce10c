const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'supercluster',
  'kdbush',
  'lineclip',
  'suncalc',
  '@shopify/flash-list',
];

/** These layers have no platform-specific code, so one preset runs their tests. */
const PLATFORM_INDEPENDENT_TESTS = ['<rootDir>/src/(database|domain|sync)/'];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: [
      '/node_modules/',
      ...(platform === 'android' ? PLATFORM_INDEPENDENT_TESTS : []),
    ],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.(bin|zip)$': '<rootDir>/tests/support/assetTransformer.js' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./tests/support/jest.setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
