import fc from 'fast-check';
import {mergeRecords, updateRecord} from './merge';
import {createTombstone} from './records';
import {createTestExpense} from './testing';

const expense = createTestExpense();
const createdTimestamp = expense.timestamps.money;

describe('updateRecord', () => {
  it('stamps only the groups whose values changed', () => {
    const updated = updateRecord(
      expense,
      {merchant: 'Careem', amount: expense.amount},
      createdTimestamp + 50,
    );
    expect(updated.timestamps).toEqual({
      ...expense.timestamps,
      merchant: createdTimestamp + 50,
    });
  });

  it('stamps after the previous write when the clock is behind', () => {
    expect(updateRecord(expense, {note: 'Tip'}, 0).timestamps.note).toBe(
      createdTimestamp + 1,
    );
  });

  it('ignores changes to immutable fields', () => {
    expect(
      updateRecord(expense, {createdBy: 'other'}, createdTimestamp + 1),
    ).toBe(expense);
  });
});

describe('mergeRecords', () => {
  it('keeps concurrent edits of different groups', () => {
    const submitted = updateRecord(
      expense,
      {status: 'submitted'},
      createdTimestamp + 1,
    );
    const recategorized = updateRecord(
      expense,
      {category: 'other'},
      createdTimestamp + 2,
    );
    expect(mergeRecords(submitted, recategorized)).toMatchObject({
      status: 'submitted',
      category: 'other',
    });
  });

  it('takes all money fields from the later write', () => {
    const earlier = updateRecord(
      expense,
      {currency: 'AED', rateToCny: '2', cnyAmount: '113.50'},
      createdTimestamp + 1,
    );
    const later = updateRecord(
      expense,
      {amount: '100.00', cnyAmount: '192.00'},
      createdTimestamp + 2,
    );
    expect(mergeRecords(earlier, later)).toEqual(later);
  });

  it('prefers a tombstone to any edit', () => {
    const tombstone = createTombstone('expense', expense);
    expect(mergeRecords(tombstone, expense)).toBe(tombstone);
    expect(mergeRecords(expense, tombstone)).toBe(tombstone);
  });

  it('is commutative, associative and idempotent', () => {
    const versionArbitrary = fc
      .tuple(
        fc.record(
          {merchant: fc.string(), note: fc.string()},
          {requiredKeys: []},
        ),
        fc.nat(3),
      )
      .map(([changes, delayMs]) =>
        updateRecord(expense, changes, createdTimestamp + delayMs),
      );
    fc.assert(
      fc.property(
        versionArbitrary,
        versionArbitrary,
        versionArbitrary,
        (first, second, third) => {
          const merged = mergeRecords(first, second);
          expect(mergeRecords(second, first)).toEqual(merged);
          expect(mergeRecords(first, mergeRecords(second, third))).toEqual(
            mergeRecords(merged, third),
          );
          expect(mergeRecords(merged, second)).toBe(merged);
        },
      ),
      {seed: 20270107},
    );
  });
});
