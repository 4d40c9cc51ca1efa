import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_WINDOW } from './test/support/chromium';

/** Matches the scenes in any look but these, or those that LOOKS names. */
function looksOtherThan(usual: string) {
  const looks = (process.env.LOOKS ?? usual).replaceAll(',', '|');
  return new RegExp(` @(?!(${looks})\\b)`);
}

export default defineConfig({
  testDir: 'test',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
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
      grepInvert: looksOtherThan('en,de-320'),
    },
    {
      name: 'screenshots',
      testMatch: 'scenes/*.ts',
      grepInvert: looksOtherThan('en,he'),
    },
  ],
});
