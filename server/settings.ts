import { readFileSync } from 'node:fs';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { Environment } from '@apple/app-store-server-library';
import { z } from 'zod';

const text = z.string('must be set');

const listOf = <T>(item: z.ZodType<T, string>) =>
  text
    .transform(list => list.split(',').map(part => part.trim()))
    .pipe(z.array(item));

const fileWith = <T>(what: string, read: (bytes: Buffer) => T) =>
  text.transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`${path} must be a readable file with ${what}`);
      return z.NEVER;
    }
  });

const privateKeyFile = fileWith('a private key', createPrivateKey);

const baseSchema = z.object({
  DATABASE_URL: text.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres://',
  ),
  SMTP_URL: text.regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: text.includes('@', 'must hold an e-mail address'),
  HOST: text.default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

const appleSignInSchema = z.object({
  APPLE_CLIENT_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_KEY_FILE: privateKeyFile,
});

const googleSignInSchema = z.object({ GOOGLE_CLIENT_IDS: listOf(text.min(1)) });

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: text,
  APP_STORE_APP_ID: text.regex(/^\d+$/, 'must be a number').transform(Number),
  APP_STORE_ISSUER_ID: text,
  APP_STORE_KEY_ID: text,
  APP_STORE_KEY_FILE: privateKeyFile.transform(key =>
    String(key.export({ type: 'pkcs8', format: 'pem' })),
  ),
  APP_STORE_ROOT_FILES: listOf(
    fileWith('a certificate', bytes => new X509Certificate(bytes).raw),
  ),
  // The library's other two environments skip signature checks.
  APP_STORE_ENVIRONMENTS: listOf(
    z.enum([Environment.PRODUCTION, Environment.SANDBOX]),
  ).default([Environment.PRODUCTION]),
});

const playSchema = z.object({
  PLAY_PACKAGE_NAME: text.regex(/^[\w.]+$/, 'must be an application id'),
  PLAY_KEY_FILE: fileWith("a service account's JSON key", bytes =>
    z
      .object({ client_email: text, private_key: text })
      .parse(JSON.parse(String(bytes))),
  ),
});

/** Names every faulty setting at once, and never repeats a secret. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  // A group is off while none of it is set, and must be whole otherwise.
  const ifBegun = (group: z.ZodObject) =>
    Object.keys(group.shape).some(name => name in given) ? given : undefined;

  const result = z
    .object({
      base: baseSchema,
      appleSignIn: appleSignInSchema.optional(),
      googleSignIn: googleSignInSchema.optional(),
      appStore: appStoreSchema.optional(),
      play: playSchema.optional(),
    })
    .safeParse({
      base: given,
      appleSignIn: ifBegun(appleSignInSchema),
      googleSignIn: ifBegun(googleSignInSchema),
      appStore: ifBegun(appStoreSchema),
      play: ifBegun(playSchema),
    });
  if (result.success) return result.data;

  const faults = result.error.issues.map(
    ({ path, message }) => `  ${String(path[1])}: ${message}`,
  );
  throw new Error(
    ['Check these settings (see docs/server.md):', ...faults].join('\n'),
  );
}

export type Settings = ReturnType<typeof readSettings>;
