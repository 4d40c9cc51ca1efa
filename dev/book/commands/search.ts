import { indexForSearch } from '../../../src/usecases/search/indexCards';
import type { BookCommand } from '../command';
import { listedContacts } from '../listedContacts';

export const run: BookCommand = async ({ core, positionOf, timed }, text) => {
  const contacts = await listedContacts(core);
  const index = await indexForSearch(contacts);
  const found = await timed(() => index.find(text));
  return found.map(at => positionOf(contacts[at].id));
};
