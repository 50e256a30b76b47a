-- Every write to a ledger locks this row. It outlives the ledger's deletion, as its tombstone.
CREATE TABLE ledgers (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL,
  is_deleted boolean NOT NULL DEFAULT false,
  -- The head: the last version assigned to a record, and the nonce of that commit.
  version bigint NOT NULL DEFAULT 0,
  nonce uuid,
  attachment_bytes bigint NOT NULL DEFAULT 0 CHECK (attachment_bytes >= 0)
);

CREATE INDEX ledgers_by_owner ON ledgers (owner_id);

-- A cursor whose nonce is missing here was issued after the backup that this database was restored from.
CREATE TABLE commits (
  ledger_id uuid NOT NULL REFERENCES ledgers,
  nonce uuid NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (ledger_id, nonce)
);

-- The synced records and tombstones of every type, in their wire format. The other columns are copied from body.
CREATE TABLE records (
  ledger_id uuid NOT NULL REFERENCES ledgers,
  version bigint NOT NULL CHECK (version > 0),
  type text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  expense_id uuid,
  body_bytes integer NOT NULL,
  body jsonb NOT NULL,
  PRIMARY KEY (id, type, ledger_id)
);

-- The planner estimates a ledger that its statistics lack at one row, and would scan all of it to find one record.
-- So only this index starts with ledger_id, and its predicate reserves it for queries that state a version range.
CREATE UNIQUE INDEX records_by_version ON records (ledger_id, version) WHERE version > 0;

CREATE INDEX records_by_expense ON records (expense_id, ledger_id) WHERE expense_id IS NOT NULL;

-- The access that the participant records grant, for lookups by ledger and by user.
CREATE TABLE memberships (
  ledger_id uuid NOT NULL REFERENCES ledgers,
  -- No foreign key: an owner's device can restore a participant whose account a backup lacks.
  user_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
  is_active boolean NOT NULL,
  -- Set by the user's own request. Until then, the ledger is not listed for the account.
  is_confirmed boolean NOT NULL DEFAULT false,
  -- The ledger's version at the user's removal. Invites created before it do not admit the user.
  removal_version bigint,
  PRIMARY KEY (ledger_id, user_id)
);

CREATE INDEX memberships_by_user ON memberships (user_id);

CREATE TABLE attachment_files (
  ledger_id uuid NOT NULL REFERENCES ledgers,
  id uuid NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (ledger_id, id)
);

-- JPEG and PDF data is already compressed.
ALTER TABLE attachment_files ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  ledger_id uuid NOT NULL REFERENCES ledgers,
  token_hash bytea NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('editor', 'viewer')),
  ledger_version bigint NOT NULL,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX invites_by_ledger ON invites (ledger_id);
