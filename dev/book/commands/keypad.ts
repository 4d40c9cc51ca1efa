import {
  favoritePositions,
  indexForKeypad,
} from '../../../src/usecases/search/indexCards';
import type { BookCommand } from '../command';
import { listedContacts } from '../listedContacts';

export const run: BookCommand = async ({ core, positionOf, timed }, digits) => {
  const contacts = await listedContacts(core);
  const starred = favoritePositions(contacts, await core.favorites.load());
  const index = await indexForKeypad(contacts);
  const found = await timed(() => index.find(digits, starred));
  return found.map(at => positionOf(contacts[at].id));
};
