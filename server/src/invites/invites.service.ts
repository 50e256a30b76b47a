import {randomUUID} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import {type RecordKey, toInstant} from '@tallygoose/core';
import {
  ApiError,
  type CreatedInvite,
  type Invite,
  INVITE_LIFETIME_DAYS,
  MAX_PENDING_INVITES_PER_LEDGER,
  type MemberRole,
} from '@tallygoose/core/protocol';
import {millisecondsInDay} from 'date-fns/constants';
import {Clock} from '../clock';
import {CONFIG, type Config} from '../config';
import {Database} from '../database/database';
import {LedgersService} from '../ledgers/ledgers.service';
import {generateToken} from '../tokens';
import {getInviteLinks} from './inviteLinks';
import {InvitesRepository} from './invites.repository';

const TOKEN_BYTES = 16;

/** The owner's side of invites. */
@Injectable()
export class InvitesService {
  constructor(
    private readonly database: Database,
    private readonly invites: InvitesRepository,
    private readonly ledgers: LedgersService,
    private readonly clock: Clock,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  createInvite(
    userId: string,
    ledgerId: string,
    role: MemberRole,
  ): Promise<CreatedInvite> {
    return this.database.runInTransaction(async transaction => {
      const {head} = await this.ledgers.authorizeWrite(
        transaction,
        userId,
        ledgerId,
        'manageLedger',
      );
      const now = this.clock.getTime();
      const pendingInvites = await this.invites.listPendingInvites(
        transaction,
        ledgerId,
        now,
      );
      if (pendingInvites.length >= MAX_PENDING_INVITES_PER_LEDGER) {
        throw new ApiError(
          'invite_limit',
          `a ledger has at most ${MAX_PENDING_INVITES_PER_LEDGER} pending invites`,
        );
      }
      const token = generateToken(TOKEN_BYTES);
      const invite = {
        id: randomUUID(),
        role,
        createdAt: toInstant(now),
        expiresAt: toInstant(now + INVITE_LIFETIME_DAYS * millisecondsInDay),
      };
      await this.invites.insertInvite(transaction, token, {
        ...invite,
        ledgerId,
        ledgerVersion: head.version,
      });
      return {...invite, url: getInviteLinks(this.config, token).webUrl};
    });
  }

  async listPendingInvites(
    userId: string,
    ledgerId: string,
  ): Promise<Invite[]> {
    await this.ledgers.authorizeRead(userId, ledgerId, 'manageLedger');
    return this.invites.listPendingInvites(
      this.database,
      ledgerId,
      this.clock.getTime(),
    );
  }

  /** Idempotent: it also succeeds when `key` matches no unused invite. */
  cancelInvite(userId: string, key: RecordKey): Promise<void> {
    return this.database.runInTransaction(async transaction => {
      await this.ledgers.authorizeWrite(
        transaction,
        userId,
        key.ledgerId,
        'manageLedger',
      );
      await this.invites.deleteUnusedInvite(transaction, key);
    });
  }
}
