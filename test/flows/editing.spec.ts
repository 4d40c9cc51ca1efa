import { everyFieldCard } from '../support/everyFieldCard';
import { expect, test } from '../support/fixtures';
import { person } from '../support/people';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const zoe = person('', {
  ...everyFieldCard,
  isCompany: undefined,
  groups: ['Book club'],
});

for (const platform of ['ios', 'android'] as const) {
  test(`an edit leaves every other field as it was on ${platform}`, async ({
    phone,
    page,
  }) => {
    await phone.open({ platform, contacts: [zoe] });
    const [before] = await phone.contacts();
    await page.getByText('Okafor-Lindqvist').click();
    await phone.tap('Edit');
    await field(page, 'Job title').fill('Admiral');
    await phone.tap('Save');
    await expect(page.getByRole('status')).toHaveText(/Contact saved/);
    const [after] = await phone.contacts();
    expect(after.records[0].card).toEqual({
      ...before.records[0].card,
      jobTitle: 'Admiral',
    });
  });
}

test('a new contact is checked, then saved to the chosen account', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts: [] });
  await phone.tap('Add contact');
  await phone.tap('Save');
  await expect(page.getByRole('status')).toHaveText(/Enter a name/);

  await field(page, 'Given name').fill(' Ana ');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Family name')).toBeFocused();
  await field(page, 'Phone').fill('600 111 222');
  await phone.tap('Mobile');
  await phone.tap('Custom label', await phone.dialog());
  await field(page, 'Label').fill('Boat');
  await phone.tap('Done');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await field(page, 'Email').fill('ana');
  await field(page, 'Day').fill('29');
  await phone.tap('Month');
  await (await phone.dialog()).getByRole('radio', { name: 'February' }).click();
  await field(page, 'Year (optional)').fill('1999');
  await phone.tap('iCloud');
  await (
    await phone.dialog()
  )
    .getByRole('radio', { name: 'On this phone' })
    .click();
  await phone.tap('Save');
  await expect(page.getByRole('alert')).toHaveText([
    /one address/,
    /a day that this month has/,
  ]);

  await field(page, 'Email').fill('');
  await field(page, 'Year (optional)').fill('');
  await phone.tap('Save');
  await expect(page.getByText('February 29')).toBeVisible();
  const [saved] = await phone.contacts();
  expect(saved).toMatchObject({
    givenName: 'Ana',
    phones: [{ label: 'Boat', number: '600 111 222' }],
    emails: [],
    containerId: await phone.run(({ phone }) => phone.contacts.accounts.local),
  });
  expect(saved.birthday).toEqual({ month: 2, day: 29 });
});

test('typed text is not dropped without a question', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts: [person('Ana Ruiz')] });
  await page.getByText('Ana Ruiz').click();
  await phone.tap('Edit');
  await field(page, 'Given name').fill('Anita');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(field(page, 'Given name')).toHaveValue('Anita');
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(page.getByRole('heading', { name: 'Ana Ruiz' })).toBeVisible();
});

test('“More fields” saves once, then opens the system’s form', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts: [person('Ana Ruiz')] });
  await page.getByText('Ana Ruiz').click();
  await phone.tap('Edit');
  await field(page, 'Given name').fill('Anita');
  await phone.tap('Add phone');
  await field(page, 'Phone').fill('600 111 222');
  // A slow write, which ends once the user returns to the app.
  await phone.run(({ phone }) => {
    const returned = new Promise<void>(phone.services.device.onForeground);
    phone.contacts.afterWrite(() => returned);
  });
  await page.getByRole('button', { name: 'More fields' }).dblclick();
  await phone.returnToApp();
  await phone.see('Contact saved');
  await phone.still();
  expect(await phone.contacts()).toMatchObject([
    {
      givenName: 'Anita',
      familyName: 'Ruiz',
      phones: [{ number: '600 111 222' }],
    },
  ]);
  await expect.poll(phone.handoffs).toEqual([{ kind: 'systemForm' }]);
});

test('each field has its action, and a shared card keeps private things back', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts: [zoe] });
  await page.getByText('Okafor-Lindqvist').click();
  for (const value of [
    '+46 8 465',
    'Text 112233',
    'zoe+news',
    'Åre',
    'https://log.example',
  ])
    await phone.tap(value);
  expect(await phone.links()).toEqual([
    'tel:+46846500412,,7',
    'sms:112233',
    'mailto:zoe%2Bnews@example.org',
    'https://maps.apple.com/?q=%C3%85re%2C%20Sverige',
    'https://log.example',
  ]);
  await phone.tap('Share contact');
  const { text } = await phone.sharedFile();
  expect(text).toContain('zoe@harbor.example');
  expect(text).not.toMatch(/NOTE|Book club|iCloud|X-TIDYKIN/);
});

test('profiles with one user name each open their own page', async ({
  phone,
  page,
}) => {
  const socialProfiles = ['Flickr', 'Twitter'].map(service => ({
    label: '',
    service,
    username: 'anaruiz',
    url: `https://${service.toLowerCase()}.example/anaruiz`,
  }));
  await phone.open({ contacts: [person('Ana Ruiz', { socialProfiles })] });
  await page.getByText('Ana Ruiz').click();
  await phone.tap('anaruiz Flickr');
  await phone.tap('anaruiz Twitter');
  await expect.poll(phone.links).toEqual(socialProfiles.map(({ url }) => url));
});
