import { createAccountFinder } from './accounts';

const account = (type, name, flags = {}) => ({
  id: name,
  type,
  name,
  ...flags,
});
const google = account('cloud', 'Google', { isDefault: true });
const icloud = account('cloud', 'iCloud');
const local = account('local', '', { id: 'local' });
const sim = account('local', 'SIM', { isSim: true });
const acme = account('exchange', 'Acme');
const messenger = account('cloud', 'Messenger', { readOnly: true });
const phone = [local, google, acme, messenger, sim];

test.each([
  ['no account', [], google],
  ['its own account', [acme], acme],
  ['the phone itself', [local], local],
  ['another platform', [icloud], google],
  ['another employer', [account('exchange', 'Zenith')], google],
  ['a read-only account', [messenger], google],
  ['a SIM', [sim], google],
  ['work and a private account', [acme, local], local],
  ['work and an account that is not here', [acme, icloud], google],
  ['work and a messenger', [acme, messenger], acme],
])('a card from %s', (_, accounts, expected) => {
  expect(createAccountFinder(phone, {})(accounts)).toBe(expected);
});

test('neither of two accounts with one name is guessed at', () => {
  const twins = [...phone, { ...acme, id: 'second' }];
  expect(createAccountFinder(twins, {})([acme])).toBe(google);
});

test('a chosen account takes every card', () => {
  expect(createAccountFinder(phone, { containerId: 'local' })([acme])).toBe(
    local,
  );
});
