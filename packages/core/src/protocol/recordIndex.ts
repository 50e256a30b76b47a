import {isTombstone, type LiveRecord, type SyncRecord} from '../records';
import type {RecordReference} from './parseChanges';

const getKey = ({type, id}: RecordReference) => `${type}:${id}`;

/** Records of one ledger, by type and id. */
export class RecordIndex {
  private readonly recordsByKey = new Map<string, SyncRecord>();

  constructor(records: Iterable<SyncRecord>) {
    for (const record of records) {
      this.set(record);
    }
  }

  get(reference: RecordReference): SyncRecord | undefined {
    return this.recordsByKey.get(getKey(reference));
  }

  set(record: SyncRecord): void {
    this.recordsByKey.set(getKey(record), record);
  }

  listRecords(): SyncRecord[] {
    return [...this.recordsByKey.values()];
  }

  countLiveRecords(predicate: (record: LiveRecord) => boolean): number {
    return this.listRecords().filter(
      record => !isTombstone(record) && predicate(record),
    ).length;
  }
}
