import {Injectable} from '@nestjs/common';
import {LIMITS} from '@tallygoose/core';
import {
  type Account,
  admitParticipant,
  ApiError,
  assertInviteUsable,
  type InviteAcceptance,
  type InvitePreview,
} from '@tallygoose/core/protocol';
import {lockCallerAccount} from '../accounts/lockAccount';
import {Clock} from '../clock';
import {Database, type Queryable, type Transaction} from '../database/database';
import {LedgersRepository} from '../ledgers/ledgers.repository';
import {LedgersService} from '../ledgers/ledgers.service';
import {MembershipsRepository} from '../ledgers/memberships.repository';
import {RecordsRepository} from '../ledgers/records.repository';
import {InvitesRepository, type StoredInvite} from './invites.repository';

/** The invitee's side of invites. */
@Injectable()
export class JoinService {
  constructor(
    private readonly database: Database,
    private readonly invites: InvitesRepository,
    private readonly ledgers: LedgersRepository,
    private readonly ledgersService: LedgersService,
    private readonly memberships: MembershipsRepository,
    private readonly records: RecordsRepository,
    private readonly clock: Clock,
  ) {}

  async previewInvite(token: string): Promise<InvitePreview> {
    const invite = await this.getInvite(this.database, token);
    assertInviteUsable(invite, this.clock.getTime());
    const {ledgerId, role, expiresAt} = invite;
    const ledger = await this.records.findLiveRecord(this.database, 'ledger', {
      ledgerId,
      id: ledgerId,
    });
    const participants = await this.records.listParticipants(
      this.database,
      ledgerId,
    );
    const owner = participants.find(
      participant => participant.role === 'owner',
    );
    if (!ledger || !owner) {
      throw new ApiError('not_found', 'ledger was deleted');
    }
    return {
      ledgerId,
      ledgerName: ledger.name,
      inviterName: owner.displayName,
      role,
      expiresAt,
    };
  }

  /** Idempotent: for an active participant, it changes neither the invite nor the role. */
  acceptInvite(userId: string, token: string): Promise<InviteAcceptance> {
    return this.database.runInTransaction(async transaction => {
      const {ledgerId} = await this.getInvite(transaction, token);
      const account = await lockCallerAccount(transaction, userId);
      const state = await this.ledgers.lockLedger(
        transaction,
        userId,
        ledgerId,
      );
      // Another request may have used or cancelled the invite before the lock was granted.
      const invite = await this.getInvite(transaction, token);
      if (!state?.participant?.isActive) {
        assertInviteUsable(
          invite,
          this.clock.getTime(),
          state?.participant?.removalVersion,
        );
        await this.addParticipant(transaction, account, invite);
        await this.invites.markInviteUsed(transaction, invite.id);
      }
      await this.memberships.confirmMembership(transaction, ledgerId, userId);
      return {ledgerId};
    });
  }

  private async addParticipant(
    transaction: Transaction,
    {id, displayName}: Account,
    {ledgerId, role}: StoredInvite,
  ): Promise<void> {
    if (
      await this.ledgersService.hasReachedLedgerLimit(transaction, id, ledgerId)
    ) {
      throw new ApiError(
        'ledger_limit',
        `an account has at most ${LIMITS.ledgersPerAccount} ledgers`,
      );
    }
    const participants = await this.records.listParticipants(
      transaction,
      ledgerId,
    );
    const participant = admitParticipant(
      participants,
      {ledgerId, id, displayName, role},
      this.clock.getTime(),
    );
    await this.ledgersService.commitRecords(transaction, ledgerId, [
      participant,
    ]);
  }

  private async getInvite(
    queryable: Queryable,
    token: string,
  ): Promise<StoredInvite> {
    const invite = await this.invites.findInvite(queryable, token);
    if (!invite) {
      throw new ApiError('not_found', 'invite not found');
    }
    return invite;
  }
}
