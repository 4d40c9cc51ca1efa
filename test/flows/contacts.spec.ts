import { expect, test } from '../support/fixtures';
import { birthdayIn, person } from '../support/people';
import { textsFromTop } from '../support/textsFromTop';
import { touchScreen } from '../support/touch';

const rowsOf = ({ page }) => page.getByTestId('contact');

const expectListed = (phone, names: string[]) =>
  expect
    .poll(() => textsFromTop(rowsOf(phone)))
    .toEqual(names.map(name => expect.stringContaining(name)));

const showBirthdays = ({ page }) =>
  page.getByRole('checkbox', { name: 'Upcoming birthday' }).click();

async function choose(phone, chip: string, choice: RegExp) {
  await phone.tap(chip);
  const sheet = await phone.dialog();
  await sheet.getByRole('radio', { name: choice }).click();
  await expect(sheet).toBeHidden();
}

async function swipe({ page }, row, distance: number) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await expect(page.getByTestId('pulled')).toBeVisible();
  await page.mouse.up();
  await expect(page.getByTestId('pulled')).toBeHidden();
}

test('acceptance 10: upcoming birthday filter', async ({ phone }) => {
  await phone.open({
    contacts: [
      person('Ana Ruiz', { birthday: birthdayIn(10) }),
      person('Bob Hale', { birthday: birthdayIn(31) }),
      person('Cy Young'),
      person('Zoe Park', { birthday: birthdayIn(1) }),
    ],
  });
  await showBirthdays(phone);
  await expectListed(phone, ['Zoe Park', 'Ana Ruiz']);
  await expectListed(phone, ['tomorrow', 'in 10 days']);
});

test('a 29 February birthday falls on the 28th in an ordinary year', async ({
  phone,
}) => {
  await phone.open({
    contacts: [person('Lea Day', { birthday: { month: 2, day: 29 } })],
    system: { clockOffsetMs: new Date(2031, 1, 18, 12).getTime() - Date.now() },
  });
  await showBirthdays(phone);
  await expect(rowsOf(phone)).toHaveText(/Lea Day.*in 10 days.*February 29/);
});

test('search ranks and marks matches, and follows edits made elsewhere', async ({
  phone,
  page,
}) => {
  await phone.open({
    contacts: [
      person('Ana Ruiz', { company: 'José & Sons' }),
      person('José Núñez'),
      person('Bob Hale', { mobile: '+34 (600) 111-222' }),
    ],
  });
  const field = page.getByRole('searchbox');
  await field.fill('jose');
  await expectListed(phone, ['José Núñez', 'Ana Ruiz']);
  await expect(page.getByTestId('mark')).toHaveText(['José', 'José']);

  await field.fill('600 1112');
  await expect(page.getByTestId('mark')).toHaveText(['600) 111-2']);

  await field.fill('dora');
  await expect(page.getByText('No matches')).toBeVisible();
  await phone.run(
    ({ phone }, dora) => phone.contacts.add([dora]),
    person('Dora Lin'),
  );
  await expectListed(phone, ['Dora Lin']);
});

test('filters combine with each other and with search', async ({
  phone,
  page,
}) => {
  await phone.open({
    contacts: [
      person('Ana Ruiz', { company: 'Acme', jobTitle: 'Chef' }),
      person('Bob Ruiz', { company: 'ACME', jobTitle: 'Chef' }),
      person('Cy Young', { company: 'Acme', jobTitle: 'Chef' }),
      person('Di Ruiz', { company: 'Acme', jobTitle: 'Driver' }),
      person('Ed Ruiz', { company: 'Bistro', jobTitle: 'Chef' }),
    ],
  });
  await choose(phone, 'Company', /Acme\s*4 contacts/);
  await choose(phone, 'Job title', /Chef\s*3 contacts/);
  await page.getByRole('searchbox').fill('ruiz');
  await expectListed(phone, ['Ana', 'Bob']);

  await phone.tap('Clear filters');
  await expectListed(phone, ['Ana', 'Bob', 'Di', 'Ed']);
});

