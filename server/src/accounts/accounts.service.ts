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
import {Integrations} from '../integrations';
import {LedgersRepository} from '../ledgers/ledgers.repository';
import {LedgersService} from '../ledgers/ledgers.service';
import {LOGGER} from '../logger';
import {AccountsRepository} from './accounts.repository';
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
    private readonly integrations: Integrations,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Returns the identity's account, creating it unless `isRenewal`. `name` applies only while the account has none. */
  async registerAccount(identity: VerifiedIdentity): Promise<Account> {
    const {provider, subject, name = ''} = identity;
    const id = createNameBasedUuid(
      `${provider}:${subject}`,
      ACCOUNT_ID_NAMESPACE,
    );
    const displayName = truncateText(
      sanitizeText(name),
      LIMITS.displayNameLength,
    );
    const appleRefreshToken = await this.exchangeAppleCode(identity);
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
  async deleteAccount({id, provider}: Account): Promise<AccountDeletion> {
    const appleRefreshToken = await this.database.runInTransaction(
      async transaction => {
        await lockCallerAccount(transaction, id);
        const memberships = await this.ledgers.lockLedgersOfUser(
          transaction,
          id,
        );
        for (const {ledgerId, role} of memberships) {
          if (role === 'owner') {
            const tombstone = createTombstone('ledger', {
              ledgerId,
              id: ledgerId,
            });
            await this.ledgersService.commitRecords(transaction, ledgerId, [
              tombstone,
            ]);
          } else {
            await this.ledgersService.updateParticipant(
              transaction,
              {ledgerId, id},
              {displayName: '', isActive: false},
            );
          }
        }
        return this.accounts.deleteAccount(transaction, id);
      },
    );
    logDeletion(this.logger, id);
    return {
      requiresManualRevocation:
        provider === 'apple' &&
        !(await this.revokeAppleToken(appleRefreshToken)),
    };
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

  /** A failure does not block sign-in; it only makes a later revocation manual. */
  private async exchangeAppleCode({
    provider,
    authorizationCode,
  }: VerifiedIdentity): Promise<string | null> {
    const {appleAuthorization} = this.integrations;
    if (provider !== 'apple' || !authorizationCode || !appleAuthorization) {
      return null;
    }
    try {
      return await appleAuthorization.exchangeCode(authorizationCode);
    } catch (err) {
      this.logger.warn({err}, 'Apple code exchange failed');
      return null;
    }
  }

  /** Returns whether the token was revoked. */
  private async revokeAppleToken(
    refreshToken: string | null,
  ): Promise<boolean> {
    const {appleAuthorization} = this.integrations;
    if (!refreshToken || !appleAuthorization) {
      return false;
    }
    try {
      await appleAuthorization.revokeToken(refreshToken);
      return true;
    } catch (err) {
      this.logger.warn({err}, 'Apple token revocation failed');
      return false;
    }
  }
}
