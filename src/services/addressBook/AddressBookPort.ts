import type {
  Card,
  Contact,
  ContactRecord,
  Container,
} from '../../domain/contact/types';
import type { Access, SystemMarks } from './AddressBook';

/** The native module's calls. Each phone speaks in its own shapes. */
export interface AddressBookPort<
  NativeContainer = object,
  NativeRecord = object,
  NativeOperation = object,
> {
  /** Android says `notGranted` both before its prompt and after a refusal. */
  getAccess(): Promise<Access | 'notGranted'>;
  canAccessNotes(): Promise<boolean>;
  listContainers(): Promise<NativeContainer[]>;
  listRecordIds(): Promise<string[]>;
  /** Those of the records that exist, and all that are linked to them. */
  listLinkedIds(recordIds: readonly string[]): Promise<string[]>;
  /** Those of the records that exist, in any order. */
  readRecords(recordIds: readonly string[]): Promise<NativeRecord[]>;
  readPhoto(recordId: string): Promise<string | null>;
  /** One transaction. Gives the id of what each operation made or touched. */
  apply(operations: readonly NativeOperation[]): Promise<string[]>;
  onChange(listener: () => void): { remove(): void };
}

/** What the system does for us outside the native module. */
export interface AddressBookSystem {
  /** Resolves when the user has answered. */
  promptForAccess(): Promise<void>;
  /** For a phone that says `notGranted`. */
  wasAccessRefused?(): Promise<boolean>;
  thumbnailUri(contact: Contact): Promise<string | undefined>;
  openForm(contact: Contact): Promise<void>;
}

interface PreparedCard extends SystemMarks {
  card: Card;
  /** An empty photo is removed, and an undefined one is left alone. */
  photo?: string;
}

/** A write that is ready for the phone: its card is fitted and its photo is base64. */
export type PreparedWrite<NativeRecord> =
  | ({ type: 'create'; containerId: string } & PreparedCard)
  | ({ type: 'update'; current: NativeRecord } & PreparedCard)
  | { type: 'delete'; recordId: string };

/** Translates between one phone's shapes and the model. */
export interface PhoneMapping<
  NativeContainer = object,
  NativeRecord = object,
  NativeOperation = object,
> {
  toContainer(container: NativeContainer): Container;
  toRecord(record: NativeRecord): ContactRecord;
  /** The card as it will be read back, without its photo. */
  fit(card: Card): Card;
  linking(recordIds: readonly string[]): NativeOperation[];
  /** Gives each write's record id. */
  write(
    port: AddressBookPort<NativeContainer, NativeRecord, NativeOperation>,
    writes: readonly PreparedWrite<NativeRecord>[],
  ): Promise<string[]>;
}
