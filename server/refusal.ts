import type { ErrorCode } from '../src/api/schemas';

/** A failure that the client is told about. The message must hold no user data. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(
    code: ErrorCode,
    message: string,
    options: { cause?: unknown; retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export const signedOut = () => new Refusal('signedOut', 'Sign in again.');
