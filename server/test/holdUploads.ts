import { Client } from 'pg';
import { until } from './backend';

/** Stops uploads at their last step: their cards are written, their backup is not. */
export async function holdUploads(backend) {
  const client = new Client(backend.database.url);
  await client.connect();
  await client.query('BEGIN; LOCK backups IN SHARE MODE');

  const waiters = () =>
    backend.sql(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  return {
    waiters,
    untilWaiting: count => until(async () => (await waiters()).length >= count),
    release: () => client.end(),
  };
}
