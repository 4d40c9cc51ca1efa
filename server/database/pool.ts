import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

export const POOL_SIZE = 10;

export function createPool(databaseUrl: string, log: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A server that vanishes in mid-transaction must not keep an account locked.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Without these listeners, a lost connection would end the process.
  pool.on('error', () => {});
  pool.on('connect', client =>
    client.on('error', err => log.warn({ err }, 'database connection lost')),
  );
  return pool;
}

export async function inTransaction<T>(
  pool: Pool,
  work: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
