export default {
  rootDir: '..',
  roots: ['backend', 'common'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60_000,
  transform: {},
};
