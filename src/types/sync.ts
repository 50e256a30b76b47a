import type {Expense, Instant, RecordKey} from '@tallygoose/core';
import type {DraftAttachment, RecognitionJob} from './attachment';
import type {Draft, Message} from './draft';

export type SyncProblem =
  | 'offline'
  /** No answer, a server error, a rate limit, or an answer from something other than our server. */
  | 'unreachable'
  | 'needs_sign_in'
  | 'needs_update'
  /** Storing the server's answer failed, as it does on a full disk. */
  | 'storage_failed';

export interface SyncProgress {
  completedCount: number;
  /** An upper bound that each round refines. */
  totalCount: number;
}

export interface SyncStatus {
  isSyncing: boolean;
  /** Set only while a sync has more than one request's worth of records left. */
  progress: SyncProgress | null;
  lastSyncedAt: Instant | null;
  /** Why the last attempt failed. It is cleared by the next success. */
  problem: SyncProblem | null;
}

/** Why the server accepts no record of a ledger, or for `storage_limit`, none of its receipts. */
export type LedgerProblem = 'unavailable' | 'ledger_limit' | 'storage_limit';

/** What the server does not have yet. */
export interface SyncBacklog {
  changeCount: number;
  uploadCount: number;
  unsentChangeCount: number;
  /** `quotaBytes` is 0 unless the problem is `storage_limit`. */
  ledgerProblems: {
    ledgerId: string;
    problem: LedgerProblem;
    quotaBytes: number;
  }[];
}

/** What turning on sync uploads. */
export interface DataInventory {
  ledgerCount: number;
  expenseCount: number;
  attachmentCount: number;
  attachmentByteCount: number;
}

export type UnsentReason =
  /** The user's role no longer allows the change. */
  | 'forbidden'
  | 'revoked'
  | 'ledger_deleted'
  | 'expense_deleted'
  | 'attachment_limit'
  | 'push_quota'
  | 'invalid'
  /** A restored backup lacks this version, and the user's role may not push it. It resolves when another member does. */
  | 'restored';

export interface UnsentDraft extends Draft {
  type: 'draft';
  sourceMessage?: Message;
  /** Those of the draft's attachments that had not been read. */
  recognitionJobs: RecognitionJob[];
}

/** What was typed in the composer of a ledger's Chat, or of an expense's comments. */
export interface UnsentText {
  type: 'text';
  text: string;
  /** Set for a comment. */
  commentedExpense?: Pick<Expense, 'merchant' | 'category'>;
}

/** An expense as this device had it when the server refused it or its ledger was removed. The key is the expense's. */
export interface UnsentExpense extends RecordKey {
  ledgerName: string;
  reason: UnsentReason;
  expense: Expense | UnsentDraft | UnsentText;
  /** The bodies of the user's own comments on the expense. */
  comments: string[];
  createdAt: Instant;
}

export interface UnsentChange extends UnsentExpense {
  /** Only those whose files are on this device. */
  attachments: DraftAttachment[];
}

export type UnsentChangeCursor = Pick<UnsentExpense, 'createdAt' | 'id'>;

export type UnsentChangeSelection = RecordKey | 'all';
