import { person } from '../support/people';
import { scene } from '../support/scene';

const contacts = [
  person('Ana Ruiz', { mobile: '+34 600 111 222', star: 0, groups: ['Team'] }),
];

scene('a slow address book', async (phone, capture) => {
  const { t, tap } = phone;
  await phone.open({ contacts });
  await phone.run(({ app, phone }) => {
    phone.services.addressBook.readAll = () => new Promise(() => {});
    const { book } = app.core;
    book.setState({ ...book.getInitialState(), access: 'granted' });
  });
  for (const tab of ['Favorites', 'Contacts', 'Dialer', 'Groups'] as const) {
    await phone.tab(tab);
    await capture(`loading-${tab.toLowerCase()}`);
  }
  await phone.tab('Tools');
  await capture('loading-tools');
  await tap(t('cleanup.title'));
  await capture('loading-cleanup');
});

scene('prompts', async (phone, capture) => {
  const { t, tap } = phone;
  await phone.open({ contacts });
  await phone.run(({ phone }) =>
    phone.services.storage.setMany({ 'favorites#0': '{' }),
  );
  await phone.restart();
  const damaged = await phone.dialog();
  await capture('prompt-damaged');
  await tap(t('common.close'), damaged);
  await damaged.waitFor({ state: 'hidden' });

  await phone.setSystem({ directionIsFixed: true });
  await phone.run(({ app, phone }) =>
    app.core.settings.change({
      language: phone.system.getState().rtl ? 'en' : 'he',
    }),
  );
  await phone.dialog();
  await capture('prompt-restart');
});

scene('offline', async (phone, capture) => {
  const { t, tap } = phone;
  await phone.open({ contacts, system: { online: false } });
  await phone.tab('Tools');
  await tap(t('tools.backups'));
  await capture('offline-backups');
  await phone.page
    .getByRole('button', { name: await t('common.back'), exact: true })
    .click();
  await tap(t('settings.title'));
  await tap(t('account.signIn'));
  await capture('offline-sign-in');
});

scene('an empty file', async (phone, capture) => {
  await phone.open({ contacts });
  await phone.tab('Tools');
  await phone.willPick({ name: 'Nobody.vcf', text: '' });
  await phone.tap(phone.t('tools.import'));
  await phone.see(phone.t('restore.empty'));
  await capture('restore-empty');
});
