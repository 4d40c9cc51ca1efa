import type { Version } from '../changes/compareCards';
import type { Marks } from '../contact/marks';
import type {
  Card,
  Contact,
  ContactRecord,
  Container,
  Photo,
} from '../contact/types';
import type { Doubt } from '../matching/types';
import type { ReadEntry } from '../vcard/types';

export type RestorePurpose = 'restore' | 'import' | 'group';

/** Stands for a photo that is read from the file again when its card is written. */
export const PHOTO_IN_FILE: Photo = { kind: 'inline', base64: '' };

/** A card of the file as this phone would hold it. */
export interface FileCard extends ReadEntry, Version {
  /** What its note gains, because this phone has no field for it. */
  noteLines: readonly string[];
  /** It has a note, and this build cannot write notes. */
  losesNote: boolean;
}

/** What Replace would do to a contact. */
export interface Replacement {
  /** The card whose photo is written, else the first of the contact's cards. */
  position: number;
  updates: { record: ContactRecord; card: Card }[];
}

/** A contact with the cards of the file that are plainly this person. */
export interface Present {
  contact: Contact;
  cards: FileCard[];
  /** The star and groups that the cards have and the contact lacks. */
  marks?: Marks;
  /** Undefined when Replace would change nothing. */
  replacement?: Replacement;
}

export interface Doubtful extends FileCard {
  lookalikes: Contact[];
  doubts: Doubt[];
}

export interface Preview {
  missing: FileCard[];
  present: Present[];
  doubtful: Doubtful[];
  /** The address book that the cards were matched against. */
  contacts: readonly Contact[];
  containers: readonly Container[];
}

/** With none of these, a restore does what the main button does at first. */
export interface RestoreChoices {
  /** One account for every new contact. */
  containerId?: string;
  /** Accounts that have refused a write. */
  refused?: ReadonlySet<string>;
  replace?: boolean;
  /** Positions of cards that are neither added nor written over a contact. */
  skipped?: ReadonlySet<number>;
}
