import { z } from 'zod';
import {
  errorSchema,
  meSchema,
  sessionSchema,
  type Session,
} from '../api/schemas';
import type { Secrets } from '../services/Storage';
import { createStoredRecord, type RecordHost } from './storedRecord';

const accountSchema = meSchema.extend({
  signedInAt: sessionSchema.shape.signedInAt,
  /** The server ended the session. Uploads wait for this account to sign in again. */
  expired: z.boolean(),
  /** The automatic backups that have had their one chance to join the queue. */
  consideredIds: z.array(z.string()),
  /** Why the server will not take a backup, by its id. */
  refusals: z.record(z.string(), errorSchema.shape.code),
});

export type Account = z.infer<typeof accountSchema>;

/** Who is signed in, as the server last described them. It holds no secret. */
export function createAccountRepository(host: RecordHost) {
  const record = createStoredRecord<Account | null>(host, {
    name: 'account',
    version: 1,
    schema: accountSchema.nullable(),
    empty: null,
  });
  return {
    ...record,
    /** Does nothing once `uid` has signed out, so a late answer harms no one else. */
    change: (uid: string, changes: (account: Account) => Partial<Account>) =>
      record.update(account =>
        account?.uid === uid ? { ...account, ...changes(account) } : account,
      ),
  };
}

const SESSION = 'session';

export const createSessionKeychain = (secrets: Secrets) => ({
  async read() {
    const stored = await secrets.get(SESSION);
    return stored ? sessionSchema.parse(JSON.parse(stored)) : undefined;
  },
  write: (session: Session) => secrets.set(SESSION, JSON.stringify(session)),
  remove: () => secrets.remove(SESSION),
});
