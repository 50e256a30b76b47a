import {
  addPeriods,
  combineDateAndTime,
  type Expense,
  fromMinorUnits,
  type ReimbursementStatus,
  toInstant,
} from '@tallygoose/core';
import {createTestExpense} from '@tallygoose/core/testing';
import type {Clock} from '../../src/platform/clock';
import {getToday} from '../../src/utils/getToday';
import type {ExpenseTemplate, SampleLedger} from './sampleLedgers';

export const SAMPLE_RATES: Record<string, string> = {
  CNY: '1',
  SAR: '1.92',
  EUR: '7.8',
  USD: '7.2',
  AED: '1.9605174',
};

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Multiples of an irrational number spread evenly over the range, and are the same in every run. */
function getAmount(
  {amountRange: [minAmount, maxAmount]}: ExpenseTemplate,
  daysAgo: number,
) {
  const quarterCount = Math.round(
    (((daysAgo + 1) * GOLDEN_RATIO) % 1) * (maxAmount - minAmount) * 4,
  );
  return fromMinorUnits(Math.round(minAmount * 100) + quarterCount * 25);
}

function getStatus(daysAgo: number): ReimbursementStatus {
  return daysAgo < 14 ? 'pending' : daysAgo < 45 ? 'submitted' : 'reimbursed';
}

export function createSampleExpenses(
  {kind, templates}: SampleLedger,
  owner: Pick<Expense, 'ledgerId' | 'createdBy'>,
  clock: Clock,
): Expense[] {
  const utcOffsetMinutes = clock.getUtcOffsetMinutes();
  const expenses = templates.flatMap(template =>
    template.daysAgo.map(daysAgo => {
      const {merchant, category, currency, time, tags, note = ''} = template;
      const date = addPeriods(getToday(clock), 'day', -daysAgo);
      const occurredAt = combineDateAndTime(date, time, utcOffsetMinutes);
      return createTestExpense({
        ...owner,
        amount: getAmount(template, daysAgo),
        currency,
        rateToCny: SAMPLE_RATES[currency],
        rateDate: date,
        kind,
        status: kind === 'business' ? getStatus(daysAgo) : null,
        occurredAt,
        utcOffsetMinutes,
        merchant,
        category,
        note,
        tags,
        createdAt: occurredAt,
      });
    }),
  );
  return expenses.filter(
    ({occurredAt}) => occurredAt <= toInstant(clock.getTime()),
  );
}
