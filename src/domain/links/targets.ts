import { isFaxLabel, isMobileLabel, type Label } from '../contact/labels';
import type { ActionChoices, ContactAction } from '../contact/marks';
import { emailKey, phoneKey } from '../contact/normalize';
import type { Card } from '../contact/types';
import { dialString, lineNumber } from './dialString';
import { mailAddress } from './urls';

/** A number or an address that an action can use, as the card has it. */
interface Target {
  kind: 'phones' | 'emails';
  label: Label;
  value: string;
}

/** What an action could use, the best first: mobiles lead, and a fax never counts. */
export function targetsFor(card: Card, action: ContactAction): Target[] {
  const emails = card.emails
    .filter(({ address }) => mailAddress(address) !== '')
    .map(({ label, address }): Target => ({
      kind: 'emails',
      label,
      value: address,
    }));
  if (action === 'email') return emails;

  const reach = action === 'call' ? dialString : lineNumber;
  const phones = card.phones
    .filter(({ label, number }) => !isFaxLabel(label) && reach(number) !== '')
    .map(({ label, number }): Target => ({
      kind: 'phones',
      label,
      value: number,
    }));
  return [
    ...phones.filter(({ label }) => isMobileLabel(label)),
    // An address is likelier than a landline to be someone's Apple Account.
    ...(action === 'faceTime' ? emails : []),
    ...phones.filter(({ label }) => !isMobileLabel(label)),
  ];
}

const spellingFree = (value: string) =>
  value.includes('@') ? emailKey(value) : (phoneKey(value) ?? value);

/** What one tap uses: the user's choice while the card still has it, else the best. */
export function targetFor(
  card: Card,
  action: ContactAction,
  choices?: ActionChoices,
): Target | undefined {
  const targets = targetsFor(card, action);
  const chosen = choices?.[action];
  if (chosen === undefined) return targets[0];
  return (
    targets.find(({ value }) => value === chosen) ??
    targets.find(({ value }) => spellingFree(value) === spellingFree(chosen)) ??
    targets[0]
  );
}
