/**
 * The records that are stored on devices and on the server, and synced between them. A record is identified by
 * `(type, ledgerId, id)`. `timestamps` holds the time of the last write to each field group (see merge.ts).
 */
import {z} from 'zod';
import {CATEGORIES} from './categories';
import {EXPENSE_KINDS, REIMBURSEMENT_STATUSES} from './classification';
import {BASE_CURRENCY} from './currencies';
import {
  amountSchema,
  createTextSchema,
  currencySchema,
  instantSchema,
  localDateSchema,
  nonZeroAmountSchema,
  rateSchema,
  utcOffsetMinutesSchema,
  uuidSchema,
} from './fieldSchemas';
import {LIMITS} from './limits';
import {convertToCny} from './money';
import {ROLES} from './permissions';

/** Parents precede their children. */
export const RECORD_TYPES = [
  'ledger',
  'participant',
  'expense',
  'attachment',
  'comment',
  'like',
] as const;

export const ATTACHMENT_KINDS = ['receipt', 'invoice', 'screenshot'] as const;

/** Milliseconds since the Unix epoch, on the server's clock. */
const timestampSchema = z.int().min(0).max(Date.UTC(3000, 0));

const keyShape = {ledgerId: uuidSchema, id: uuidSchema};

const ledgerSchema = z
  .object({
    type: z.literal('ledger'),
    ...keyShape,
    name: createTextSchema(LIMITS.ledgerNameLength).min(1),
    ownerId: uuidSchema,
    createdAt: instantSchema,
    timestamps: z.object({name: timestampSchema}),
  })
  .refine(({id, ledgerId}) => id === ledgerId, 'id must equal ledgerId');

/** `id` is the user id. Revoking or leaving clears `isActive`, so that the name stays and the user can join again. */
const participantSchema = z.object({
  type: z.literal('participant'),
  ...keyShape,
  displayName: createTextSchema(LIMITS.displayNameLength),
  role: z.enum(ROLES),
  isActive: z.boolean(),
  joinedAt: instantSchema,
  timestamps: z.object({displayName: timestampSchema, access: timestampSchema}),
});

export const expenseSchema = z
  .object({
    type: z.literal('expense'),
    ...keyShape,
    amount: nonZeroAmountSchema,
    currency: currencySchema,
    rateToCny: rateSchema,
    rateDate: localDateSchema,
    cnyAmount: amountSchema,
    /** What the card was charged. Only the reimbursement package uses it. */
    settledCnyAmount: nonZeroAmountSchema.nullable(),
    kind: z.enum(EXPENSE_KINDS),
    status: z.enum(REIMBURSEMENT_STATUSES).nullable(),
    occurredAt: instantSchema,
    utcOffsetMinutes: utcOffsetMinutesSchema,
    merchant: createTextSchema(LIMITS.merchantLength),
    category: z.enum(CATEGORIES),
    note: createTextSchema(LIMITS.noteLength),
    tags: z
      .array(createTextSchema(LIMITS.tagLength).min(1))
      .max(LIMITS.tagsPerExpense),
    createdBy: uuidSchema,
    createdAt: instantSchema,
    timestamps: z.object({
      money: timestampSchema,
      classification: timestampSchema,
      time: timestampSchema,
      merchant: timestampSchema,
      category: timestampSchema,
      note: timestampSchema,
      tags: timestampSchema,
    }),
  })
  .refine(
    ({amount, rateToCny, cnyAmount}) =>
      cnyAmount === convertToCny(amount, rateToCny),
    'cnyAmount must equal round(amount × rateToCny, 2)',
  )
  .refine(
    ({currency, rateToCny}) => currency !== BASE_CURRENCY || rateToCny === '1',
    'rateToCny must be 1 when currency is CNY',
  )
  .refine(
    ({kind, status}) => (kind === 'business') === (status !== null),
    'status must be set exactly when kind is business',
  );

/** Describes one immutable file: a JPEG, or a PDF of `pageCount` pages. Each device derives its own previews. */
export const attachmentSchema = z.object({
  type: z.literal('attachment'),
  ...keyShape,
  expenseId: uuidSchema,
  kind: z.enum(ATTACHMENT_KINDS),
  mimeType: z.enum(['image/jpeg', 'application/pdf']),
  byteSize: z.int().min(1).max(LIMITS.attachmentBytes),
  pageCount: z.int().min(1).max(LIMITS.pdfPageCount),
  ocrText: createTextSchema(LIMITS.recognizedTextLength),
  createdBy: uuidSchema,
  createdAt: instantSchema,
  timestamps: z.object({kind: timestampSchema, ocrText: timestampSchema}),
});

export const commentSchema = z.object({
  type: z.literal('comment'),
  ...keyShape,
  expenseId: uuidSchema,
  parentId: uuidSchema.nullable(),
  body: createTextSchema(LIMITS.commentLength).min(1),
  createdBy: uuidSchema,
  createdAt: instantSchema,
  timestamps: z.object({}),
});

/** A toggle. `id` is derived from `expenseId` and `createdBy`, so all of a user's devices write the same record. */
export const likeSchema = z
  .object({
    type: z.literal('like'),
    ledgerId: uuidSchema,
    id: z.string(),
    expenseId: uuidSchema,
    isLiked: z.boolean(),
    createdBy: uuidSchema,
    createdAt: instantSchema,
    timestamps: z.object({state: timestampSchema}),
  })
  .refine(
    ({id, expenseId, createdBy}) => id === getLikeId(expenseId, createdBy),
    'id must equal "<expenseId>:<createdBy>"',
  );

/** A deletion is final and carries no content. */
export const tombstoneSchema = z.object({
  type: z.enum(['ledger', 'expense', 'attachment', 'comment']),
  ...keyShape,
  deleted: z.literal(true),
});

export const liveRecordSchema = z.discriminatedUnion('type', [
  ledgerSchema,
  participantSchema,
  expenseSchema,
  attachmentSchema,
  commentSchema,
  likeSchema,
]);

export type RecordType = (typeof RECORD_TYPES)[number];
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];
export type Ledger = z.infer<typeof ledgerSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type Comment = z.infer<typeof commentSchema>;
export type Like = z.infer<typeof likeSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type LiveRecord = z.infer<typeof liveRecordSchema>;
export type SyncRecord = LiveRecord | Tombstone;
export type RecordOfType<Type extends RecordType> = Extract<
  LiveRecord,
  {type: Type}
>;

/** Identifies a record among those of its type. */
export interface RecordKey {
  ledgerId: string;
  id: string;
}

export function isTombstone(record: SyncRecord): record is Tombstone {
  return 'deleted' in record;
}

export function createTombstone(
  type: Tombstone['type'],
  {ledgerId, id}: RecordKey,
): Tombstone {
  return {type, ledgerId, id, deleted: true};
}

export function getLikeId(expenseId: string, userId: string): string {
  return `${expenseId}:${userId}`;
}
