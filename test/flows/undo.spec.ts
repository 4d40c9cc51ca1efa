import { expect, test } from '../support/fixtures';
import { person } from '../support/people';
import type { PhoneDriver } from '../support/phoneDriver';

const contacts = [
  person('Ana Ruiz', { mobile: '600111222', account: 'local' }),
  person('Bo Lind', { mobile: '600333444' }),
];

async function openAna(phone: PhoneDriver) {
  await phone.tab('Contacts');
  await phone.tap('Ana Ruiz');
}

async function deleteAna(phone: PhoneDriver) {
  await openAna(phone);
  await phone.tap('Delete contact');
  await phone.tap('Delete', await phone.dialog());
}

test('a deleted contact comes back with Undo', async ({ phone, page }) => {
  await phone.open({ contacts });
  await deleteAna(phone);
  await expect(page.getByText('1 contact deleted')).toBeVisible();
  expect(await phone.names()).toEqual(['Bo Lind']);
  await phone.tap('Undo');
  await expect(page.getByRole('button', { name: /^Ana Ruiz/ })).toBeVisible();
  expect(await phone.names()).toEqual(['Ana Ruiz', 'Bo Lind']);
});

test('Recent changes says first that a contact was edited since', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  const [before] = await phone.contacts();
  await openAna(phone);
  await phone.tap('Move to another account');
  await page.getByRole('radio', { name: /^iCloud/ }).click();
  await phone.tap('Move 1 contact');
  await phone.tap('Move', await phone.dialog());
  await expect(page.getByText('1 contact moved')).toBeVisible();
  await phone.editOutside('Ana Ruiz', { company: 'Acme' });

  await phone.restart();
  await phone.tab('Tools');
  await phone.tap('Recent changes');
  await phone.tap('Undo: 1 contact moved');
  await phone.tap('Undo', await phone.dialog());
  await expect(page.getByText('1 contact was edited since')).toBeVisible();
  await phone.tap('Undo anyway', await phone.dialog());
  await expect(page.getByText('Undone', { exact: true })).toBeVisible();
  const [, ana, ...others] = await phone.contacts();
  expect([ana.containerId, ana.company, others]).toEqual([
    before.containerId,
    undefined,
    [],
  ]);
});

test('a build without notes asks before it deletes', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  await phone.run(({ phone }) => phone.contacts.setNotesAvailable(false));
  await deleteAna(phone);
  await expect(page.getByText('Notes would be lost')).toBeVisible();
  expect(await phone.names()).toHaveLength(2);
  await phone.tap('Continue without notes', await phone.dialog());
  await expect(page.getByText('1 contact deleted')).toBeVisible();
});
