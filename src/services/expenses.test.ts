import {parseAmountInput} from '@tallygoose/core';
import sql from 'sql-template-tag';
import {
  createTestContext,
  createTestRateSet,
  saveTestExpenses,
} from '../../test/support/testContext';
import {addTestMember} from '../../test/support/testMembers';
import {findRecords} from '../database/recordRepository';
import {expenseTable} from '../database/recordTables';
import {
  changeExpenseStatus,
  deleteExpense,
  setSettledAmount,
  updateExpense,
} from './expenses';

let context;
let expense;
let key;

const readExpense = () => expenseTable.findRow(context.database, key);

const readOutbox = () => context.database.queryRows(sql`SELECT * FROM outbox`);

async function editExpense(changes, manualRate) {
  await updateExpense(context, {...key, changes, manualRate});
  return readExpense();
}

const changeStatus = status =>
  changeExpenseStatus(context, {keys: [key], status});

// 100 SAR was saved at 1.92. The next day's rate is 2.
beforeEach(async () => {
  const device = await createTestContext({
    rateSet: {...createTestRateSet({SAR: '2', EUR: '7.8'}), date: '2027-01-08'},
  });
  context = device.context;
  [expense] = await saveTestExpenses(context, device.ledgerId, [
    {amount: '100.00'},
  ]);
  key = {ledgerId: expense.ledgerId, id: expense.id};
  context.platform.clock.time += 86_400_000;
});

describe('updateExpense', () => {
  it('keeps the saved rate and stamps only the edited group', async () => {
    const outbox = await readOutbox();
    expect(await editExpense({merchant: ' Careem '})).toEqual({
      ...expense,
      merchant: 'Careem',
      cnyAmount: '192.00',
      timestamps: {...expense.timestamps, merchant: context.getTimestamp()},
    });
    expect(await readOutbox()).not.toEqual(outbox);
  });

  it('writes nothing when the amount is retyped as 100.0', async () => {
    const outbox = await readOutbox();
    const {amount} = parseAmountInput('100.0');
    expect(await editExpense({amount, currency: 'SAR'})).toEqual(expense);
    expect(await readOutbox()).toEqual(outbox);
  });

  it.each([
    [{amount: '101.00'}, '2', '202.00'],
    [{amount: '-100.00'}, '2', '-200.00'],
    [{currency: 'EUR'}, '7.8', '780.00'],
    [{currency: 'CNY'}, '1', '100.00'],
  ])(
    'converts %j at the current rate',
    async (changes, rateToCny, cnyAmount) => {
      expect(await editExpense(changes)).toMatchObject({
        rateToCny,
        cnyAmount,
        rateDate: '2027-01-08',
      });
    },
  );

  it('rounds a refund to the same magnitude as its expense', async () => {
    context.rateSet = createTestRateSet({SAR: '1.9'});
    expect((await editExpense({amount: '10.25'})).cnyAmount).toBe('19.48');
    expect((await editExpense({amount: '-10.25'})).cnyAmount).toBe('-19.48');
  });

  it('needs a manual rate only for a new amount in a currency that the RateSet lacks', async () => {
    context.rateSet = createTestRateSet({EUR: '7.8'});
    expect((await editExpense({note: 'Airport'})).cnyAmount).toBe('192.00');
    await expect(editExpense({amount: '30.00'})).rejects.toThrow(
      'expenseForm.missing.rate',
    );
    expect((await editExpense({amount: '30.00'}, '1.9')).cnyAmount).toBe(
      '57.00',
    );
  });

  it('keeps the time and its UTC offset in another time zone', async () => {
    context.platform.clock.utcOffsetMinutes = 480;
    expect(await editExpense({amount: '1.00'})).toMatchObject({
      occurredAt: expense.occurredAt,
      utcOffsetMinutes: 180,
    });
  });

  it('changes the kind only while the status is pending', async () => {
    expect((await editExpense({kind: 'personal'})).status).toBeNull();
    expect((await editExpense({kind: 'business'})).status).toBe('pending');
    await changeStatus('submitted');
    expect((await editExpense({kind: 'business'})).status).toBe('submitted');
    await expect(editExpense({kind: 'personal'})).rejects.toThrow(
      'expenseForm.kindLocked',
    );
  });

  it.each([
    ['errors.textTooLong', {merchant: 'a'.repeat(121)}],
    ['expenseForm.amountErrors.tooLarge', {amount: '500000000000.00'}],
  ])('rejects with %s and changes nothing', async (expectedError, changes) => {
    await expect(editExpense(changes)).rejects.toThrow(expectedError);
    expect(await readExpense()).toEqual(expense);
  });
});

