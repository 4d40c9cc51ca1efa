import { expect, test } from '../support/fixtures';
import { person } from '../support/people';

const contacts = ['Ana Ruiz', 'Bob Stone'].map(name => person(name));

async function changeInSettings(phone, access) {
  await phone.run(
    ({ phone }, value) => phone.contacts.setAccess(value),
    access,
  );
  await phone.returnToApp();
}

test('acceptance 1: empty permission state', async ({ phone, page }) => {
  await phone.open({ access: 'denied', contacts });
  await expect(
    page.getByRole('heading', {
      name: 'Tidykin needs access to your contacts',
    }),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await phone.tap('Open Settings');
  expect(await phone.handoffs()).toEqual([{ kind: 'settings' }]);
});

test('allowing access leads to Contacts', async ({ phone, page }) => {
  await phone.open({ access: 'undetermined', contacts });
  await phone.tap('Continue');
  await expect(page.getByText('Bob Stone')).toBeVisible();
});

test('refusing the prompt explains what to do', async ({ phone, page }) => {
  await phone.open({ access: 'undetermined', contacts });
  await phone.run(({ phone }) => phone.contacts.setPromptAnswer('denied'));
  await phone.tap('Continue');
  await expect(
    page.getByRole('button', { name: 'Open Settings' }),
  ).toBeVisible();
});

test('access that is revoked or granted while away counts on return', async ({
  phone,
  page,
}) => {
  await phone.open({ contacts });
  await page.getByText('Ana Ruiz').click();
  await changeInSettings(phone, 'denied');
  await expect(
    page.getByRole('button', { name: 'Open Settings' }),
  ).toBeVisible();
  await expect(page.getByText('Ana Ruiz')).toHaveCount(0);
  await changeInSettings(phone, 'granted');
  await expect(page.getByText('Ana Ruiz')).toBeVisible();
});

test('limited access shows the picked contacts and says so', async ({
  phone,
  page,
}) => {
  await phone.open({ access: 'limited', contacts });
  await expect(
    page.getByText('Tidykin sees only the contacts you picked'),
  ).toBeVisible();
  await expect(page.getByText(/Ana Ruiz|Bob Stone/)).toHaveCount(1);
});
