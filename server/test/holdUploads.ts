import { Client } from 'pg';
import { until } from './backend';

/** Stops uploads at their last step: their cards are written, their backup is not. */
export async function holdUploads(backend) {
  const client = new Client(backend.database.url);
  await client.connect();
  await client.query(`
    CREATE OR REPLACE FUNCTION hold() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
    CREATE OR REPLACE TRIGGER hold BEFORE INSERT ON backups EXECUTE FUNCTION hold();
    SELECT pg_advisory_lock(1)`);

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
