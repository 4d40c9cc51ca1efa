import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('node-pg-migrate/bin/node-pg-migrate'),
      'up',
      `--migrations-dir=${path.join(__dirname, '../migrations')}`,
      '--advisory-lock-mode=wait',
      '--no-verbose',
    ],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}
