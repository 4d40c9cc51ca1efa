import { randomUUID } from 'node:crypto';
import { startDevBackend } from '../../dev/backend';
import type { Switches } from '../../dev/backend/controls';
import { createThrowawayDatabase } from '../../dev/backend/database';
import type { PhoneSetup } from '../../dev/browser/openPhone';
import { test } from './fixtures';
import type { PhoneDriver } from './phoneDriver';

/** The cloud's screens as a user works them, in any language. */
function driveCloud(phone: PhoneDriver) {
  const { page, run, t, tap } = phone;
  const field = async (key: string) =>
    page.getByRole('textbox', { name: await t(key), exact: true });

  async function signInWithPlatform() {
    const provider = await run(({ phone }) => phone.services.signIn.provider);
    await tap(t(`signIn.${provider}`));
  }

  return {
    field,
    signInWithPlatform,
    set: (changes: object) =>
      run(({ phone }, state) => phone.cloud.settings.setState(state), changes),
    setSwitches: (switches: Partial<Switches>) =>
      run(({ phone }, state) => phone.cloud.setSwitches(state), switches),

    /** On Sign-in: with Apple or Google, declining to add an address. */
    async signIn() {
      await signInWithPlatform();
      await tap(t('common.later'));
    },

    async askForCode(email: string) {
      await (await field('signIn.email')).fill(email);
      await tap(t('signIn.sendCode'));
    },

    async enterMailedCode(email: string) {
      const input = await field('signIn.code');
      await input.waitFor();
      const [{ code }] = await run(
        ({ phone }, to) => phone.cloud.readInbox(to),
        email,
      );
      await input.fill(code!);
    },

    async openBackups() {
      await phone.tab('Tools');
      await tap(t('tools.backups'));
    },

    /** Opens the sheet of a backup that shows this text, on Backups or Cloud backups. */
    async openSheet(key = 'backups.kinds.manual') {
      const name = await t(key);
      await page.getByRole('button', { name }).first().click();
      return phone.dialog();
    },
  };
}

/** A backend on a throwaway database for the file's tests, and a way to open phones on it. */
export function withBackend() {
  let database: Awaited<ReturnType<typeof createThrowawayDatabase>>;
  let backend: Awaited<ReturnType<typeof startDevBackend>>;
  test.beforeAll(async () => {
    database = await createThrowawayDatabase();
    backend = await startDevBackend({ databaseUrl: database.url });
  });
  test.afterAll(async () => {
    await backend?.close();
    await database?.drop();
  });

  return async function open(phone: PhoneDriver, setup: PhoneSetup = {}) {
    await phone.open({ ...setup, apiUrl: backend.url });
    const cloud = driveCloud(phone);
    await cloud.set({ login: randomUUID() });
    return cloud;
  };
}

/** An address gets only five codes an hour. */
export const freshAddress = () => `ana.${randomUUID().slice(0, 4)}@example.com`;
