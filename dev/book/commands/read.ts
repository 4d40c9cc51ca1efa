import { readBook } from '../../../src/usecases/book/readBook';
import type { BookCommand } from '../command';

export const run: BookCommand = async ({ core, timed }) => {
  const { contacts } = await timed(() => readBook(core));
  const { sightings } = await core.firstSeen.load();
  return contacts.map(contact => ({
    id: contact.id,
    givenName: contact.givenName,
    familyName: contact.familyName,
    company: contact.company,
    jobTitle: contact.jobTitle,
    phones: contact.phones,
    emails: contact.emails,
    birthday: contact.birthday,
    containerId: contact.containerId,
    firstSeenAt: new Date(sightings[contact.id][0]),
    hasPhoto: contact.photo !== undefined,
  }));
};
