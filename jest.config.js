const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'd3-',
  'immer',
  'internmap',
  'nanoevents',
  'react-redux',
  'uuid',
  'victory-native',
];

const sharedOptions = {
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.(png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.js'],
};

module.exports = {
  testTimeout: 180000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testEnvironment: '<rootDir>/test/support/environment.js',
      resolver: '<rootDir>/test/support/resolver.js',
      testMatch: ['<rootDir>/test/**/*.test.jsx'],
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'performance'],
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/react-native-skia/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/test/support/setUpNativeMocks.js',
      ],
    },
  ],
};
