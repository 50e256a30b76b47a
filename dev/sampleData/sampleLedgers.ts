/** Three months of an engineer who lives in Riyadh and travels for work. */
import type {Category, ExpenseKind} from '@tallygoose/core';

const SAMPLE_DAY_COUNT = 92;

export interface ExpenseTemplate {
  merchant: string;
  category: Category;
  currency: string;
  /** The amount varies between these bounds. */
  amountRange: [number, number];
  time: string;
  /** Each occurrence, in days before today. */
  daysAgo: number[];
  tags: string[];
  note?: string;
}

export interface SampleLedger {
  names: {en: string; zh: string};
  kind: ExpenseKind;
  templates: ExpenseTemplate[];
}

type TemplateRow = [
  merchant: string,
  Category,
  minAmount: number,
  maxAmount: number,
  time: string,
  daysAgo: number[],
  note?: string,
];

const listDays = (intervalDays: number, firstDaysAgo: number) =>
  Array.from(
    {length: Math.ceil((SAMPLE_DAY_COUNT - firstDaysAgo) / intervalDays)},
    (_, index) => firstDaysAgo + index * intervalDays,
  );

const createTemplates = (
  currency: string,
  tags: string[],
  rows: TemplateRow[],
): ExpenseTemplate[] =>
  rows.map(
    ([merchant, category, minAmount, maxAmount, time, daysAgo, note]) => ({
      merchant,
      category,
      currency,
      amountRange: [minAmount, maxAmount],
      time,
      daysAgo,
      tags,
      note,
    }),
  );

export const SAMPLE_LEDGERS: SampleLedger[] = [
  {
    names: {en: 'Family', zh: '家庭账本'},
    kind: 'personal',
    templates: [
      ...createTemplates(
        'SAR',
        ['life_abroad'],
        [
          ['Panda', 'groceries', 80, 310, '19:20', listDays(6, 1)],
          ['Al Baik', 'food', 22, 58, '12:40', listDays(5, 2)],
          ['Barn’s Coffee', 'food', 12, 24, '08:05', listDays(4, 0)],
          ['Careem', 'transport', 18, 64, '18:10', listDays(7, 3)],
          ['Aldrees', 'fuel', 70, 120, '07:30', listDays(12, 5)],
          ['Olaya Residence', 'rent', 3200, 3200, '10:00', listDays(31, 6)],
          ['stc', 'internet', 172.5, 172.5, '09:00', listDays(31, 4)],
          [
            'Saudi Electricity',
            'utilities',
            140,
            260,
            '09:30',
            listDays(31, 11),
          ],
          ['Nahdi Pharmacy', 'healthcare', 35, 140, '20:15', [17, 63]],
          ['VOX Cinemas', 'entertainment', 110, 110, '21:00', [8, 50]],
          [
            'Jarir Bookstore',
            'shopping',
            349,
            349,
            '17:45',
            [15],
            'Headphones',
          ],
          [
            'Jarir Bookstore',
            'shopping',
            -349,
            -349,
            '18:30',
            [12],
            'Returned',
          ],
        ],
      ),
      ...createTemplates(
        'CNY',
        [],
        [
          ['招商银行房贷', 'mortgage', 4860, 4860, '06:00', listDays(31, 2)],
          ['京东', 'gifts', 200, 900, '22:10', [9, 41, 77], '给爸妈的'],
        ],
      ),
      ...createTemplates(
        'EUR',
        ['trip'],
        [
          ['ITA Airways', 'flights', 412.8, 412.8, '06:50', [39]],
          ['Hotel Artemide', 'hotels', 540, 540, '11:00', [35]],
          ['Trattoria da Enzo', 'food', 28, 74, '20:30', [36, 37, 38]],
          ['Musei Vaticani', 'entertainment', 25, 25, '09:15', [37]],
        ],
      ),
    ],
  },
  {
    names: {en: 'Work trips', zh: '出差'},
    kind: 'business',
    templates: [
      ...createTemplates(
        'SAR',
        ['business_journey'],
        [
          ['Airport taxi', 'transport', 52, 95, '21:00', [1, 24, 58, 81]],
          ['Saudia', 'flights', 860, 1480, '07:10', [4, 27, 61, 84]],
        ],
      ),
      ...createTemplates(
        'AED',
        ['business_journey', 'Dubai'],
        [
          ['Rove Downtown', 'hotels', 1100, 1650, '11:30', [1, 24, 81]],
          [
            'Al Hallab',
            'food',
            240,
            520,
            '20:00',
            [2, 25, 82],
            'Client dinner',
          ],
          ['RTA Taxi', 'transport', 24, 88, '08:40', [2, 3, 25, 26, 82, 83]],
        ],
      ),
      ...createTemplates(
        'USD',
        ['business_journey'],
        [
          ['Amman Rotana', 'hotels', 486, 486, '10:45', [58]],
          ['Jordan visa', 'fees', 56, 56, '10:20', [61]],
        ],
      ),
    ],
  },
];
