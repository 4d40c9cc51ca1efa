import { hashText } from '../../../src/domain/contact/fingerprint';
import type { Draft, StoredRecord } from './recordStore';

/** Container ids by the part that each account plays. */
export interface Accounts {
  local: string;
  /** iCloud or Google, and the default. */
  cloud: string;
  /** Exchange. */
  work: string;
  /** A company directory or a messenger. */
  readOnly: string;
  /** Only on Android. */
  sim?: string;
}

/** What differs between the iPhone's and Android's side of the native module. */
export interface PhoneForm<Body = unknown, Operation = object> {
  accounts: Accounts;
  containers: object[];
  /** `linked` holds the record too, and starts with the oldest. */
  present(
    record: StoredRecord<Body>,
    linked: StoredRecord[],
    withNotes: boolean,
  ): object;
  apply(
    draft: Draft<Body>,
    operations: readonly Operation[],
    withNotes: boolean,
  ): string[];
}

const SAMPLED_CHARACTERS = 512;

/** Stands for the checksum of a thumbnail, which costs a phone's JavaScript nothing. */
export function fingerprintOf(base64: string) {
  const middle = base64.length >> 1;
  return hashText(
    base64.length +
      base64.slice(middle, middle + SAMPLED_CHARACTERS) +
      base64.slice(-SAMPLED_CHARACTERS),
  );
}

/** The values after a write, in which null clears and undefined never crosses the bridge. */
export function patched<Values extends object>(
  values: Values,
  changes: Record<string, unknown> = {},
): Values {
  const result = { ...values } as Record<string, unknown>;
  for (const key in changes) {
    if (changes[key] === null) delete result[key];
    else if (changes[key] !== undefined) result[key] = changes[key];
  }
  return result as Values;
}
