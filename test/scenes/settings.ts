import { scene } from '../support/scene';

scene('onboarding', async (phone, capture) => {
  await phone.open({ access: 'undetermined', contacts: [] });
  await capture('welcome');
  await phone.run(({ phone }) => phone.contacts.setAccess('denied'));
  await phone.returnToApp();
  await capture('access-denied');
});

scene('tools and settings', async (phone, capture) => {
  const { t, tap } = phone;
  await phone.open();
  await phone.tab('Tools');
  await phone.see(t('cleanup.hint'));
  await capture('tools');
  await tap(t('settings.title'));
  await capture('settings');
  await tap(t('settings.language'));
  await capture('language');
  await tap(t('common.back'));
  await tap(t('about.title'));
  await capture('about');
  await tap(t('about.licences'));
  await capture('licences');
});
