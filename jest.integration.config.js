const [nodeProject] = require('./jest.config').projects;

module.exports = {
  ...nodeProject,
  displayName: 'integration',
  roots: ['<rootDir>/integration'],
  globalSetup: '<rootDir>/integration/support/globalSetup.ts',
  globalTeardown: '<rootDir>/integration/support/globalTeardown.ts',
};
