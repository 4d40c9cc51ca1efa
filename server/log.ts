import pino, { type DestinationStream, type Logger } from 'pino';

/**
 * An error's kind and place, never its message or fields: PostgreSQL quotes
 * rows, SMTP servers quote addresses, and HTTP clients keep their tokens.
 */
function describeError(error: Error & { code?: unknown; status?: unknown }) {
  const { stack = '', message, code, status } = error;
  return {
    type: error.constructor.name,
    code,
    status,
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).*/gm),
  };
}

export const createLog = (level: string, to?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, to);
