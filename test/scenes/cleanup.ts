import { person } from '../support/people';
import type { PhoneDriver } from '../support/phoneDriver';
import { scene } from '../support/scene';

async function openCleanup({ tab, tap, t }: PhoneDriver) {
  await tab('Tools');
  await tap(t('cleanup.title'));
}

async function openList({ page, t }: PhoneDriver, list: string) {
  const name = await t(`cleanup.lists.${list}`);
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();
}

scene('cleanup of the sample phone', async (phone, capture) => {
  const { t, tap, page } = phone;
  await phone.open();
  await openCleanup(phone);
  await page.getByRole('button', { name: await t('mergeAll.title') }).waitFor();
  await capture('cleanup');
  await tap(t('mergeAll.title'));
  const sheet = await phone.dialog();
  await capture('cleanup-merge-all');
  await tap(t('mergeAll.every'), sheet);
  await phone.see(t('mergeAll.everyTitle'));
  await capture('cleanup-merge-every');
  await tap(t('common.cancel'));
  for (const list of ['phone', 'similarName', 'noName']) {
    await openList(phone, list);
    await capture(`cleanup-${list}`);
    await tap(t('common.back'));
  }
  await openList(phone, 'noPhoneOrEmail');
  await capture('cleanup-noPhoneOrEmail');
  await tap(t('removal.deleteSelected'));
  await capture('cleanup-delete');
});

scene('merge preview', async (phone, capture) => {
  const { t, tap, page } = phone;
  const mobile = '+34 600 111 222';
  await phone.open({
    contacts: [
      person('Ana Ruiz', {
        mobile,
        email: 'ana.ruiz@lumen.example',
        company: 'Lumen Studio',
        jobTitle: 'Architect',
        account: 'work',
      }),
      person('Anna Ruiz', {
        mobile: '600111222',
        birthday: { month: 5, day: 9 },
      }),
    ],
  });
  await openCleanup(phone);
  await openList(phone, 'phone');
  await tap('Ana Ruiz');
  await capture('merge-preview');
  await page.getByText('Anna Ruiz').last().scrollIntoViewIfNeeded();
  await capture('merge-preview-result');
  await tap(t('mergePreview.leaveOutCard', { number: 2 }));
  await capture('merge-preview-left-out');
  await tap(t('mergePreview.different'));
  await phone.see(t('cleanup.sectionClean'));
  await capture('cleanup-section-clean');
  await tap(t('common.back'));
  await capture('cleanup-clean');
  await tap(t('common.back'));
  await tap(t('settings.title'));
  await tap(t('settings.differentPeople'));
  await capture('different-people');
  await page.getByRole('button', { name: 'Ana Ruiz' }).click();
  await capture('different-people-empty');
});

scene('cleanup without the whole address book', async (phone, capture) => {
  await phone.open({
    access: 'limited',
    contacts: [
      person('Ana Ruiz', { mobile: '600111222' }),
      person('Tom Berg', { mobile: '600999888' }),
    ],
  });
  await openCleanup(phone);
  await phone.see(phone.t('cleanup.cleanSoFar'));
  await capture('cleanup-limited');
  await phone.run(({ phone }) => phone.contacts.cutNextRead());
  await phone.tap(phone.t('cleanup.scanAgain'));
  await phone.see(phone.t('book.failed'));
  await capture('cleanup-failed');
});
