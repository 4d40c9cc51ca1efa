import assert from 'node:assert/strict';
import { runSql } from '../../dev/backend/database';
import { makeCard, makeCards } from './cards';
import type { Client } from './client';

/** At this size, 2,000 cards make a 5 MB file. */
export const PHOTO_BYTES = 1750;

/** The bytes that tables and indexes grow by, for one backup and for 100 a contact apart. */
export async function measureAlikeBackups(
  databaseUrl: string,
  user: Client,
  contacts: number,
) {
  async function room(): Promise<number> {
    const [{ bytes }] = await runSql(
      databaseUrl,
      "SELECT pg_total_relation_size('chunks') + pg_total_relation_size('backups') AS bytes",
    );
    return Number(bytes);
  }

  const cards = makeCards(contacts, PHOTO_BYTES);
  const upload = async () =>
    assert.equal((await user.upload(cards)).status, 201);
  const empty = await room();
  await upload();
  const one = (await room()) - empty;
  for (let backup = 1; backup < 100; backup++) {
    // Changes far apart are the worst case: each splits a run.
    cards[Math.floor((backup * contacts) / 100)] = makeCard(
      undefined,
      PHOTO_BYTES,
    );
    await upload();
  }
  return { one, hundred: (await room()) - empty };
}
