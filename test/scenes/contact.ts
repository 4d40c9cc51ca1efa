import { everyFieldCard } from '../support/everyFieldCard';
import { person } from '../support/people';
import { scene } from '../support/scene';

scene('contact detail and edit', async (phone, capture) => {
  const { t, tap, page } = phone;
  await phone.open({
    contacts: [
      person('', {
        ...everyFieldCard,
        isCompany: undefined,
        photo: undefined,
        star: 0,
        groups: ['Sailing club'],
      }),
    ],
  });
  await page.getByText('Okafor-Lindqvist').click();
  await capture('contact');
  await page.getByText(await t('contact.shareHint')).hover();
  await page.mouse.wheel(0, 400);
  await capture('contact-end');

  await tap(t('common.edit'));
  await capture('contact-edit');
  await page.getByLabel(await t('edit.day'), { exact: true }).fill('31');
  await tap(t('common.save'));
  await page.getByText(await t('edit.moreFieldsHint')).hover();
  await capture('contact-edit-error');
  await tap(t('labels.workFax'));
  await capture('contact-edit-label');
  await tap(t('edit.ownLabel'));
  await capture('contact-edit-own-label');
  await tap(t('common.cancel'));
  await tap(t('common.back'));
  await capture('contact-edit-discard');
  await tap(t('edit.discard'));

  await phone.run(({ phone }) => phone.contacts.clear());
  await phone.see(t('contact.gone'));
  await capture('contact-gone');
});
