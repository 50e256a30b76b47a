/** Chat data, which never leaves the device. */
export const CHAT_SCHEMA = `
CREATE TABLE messages (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX messages_by_creation ON messages (ledger_id, created_at, id);

CREATE TABLE drafts (
  ledger_id TEXT NOT NULL,
  id TEXT NOT NULL,
  source_message_id TEXT NOT NULL,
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
  created_at TEXT NOT NULL,
  PRIMARY KEY (ledger_id, id)
) STRICT;
CREATE INDEX drafts_by_creation ON drafts (ledger_id, created_at, id);

CREATE TABLE pinned_tags (
  ledger_id TEXT PRIMARY KEY,
  tag TEXT
) STRICT;

CREATE TRIGGER delete_ledger_chat AFTER DELETE ON ledgers BEGIN
  DELETE FROM messages WHERE ledger_id = old.id;
  DELETE FROM drafts WHERE ledger_id = old.id;
  DELETE FROM pinned_tags WHERE ledger_id = old.id;
END;
`;
