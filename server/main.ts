import { once } from 'node:events';
import { createApp } from './app';
import { createPostgresBackupStore } from './backups/postgresBackupStore';
import { migrate } from './database/migrate';
import { createPool } from './database/pool';
import { sweepExpired } from './database/sweep';
import { listen } from './http/listen';
import { createLog } from './log';
import { createSmtpMailer } from './mail/mailer';
import { connectPlatforms } from './platforms';
import { readSettings } from './settings';

const SWEEP_EVERY_MS = 10 * 60_000;
/** Inside the 30 s that Kubernetes, by default, waits before it kills. */
const SHUTDOWN_GRACE_MS = 25_000;

async function serve() {
  const settings = readSettings(process.env);
  const { base, ...platforms } = settings;
  const log = createLog(base.LOG_LEVEL);
  for (const [part, given] of Object.entries(platforms)) {
    if (!given) log.warn({ part }, 'not set up, so its requests are refused');
  }

  await migrate(base.DATABASE_URL);
  const pool = createPool(base.DATABASE_URL, log);
  const app = createApp({
    pool,
    log,
    backups: createPostgresBackupStore(pool),
    mailer: createSmtpMailer(base.SMTP_URL, base.MAIL_FROM),
    trustedProxies: base.TRUSTED_PROXIES,
    ...connectPlatforms(settings),
  });
  const server = await listen(app, base.HOST, base.PORT);
  const sweeper = setInterval(
    () => sweepExpired(pool).catch(err => log.warn({ err }, 'sweep failed')),
    SWEEP_EVERY_MS,
  );
  const stopAsked = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  log.info({ port: server.port }, 'listening');

  await stopAsked;
  log.info('stopping');
  clearInterval(sweeper);
  await server.close(SHUTDOWN_GRACE_MS);
  await pool.end();
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
