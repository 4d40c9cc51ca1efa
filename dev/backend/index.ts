import cors from 'cors';
import express from 'express';
import { createApp } from '../../server/app';
import { createPostgresBackupStore } from '../../server/backups/postgresBackupStore';
import type { Collaborators } from '../../server/context';
import { migrate } from '../../server/database/migrate';
import { createPool } from '../../server/database/pool';
import { jsonBody } from '../../server/http/input';
import { listen } from '../../server/http/listen';
import { answerFailures } from '../../server/http/outcomes';
import { createLog } from '../../server/log';
import { createSmtpMailer } from '../../server/mail/mailer';
import { createAppStores } from './appStores';
import { defaultDatabaseUrl, ensureDatabase } from './database';
import { createFolderBackupStore } from './folderBackupStore';
import { startInbox } from './inbox';
import { createSwitches } from './switches';
import { createTokenIssuer } from './tokenIssuer';

const HOST = '127.0.0.1';
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Every phone and test comes from the one loopback address. */
const UNLIMITED = { points: 1_000_000, duration: 1 };

interface DevBackendOptions {
  /** Created if it is missing. By default DATABASE_URL, or else the local PostgreSQL. */
  databaseUrl?: string;
  /** By default any free one. */
  port?: number;
  /** `folder` keeps backups as files in a temporary folder, until `close`. */
  backupStore?: 'postgres' | 'folder';
  overrides?: Partial<Collaborators>;
}

/** Test logins are open to anyone who can reach them, so other sites' pages must not. */
const loopbackPagesOnly: express.RequestHandler = (request, response, next) => {
  const own = `http://${request.get('Host')}`;
  const origins = [own, request.get('Origin') ?? own];
  if (origins.every(origin => LOOPBACK_ORIGIN.test(origin))) next();
  else response.sendStatus(403);
};

/** The real routes on loopback, with a local inbox, token issuer and app stores. */
export async function startDevBackend({
  databaseUrl = defaultDatabaseUrl(),
  port = 0,
  backupStore = 'postgres',
  overrides,
}: DevBackendOptions = {}) {
  await ensureDatabase(databaseUrl);
  await migrate(databaseUrl);

  const closers: (() => Promise<void>)[] = [];
  async function close() {
    for (const closeOne of closers.splice(0).reverse()) await closeOne();
  }

  try {
    const log = createLog('error');
    const pool = createPool(databaseUrl, log);
    closers.push(() => pool.end());
    const inbox = await startInbox();
    closers.push(inbox.close);
    const folder =
      backupStore === 'folder' && (await createFolderBackupStore());
    if (folder) closers.push(folder.close);
    const issuer = await createTokenIssuer();
    const stores = await createAppStores(pool);
    const switches = createSwitches(pool);

    const api = createApp({
      pool,
      log,
      backups: folder || createPostgresBackupStore(pool),
      identityKeys: issuer.identityKeys,
      stores: stores.clients,
      mailer: createSmtpMailer(inbox.smtpUrl, 'Tidykin <codes@tidykin.test>'),
      trustedProxies: 0,
      rates: { signInsPerNetwork: UNLIMITED, codesPerNetwork: UNLIMITED },
      storeRecheckSeconds: 0,
      ...overrides,
    });
    const app = express()
      .use(loopbackPagesOnly, cors({ origin: LOOPBACK_ORIGIN, maxAge: 600 }))
      .use(
        '/dev',
        jsonBody,
        [inbox, issuer, stores, switches].map(part => part.routes),
      )
      .use('/phones/:phone', switches.middleware, api)
      .use(switches.middleware, api)
      .use(answerFailures(log));

    const server = await listen(app, HOST, port);
    closers.push(() => server.close(0));
    return { url: `http://${HOST}:${server.port}`, close };
  } catch (error) {
    await close();
    throw error;
  }
}
