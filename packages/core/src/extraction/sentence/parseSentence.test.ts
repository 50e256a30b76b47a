import {getLocalDate, getLocalTime} from '../../dates';
import {parseSentence} from './parseSentence';

/** The default `localTime` is on a Wednesday. */
function parseDrafts(text, localTime = '2026-10-14T14:20') {
  return parseSentence({
    text,
    sentAt: `${localTime}:00+08:00`,
    timeZone: 'Asia/Shanghai',
  }).map(({draft}) => draft);
}

/** Returns the value of `field` in each draft. A flagged value ends with `?`. */
function formatField(drafts, field) {
  return drafts
    .map(draft => {
      const value =
        field === 'occurredAt'
          ? `${getLocalDate(draft[field], 480)} ${getLocalTime(draft[field], 480)}`
          : draft[field];
      return `${value}${draft.flaggedFields.includes(field) ? '?' : ''}`;
    })
    .join(', ');
}

const CASES_BY_FIELD = {
  amount: [
    ['taxi 30, lunch 45, total 75 SAR', '75.00'],
    ['taxi 30, lunch 45, total 80 SAR', '80.00?'],
    ['酒店一共300，打车一共50', '300.00, 50.00'],
    ['haircut 60 SAR + 10 tip', '70.00?'],
    ['dinner $80 plus 20% tip', '80.00?'],
    ['原价100 优惠20', '80.00?'],
    ['给了100 找了35', '65.00?'],
    ['两块五一斤的白菜买了四斤', '10.00?'],
    ['paid 30 for taxi, paid 45 for lunch', '30.00, 45.00'],
    ['refund hotel -200 EUR', '-200.00'],
    ['hotel -200 EUR', '-200.00?'],
    ['hotel - 200 EUR', '200.00'],
    ['got 50 SAR back', '-50.00?'],
    ['酒店800元可以退款', '800.00?'],
    ['lunch 45 SAR, Ali owes me 20 SAR for the taxi', '45.00, 20.00?'],
    ['想买键盘499元', '499.00?'],
    ['想买很久的键盘终于买了 499元', '499.00'],
    ['dinner 96 EUR split three ways', '96.00?'],
    ['insurance paid out $900', '900.00?'],
    ['paid out of pocket $900', '900.00'],
    ['the bank wired me 900 EUR', '900.00?'],
    ['Tom paid 80 EUR', '80.00?'],
    ['dinner with Tom paid 80 EUR', '80.00'],
    ['rent paid 800 EUR', '800.00'],
    ['inherited 900 EUR', '900.00?'],
    ['Zaatar w Zeit 48 aed', '48.00'],
    ['taxi 40 EUR due to rain', '40.00'],
    ['丢了60元', '60.00?'],
    ['老闆請的 300元', '300.00?'],
    ['给娃买书 60元', '60.00'],
    ['ferry to Split 45 EUR', '45.00'],
    ['打车二十八块六新币', '28.60'],
    ['不能退款的酒店 500元', '500.00'],
    ['买鞋300元 退了衬衫80元', '300.00, -80.00'],
    ['bus 0 SAR', 'null?'],
  ],
  currency: [
    ['200 bob', 'BOB?'],
    ['200 BOB', 'BOB'],
    ['kebab 250 try', 'TRY?'],
    ['kebab in Istanbul 250 try', 'TRY'],
    ['coffee 5000 won', 'KRW'],
    ['coffee 22, parking 10 AED', 'AED, AED'],
    ['taxi 30 USD, tea 5, lunch 45 EUR', 'USD, USD?, EUR'],
    ['taxi 45, paid in euros', 'EUR'],
    ['hotel;120;EUR\ntaxi;56.75;SAR\nlunch;45;AED', 'EUR, SAR, AED'],
    ['dinner in Toronto $64', 'CAD'],
    ['Toronto hotel $64', 'CAD?'],
    ['flight to Toronto $400', 'USD'],
    ['500尼泊尔卢比', 'NPR'],
    ['剪刀 12', 'null?'],
  ],
  occurredAt: [
    ['来迪拜第一周买的床垫 900 AED', '2026-10-14 14:20?'],
    ['酒店住了一周花了900元', '2026-10-14 14:20'],
    ['boots over the summer 60 EUR', '2026-10-14 14:20?'],
    ['taxi 45, paid in CNY', '2026-10-14 14:20'],
    ['summer dress 60 EUR', '2026-10-14 14:20'],
    ['yesterday', '2026-10-13 14:20'],
    ['Wednesday', '2026-10-14 14:20'],
    ['last Wednesday', '2026-10-07 14:20'],
    ['forty SAR 3 days ago', '2026-10-11 14:20'],
    ['上周一', '2026-10-05 14:20'],
    ['this Friday', '2026-10-16 14:20?'],
    ['20号', '2026-09-20 14:20'],
    ['31号', '2026-09-30 14:20?'],
    ['去年3月2日', '2025-03-02 14:20'],
    ['flight for Dec 20', '2025-12-20 14:20?'],
    ['hotel Oct 3-5', '2026-10-03 14:20?'],
    ['3/4 lunch 5 EUR', '2026-04-03 14:20'],
    ['3/4 lunch 5 USD', '2026-03-04 14:20'],
    ['3/4 lunch 5', '2026-04-03 14:20?'],
    ['17:05', '2026-10-13 17:05'],
    ['dinner yesterday at 7:30', '2026-10-13 19:30'],
    ['at half past three am', '2026-10-14 03:30'],
    ['half past 6pm', '2026-10-13 18:30'],
    ['yesterday quarter to 12 p.m.', '2026-10-13 11:45'],
    ['yesterday quarter to one am', '2026-10-13 00:45'],
    ['yesterday twenty-five past six pm', '2026-10-13 18:25'],
    ['yesterday at 10 past 6 pm', '2026-10-13 18:10'],
    ['yesterday at ten to six pm', '2026-10-13 17:50'],
    ['昨天八点', '2026-10-13 20:00?'],
    ['昨晚12点半', '2026-10-14 00:30'],
    ['this afternoon', '2026-10-14 14:20?'],
    ['半小时前', '2026-10-14 13:50'],
    ['昨天买的明天的票', '2026-10-13 14:20'],
    [
      'hotel Oct 3 600\ntaxi Oct 4 30\ntea 5',
      '2026-10-03 14:20, 2026-10-04 14:20, 2026-10-04 14:20?',
    ],
    ['上个月电费', '2026-10-14 14:20'],
    ['sun cream, night market, 2号线', '2026-10-14 14:20'],
    [
      '昨天打车30 午饭45，今天咖啡20',
      '2026-10-13 14:20, 2026-10-13 14:20, 2026-10-14 14:20',
    ],
  ],
  merchant: [
    ['um so I spent 14 SAR on shawarma', 'shawarma'],
    ['lunch with Ahmed at Najd Village 186', 'Najd Village'],
    ['taxi to IKEA 30', 'taxi to IKEA'],
    ['rented a car from Hertz 300', 'Hertz'],
    ['Holiday Inn Express 410', 'Holiday Inn Express'],
    ['在老王面馆吃饭 35', '老王面馆'],
    ['给老婆买了条项链 2380', '项链'],
    ['2 cups of karak tea 6, cash', 'karak tea'],
    ['75 SAR', 'null'],
  ],
  kind: [
    ['not a business expense', 'personal'],
    ['non-reimbursable', 'personal'],
    ['还没报销', 'business'],
    ['出差 自费', 'personal'],
    ['business class', 'null'],
    ['taxi 25, work', 'business'],
    ['taxi to work 25', 'null'],
    ['taxi 30, lunch 45, both business', 'business, business'],
    ['taxi 30, business, tea 5, personal', 'business, personal'],
  ],
};

describe.each(Object.entries(CASES_BY_FIELD))('%s', (field, cases) => {
  it.each(cases)('of %j is %s', (text, expected) => {
    expect(formatField(parseDrafts(text), field)).toBe(expected);
  });
});

it.each([
  ['2026-10-14T04:59', '2026-10-13 04:59?'],
  ['2026-10-14T05:00', '2026-10-13 05:00'],
])('reads "yesterday" at %s as %s', (localTime, expected) => {
  expect(formatField(parseDrafts('yesterday', localTime), 'occurredAt')).toBe(
    expected,
  );
});