test('a filter’s result is saved as a group', async ({ phone, page }) => {
  await phone.open({
    contacts: [
      person('Ana Ruiz', { company: 'Acme' }),
      person('Bob Hale', { company: 'Acme' }),
      person('Cy Young'),
    ],
  });
  await choose(phone, 'Company', /Acme/);
  await phone.tap('Save as group');
  await phone.tap('Create', await phone.dialog());
  await expect(page.getByRole('heading', { name: 'Acme' })).toBeVisible();
  expect(
    await phone.run(({ app }) => app.core.groups.getState()),
  ).toMatchObject([
    { name: 'Acme', members: [{ name: 'ana ruiz' }, { name: 'bob hale' }] },
  ]);
});

test('contacts that were there at install were not created today', async ({
  phone,
}) => {
  await phone.open({ contacts: [person('Ana Ruiz')] });
  await expect(phone.page.getByText('1 contact')).toBeVisible();
  await phone.run(
    ({ phone }, bob) => phone.contacts.add([bob]),
    person('Bob Hale'),
  );
  await expectListed(phone, ['Ana', 'Bob']);
  await choose(phone, 'Created', /Today/);
  await expectListed(phone, ['Bob']);
});

test('a long swipe flips the star, and a short one does nothing', async ({
  phone,
}) => {
  await phone.open({ contacts: [person('Ana Ruiz')] });
  const row = rowsOf(phone);
  const star = row.getByRole('img', { name: 'Favorite' });
  await swipe(phone, row, 40);
  await expect(star).toBeHidden();
  await swipe(phone, row, 130);
  await expect(star).toBeVisible();
  await swipe(phone, row, -130);
  await expect(star).toBeHidden();
  await phone.tap('Undo');
  await expect(star).toBeVisible();
});

test('a finger stars the row that it swipes, far down the list too', async ({
  phone,
  page,
}) => {
  await phone.open({
    contacts: [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map(letter =>
      person(`${letter}o Hale`),
    ),
  });
  await rowsOf(phone).first().hover();
  await page.mouse.wheel(0, 1500);
  const finger = await touchScreen(page);
  await finger.down(rowsOf(phone).filter({ hasText: 'To Hale' }));
  await finger.moveBy(-130, 0);
  await expect(page.getByTestId('pulled')).toContainText('To Hale');
  await finger.up();
  await phone.tab('Favorites');
  await expect(page.getByTestId('favorite')).toHaveText([/To Hale/]);
});

test('dragging the index jumps to a letter, by family name if so chosen', async ({
  phone,
  page,
}) => {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  await phone.open({
    contacts: letters.flatMap(family =>
      letters.map(given => person(`${given}o ${family}ale`)),
    ),
    settings: { sortBy: 'familyName' },
  });
  const index = page.getByRole('slider', { name: 'Jump to a letter' });
  await expect(index).toHaveText(letters.join(''));
  const { x, y, width, height } = await index.boundingBox();
  const moveTo = (letter: string) =>
    page.mouse.move(
      x + width / 2,
      y + (height * (letters.indexOf(letter) + 0.5)) / letters.length,
      { steps: 5 },
    );
  await moveTo('B');
  await page.mouse.down();
  await moveTo('S');
  await page.mouse.up();
  await expect(page.getByText('Ao Sale')).toBeInViewport();

  await page.getByText('Co Sale').hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByText('Ao Sale')).not.toBeInViewport();
  await expect(
    page.getByRole('heading', { name: 'S', exact: true }).last(),
  ).toBeInViewport();

  await page.getByText('No Sale').click();
  await phone.tap('Back');
  await expect(page.getByText('Mo Sale')).toBeInViewport();

  await page.getByRole('searchbox').pressSequentially('ale', { delay: 200 });
  await expect(page.getByRole('searchbox')).toHaveValue('ale');
  await expect(page.getByText('Ao Aale')).toBeInViewport();
});

test('an empty address book offers to add a contact', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts: [] });
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await phone.tap('Add contact');
  await expect(page.getByRole('textbox', { name: 'Given name' })).toBeVisible();
});
