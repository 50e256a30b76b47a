/** Record factories for the tests, benchmarks and sample data. */
import {getInitialStatus} from '../classification';
import {createRecord} from '../merge';
import {convertToCny} from '../money';
import {
  type Attachment,
  type Comment,
  type Expense,
  getLikeId,
  type Ledger,
  type Like,
} from '../records';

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

function getChildFields({ledgerId, id, createdBy, createdAt}: Expense) {
  return {
    ledgerId,
    id: crypto.randomUUID(),
    expenseId: id,
    createdBy,
    createdAt,
  };
}

export function createTestAttachment(
  expense: Expense,
  overrides?: Partial<Attachment>,
): Attachment {
  const file = {
    kind: 'receipt',
    mimeType: 'image/jpeg',
    byteSize: 16,
    pageCount: 1,
    ocrText: 'TOTAL 56.75',
  } as const;
  return createRecord(
    'attachment',
    {...getChildFields(expense), ...file, ...overrides},
    1,
  );
}

export function createTestComment(
  expense: Expense,
  overrides?: Partial<Comment>,
): Comment {
  const fields = {...getChildFields(expense), parentId: null, body: '一路平安'};
  return createRecord('comment', {...fields, ...overrides}, 1);
}

export function createTestLike(expense: Expense, createdBy: string): Like {
  const id = getLikeId(expense.id, createdBy);
  return createRecord(
    'like',
    {...getChildFields(expense), id, createdBy, isLiked: true},
    1,
  );
}
