-- Made on first start, and shared by every server on this database.
CREATE TABLE secrets (
  name TEXT PRIMARY KEY,
  value BYTEA NOT NULL
);

CREATE TABLE users (
  id UUID PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and lower-case. Null when Apple shared no verified address.
  email TEXT UNIQUE,
  -- Null until the rider picks one.
  display_name TEXT,
  created_at TIMESTAMPTZ NOT NULL
);

CREATE TABLE apple_identities (
  subject TEXT PRIMARY KEY,
  user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Kept only to revoke it when the account is deleted.
  refresh_token TEXT
);
-- Deleting an account.
CREATE INDEX apple_identities_by_user ON apple_identities (user_id);

CREATE TABLE sessions (
  id UUID PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at TIMESTAMPTZ NOT NULL
);
-- Deleting an account, and clearing its lapsed sessions.
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Neither the address nor the code is readable: asking for a code does not make someone a user.
CREATE TABLE sign_in_codes (
  email_hash BYTEA PRIMARY KEY,
  code_hash BYTEA NOT NULL,
  tries INTEGER NOT NULL DEFAULT 0,
  sent_at TIMESTAMPTZ NOT NULL
);
-- Clearing expired codes.
CREATE INDEX sign_in_codes_by_age ON sign_in_codes (sent_at);

CREATE TABLE apple_nonces (
  nonce TEXT PRIMARY KEY,
  expires_at TIMESTAMPTZ NOT NULL
);
-- Clearing expired nonces.
CREATE INDEX apple_nonces_by_expiry ON apple_nonces (expires_at);
