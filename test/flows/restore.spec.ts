import { expect, test } from '../support/fixtures';
import { person } from '../support/people';
import type { PhoneDriver } from '../support/phoneDriver';
import { vcardOf } from '../support/restoring';

const contacts = [
  person('Ana Ruiz', {
    mobile: '600111222',
    star: 1,
    groups: ['Team'],
    note: 'Private',
  }),
  person('Bob Stone', { mobile: '600333444', star: 0, account: 'work' }),
  person('Cleo Marsh', { mobile: '600555666', groups: ['Team'] }),
];
const NAMES = ['Ana Ruiz', 'Bob Stone', 'Cleo Marsh'];

async function importFile(
  phone: PhoneDriver,
  text: string,
  name = 'people.vcf',
) {
  await phone.willPick({ name, text });
  await phone.tab('Tools');
  await phone.tap('Import contacts');
}

async function backUp(phone: PhoneDriver) {
  await phone.tab('Tools');
  await phone.tap('Backups');
  await phone.tap('Back up now');
  await phone.see('3 contacts backed up');
}

async function onBackup(phone: PhoneDriver, action: string) {
  await phone.tap('Manual backup');
  await phone.tap(action, await phone.dialog());
}

const cachedFiles = (phone: PhoneDriver) =>
  phone.run(({ phone }) => phone.files.list('/cache'));

test('a backup is restored on an empty phone of the other kind, once', async ({
  phone,
  secondPhone,
}) => {
  await phone.open({ contacts });
  await backUp(phone);
  await onBackup(phone, 'Export');
  const { text, name } = await phone.sharedFile();

  await secondPhone.open({ platform: 'android', contacts: [] });
  await importFile(secondPhone, text, name);
  await secondPhone.see('Google (2) · Exchange (1)');
  await secondPhone.tap('Import 3 contacts');
  await secondPhone.see('3 contacts imported');
  expect(await secondPhone.names()).toEqual(NAMES);
  await expect.poll(() => cachedFiles(secondPhone)).toEqual([]);

  await secondPhone.tab('Favorites');
  await expect(
    secondPhone.page.getByRole('button', { name: /^Call / }).first(),
  ).toHaveAccessibleName(/Bob Stone/);
  await secondPhone.tab('Groups');
  await expect(
    secondPhone.page.getByRole('button', { name: /Team.*2/ }),
  ).toBeVisible();

  await importFile(secondPhone, text, name);
  await secondPhone.see('Nobody is missing');
  await secondPhone.tap('Done');
  expect(await secondPhone.names()).toEqual(NAMES);
});

test('those who may be someone else are named, and added or skipped', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  await importFile(
    phone,
    vcardOf('FN:Bob Stone', 'TEL;TYPE=CELL:699000000') +
      vcardOf('FN:Cleo Marsch'),
  );
  await phone.see('Resembles Bob Stone The mobile numbers differ');
  await phone.see('Import 2 contacts');
  await phone.tap('Skip all');
  await page.getByRole('checkbox', { name: 'Bob Stone' }).click();
  await phone.tap('Import 1 contact');
  await phone.see('1 contact imported');
  expect(
    (await phone.contacts()).map(({ phones }) => phones[0].number),
  ).toEqual(['600111222', '600333444', '600555666', '699000000']);
});

test('Replace overwrites a changed contact, and Undo brings the change back', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  await backUp(phone);
  const ana = async () => (await phone.contacts())[0];
  await phone.editOutside('Ana Ruiz', { company: 'Acme' });
  await onBackup(phone, 'Restore');
  await page.getByRole('switch', { name: 'Replace' }).click();
  await phone.tap('Replace 1 contact');
  await phone.see('1 contact replaced');
  expect((await ana()).company).toBeUndefined();
  await phone.tap('Undo');
  await expect.poll(async () => (await ana()).company).toBe('Acme');
});

