import {type DynamicModule, Module} from '@nestjs/common';
import type {Logger} from 'pino';
import {AccountsModule} from './accounts/accounts.module';
import {AiModule} from './ai/ai.module';
import {AttachmentsModule} from './attachments/attachments.module';
import {AuthModule} from './auth/auth.module';
import {Clock} from './clock';
import {CONFIG, type Config} from './config';
import {Database} from './database/database';
import {HealthController} from './health/health.controller';
import {Integrations} from './integrations';
import {InvitesModule} from './invites/invites.module';
import {LOGGER} from './logger';
import {ParticipantsModule} from './participants/participants.module';
import {PurchasesModule} from './purchases/purchases.module';
import {RatesModule} from './rates/rates.module';
import {SyncModule} from './sync/sync.module';
import {WebModule} from './web/web.module';

/** What an entry point hands to the server. */
export interface AppDependencies {
  config: Config;
  integrations: Integrations;
  clock: Clock;
  logger: Logger;
}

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
  static forRoot({
    config,
    integrations,
    clock,
    logger,
  }: AppDependencies): DynamicModule {
    const providers = [
      {provide: CONFIG, useValue: config},
      {provide: Integrations, useValue: integrations},
      {provide: Clock, useValue: clock},
      {provide: LOGGER, useValue: logger},
      Database,
    ];
    return {module: AppModule, global: true, providers, exports: providers};
  }
}
