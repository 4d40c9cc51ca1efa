import { freshAddress, withBackend } from '../support/backend';
import { scene } from '../support/scene';

const open = withBackend();

const subscribe = ({ page }) =>
  page.getByRole('button', { name: '$9.99' }).click();

scene('account', async (phone, capture) => {
  const { t, tap } = phone;
  const email = freshAddress();
  const cloud = await open(phone, { contacts: [] });
  await phone.tab('Tools');
  await tap(t('settings.title'));
  await tap(t('account.signIn'));
  await capture('account-sign-in');
  await cloud.signInWithPlatform();
  await phone.see(t('addEmail.intro'));
  await capture('account-add-email');
  await cloud.askForCode(email);
  await tap(t('signIn.verify'));
  await capture('account-code');
  await cloud.enterMailedCode(email);

  await tap(t('account.subscription'));
  await phone.shown(await t('addEmail.done')).waitFor({ state: 'hidden' });
  await capture('account-paywall');
  await cloud.set({ storeAnswer: 'pending' });
  await subscribe(phone);
  await phone.see(t('paywall.outcomes.pending'));
  await capture('account-paywall-pending');
  await phone.run(({ phone }) => phone.cloud.store.approvePending());
  await phone.see(t('account.signOut'));
  await capture('account-settings');
  await tap(t('account.subscription'));
  await capture('account-subscribed');
  await tap(t('common.back'));
  await tap(t('account.deleteAccount'));
  await capture('account-delete');
});

scene('first upload', async (phone, capture) => {
  const { t, tap } = phone;
  const cloud = await open(phone);
  await phone.tab('Tools');
  await tap(t('settings.title'));
  await tap(t('cloud.seePlan'));
  await capture('first-upload-paywall');
  await subscribe(phone);
  await cloud.signIn();
  const dialog = await phone.dialog();
  await capture('first-upload-empty-account');
  await tap(t('paywall.subscribeAnyway'), dialog);
  await phone.see(t('firstUpload.title'));
  await capture('first-upload');
  await tap(t('common.later'));
  await phone.see(t('cloud.empty'));
  await capture('first-upload-settings');
  await tap(t('common.back'));
  await cloud.openBackups();
  await phone.see(t('cloud.empty'));
  await capture('first-upload-backups');
});

scene('cloud backups', async (phone, capture) => {
  const { t, tap } = phone;
  const cloud = await open(phone, { platform: 'android' });
  await cloud.openBackups();
  await tap(t('backups.fromCloud'));
  await capture('cloud-sign-in-android');
  await cloud.signIn();
  await subscribe(phone);
  await phone.see(t('cloud.empty'));
  await capture('cloud-empty');
  await tap(t('cloud.backUpAndUpload'));
  await phone.see(t('upload.uploaded'));
  const sheet = await cloud.openSheet();
  await capture('cloud-sheet');
  await cloud.set({ bytesPerSecond: 20_000 });
  await tap(t('backups.restore'), sheet);
  await sheet.waitFor({ state: 'hidden' });
  await capture('cloud-downloading');
  await tap(t('common.cancel'));

  await phone.run(({ phone }) => phone.cloud.store.lapse());
  await phone.returnToApp();
  await phone.see(t('cloud.lockedTitle'));
  await capture('cloud-locked');
  await phone.setSystem({ online: false });
  await capture('cloud-offline');

  await tap(t('common.back'));
  await tap(t('backupStatus.backUpNow'));
  await tap(t('upload.start'), await cloud.openSheet('backups.states.local'));
  await sheet.waitFor({ state: 'hidden' });
  await cloud.openSheet('backups.states.failed');
  await capture('cloud-upload-waiting');
  await tap(t('common.close'), sheet);
  await phone.setSystem({ online: true });
  await sheet.waitFor({ state: 'hidden' });
  await capture('cloud-uploading');
});
