import {RECORD_TYPES} from '@tallygoose/core';

/** An outbox entry never outlives its record. A local deletion enqueues its tombstone afterwards. */
const DEQUEUE_TRIGGERS = RECORD_TYPES.map(
  type => `
CREATE TRIGGER dequeue_${type} AFTER DELETE ON ${type}s BEGIN
  DELETE FROM outbox WHERE ledger_id = old.ledger_id AND record_type = '${type}' AND id = old.id;
END;`,
).join('');

/** This device's identity, and what it has to tell the server. docs/sync.md describes each table's life cycle. */
export const SYNC_SCHEMA = `
CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  user_id TEXT NOT NULL,
  server_offset_ms INTEGER NOT NULL DEFAULT 0,
  last_synced_at TEXT
) STRICT;

CREATE TABLE ledger_cursors (
  ledger_id TEXT PRIMARY KEY,
  cursor TEXT,
  is_restoring INTEGER NOT NULL DEFAULT 0,
  problem TEXT
) STRICT, WITHOUT ROWID;

CREATE TABLE tombstones (
  ledger_id TEXT NOT NULL,
  record_type TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (ledger_id, record_type, id)
) STRICT, WITHOUT ROWID;

-- One entry per record with unsent changes. Each write gives the entry a new revision.
-- is_restore marks entries, here and in uploads, that a reset enqueued rather than the user.
CREATE TABLE outbox (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  ledger_id TEXT NOT NULL,
  record_type TEXT NOT NULL,
  id TEXT NOT NULL,
  priority INTEGER NOT NULL,
  is_restore INTEGER NOT NULL DEFAULT 0,
  UNIQUE (ledger_id, record_type, id)
) STRICT;
CREATE INDEX outbox_by_priority ON outbox (ledger_id, priority);
${DEQUEUE_TRIGGERS}

-- Attachments whose bytes the server has not confirmed.
CREATE TABLE uploads (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  is_restore INTEGER NOT NULL DEFAULT 0,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  due_time INTEGER NOT NULL DEFAULT 0,
  exceeded_quota_bytes INTEGER,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX uploads_by_due_time ON uploads (due_time);

CREATE TRIGGER dequeue_upload AFTER DELETE ON attachments BEGIN
  DELETE FROM uploads WHERE ledger_id = old.ledger_id AND id = old.id;
END;

-- Expenses that were ever written on this device. A restored backup can turn such a write into unsent work again.
CREATE TABLE edited_expenses (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT, WITHOUT ROWID;

-- The contents of both queues by expense. is_own is false for another member's work that a reset enqueued.
CREATE VIEW pending_writes (ledger_id, expense_id, record_type, id, is_restore, is_own) AS
  SELECT ledger_id, id, 'expense', id, is_restore, (ledger_id, id) IN edited_expenses
  FROM expenses JOIN outbox USING (ledger_id, id) WHERE record_type = 'expense'
  UNION ALL
  SELECT ledger_id, expense_id, 'attachment', id, is_restore, NOT is_restore
  FROM attachments CROSS JOIN outbox USING (ledger_id, id) WHERE record_type = 'attachment'
  UNION ALL
  SELECT ledger_id, expense_id, 'attachment', id, is_restore, created_by = (SELECT user_id FROM profile)
  FROM attachments CROSS JOIN uploads USING (ledger_id, id)
  UNION ALL
  SELECT ledger_id, expense_id, 'comment', id, is_restore, created_by = (SELECT user_id FROM profile)
  FROM comments CROSS JOIN outbox USING (ledger_id, id) WHERE record_type = 'comment';

-- The Unsent changes list. Its rows outlive their ledger.
CREATE TABLE unsent_expenses (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  ledger_name TEXT NOT NULL,
  reason TEXT NOT NULL,
  expense TEXT NOT NULL,
  comments TEXT NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX unsent_expenses_by_creation ON unsent_expenses (created_at, id);

-- A row keeps the attachment's files on the device, at their original path.
CREATE TABLE unsent_attachments (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  expense_id TEXT NOT NULL,
  attachment TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX unsent_attachments_by_expense ON unsent_attachments (ledger_id, expense_id);

CREATE TRIGGER delete_unsent_attachments AFTER DELETE ON unsent_expenses BEGIN
  DELETE FROM unsent_attachments WHERE ledger_id = old.ledger_id AND expense_id = old.id;
END;
`;
