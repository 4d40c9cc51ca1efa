import type { CloudBackup } from '../../src/api/schemas';

/** A body that has arrived whole and passed its checks. */
export interface Upload {
  sizeBytes: number;
  sha256: Buffer;
  /** The offset of each card's BEGIN line. */
  cardStarts: number[];
  read(start: number, length: number): Promise<Buffer>;
}

export interface StoredBackup {
  backup: CloudBackup;
  sha256: Buffer;
}

export type ListPosition = Pick<CloudBackup, 'createdAt' | 'id'>;

/** Ids are each account's own: two accounts may use the same one. */
export interface BackupStore {
  /** All or nothing. Under an id that is taken, changes nothing and gives what is there. */
  add(
    uid: string,
    backup: CloudBackup,
    upload: Upload,
  ): Promise<StoredBackup | undefined>;
  /** By createdAt and then id, both falling. */
  list(
    uid: string,
    limit: number,
    after?: ListPosition,
  ): Promise<CloudBackup[]>;
  /** `body` gives exactly the uploaded bytes, or throws. */
  open(
    uid: string,
    id: string,
  ): Promise<{ sizeBytes: number; body: AsyncIterable<Buffer> } | undefined>;
  remove(uid: string, id: string): Promise<void>;
  removeAll(uid: string): Promise<void>;
}
