import {expenseSchema} from './records';
import {createTestExpense} from './testing';

describe('expenseSchema', () => {
  it('counts the merchant length in code points', () => {
    const expense = createTestExpense({merchant: '🚕'.repeat(120)});
    expect(expenseSchema.parse(expense)).toEqual(expense);
  });

  it.each([
    ['a zero amount', {amount: '0.00', cnyAmount: '0.00'}],
    ['a third decimal place', {amount: '1.005'}],
    ['NaN as the amount', {amount: 'NaN'}],
    ['NaN as the rate', {rateToCny: 'NaN'}],
    ['a cnyAmount that differs from the formula', {cnyAmount: '108.97'}],
    ['CNY at a rate other than 1', {currency: 'CNY'}],
    ['a personal expense with a status', {kind: 'personal'}],
    ['year 0000', {occurredAt: '0000-01-01T00:00:00.000Z'}],
    ['a nonexistent date', {rateDate: '2027-02-30'}],
    ['U+0000', {note: 'a\0b'}],
    ['an unpaired surrogate', {note: 'a\ud83d'}],
    ['a merchant of 121 characters', {merchant: 'x'.repeat(121)}],
  ])('rejects %s', (_description, overrides) => {
    expect(
      expenseSchema.safeParse({...createTestExpense(), ...overrides}).success,
    ).toBe(false);
  });
});
