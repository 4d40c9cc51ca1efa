import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_WINDOW } from './test/support/chromium';

export default defineConfig({
  testDir: 'test',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_WINDOW,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  projects: [
    {
      name: 'flows',
      testMatch: ['flows/*.spec.ts', 'scenes/*.ts'],
      grepInvert: /@he\b/,
    },
    { name: 'screenshots', testMatch: 'scenes/*.ts' },
  ],
});
