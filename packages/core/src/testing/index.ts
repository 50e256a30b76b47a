/** Record factories for the tests and benchmarks of every workspace. */
import {getInitialStatus} from '../classification';
import {createRecord} from '../merge';
import {convertToCny} from '../money';
import type {Expense, Ledger} from '../records';

const CREATED_AT = '2027-01-07T06:30:00.000Z';

export function createTestLedger(overrides: Partial<Ledger> = {}): Ledger {
  const {id = crypto.randomUUID()} = overrides;
  const fields = {
    ledgerId: id,
    id,
    name: 'Family',
    ownerId: crypto.randomUUID(),
    createdAt: CREATED_AT,
  };
  return {
    ...createRecord('ledger', fields, Date.parse(CREATED_AT)),
    ...overrides,
  };
}

/** `cnyAmount` and `status` follow from the other fields unless they are overridden. */
export function createTestExpense(overrides: Partial<Expense> = {}): Expense {
  const {amount = '56.75', rateToCny = '1.92', kind = 'business'} = overrides;
  const expense = createRecord(
    'expense',
    {
      ledgerId: crypto.randomUUID(),
      id: crypto.randomUUID(),
      amount,
      currency: 'SAR',
      rateToCny,
      rateDate: '2027-01-07',
      cnyAmount: convertToCny(amount, rateToCny),
      settledCnyAmount: null,
      kind,
      status: getInitialStatus(kind),
      occurredAt: '2027-01-06T18:00:00.000Z',
      utcOffsetMinutes: 180,
      merchant: 'Airport taxi',
      category: 'transport',
      note: '',
      tags: [],
      createdBy: crypto.randomUUID(),
      createdAt: CREATED_AT,
    },
    Date.parse(CREATED_AT),
  );
  return {...expense, ...overrides};
}
