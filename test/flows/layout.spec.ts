import { LANGUAGES } from '../../src/i18n/languages';
import { accessibilityFaults } from '../support/accessibilityFaults';
import { expect, test } from '../support/fixtures';
import { layoutFaults, SMALL_PHONE } from '../support/layoutFaults';
import { person } from '../support/people';

const contacts = [person('Ana Ruiz', { mobile: '+34 600 111 222' })];

test.use({ viewport: SMALL_PHONE });

test('the tabs and a contact fit a small phone in every language', async ({
  phone,
  page,
}) => {
  test.slow();
  await phone.open({ contacts });
  for (const language of LANGUAGES) {
    const expectFit = async () =>
      expect.soft(await layoutFaults(phone), language).toEqual([]);
    await phone.run(
      ({ app }, chosen) => app.core.settings.change({ language: chosen }),
      language,
    );
    await expect(page.locator('html')).toHaveAttribute('lang', language);
    for (const tab of [
      'Favorites',
      'Dialer',
      'Groups',
      'Tools',
      'Contacts',
    ] as const) {
      await phone.tab(tab);
      await expectFit();
    }
    await page.getByTestId('contact').click();
    await page.getByRole('heading', { name: 'Ana Ruiz' }).waitFor();
    await expectFit();
    await phone.tap(phone.t('common.back'));
  }
});

test('the checks of a scene name each kind of fault', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'beforeend',
      `<div style="position: fixed; top: 0; width: 30px">
        <div style="overflow-wrap: break-word">Favorites</div>
        <div style="overflow: hidden; text-overflow: ellipsis">Settings</div>
        <div style="overflow: hidden; text-overflow: ellipsis">Maximiliana</div>
        <div style="overflow: hidden; height: 4px"><p>Groups</p></div>
        <div role="button" aria-label="Close" style="height: 44px"></div>
      </div>`,
    ),
  );
  expect(await layoutFaults(phone)).toEqual([
    'broken inside "Favorites": Favorites',
    'ellipsized: Settings',
    'cut off: Groups',
    'only 30 × 44: Close',
  ]);

  await page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'beforeend',
      `<div style="position: fixed; top: 50%; background: white">
        <p style="color: silver">Too pale</p>
        <button></button>
      </div>`,
    ),
  );
  const rules = async (onlyColours: boolean) =>
    (await accessibilityFaults(page, onlyColours)).map(
      fault => fault.split(':')[0],
    );
  expect(await rules(false)).toEqual(['button-name', 'color-contrast']);
  expect(await rules(true)).toEqual(['color-contrast']);
});
