import {Inject, Injectable} from '@nestjs/common';
import type {Logger} from 'pino';
import {AccountsService} from '../accounts/accounts.service';
import type {LoggedDeletion} from '../accounts/deletionLog';
import {Database} from '../database/database';
import {revokeAllTokens} from '../database/revokeTokens';
import {LOGGER} from '../logger';
import {AdminRepository} from './admin.repository';

@Injectable()
export class AdminService {
  constructor(
    private readonly database: Database,
    private readonly repository: AdminRepository,
    private readonly accounts: AccountsService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Deletes nothing unless every account exists. */
  async deleteAccounts(accountIds: ReadonlySet<string>): Promise<void> {
    for (const accountId of accountIds) {
      if (!(await this.repository.hasAccount(accountId))) {
        throw new Error(`account ${accountId} does not exist`);
      }
    }
    for (const accountId of accountIds) {
      await this.accounts.deleteAccount(accountId);
    }
  }

  /** Repeats the `deletions` that followed the restored backup, and revokes its tokens. */
  async completeRestore(deletions: readonly LoggedDeletion[]): Promise<void> {
    let deletedCount = 0;
    for (const {accountId, time} of deletions) {
      if (
        (await this.repository.hasAccount(accountId)) &&
        // A user who signs up again gets the same id, so a later session identifies a new account.
        !(await this.repository.hasSessionAfter(accountId, time))
      ) {
        await this.accounts.deleteAccount(accountId);
        deletedCount++;
      }
    }
    await revokeAllTokens(this.database);
    this.logger.info({deletedCount}, 'restore completed');
  }
}
