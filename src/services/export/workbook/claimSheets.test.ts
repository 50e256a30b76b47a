import {createTestExpense} from '@tallygoose/core/testing';
import JSZip from 'jszip';
import {openWorkbook} from '../../../../test/support/exportedFiles';
import {i18n} from '../../../i18n';
import {createClaimItems} from '../claim';
import {createClaimSheets} from './claimSheets';
import {writeWorkbook} from './writeWorkbook';

const createAttachments = kind => [
  {id: kind, kind, mimeType: 'image/jpeg', pageCount: 1},
];

async function createWorkbook(overridesList, locale = 'en') {
  const t = i18n.getFixedT(locale);
  const expenses = overridesList.map(overrides =>
    createTestExpense({
      attachments: createAttachments('receipt'),
      ...overrides,
    }),
  );
  const claim = {
    claimant: '林伟',
    department: '海外工程部',
    purpose: '迪拜项目验收',
    date: '2027-01-07',
    items: createClaimItems(t, 'primary', expenses),
  };
  const bytes = await writeWorkbook(createClaimSheets(t, claim));
  return {...openWorkbook(bytes), bytes};
}

it('shows both totals, claims the settled one, and lists the missing receipts', async () => {
  const workbook = await createWorkbook(
    [
      {occurredAt: '2027-01-03T09:00:00.000Z', settledCnyAmount: '110.21'},
      {
        amount: '7336.00',
        currency: 'JPY',
        rateToCny: '0.047',
        category: 'food',
        attachments: [],
      },
      {amount: '-25.00', attachments: createAttachments('screenshot')},
    ],
    'zh',
  );
  expect(workbook.sheetNames).toEqual(['报销单', '费用明细', '缺票清单']);
  expect(workbook.listRows('报销单')).toEqual([
    ['费用报销单'],
    ['报销人', '林伟', '部门', '海外工程部'],
    ['报销事由', '迪拜项目验收'],
    ['费用起始日期', 46390, '费用截止日期', 46393],
    ['填报日期', 46394, '附件张数', 2],
    ['按费用类别汇总'],
    ['费用类别', '笔数', '折合人民币', '报销金额'],
    ['餐饮', 1, 344.79, 344.79],
    ['交通', 2, 60.96, 62.21],
    ['合计', 3, 405.75, 407],
    ['按原币币种汇总'],
    ['币种', '原币金额', '笔数', '折合人民币', '报销金额'],
    ['JPY', 7336, 1, 344.79, 344.79],
    ['SAR', 31.75, 2, 60.96, 62.21],
    [],
    ['报销金额（小写）', 407],
    ['报销金额（大写）', '人民币肆佰零柒元整'],
    ['注：有银行实扣金额的外币费用，按实扣金额报销。'],
    ['注：有 2 笔费用缺少票据，详见“缺票清单”。'],
    ['签字审批'],
    ['报销人', '部门负责人', '财务审核', '批准人', '出纳', '领款人'],
    [],
  ]);
  expect(workbook.sheets['报销单']).toMatchObject({
    E9: {f: `ROUND(SUMIF('费用明细'!$C$2:$C$4,"交通",'费用明细'!$J$2:$J$4),2)`},
    C16: {f: `ROUND(SUM('费用明细'!$L$2:$L$4),2)`},
  });
  expect(workbook.sheets['费用明细']).toMatchObject({
    C2: {v: '交通'},
    F3: {t: 'n', w: '7,336'},
    J2: {t: 'n', w: '108.96'},
    L2: {v: 110.21, f: 'IF(ISNUMBER(K2),K2,J2)'},
  });
  expect(workbook.listRecords('缺票清单')).toMatchObject([
    {序号: 2, 现有凭证: '无'},
    {序号: 3, 现有凭证: '仅有支付截图'},
    {序号: '合计', 报销金额: 296.79},
  ]);
});

it('has no third sheet and no card columns unless they are needed', async () => {
  const workbook = await createWorkbook([{note: 'To the office'}]);
  expect(workbook.sheetNames).toEqual(['Claim form', 'Expenses']);
  expect(workbook.listRecords('Expenses')[0]).toEqual({
    'No.': 1,
    Date: 46393,
    Category: 'Transport',
    Merchant: 'Airport taxi',
    Note: 'To the office',
    'Original amount': 56.75,
    Currency: 'SAR',
    Rate: 1.92,
    'Rate date': 46394,
    'Amount (CNY)': 108.96,
    Status: 'Pending',
    Pages: 1,
    'File 1': '2027-01-06_Airport taxi_1.jpg',
  });
});

it.each([
  ['Riyadh', '2027-01-31T21:00:00.000Z', 180],
  ['Shanghai', '2027-01-31T16:00:00.000Z', 480],
])(
  'writes midnight of 2027-02-01 in %s as serial 46419',
  async (_city, occurredAt, utcOffsetMinutes) => {
    const {sheets} = await createWorkbook([{occurredAt, utcOffsetMinutes}]);
    expect(sheets.Expenses.B2).toMatchObject({
      t: 'n',
      v: 46419,
      w: '2027-02-01',
    });
  },
);

it('prints the form on one A4 page, and widens a column for the largest amount', async () => {
  const {bytes, sheets} = await createWorkbook([
    {amount: '-999999999999.99', rateToCny: '0.5'},
  ]);
  const zip = await JSZip.loadAsync(bytes);
  const readSheet = number =>
    zip.file(`xl/worksheets/sheet${number}.xml`).async('string');
  expect(await readSheet(1)).toMatch(
    /fitToPage="1".*paperSize="9" orientation="portrait" fitToWidth="1" fitToHeight="1"/,
  );
  const [, width] = (await readSheet(2)).match(
    /<col min="6"[^>]* width="(\d+)"/,
  );
  expect(Number(width)).toBeGreaterThan(sheets.Expenses.F2.w.length);
});

it('writes every merchant as text', async () => {
  const merchants = [
    '海底捞',
    'البيك',
    '=1+1',
    '@SUM(A1)',
    '007',
    '<c r="A1"> & $& 🍜 #1 100%',
    'a_x0041_b',
    '商'.repeat(120),
  ];
  const {sheets} = await createWorkbook(
    [...merchants, 'A\u0001B\uffffC'].map(merchant => ({merchant})),
  );
  [...merchants, 'A B C'].forEach((expectedText, index) => {
    const {t: type, v: value, f: formula} = sheets.Expenses[`D${index + 2}`];
    expect([type, value, formula]).toEqual(['s', expectedText, undefined]);
  });
});
