import {createTombstone} from '@tallygoose/core';
import {
  createTestAttachment,
  createTestExpense,
} from '@tallygoose/core/testing';
import {
  createTestContext,
  saveTestExpenses,
} from '../../test/support/testContext';
import {readExpensePage, summarizeExpenses} from './expenseRepository';
import {storeRecords} from './recordRepository';

const DEFAULT_FIELDS = {
  amount: '3.00',
  currency: 'CNY',
  rateToCny: '1',
  category: 'other',
};

const EXPENSES = [
  {merchant: 'Careem', amount: '56.75', currency: 'SAR', rateToCny: '1.92'},
  {merchant: 'Uber', amount: '56.10', currency: 'USD', rateToCny: '7.2'},
  {merchant: 'Hilton', amount: '1234.50', tags: ['business_journey']},
  {merchant: 'Ibis', amount: '-200.00', category: 'hotels'},
  {merchant: 'Novotel', amount: '200.00', tags: ['Dubai, January']},
  {merchant: '海底捞火锅', category: 'food', note: 'Birthday\n和同事聚餐'},
  {merchant: 'Café Große'},
  {merchant: 'Пятёрочка', category: 'healthcare'},
  {merchant: 'ΚΩΣΤΑΣ'},
  {merchant: 'İzmir Fırın'},
  {merchant: 'الأمل'},
  {merchant: 'McDonald’s'},
  {merchant: '99% Juice'},
  {merchant: 'a_b'},
  {merchant: 'Top 10'},
];

async function searchMerchants({context: {database}, ledgerId}, searchText) {
  const filter = {ledgerIds: [ledgerId], searchText};
  const {items} = await readExpensePage(database, filter, null, 100);
  expect((await summarizeExpenses(database, filter)).count).toBe(items.length);
  return items.map(item => item.merchant).sort();
}

describe('matching', () => {
  let device;

  beforeAll(async () => {
    device = await createTestContext();
    await saveTestExpenses(
      device.context,
      device.ledgerId,
      EXPENSES.map(fields => ({...DEFAULT_FIELDS, ...fields})),
    );
  });

  describe.each([
    [
      'text',
      [
        ['aree', ['Careem']],
        ['火锅', ['海底捞火锅']],
        ['聚餐　birthday', ['海底捞火锅']],
        ['january dubai', ['Novotel']],
        ['dubai hilton', []],
      ],
    ],
    [
      'case, width and accents',
      [
        ['ＵＢＥＲ', ['Uber']],
        ['CAFÉ GROSSE', ['Café Große']],
        ['cafe', ['Café Große']],
        ['ПЯТЕРОЧКА', ['Пятёрочка']],
        ['κώσ', ['ΚΩΣΤΑΣ']],
        ['izmir firin', ['İzmir Fırın']],
        ['الامل', ['الأمل']],
        ["mcdonald's", ['McDonald’s']],
        ['mcdonalds', ['McDonald’s']],
      ],
    ],
    [
      'characters with a meaning in SQL',
      [
        ['%', ['99% Juice']],
        ['_', ['a_b']],
        ['"', []],
        ['\\ *', []],
        ['uber\0', ['Uber']],
      ],
    ],
    [
      'translated names',
      [
        ['hotel', ['Ibis']],
        ['酒店', ['Ibis']],
        ['Business journey', ['Hilton']],
        ['出差', ['Hilton']],
        ['care', ['Careem']],
      ],
    ],
    [
      'amounts',
      [
        ['56.75', ['Careem']],
        ['56,75', ['Careem']],
        ['５６．７５', ['Careem']],
        ['56', ['Careem', 'Uber']],
        ['56.', ['Careem', 'Uber']],
        ['56.7', ['Careem']],
        ['56.70', []],
        ['6.75', []],
        ['108.96', ['Careem']],
        ['¥108.96', ['Careem']],
        ['108.96元', ['Careem']],
        ['careem 108.96 RMB', ['Careem']],
        ['56 SAR', ['Careem']],
        ['56里亚尔', ['Careem']],
        ['$56', ['Uber']],
        ['USD 56', ['Uber']],
        ['108.96 SAR', []],
        ['usd', ['Uber']],
        ['1,234.5', ['Hilton']],
        ['1,234', ['Hilton']],
        ['1 234,50', ['Hilton']],
        ['200', ['Ibis', 'Novotel']],
        ['-200', ['Ibis']],
        ['−¥200.00', ['Ibis']],
        ['top 10', ['Top 10']],
      ],
    ],
  ])('%s', (_, cases) => {
    it.each(cases)('%j finds %j', async (searchText, expected) => {
      expect(await searchMerchants(device, searchText)).toEqual(expected);
    });
  });

  it('selects every expense for blank text', async () => {
    expect(await searchMerchants(device, ' ')).toHaveLength(EXPENSES.length);
  });
});

describe('index maintenance', () => {
  let device;
  let expense;

  const storeTestRecords = (...records) =>
    device.context.database.runTransaction(transaction =>
      storeRecords(transaction, records),
    );

  beforeEach(async () => {
    device = await createTestContext();
    expense = createTestExpense({ledgerId: device.ledgerId, merchant: 'Lulu'});
  });

  it('follows an edit and a deletion of the expense', async () => {
    await storeTestRecords(
      expense,
      createTestAttachment(expense, {ocrText: 'MILK'}),
    );
    await storeTestRecords({
      ...expense,
      merchant: 'Panda',
      occurredAt: '2026-05-01T00:00:00.000Z',
    });
    expect(await searchMerchants(device, 'lulu')).toEqual([]);
    expect(await searchMerchants(device, 'milk')).toEqual(['Panda']);
    await storeTestRecords(createTombstone('expense', expense));
    expect(await searchMerchants(device, 'milk')).toEqual([]);
  });

  it('follows receipts that are added, recognized again and removed', async () => {
    const receipt = createTestAttachment(expense, {ocrText: 'CRÈME'});
    await storeTestRecords(
      expense,
      receipt,
      createTestAttachment(expense, {ocrText: '牛奶'}),
    );
    expect(await searchMerchants(device, 'creme 牛奶')).toEqual(['Lulu']);
    await storeTestRecords({...receipt, ocrText: 'Dates'});
    expect(await searchMerchants(device, 'creme')).toEqual([]);
    expect(await searchMerchants(device, 'dates')).toEqual(['Lulu']);
    await storeTestRecords(createTombstone('attachment', receipt));
    expect(await searchMerchants(device, 'dates')).toEqual([]);
    expect(await searchMerchants(device, '牛奶')).toEqual(['Lulu']);
  });

  it('finds a receipt that arrived before its expense', async () => {
    await storeTestRecords(createTestAttachment(expense, {ocrText: 'MILK'}));
    expect(await searchMerchants(device, 'milk')).toEqual([]);
    await storeTestRecords(expense);
    expect(await searchMerchants(device, 'milk')).toEqual(['Lulu']);
  });

  it('finds an invoice number in receipt text, but not a short number', async () => {
    await storeTestRecords(
      expense,
      createTestAttachment(expense, {ocrText: 'No.884213 18:42'}),
    );
    expect(await searchMerchants(device, '884213')).toEqual(['Lulu']);
    expect(await searchMerchants(device, '18')).toEqual([]);
  });
});
