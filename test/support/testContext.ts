import {createTestExpense} from '@tallygoose/core/testing';
import {saveLocalChanges} from '../../src/database/recordRepository';
import {createLedger} from '../../src/services/ledgers';
import {openProfile} from '../../src/services/profile';
import {settingsSchema} from '../../src/types/settings';
import {createTestPlatform} from './testPlatform';

export function createTestRateSet(
  rates = {SAR: '1.92', EUR: '7.8', USD: '7.2'},
) {
  return {
    date: '2027-01-07',
    base: 'CNY',
    rates,
    fetchedAt: '2027-01-07T06:00:00.000Z',
  };
}

/** Returns a `ServiceContext` over a new database, and the id of the one ledger in it. */
export async function createTestContext({
  platform = createTestPlatform(),
  ...overrides
} = {}) {
  const settings = settingsSchema.parse({});
  const context = {
    ...(await openProfile(platform, 'primary')),
    platform,
    settings,
    rateSet: createTestRateSet(),
    invalidateQueries() {},
    ...overrides,
  };
  return {context, ledgerId: await createLedger(context, 'Family')};
}

/** Saves one expense of the context's user for each element of `overridesList`, and returns them. */
export async function saveTestExpenses(
  {database, userId},
  ledgerId,
  overridesList,
) {
  const expenses = overridesList.map(overrides =>
    createTestExpense({ledgerId, createdBy: userId, ...overrides}),
  );
  await database.runTransaction(transaction =>
    saveLocalChanges(transaction, expenses),
  );
  return expenses;
}
