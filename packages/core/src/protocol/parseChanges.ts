import {z} from 'zod';
import {uuidSchema} from '../fieldSchemas';
import {createLazyGetter} from '../lazy';
import {
  isTombstone,
  liveRecordSchema,
  RECORD_TYPES,
  type RecordType,
  type SyncRecord,
  tombstoneSchema,
} from '../records';
import {formatValidationError} from './errors';

/**
 * Far beyond any wrong clock. Without a moving bound, a timestamp at the schema's maximum would leave no valid
 * timestamp for a later edit of its field group.
 */
const MAX_TIMESTAMP_LEAD_MS = 100 * 365 * 24 * 60 * 60 * 1000;

/** Identifies a record within one ledger. */
export interface RecordReference {
  type: RecordType;
  id: string;
}

export type ParsedChange =
  | {index: number; reference: RecordReference; record: SyncRecord}
  | {index: number; reference?: RecordReference; record?: never; error: string};

const referenceSchema = z.union([
  z.object({type: z.enum(RECORD_TYPES).exclude(['like']), id: uuidSchema}),
  z.object({type: z.literal('like'), id: z.string().regex(/^[0-9a-f:-]{73}$/)}),
]);

/** Over three times as fast. It is compiled on first use, because the app also loads this module. */
const getCompiledSchema = createLazyGetter(() => z.compile(liveRecordSchema));

/** Validates each pushed change alone. An invalid change keeps its `reference` when that much of it is readable. */
export function parseChanges(
  ledgerId: string,
  changes: readonly unknown[],
  serverTime: number,
): ParsedChange[] {
  return changes.map((change, index) => {
    const result = parseRecord(change, ledgerId, serverTime);
    return typeof result === 'string'
      ? {
          index,
          reference: referenceSchema.safeParse(change).data,
          error: result,
        }
      : {index, reference: result, record: result};
  });
}

/** Returns the record, or an error message. */
function parseRecord(
  change: unknown,
  ledgerId: string,
  serverTime: number,
): SyncRecord | string {
  const isDeletion =
    typeof change === 'object' && change !== null && 'deleted' in change;
  const schema = isDeletion ? tombstoneSchema : getCompiledSchema();
  const {data: record, error} = schema.safeParse(change);
  if (error) {
    return formatValidationError(error);
  }
  if (record.ledgerId !== ledgerId) {
    return `ledgerId must be ${ledgerId}, got ${record.ledgerId}`;
  }
  if (record.type === 'ledger' && record.id !== ledgerId) {
    return 'id must equal ledgerId';
  }
  const maxTimestamp = serverTime + MAX_TIMESTAMP_LEAD_MS;
  if (
    !isTombstone(record) &&
    Object.values(record.timestamps).some(timestamp => timestamp > maxTimestamp)
  ) {
    return `timestamps must be at most ${maxTimestamp}`;
  }
  return record;
}
