import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Me } from '../../src/api/schemas';
import { YEARLY_PRODUCT_ID } from '../../src/config/release';
import { Refusal } from '../refusal';
import type { StoreClients, StoreName, Subscription } from './StoreClient';

/** How long a store's answer is taken as current. */
const RECHECK_SECONDS = 60;

interface Purchase {
  store: StoreName;
  id: string;
  /** The store's last word, which may have run out since. */
  active: boolean;
  valid: boolean;
  stale: boolean;
  expiresAt: Date | null;
}

export function createEntitlements(
  pool: Pool,
  stores: StoreClients,
  log: Logger,
  recheckSeconds = RECHECK_SECONDS,
) {
  async function ask(store: StoreName, token: string) {
    const client = stores[store];
    if (!client)
      throw new Refusal('unavailable', `The ${store} store is not set up.`);
    return client.lookUp(token).catch(err => {
      log.warn({ err, store }, 'store did not answer');
      throw new Refusal('unavailable', 'The store did not answer.');
    });
  }

  /**
   * A subscription belongs to the account that it was bought for. If that
   * account is gone, or none is named, it stays with whoever handed it in first.
   */
  async function record(
    store: StoreName,
    found: Subscription,
    claimant: string,
  ) {
    const { rows } = await pool.query<{ uid: string }>(
      `WITH buyer AS (SELECT uid FROM accounts WHERE uid = $3)
       INSERT INTO purchases (store, id, uid, replaces, active, expires_at)
       VALUES ($1, $2, coalesce((TABLE buyer), $4), $5, $6, $7)
       ON CONFLICT (store, id) DO UPDATE SET
         uid = coalesce((TABLE buyer), purchases.uid),
         active = excluded.active,
         replaces = coalesce(excluded.replaces, purchases.replaces),
         expires_at = coalesce(excluded.expires_at, purchases.expires_at),
         checked_at = now()
       RETURNING uid`,
      [
        store,
        found.id,
        z.uuid().safeParse(found.buyerUid).data,
        claimant,
        found.replaces,
        found.active,
        found.expiresAt,
      ],
    );
    return rows[0].uid;
  }

  async function recheck(uid: string, { store, id }: Purchase) {
    const found = await ask(store, id);
    if (found) await record(store, found, uid);
    // Apple may answer with another of the same customer's subscriptions.
    if (found?.id !== id) await record(store, { id, active: false }, uid);
  }

  /** Best first. */
  async function purchasesOf(uid: string) {
    const { rows } = await pool.query<Purchase>(
      `SELECT store, id, active, expires_at AS "expiresAt",
         (active AND expires_at > now()) IS TRUE AS valid,
         checked_at <= now() - make_interval(secs => $2) AS stale
       FROM purchases p
       WHERE uid = $1 AND NOT EXISTS (
         SELECT FROM purchases WHERE store = p.store AND replaces = p.id
       )
       ORDER BY valid DESC, expires_at DESC NULLS LAST`,
      [uid, recheckSeconds],
    );
    return rows;
  }

  /** While a store is down, its last answer stands until the date it gave. */
  async function refresh(uid: string) {
    const known = await purchasesOf(uid);
    const stale = known.filter(purchase => purchase.stale);
    const checks = await Promise.allSettled(stale.map(p => recheck(uid, p)));
    return {
      best: (stale.length ? await purchasesOf(uid) : known).at(0),
      mayHaveRenewed: stale.some(
        (p, i) => p.active && checks[i].status === 'rejected',
      ),
    };
  }

  return {
    async read(uid: string): Promise<Me['entitlement']> {
      const { best, mayHaveRenewed } = await refresh(uid);
      return {
        // Told of a lapse, the app would stop uploading and sell a second year.
        active: best?.valid || mayHaveRenewed,
        expiresAt: best?.expiresAt?.toISOString(),
        productId: YEARLY_PRODUCT_ID,
      };
    },

    async demand(uid: string): Promise<void> {
      const { best, mayHaveRenewed } = await refresh(uid);
      if (best?.valid) return;
      // Someone who may well have paid is not sent to the paywall.
      throw mayHaveRenewed
        ? new Refusal('unavailable', 'The renewal could not be checked.')
        : new Refusal(
            'subscriptionRequired',
            'Restoring needs a subscription.',
          );
    },

    async claim(uid: string, store: StoreName, token: string): Promise<void> {
      const found = await ask(store, token);
      if (!found) {
        throw new Refusal(
          'invalidPurchase',
          'The store knows no such subscription.',
        );
      }
      if ((await record(store, found, uid)) !== uid) {
        throw new Refusal(
          'purchaseTaken',
          'That subscription belongs to another account.',
        );
      }
    },
  };
}
