import type { Pool } from 'pg';
import type { Session } from '../../src/api/schemas';
import { randomToken, sha256 } from '../secrets';

/** Counted from the last use, so that a phone in use keeps uploading. */
const SESSION_LIFE = "interval '90 days'";

export async function openSession(pool: Pool, uid: string): Promise<Session> {
  const token = randomToken();
  await pool.query(
    `INSERT INTO sessions (token_hash, uid, expires_at)
     VALUES ($1, $2, now() + ${SESSION_LIFE})`,
    [sha256(token), uid],
  );
  return { token, uid, signedInAt: new Date().toISOString() };
}

/** The account that a token opens. Prolongs the session, at most once a day. */
export async function resumeSession(
  pool: Pool,
  token: string,
): Promise<string | undefined> {
  const { rows } = await pool.query<{ uid: string }>(
    `WITH prolonged AS (
       UPDATE sessions SET expires_at = now() + ${SESSION_LIFE}
       WHERE token_hash = $1 AND expires_at > now()
         AND expires_at < now() + ${SESSION_LIFE} - interval '1 day'
     )
     SELECT uid FROM sessions WHERE token_hash = $1 AND expires_at > now()`,
    [sha256(token)],
  );
  return rows[0]?.uid;
}

export async function revokeSession(pool: Pool, token: string): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE token_hash = $1', [
    sha256(token),
  ]);
}
