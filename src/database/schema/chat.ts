/** A row in any of these tables keeps the files of the attachment `(ledger_id, id)` on the device. */
export const FILE_OWNER_TABLE_NAMES = [
  'attachments',
  'draft_attachments',
  'unsent_attachments',
];

const RELEASE_TRIGGERS = FILE_OWNER_TABLE_NAMES.map(
  tableName => `
CREATE TRIGGER release_${tableName}_files AFTER DELETE ON ${tableName} BEGIN
  INSERT OR IGNORE INTO file_deletions VALUES (old.ledger_id, old.id);
END;`,
).join('');

/** Chat data, which never leaves the device. */
export const CHAT_SCHEMA = `
CREATE TABLE messages (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  text TEXT NOT NULL,
  rejections TEXT NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX messages_by_creation ON messages (ledger_id, created_at, id);

CREATE TABLE drafts (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  source_message_id TEXT,
  amount INTEGER,
  currency TEXT,
  kind TEXT,
  occurred_at TEXT NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  merchant TEXT NOT NULL,
  category TEXT NOT NULL,
  note TEXT NOT NULL,
  tags TEXT NOT NULL,
  flagged_fields TEXT NOT NULL,
  edited_fields TEXT NOT NULL,
  recognition_status TEXT,
  created_at TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX drafts_by_creation ON drafts (ledger_id, created_at, id);

CREATE TABLE draft_attachments (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  expense_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  mime_type TEXT NOT NULL,
  byte_size INTEGER NOT NULL,
  page_count INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  ocr_text TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX draft_attachments_by_draft ON draft_attachments (ledger_id, expense_id);

CREATE TRIGGER delete_draft_attachments AFTER DELETE ON drafts BEGIN
  DELETE FROM draft_attachments WHERE ledger_id = old.ledger_id AND expense_id = old.id;
END;

-- Attachments whose text has not been read yet.
CREATE TABLE recognition_jobs (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  message_context TEXT NOT NULL,
  attempt_count INTEGER NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;

-- A draft stops waiting when the attachment that was to fill it is removed.
CREATE TRIGGER end_draft_recognition AFTER DELETE ON draft_attachments
WHEN EXISTS (SELECT 1 FROM recognition_jobs WHERE ledger_id = old.ledger_id AND id = old.id AND message_context != 'null')
BEGIN
  UPDATE drafts SET recognition_status = NULL WHERE ledger_id = old.ledger_id AND id = old.expense_id;
END;

-- Attachments whose files are to be deleted unless a row still refers to them.
CREATE TABLE file_deletions (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT, WITHOUT ROWID;
${RELEASE_TRIGGERS}

-- Incoming shares that have been imported, whether or not the platform's queue has dropped them yet.
CREATE TABLE imported_shares (
  id TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;

CREATE TABLE composer_texts (
  ledger_id TEXT PRIMARY KEY,
  text TEXT NOT NULL
) STRICT;

CREATE TABLE pinned_tags (
  ledger_id TEXT PRIMARY KEY,
  tag TEXT
) STRICT;

CREATE TRIGGER delete_ledger_chat AFTER DELETE ON ledgers BEGIN
  DELETE FROM messages WHERE ledger_id = old.id;
  DELETE FROM drafts WHERE ledger_id = old.id;
  DELETE FROM composer_texts WHERE ledger_id = old.id;
  DELETE FROM pinned_tags WHERE ledger_id = old.id;
END;
`;
