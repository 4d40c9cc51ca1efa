import { scene } from '../support/scene';

scene('contacts', async (phone, capture) => {
  const { page } = phone;
  await phone.open();
  await phone.tab('Contacts');
  await capture('contacts');

  const row = page.getByTestId('contact').nth(2);
  await row.hover({ position: { x: 80, y: 30 } });
  await page.mouse.down();
  await page.mouse.move(220, (await row.boundingBox()).y + 30, { steps: 6 });
  await page.mouse.up();
  await capture('contacts-starred');

  await page.getByRole('slider').hover();
  await page.mouse.down();
  await capture('contacts-index');
  await page.mouse.up();

  await page.getByRole('searchbox').fill('mar');
  await capture('contacts-search');
  await page.getByRole('searchbox').fill('qqq');
  await phone.see(phone.t('common.noResults'));
  await capture('contacts-no-results');
});

scene('contact filters', async (phone, capture) => {
  const { page, t, tap } = phone;
  await phone.open();
  await phone.tab('Contacts');
  await tap(t('fields.company'));
  const companies = await phone.dialog();
  await capture('contacts-companies');
  await companies.getByRole('radio').nth(1).click();
  await companies.waitFor({ state: 'hidden' });
  await capture('contacts-filtered');

  await tap(t('filters.clear'));
  await page.getByRole('checkbox').click();
  await capture('contacts-birthdays');
  await tap(t('filters.created'));
  const periods = await phone.dialog();
  await capture('contacts-periods');
  await periods.getByRole('radio').nth(1).click();
  await periods.waitFor({ state: 'hidden' });
  await capture('contacts-nobody-fits');
});

scene('contacts that are missing', async (phone, capture) => {
  await phone.open({ access: 'limited' });
  await phone.tab('Contacts');
  await capture('contacts-limited');
  await phone.run(({ phone }) => phone.contacts.cutNextRead());
  await phone.returnToApp();
  await phone.see(phone.t('book.failed'));
  await capture('contacts-failed');
  await phone.run(async ({ phone }) => {
    await phone.contacts.setAccess('granted');
    await phone.contacts.clear();
  });
  await phone.see(phone.t('contacts.empty'));
  await capture('contacts-empty');
  await phone.tap(phone.t('contacts.add'));
  await capture('contact-new');
  await phone.tap(phone.t('edit.month'));
  await capture('contact-new-month');
});
