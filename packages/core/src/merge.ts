/**
 * Last write wins per field group. Merging whole records would lose concurrent edits of different fields, and merging
 * single fields would combine one device's amount with another's rate. Fields outside every group are immutable.
 */
import {
  isTombstone,
  type LiveRecord,
  type RecordOfType,
  type RecordType,
  type SyncRecord,
} from './records';

const FIELD_GROUPS: Record<RecordType, Record<string, string[]>> = {
  ledger: {name: ['name']},
  participant: {
    displayName: ['displayName'],
    access: ['role', 'isActive', 'joinedAt'],
  },
  expense: {
    money: [
      'amount',
      'currency',
      'rateToCny',
      'rateDate',
      'cnyAmount',
      'settledCnyAmount',
    ],
    classification: ['kind', 'status'],
    time: ['occurredAt', 'utcOffsetMinutes'],
    merchant: ['merchant'],
    category: ['category'],
    note: ['note'],
    tags: ['tags'],
  },
  attachment: {kind: ['kind'], ocrText: ['ocrText']},
  comment: {},
  like: {state: ['isLiked', 'createdAt']},
} satisfies {
  [Type in RecordType]: Record<
    keyof RecordOfType<Type>['timestamps'],
    (keyof RecordOfType<Type>)[]
  >;
};

/** A record viewed without its field types, for access by group and field name. */
type UntypedRecord = {timestamps: Record<string, number>} & Record<
  string,
  unknown
>;

const listFieldGroups = (type: RecordType) =>
  Object.entries(FIELD_GROUPS[type]);

const getGroupTimestamp = (record: UntypedRecord, group: string) =>
  record.timestamps[group] ?? 0;

const serializeFields = (record: UntypedRecord, fields: string[]) =>
  JSON.stringify(fields.map(field => record[field]));

const pickFields = (record: UntypedRecord, fields: string[]) =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

/** Completes a new record by giving each of its field groups `timestamp`. */
export function createRecord<Type extends RecordType>(
  type: Type,
  fields: Omit<RecordOfType<Type>, 'type' | 'timestamps'>,
  timestamp: number,
): RecordOfType<Type> {
  const timestamps = Object.fromEntries(
    listFieldGroups(type).map(([group]) => [group, timestamp]),
  );
  return {...fields, type, timestamps} as unknown as RecordOfType<Type>;
}

/**
 * Applies a local edit and stamps only the groups whose values changed. A stamp always exceeds the group's previous
 * one, so the edit wins over the value that its author saw. Returns `record` itself when nothing changed.
 */
export function updateRecord<Value extends LiveRecord>(
  record: Value,
  changes: Partial<Value>,
  timestamp: number,
): Value {
  const candidate: Value = {...record, ...changes};
  return listFieldGroups(record.type)
    .filter(
      ([, fields]) =>
        serializeFields(candidate, fields) !== serializeFields(record, fields),
    )
    .reduce(
      (updated, [group, fields]) =>
        replaceGroup(
          updated,
          group,
          pickFields(candidate, fields),
          Math.max(timestamp, getGroupTimestamp(record, group) + 1),
        ),
      record,
    );
}

/**
 * Merges two versions of one record. The operation is commutative, associative and idempotent; a tombstone overrides
 * any edit. Returns `current` itself when `incoming` changes nothing.
 */
export function mergeRecords<Value extends SyncRecord>(
  current: Value | undefined,
  incoming: Value,
): Value;
export function mergeRecords(
  current: SyncRecord | undefined,
  incoming: SyncRecord,
): SyncRecord {
  if (current && isTombstone(current)) {
    return current;
  }
  if (!current || isTombstone(incoming)) {
    return incoming;
  }
  return listFieldGroups(current.type).reduce((merged, [group, fields]) => {
    const incomingTimestamp = getGroupTimestamp(incoming, group);
    const currentTimestamp = getGroupTimestamp(current, group);
    const isIncomingNewer =
      incomingTimestamp === currentTimestamp
        ? serializeFields(incoming, fields) > serializeFields(current, fields)
        : incomingTimestamp > currentTimestamp;
    return isIncomingNewer
      ? replaceGroup(
          merged,
          group,
          pickFields(incoming, fields),
          incomingTimestamp,
        )
      : merged;
  }, current);
}

function replaceGroup<Value extends LiveRecord>(
  record: Value,
  group: string,
  values: object,
  timestamp: number,
): Value {
  return {
    ...record,
    ...values,
    timestamps: {...record.timestamps, [group]: timestamp},
  };
}
