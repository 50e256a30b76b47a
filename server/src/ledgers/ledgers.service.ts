import {Injectable} from '@nestjs/common';
import {
  isTombstone,
  LIMITS,
  type Participant,
  type Permission,
  type RecordKey,
  type RecordType,
  type SyncRecord,
  updateRecord,
} from '@tallygoose/core';
import {
  assertLedgerPermission,
  type RecordReference,
} from '@tallygoose/core/protocol';
import {AttachmentStore} from '../attachments/attachmentStore';
import {Clock} from '../clock';
import {Database, type Transaction} from '../database/database';
import {LedgersRepository, type LedgerState} from './ledgers.repository';
import {MembershipsRepository} from './memberships.repository';
import {RecordsRepository} from './records.repository';

const selectIds = (references: readonly RecordReference[], type: RecordType) =>
  references.filter(reference => reference.type === type).map(({id}) => id);

/** Authorizes requests on a ledger, and is the one path by which its records are written. */
@Injectable()
export class LedgersService {
  constructor(
    private readonly database: Database,
    private readonly ledgers: LedgersRepository,
    private readonly memberships: MembershipsRepository,
    private readonly records: RecordsRepository,
    private readonly attachmentStore: AttachmentStore,
    private readonly clock: Clock,
  ) {}

  async authorizeRead(
    userId: string,
    ledgerId: string,
    permission: Permission,
  ): Promise<LedgerState> {
    const state = await this.ledgers.findState(this.database, userId, ledgerId);
    assertLedgerPermission(state, permission);
    return state;
  }

  /** Locks the ledger, so that the permission holds until `transaction` ends. */
  async authorizeWrite(
    transaction: Transaction,
    userId: string,
    ledgerId: string,
    permission: Permission,
  ): Promise<LedgerState> {
    const state = await this.ledgers.lockLedger(transaction, userId, ledgerId);
    assertLedgerPermission(state, permission);
    return state;
  }

  /** Requires the account's lock. */
  async hasReachedLedgerLimit(
    transaction: Transaction,
    userId: string,
    newLedgerId: string,
  ): Promise<boolean> {
    const ledgerIds = await this.memberships.listLedgerIds(transaction, userId);
    return (
      ledgerIds.filter(id => id !== newLedgerId).length >=
      LIMITS.ledgersPerAccount
    );
  }

  /**
   * Stores `records`, erases the children and files of their tombstones, and updates the memberships. Their bytes count
   * against the quota of `senderId`. Requires the ledger's lock.
   */
  async commitRecords(
    transaction: Transaction,
    ledgerId: string,
    records: readonly SyncRecord[],
    senderId?: string,
  ): Promise<void> {
    const tombstones = records.filter(isTombstone);
    if (tombstones.some(({type}) => type === 'ledger')) {
      await this.attachmentStore.deleteFiles(transaction, ledgerId);
      await this.ledgers.eraseLedger(transaction, ledgerId);
      return;
    }
    if (records.length > 0) {
      await this.records.upsertRecords(
        transaction,
        ledgerId,
        records,
        senderId,
      );
    }
    if (tombstones.length > 0) {
      const children = await this.records.deleteChildren(
        transaction,
        ledgerId,
        selectIds(tombstones, 'expense'),
      );
      await this.attachmentStore.deleteFiles(
        transaction,
        ledgerId,
        selectIds([...tombstones, ...children], 'attachment'),
      );
    }
    const participants = records.filter(
      record => record.type === 'participant',
    );
    if (participants.length > 0) {
      await this.memberships.upsertMemberships(
        transaction,
        ledgerId,
        participants,
      );
    }
  }

  /** Edits an existing participant record, with the server's time as timestamp. Requires the ledger's lock. */
  async updateParticipant(
    transaction: Transaction,
    key: RecordKey,
    changes: Partial<Participant>,
  ): Promise<void> {
    const current = await this.records.findLiveRecord(
      transaction,
      'participant',
      key,
    );
    const updated =
      current && updateRecord(current, changes, this.clock.getTime());
    if (updated && updated !== current) {
      await this.commitRecords(transaction, key.ledgerId, [updated]);
    }
  }
}
