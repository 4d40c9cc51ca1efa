import { person } from '../support/people';
import { scene } from '../support/scene';

const local = { account: 'local', mobile: '600111222' };
const contacts = [
  person('Ana Ruiz', { ...local, linkKey: 'ana' }),
  person('Ana Ruiz', { account: 'readOnly', linkKey: 'ana' }),
  person('Bo Lind', { ...local, nickname: 'Bosse', note: 'Plays the cello' }),
  person('Cy Park', local),
  person('Dara Okafor', local),
  person('Eli Navarro', { email: 'eli@example.com' }),
];

scene('moving, deleting and undoing', async (phone, capture) => {
  const { t, tap, page } = phone;
  const inDialog = async (key: string) => tap(t(key), await phone.dialog());
  async function moveAll(
    from: string | Promise<string>,
    to: string,
    count: number,
    shoot = capture,
  ) {
    await tap(t('tools.move'));
    await shoot('move-source');
    await tap(from);
    await tap(t('common.selectAll'));
    await shoot('move-contacts');
    await tap(t('move.next'));
    await page.getByRole('radio', { name: new RegExp(`^${to}`) }).click();
    await shoot('move-target');
    await tap(t('move.action', { count }));
    await shoot('move-confirm');
    await inDialog('move.confirm');
  }

  await phone.open({ contacts, platform: 'android' });
  await phone.tab('Tools');
  await tap(t('tools.recentChanges'));
  await capture('changes-empty');
  await tap(t('common.back'));

  await phone.run(({ phone }) => {
    let writes = 0;
    phone.contacts.dropFields('work', ['nickname', 'note']);
    phone.contacts.afterWrite(
      () =>
        ++writes === 5 &&
        new Promise(resume => addEventListener('resume', resume)),
    );
  });
  await moveAll(t('accounts.thisPhone'), 'Exchange', 4);
  await phone.see(t('batch.running.move'));
  await capture('batch-progress');
  await page.evaluate(() => dispatchEvent(new Event('resume')));
  await phone.see(t('batch.exceptions.kept'));
  await capture('batch-kept');
  await inDialog('common.done');

  await phone.run(({ phone }) => phone.contacts.failWrite(3));
  await moveAll('Exchange', 'Google', 3, async () => {});
  await phone.see(t('batch.restoreOffer'));
  await capture('batch-stopped');
  await inDialog('batch.restore');
  await phone.see(t('batch.undone'));

  await phone.tab('Contacts');
  await page.getByText('Eli Navarro').click();
  await tap(t('deleteContact.action'));
  await capture('delete-confirm');
  await inDialog('common.delete');
  await phone.see(t('batch.done.delete', { count: 1 }));
  await phone.restart();
  await phone.tab('Tools');
  await tap(t('tools.recentChanges'));
  await capture('changes');
  await page
    .getByText(await t('common.undo'), { exact: true })
    .first()
    .click();
  await capture('changes-confirm');
});
