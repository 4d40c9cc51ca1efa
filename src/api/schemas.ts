import { z } from 'zod';

// What the app and the server say to each other. docs/api.md lists the routes.

export const CODE_LENGTH = 6;
export const MAX_UPLOAD_BYTES = 500 * 1024 * 1024;
export const MAX_UPLOAD_CARDS = 100_000;

export const isTooLarge = (sizeBytes: number, contactCount: number) =>
  sizeBytes > MAX_UPLOAD_BYTES || contactCount > MAX_UPLOAD_CARDS;

/** RFC 5321, 4.5.3.1.3: a path of 256 octets, less its angle brackets. */
const MAX_EMAIL_LENGTH = 254;

const instant = z.iso.datetime({ offset: true });

/** Every refusal, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalidRequest: 400,
  wrongCode: 400,
  /** Too old, used, or out of tries: ask for a new one. */
  codeExpired: 400,
  /** The session is missing, expired or revoked. */
  signedOut: 401,
  invalidIdentity: 401,
  subscriptionRequired: 403,
  notFound: 404,
  /** The address opens another account that is in use. */
  emailTaken: 409,
  /** The subscription belongs to another account. */
  purchaseTaken: 409,
  /** This account has a different file under that id. */
  backupConflict: 409,
  tooLarge: 413,
  unsupportedEncoding: 415,
  notVCard: 422,
  countMismatch: 422,
  invalidPurchase: 422,
  rateLimited: 429,
  internal: 500,
  /** The database, the mail server, Apple or Google did not answer. */
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** In English, for developers. */
  message: z.string(),
  retryAfterSeconds: z.int().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const codeSchema = z.string().trim().length(CODE_LENGTH).regex(/^\d+$/);

/** POST /auth/code. A language that the server lacks gets English. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.string().max(35).default('en'),
});

/** A code works only with its challenge, so only on the phone that asked for it. */
export const challengeSchema = z.object({
  challenge: z.string().min(1).max(100),
  expiresAt: instant,
});
export type Challenge = z.infer<typeof challengeSchema>;

/** POST /me/emails, which answers with `meSchema`. */
export const codeProofSchema = z.object({
  challenge: challengeSchema.shape.challenge,
  code: codeSchema,
});
export type CodeProof = z.infer<typeof codeProofSchema>;

const idToken = z.string().min(1).max(8192);

/** POST /auth/session */
export const signInSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('apple'),
    idToken,
    nonce: z.string().min(1).max(256),
    authorizationCode: z.string().max(2048).optional(),
  }),
  z.object({ provider: z.literal('google'), idToken }),
  codeProofSchema.extend({ provider: z.literal('email') }),
]);
export type SignIn = z.infer<typeof signInSchema>;

/** Later calls carry `Authorization: Bearer <token>`. */
export const sessionSchema = z.object({
  token: z.string(),
  uid: z.uuid(),
  signedInAt: instant,
});
export type Session = z.infer<typeof sessionSchema>;

/** POST /me/purchases, which answers with `entitlementSchema`. */
export const purchaseProofSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('apple'),
    token: z.string().regex(/^\d{1,32}$/),
  }),
  z.object({
    store: z.literal('google'),
    token: z.string().regex(/^\w[\x21-\x7e]{0,2047}$/),
  }),
]);

export const entitlementSchema = z.object({
  active: z.boolean(),
  /** Absent when the account never subscribed. */
  expiresAt: instant.optional(),
  productId: z.string(),
});

/** GET /me */
export const meSchema = z.object({
  uid: z.uuid(),
  /** The ways to sign in that open this account. */
  providers: z.array(z.enum(['apple', 'google', 'email'])),
  emails: z.array(z.string()),
  entitlement: entitlementSchema,
});
export type Me = z.infer<typeof meSchema>;

export const backupIdSchema = z.uuid().toLowerCase();

/** The query string of PUT /backups/{id}, whose body is the .vcf file. */
export const uploadQuerySchema = z.object({
  contactCount: z.string().regex(/^\d+$/).transform(Number),
  createdAt: instant.regex(/^[12]/),
  kind: z.enum(['manual', 'auto']).default('manual'),
  partial: z.stringbool().default(false),
  withoutNotes: z.stringbool().default(false),
});

/** The answer to PUT /backups/{id}: 201, or 200 for a repeat. */
export const cloudBackupSchema = z.object({
  id: backupIdSchema,
  contactCount: z.int(),
  createdAt: instant,
  kind: uploadQuerySchema.shape.kind.unwrap(),
  partial: z.boolean(),
  withoutNotes: z.boolean(),
  sizeBytes: z.int(),
});
export type CloudBackup = z.infer<typeof cloudBackupSchema>;

/** The query string of GET /backups. */
export const listQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.string().max(200).optional(),
});

/** Newest first. `nextCursor` is absent on the last page. */
export const backupPageSchema = z.object({
  backups: z.array(cloudBackupSchema),
  nextCursor: z.string().optional(),
});
export type BackupPage = z.infer<typeof backupPageSchema>;
