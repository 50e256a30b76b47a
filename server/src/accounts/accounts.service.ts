import {Inject, Injectable} from '@nestjs/common';
import {
  createTombstone,
  LIMITS,
  sanitizeText,
  truncateText,
} from '@tallygoose/core';
import type {
  Account,
  AccountDeletion,
  IdentityProviderName,
} from '@tallygoose/core/protocol';
import type {Logger} from 'pino';
import {v5 as createNameBasedUuid} from 'uuid';
import {Database, type Transaction} from '../database/database';
import {LedgersRepository} from '../ledgers/ledgers.repository';
import {LedgersService} from '../ledgers/ledgers.service';
import {LOGGER} from '../logger';
import {AccountsRepository} from './accounts.repository';
import {AppleTokensService} from './appleTokens.service';
import {logDeletion} from './deletionLog';
import {lockCallerAccount} from './lockAccount';

/** Changing this would change every account's id. */
const ACCOUNT_ID_NAMESPACE = '6f1c2f0e-5b7a-4d53-9a0c-3d8e7b41c6a9';

interface VerifiedIdentity {
  provider: IdentityProviderName;
  subject: string;
  name?: string;
  authorizationCode?: string;
  isRenewal?: boolean;
}

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountsRepository,
    private readonly ledgers: LedgersRepository,
    private readonly ledgersService: LedgersService,
    private readonly appleTokens: AppleTokensService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Returns the identity's account, creating it unless `isRenewal`. `name` applies only while the account has none. */
  async registerAccount(identity: VerifiedIdentity): Promise<Account> {
    const {provider, subject, name = '', authorizationCode} = identity;
    const id = createNameBasedUuid(
      `${provider}:${subject}`,
      ACCOUNT_ID_NAMESPACE,
    );
    const displayName = truncateText(
      sanitizeText(name),
      LIMITS.displayNameLength,
    );
    const appleRefreshToken =
      provider === 'apple'
        ? await this.appleTokens.exchangeCode(authorizationCode)
        : null;
    return this.database.runInTransaction(async transaction => {
      if (!identity.isRenewal) {
        await this.accounts.insertAccount(transaction, {id, provider});
      }
      const account = await lockCallerAccount(transaction, id);
      if (appleRefreshToken) {
        await this.accounts.updateAppleRefreshToken(
          transaction,
          id,
          appleRefreshToken,
        );
      }
      return displayName && !account.displayName
        ? this.saveDisplayName(transaction, {...account, displayName})
        : account;
    });
  }

  renameAccount(accountId: string, displayName: string): Promise<Account> {
    return this.database.runInTransaction(async transaction => {
      const account = await lockCallerAccount(transaction, accountId);
      return this.saveDisplayName(transaction, {...account, displayName});
    });
  }

  /** Deletes the account's own ledgers, and removes it and its name from the others. */
  async deleteAccount(accountId: string): Promise<AccountDeletion> {
    const {provider, appleRefreshToken} = await this.database.runInTransaction(
      async transaction => {
        const account = await lockCallerAccount(transaction, accountId);
        await this.removeFromLedgers(transaction, accountId);
        const token = await this.accounts.deleteAccount(transaction, accountId);
        return {...account, appleRefreshToken: token};
      },
    );
    logDeletion(this.logger, accountId);
    return {
      requiresManualRevocation:
        provider === 'apple' &&
        !(await this.appleTokens.revokeToken(appleRefreshToken)),
    };
  }

  private async removeFromLedgers(
    transaction: Transaction,
    id: string,
  ): Promise<void> {
    const memberships = await this.ledgers.lockLedgersOfUser(transaction, id);
    for (const {ledgerId, role} of memberships) {
      if (role === 'owner') {
        await this.ledgersService.commitRecords(transaction, ledgerId, [
          createTombstone('ledger', {ledgerId, id: ledgerId}),
        ]);
      } else {
        await this.ledgersService.updateParticipant(
          transaction,
          {ledgerId, id},
          {displayName: '', isActive: false},
        );
      }
    }
  }

  private async saveDisplayName(
    transaction: Transaction,
    account: Account,
  ): Promise<Account> {
    const {id, displayName} = account;
    await this.accounts.updateDisplayName(transaction, account);
    const memberships = await this.ledgers.lockLedgersOfUser(transaction, id);
    for (const {ledgerId} of memberships.filter(({isListed}) => isListed)) {
      await this.ledgersService.updateParticipant(
        transaction,
        {ledgerId, id},
        {displayName},
      );
    }
    return account;
  }
}
