const SORT_KEY = 'ledger_id, local_date, occurred_at, id';

const selectReceiptText = (ledgerId: string, expenseId: string) => `(
  SELECT ifnull(group_concat(search_text, ' '), '') FROM attachments
  WHERE ledger_id = ${ledgerId} AND expense_id = ${expenseId})`;

const INSERT_NEW_ENTRIES = `
  INSERT INTO expense_tags
  SELECT DISTINCT new.ledger_id, value, new.local_date, new.occurred_at, new.id FROM json_each(new.tags);
  INSERT INTO expense_search VALUES (
    new.ledger_id, new.local_date, new.occurred_at, new.id, new.kind, new.status, new.category, new.amount,
    new.currency, new.cny_amount, new.created_by, new.tags, new.search_text,
    ${selectReceiptText('new.ledger_id', 'new.id')});`;

const IS_OLD_ENTRY = `(${SORT_KEY}) = (old.ledger_id, old.local_date, old.occurred_at, old.id)`;

const DELETE_OLD_ENTRIES = `
  DELETE FROM expense_tags WHERE tag IN (SELECT value FROM json_each(old.tags)) AND ${IS_OLD_ENTRY};
  DELETE FROM expense_search WHERE ${IS_OLD_ENTRY};`;

const updateReceiptText = (attachment: 'old' | 'new') => `
  UPDATE expense_search SET receipt_text = ${selectReceiptText(`${attachment}.ledger_id`, `${attachment}.expense_id`)}
  WHERE (${SORT_KEY}) = (
    SELECT ${SORT_KEY} FROM expenses WHERE ledger_id = ${attachment}.ledger_id AND id = ${attachment}.expense_id);`;

/** Indexes that `CREATE INDEX` cannot express: tables in the timeline's order, which only triggers write. */
export const EXPENSE_INDEXES_SCHEMA = `
CREATE TABLE expense_tags (
  ledger_id TEXT NOT NULL,
  tag TEXT NOT NULL,
  local_date TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (ledger_id, tag, local_date, occurred_at, id)
) STRICT, WITHOUT ROWID;

-- All that a search compares, so that it is one sequential scan.
CREATE TABLE expense_search (
  ledger_id TEXT NOT NULL,
  local_date TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  id TEXT NOT NULL,
  kind TEXT NOT NULL,
  status TEXT,
  category TEXT NOT NULL,
  amount INTEGER NOT NULL,
  currency TEXT NOT NULL,
  cny_amount INTEGER NOT NULL,
  created_by TEXT NOT NULL,
  tags TEXT NOT NULL,
  search_text TEXT NOT NULL,
  receipt_text TEXT NOT NULL,
  PRIMARY KEY (${SORT_KEY})
) STRICT, WITHOUT ROWID;

CREATE TRIGGER index_inserted_expense AFTER INSERT ON expenses BEGIN ${INSERT_NEW_ENTRIES} END;
-- has_receipt changes alone, in a trigger that can run before index_inserted_expense.
CREATE TRIGGER index_updated_expense AFTER UPDATE ON expenses WHEN new.has_receipt = old.has_receipt
BEGIN ${DELETE_OLD_ENTRIES} ${INSERT_NEW_ENTRIES} END;
CREATE TRIGGER index_deleted_expense AFTER DELETE ON expenses BEGIN ${DELETE_OLD_ENTRIES} END;

CREATE TRIGGER index_inserted_attachment AFTER INSERT ON attachments BEGIN ${updateReceiptText('new')} END;
CREATE TRIGGER index_updated_attachment AFTER UPDATE ON attachments BEGIN ${updateReceiptText('new')} END;
CREATE TRIGGER index_deleted_attachment AFTER DELETE ON attachments BEGIN ${updateReceiptText('old')} END;
`;
