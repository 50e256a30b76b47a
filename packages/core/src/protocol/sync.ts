import {z} from 'zod';
import {uuidSchema} from '../fieldSchemas';
import {LIMITS} from '../limits';
import {ROLES} from '../permissions';
import {liveRecordSchema, tombstoneSchema} from '../records';
import {ApiError} from './errors';

export const PROTOCOL_VERSION = 1;

/** The limit of every JSON body, in UTF-8 bytes. A client limits a batch by this as well as by count. */
export const MAX_REQUEST_BYTES = 1024 * 1024;

/** Above `LIMITS.ledgersPerAccount`, because a device also holds ledgers that the server has not accepted. */
const MAX_LEDGERS_PER_REQUEST = 1_000;

/** How long the server holds `POST /sync/wait`: below the 30-second idle timeout of common proxies. */
export const LONG_POLL_TIMEOUT_MS = 25_000;

const syncRecordSchema = z.union([liveRecordSchema, tombstoneSchema]);

const ledgerPositionSchema = z.object({
  ledgerId: uuidSchema,
  /** Opaque: the last `cursor` received for this ledger, or null to pull from the start. */
  cursor: z.string().max(100).nullable(),
  /** The owner that the device has on record, if any. A ledger re-created by anyone else is `unavailable`. */
  ownerId: uuidSchema.optional(),
});

const ledgerSyncRequestSchema = ledgerPositionSchema.extend({
  /** Whole records and tombstones. Each is validated alone, so that a bad one blocks no other. */
  changes: z.array(z.unknown()),
  /** Set from a `reset` until the device has pushed everything again. */
  isRestoring: z.boolean().optional(),
});

function createRequestSchema<Entry extends LedgerPosition>(
  entrySchema: z.ZodType<Entry>,
) {
  return z.object({
    protocolVersion: z.int(),
    ledgers: z
      .array(entrySchema)
      .max(MAX_LEDGERS_PER_REQUEST)
      .refine(
        entries =>
          new Set(entries.map(entry => entry.ledgerId)).size === entries.length,
        'must not repeat a ledgerId',
      ),
  });
}

export const syncRequestSchema = createRequestSchema(
  ledgerSyncRequestSchema,
).refine(
  ({ledgers}) =>
    ledgers.reduce((count, {changes}) => count + changes.length, 0) <=
    LIMITS.changesPerSyncRequest,
  `must have at most ${LIMITS.changesPerSyncRequest} changes`,
);

const rejectionSchema = z.object({
  /** The index in this ledger's `changes`. */
  index: z.int(),
  code: z.enum([
    'invalid',
    'forbidden',
    /** The record, or the expense that it belongs to, was deleted. */
    'record_deleted',
    'attachment_limit',
    'participant_limit',
  ]),
  message: z.string(),
  /** Refines `invalid`. It is not a code of its own, because released apps reject a response with an unknown code. */
  isOverQuota: z.boolean().optional(),
  /** The server's version, to which the device reverts; null when the server has none. */
  record: syncRecordSchema.nullable(),
});

const ledgerPageSchema = z.object({
  ledgerId: uuidSchema,
  status: z.literal('ok'),
  role: z.enum(ROLES),
  /** Every change that is not listed here was accepted. */
  rejections: z.array(rejectionSchema),
  records: z.array(syncRecordSchema),
  /** The attachments among `records` whose bytes the server holds, as of `cursor`. */
  uploadedAttachmentIds: z.array(uuidSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** An upper bound of the records after `cursor`, for showing progress. */
  remainingCount: z.int(),
});

/** None of the ledger's changes counts as accepted. */
const ledgerFailureSchema = z.object({
  ledgerId: uuidSchema,
  status: z.enum([
    'reset',
    'unavailable',
    'revoked',
    'deleted',
    'ledger_limit',
  ]),
});

export const syncResponseSchema = z.object({
  serverTime: z.int(),
  /** One result for each ledger of the request, in the same order. */
  ledgers: z.array(
    z.discriminatedUnion('status', [ledgerPageSchema, ledgerFailureSchema]),
  ),
  /** The account's ledgers that the request did not list. */
  unlistedLedgerIds: z.array(uuidSchema),
});

export const waitRequestSchema = createRequestSchema(ledgerPositionSchema);

export const waitResponseSchema = z.object({
  serverTime: z.int(),
  hasChanges: z.boolean(),
});

export type LedgerPosition = z.infer<typeof ledgerPositionSchema>;
export type LedgerSyncRequest = z.infer<typeof ledgerSyncRequestSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type RejectionReason = Pick<
  Rejection,
  'code' | 'message' | 'isOverQuota'
>;
export type LedgerPage = z.infer<typeof ledgerPageSchema>;
export type LedgerFailure = z.infer<typeof ledgerFailureSchema>;
export type LedgerSyncResult = LedgerPage | LedgerFailure;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type WaitRequest = z.infer<typeof waitRequestSchema>;
export type WaitResponse = z.infer<typeof waitResponseSchema>;

/** Call before validating the body, whose shape may differ in another version. */
export function assertProtocolVersion(version: unknown): void {
  if (typeof version === 'number' && version !== PROTOCOL_VERSION) {
    throw new ApiError(
      version < PROTOCOL_VERSION ? 'upgrade_required' : 'invalid_request',
      `protocolVersion must be ${PROTOCOL_VERSION}, got ${version}`,
    );
  }
}