describe('changeExpenseStatus', () => {
  it('moves one step forward or back', async () => {
    const statuses = [];
    for (const status of [
      'reimbursed',
      'submitted',
      'reimbursed',
      'pending',
      'submitted',
      'pending',
    ]) {
      await changeStatus(status);
      statuses.push((await readExpense()).status);
    }
    expect(statuses).toEqual([
      'pending',
      'submitted',
      'reimbursed',
      'reimbursed',
      'submitted',
      'pending',
    ]);
  });

  it('returns the keys of only the expenses that it changed', async () => {
    const others = await saveTestExpenses(context, key.ledgerId, [
      {kind: 'personal'},
      {status: 'submitted'},
    ]);
    expect(
      await changeExpenseStatus(context, {
        keys: [key, ...others],
        status: 'submitted',
      }),
    ).toEqual([key]);
  });
});

describe('setSettledAmount', () => {
  async function settleExpense(amount) {
    await setSettledAmount(context, {...key, amount});
    return readExpense();
  }

  it('sets and removes the amount without changing cnyAmount', async () => {
    expect(await settleExpense('195.30')).toMatchObject({
      settledCnyAmount: '195.30',
      cnyAmount: '192.00',
    });
    expect((await settleExpense(null)).settledCnyAmount).toBeNull();
  });

  it.each([
    [{merchant: 'Careem'}, '195.30'],
    [{amount: '90.00'}, null],
    [{currency: 'EUR'}, null],
  ])('after the edit %j is %j', async (changes, expected) => {
    await settleExpense('195.30');
    expect((await editExpense(changes)).settledCnyAmount).toBe(expected);
  });

  it('takes the sign of the expense', async () => {
    expect((await settleExpense('-195.30')).settledCnyAmount).toBe('195.30');
    await editExpense({amount: '-100.00'});
    expect((await settleExpense('195.30')).settledCnyAmount).toBe('-195.30');
  });

  it.each([{kind: 'personal'}, {currency: 'CNY'}])(
    'rejects an expense with %j',
    async changes => {
      await editExpense(changes);
      await expect(settleExpense('195.30')).rejects.toThrow('notApplicable');
    },
  );
});

describe('deleteExpense', () => {
  it('leaves a tombstone, which a later edit does not replace', async () => {
    await deleteExpense(context, key);
    await expect(editExpense({note: 'Late'})).rejects.toThrow('errors.deleted');
    expect(await changeStatus('submitted')).toEqual([]);
    expect(await findRecords(context.database, [expense])).toEqual([
      {type: 'expense', ...key, deleted: true},
    ]);
  });
});

describe('permissions', () => {
  it.each([
    [
      'updateExpense',
      member => updateExpense(member, {...key, changes: {note: 'Edited'}}),
    ],
    [
      'changeExpenseStatus',
      member => changeExpenseStatus(member, {keys: [key], status: 'submitted'}),
    ],
    [
      'setSettledAmount',
      member => setSettledAmount(member, {...key, amount: '1.00'}),
    ],
    ['deleteExpense', member => deleteExpense(member, key)],
  ])('%s is for active editors', async (_, runUseCase) => {
    for (const access of [
      {role: 'viewer'},
      {role: 'editor', isActive: false},
    ]) {
      const member = await addTestMember(context, key.ledgerId, access);
      await expect(runUseCase(member)).rejects.toThrow('errors.forbidden');
    }
    expect(await readExpense()).toEqual(expense);
    await runUseCase(
      await addTestMember(context, key.ledgerId, {role: 'editor'}),
    );
    expect(await readExpense()).not.toEqual(expense);
  });
});
