import type {
  Amount,
  Expense,
  ExpenseKind,
  Instant,
  Rate,
  RecordKey,
} from '@tallygoose/core';
import type {FlaggedField} from '@tallygoose/core/extraction';
import type {ImportRejection} from './attachment';

/** The fields that the user edits, in a draft and in a saved expense. Only a draft can leave some of them null. */
export interface ExpenseFields extends Pick<
  Expense,
  'merchant' | 'occurredAt' | 'utcOffsetMinutes' | 'category' | 'note' | 'tags'
> {
  amount: Amount | null;
  currency: string | null;
  kind: ExpenseKind | null;
}

export interface ExpenseEdit {
  /** Only the fields that the user changed, so that a concurrent edit of another field survives. */
  changes: Partial<ExpenseFields>;
  /** The typed rate of a currency that the RateSet lacks. */
  manualRate?: Rate | null;
}

/** Messages and drafts never leave the device. */
export interface Message extends RecordKey {
  text: string;
  /** Makes the message the app's reply to an import, with empty `text`. */
  rejections: ImportRejection[];
  createdAt: Instant;
}

export interface Draft extends RecordKey, ExpenseFields {
  /** Null for a file that was sent without text. */
  sourceMessageId: string | null;
  flaggedFields: FlaggedField[];
  /** Fields that the user has set. Recognition and AI Boost leave them alone. */
  editedFields: (keyof ExpenseFields)[];
  /** Null for a typed draft, and once the draft's file has been read or the user has stopped that. */
  recognitionStatus: 'pending' | 'unreadable' | null;
  createdAt: Instant;
}

/** Each resolves with false when the change was not stored. */
export interface DraftActions {
  updateDraft(draft: Draft, edit: ExpenseEdit): Promise<boolean>;
  confirmDraft(draft: Draft, edit: ExpenseEdit): Promise<boolean>;
  discardDraft(draft: Draft): Promise<boolean>;
  stopRecognition(draft: Draft): Promise<boolean>;
}
