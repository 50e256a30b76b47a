import {LIMITS} from '@tallygoose/core';
import sql from 'sql-template-tag';
import {recordQueryPlans} from '../../test/support/queryPlans';
import {
  createTestContext,
  saveTestExpenses,
} from '../../test/support/testContext';
import {listLedgers} from '../database/ledgerRepository';
import {
  createLedger,
  deleteLedger,
  getMonthTotals,
  renameLedger,
} from './ledgers';

const listLedgerNames = async ({database, userId}) =>
  (await listLedgers(database, userId)).map(({name}) => name);

it('makes the creator the only participant and the owner', async () => {
  const {context, ledgerId} = await createTestContext();
  expect(await listLedgers(context.database, context.userId)).toMatchObject([
    {id: ledgerId, name: 'Family', role: 'owner', isShared: false},
  ]);
});

it.each([
  ["  O'Brien; DROP TABLE ledgers  ", "O'Brien; DROP TABLE ledgers"],
  ['家\u0000庭\ud800', '家庭'],
  ['🪿'.repeat(LIMITS.ledgerNameLength), '🪿'.repeat(LIMITS.ledgerNameLength)],
])('stores the name %j as text', async (name, expectedName) => {
  const {context, ledgerId} = await createTestContext();
  await renameLedger(context, {ledgerId, name});
  expect(await listLedgerNames(context)).toEqual([expectedName]);
});

it.each([
  [' \u3000', 'ledgers.nameMissing'],
  ['a'.repeat(LIMITS.ledgerNameLength + 1), 'errors.textTooLong'],
])('rejects the name %j', async (name, expectedKey) => {
  const {context} = await createTestContext();
  await expect(createLedger(context, name)).rejects.toThrow(expectedKey);
  expect(await listLedgerNames(context)).toEqual(['Family']);
});

it('rejects a ledger beyond the limit', async () => {
  const {context} = await createTestContext();
  for (let index = 1; index < LIMITS.ledgersPerAccount; index++) {
    await createLedger(context, `Ledger ${index}`);
  }
  await expect(createLedger(context, 'Extra')).rejects.toThrow(
    'ledgers.tooMany',
  );
});

it('replaces a deleted ledger and its contents with one queued tombstone', async () => {
  const {context, ledgerId} = await createTestContext();
  await saveTestExpenses(context, ledgerId, [{tags: ['trip']}]);
  await deleteLedger(context, ledgerId);
  const {queryRows} = context.database;
  expect(await listLedgerNames(context)).toEqual([]);
  expect(
    await queryRows(
      sql`SELECT id FROM expenses UNION SELECT tag FROM expense_tags`,
    ),
  ).toEqual([]);
  expect(await queryRows(sql`SELECT record_type, id FROM outbox`)).toEqual([
    {record_type: 'ledger', id: ledgerId},
  ]);
});

describe('getMonthTotals', () => {
  it('assigns an expense to a month by its own UTC offset', async () => {
    const {context, ledgerId} = await createTestContext();
    context.platform.clock.utcOffsetMinutes = 480;
    await saveTestExpenses(context, ledgerId, [
      {
        amount: '100.00',
        occurredAt: '2027-01-31T05:00:00.000Z',
        utcOffsetMinutes: 240,
      },
      {
        amount: '10.00',
        occurredAt: '2027-01-31T19:00:00.000Z',
        utcOffsetMinutes: 180,
      },
      {amount: '-1.00', kind: 'personal'},
      {
        amount: '1000.00',
        occurredAt: '2027-01-31T19:00:00.000Z',
        utcOffsetMinutes: 480,
      },
    ]);
    expect(await getMonthTotals(context, '2027-01-15')).toEqual({
      byLedgerId: {[ledgerId]: '209.28'},
      owned: {personal: '-1.92', business: '211.20'},
    });
  });

  it('reads one range of a covering index', async () => {
    const {context} = await createTestContext();
    const plans = await recordQueryPlans(context.database, database =>
      getMonthTotals({...context, database}, '2027-01-15'),
    );
    expect(plans).toEqual([
      expect.stringContaining(
        'COVERING INDEX expenses_by_date (ledger_id=? AND local_date>? AND local_date<?)',
      ),
    ]);
  });
});
