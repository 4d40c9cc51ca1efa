import { createHmac, randomInt } from 'node:crypto';
import type { Pool } from 'pg';
import {
  CODE_LENGTH,
  type Challenge,
  type CodeProof,
} from '../../src/api/schemas';
import { codeMessage } from '../mail/codeMessage';
import type { Mailer } from '../mail/mailer';
import { Refusal } from '../refusal';
import { randomToken, sha256 } from '../secrets';

/** The message in mail/codeMessage.ts states it too. */
const CODE_LIFE = "interval '10 minutes'";
const TRIES = 5;

// Keyed with the challenge, which the database lacks: a plain hash of six
// digits could be reversed at once.
const hashCode = ({ challenge, code }: CodeProof) =>
  createHmac('sha256', challenge).update(code).digest();

export async function sendCode(
  pool: Pool,
  mailer: Mailer,
  email: string,
  language: string,
): Promise<Challenge> {
  const challenge = randomToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { rows } = await pool.query<{ expires_at: Date }>(
    `INSERT INTO email_codes (challenge_hash, email, code_hash, tries_left, expires_at)
     VALUES ($1, $2, $3, $4, now() + ${CODE_LIFE})
     RETURNING expires_at`,
    [sha256(challenge), email, hashCode({ challenge, code }), TRIES],
  );
  await mailer
    .send({ to: email, ...codeMessage(language, code) })
    .catch(cause => {
      throw new Refusal('unavailable', 'The code could not be sent.', {
        cause,
      });
    });
  return { challenge, expiresAt: rows[0].expires_at.toISOString() };
}

/** Uses up a try, or the code itself when it is right, and gives the proved address. */
export async function proveCode(pool: Pool, proof: CodeProof): Promise<string> {
  const { rows } = await pool.query<{ email: string; correct: boolean }>(
    `UPDATE email_codes
     SET tries_left = CASE WHEN code_hash = $2 THEN 0 ELSE tries_left - 1 END
     WHERE challenge_hash = $1 AND tries_left > 0 AND expires_at > now()
     RETURNING email, code_hash = $2 AS correct`,
    [sha256(proof.challenge), hashCode(proof)],
  );
  const [attempt] = rows;
  if (!attempt) throw new Refusal('codeExpired', 'Ask for a new code.');
  if (!attempt.correct) throw new Refusal('wrongCode', 'The code is wrong.');
  return attempt.email;
}
