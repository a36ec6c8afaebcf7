export default {
  rootDir: '..',
  roots: ['admin', 'backend', 'common'],
  testMatch: ['**/*.test.js'],
  // Enough to fill two cores, and few enough for PostgreSQL's default 100 connections.
  maxWorkers: 3,
  testTimeout: 60_000,
  transform: {},
};
