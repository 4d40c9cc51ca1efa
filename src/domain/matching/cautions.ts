import { photoKey } from '../contact/fingerprint';
import type { Contact, Container } from '../contact/types';
import type { Doubt } from './types';

/** What a merge would cost even if the cards are one person. The user must see it first. */
export function cautionsAbout(
  contacts: readonly Contact[],
  containers: readonly Container[],
): Doubt[] {
  const accountIds = new Set<string>();
  const photos = new Set<string | undefined>();
  for (const { records } of contacts) {
    for (const { readOnly, containerId, card } of records) {
      if (readOnly) continue;
      accountIds.add(containerId);
      if (card.photo) photos.add(photoKey(card.photo));
    }
  }
  const accounts = containers.filter(({ id }) => accountIds.has(id));
  const cautions: Doubt[] = [];
  if (accountIds.size > 1 && accounts.some(({ type }) => type === 'exchange')) {
    cautions.push('workAccount');
  }
  if (photos.size > 1) cautions.push('differentPhotos');
  if (accounts.length > 0 && accounts.every(({ isSim }) => isSim)) {
    cautions.push('simOnly');
  }
  return cautions;
}
