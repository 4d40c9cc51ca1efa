import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Router, type Request, type RequestHandler } from 'express';
import type { Pool } from 'pg';
import { resumeSession } from '../../server/accounts/sessions';
import { bearerToken } from '../../server/http/caller';
import { parseInput } from '../../server/http/input';
import { Refusal } from '../../server/refusal';
import type { ErrorCode } from '../../src/api/schemas';
import { switchesSchema, type Switches } from './controls';

const ALL_OFF = switchesSchema.parse({});

function forcedRefusal(
  { fault }: Switches,
  request: Request,
): ErrorCode | undefined {
  const isDownload =
    request.method === 'GET' && request.path.startsWith('/backups/');
  if (fault === 'failure') return 'internal';
  if (fault === '401' && bearerToken(request)) return 'signedOut';
  if (fault === '403' && isDownload) return 'subscriptionRequired';
}

/** Faults put in front of the real routes, each for one phone or one account. */
export function createSwitches(pool: Pool) {
  const byScope = new Map<string, Switches>();
  const events = new EventEmitter().setMaxListeners(0);
  const read = (scope: string) => byScope.get(scope) ?? ALL_OFF;

  async function obey(scope: string, request: Request) {
    const { delayMs } = read(scope);
    if (delayMs) await delay(delayMs, undefined, { ref: false });
    while (read(scope).fault === 'stall') await once(events, 'change');
    const code = forcedRefusal(read(scope), request);
    if (code) throw new Refusal(code, 'A development switch refused this.');
  }

  const middleware: RequestHandler<{ phone?: string }> = async (
    request,
    response,
    next,
  ) => {
    const { phone } = request.params;
    if (phone) await obey(phone, request);
    const uid =
      byScope.size && (await resumeSession(pool, bearerToken(request)));
    if (uid) await obey(uid, request);
    if (!response.destroyed) next();
  };

  const routes = Router();
  routes.get('/switches/:scope', (request, response) => {
    response.json(read(request.params.scope));
  });
  routes.put('/switches/:scope', (request, response) => {
    const switches = parseInput(switchesSchema, request.body);
    byScope.set(request.params.scope, switches);
    events.emit('change');
    response.json(switches);
  });

  return { middleware, routes };
}
