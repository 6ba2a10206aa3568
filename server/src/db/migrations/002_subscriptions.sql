-- What an account bought. The row outlives its expiry, which is how a trial is offered only once.
CREATE TABLE entitlements (
  user_id UUID PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  plan TEXT NOT NULL CHECK (plan IN ('individual_month', 'individual_year', 'family_month', 'family_year')),
  trial BOOLEAN NOT NULL,
  expires_at TIMESTAMPTZ NOT NULL,
  receipt_hash BYTEA NOT NULL
);

CREATE TABLE family_members (
  user_id UUID PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  payer_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at TIMESTAMPTZ NOT NULL,
  CHECK (user_id <> payer_id)
);
-- Listing and counting a family.
CREATE INDEX family_members_by_payer ON family_members (payer_id);

CREATE TABLE family_codes (
  code_hash BYTEA PRIMARY KEY,
  payer_id UUID NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A used code stays until it expires, so that its user may safely send it again.
  used BOOLEAN NOT NULL DEFAULT false,
  expires_at TIMESTAMPTZ NOT NULL
);
-- Deleting an account, and clearing a payer's expired codes.
CREATE INDEX family_codes_by_payer ON family_codes (payer_id);
