module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/integration'],
  testEnvironment: 'node',
  transformIgnorePatterns: ['node_modules/(?!nanoid/)'],
  globalSetup: '<rootDir>/test/integration/startServer.js',
  globalTeardown: '<rootDir>/test/integration/stopServer.js',
  // The restore test replaces the database that every file uses.
  maxWorkers: 1,
  testTimeout: 60_000,
};
