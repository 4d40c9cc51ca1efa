import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

/** Linux packages let the system user in here; Homebrew and Postgres.app do so on 127.0.0.1. */
const SOCKET_FOLDER = '/var/run/postgresql';

// PostgreSQL manual, appendix A.
const NO_SUCH_DATABASE = '3D000';
const ALREADY_CREATED = ['42P04', '23505'];

const sqlState = (error: unknown) =>
  (error instanceof DatabaseError && error.code) || '';

/** DATABASE_URL, or the database tidykin_dev on the local PostgreSQL. */
export function defaultDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const host = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`)
    ? encodeURIComponent(SOCKET_FOLDER)
    : '127.0.0.1';
  return `postgres://${user}@${host}:5432/tidykin_dev`;
}

function sibling(databaseUrl: string, name: string) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs SQL on a connection of its own, and gives the rows. */
export async function runSql(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function createIfMissing(databaseUrl: string) {
  try {
    await runSql(databaseUrl, 'SELECT');
  } catch (error) {
    if (sqlState(error) !== NO_SUCH_DATABASE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runSql(
      sibling(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(name)}`,
    ).catch(failure => {
      if (!ALREADY_CREATED.includes(sqlState(failure))) throw failure;
    });
  }
}

export const ensureDatabase = (databaseUrl: string) =>
  createIfMissing(databaseUrl).catch(cause => {
    throw new Error(
      `PostgreSQL cannot be reached (${cause.message || cause.code}). Start it, or set ` +
        'DATABASE_URL, such as postgres://user:password@127.0.0.1:5432/tidykin_dev',
      { cause },
    );
  });

/** An empty database beside the default one. Close its servers before `drop`. */
export async function createThrowawayDatabase() {
  const name = `tidykin_test_${randomBytes(6).toString('hex')}`;
  const url = sibling(defaultDatabaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    async drop() {
      await runSql(
        sibling(url, 'postgres'),
        `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      );
    },
  };
}
