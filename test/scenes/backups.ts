import { expect } from '../support/fixtures';
import { person } from '../support/people';
import type { PhoneDriver } from '../support/phoneDriver';
import { scene } from '../support/scene';

const DAY = 24 * 60 * 60 * 1000;

const contacts = [
  person('Ana Ruiz', {
    mobile: '+34 600 111 222',
    email: 'ana@example.com',
    company: 'Harbor & Pine',
    star: 0,
    groups: ['Team'],
  }),
  ...[
    'Bob Stone',
    'Cleo Marsh',
    'Dev Rao',
    'Edda Vossberg-Lichtenstein',
    'Femi Obi',
    'Gus Hale',
    '花子 佐藤',
  ].map((name, i) => person(name, { mobile: `+1 202 555 010${i}` })),
];

async function backUp(phone: PhoneDriver) {
  const count = () =>
    phone.run(({ app }) => app.core.backups.catalog.getState().length);
  const before = await count();
  await phone.tap(phone.t('backupStatus.backUpNow'));
  await expect.poll(count).toBe(before + 1);
}

scene('backups', async (phone, capture) => {
  const { t, tap, page } = phone;
  await phone.open({
    contacts,
    settings: { firstBackupDue: true },
    system: { clockOffsetMs: -DAY, backgroundAllowed: false },
  });
  await phone.dialog();
  await capture('backups-offer');
  await tap(t('common.later'));
  await phone.tab('Tools');
  await tap(t('tools.backups'));
  await capture('backups-empty');

  await backUp(phone);
  await phone.setSystem({ clockOffsetMs: 0 });
  await backUp(phone);
  await expect(page.getByRole('status')).toHaveCount(0);
  await capture('backups-history');
  await tap(t('backups.kinds.manual'));
  await capture('backups-sheet');
  await tap(t('common.delete'));
  await capture('backups-delete');
  await tap(t('common.cancel'), await phone.dialog());

  await page.getByRole('switch').click();
  await phone.run(({ phone }) => {
    phone.files.setFreeBytes(31e6);
    phone.files.size = () => new Promise(() => {});
  });
  await tap(t('backupStatus.backUpNow'));
  await capture('backups-running');
});

scene('one backup', async (phone, capture) => {
  const { t, tap, page } = phone;
  const show = async part =>
    page.getByRole('radio', { name: await t(`backup.parts.${part}`) }).click();
  await phone.open({ contacts });
  await phone.tab('Tools');
  await backUp(phone);
  await phone.run(async ({ app, phone }) => {
    const [ana, ...others] = app.core.book
      .getState()
      .contacts.map(contact => contact.records[0].id);
    await phone.contacts.remove(others.slice(0, 3));
    await phone.contacts.edit(ana, card => ({
      ...card,
      company: undefined,
      phones: [{ label: 'mobile', number: '+34 600 999 000' }],
    }));
  });
  await phone.restart();
  await phone.tab('Tools');
  await phone.see(t('backupStatus.seeVanished'));
  await capture('backup-vanished');

  await tap(t('backupStatus.seeVanished'));
  await phone.see('Cleo Marsh');
  await capture('backup-deleted');
  await tap(t('backup.select'));
  await page.getByRole('checkbox', { name: 'Cleo Marsh' }).click();
  await capture('backup-select');
  await show('added');
  await capture('backup-nobody');
  await show('all');
  await capture('backup-all');
  await tap('Ana Ruiz');
  await capture('backup-changed');
});