test('one contact is brought back from a backup, which stays', async ({
  phone,
}) => {
  await phone.open({ contacts });
  await backUp(phone);
  await phone.run(({ phone }) => phone.contacts.clear());
  await phone.returnToApp();
  await onBackup(phone, 'Open');
  for (const name of ['Cleo Marsh', 'Ana Ruiz']) {
    await phone.tap(name);
    await phone.tap('Bring back this contact', await phone.dialog());
    await phone.tap('Restore 1 contact');
    await phone.see('1 contact restored');
  }
  expect(await phone.names()).toEqual(['Ana Ruiz', 'Cleo Marsh']);
});

test('an account that refuses is named, and the default takes its contacts', async ({
  phone,
}) => {
  await phone.open({
    contacts: contacts.map(one => ({ ...one, account: 'readOnly' })),
  });
  await backUp(phone);
  await phone.run(({ phone }) => phone.contacts.clear());
  await phone.returnToApp();
  await onBackup(phone, 'Restore');
  await phone.tap('Restore 3 contacts');
  await phone.see('0 of 3 done');
  await phone.tap('Leave as is', await phone.dialog());
  await phone.see('“Directory” refused a contact');
  await phone.tap('Restore 3 contacts');
  await expect.poll(phone.names).toEqual(NAMES);
});

test('a refused file names its cause, and a cut-off one offers its whole cards', async ({
  phone,
}) => {
  await phone.open({ contacts: [] });
  await importFile(phone, 'Name,Phone\nAna,600111222\n', 'people.csv');
  await phone.see('This is not a vCard file');
  await phone.willPick({ name: 'blank.vcf', text: '' });
  await phone.tap('Choose another file');
  await phone.see('This file has no contacts');

  const text = vcardOf('FN:Ana Ruiz') + vcardOf('FN:Bob Stone').slice(0, -14);
  await phone.willPick({ name: 'cut.vcf', text });
  await phone.tap('Choose another file');
  await phone.see('This file is cut off');
  await phone.tap('Import 1 contact');
  await expect.poll(phone.names).toEqual(['Ana Ruiz']);
  await expect.poll(() => cachedFiles(phone)).toEqual([]);
});

test('a file opened from another app leads to Import, which fetches no photo', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  const photoUrl = `${process.env.APP_URL}dev-rao.jpg`;
  const requested: string[] = [];
  page.on('request', request => requested.push(request.url()));
  await phone.run(
    ({ phone }, text) =>
      phone.sharing.openWithTidykin(new File([text], 'Dev.vcf')),
    vcardOf('FN:Dev Rao', `PHOTO;VALUE=uri:${photoUrl}`),
  );
  await phone.tap('1 Details to check');
  await phone.see('The photo is only a link');
  await phone.tap('Back');
  await phone.tap('Import 1 contact');
  await expect.poll(phone.names).toEqual([...NAMES, 'Dev Rao']);
  expect(requested).not.toContain(photoUrl);
});

test('a group shared to the second phone links who is there and adds the rest', async ({
  phone,
  secondPhone,
}) => {
  await phone.open({ contacts });
  await phone.tab('Groups');
  await phone.tap('Team');
  await phone.tap('Share group');

  await secondPhone.open({
    platform: 'android',
    contacts: [person('Cleo', { mobile: '+34 600 555 666' })],
  });
  await secondPhone.willPick(await phone.sharedFile());
  await secondPhone.tab('Groups');
  await secondPhone.tap('Import');
  await secondPhone.tap('Make the group');
  await expect(
    secondPhone.page.getByRole('heading', { name: 'Team' }),
  ).toBeVisible();
  await secondPhone.tap('Text group');
  await expect
    .poll(secondPhone.links)
    .toEqual([expect.stringMatching(/600111222.*600555666/)]);
  expect(await secondPhone.names()).toEqual(['Ana Ruiz', 'Cleo']);
  expect((await secondPhone.contacts()).filter(({ note }) => note)).toEqual([]);
});
