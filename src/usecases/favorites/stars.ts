import type { ContactAction } from '../../domain/contact/marks';
import { refTo } from '../../domain/contact/personRef';
import type { Contact } from '../../domain/contact/types';
import type { Favorite } from '../../repositories/favorites';
import type { Core } from '../../store/core';

/** New favorites go last. */
export const star = (core: Core, contacts: readonly Contact[]) =>
  core.favorites.update(favorites => {
    const starred = new Set(favorites.map(favorite => favorite.contactId));
    const next = (favorites.at(-1)?.order ?? -1) + 1;
    const added = contacts
      .filter(contact => !starred.has(contact.id))
      .map((contact, index) => ({ ...refTo(contact), order: next + index }));
    return [...favorites, ...added];
  });

/** Returns how to put the star back, in its place and with its choices. */
export async function unstar(core: Core, contactId: string) {
  const others = (favorites: Favorite[]) =>
    favorites.filter(favorite => favorite.contactId !== contactId);
  const removed = (await core.favorites.load()).filter(
    favorite => favorite.contactId === contactId,
  );
  await core.favorites.update(others);
  return () =>
    core.favorites.update(favorites =>
      [...removed, ...others(favorites)].sort((a, b) => a.order - b.order),
    );
}

/** Puts these favorites in this order. Those that are not on show keep their places. */
export const reorderFavorites = (core: Core, contactIds: readonly string[]) =>
  core.favorites.update(favorites => {
    const byId = new Map(
      favorites.map(favorite => [favorite.contactId, favorite]),
    );
    const moving = contactIds.flatMap(id => byId.get(id) ?? []);
    const isMoving = new Set(moving);
    let next = 0;
    return favorites.map((favorite, order) => ({
      ...(isMoving.has(favorite) ? moving[next++] : favorite),
      order,
    }));
  });

export const chooseTarget = (
  core: Core,
  contactId: string,
  action: ContactAction,
  value: string,
) =>
  core.favorites.update(favorites =>
    favorites.map(favorite =>
      favorite.contactId === contactId
        ? { ...favorite, choices: { ...favorite.choices, [action]: value } }
        : favorite,
    ),
  );
