import { Router } from 'express';
import type { Pool } from 'pg';
import { z } from 'zod';
import { parseInput } from '../../server/http/input';
import type {
  StoreClient,
  StoreName,
  Subscription,
} from '../../server/purchases/StoreClient';
import { YEARLY_PRODUCT_ID } from '../../src/config/release';
import type { StoreEntitlement } from '../../src/services/Billing';

// Kept in the database, so that a subscription outlives `npm run dev`.
const CREATE_TABLE = `
  SELECT pg_advisory_xact_lock(hashtext('dev_subscriptions'));
  CREATE TABLE IF NOT EXISTS dev_subscriptions (
    id bigint GENERATED ALWAYS AS IDENTITY,
    store text NOT NULL,
    name text NOT NULL,
    buyer_uid uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    refunded boolean NOT NULL DEFAULT false,
    PRIMARY KEY (store, name)
  )`;

const SELECT = `
  SELECT id::text, NOT refunded AND expires_at > now() AS active,
    expires_at AS "expiresAt", buyer_uid AS "buyerUid"
  FROM dev_subscriptions WHERE store = $1`;

const EVENTS = {
  renew:
    "refunded = false, expires_at = greatest(expires_at, now()) + interval '1 year'",
  lapse: "expires_at = now() - interval '1 minute'",
  refund: 'refunded = true',
};

const accountSchema = z.object({
  store: z.enum(['apple', 'google']),
  name: z.string(),
});
const eventSchema = z.enum(['renew', 'lapse', 'refund']);

/** Stands in for the App Store and Play: their side of billing, and of the server's checks. */
export async function createAppStores(pool: Pool) {
  await pool.query(CREATE_TABLE);

  const client = (store: StoreName): StoreClient => ({
    async lookUp(token) {
      const { rows } = await pool.query<Subscription>(
        `${SELECT} AND id::text = $2`,
        [store, token],
      );
      return rows.at(0);
    },
  });

  async function read(
    store: StoreName,
    name: string,
  ): Promise<StoreEntitlement> {
    const { rows } = await pool.query<Subscription>(`${SELECT} AND name = $2`, [
      store,
      name,
    ]);
    const found = rows.at(0);
    return {
      productId: YEARLY_PRODUCT_ID,
      active: found?.active ?? false,
      expiresAt: found?.expiresAt?.toISOString(),
      proof: found && { store, token: found.id },
    };
  }

  const routes = Router();

  routes.get('/stores/:store/:name', async (request, response) => {
    const { store, name } = parseInput(accountSchema, request.params);
    response.json(await read(store, name));
  });

  routes.post('/stores/:store/:name/buy', async (request, response) => {
    const { store, name } = parseInput(accountSchema, request.params);
    const { uid } = parseInput(z.object({ uid: z.uuid() }), request.body);
    // Like the real stores, it sells nothing to someone who still subscribes.
    await pool.query(
      `INSERT INTO dev_subscriptions AS held (store, name, buyer_uid, expires_at)
       VALUES ($1, $2, $3, now() + interval '1 year')
       ON CONFLICT (store, name) DO UPDATE
       SET buyer_uid = $3, expires_at = excluded.expires_at, refunded = false
       WHERE held.refunded OR held.expires_at <= now()`,
      [store, name, uid],
    );
    response.json(await read(store, name));
  });

  routes.post('/stores/:store/:name/:event', async (request, response) => {
    const { store, name } = parseInput(accountSchema, request.params);
    const event = parseInput(eventSchema, request.params.event);
    await pool.query(
      `UPDATE dev_subscriptions SET ${EVENTS[event]} WHERE store = $1 AND name = $2`,
      [store, name],
    );
    response.json(await read(store, name));
  });

  return {
    clients: { apple: client('apple'), google: client('google') },
    routes,
  };
}
