import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import { person } from '../support/people';
import type { PhoneDriver } from '../support/phoneDriver';

const NAMES = [
  'Ana Ruiz',
  'Bob Stone',
  'Cleo Marsh',
  'Dev Rao',
  'Edda Voss',
  'Femi Obi',
  'Gus Hale',
  'Hana Sato',
  'Ivo Petrov',
  'Jude Quinn',
];
const contacts = NAMES.map((name, i) =>
  person(name, { mobile: `60011122${i}` }),
);

async function openBackups(phone: PhoneDriver) {
  await phone.tab('Tools');
  await phone.tap('Backups');
}

const cards = ({ page }: PhoneDriver, kind: string) =>
  page.getByRole('button', { name: `${kind} backup` });

const backupFiles = (phone: PhoneDriver) =>
  phone.run(({ phone }) => phone.files.list('/documents/backups'));

const recordIds = async (phone: PhoneDriver) =>
  (await phone.contacts()).map(contact => contact.records[0].id);

test('acceptance 5: backup and export', async ({ phone, page }) => {
  await phone.open({ contacts, hidePanel: false });
  await openBackups(phone);
  await phone.tap('Back up now');
  await phone.see('10 contacts backed up and verified');
  expect(await phone.haptics()).toContain('success');
  await phone.tap('Manual backup');
  await phone.tap('Export', await phone.dialog());
  await phone.tap('Mail');
  await expect(page.getByText('Mail draft')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await phone.tap('Download contacts-');
  const attachment = await downloading;
  expect(attachment.suggestedFilename()).toMatch(/^contacts-\d{8}-\d{4}\.vcf$/);
  const text = await readFile(await attachment.path(), 'utf8');
  expect(text.match(/^BEGIN:VCARD/gm)).toHaveLength(10);
  expect(text.match(/(?<=^FN:).*/gm)).toEqual(NAMES);
});

test('acceptance 11: save every change', async ({ phone, page }) => {
  await phone.open({ contacts });
  await openBackups(phone);
  await page.getByRole('switch', { name: 'Save every change' }).click();
  await expect(cards(phone, 'Automatic')).toHaveCount(1);
  await phone.see('Last checked just now');

  await phone.editOutside('Ana Ruiz', { company: 'Acme' });
  await phone.restart();
  await openBackups(phone);
  await expect(cards(phone, 'Automatic')).toHaveCount(2);
});

test('background refresh has saved a change by the time it ends', async ({
  phone,
}) => {
  await phone.open({ contacts, settings: { autoSave: true } });
  const refresh = () =>
    phone.run(({ phone }) => phone.system.getState().backgroundTask!());
  await refresh();
  await refresh();
  expect(await backupFiles(phone)).toHaveLength(1);
  await phone.editOutside('Ana Ruiz', { company: 'Acme' });
  await refresh();
  expect(await backupFiles(phone)).toHaveLength(2);
});

test('the first backup is offered once, after access is granted', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts, access: 'undetermined' });
  await phone.tap('Continue');
  await phone.tap('Back up now', await phone.dialog());
  await phone.see('10 contacts backed up');
  await phone.restart();
  await phone.tab('Tools');
  await phone.see('Nothing has changed since');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a cancelled backup leaves no file', async ({ phone }) => {
  await phone.open({ contacts });
  await phone.tab('Tools');
  // A slow disk, which answers once the user returns to the app.
  await phone.run(({ phone }) => {
    const { appendText } = phone.files;
    phone.files.appendText = async (path, text) => {
      await Promise.all([
        appendText(path, text),
        text && new Promise<void>(phone.services.device.onForeground),
      ]);
    };
  });
  await phone.tap('Back up now');
  await expect
    .poll(async () => (await backupFiles(phone))[0]?.sizeBytes)
    .toBeTruthy();
  await phone.tap('Cancel');
  await phone.returnToApp();
  await phone.see('Backup cancelled');
  expect(await backupFiles(phone)).toEqual([]);
});

test('low space warns, and a full disk says so', async ({ phone }) => {
  await phone.open({ contacts });
  await phone.run(({ phone }) => phone.files.setFreeBytes(49e6));
  await phone.tab('Tools');
  await phone.see('Only 49 MB is free');
  await phone.run(({ phone }) => phone.files.setFreeBytes(200));
  await phone.tap('Back up now');
  await phone.see('This phone is out of space');
  await phone.see('No backup yet');
});

test('the last backup that had vanished contacts is offered', async ({
  phone,
}) => {
  await phone.open({ contacts, settings: { autoSave: true } });
  await openBackups(phone);
  await expect(cards(phone, 'Automatic')).toHaveCount(1);
  await phone.run(
    ({ phone }, ids) => phone.contacts.remove(ids.slice(4)),
    await recordIds(phone),
  );
  await expect(cards(phone, 'Automatic')).toHaveCount(2);
  await phone.see('6 contacts have disappeared');
  await phone.tap('See who is missing');
  await phone.see('Edda Voss');
  await phone.tap('Bring back 6 contacts');
  await phone.tap('Restore 6 contacts');
  await phone.see('Nobody has been deleted since');
  expect(await phone.names()).toEqual(NAMES);
  await phone.tap('Back');
  await phone.see('Save every change');
  await expect(phone.shown('have disappeared')).toHaveCount(0);
});

test('a backup is searched, shows a change, and is deleted', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  await openBackups(phone);
  await phone.tap('Back up now');
  await expect(cards(phone, 'Manual')).toHaveCount(1);
  await phone.editOutside('Ana Ruiz', { company: 'Acme' });
  await phone.see('1 contact has changed since');

  await phone.tap('Manual backup');
  await phone.tap('Open', await phone.dialog());
  await page.getByRole('searchbox').fill('ruiz');
  await expect(page.getByRole('button', { name: 'Bob Stone' })).toHaveCount(0);
  await phone.tap('Ana Ruiz');
  const sheet = await phone.dialog();
  await expect(sheet).toContainText(/Company\s*Before\s*None\s*Now\s*Acme/);
  await phone.tap('Close', sheet);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await phone.tap('Manual backup');
  await phone.tap('Delete', await phone.dialog());
  await phone.tap(
    'Delete',
    page.getByRole('dialog', { name: 'Delete this backup?' }),
  );
  await phone.see('No backup yet');
  expect(await backupFiles(phone)).toEqual([]);
});
