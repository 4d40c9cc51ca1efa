import type { Container } from '../contact/types';
import { holdsWholeCards } from '../merging/choosePrimary';
import type { CardAccount } from '../vcard/types';
import type { RestoreChoices } from './types';

export const isSameAccount = (a: CardAccount, b: CardAccount) =>
  a.type === b.type && a.name === b.name;

/** Finds the account for a new contact, from those that its card came from. */
export function createAccountFinder(
  containers: readonly Container[],
  { containerId, refused }: RestoreChoices,
) {
  const writable = containers.filter(holdsWholeCards);
  const chosen = writable.find(({ id }) => id === containerId);
  const open = writable.filter(({ id }) => !refused?.has(id));
  const fallback = writable.find(container => container.isDefault);

  const isReadOnly = (account: CardAccount) =>
    containers.some(each => each.readOnly && isSameAccount(each, account));

  function original(account: CardAccount) {
    const found = open.filter(each => isSameAccount(each, account));
    // iOS gives two employers' accounts the same name.
    return found.length === 1 || account.type === 'local' ? found : [];
  }

  return (accounts: readonly CardAccount[] = []): Container | undefined => {
    if (chosen) return chosen;
    const own = accounts.filter(account => !isReadOnly(account));
    // A card of linked records holds private details, which stay out of a work account.
    const personal = own.filter(({ type }) => type !== 'exchange');
    const sources = personal.length > 0 ? personal : own;
    return sources.flatMap(original)[0] ?? fallback;
  };
}
