const { projects } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/browser/**/*.test.js'],
  // Playwright sends functions to the page as text, so they must not refer to Babel's helpers.
  transform: { '\\.m?js$': '<rootDir>/test/browser/support/transformer.js' },
  transformIgnorePatterns: projects[0].transformIgnorePatterns,
  globalSetup: '<rootDir>/test/browser/support/startServer.js',
  globalTeardown: '<rootDir>/test/browser/support/stopServer.js',
  maxWorkers: 2,
  testTimeout: 300000,
};
