import { everyFieldCard } from '../../../test/support/everyFieldCard';
import { sweepFaults } from '../../../test/support/killablePhone';
import { person } from '../../../test/support/people';
import { planDelete } from '../../domain/batches/planDelete';
import { planMove } from '../../domain/batches/planMove';

const ana = { mobile: '600111222', account: 'local' };
const contacts = [
  person('Ana Ruiz', {
    ...ana,
    star: 1,
    groups: ['Team'],
    systemStarred: true,
  }),
  { card: everyFieldCard, account: 'local' },
  person('Bo Lind', { account: 'local', groups: ['Team', 'Choir'] }),
  // Twins of the first, in both accounts, which no batch may take for her.
  person('Ana Ruiz', ana),
  person('Ana Ruiz', { ...ana, account: 'cloud', groups: ['Choir'] }),
  person('Cy Park', { email: 'cy@example.com', star: 0 }),
];
const firstThree = core => core.book.getState().contacts.slice(0, 3);

describe.each(['ios', 'android'])('under every fault on %s', platform => {
  test('a move counts truly and can be taken back', () =>
    sweepFaults({
      platform,
      contacts,
      plan(core, phone) {
        const { local, cloud } = phone.contacts.accounts;
        return planMove(firstThree(core), local, cloud);
      },
    }));

  test('a delete counts truly and can be taken back', () =>
    sweepFaults({
      platform,
      contacts,
      plan: core => planDelete(firstThree(core)),
    }));
});

test('under every fault, a linked contact on Android comes back as one', () =>
  sweepFaults({
    platform: 'android',
    contacts: [
      person('Ana Ruiz', { linkKey: 'ana', star: 0, groups: ['Team'] }),
      person('Ana R', { linkKey: 'ana', account: 'work' }),
      person('Ana', { linkKey: 'ana', account: 'readOnly' }),
    ],
    plan: core => planDelete(firstThree(core)),
  }));
