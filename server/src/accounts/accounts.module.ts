import {Module} from '@nestjs/common';
import {LedgersModule} from '../ledgers/ledgers.module';
import {AccountsController} from './accounts.controller';
import {AccountsRepository} from './accounts.repository';
import {AccountsService} from './accounts.service';
import {AppleTokensService} from './appleTokens.service';

@Module({
  imports: [LedgersModule],
  controllers: [AccountsController],
  providers: [AccountsService, AccountsRepository, AppleTokensService],
  exports: [AccountsService],
})
export class AccountsModule {}
