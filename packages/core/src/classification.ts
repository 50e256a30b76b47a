/** The kind of an expense, and the reimbursement status that only business expenses have. */

export const EXPENSE_KINDS = ['personal', 'business'] as const;

export type ExpenseKind = (typeof EXPENSE_KINDS)[number];

/** In workflow order. */
export const REIMBURSEMENT_STATUSES = [
  'pending',
  'submitted',
  'reimbursed',
] as const;

export type ReimbursementStatus = (typeof REIMBURSEMENT_STATUSES)[number];

export function getInitialStatus(
  kind: ExpenseKind,
): ReimbursementStatus | null {
  return kind === 'business' ? 'pending' : null;
}

export function getNextStatus(
  status: ReimbursementStatus,
): ReimbursementStatus | null {
  return (
    REIMBURSEMENT_STATUSES[REIMBURSEMENT_STATUSES.indexOf(status) + 1] ?? null
  );
}

/** A status moves one step forward or one step back. */
export function canChangeStatus(
  currentStatus: ReimbursementStatus,
  targetStatus: ReimbursementStatus,
): boolean {
  return (
    getNextStatus(currentStatus) === targetStatus ||
    getNextStatus(targetStatus) === currentStatus
  );
}

/** Business can become Personal only while Pending. */
export function canChangeKind(status: ReimbursementStatus | null): boolean {
  return status === null || status === 'pending';
}
