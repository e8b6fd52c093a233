const path = require('node:path');
const rootConfig = require('../../jest.config');

const rootDir = path.resolve(__dirname, '../..');

/** The root projects, run on `*.capture.js(x)`. Those read `process.env.CAPTURE_DIRECTORY`. */
module.exports = {
  ...rootConfig,
  rootDir,
  projects: rootConfig.projects.map(project => ({
    ...project,
    rootDir,
    testMatch: project.testMatch.map(pattern =>
      pattern.replace('*.test.', '*.capture.'),
    ),
  })),
};
