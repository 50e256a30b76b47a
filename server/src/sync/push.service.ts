import {Injectable} from '@nestjs/common';
import {isTombstone, type SyncRecord} from '@tallygoose/core';
import {
  applyChanges,
  getInitialRecords,
  getSyncAccess,
  type LedgerFailure,
  type LedgerSyncRequest,
  parseChanges,
  type ParsedChange,
  type RecordReference,
  type Rejection,
} from '@tallygoose/core/protocol';
import {lockCallerAccount} from '../accounts/lockAccount';
import {Clock} from '../clock';
import {Database, type Transaction} from '../database/database';
import {LedgersRepository} from '../ledgers/ledgers.repository';
import {LedgersService} from '../ledgers/ledgers.service';
import {MembershipsRepository} from '../ledgers/memberships.repository';
import {RecordsRepository} from '../ledgers/records.repository';

export type PushResult =
  {status: 'ok'; rejections: Rejection[]} | Pick<LedgerFailure, 'status'>;

type ParsedPush = Omit<LedgerSyncRequest, 'changes'> & {
  changes: ParsedChange[];
};

function listExpenseIds(records: readonly SyncRecord[]): string[] {
  const children = records.filter(record => 'expenseId' in record);
  return [...new Set(children.map(({expenseId}) => expenseId))];
}

/** Applies the changes to one ledger in one transaction. The rules are in `@tallygoose/core/protocol`. */
@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    private readonly ledgers: LedgersRepository,
    private readonly ledgersService: LedgersService,
    private readonly memberships: MembershipsRepository,
    private readonly records: RecordsRepository,
    private readonly clock: Clock,
  ) {}

  pushChanges(userId: string, request: LedgerSyncRequest): Promise<PushResult> {
    const {ledgerId, cursor, isRestoring} = request;
    const changes = parseChanges(
      ledgerId,
      request.changes,
      this.clock.getTime(),
    );
    const push = {...request, changes};
    return this.database.runInTransaction(async transaction => {
      const lockLedger = () =>
        this.ledgers.lockLedger(transaction, userId, ledgerId, cursor);
      let state = await lockLedger();
      if (!state && cursor === null) {
        const failure = await this.createLedger(transaction, userId, push);
        if (failure) {
          return failure;
        }
        state = await lockLedger();
      }
      const access = getSyncAccess(request, state);
      if (access.status !== 'ok') {
        return access;
      }
      const {changedRecords, rejections} = applyChanges(
        {
          userId,
          role: access.role,
          isRestoring,
          pushedByteCount: state?.pushedByteCount,
        },
        await this.loadAffectedRecords(transaction, push),
        changes,
      );
      await this.ledgersService.commitRecords(
        transaction,
        ledgerId,
        changedRecords,
        userId,
      );
      return {status: 'ok', rejections};
    });
  }

  /** Succeeds also when a concurrent request has created the ledger first. */
  private async createLedger(
    transaction: Transaction,
    userId: string,
    {ledgerId, ownerId = userId, changes}: ParsedPush,
  ): Promise<Pick<LedgerFailure, 'status'> | undefined> {
    const account = await lockCallerAccount(transaction, userId);
    const records = getInitialRecords(account, changes);
    if (records.length === 0 || ownerId !== userId) {
      return {status: 'unavailable'};
    }
    if (
      !records.some(isTombstone) &&
      (await this.ledgersService.hasReachedLedgerLimit(
        transaction,
        userId,
        ledgerId,
      ))
    ) {
      return {status: 'ledger_limit'};
    }
    if (await this.ledgers.insertLedger(transaction, ledgerId, userId)) {
      await this.ledgersService.commitRecords(transaction, ledgerId, records);
      await this.memberships.confirmMembership(transaction, ledgerId, userId);
    }
    return undefined;
  }

  /** Loads what `applyChanges` needs, in a number of queries that depends on neither the push's nor the ledger's size. */
  private async loadAffectedRecords(
    transaction: Transaction,
    {ledgerId, changes, isRestoring}: ParsedPush,
  ): Promise<SyncRecord[]> {
    const records = changes.flatMap(({record}) => record ?? []);
    const attachments = records.filter(({type}) => type === 'attachment');
    const needsParticipants =
      isRestoring || records.some(({type}) => type === 'participant');
    const references: RecordReference[] = [
      ...changes.flatMap(({reference}) => reference ?? []),
      ...listExpenseIds(records).map(id => ({type: 'expense' as const, id})),
    ];
    return [
      // These are only counted. `findRecords` returns a pushed attachment with its text, which replaces this entry.
      ...(attachments.length > 0
        ? await this.records.listAttachmentsWithoutText(
            transaction,
            ledgerId,
            listExpenseIds(attachments),
          )
        : []),
      ...(needsParticipants
        ? await this.records.listParticipants(transaction, ledgerId)
        : []),
      ...(await this.records.findRecords(transaction, ledgerId, references)),
    ];
  }
}
