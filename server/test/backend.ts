import { setTimeout as delay } from 'node:timers/promises';
import { startDevBackend } from '../../dev/backend';
import { createDevControls } from '../../dev/backend/controls';
import { createThrowawayDatabase, runSql } from '../../dev/backend/database';
import { ERROR_STATUS, errorSchema } from '../../src/api/schemas';
import { createLog } from '../log';
import { createClient } from './client';

/** A backend on a database of its own, for the tests of the enclosing block. */
export function useBackend(options = () => ({})) {
  const running = [];
  const backend = {
    logLines: [],
    sql: (text, values) => runSql(backend.database.url, text, values),

    async countRows(table, uid) {
      const sql = `SELECT count(*)::int FROM ${table} WHERE uid = $1`;
      return (await backend.sql(sql, [uid]))[0].count;
    },

    /** Starts one more server on the same database, and gives its address. */
    async start({ backupStore, ...overrides } = {}) {
      const log = createLog('trace', {
        write: line => backend.logLines.push(line),
      });
      const server = await startDevBackend({
        databaseUrl: backend.database.url,
        backupStore,
        overrides: { log, ...overrides },
      });
      running.push(server);
      return server.url;
    },

    /** Asks for a code and reads it from the inbox. */
    async receiveCode(email, language) {
      const { body } = await backend.guest.post('/auth/code', {
        email,
        language,
      });
      const [{ code }] = await backend.dev.readInbox(email.trim());
      return { provider: 'email', challenge: body.challenge, code };
    },
  };

  beforeAll(async () => {
    backend.database = await createThrowawayDatabase();
    backend.url = await backend.start(await options());
    backend.dev = createDevControls(backend.url);
    backend.guest = createClient(backend.url);
  });

  afterAll(async () => {
    await Promise.all(running.map(server => server.close()));
    await backend.database?.drop();
  });

  return backend;
}

export async function expectRefusal(answer, code) {
  const { status, body } = await answer;
  expect({ status, code: body?.code }).toEqual({
    status: ERROR_STATUS[code],
    code,
  });
  errorSchema.parse(body);
}

export async function expectDownload(user, id, cards) {
  const { status, bytes } = await user.get(`/backups/${id}`);
  expect(status).toBe(200);
  expect(bytes.equals(Buffer.concat(cards))).toBe(true);
}

/** Waits for a condition; the test's own time limit ends a wait in vain. */
export async function until(condition) {
  while (!(await condition())) await delay(10, undefined, { ref: false });
}
