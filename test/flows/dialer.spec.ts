import { dial, keyOf } from '../support/dial';
import { expect, test } from '../support/fixtures';
import { person } from '../support/people';

const HOLD = { delay: 900 };

async function openDialer(phone, setup = {}) {
  await phone.open({ contacts: [], ...setup });
  await phone.tab('Dialer');
}

test('acceptance 8: T9 dialer search', async ({ phone, page }) => {
  await openDialer(phone, {
    contacts: [
      person('Bob', { mobile: '555 0100' }),
      person('Eve', { mobile: '555 0111' }),
    ],
  });
  await dial(phone, '262');
  await expect(page.getByTestId('mark')).toHaveText(['Bob']);
  await phone.tap('Call Bob');
  await expect.poll(phone.links).toEqual(['tel:5550100']);
});

test('a favorite comes first, and its button calls the number that matched', async ({
  phone,
  page,
}) => {
  const phones = [
    { label: 'mobile', number: '555 0100' },
    { label: 'work', number: '555 0262' },
  ];
  await openDialer(phone, {
    contacts: [
      person('Bob', { mobile: '555 0111' }),
      person('Zed', { phones, star: 0 }),
    ],
  });
  await dial(phone, '262');
  await expect(page.getByTestId('mark').getByText('262')).toBeVisible();
  const top = async (name: string) =>
    (await page.getByRole('button', { name }).boundingBox()).y;
  expect(await top('Call Bob')).toBeGreaterThan(await top('Call Zed'));
  await phone.tap('Call Zed');
  await expect.poll(phone.links).toEqual(['tel:5550262']);
});

test('a Chinese name is spelled in pinyin', async ({ phone, page }) => {
  await openDialer(phone, { contacts: [person('明 李')] });
  await dial(phone, '546464');
  await expect(page.getByTestId('mark')).toHaveText(['李明']);
});

test('a number is typed, corrected, called and cleared', async ({
  phone,
  page,
}) => {
  await openDialer(phone);
  const erase = page.getByRole('button', { name: 'Delete the last digit' });
  await keyOf(phone, '0').click(HOLD);
  await dial(phone, '346001112229');
  await erase.click();
  await expect(page.getByTestId('dialled')).toHaveText('+34 600 11 12 22');
  await phone.tap('Call');
  await expect.poll(phone.links).toEqual(['tel:+34600111222']);
  await erase.click(HOLD);
  await expect(page.getByTestId('dialled')).toBeHidden();
});

test('a pasted number goes into a new contact', async ({ phone, page }) => {
  await openDialer(phone, { system: { clipboard: 'see you soon' } });
  await phone.tap('Paste');
  await expect(
    page.getByText('There is no phone number to paste.'),
  ).toBeVisible();
  await phone.setSystem({ clipboard: 'Tel: +34 (600) 111-222' });
  await phone.tap('Paste');
  await phone.tap('Add contact');
  await expect(page.getByRole('textbox', { name: 'Phone' })).toHaveValue(
    '+34600111222',
  );
});

test('in Hebrew and Arabic the keys show their letters and still run left to right', async ({
  phone,
  page,
}) => {
  await openDialer(phone);
  const left = async (sign: string) =>
    (await keyOf(phone, sign).boundingBox()).x;
  for (const [tag, letters] of [
    ['he', 'דהו'],
    ['ar-EG', 'ب'],
  ]) {
    await phone.setSystem({ languageTags: [tag] });
    await phone.returnToApp();
    await expect(keyOf(phone, '2')).toContainText(letters);
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    expect(await left('1')).toBeLessThan(await left('3'));
  }
});
