import type {
  Amount,
  Comment,
  Expense,
  RecordKey,
  ReimbursementStatus,
} from '@tallygoose/core';
import type {WithAttachments} from './attachment';
import type {ExpenseEdit} from './draft';
import type {ExpenseCursor, ExpenseFilter} from './expenseFilter';
import type {Page} from './page';

export interface CommentItem extends Omit<Comment, 'type' | 'timestamps'> {
  /** Null unless this is a reply to a comment that still exists. */
  parentAuthorId: string | null;
}

export type CommentDraft = Pick<Comment, 'parentId' | 'body'>;

export interface Reactions {
  /** User ids, in the order in which they liked the expense. */
  likedBy: string[];
  commentCount: number;
  /** Oldest first. A timeline page holds only the latest ones. */
  comments: CommentItem[];
}

/** An expense with everything that its card and its detail show. */
export type ExpenseEntry = WithAttachments<Expense> & Reactions;

export interface TimelinePage extends Page<ExpenseEntry, ExpenseCursor> {
  /** The total of the last item's whole day, which can continue on the next page. Null on the last page. */
  lastDayTotal: Amount | null;
}

/** The conditions with which another screen opens the Timeline. */
export type TimelineSelection = Pick<
  ExpenseFilter,
  'category' | 'dateRange' | 'kind' | 'status'
>;

/** What the user has chosen in the Timeline's own controls. */
export interface TimelineView {
  /** Null selects every ledger. */
  ledgerId: string | null;
  /** Replaces `ledgerId` with the shared ledgers. */
  isFamily?: boolean;
  tag?: string;
  /** Undefined while the search field is closed. */
  searchText?: string;
}

/** Each resolves with false when the change was not stored. */
export interface ReactionActions {
  setLike(expenseKey: RecordKey, isLiked: boolean): Promise<boolean>;
  addComment(expenseKey: RecordKey, draft: CommentDraft): Promise<boolean>;
  deleteComment(commentKey: RecordKey): Promise<boolean>;
}

export interface ExpenseActions {
  updateExpense(edit: ExpenseEdit): Promise<boolean>;
  changeStatus(status: ReimbursementStatus): Promise<boolean>;
  setSettledAmount(amount: Amount | null): Promise<boolean>;
  deleteExpense(): Promise<boolean>;
}
