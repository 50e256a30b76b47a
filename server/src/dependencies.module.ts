import {type DynamicModule, Module} from '@nestjs/common';
import type {Logger} from 'pino';
import {Clock} from './clock';
import {CONFIG, type Config} from './config';
import {Database} from './database/database';
import {Integrations} from './integrations';
import {LOGGER} from './logger';

/** What an entry point passes to the application. */
export interface AppDependencies {
  config: Config;
  integrations: Integrations;
  clock: Clock;
  logger: Logger;
}

/** Provides `AppDependencies` and the database to every module. */
@Module({})
export class DependenciesModule {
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
    return {
      module: DependenciesModule,
      global: true,
      providers,
      exports: providers,
    };
  }
}
