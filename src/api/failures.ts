import { Problem, type ProblemCode } from '../domain/problem';
import { errorSchema, type ErrorCode } from './schemas';

const PASSING = [
  'offline',
  'unreachable',
  'timedOut',
  'rateLimited',
  'internal',
  'unavailable',
] as const;
type PassingKind = (typeof PASSING)[number];

/** Why a call failed, and whether the same call may work later. */
type ApiFailure =
  | { kind: PassingKind; retry: true; afterSeconds: number }
  | { kind: Exclude<ErrorCode, PassingKind>; retry: false };

type FailureKind = ApiFailure['kind'];

const MESSAGES: Record<FailureKind, ProblemCode> = {
  offline: 'offline',
  unreachable: 'cloudUnreachable',
  timedOut: 'cloudTimedOut',
  rateLimited: 'tooManyTries',
  internal: 'cloudDown',
  unavailable: 'cloudDown',
  invalidRequest: 'cloudRefused',
  unsupportedEncoding: 'cloudRefused',
  wrongCode: 'wrongCode',
  codeExpired: 'codeExpired',
  signedOut: 'signedOut',
  invalidIdentity: 'signInFailed',
  emailTaken: 'emailTaken',
  subscriptionRequired: 'subscriptionRequired',
  purchaseTaken: 'purchaseTaken',
  invalidPurchase: 'invalidPurchase',
  notFound: 'notInCloud',
  tooLarge: 'uploadTooLarge',
  backupConflict: 'uploadDamaged',
  notVCard: 'uploadDamaged',
  countMismatch: 'uploadDamaged',
};

const isPassing = (kind: FailureKind): kind is PassingKind =>
  PASSING.some(passing => passing === kind);

export class ApiError extends Problem {
  readonly failure: ApiFailure;

  constructor(kind: FailureKind, afterSeconds = 0, options?: ErrorOptions) {
    const minutes = Math.max(1, Math.ceil(afterSeconds / 60));
    super(MESSAGES[kind], { count: minutes }, options);
    this.failure = isPassing(kind)
      ? { kind, retry: true, afterSeconds }
      : { kind, retry: false };
  }
}

export const failureOf = (error: unknown) =>
  error instanceof ApiError ? error.failure : undefined;

export const failedWith = (error: unknown, ...kinds: FailureKind[]) =>
  kinds.some(kind => kind === failureOf(error)?.kind);

/** The server's refusal, or what a proxy in front of it answered. */
export function readRefusal(status: number, body: string) {
  try {
    const { code, retryAfterSeconds } = errorSchema.parse(JSON.parse(body));
    return new ApiError(code, retryAfterSeconds);
  } catch {
    return new ApiError(status === 413 ? 'tooLarge' : 'unavailable');
  }
}
