import { ACCOUNTS, numbered } from '../../../test/support/matching';
import { card } from '../../../test/support/people';
import { choosePrimary } from './choosePrimary';

const bare = card('Ana Ruiz');
const full = card('Ana Ruiz', { mobile: '600111222', company: 'Acme' });

test.each([
  ['the fuller card', bare, 'local', full, 'local', '1'],
  ['a syncing account over a fuller card', full, 'local', bare, 'cloud', '1'],
  ['the fuller name', card('A. Ruiz'), 'local', bare, 'local', '1'],
  ['the better spelling', card('ana ruiz'), 'local', bare, 'local', '1'],
  ['no SIM card', full, 'sim', bare, 'local', '1'],
  ['no read-only card', full, 'messenger', bare, 'local', '1'],
  [
    'nobody when no card can hold the result',
    full,
    'sim',
    bare,
    'sim',
    undefined,
  ],
])('chooses %s', (_, a, accountA, b, accountB, id) => {
  const contacts = numbered(
    [a, b],
    [{ containerId: accountA }, { containerId: accountB }],
  );
  expect(choosePrimary(contacts, ACCOUNTS)?.id).toBe(id);
});
