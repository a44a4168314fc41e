const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'country-to-currency',
  'expo',
  'react-native',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    'react-native-unistyles/mocks',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/src/theme/unistyles.ts',
  ],
  // The package's CommonJS build hides the component's worklets from the Babel plugin.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const SERVER_TEST_DIRECTORIES = ['acceptance', 'sync'];

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: SERVER_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/`),
    },
    {
      ...sharedConfig,
      displayName: 'server',
      testMatch: SERVER_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/**/*.test.{ts,tsx}`),
      globalSetup: '<rootDir>/test/support/startServer.js',
      globalTeardown: '<rootDir>/test/support/stopServer.js',
    },
  ],
};
