import {Injectable} from '@nestjs/common';
import type {Permission, RecordKey} from '@tallygoose/core';
import {
  type AccessChange,
  assertAccessChangeable,
  type MemberRole,
} from '@tallygoose/core/protocol';
import {Database} from '../database/database';
import {LedgersService} from '../ledgers/ledgers.service';
import {RecordsRepository} from '../ledgers/records.repository';

@Injectable()
export class ParticipantsService {
  constructor(
    private readonly database: Database,
    private readonly ledgers: LedgersService,
    private readonly records: RecordsRepository,
  ) {}

  changeRole(
    callerId: string,
    key: RecordKey,
    role: MemberRole,
  ): Promise<void> {
    return this.updateAccess(callerId, 'manageLedger', key, {role});
  }

  /** Revokes a member's access, or leaves the ledger when `key` names the caller. */
  removeParticipant(callerId: string, key: RecordKey): Promise<void> {
    const permission = key.id === callerId ? 'leaveLedger' : 'manageLedger';
    return this.updateAccess(callerId, permission, key, {isActive: false});
  }

  private updateAccess(
    callerId: string,
    permission: Permission,
    key: RecordKey,
    changes: AccessChange,
  ): Promise<void> {
    return this.database.runInTransaction(async transaction => {
      await this.ledgers.authorizeWrite(
        transaction,
        callerId,
        key.ledgerId,
        permission,
      );
      const participant = await this.records.findLiveRecord(
        transaction,
        'participant',
        key,
      );
      assertAccessChangeable(participant, changes);
      await this.ledgers.updateParticipant(transaction, key, changes);
    });
  }
}
