import { Router } from 'express';
import { generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import { PROVIDERS } from '../../server/accounts/identityTokens';
import { parseInput } from '../../server/http/input';
import { randomToken, sha256 } from '../../server/secrets';
import type { IdentityToken } from '../../src/services/PlatformSignIn';

const AUDIENCE = 'com.tidykin.development';
const TOKEN_LIFE_SECONDS = 600;

const requestSchema = z.object({
  provider: z.enum(['apple', 'google']),
  login: z.string().min(1).max(200),
});

/** Signs tokens shaped like Apple's and Google's, with a key that lives only in memory. */
export async function createTokenIssuer() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const trust = { keys: () => publicKey, audiences: [AUDIENCE] };

  async function issue(
    provider: IdentityToken['provider'],
    login: string,
    claims: JWTPayload = {},
  ): Promise<IdentityToken> {
    const nonce = randomToken();
    const idToken = await new SignJWT({
      iss: PROVIDERS[provider].issuers[0],
      aud: AUDIENCE,
      sub: login,
      jti: randomToken(),
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFE_SECONDS,
      nonce: provider === 'apple' ? sha256(nonce).toString('hex') : undefined,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);
    return provider === 'apple'
      ? { provider, idToken, nonce }
      : { provider, idToken };
  }

  return {
    identityKeys: { apple: trust, google: trust },
    issue,
    routes: Router().post('/tokens', async (request, response) => {
      const { provider, login } = parseInput(requestSchema, request.body);
      response.json(await issue(provider, login));
    }),
  };
}
