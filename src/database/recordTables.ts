import {
  type Attachment,
  type Comment,
  type Expense,
  isBuiltInTag,
  type Ledger,
  type Like,
  type LiveRecord,
  type Participant,
  type RecordType,
} from '@tallygoose/core';
import {getExpenseDate} from '../utils/getExpenseDate';
import {createSearchText} from './searchText';
import {defineTable, type Table} from './table';

const AUTHORED_RECORD_FIELDS = {
  createdBy: 'plain',
  createdAt: 'plain',
  timestamps: 'json',
} as const;

/** The columns that drafts and expenses share. */
export const EDITABLE_FIELDS = {
  amount: 'amount',
  currency: 'plain',
  kind: 'plain',
  occurredAt: 'plain',
  utcOffsetMinutes: 'plain',
  merchant: 'plain',
  category: 'plain',
  note: 'plain',
  tags: 'json',
} as const;

export const LOCAL_DATE_COLUMN = {local_date: getExpenseDate};

export const ledgerTable = defineTable<Ledger>({
  name: 'ledgers',
  type: 'ledger',
  fields: {
    name: 'plain',
    ownerId: 'plain',
    createdAt: 'plain',
    timestamps: 'json',
  },
});

export const participantTable = defineTable<Participant>({
  name: 'participants',
  type: 'participant',
  fields: {
    displayName: 'plain',
    role: 'plain',
    isActive: 'boolean',
    joinedAt: 'plain',
    timestamps: 'json',
  },
});

export const expenseTable = defineTable<Expense>({
  name: 'expenses',
  type: 'expense',
  fields: {
    ...EDITABLE_FIELDS,
    rateToCny: 'plain',
    rateDate: 'plain',
    cnyAmount: 'amount',
    settledCnyAmount: 'amount',
    status: 'plain',
    ...AUTHORED_RECORD_FIELDS,
  },
  derivedColumns: {
    ...LOCAL_DATE_COLUMN,
    search_text: ({merchant, note, tags}) =>
      createSearchText(
        merchant,
        note,
        ...tags.filter(tag => !isBuiltInTag(tag)),
      ),
  },
});

export const attachmentTable = defineTable<Attachment>({
  name: 'attachments',
  type: 'attachment',
  fields: {
    expenseId: 'plain',
    kind: 'plain',
    mimeType: 'plain',
    byteSize: 'plain',
    pageCount: 'plain',
    ocrText: 'plain',
    ...AUTHORED_RECORD_FIELDS,
  },
  derivedColumns: {search_text: ({ocrText}) => createSearchText(ocrText)},
});

export const commentTable = defineTable<Comment>({
  name: 'comments',
  type: 'comment',
  fields: {
    expenseId: 'plain',
    parentId: 'plain',
    body: 'plain',
    ...AUTHORED_RECORD_FIELDS,
  },
});

export const likeTable = defineTable<Like>({
  name: 'likes',
  type: 'like',
  fields: {expenseId: 'plain', isLiked: 'boolean', ...AUTHORED_RECORD_FIELDS},
});

export const RECORD_TABLES: Record<RecordType, Table<LiveRecord>> = {
  ledger: ledgerTable,
  participant: participantTable,
  expense: expenseTable,
  attachment: attachmentTable,
  comment: commentTable,
  like: likeTable,
};
