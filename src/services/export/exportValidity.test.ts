import {
  createTestContext,
  saveTestExpenses,
} from '../../../test/support/testContext';
import {
  addImageReceipt,
  createSelection,
  runTestExport,
} from '../../../test/support/testExports';
import {getRecordKey} from '../../utils/recordKeys';
import {saveClaimDetails} from '../claims';
import {changeExpenseStatus, deleteExpense, updateExpense} from '../expenses';

let context, ledgerId, key;

beforeEach(async () => {
  ({context, ledgerId} = await createTestContext());
  const expenses = await saveTestExpenses(context, ledgerId, [{note: ''}, {}]);
  key = getRecordKey(expenses[0]);
});

const setNote = note => updateExpense(context, {...key, changes: {note}});

const CHANGES = {
  'an edit': () => setNote('Airport'),
  'a reverted edit': () => setNote('Airport').then(() => setNote('')),
  'a deletion': () => deleteExpense(context, key),
  'a new status': () =>
    changeExpenseStatus(context, {keys: [key], status: 'submitted'}),
  'a new receipt': () => addImageReceipt(context, key),
  'a new expense': () => saveTestExpenses(context, ledgerId, [{}]),
  'a new claimant': () =>
    saveClaimDetails(context, {
      claimant: 'Lin',
      department: '',
      purpose: '',
      locale: null,
    }),
};

it.each([
  ['an edit', true, 2],
  ['a reverted edit', false, 2],
  ['a deletion', true, 1],
  ['a new status', true, 1],
  ['a new receipt', true, 2],
  ['a new expense', false, 2],
  ['a new claimant', true, 2],
])(
  'after %s, a package has isOutdated %s and %i pending keys',
  async (change, expectedIsOutdated, expectedCount) => {
    const {outcome} = await runTestExport(context, {
      selection: createSelection(ledgerId),
    });
    await CHANGES[change]();
    const {isOutdated, pendingKeys} = await outcome.readValidity();
    expect(isOutdated).toBe(expectedIsOutdated);
    expect(pendingKeys).toHaveLength(expectedCount);
  },
);

it.each([
  ['an edit', true],
  ['a deletion', true],
  ['a new expense', true],
  ['a new receipt', false],
])('after %s, a workbook has isOutdated %s', async (change, isOutdated) => {
  const {outcome} = await runTestExport(context, {
    filter: {ledgerIds: [ledgerId]},
  });
  await CHANGES[change]();
  expect(await outcome.readValidity()).toEqual({isOutdated, pendingKeys: []});
});
