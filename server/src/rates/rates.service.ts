import {Inject, Injectable} from '@nestjs/common';
import {
  BASE_CURRENCY,
  type RateSet,
  rateSetSchema,
  toInstant,
} from '@tallygoose/core';
import {ApiError} from '@tallygoose/core/protocol';
import {millisecondsInMinute} from 'date-fns/constants';
import {isSameHour} from 'date-fns/isSameHour';
import type {Logger} from 'pino';
import {Clock} from '../clock';
import {Integrations} from '../integrations';
import {LOGGER} from '../logger';
import {deriveRates} from './deriveRates';
import {parseEcbFile} from './parseEcbFile';
import {RatesRepository} from './rates.repository';

const RETRY_DELAY_MS = millisecondsInMinute;

/** Serves the stored RateSet, which the first request of each hour refreshes from the feed. */
@Injectable()
export class RatesService {
  private lastRefresh?: {startTime: number; completion: Promise<void>};

  constructor(
    private readonly rates: RatesRepository,
    private readonly integrations: Integrations,
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  async getRateSet(): Promise<RateSet> {
    const now = this.clock.getTime();
    const storedRateSet = await this.rates.findLatestRateSet();
    if (storedRateSet && isSameHour(storedRateSet.fetchedAt, now)) {
      return storedRateSet;
    }
    if (
      !this.lastRefresh ||
      now - this.lastRefresh.startTime >= RETRY_DELAY_MS
    ) {
      this.lastRefresh = {startTime: now, completion: this.refreshRateSet(now)};
    }
    await this.lastRefresh.completion;
    const rateSet = await this.rates.findLatestRateSet();
    if (!rateSet) {
      throw new ApiError('service_unavailable', 'rate feed is unavailable');
    }
    return rateSet;
  }

  private async refreshRateSet(now: number): Promise<void> {
    try {
      const {date, quotes} = parseEcbFile(
        await this.integrations.rateFeed.fetchDailyFile(),
      );
      await this.rates.saveRateSet(
        rateSetSchema.parse({
          date,
          base: BASE_CURRENCY,
          rates: deriveRates(quotes),
          fetchedAt: toInstant(now),
        }),
      );
    } catch (err) {
      this.logger.warn({err}, 'rate refresh failed');
    }
  }
}
