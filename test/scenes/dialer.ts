import { dial } from '../support/dial';
import { scene } from '../support/scene';

scene('dialer', async (phone, capture) => {
  await phone.open();
  await phone.tab('Dialer');
  await capture('dialer');
  await dial(phone, '627');
  await capture('dialer-matches');
  await dial(phone, '5550199');
  await capture('dialer-unknown-number');
});

scene('dialer without favorites', async (phone, capture) => {
  await phone.open({ contacts: [] });
  await phone.tab('Dialer');
  await capture('dialer-empty');
});
