import type {RecordKey} from '@tallygoose/core';
import type {Queryable, Transaction} from '../database/database';

/** Holds the immutable bytes of attachments. Writes require the ledger's lock. */
export abstract class AttachmentStore {
  abstract hasFile(queryable: Queryable, key: RecordKey): Promise<boolean>;
  abstract readFile(
    queryable: Queryable,
    key: RecordKey,
  ): Promise<Buffer | undefined>;
  abstract writeFile(
    transaction: Transaction,
    key: RecordKey,
    content: Buffer,
  ): Promise<void>;
  /** Without `ids`, deletes all of the ledger's files. */
  abstract deleteFiles(
    transaction: Transaction,
    ledgerId: string,
    ids?: readonly string[],
  ): Promise<void>;
  /** Returns the total size of the files in the ledgers of `ownerId`. */
  abstract countStoredBytes(
    queryable: Queryable,
    ownerId: string,
  ): Promise<number>;
}
