-- The bytes of all record versions that the user has pushed to the ledger. Their sum over a user has a limit.
-- The counter is here rather than in accounts, so that the ledger's lock covers it.
ALTER TABLE memberships ADD COLUMN pushed_bytes bigint NOT NULL DEFAULT 0;
