import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import type { Pool } from 'pg';
import type { SignIn } from '../../src/api/schemas';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';

type IdentityToken = Exclude<SignIn, { provider: 'email' }>;
type Provider = IdentityToken['provider'];

export const PROVIDERS = {
  apple: {
    issuers: ['https://appleid.apple.com'],
    keysUrl: 'https://appleid.apple.com/auth/keys',
  },
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

interface Trust {
  keys: JWTVerifyGetKey;
  audiences: string[];
}

/** Whose signatures count, and for which app. A provider left out is refused. */
export type IdentityKeys = Partial<Record<Provider, Trust>>;

export const publishedKeys = (
  provider: Provider,
  audiences: string[],
): Trust => ({
  keys: createRemoteJWKSet(new URL(PROVIDERS[provider].keysUrl)),
  audiences,
});

const invalid = (message: string, cause?: unknown) =>
  new Refusal('invalidIdentity', message, { cause });

/** Tells keys that cannot be fetched from a token that names no known key. */
const reportingOutages =
  (keys: JWTVerifyGetKey): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await keys(header, token);
    } catch (cause) {
      if (
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw cause;
      }
      throw new Refusal(
        'unavailable',
        'The signing keys could not be fetched.',
        { cause },
      );
    }
  };

/** Accepts a token once, and gives the provider's id for the user. */
export async function proveIdentity(
  pool: Pool,
  identityKeys: IdentityKeys,
  token: IdentityToken,
): Promise<string> {
  const trust = identityKeys[token.provider];
  if (!trust) throw invalid(`Sign-in with ${token.provider} is not set up.`);

  const { payload } = await jwtVerify<{ sub: string; exp: number }>(
    token.idToken,
    reportingOutages(trust.keys),
    {
      algorithms: ['RS256'],
      issuer: PROVIDERS[token.provider].issuers,
      audience: trust.audiences,
      requiredClaims: ['sub', 'exp'],
    },
  ).catch(error => {
    throw error instanceof Refusal
      ? error
      : invalid('The token is not valid.', error);
  });
  if (
    token.provider === 'apple' &&
    payload.nonce !== sha256(token.nonce).toString('hex')
  ) {
    throw invalid('The nonce does not match.');
  }

  // One signature has several spellings in base64, so only the signed part
  // names a token. The extra hour allows for clocks that differ.
  const signedPart = token.idToken.slice(0, token.idToken.lastIndexOf('.'));
  const { rowCount } = await pool.query(
    `INSERT INTO used_identity_tokens (token_hash, expires_at)
     VALUES ($1, to_timestamp($2) + interval '1 hour')
     ON CONFLICT DO NOTHING`,
    [sha256(signedPart), payload.exp],
  );
  if (rowCount === 0) throw invalid('The token was already used.');
  return payload.sub;
}
