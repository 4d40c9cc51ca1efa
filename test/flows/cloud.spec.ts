import { freshAddress, withBackend } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { person } from '../support/people';
import type { PhoneDriver } from '../support/phoneDriver';

const open = withBackend();

const NAMES = ['Ana Ruiz', 'Bob Stone', 'Cleo Marsh'];
const contacts = NAMES.map((name, i) =>
  person(name, { mobile: `60011122${i}` }),
);

/** Ends on Backups, signed in and not subscribed, with one backup in the cloud. */
async function withUpload(phone: PhoneDriver) {
  const cloud = await open(phone, { contacts });
  await cloud.openBackups();
  await phone.tap('Back up now');
  await phone.tap('Upload to cloud', await cloud.openSheet());
  await cloud.signIn();
  await phone.see('On this phone and in the cloud');
  return cloud;
}

test('acceptance 6: cloud restore paywall', async ({ phone, secondPhone }) => {
  const email = freshAddress();
  const iphone = await withUpload(phone);
  await phone.tap('Restore from cloud');
  await phone.see('$9.99 a year');
  await phone.tap('Subscribe');
  await phone.see('Also on this phone');

  await phone.restart();
  await phone.tab('Tools');
  await phone.tap('Settings');
  await phone.tap('Add an email address');
  await iphone.askForCode(email);
  await iphone.enterMailedCode(email);
  await phone.see('Email address added');

  const android = await open(secondPhone, {
    platform: 'android',
    contacts: [],
  });
  await android.openBackups();
  await secondPhone.tap('Restore from cloud');
  await android.askForCode(email);
  await android.enterMailedCode(email);
  await secondPhone.tap('Restore', await android.openSheet());
  await secondPhone.tap('Restore 3 contacts');
  await expect.poll(secondPhone.names).toEqual(NAMES);
});

/** Ends on the Paywall, which Settings opened, with nobody signed in. */
async function openPlan(phone: PhoneDriver) {
  const cloud = await open(phone, { contacts });
  await phone.tab('Tools');
  await phone.tap('Settings');
  await phone.tap('See the yearly plan');
  return cloud;
}

/** The number of contacts in each backup that the server holds. */
const inCloud = (phone: PhoneDriver) =>
  phone.run(async ({ app: { core } }) => {
    const api = core.cloud.api.as((await core.cloud.session.read())!.token);
    return (await api.listBackups({})).backups.map(each => each.contactCount);
  });

const hasPaid = async (phone: PhoneDriver) =>
  (await phone.run(({ phone }) => phone.services.billing.getEntitlement()))
    .active;

test('a new subscriber is asked for a first upload, and reminded until there is one', async ({
  phone,
}) => {
  const cloud = await openPlan(phone);
  const reminder = phone.shown('No cloud backups yet');
  await phone.tap('Subscribe');
  await cloud.signIn();
  await phone.tap('Subscribe anyway', await phone.dialog());
  await phone.see(phone.t('firstUpload.title'));
  await phone.tap('Not now');
  await phone.see(phone.t('account.signOut'));
  await expect(reminder).toBeVisible();

  await phone.restart();
  await cloud.openBackups();
  await expect(reminder).toBeVisible();
  expect(await inCloud(phone)).toEqual([]);

  await phone.tap('Upload to cloud');
  await phone.tap('Back up and upload');
  await expect(phone.shown('On this phone and in the cloud')).toBeVisible();
  await expect(reminder).toBeHidden();
  expect(await inCloud(phone)).toEqual([3]);
});

test('signing in to an empty account on the way to the store charges nothing unasked', async ({
  phone,
}) => {
  const cloud = await openPlan(phone);
  await phone.tap('Subscribe');
  await cloud.signIn();
  const dialog = await phone.dialog();
  await expect(dialog).toContainText('This account has no backups to restore');
  await phone.tap('Cancel', dialog);
  await phone.see(phone.t('account.useAnother'));
  expect(await hasPaid(phone)).toBe(false);

  await phone.tap('Subscribe for');
  await phone.tap('Back up and upload');
  await phone.see(phone.t('upload.uploaded'));
  expect(await inCloud(phone)).toEqual([3]);
});

test('someone who left an iPhone and signed in with Google is led to their backups before paying', async ({
  phone,
  secondPhone,
}) => {
  const email = freshAddress();
  const iphone = await open(phone, { contacts });
  await iphone.openBackups();
  await phone.tap('Back up now');
  await phone.tap('Upload to cloud', await iphone.openSheet());
  await iphone.signInWithPlatform();
  await phone.see(phone.t('addEmail.intro'));
  await iphone.askForCode(email);
  await iphone.enterMailedCode(email);
  await phone.see(phone.t('upload.uploaded'));

  const android = await open(secondPhone, {
    platform: 'android',
    contacts: [person('Voicemail', { mobile: '123' })],
  });
  const warning = secondPhone.shown('This account has no backups to restore');
  await android.openBackups();
  await secondPhone.tap('Restore from cloud');
  await android.signIn();
  await expect(warning).toBeInViewport();

  await secondPhone.tap('Use another account');
  await android.askForCode(email);
  await android.enterMailedCode(email);
  await secondPhone.see(secondPhone.t('paywall.title'));
  await expect(warning).toBeHidden();
  expect(await hasPaid(secondPhone)).toBe(false);

  await secondPhone.tap('Subscribe');
  await secondPhone.tap('Restore', await android.openSheet());
  await secondPhone.tap('Restore 3 contacts');
  await expect.poll(secondPhone.names).toEqual([...NAMES, 'Voicemail']);
});

