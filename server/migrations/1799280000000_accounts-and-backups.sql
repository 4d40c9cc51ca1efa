-- Up Migration

CREATE TABLE accounts (
  uid uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Only ever rises, so a chunk's number never comes to mean other bytes.
  next_chunk bigint NOT NULL DEFAULT 0
);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google', 'email')),
  -- The provider's id for the user, or the e-mail address.
  subject text NOT NULL,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- Apple's, kept only to revoke the grant. It is of no use without our key.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (uid);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (uid);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE email_codes (
  challenge_hash bytea PRIMARY KEY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  tries_left integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE used_identity_tokens (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE purchases (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple's original transaction id, or Play's purchase token.
  id text NOT NULL,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  replaces text,
  active boolean NOT NULL,
  expires_at timestamptz,
  checked_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (store, id)
);
CREATE INDEX ON purchases (uid);
CREATE INDEX ON purchases (replaces) WHERE replaces IS NOT NULL;

-- An account's distinct cards. A very long card is several chunks.
CREATE TABLE chunks (
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  number bigint NOT NULL,
  -- Of the uid and then the body, so that a look-up need not name the uid. For
  -- an account that its statistics lack, the planner would otherwise walk all
  -- of the account's chunks for each card.
  sha256 bytea NOT NULL UNIQUE,
  body bytea NOT NULL,
  PRIMARY KEY (uid, number)
);
-- A long card is mostly photo, which does not compress.
ALTER TABLE chunks ALTER body SET STORAGE EXTERNAL;

CREATE TABLE backups (
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  contact_count integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('manual', 'auto')),
  partial boolean NOT NULL,
  without_notes boolean NOT NULL,
  size_bytes integer NOT NULL,
  sha256 bytea NOT NULL,
  -- The file is these runs of chunk numbers, in this order.
  runs int8range[] NOT NULL,
  PRIMARY KEY (uid, id)
);
CREATE INDEX ON backups (uid, created_at, id);

-- In the shape that rate-limiter-flexible asks for.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
