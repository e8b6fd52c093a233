module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/browser/**/*.test.js'],
  // Playwright sends functions to the page as text, so they must not refer to Babel's helpers.
  transform: { '\\.js$': '<rootDir>/test/browser/support/transformer.js' },
  globalSetup: '<rootDir>/test/browser/support/startServer.js',
  globalTeardown: '<rootDir>/test/browser/support/stopServer.js',
  maxWorkers: 2,
  testTimeout: 300000,
};
