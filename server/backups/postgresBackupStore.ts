import { Mutex, Semaphore } from 'async-mutex';
import type { Pool, PoolClient } from 'pg';
import type { CloudBackup } from '../../src/api/schemas';
import { inTransaction, POOL_SIZE } from '../database/pool';
import { signedOut } from '../refusal';
import type { BackupStore, StoredBackup } from './BackupStore';
import { readChunks, writeChunks } from './chunks';

/** The rest of the pool stays free for sign-ins, lists and downloads. */
const WRITERS = POOL_SIZE / 2;

const COLUMNS = `id, created_at AS "createdAt", contact_count AS "contactCount",
  kind, partial, without_notes AS "withoutNotes", size_bytes AS "sizeBytes", sha256`;

type Row = Omit<CloudBackup, 'createdAt'> & { createdAt: Date; sha256: Buffer };

const fromRow = ({ sha256, createdAt, ...rest }: Row): StoredBackup => ({
  sha256,
  backup: { ...rest, createdAt: createdAt.toISOString() },
});

export function createPostgresBackupStore(pool: Pool): BackupStore {
  const writers = new Semaphore(WRITERS);
  const queues = new Map<string, Mutex>();

  /**
   * One change to an account at a time. The row lock makes that hold between
   * servers; the queue lets this server's requests wait without a connection.
   */
  async function change<T>(
    uid: string,
    work: (client: PoolClient) => Promise<T>,
  ) {
    const locked = async (client: PoolClient) => {
      const { rowCount } = await client.query(
        'SELECT FROM accounts WHERE uid = $1 FOR NO KEY UPDATE',
        [uid],
      );
      if (rowCount === 0) throw signedOut();
      return work(client);
    };
    const queue = queues.get(uid) ?? new Mutex();
    queues.set(uid, queue);
    try {
      return await queue.runExclusive(() =>
        writers.runExclusive(() => inTransaction(pool, locked)),
      );
    } finally {
      if (!queue.isLocked()) queues.delete(uid);
    }
  }

  return {
    add: (uid, backup, upload) =>
      change(uid, async client => {
        const { rows } = await client.query<Row>(
          `SELECT ${COLUMNS} FROM backups WHERE uid = $1 AND id = $2`,
          [uid, backup.id],
        );
        if (rows.length) return fromRow(rows[0]);
        const runs = await writeChunks(client, uid, upload);
        await client.query(
          `INSERT INTO backups (uid, id, created_at, contact_count, kind, partial,
             without_notes, size_bytes, sha256, runs)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
          [
            uid,
            backup.id,
            backup.createdAt,
            backup.contactCount,
            backup.kind,
            backup.partial,
            backup.withoutNotes,
            backup.sizeBytes,
            upload.sha256,
            runs,
          ],
        );
      }),

    async list(uid, limit, after) {
      const { rows } = await pool.query<Row>(
        `SELECT ${COLUMNS} FROM backups
         WHERE uid = $1 AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
         ORDER BY created_at DESC, id DESC
         LIMIT $2`,
        [uid, limit, after?.createdAt, after?.id],
      );
      return rows.map(row => fromRow(row).backup);
    },

    async open(uid, id) {
      const { rows } = await pool.query<{ sizeBytes: number; runs: string[] }>(
        `SELECT size_bytes AS "sizeBytes", runs::text[]
         FROM backups WHERE uid = $1 AND id = $2`,
        [uid, id],
      );
      if (!rows.length) return undefined;
      const [{ sizeBytes, runs }] = rows;
      return { sizeBytes, body: readChunks(pool, uid, runs, sizeBytes) };
    },

    remove: (uid, id) =>
      change(uid, async client => {
        await client.query(
          `WITH removed AS (
             DELETE FROM backups WHERE uid = $1 AND id = $2 RETURNING runs
           ), used AS (
             SELECT range_agg(run) FROM removed, unnest(runs) AS run
           ), kept AS (
             SELECT coalesce(range_agg(run), '{}')
             FROM backups, unnest(runs) AS run WHERE uid = $1 AND id <> $2
           )
           DELETE FROM chunks
           WHERE uid = $1 AND number <@ (SELECT (TABLE used) - (TABLE kept))`,
          [uid, id],
        );
      }),

    removeAll: uid =>
      change(uid, async client => {
        await client.query('DELETE FROM backups WHERE uid = $1', [uid]);
        await client.query('DELETE FROM chunks WHERE uid = $1', [uid]);
      }),
  };
}
