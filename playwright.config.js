import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'var/test-results',
  globalSetup: './test/support/builds.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Tests also wait on the screens' own timers, so it takes four to fill two cores.
  workers: 4,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
});
