const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'functions'),
  displayName: 'release',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/release/*.test.ts'],
  testTimeout,
};
