import type { SeedContact } from '../../dev/standins/seed';
import { expect, test } from '../support/fixtures';
import { person } from '../support/people';
import type { PhoneDriver } from '../support/phoneDriver';

const ANAS = [
  person('Ana Ruiz', { mobile: '+34 600 111 222' }),
  person('A Ruiz', { mobile: '600111222' }),
];
const SMITHS = ['John Smith', 'Jon Smith'].map(name =>
  person(name, { mobile: '555 010 0123' }),
);
const THREE_SETS = [
  ...ANAS,
  ...SMITHS,
  ...['Tom Berg', 'Tom Berg'].map(name =>
    person(name, { email: 'tom@example.com' }),
  ),
];
const ROMANS = ['Mark Roman', 'Mary Roman'].map(name =>
  person(name, { mobile: '555 010 0999' }),
);

async function openCleanup(phone: PhoneDriver, contacts: SeedContact[]) {
  await phone.open({ contacts });
  await phone.tab('Tools');
  await phone.tap('Cleanup');
}

const confirm = async (phone: PhoneDriver, label: string) =>
  phone.tap(label, await phone.dialog());
const backupKinds = (phone: PhoneDriver) =>
  phone.run(({ app }) =>
    app.core.backups.catalog.getState().map(({ kind }) => kind),
  );

test('acceptance 2: merge by phone', async ({ phone }) => {
  await openCleanup(phone, ANAS);
  await phone.tap('1 Same phone');
  await phone.tap('Ana Ruiz');
  await phone.see('From card 1 · iCloud');
  await phone.tap('Merge');
  await phone.see('Nothing to tidy here');
  expect(await phone.contacts()).toMatchObject([
    { givenName: 'Ana', phones: [{ number: '+34 600 111 222' }] },
  ]);
  expect(await backupKinds(phone)).toEqual(['auto']);
});

test('acceptance 3: merge all, then undo', async ({ phone, page }) => {
  await openCleanup(phone, THREE_SETS);
  const before = await phone.names();
  await phone.tap('Merge all');
  await phone.see('6 contacts become 3');
  await expect(page.getByText('Merge every set')).toHaveCount(0);
  await confirm(phone, 'Merge 3 sets');
  await phone.see('3 sets merged');
  await phone.tap('Scan again');
  await phone.see('Your contacts are all tidy');
  await expect(page.getByRole('button', { name: /^0 / })).toHaveCount(6);
  expect(await phone.names()).toEqual(['Ana Ruiz', 'John Smith', 'Tom Berg']);

  await phone.tap('Undo');
  await phone.see('3 sets of possible duplicates');
  expect(await phone.names()).toEqual(before);
});

test('acceptance 4: remove contacts without phone or email', async ({
  phone,
  page,
}) => {
  await openCleanup(phone, [
    person('Only Name'),
    person('Door Code', { note: '4711' }),
    ANAS[0],
  ]);
  await phone.tap('2 No phone and no email');
  await expect(
    page.getByRole('checkbox', { name: 'Door Code Note: 4711' }),
  ).not.toBeChecked();
  await phone.tap('Delete selected');
  await phone.see('Delete 1 contact?');
  await confirm(phone, 'Delete');
  await phone.see('0 selected');
  expect(await phone.names()).toEqual(['Ana Ruiz', 'Door Code']);
});

test('doubtful sets merge only under the second button', async ({ phone }) => {
  await openCleanup(phone, [...ANAS, ...ROMANS]);
  await phone.tap('Merge all');
  await phone.see('Mark Roman · Mary Roman');
  await confirm(phone, 'Merge 1 clear set');
  await phone.see('1 set of possible duplicates');
  expect(await phone.names()).toEqual(['Ana Ruiz', 'Mark Roman', 'Mary Roman']);

  await phone.tap('Merge all');
  await confirm(phone, 'Merge every set');
  await phone.see('This can join different people');
  await phone.tap('Merge 1 set');
  await expect.poll(phone.names).toEqual(['Ana Ruiz', 'Mark Roman']);
});

test('a review goes from set to set behind one backup', async ({
  phone,
  page,
}) => {
  await openCleanup(phone, [
    ...THREE_SETS,
    person('Ana', { mobile: '600111222' }),
  ]);
  await phone.tap('2 Same phone');
  await phone.tap('Ana Ruiz');
  await phone.tap('Leave out card 3');
  await phone.tap('Merge');
  await phone.see('Set 2 of 2');
  await page.getByRole('radio', { name: /^Jon Smith/ }).click();
  await phone.see('Other name: John Smith');
  await phone.tap('Merge');
  await phone.see('1 set. Tap it');
  expect(await phone.names()).toEqual([
    'Ana',
    'Ana Ruiz',
    'Jon Smith',
    'Tom Berg',
    'Tom Berg',
  ]);
  expect(await backupKinds(phone)).toEqual(['auto']);
});

test('different people are remembered until that is reversed in Settings', async ({
  phone,
  page,
}) => {
  await openCleanup(phone, ROMANS);
  await phone.tap('1 Similar names');
  await expect(page.getByTestId('mark')).toHaveText(['k', 'y', '555 010 0999']);
  await phone.tap('Mark Roman');
  await phone.tap('Different people');
  await phone.see('Nothing to tidy here');

  await phone.restart();
  await phone.tab('Tools');
  const tile = page.getByRole('button', { name: /Possible duplicates/ });
  await expect(tile).toHaveAccessibleName(/^0/);
  await phone.tap('Settings');
  await phone.tap('Different people');
  await phone.tap('Stop keeping apart: Mark Roman · Mary Roman');
  await phone.see('Nobody is kept apart yet');
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(tile).toHaveAccessibleName(/^1/);
});

test('a failed write says how far it got, and offers to restore', async ({
  phone,
}) => {
  await openCleanup(phone, THREE_SETS);
  const before = await phone.contacts();
  await phone.run(({ phone }) => phone.contacts.failWrite(2));
  await phone.tap('Merge all');
  await confirm(phone, 'Merge 3 sets');
  await phone.see('0 of 3 done');
  expect(await phone.names()).toHaveLength(6);
  await phone.tap('Restore');
  await phone.see('Change undone');
  expect(await phone.contacts()).toEqual(before);
});

test('each way to merge writes the note in the app’s language', async ({
  phone,
}) => {
  const { t, tap } = phone;
  const bergs = ['Tom Berg', 'Tom Burg'].map(name => person(name));
  await phone.open({
    contacts: [...SMITHS, ...ROMANS, ...bergs],
    settings: { language: 'es' },
  });
  await phone.tab('Tools');
  await tap(t('cleanup.title'));
  await tap(t('mergeAll.title'));
  await confirm(phone, await t('mergeAll.confirmClear', { count: 1 }));

  await tap(`1 ${await t('cleanup.lists.phone')}`);
  await tap('Mark Roman');
  await tap(t('mergePreview.merge'));
  await tap(t('common.done'));

  await tap(t('mergeAll.title'));
  await confirm(phone, await t('mergeAll.every'));
  await tap(t('mergeAll.confirm', { count: 1 }));
  await expect
    .poll(async () => (await phone.contacts()).map(({ note }) => note))
    .toEqual([
      'Otro nombre: Jon Smith',
      'Otro nombre: Mary Roman',
      'Otro nombre: Tom Burg',
    ]);
});
