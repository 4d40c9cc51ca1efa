import he from '../../src/i18n/locales/he.json';
import traditionalChinese from '../../src/i18n/locales/zh-Hant.json';
import { expect, test } from '../support/fixtures';
import { person } from '../support/people';

const contacts = [person('Ana Ruiz', { mobile: '+34 600 111 222' })];

const leftOf = async locator => (await locator.boundingBox()).x;

async function chooseLanguage(phone, name) {
  await phone.tab('Tools');
  await phone.tap('Settings');
  await phone.tap('Language');
  await phone.page.getByRole('radio', { name }).click();
}

test('acceptance 12: right-to-left layout', async ({ phone, page }) => {
  await phone.open({ contacts });
  await chooseLanguage(phone, 'עברית');
  await phone.tap(he.common.back);
  await phone.tap(he.common.back);
  await phone.tab('Contacts');

  await expect(page.getByRole('heading', { name: 'אנשי קשר' })).toBeVisible();
  await expect(
    page.getByRole('searchbox', { name: he.common.search }),
  ).toBeVisible();
  const tab = name => page.getByRole('tab', { name: he.tabs[name] });
  expect(await leftOf(tab('Favorites'))).toBeGreaterThan(
    await leftOf(tab('Tools')),
  );
  const row = page.getByRole('button', { name: 'Ana Ruiz' });
  expect(await leftOf(row.getByText('AR', { exact: true }))).toBeGreaterThan(
    await leftOf(row.getByText('Ana Ruiz')),
  );
  await expect(row).toContainText('\u2066+34 600 111 222\u2069');
});

test('a phone that keeps its direction offers a restart', async ({ phone }) => {
  await phone.open({ contacts, system: { directionIsFixed: true } });
  await chooseLanguage(phone, 'עברית');
  await phone.tap(he.settings.restart);
  await expect
    .poll(() => phone.run(({ phone }) => phone.system.getState().restarts))
    .toBe(1);
});

test('the device’s language is followed until one is chosen', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  await phone.setSystem({ languageTags: ['zh-HK'] });
  await phone.returnToApp();
  await expect(
    page.getByRole('heading', { name: traditionalChinese.tabs.Contacts }),
  ).toBeVisible();

  await phone.restart();
  await chooseLanguage(phone, 'Deutsch');
  await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
  await phone.restart();
  await expect(page.getByRole('tab', { name: 'Kontakte' })).toBeVisible();
});

test('the chosen theme outlasts a restart', async ({ phone, page }) => {
  await phone.open({ contacts });
  await phone.tab('Tools');
  await phone.tap('Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await phone.restart();
  await expect(page.getByText('Ana Ruiz')).toHaveCSS(
    'color',
    'rgb(249, 250, 251)',
  );
});
