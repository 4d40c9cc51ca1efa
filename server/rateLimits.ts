import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';
import { sha256 } from './secrets';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const RATES = {
  signInsPerNetwork: { points: 300, duration: HOUR },
  codesPerNetwork: { points: 60, duration: HOUR },
  codesPerEmailHourly: { points: 5, duration: HOUR },
  codesPerEmailDaily: { points: 10, duration: DAY },
  requestsPerAccount: { points: 1200, duration: MINUTE },
  purchasesPerAccount: { points: 60, duration: HOUR },
  uploadsPerAccount: { points: 600, duration: HOUR },
  uploadMegabytesPerAccount: { points: 20 * 1024, duration: DAY },
  downloadsPerAccount: { points: 300, duration: HOUR },
};

export type Rates = typeof RATES;

/** Counts against a limit that all servers share, and refuses once it is passed. */
type Spend = (
  rate: keyof Rates,
  spender: string,
  points?: number,
) => Promise<void>;

export function createRateLimits(pool: Pool, changes?: Partial<Rates>): Spend {
  const limiters = Object.fromEntries(
    Object.entries({ ...RATES, ...changes }).map(([keyPrefix, rate]) => [
      keyPrefix,
      new RateLimiterPostgres({
        ...rate,
        keyPrefix,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
    ]),
  );

  return async (rate, spender, points = 1) => {
    try {
      await limiters[rate].consume(sha256(spender).toString('hex'), points);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw new Refusal('rateLimited', `The limit ${rate} is used up.`, {
        retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000),
      });
    }
  };
}
