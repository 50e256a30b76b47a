function updateCoverage(ledgerId: string, expenseId: string): string {
  const hasReceipt = `EXISTS (
    SELECT 1 FROM attachments WHERE ledger_id = ${ledgerId} AND expense_id = ${expenseId} AND kind != 'screenshot')`;
  return `
    UPDATE expenses SET has_receipt = NOT has_receipt
    WHERE ledger_id = ${ledgerId} AND id = ${expenseId} AND has_receipt != ${hasReceipt};`;
}

/** Only these triggers write `expenses.has_receipt`, with which the Reimbursement list and its totals read one index. */
export const CLAIMS_SCHEMA = `
CREATE INDEX expenses_by_coverage ON expenses (
  ledger_id, status, has_receipt, local_date, occurred_at, id, created_by, cny_amount, settled_cny_amount
) WHERE status IS NOT NULL;

CREATE TRIGGER cover_inserted_expense AFTER INSERT ON expenses
BEGIN ${updateCoverage('new.ledger_id', 'new.id')} END;
CREATE TRIGGER cover_inserted_attachment AFTER INSERT ON attachments
BEGIN ${updateCoverage('new.ledger_id', 'new.expense_id')} END;
CREATE TRIGGER cover_updated_attachment AFTER UPDATE ON attachments
BEGIN ${updateCoverage('new.ledger_id', 'new.expense_id')} END;
CREATE TRIGGER cover_deleted_attachment AFTER DELETE ON attachments
BEGIN ${updateCoverage('old.ledger_id', 'old.expense_id')} END;

-- Not in the device's settings, so that it leaves the device with its account.
CREATE TABLE claim_details (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  claimant TEXT NOT NULL,
  department TEXT NOT NULL,
  purpose TEXT NOT NULL,
  locale TEXT
) STRICT;
`;
