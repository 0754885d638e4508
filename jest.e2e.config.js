const { projects } = require('./jest.config');

const { transform, moduleNameMapper } = projects.find((project) => project.displayName === 'node');

module.exports = {
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
  transform,
  // The Babel preset rewrites process.env to an ES module inside the expo package.
  transformIgnorePatterns: ['/node_modules/(?!expo/)'],
  moduleNameMapper,
  testTimeout: 120_000,
};
