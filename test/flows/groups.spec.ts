import { expect, test } from '../support/fixtures';
import { person } from '../support/people';

const team = { groups: ['Team'] };

async function openTeam(phone, setup) {
  await phone.open(setup);
  await phone.tab('Groups');
  await phone.tap('Team');
}

test('acceptance 7: create and text a group', async ({ phone, page }) => {
  const names = ['Ana Ruiz', 'Bob Stone', 'Cy Lee', 'Di Moss'];
  await phone.open({
    contacts: names.map((name, n) =>
      person(name, { mobile: `+34 600 111 22${n}` }),
    ),
  });
  await phone.tab('Groups');
  await phone.tap('New group');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Team');
  await phone.tap('Create');
  await phone.tap('Add members');
  for (const name of names.slice(0, 3))
    await page.getByRole('checkbox', { name }).click();
  await phone.tap('Add 3 contacts');
  await phone.tap('Text group');
  await expect
    .poll(phone.links)
    .toEqual(['sms://open?addresses=+34600111220,+34600111221,+34600111222']);
});

test('a group of 250 is texted in three steps', async ({ phone }) => {
  const numbers = Array.from({ length: 250 }, (_, n) => `+1202555${1000 + n}`);
  await openTeam(phone, {
    platform: 'android',
    contacts: numbers.map((mobile, n) =>
      person(`Member ${n}`, { ...team, mobile }),
    ),
  });
  await phone.tap('Text group');
  const sheet = await phone.dialog();
  for (const part of [1, 2, 3]) await phone.tap(`Write ${part} of 3`, sheet);
  await phone.tap('Done', sheet);
  const sent = (await phone.links()).map(url =>
    url.replace('smsto:', '').split(';'),
  );
  expect(sent.map(part => part.length)).toEqual([100, 100, 50]);
  expect(sent.flat().sort()).toEqual(numbers);
});

test('email names who is skipped, and uses Bcc unless To is picked', async ({
  phone,
  page,
}) => {
  await openTeam(phone, {
    contacts: [
      person('Ana Ruiz', { ...team, email: 'home@ruiz.example' }),
      person('Bob Stone', { ...team, email: 'bob@mail.example' }),
      person('Cy Lee', team),
      person('Luis Ruiz', { ...team, email: 'Home@Ruiz.example' }),
    ],
  });
  await phone.tap('Email group');
  await expect(await phone.dialog()).toContainText(
    /2 skipped.*Cy Lee.*No email address.*Luis Ruiz.*Same address as Ana Ruiz/,
  );
  await phone.tap('Write the email');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.tap('Email group');
  await (await phone.dialog()).getByRole('radio', { name: 'To' }).click();
  await phone.tap('Write the email');
  await expect
    .poll(phone.links)
    .toEqual([
      'mailto:?bcc=home@ruiz.example,bob@mail.example',
      'mailto:home@ruiz.example,bob@mail.example',
    ]);
});

test('a phone without composers says so', async ({ phone, page }) => {
  await openTeam(phone, {
    system: { missingApps: ['sms', 'mailto'] },
    contacts: [person('Ana', { ...team, mobile: '600111222' })],
  });
  await phone.tap('Text group');
  await expect(page.getByRole('status')).toContainText('Messages not set up');
  await phone.tap('Email group');
  await expect(page.getByRole('status')).toContainText('Mail not set up');
});

test('renaming checks the name, and removing or deleting can be undone', async ({
  phone,
  page,
}) => {
  await openTeam(phone, {
    contacts: [
      person('Ana', { groups: ['Team', 'Family'] }),
      person('Bob', team),
    ],
  });
  await phone.tap('Remove Bob');
  await expect(page.getByRole('button', { name: 'Remove Bob' })).toHaveCount(0);
  await phone.tap('Undo');

  await phone.tap('Options for Team');
  await phone.tap('Rename group', await phone.dialog());
  const name = page.getByRole('textbox', { name: 'Group name' });
  for (const [typed, error] of [
    ['  ', '1 to 50'],
    ['Family', 'already have'],
    ['x'.repeat(51), '1 to 50'],
  ]) {
    await name.fill(typed);
    await phone.tap('Save');
    await expect(page.getByRole('alert')).toContainText(error);
  }
  await name.fill('Crew');
  await phone.tap('Save');

  await phone.tap('Options for Crew');
  await phone.tap('Delete group', await phone.dialog());
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Family/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Crew/ })).toHaveCount(0);
  expect(await phone.names()).toEqual(['Ana', 'Bob']);
  await phone.tap('Undo');
  await expect(
    page.getByRole('button', { name: 'Crew 2 members' }),
  ).toBeVisible();
});

test('a contact joins a group from its own screen', async ({ phone, page }) => {
  await phone.open({
    contacts: [person('Ana Ruiz', team), person('Bob Stone')],
  });
  await page.getByText('Bob Stone').click();
  await phone.tap('Add to a group');
  await (await phone.dialog()).getByRole('checkbox', { name: 'Team' }).click();
  await expect(
    page.getByRole('checkbox', { name: 'Team 2 members' }),
  ).toBeChecked();
  await phone.restart();
  await phone.tab('Groups');
  await expect(
    page.getByRole('button', { name: 'Team 2 members' }),
  ).toBeVisible();
});