test('the e-mail code explains each mistake beside its field', async ({
  phone,
}) => {
  const email = freshAddress();
  const cloud = await open(phone, { contacts });
  const error = phone.page.getByRole('alert').first();
  await cloud.openBackups();
  await phone.tap('Restore from cloud');
  await cloud.askForCode('ana@');
  await expect(error).toContainText('Enter an email address');
  await cloud.askForCode(` ${email.toUpperCase()}`);
  await (await cloud.field('signIn.code')).fill('12');
  await phone.tap('Confirm code');
  await expect(error).toContainText('Enter the 6 digits');

  const [first] = await phone.run(
    ({ phone }, to) => phone.cloud.readInbox(to),
    email,
  );
  await phone.tap('Send a new code');
  await phone.see(phone.t('signIn.resent'));
  await (await cloud.field('signIn.code')).fill(first.code!);
  await expect(error).toContainText('That is not the code we sent');
  await cloud.enterMailedCode(email);
  await phone.see('$9.99 a year');
});

test('the Paywall explains each answer of the store', async ({ phone }) => {
  const cloud = await withUpload(phone);
  await cloud.set({ storeAnswer: 'unreachable' });
  await phone.tap('Restore from cloud');
  await phone.see(phone.t('problems.storeUnreachable'));
  await cloud.set({ storeAnswer: 'cancelled' });
  await phone.tap('Try again');
  for (const storeAnswer of ['cancelled', 'refused', 'pending']) {
    await cloud.set({ storeAnswer });
    await phone.tap('Subscribe');
    await phone.see(phone.t(`paywall.outcomes.${storeAnswer}`));
  }
  await phone.tap('Manage Subscription');
  await phone.page.getByRole('link', { name: 'Terms of Use' }).click();
  await expect
    .poll(phone.links)
    .toEqual([
      'https://apps.apple.com/account/subscriptions',
      expect.stringContaining('/terms'),
    ]);

  await phone.run(({ phone }) => phone.cloud.store.approvePending());
  await phone.see('Also on this phone');
});

test('a restore carries on after a 401 and a 403', async ({ phone }) => {
  const cloud = await withUpload(phone);
  await phone.tap('Restore from cloud');
  await phone.tap('Subscribe');
  await phone.see(phone.t('cloud.alsoHere'));
  const sheet = await cloud.openSheet();
  // The app must learn of both from the download, not from a call still under way.
  await expect
    .poll(() => phone.run(({ app }) => app.core.cloud.queryClient.isFetching()))
    .toBe(0);
  await phone.run(({ phone }) => phone.cloud.store.lapse());
  await cloud.setSwitches({ fault: '401' });

  await phone.tap('Restore', sheet);
  await phone.see(phone.t('signIn.apple'));
  await cloud.setSwitches({});
  await cloud.signIn();
  await phone.see('Subscription ended');
  await phone.tap('Subscribe');
  await phone.see('Nobody is missing from this phone');
});

test('offline, uploads wait and the cloud says so; locked backups can be deleted', async ({
  phone,
}) => {
  const cloud = await withUpload(phone);
  await phone.setSystem({ online: false });
  await phone.tap('Back up now');
  await phone.tap(
    'Upload to cloud',
    await cloud.openSheet('backups.states.local'),
  );
  await phone.see('upload waiting');
  await phone.tap('Restore from cloud');
  await expect(
    phone.page.getByRole('heading', { name: 'You’re offline' }),
  ).toBeVisible();

  await phone.setSystem({ online: true });
  await phone.see(phone.t('paywall.title'));
  await phone.tap('Back');
  const locked = phone.page.getByRole('button', { name: 'Locked' });
  await expect(locked).toHaveCount(2);
  await phone.tap('Delete from cloud', await cloud.openSheet());
  await phone.page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(locked).toHaveCount(1);
});

test('the list loads further pages as it scrolls', async ({ phone }) => {
  await withUpload(phone);
  await phone.run(async ({ app: { core } }) => {
    const api = core.cloud.api.as((await core.cloud.session.read())!.token);
    const [backup] = core.backups.catalog.getState();
    for (let day = 1; day <= 55; day++) {
      const createdAt = new Date(2020, 0, day, 12).toISOString();
      const older = { ...backup, id: crypto.randomUUID(), createdAt };
      await api.upload(older, `/documents/${backup.localPath}`, {});
    }
  });
  await phone.tap('Restore from cloud');
  await phone.tap('Subscribe');
  await phone.shown('Also on this phone').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.shown('January 1, 2020')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a delete that met a 401 does not fall on another account', async ({
  phone,
}) => {
  const cloud = await withUpload(phone);
  const uid = () =>
    phone.run(({ app }) => app.core.cloud.account.getState()?.uid);
  const first = await uid();
  async function deleteAccount() {
    await phone.tap('Delete account');
    const dialog = await phone.dialog();
    await expect(dialog).toContainText('This does not cancel a subscription');
    await phone.tap('Delete account', dialog);
  }
  await phone.restart();
  await phone.tab('Tools');
  await phone.tap('Settings');
  await cloud.setSwitches({ fault: '401' });
  await deleteAccount();
  await phone.see(phone.t('signIn.apple'));
  await cloud.setSwitches({});
  await cloud.set({ login: `other than ${first}` });
  await cloud.signIn();

  await expect(
    phone.page.getByRole('button', { name: 'Delete account' }),
  ).toBeEnabled();
  expect([first, undefined]).not.toContain(await uid());
  await deleteAccount();
  await phone.see('Account deleted');
  expect(await uid()).toBeUndefined();
});
