import { expect, type Locator, type Page } from '@playwright/test';
import type { PhoneSetup } from '../../dev/browser/openPhone';
import type { Running } from '../../dev/browser/runPhone';
import type { SystemState } from '../../dev/standins/system';
import { contactsOf } from '../../src/domain/contact/linkRecords';
import { displayName } from '../../src/domain/contact/names';
import type { Card, ContactRecord } from '../../src/domain/contact/types';
import type { TabRoutes } from '../../src/navigation/routes';
import { stillness } from './stillness';

export type PhoneDriver = ReturnType<typeof drivePhone>;

/** A user's hands on the app, and the system's on the phone around it. */
export function drivePhone(page: Page, defaults: PhoneSetup = {}) {
  /** Runs in the page, so `action` can use nothing but its arguments. */
  async function run<Result, Argument>(
    action: (running: Running, argument: Argument) => Result,
    argument?: Argument,
  ) {
    const running = await page.evaluateHandle(() => window.tidykin);
    return running.evaluate(action as never, argument) as Promise<
      Awaited<Result>
    >;
  }

  const started = () =>
    page
      .waitForFunction(() => window.tidykin !== undefined)
      .then(() => run(({ app }) => app.start()));

  const handoffs = () => run(({ phone }) => phone.system.getState().handoffs);

  /** A text of the app in its current language. */
  const t = (key: string, values?: object) =>
    run(
      ({ app }, [name, options]) =>
        String(app.language.i18n.t(name as never, options as never)),
      [key, values] as const,
    );

  /** What the address book holds, whatever the app believes. */
  const contacts = async () =>
    contactsOf(
      await run(async ({ phone }) => {
        const records: ContactRecord[] = [];
        await phone.services.addressBook.readAll(
          some => void records.push(...some),
        );
        return records;
      }),
    );

  const shown = (text: string | RegExp) =>
    page.getByText(text).filter({ visible: true }).last();

  const still = () => page.evaluate(stillness);

  return {
    page,
    run,
    t,
    contacts,
    handoffs,
    shown,
    still,
    see: async (text: string | RegExp | Promise<string>) =>
      expect(shown(await text)).toBeVisible(),
    haptics: () => run(({ phone }) => phone.system.getState().haptics),
    names: async () => (await contacts()).map(displayName).sort(),

    /** Access is granted unless the setup says otherwise. */
    async open(setup: PhoneSetup = {}) {
      const json = JSON.stringify({
        access: 'granted',
        hidePanel: true,
        ...defaults,
        ...setup,
        system: { ...defaults.system, ...setup.system },
      });
      await page.addInitScript(
        text => (window.phoneSetup = JSON.parse(text)),
        json,
      );
      await page.goto(process.env.APP_URL!);
      await started();
    },

    /** Kills the app and starts it again. */
    async restart() {
      await page.reload();
      await started();
    },

    tab: async (name: keyof TabRoutes) =>
      page
        .getByRole('tab', { name: await t(`tabs.${name}`), exact: true })
        .click(),

    /** Taps the button whose label starts so, in the sheet or dialog if that has one. */
    async tap(label: string | Promise<string>, within: Page | Locator = page) {
      const start = (await label)
        .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
        .replace(/\s+/g, '\\s+');
      await within
        .getByRole('button', { name: new RegExp(`^${start}`) })
        .last()
        .click();
    },

    /** The open sheet or dialog, once it is on the screen and has stopped moving. */
    async dialog() {
      const dialog = page.getByRole('dialog').last();
      await expect(dialog.getByRole('heading').first()).toBeInViewport({
        ratio: 1,
      });
      await still();
      return dialog;
    },

    /** Changes a contact's first record in the phone's own contacts app. */
    async editOutside(name: string, changes: Partial<Card>) {
      const { records } = (await contacts()).find(
        one => displayName(one) === name,
      )!;
      await run(
        ({ phone }, [id, fields]) =>
          phone.contacts.edit(id, card => ({ ...card, ...fields })),
        [records[0].id, changes] as const,
      );
    },

    setSystem: (changes: Partial<SystemState>) =>
      run(({ phone }, state) => phone.system.setState(state), changes),

    returnToApp: () => run(({ phone }) => phone.system.returnToApp()),

    /** Every URL that the app has opened, oldest first. */
    links: async () =>
      (await handoffs()).flatMap(handoff =>
        handoff.kind === 'link' ? handoff.url : [],
      ),

    /** Waits for the share sheet and gives its latest file. */
    async sharedFile() {
      const latest = async () =>
        (await handoffs()).findLast(handoff => handoff.kind === 'share');
      await expect.poll(latest).toBeDefined();
      const { file } = (await latest())!;
      return {
        name: file.name,
        text: await run(
          ({ phone }, path) => phone.files.readText(path),
          file.path,
        ),
      };
    },

    /** What the user will choose in the document picker. */
    willPick: (file: { name: string; text: string }) =>
      run(
        ({ phone }, { name, text }) =>
          phone.sharing.willPick(new File([text], name)),
        file,
      ),
  };
}
