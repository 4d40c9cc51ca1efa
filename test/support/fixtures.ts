import { test as base, expect, type Page } from '@playwright/test';
import type { PhoneSetup } from '../../dev/browser/openPhone';
import { drivePhone, type PhoneDriver } from './phoneDriver';

/** Lends a phone to a test, which fails if the page reported an error. */
async function lend(
  page: Page,
  defaults: PhoneSetup,
  use: (phone: PhoneDriver) => Promise<void>,
) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    // The browser itself logs each refusal by the backend, which flows provoke.
    const isRefusal =
      message.text().startsWith('Failed to load resource') &&
      !message.location().url.startsWith(process.env.APP_URL!);
    if (message.type() === 'error' && !isRefusal) errors.push(message.text());
  });
  await use(drivePhone(page, defaults));
  expect(errors).toEqual([]);
}

export const test = base.extend<{
  phoneDefaults: PhoneSetup;
  phone: PhoneDriver;
  secondPhone: PhoneDriver;
}>({
  phoneDefaults: [{}, { option: true }],
  phone: ({ page, phoneDefaults }, use) => lend(page, phoneDefaults, use),
  secondPhone: async ({ browser, phoneDefaults }, use) => {
    const context = await browser.newContext();
    await lend(await context.newPage(), phoneDefaults, use);
    await context.close();
  },
});

export { expect };
