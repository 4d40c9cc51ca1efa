import { expect, test } from '../support/fixtures';
import { person } from '../support/people';
import type { PhoneDriver } from '../support/phoneDriver';

const contacts = [
  person('Ana Ruiz', {
    mobile: '600111222',
    account: 'local',
    star: 0,
    groups: ['Team'],
  }),
  person('Bo Lind', {
    mobile: '600333444',
    account: 'local',
    nickname: 'Bosse',
  }),
  person('Cy Park', { mobile: '600555666', account: 'local' }),
  person('Di Wong', { mobile: '600777888', account: 'readOnly' }),
];

async function namesIn(phone: PhoneDriver, role: 'local' | 'work') {
  const accounts = await phone.run(({ phone }) => phone.contacts.accounts);
  return (await phone.contacts())
    .filter(contact => contact.containerId === accounts[role])
    .map(contact => contact.givenName)
    .sort();
}

async function confirmMoveToWork(phone: PhoneDriver) {
  await phone.page.getByRole('radio', { name: /^Exchange/ }).click();
  await phone.page.getByRole('button', { name: /^Move \d/ }).click();
  await phone.tap('Move', await phone.dialog());
}

async function moveEveryoneToWork(phone: PhoneDriver) {
  await phone.tab('Tools');
  await phone.tap('Move contacts');
  await phone.tap('On this phone 3 contacts');
  await phone.tap('Select all');
  await phone.tap('Next');
  await confirmMoveToWork(phone);
}

async function expectAnaStarredAndInTeam(phone: PhoneDriver) {
  const ana = phone.page.getByText('Ana Ruiz').filter({ visible: true });
  await phone.restart();
  await phone.tab('Favorites');
  await expect(ana.first()).toBeVisible();
  await phone.tab('Groups');
  await expect(
    phone.page.getByRole('button', { name: /Team.*1 member/ }),
  ).toBeVisible();
}

async function restoreAfter(phone: PhoneDriver, heading: string) {
  await expect(
    phone.page.getByRole('heading', { name: heading }),
  ).toBeVisible();
  await phone.tap('Restore contacts', await phone.dialog());
  await expect(phone.page.getByText('Change undone')).toBeVisible();
  expect(await namesIn(phone, 'local')).toEqual(['Ana', 'Bo', 'Cy']);
  expect(await namesIn(phone, 'work')).toEqual([]);
  await expectAnaStarredAndInTeam(phone);
}

test('a starred group member keeps both through a move', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  await phone.tab('Contacts');
  await phone.tap('Ana Ruiz');
  await phone.tap('Move to another account');
  await confirmMoveToWork(phone);
  await expect(page.getByText('1 contact moved')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ana Ruiz' })).toBeVisible();
  expect(await namesIn(phone, 'work')).toEqual(['Ana']);
  await expectAnaStarredAndInTeam(phone);
});

test('a failed write stops a move and offers to restore', async ({ phone }) => {
  await phone.open({ contacts });
  await phone.run(({ phone }) => phone.contacts.failWrite(4));
  await moveEveryoneToWork(phone);
  await restoreAfter(phone, '1 of 3 done');
});

test('the next start after a kill makes the same offer', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts, platform: 'android' });
  await phone.run(({ phone }) => {
    let writes = 0;
    phone.contacts.afterWrite(() => ++writes === 5 && new Promise(() => {}));
  });
  await moveEveryoneToWork(phone);
  await expect.poll(() => namesIn(phone, 'work')).toHaveLength(3);
  await expect(page.getByRole('progressbar', { name: 'Moving' })).toBeVisible();
  await phone.restart();
  await restoreAfter(phone, '2 of 3 done');
});

test('a contact stays if the target drops one of its fields', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  await phone.run(({ phone }) =>
    phone.contacts.dropFields('work', ['nickname']),
  );
  await moveEveryoneToWork(phone);
  await expect(page.getByRole('dialog', { name: '2 of 3 done' })).toContainText(
    /Bo Lind.*Nickname/,
  );
  expect(await namesIn(phone, 'local')).toEqual(['Bo']);
  expect(await namesIn(phone, 'work')).toEqual(['Ana', 'Cy']);
});
