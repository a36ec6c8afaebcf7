export default {
  rootDir: '..',
  roots: ['admin', 'backend', 'common'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60_000,
  transform: {},
};
