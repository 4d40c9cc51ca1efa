import type { Pool } from 'pg';

/** Frees the room of expired rows. No check relies on it having run. */
export async function sweepExpired(pool: Pool): Promise<void> {
  for (const table of ['sessions', 'email_codes', 'used_identity_tokens']) {
    await pool.query(`DELETE FROM ${table} WHERE expires_at < now()`);
  }
}
