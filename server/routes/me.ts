import { Router } from 'express';
import {
  codeProofSchema,
  purchaseProofSchema,
  type Me,
} from '../../src/api/schemas';
import { addEmail, deleteAccount, describeAccount } from '../accounts/accounts';
import { proveCode } from '../accounts/emailCodes';
import type { Context } from '../context';
import { authenticate } from '../http/caller';
import { jsonBody, parseInput } from '../http/input';

export function meRoutes(context: Context) {
  const { pool, appleGrants, backups, entitlements, spend } = context;
  const routes = Router();

  const describe = async (uid: string): Promise<Me> => ({
    ...(await describeAccount(pool, uid)),
    entitlement: await entitlements.read(uid),
  });

  routes.get('/me', async (request, response) => {
    response.json(await describe(await authenticate(context, request)));
  });

  routes.post('/me/emails', jsonBody, async (request, response) => {
    const uid = await authenticate(context, request);
    const proof = parseInput(codeProofSchema, request.body);
    await addEmail(pool, backups, uid, await proveCode(pool, proof));
    response.json(await describe(uid));
  });

  routes.post('/me/purchases', jsonBody, async (request, response) => {
    const uid = await authenticate(context, request);
    const { store, token } = parseInput(purchaseProofSchema, request.body);
    await spend('purchasesPerAccount', uid);
    await entitlements.claim(uid, store, token);
    response.json(await entitlements.read(uid));
  });

  routes.delete('/me/data', async (request, response) => {
    await backups.removeAll(await authenticate(context, request));
    response.status(204).end();
  });

  routes.delete('/me', async (request, response) => {
    const uid = await authenticate(context, request);
    await backups.removeAll(uid);
    await appleGrants?.revoke(uid);
    await deleteAccount(pool, uid);
    response.status(204).end();
  });

  return routes;
}
