import type { Pool, PoolClient } from 'pg';
import type { Me, SignIn } from '../../src/api/schemas';
import type { BackupStore } from '../backups/BackupStore';
import { inTransaction } from '../database/pool';
import { Refusal } from '../refusal';

interface Identity {
  provider: SignIn['provider'];
  subject: string;
}

/** Finds whose identity this is, and keeps the answer true until the commit. */
async function lockIdentity(
  client: PoolClient,
  { provider, subject }: Identity,
) {
  await client.query(
    'SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))',
    [provider, subject],
  );
  const { rows } = await client.query<{ uid: string }>(
    'SELECT uid FROM identities WHERE provider = $1 AND subject = $2',
    [provider, subject],
  );
  return rows.at(0)?.uid;
}

const attach = (client: PoolClient, uid: string, identity: Identity) =>
  client.query(
    'INSERT INTO identities (provider, subject, uid) VALUES ($1, $2, $3)',
    [identity.provider, identity.subject, uid],
  );

/** The account that a proved identity opens; a new one on its first sign-in. */
export const openAccount = (pool: Pool, identity: Identity) =>
  inTransaction(pool, async client => {
    const known = await lockIdentity(client, identity);
    if (known) return known;
    const { rows } = await client.query<{ uid: string }>(
      'INSERT INTO accounts DEFAULT VALUES RETURNING uid',
    );
    await attach(client, rows[0].uid, identity);
    return rows[0].uid;
  });

/** Deletes an account that is nothing but one way to sign in. */
async function deleteIfEmpty(client: PoolClient, uid: string) {
  // Waits for any upload or purchase that is being written to it.
  await client.query('SELECT FROM accounts WHERE uid = $1 FOR UPDATE', [uid]);
  const { rowCount } = await client.query(
    `DELETE FROM accounts WHERE uid = $1
       AND NOT EXISTS (SELECT FROM backups WHERE uid = $1)
       AND NOT EXISTS (SELECT FROM purchases WHERE uid = $1)
       AND (SELECT count(*) FROM identities WHERE uid = $1) = 1`,
    [uid],
  );
  return rowCount === 1;
}

/**
 * Lets a proved address open this account. People often try the address on
 * the new phone first, which makes an empty account: that one gives way.
 * An account that holds anything keeps its address.
 */
export async function addEmail(
  pool: Pool,
  backups: BackupStore,
  uid: string,
  email: string,
): Promise<void> {
  const identity: Identity = { provider: 'email', subject: email };
  const taken = new Refusal(
    'emailTaken',
    'That address opens another account.',
  );

  // Asked outside the transaction, since the store may need a connection too.
  const seen = await inTransaction(pool, client =>
    lockIdentity(client, identity),
  );
  if (seen && seen !== uid && (await backups.list(seen, 1)).length) throw taken;

  await inTransaction(pool, async client => {
    const holder = await lockIdentity(client, identity);
    if (holder === uid) return;
    if (holder && !(await deleteIfEmpty(client, holder))) throw taken;
    await attach(client, uid, identity);
  });
}

export async function describeAccount(
  pool: Pool,
  uid: string,
): Promise<Omit<Me, 'entitlement'>> {
  const { rows } = await pool.query<Identity>(
    'SELECT provider, subject FROM identities WHERE uid = $1 ORDER BY 1, 2',
    [uid],
  );
  return {
    uid,
    providers: [...new Set(rows.map(row => row.provider))],
    emails: rows
      .filter(row => row.provider === 'email')
      .map(row => row.subject),
  };
}

export async function deleteAccount(pool: Pool, uid: string): Promise<void> {
  await pool.query('DELETE FROM accounts WHERE uid = $1', [uid]);
}
