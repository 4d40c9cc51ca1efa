import base from './base.json';
import vcard from './vcard.json';
import backups from './backups.json';
import restore from './restore.json';
import favorites from './favorites.json';
import groups from './groups.json';
import cleanup from './cleanup.json';
import batches from './batches.json';
import contacts from './contacts.json';
import dialer from './dialer.json';
import contact from './contact.json';
import account from './account.json';

// UNBUILT: the fragments become one en.json.
export default {
  ...base,
  ...vcard,
  ...backups,
  ...restore,
  ...favorites,
  ...groups,
  ...cleanup,
  ...batches,
  ...contacts,
  ...dialer,
  ...contact,
  ...account,
  problems: {
    ...base.problems,
    ...vcard.problems,
    ...backups.problems,
    ...restore.problems,
    ...favorites.problems,
    ...groups.problems,
    ...cleanup.problems,
    ...batches.problems,
    ...contacts.problems,
    ...dialer.problems,
    ...contact.problems,
    ...account.problems,
  },
};
