import { person } from '../support/people';
import { scene } from '../support/scene';

const family = { groups: ['Family'] };

scene('groups', async (phone, capture) => {
  const { t, tap } = phone;
  await phone.open({
    contacts: [
      person('Ana Ruiz', {
        ...family,
        mobile: '+34 600 111 222',
        email: 'ana@mail.example',
      }),
      person('Luis Ruiz', {
        ...family,
        mobile: '600 111 222',
        email: 'luis@mail.example',
      }),
      person('Grandpa', family),
      person('נועה לוי', {
        groups: ['Family', 'Thursday evening book club and wine society'],
        mobile: '+972 50-555-0134',
      }),
      ...Array.from({ length: 210 }, (_, n) =>
        person(
          `${['Kim', 'Omar', 'Bea', 'Tom'][n % 4]} ${String.fromCharCode(65 + (n % 26))}${n}`,
          { mobile: `+1 202 555 ${1000 + n}`, groups: ['Neighbours'] },
        ),
      ),
    ],
  });
  await phone.tab('Groups');
  await capture('groups');
  await tap('Family');
  await capture('group');
  await tap(t('groups.email'));
  await capture('group-email');
  await tap(t('common.close'), await phone.dialog());
  await phone.page.getByRole('button').getByText('Grandpa').click();
  await tap(t('contact.addToGroup'));
  await capture('contact-add-to-group');
  await tap(t('common.close'), await phone.dialog());
  await tap(t('common.back'));
  await tap(t('common.back'));
  await tap('Neighbours');
  await tap(t('groups.text'));
  await tap(t('compose.openPart', { part: 1, total: 3 }), await phone.dialog());
  await capture('group-text-parts');
});

scene('first group', async (phone, capture) => {
  const { t, tap, page } = phone;
  await phone.open({ contacts: [] });
  await phone.tab('Groups');
  await capture('groups-empty');
  await tap(t('groups.new'));
  await tap(t('groups.create'), await phone.dialog());
  await capture('group-name-error');
  await page.getByRole('textbox').last().fill('Team');
  await tap(t('groups.create'), await phone.dialog());
  await capture('group-empty');
  await page.getByRole('button', { name: /Team/ }).click();
  await capture('group-menu');
  await tap(t('groups.delete'));
  await capture('group-delete');
});
