import { Router } from 'express';
import { codeRequestSchema, signInSchema } from '../../src/api/schemas';
import { openAccount } from '../accounts/accounts';
import { proveCode, sendCode } from '../accounts/emailCodes';
import { proveIdentity } from '../accounts/identityTokens';
import { openSession, revokeSession } from '../accounts/sessions';
import type { Context } from '../context';
import { bearerToken, networkOf } from '../http/caller';
import { jsonBody, parseInput } from '../http/input';

export function authRoutes(context: Context) {
  const { pool, mailer, identityKeys, appleGrants, spend } = context;
  const routes = Router();

  routes.post('/auth/code', jsonBody, async (request, response) => {
    const { email, language } = parseInput(codeRequestSchema, request.body);
    await spend('codesPerNetwork', networkOf(request));
    await spend('codesPerEmailHourly', email);
    await spend('codesPerEmailDaily', email);
    response.status(201).json(await sendCode(pool, mailer, email, language));
  });

  routes.post('/auth/session', jsonBody, async (request, response) => {
    const proof = parseInput(signInSchema, request.body);
    await spend('signInsPerNetwork', networkOf(request));
    const subject =
      proof.provider === 'email'
        ? await proveCode(pool, proof)
        : await proveIdentity(pool, identityKeys, proof);
    const uid = await openAccount(pool, { provider: proof.provider, subject });
    if (proof.provider === 'apple' && proof.authorizationCode) {
      await appleGrants?.keep(uid, proof.authorizationCode);
    }
    response.status(201).json(await openSession(pool, uid));
  });

  routes.delete('/auth/session', async (request, response) => {
    await revokeSession(pool, bearerToken(request));
    response.status(204).end();
  });

  return routes;
}
