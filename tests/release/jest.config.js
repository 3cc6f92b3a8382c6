const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'functions'),
  displayName: 'release',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/release/*.test.ts'],
  // The production entry serves the default project only.
  setupFiles: [],
  testTimeout,
};
