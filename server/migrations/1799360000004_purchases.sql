-- A signed receipt stays valid after a refund, so a row is never deleted.
CREATE TABLE purchases (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  -- Apple's originalTransactionId, or Google's purchaseToken.
  id text NOT NULL,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  is_refunded boolean NOT NULL,
  -- When the store stated is_refunded. The latest statement wins.
  stated_at timestamptz NOT NULL,
  -- The quota belongs to the purchase, so that deleting the account does not reset it.
  ai_usage_date date,
  ai_request_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (store, id)
);

CREATE INDEX purchases_by_account ON purchases (account_id);
