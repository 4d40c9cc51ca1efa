import { expect, test } from '../support/fixtures';
import { birthdayIn, person } from '../support/people';
import { textsFromTop } from '../support/textsFromTop';
import { touchScreen } from '../support/touch';

const ana = person('Ana Ruiz', {
  mobile: '+34 (600) 111-222',
  email: 'a+b@mail.example',
  star: 0,
});
const friends = count =>
  Array.from({ length: count }, (_, index) =>
    person(`Friend ${index + 1}`, {
      mobile: `20255501${index + 10}`,
      star: index,
    }),
  );
const cards = page => page.getByTestId('favorite');
const button = (page, name) => page.getByRole('button', { name, exact: true });

const shownOrder = async page =>
  (await textsFromTop(cards(page))).map(text => /Friend \d+/.exec(text)[0]);

/** Holds a card until it lifts. A list that has only just appeared is not measured yet. */
async function lift(phone, target) {
  const finger = await touchScreen(phone.page);
  await expect(async () => {
    await finger.down(target);
    try {
      await expect.poll(phone.haptics, { timeout: 3000 }).toContain('lift');
    } catch (error) {
      await finger.up();
      throw error;
    }
  }).toPass({ timeout: 15_000 });
  return finger;
}

test('acceptance 9: favorites', async ({ phone, page }) => {
  await phone.open({
    contacts: [person('Bob Stone', { mobile: '202-555-0100' })],
  });
  await page.getByText('Bob Stone').click();
  await phone.tap('Add to Favorites');
  await phone.tap('Back');
  await phone.tab('Favorites');
  await expect(cards(page)).toContainText(['Bob Stone']);
  await expect(button(page, 'Email Bob Stone')).toBeDisabled();
  await expect(button(page, 'Call Bob Stone')).toBeEnabled();
});

test('each action opens its exact link on an iPhone', async ({ phone }) => {
  await phone.open({ platform: 'ios', contacts: [ana] });
  for (const action of ['Call', 'Text', 'FaceTime', 'Email'])
    await phone.tap(`${action} Ana Ruiz`);
  await expect
    .poll(phone.links)
    .toEqual([
      'tel:+34600111222',
      'sms:+34600111222',
      'facetime://+34600111222',
      'mailto:a%2Bb@mail.example',
    ]);
});

test('Android has no FaceTime, and says when an app is missing', async ({
  phone,
  page,
}) => {
  await phone.open({
    platform: 'android',
    contacts: [ana],
    system: { missingApps: ['mailto'] },
  });
  await phone.tap('Text Ana Ruiz');
  await phone.tap('Email Ana Ruiz');
  await expect(page.getByRole('status')).toContainText('Mail not set up');
  expect(await phone.links()).toEqual(['smsto:+34600111222']);
  await expect(button(page, 'FaceTime Ana Ruiz')).toHaveCount(0);
});

test('a chosen number is remembered, and falls back when it goes', async ({
  phone,
  page,
}) => {
  const phones = [
    { label: 'workFax', number: '555-0101' },
    { label: 'work', number: '555-0100 ext. 42' },
    { label: 'mobile', number: '555-0103' },
  ];
  await phone.open({ contacts: [person('Ana Ruiz', { phones, star: 0 })] });
  await expect(cards(page)).toContainText(['555-0103']);
  await phone.tap('Options for Ana Ruiz');
  const calls = (await phone.dialog()).getByRole('radiogroup', {
    name: 'Calls go to',
  });
  await expect(calls.getByRole('radio')).toHaveCount(2);
  await calls.getByRole('radio', { name: '555-0100' }).click();
  await expect(cards(page)).toContainText(['555-0100']);

  await phone.restart();
  await phone.tap('Call Ana Ruiz');
  await phone.editOutside('Ana Ruiz', {
    phones: phones.filter(({ label }) => label !== 'work'),
  });
  await expect(cards(page)).toContainText(['555-0103']);
  await phone.tap('Call Ana Ruiz');
  await expect.poll(phone.links).toEqual(['tel:5550100,42', 'tel:5550103']);
});

test('a held card can be dragged, calls nobody, and keeps its place', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts: friends(3) });
  const finger = await lift(phone, button(page, 'Call Friend 1'));
  await finger.moveBy(0, 320);
  await finger.up();

  const expected = ['Friend 2', 'Friend 3', 'Friend 1'];
  await expect
    .poll(() => phone.run(({ app }) => app.core.favorites.getState()[2].name))
    .toBe('friend 1');
  expect(await phone.haptics()).toContain('tick');
  expect(await phone.links()).toEqual([]);
  await phone.restart();
  await expect.poll(() => shownOrder(page)).toEqual(expected);
});

test('a card held at the edge scrolls the list', async ({ phone, page }) => {
  await phone.open({ contacts: friends(12) });
  await expect(cards(page)).toHaveCount(12);
  const finger = await lift(phone, page.getByText('Friend 1', { exact: true }));
  await finger.moveBy(0, 660);
  await expect(page.getByText('Friend 12', { exact: true })).toBeInViewport();
  await finger.up();
  await expect
    .poll(async () => (await shownOrder(page)).indexOf('Friend 1'))
    .toBeGreaterThan(8);
});

test('the picker stars several, and Move and Undo keep the order', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts: friends(3).map(({ card }) => ({ card })) });
  await phone.tab('Favorites');
  await expect(page.getByText('Star contacts to see them here')).toBeVisible();
  await phone.tap('Choose people');
  await phone.tap('Select all');
  await phone.tap('Add 3 contacts');

  await phone.tap('Options for Friend 3');
  await phone.tap('Move up', await phone.dialog());
  await expect
    .poll(() => shownOrder(page))
    .toEqual(['Friend 1', 'Friend 3', 'Friend 2']);
  await phone.tap('Remove from Favorites');
  await expect(cards(page)).toHaveCount(2);
  await phone.tap('Undo');
  await expect
    .poll(() => shownOrder(page))
    .toEqual(['Friend 1', 'Friend 3', 'Friend 2']);
});

test('a star follows a changed id, and a deleted contact leaves no ghost', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts: friends(2) });
  const [before] = await phone.contacts();
  await phone.run(({ phone }) => phone.contacts.changeIds());
  const [first, second] = await phone.contacts();
  expect(first.id).not.toBe(before.id);
  await phone.run(
    ({ phone }, id) => phone.contacts.remove([id]),
    second.records[0].id,
  );

  await expect.poll(() => shownOrder(page)).toEqual(['Friend 1']);
  await page.getByText('Friend 1').click();
  await expect(page.getByRole('heading', { name: 'Friend 1' })).toBeVisible();
});

test('Android’s own stars are offered once', async ({ phone, page }) => {
  await phone.open({
    platform: 'android',
    contacts: [
      person('Ana Ruiz', { systemStarred: true }),
      person('Bob Stone'),
    ],
  });
  await phone.tab('Favorites');
  await phone.tap('Add to Favorites');
  await expect(cards(page)).toHaveText([/Ana Ruiz/]);
  await phone.tap('Options for Ana Ruiz');
  await phone.tap('Remove from Favorites', await phone.dialog());
  await expect(page.getByText('Star contacts to see them here')).toBeVisible();
  await expect(page.getByText('has a star')).toHaveCount(0);
});

test('only a birthday within a week shows on the card', async ({
  phone,
  page,
}) => {
  const born = (name, days) =>
    person(name, { star: days, birthday: birthdayIn(days) });
  await phone.open({ contacts: [born('Ana', 7), born('Bob', 8)] });
  await expect(cards(page).getByText(/Birthday/)).toHaveText([
    'Birthday in 7 days',
  ]);
});
