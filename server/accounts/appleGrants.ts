import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';

export const APPLE_ID_URL = 'https://appleid.apple.com';

/** The user waits meanwhile. */
const TIMEOUT_MS = 4000;

/** This app, as the Sign in with Apple REST API knows it. */
export interface AppleClient {
  url: string;
  clientId: string;
  teamId: string;
  keyId: string;
  key: KeyObject;
}

const tokensSchema = z.object({ refresh_token: z.string() });
const refusalSchema = z.object({ error: z.string() });

async function callApple(
  apple: AppleClient,
  route: string,
  fields: Record<string, string>,
) {
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(apple.clientId)
    .setAudience(APPLE_ID_URL)
    .setIssuedAt()
    .setExpirationTime('1 hour')
    .sign(apple.key);
  const response = await fetch(apple.url + route, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: apple.clientId,
      client_secret: clientSecret,
      ...fields,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  // A revocation's answer has no body, and an outage's is not JSON.
  const answer: unknown = await response.json().catch(() => undefined);
  if (response.ok) return answer;
  throw Object.assign(new Error('Apple refused the request.'), {
    status: response.status,
    code: refusalSchema.safeParse(answer).data?.error,
  });
}

/**
 * The App Store requires that deleting an account revokes its Sign in with Apple
 * grant. Failures are only logged: Apple may stop neither a sign-in nor a delete.
 */
export const createAppleGrants = (
  pool: Pool,
  apple: AppleClient,
  log: Logger,
) => ({
  /** The code lasts five minutes, so it is traded now for a token that lasts. */
  async keep(uid: string, code: string): Promise<void> {
    try {
      const answer = await callApple(apple, '/auth/token', {
        grant_type: 'authorization_code',
        code,
      });
      await pool.query(
        `UPDATE identities SET refresh_token = $2
         WHERE uid = $1 AND provider = 'apple'`,
        [uid, tokensSchema.parse(answer).refresh_token],
      );
    } catch (err) {
      log.warn({ err }, 'Apple grant not kept');
    }
  },

  async revoke(uid: string): Promise<void> {
    const { rows } = await pool.query<{ token: string }>(
      `SELECT refresh_token AS token FROM identities
       WHERE uid = $1 AND refresh_token IS NOT NULL`,
      [uid],
    );
    for (const { token } of rows) {
      await callApple(apple, '/auth/revoke', {
        token,
        token_type_hint: 'refresh_token',
      }).catch(err => log.warn({ err }, 'Apple grant not revoked'));
    }
  },
});
