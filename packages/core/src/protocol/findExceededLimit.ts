import {LIMITS} from '../limits';
import {isTombstone, type LiveRecord, type SyncRecord} from '../records';
import type {RecordIndex} from './recordIndex';
import type {RejectionReason} from './sync';

/** Former participants are loaded with the active ones, so a restore must not add them without bound. */
const MAX_PARTICIPANT_RECORDS = 1_000;

interface CountLimit {
  code: RejectionReason['code'];
  maxCount: number;
  subject: string;
  /** Tells whether `record` counts toward the limit that applies to `change`. */
  isCounted(record: LiveRecord, change: LiveRecord): boolean;
}

const COUNT_LIMITS: CountLimit[] = [
  {
    code: 'attachment_limit',
    maxCount: LIMITS.attachmentsPerExpense,
    subject: 'attachments per expense',
    isCounted: (record, change) =>
      record.type === 'attachment' &&
      change.type === 'attachment' &&
      record.expenseId === change.expenseId,
  },
  {
    code: 'participant_limit',
    maxCount: LIMITS.participantsPerLedger,
    subject: 'active participants',
    isCounted: record => record.type === 'participant' && record.isActive,
  },
  {
    code: 'participant_limit',
    maxCount: MAX_PARTICIPANT_RECORDS,
    subject: 'active and former participants',
    isCounted: record => record.type === 'participant',
  },
];

/** Returns the limit that replacing `current` with `merged` would exceed, if any. */
export function findExceededLimit(
  records: RecordIndex,
  current: LiveRecord | undefined,
  merged: SyncRecord,
): RejectionReason | undefined {
  if (isTombstone(merged)) {
    return undefined;
  }
  const limit = COUNT_LIMITS.find(({isCounted, maxCount}) => {
    const increasesCount =
      isCounted(merged, merged) && !(current && isCounted(current, merged));
    return (
      increasesCount &&
      records.countLiveRecords(record => isCounted(record, merged)) >= maxCount
    );
  });
  return (
    limit && {
      code: limit.code,
      message: `at most ${limit.maxCount} ${limit.subject} are allowed`,
    }
  );
}
