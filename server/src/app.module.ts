import {type DynamicModule, Module} from '@nestjs/common';
import {AccountsModule} from './accounts/accounts.module';
import {AiModule} from './ai/ai.module';
import {AttachmentsModule} from './attachments/attachments.module';
import {AuthModule} from './auth/auth.module';
import {type AppDependencies, DependenciesModule} from './dependencies.module';
import {HealthController} from './health/health.controller';
import {InvitesModule} from './invites/invites.module';
import {ParticipantsModule} from './participants/participants.module';
import {PurchasesModule} from './purchases/purchases.module';
import {RatesModule} from './rates/rates.module';
import {SyncModule} from './sync/sync.module';
import {WebModule} from './web/web.module';

@Module({
  imports: [
    AccountsModule,
    AiModule,
    AttachmentsModule,
    AuthModule,
    InvitesModule,
    ParticipantsModule,
    PurchasesModule,
    RatesModule,
    SyncModule,
    WebModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static forRoot(dependencies: AppDependencies): DynamicModule {
    return {
      module: AppModule,
      imports: [DependenciesModule.forRoot(dependencies)],
    };
  }
}
