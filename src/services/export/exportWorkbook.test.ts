import {openArchive, openWorkbook} from '../../../test/support/exportedFiles';
import {
  createTestContext,
  saveTestExpenses,
} from '../../../test/support/testContext';
import {
  createSelection,
  runTestExport,
} from '../../../test/support/testExports';
import {addTestMember} from '../../../test/support/testMembers';

let context, ledgerId;

beforeEach(async () => {
  ({context, ledgerId} = await createTestContext());
});

const exportTimeline = filter =>
  runTestExport(context, {filter: {ledgerIds: [ledgerId], ...filter}});

it('exports the personal and business results of a search, oldest first', async () => {
  const {userId} = await addTestMember(context, ledgerId, {role: 'editor'});
  await saveTestExpenses(context, ledgerId, [
    {tags: ['trip']},
    {
      kind: 'personal',
      tags: ['trip', 'Dubai'],
      createdBy: userId,
      occurredAt: '2026-03-01T09:00:00.000Z',
    },
    {tags: ['trip'], merchant: 'Panda'},
    {},
  ]);
  const {fileName, bytes} = await exportTimeline({
    tag: 'trip',
    searchText: 'airport',
  });
  expect(fileName).toBe('Expenses_2027-01-07.xlsx');
  expect(openWorkbook(bytes).listRecords('Expenses')).toMatchObject([
    {
      Type: 'Personal',
      Tags: 'Trip · Dubai',
      Ledger: 'Family',
      'Added by': 'Mum',
    },
    {Type: 'Business', Status: 'Pending'},
    {Date: 'Total', 'Amount (CNY)': 217.92},
  ]);
});

it('rejects an empty selection', async () => {
  await expect(exportTimeline()).rejects.toThrow('exporting.errors.empty');
});

it('divides 5,001 expenses between two workbooks, and rejects them as a claim', async () => {
  await saveTestExpenses(context, ledgerId, Array(5001).fill({}));
  const {fileNames, readFile, workbook} = await openArchive(
    (await exportTimeline()).bytes,
  );
  expect(fileNames).toEqual([
    'Expenses_2027-01-07_1.xlsx',
    'Expenses_2027-01-07_2.xlsx',
  ]);
  const totals = [workbook, openWorkbook(await readFile(fileNames[1]))].map(
    part => part.listRecords('Expenses').at(-1)['Amount (CNY)'],
  );
  expect(totals).toEqual([544_800, 108.96]);
  await expect(
    runTestExport(context, {selection: createSelection(ledgerId)}),
  ).rejects.toThrow('exporting.errors.tooManyExpenses');
});
