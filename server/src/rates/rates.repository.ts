import {Injectable} from '@nestjs/common';
import {BASE_CURRENCY, type RateSet} from '@tallygoose/core';
import {Database} from '../database/database';

@Injectable()
export class RatesRepository {
  constructor(private readonly database: Database) {}

  async findLatestRateSet(): Promise<RateSet | undefined> {
    const [row] = await this.database.queryRows<Omit<RateSet, 'base'>>(
      `SELECT to_char(date, 'YYYY-MM-DD') AS date, rates, fetched_at AS "fetchedAt"
       FROM rate_sets ORDER BY rate_sets.date DESC LIMIT 1`,
    );
    return row && {...row, base: BASE_CURRENCY};
  }

  async saveRateSet({date, rates, fetchedAt}: RateSet): Promise<void> {
    await this.database.queryRows(
      `INSERT INTO rate_sets (date, rates, fetched_at) VALUES ($1, $2, $3)
       ON CONFLICT (date) DO UPDATE SET rates = excluded.rates, fetched_at = excluded.fetched_at`,
      [date, rates, fetchedAt],
    );
  }
}
