import type {
  Card,
  Contact,
  ContactRecord,
  Container,
} from '../../domain/contact/types';

export type Access = 'undetermined' | 'granted' | 'limited' | 'denied';

/** Android's own star and groups. What is left out stays as it is. */
export type SystemMarks = Partial<
  Pick<ContactRecord, 'systemStarred' | 'systemGroups'>
>;

/** A card's photo may be inline, or stored in any record that still exists. */
export type WriteOperation =
  | ({ type: 'create'; containerId: string; card: Card } & SystemMarks)
  /** Writes only what differs between `record.card`, as it was read, and `card`. */
  | ({ type: 'update'; record: ContactRecord; card: Card } & SystemMarks)
  | { type: 'delete'; recordId: string };

export interface AddressBook {
  getAccess(): Promise<Access>;
  requestAccess(): Promise<Access>;
  /** False in an iOS build that lacks Apple's notes entitlement. */
  canAccessNotes(): Promise<boolean>;
  listContainers(): Promise<Container[]>;
  /**
   * Every record, a page at a time. Rejects with the problem `shortRead` rather
   * than end with fewer records than the phone holds.
   */
  readAll(
    onPage: (records: ContactRecord[], total: number) => void | Promise<void>,
  ): Promise<void>;
  /** These records and all that are linked to them. Deleted ones are left out. */
  readRecords(recordIds: readonly string[]): Promise<ContactRecord[]>;
  /** The full-size photo in base64. */
  readPhoto(recordId: string): Promise<string | undefined>;
  /** A small photo for lists, as an address that an Image can show. */
  thumbnailUri(contact: Contact): Promise<string | undefined>;
  /**
   * The card as this phone will read it back: what the phone has no field for
   * moves into the note. Fitting twice changes nothing, and `apply` fits too.
   */
  fit(card: Card): Card;
  /**
   * Applies all of the operations or none, and gives each one's record id.
   * Rejects with the problem `writeFailed`.
   */
  apply(operations: readonly WriteOperation[]): Promise<string[]>;
  /** Makes the records one contact. iOS has no call for that, and links by name itself. */
  link(recordIds: readonly string[]): Promise<void>;
  /** Fires for any change, Tidykin's own included. Returns how to stop. */
  onChange(listener: () => void): () => void;
  /** The system's own editor. Resolves when it closes. */
  openSystemForm(contact: Contact): Promise<void>;
}
