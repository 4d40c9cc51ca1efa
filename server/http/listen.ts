import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Enough for the largest backup at 0.6 Mbit/s. */
const REQUEST_TIMEOUT_MS = 2 * 60 * 60_000;
const SILENCE_TIMEOUT_MS = 120_000;
/** Longer than a load balancer's usual 60 s, so that the balancer hangs up first. */
const KEEP_ALIVE_MS = 65_000;

export async function listen(app: RequestListener, host: string, port: number) {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_MS },
    app,
  ).setTimeout(SILENCE_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    /** Takes no new request, and gives running ones `graceMs` to finish. */
    async close(graceMs: number) {
      const closeIdle = setInterval(() => server.closeIdleConnections(), 100);
      const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(closeIdle);
      clearTimeout(cutOff);
    },
  };
}
