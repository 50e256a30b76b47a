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
  async deleteAccounts(accountIds: readonly string[]): Promise<void> {
    const accounts = [];
    for (const accountId of new Set(accountIds)) {
      const account = await this.repository.findAccount(accountId);
      if (!account) {
        throw new Error(`account ${accountId} does not exist`);
      }
      accounts.push(account);
    }
    for (const account of accounts) {
      await this.accounts.deleteAccount(account);
    }
  }

  /** Repeats the `deletions` that followed the restored backup, and revokes its tokens. */
  async completeRestore(deletions: readonly LoggedDeletion[]): Promise<void> {
    let deletedCount = 0;
    for (const {accountId, time} of deletions) {
      const account = await this.repository.findAccount(accountId);
      // A user who signs up again gets the same id, so a later session identifies a new account.
      if (
        account &&
        !(await this.repository.hasSessionAfter(accountId, time))
      ) {
        await this.accounts.deleteAccount(account);
        deletedCount++;
      }
    }
    await revokeAllTokens(this.database);
    this.logger.info({deletedCount}, 'restore completed');
  }
}
