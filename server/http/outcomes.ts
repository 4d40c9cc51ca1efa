import type {
  ErrorRequestHandler,
  Request,
  RequestHandler,
  Response,
} from 'express';
import type { Logger } from 'pino';
import { ERROR_STATUS, type ErrorBody } from '../../src/api/schemas';
import { Refusal } from '../refusal';

const DRAIN_MS = 30_000;

/** Logs the route's pattern, never its URL, headers or body. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.on('close', () =>
      log.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.writableEnded ? response.statusCode : undefined,
          refusal: response.locals.refusal,
          ms: Math.round(performance.now() - started),
        },
        response.writableEnded ? 'request answered' : 'request cut off',
      ),
    );
    next();
  };

/**
 * Phones send the whole body before they read the answer, so hanging up at once
 * would turn a refusal into a network failure. The rest is dropped for a while.
 */
function drain(request: Request) {
  request.resume();
  if (request.complete) return;
  const timer = setTimeout(() => request.socket.destroy(), DRAIN_MS).unref();
  request.once('end', () => clearTimeout(timer));
}

function refuse(
  response: Response,
  { code, message, retryAfterSeconds }: Refusal,
) {
  const status = ERROR_STATUS[code];
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.locals.refusal = code;
  response
    .status(status)
    .json({ code, message, retryAfterSeconds } satisfies ErrorBody);
  drain(response.req);
}

/** Express and its body parser mark the client's faults with a status. */
function toRefusal(error: Error & { status?: number }): Refusal {
  if (error instanceof Refusal) return error;
  switch (error.status) {
    case 400:
      return new Refusal('invalidRequest', 'The request cannot be read.');
    case 413:
      return new Refusal('tooLarge', 'The body is too large.');
    case 415:
      return new Refusal('unsupportedEncoding', 'Send uncompressed UTF-8.');
    default:
      return new Refusal('internal', 'The server failed.', { cause: error });
  }
}

export const answerFailures =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const clientLeft =
      error === request.errored || error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    const refusal = toRefusal(error);
    if (refusal.cause && !clientLeft) {
      const level = ERROR_STATUS[refusal.code] >= 500 ? 'error' : 'info';
      log[level](
        { err: refusal.cause, route: request.route?.path },
        refusal.message,
      );
    }
    if (response.headersSent || response.destroyed) response.destroy();
    else refuse(response, refusal);
  };
