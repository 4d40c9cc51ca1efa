import { createHash } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import { Refusal } from '../refusal';
import type { Upload } from './BackupStore';

/** The most that one query carries, and so the most that one chunk holds. */
const BATCH_BYTES = 1024 * 1024;

function* inBatches<T extends { size: number }>(chunks: Iterable<T>) {
  let batch: T[] = [];
  let size = 0;
  for (const chunk of chunks) {
    if (size + chunk.size > BATCH_BYTES) {
      yield { batch, size };
      batch = [];
      size = 0;
    }
    batch.push(chunk);
    size += chunk.size;
  }
  if (batch.length) yield { batch, size };
}

/** Cuts before each card, and inside a card that is longer than a batch. */
function* cut({ cardStarts, sizeBytes }: Upload) {
  let start = 0;
  for (const end of [...cardStarts, sizeBytes]) {
    while (start < end) {
      const size = Math.min(end - start, BATCH_BYTES);
      yield { start, size };
      start += size;
    }
  }
}

/** [4, 5, 6, 2] becomes the ranges [4,6] and [2,2]. */
function toRuns(numbers: number[]): string[] {
  const runs: [first: number, last: number][] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return runs.map(([first, last]) => `[${first},${last}]`);
}

async function findNumbers(client: PoolClient, hashes: string[]) {
  const { rows } = await client.query<{ hash: string; number: number | null }>(
    `SELECT hash, (
       SELECT number::float8 FROM chunks WHERE sha256 = decode(hash, 'hex')
     ) FROM unnest($1::text[]) AS hash`,
    [hashes],
  );
  return new Map(rows.map(row => [row.hash, row.number ?? undefined]));
}

/** Sends the bodies as one binary value: pg would spell an array of them in hex. */
function insertChunks(
  client: PoolClient,
  uid: string,
  chunks: { number: number; hash: string; offset: number; size: number }[],
  bytes: Buffer,
) {
  return client.query(
    `INSERT INTO chunks (uid, number, sha256, body)
     SELECT $1, number, decode(hash, 'hex'), substr($3::bytea, "offset" + 1, size)
     FROM json_to_recordset($2) AS (number bigint, hash text, "offset" int, size int)`,
    [uid, JSON.stringify(chunks), bytes],
  );
}

/**
 * Stores the chunks that the account lacks, and gives the file as runs of chunk
 * numbers. The caller's transaction holds the account's lock.
 */
export async function writeChunks(
  client: PoolClient,
  uid: string,
  upload: Upload,
) {
  const { rows } = await client.query<{ next: number }>(
    'SELECT next_chunk::float8 AS next FROM accounts WHERE uid = $1',
    [uid],
  );
  let [{ next }] = rows;
  const numbers: number[] = [];
  // A first backup can repeat only its own cards, so it needs no look-ups.
  const ownOnly = next === 0 ? new Map<string, number>() : undefined;

  for (const { batch, size: batchSize } of inBatches(cut(upload))) {
    const bytes = await upload.read(batch[0].start, batchSize);
    const chunks = batch.map(({ start, size }) => {
      const offset = start - batch[0].start;
      const body = bytes.subarray(offset, offset + size);
      const hash = createHash('sha256').update(uid).update(body).digest('hex');
      return { offset, size, hash };
    });
    const hashes = chunks.map(chunk => chunk.hash);
    const known = ownOnly ?? (await findNumbers(client, hashes));
    const fresh = [];
    for (const chunk of chunks) {
      let number = known.get(chunk.hash);
      if (number === undefined) {
        number = next++;
        known.set(chunk.hash, number);
        fresh.push({ number, ...chunk });
      }
      numbers.push(number);
    }
    if (fresh.length) await insertChunks(client, uid, fresh, bytes);
  }

  await client.query('UPDATE accounts SET next_chunk = $2 WHERE uid = $1', [
    uid,
    next,
  ]);
  return toRuns(numbers);
}

/** Holds no connection between batches, so a slow reader delays nobody. */
export async function* readChunks(
  pool: Pool,
  uid: string,
  runs: string[],
  sizeBytes: number,
) {
  const deleted = () => new Refusal('notFound', 'The backup was deleted.');
  const { rows: chunks } = await pool.query<{ number: string; size: number }>(
    `SELECT n AS number, coalesce((
       SELECT octet_length(body) FROM chunks WHERE uid = $1 AND number = n
     ), 0) AS size
     FROM unnest($2::int8range[]) WITH ORDINALITY AS runs (run, place),
       generate_series(lower(run), upper(run) - 1) AS n
     ORDER BY place, n`,
    [uid, runs],
  );
  if (chunks.reduce((sum, { size }) => sum + size, 0) !== sizeBytes)
    throw deleted();

  for (const { batch, size } of inBatches(chunks)) {
    const { rows } = await pool.query<{ bytes: Buffer | null }>(
      `SELECT string_agg(
         (SELECT body FROM chunks WHERE uid = $1 AND number = n), '' ORDER BY place
       ) AS bytes
       FROM unnest($2::bigint[]) WITH ORDINALITY AS wanted (n, place)`,
      [uid, batch.map(chunk => chunk.number)],
    );
    const [{ bytes }] = rows;
    if (bytes?.length !== size) throw deleted();
    yield bytes;
  }
}
