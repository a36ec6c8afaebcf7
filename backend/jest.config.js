export default {
  rootDir: '..',
  roots: ['admin', 'backend', 'common'],
  testMatch: ['**/*.test.js'],
  testEnvironment: '<rootDir>/test/support/jestEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/jestEquality.js'],
  // Enough to fill two cores, and few enough for PostgreSQL's default 100 connections.
  maxWorkers: 3,
  // The tests of one file share their models.
  restoreMocks: true,
  testTimeout: 60_000,
  transform: {},
};
