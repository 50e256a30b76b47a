import type {Expense, Instant} from '@tallygoose/core';
import type {WithAttachments} from './attachment';
import type {Draft, Message} from './draft';

/** The position of an item in the thread. */
export interface ThreadCursor {
  createdAt: Instant;
  id: string;
}

interface MessageItem extends Message {
  type: 'message';
}

export interface DraftItem extends WithAttachments<Draft> {
  type: 'draft';
  /** An expense of the same ledger with the same amount, currency and day. */
  duplicateExpenseId: string | null;
}

export type ThreadItem = MessageItem | DraftItem | WithAttachments<Expense>;
