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
import {verifyAppStoreNotification} from './appStore';
import {
  APP_STORE_ENVIRONMENTS,
  type AppStoreEnvironment,
} from './appStoreServerApi';
import {PurchasesRepository} from './purchases.repository';
import type {PurchaseStatus} from './purchaseStatus';

const POLL_INTERVAL_MS = millisecondsInHour;

/**
 * Imports both stores' refunds at startup and hourly. For the App Store, that recovers the notifications that an outage
 * or a restored backup has lost. The import is idempotent, so instances need no coordination.
 */
@Injectable()
export class RefundPoller implements OnApplicationBootstrap, OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly purchases: PurchasesRepository,
    private readonly integrations: Integrations,
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  onApplicationBootstrap(): void {
    this.startImports();
    this.timer = setInterval(() => this.startImports(), POLL_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private startImports(): void {
    this.importStatuses('Google Play', () => this.fetchPlayStatuses());
    for (const environment of APP_STORE_ENVIRONMENTS) {
      this.importStatuses(`App Store ${environment}`, () =>
        this.fetchAppStoreStatuses(environment),
      );
    }
  }

  private async importStatuses(
    source: string,
    fetchStatuses: () => Promise<PurchaseStatus[]>,
  ): Promise<void> {
    try {
      const statuses = await fetchStatuses();
      if (statuses.length > 0) {
        await this.purchases.saveStatuses(statuses);
      }
    } catch (err) {
      this.logger.warn({err, source}, 'refund import failed');
    }
  }

  private async fetchPlayStatuses(): Promise<PurchaseStatus[]> {
    const {playStore} = this.integrations;
    if (!playStore) {
      return [];
    }
    const tokens = await playStore.listVoidedPurchaseTokens();
    const statedAt = toInstant(this.clock.getTime());
    return tokens.map(id => ({
      store: 'google',
      id,
      isRefunded: true,
      statedAt,
    }));
  }

  private async fetchAppStoreStatuses(
    environment: AppStoreEnvironment,
  ): Promise<PurchaseStatus[]> {
    const {appStore} = this.integrations;
    if (!appStore?.serverApi) {
      return [];
    }
    const signedPayloads =
      await appStore.serverApi.listRefundNotifications(environment);
    const statuses = [];
    for (const signedPayload of signedPayloads) {
      try {
        statuses.push(
          await verifyAppStoreNotification(appStore, signedPayload),
        );
      } catch (err) {
        // The history also covers the app's other products.
        this.logger.warn({err}, 'App Store notification skipped');
      }
    }
    return statuses.filter(status => status !== undefined);
  }
}
