import {Body, Controller, Delete, Get, Patch} from '@nestjs/common';
import {
  type Account,
  type AccountDeletion,
  accountDeletionSchema,
  accountSchema,
  type AccountUpdate,
  accountUpdateSchema,
} from '@tallygoose/core/protocol';
import {CurrentAccount} from '../auth/decorators';
import {JsonResponse} from '../http/decorators';
import {AccountsService} from './accounts.service';

@Controller('account')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get()
  @JsonResponse(accountSchema)
  getAccount(@CurrentAccount() account: Account): Account {
    return account;
  }

  @Patch()
  @JsonResponse(accountSchema)
  updateAccount(
    @CurrentAccount() account: Account,
    @Body({schema: accountUpdateSchema}) {displayName}: AccountUpdate,
  ): Promise<Account> {
    return this.accounts.renameAccount(account.id, displayName);
  }

  @Delete()
  @JsonResponse(accountDeletionSchema)
  deleteAccount(@CurrentAccount() account: Account): Promise<AccountDeletion> {
    return this.accounts.deleteAccount(account.id);
  }
}
