CREATE TABLE accounts (
  -- Derived from the provider's subject, which is not stored.
  id uuid PRIMARY KEY,
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  display_name text NOT NULL DEFAULT '',
  -- Used only to revoke Sign in with Apple when the account is deleted.
  apple_refresh_token text
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_by_account ON sessions (account_id);

CREATE TABLE nonces (
  nonce_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE INDEX nonces_by_expiry ON nonces (expires_at);
