import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createAppleGrants, type AppleClient } from './accounts/appleGrants';
import type { IdentityKeys } from './accounts/identityTokens';
import type { BackupStore } from './backups/BackupStore';
import type { Mailer } from './mail/mailer';
import { createEntitlements } from './purchases/entitlements';
import type { StoreClients } from './purchases/StoreClient';
import { createRateLimits, type Rates } from './rateLimits';

/** All that the routes take from outside. An entry point chooses them. */
export interface Collaborators {
  pool: Pool;
  backups: BackupStore;
  identityKeys: IdentityKeys;
  appleClient?: AppleClient;
  stores: StoreClients;
  mailer: Mailer;
  log: Logger;
  /** How many proxies in front of the server add to X-Forwarded-For. */
  trustedProxies: number;
  rates?: Partial<Rates>;
  storeRecheckSeconds?: number;
}

export function createContext(collaborators: Collaborators) {
  const { pool, appleClient, stores, log, rates, storeRecheckSeconds } =
    collaborators;
  return {
    ...collaborators,
    spend: createRateLimits(pool, rates),
    appleGrants: appleClient && createAppleGrants(pool, appleClient, log),
    entitlements: createEntitlements(pool, stores, log, storeRecheckSeconds),
  };
}

export type Context = ReturnType<typeof createContext>;
