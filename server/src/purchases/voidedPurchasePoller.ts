import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {toInstant} from '@tallygoose/core';
import {millisecondsInHour} from 'date-fns/constants';
import type {Logger} from 'pino';
import {Clock} from '../clock';
import {Integrations} from '../integrations';
import {LOGGER} from '../logger';
import type {PlayStore} from './playStore';
import {PurchasesRepository} from './purchases.repository';

const POLL_INTERVAL_MS = millisecondsInHour;

/** Imports Google Play's refunds at startup and hourly. The import is idempotent, so instances need no coordination. */
@Injectable()
export class VoidedPurchasePoller
  implements OnApplicationBootstrap, OnModuleDestroy
{
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly purchases: PurchasesRepository,
    private readonly integrations: Integrations,
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  onApplicationBootstrap(): void {
    const {playStore} = this.integrations;
    if (playStore) {
      this.importRefunds(playStore);
      this.timer = setInterval(
        () => this.importRefunds(playStore),
        POLL_INTERVAL_MS,
      );
    }
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private async importRefunds(playStore: PlayStore): Promise<void> {
    try {
      const tokens = await playStore.listVoidedPurchaseTokens();
      const statedAt = toInstant(this.clock.getTime());
      await this.purchases.saveStatuses(
        tokens.map(id => ({store: 'google', id, isRefunded: true, statedAt})),
      );
    } catch (err) {
      this.logger.warn({err}, 'import of voided purchases failed');
    }
  }
}
