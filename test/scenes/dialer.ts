import { dial } from '../support/dial';
import { person } from '../support/people';
import { scene } from '../support/scene';

scene('dialer', async (phone, capture) => {
  await phone.open();
  await phone.tab('Dialer');
  await phone.page
    .getByRole('img', { name: await phone.t('contacts.starred') })
    .first()
    .waitFor();
  await capture('dialer');
  await dial(phone, '627');
  await capture('dialer-matches');
  await dial(phone, '5550199');
  await phone.see(phone.t('dialer.noMatches'));
  await capture('dialer-unknown-number');
});

scene('dialer with favorites', async (phone, capture) => {
  await phone.open({
    contacts: [
      person('Ana Ruiz', { mobile: '+34 600 111 222', star: 0 }),
      person('Bob Hale', { mobile: '(415) 555-0100', star: 1 }),
    ],
  });
  await phone.tab('Dialer');
  await capture('dialer-favorites');
});
