import {CLAIMS_SCHEMA} from './claims';
import {EXPENSE_INDEXES_SCHEMA} from './expenseIndexes';

/** The synced records, and the local tables that follow them. There are no foreign keys, because a child can arrive before its parent. */
export const RECORDS_SCHEMA = `
CREATE TABLE ledgers (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL CHECK (id = ledger_id),
  name TEXT NOT NULL,
  owner_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  timestamps TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;

CREATE TABLE participants (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  display_name TEXT NOT NULL,
  role TEXT NOT NULL,
  is_active INTEGER NOT NULL,
  joined_at TEXT NOT NULL,
  timestamps TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;

CREATE TABLE expenses (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  amount INTEGER NOT NULL,
  currency TEXT NOT NULL,
  rate_to_cny TEXT NOT NULL,
  rate_date TEXT NOT NULL,
  cny_amount INTEGER NOT NULL,
  settled_cny_amount INTEGER,
  kind TEXT NOT NULL,
  status TEXT,
  occurred_at TEXT NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  merchant TEXT NOT NULL,
  category TEXT NOT NULL,
  note TEXT NOT NULL,
  tags TEXT NOT NULL,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  timestamps TEXT NOT NULL,
  search_text TEXT NOT NULL,
  has_receipt INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (ledger_id, id)
) STRICT;
-- Orders the timeline, and covers every total.
CREATE INDEX expenses_by_date ON expenses (ledger_id, local_date, occurred_at, id, kind, status, category, cny_amount);
CREATE INDEX expenses_by_status ON expenses (ledger_id, status, local_date, occurred_at, id, kind, category, cny_amount)
  WHERE status IS NOT NULL;
CREATE INDEX expenses_by_creation ON expenses (ledger_id, created_at, id);
CREATE INDEX expenses_by_merchant ON expenses (merchant COLLATE NOCASE, created_at);

CREATE TABLE attachments (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  expense_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  mime_type TEXT NOT NULL,
  byte_size INTEGER NOT NULL,
  page_count INTEGER NOT NULL,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  timestamps TEXT NOT NULL,
  ocr_text TEXT NOT NULL,
  search_text TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX attachments_by_expense ON attachments (ledger_id, expense_id, kind);

CREATE TABLE comments (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  expense_id TEXT NOT NULL,
  parent_id TEXT,
  body TEXT NOT NULL,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  timestamps TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX comments_by_expense ON comments (ledger_id, expense_id, created_at);

CREATE TABLE likes (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  expense_id TEXT NOT NULL,
  is_liked INTEGER NOT NULL,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  timestamps TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX likes_by_expense ON likes (ledger_id, expense_id);

CREATE TABLE comment_drafts (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  parent_id TEXT,
  body TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;

CREATE TRIGGER delete_comment_draft AFTER DELETE ON expenses BEGIN
  DELETE FROM comment_drafts WHERE ledger_id = old.ledger_id AND id = old.id;
END;
${EXPENSE_INDEXES_SCHEMA}${CLAIMS_SCHEMA}`;
