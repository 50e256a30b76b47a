/** This device's identity, and what it has to tell the server. */
export const SYNC_SCHEMA = `
CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  user_id TEXT NOT NULL
) STRICT;

CREATE TABLE tombstones (
  ledger_id TEXT NOT NULL,
  record_type TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (ledger_id, record_type, id)
) STRICT, WITHOUT ROWID;

-- One entry per record with unsent changes. Each write gives the entry a new revision.
CREATE TABLE outbox (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  ledger_id TEXT NOT NULL,
  record_type TEXT NOT NULL,
  id TEXT NOT NULL,
  UNIQUE (ledger_id, record_type, id)
) STRICT;
`;
