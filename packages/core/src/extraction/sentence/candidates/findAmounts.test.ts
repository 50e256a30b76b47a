import {tokenizeSentence} from '../tokenize/tokenize';
import {findAmounts} from './findAmounts';

const findInSentence = sentence => findAmounts(tokenizeSentence(sentence));

it.each([
  ['一百零八块六毛五', '108.65', 'CNY'],
  ['三块零五', '3.05', 'CNY'],
  ['两块半', '2.5', 'CNY'],
  ['20块美金', '20', 'USD'],
  ['$64 CAD', '64', 'CAD'],
  ['4 dollars and 5 cents', '4.05', 'USD'],
  ['coffee a dollar and a half', '1.5', 'USD'],
  ['two euros and a half for coffee', '2.5', 'EUR'],
  ['rice 30 dollars and a half chicken', '30', 'USD'],
  ['3 pounds 99', '3.99', 'GBP'],
  ['80p', '0.8', 'GBP'],
  ['dinner for 2 AED 150', '150', 'AED'],
  ['kebab 250 try', '250', 'TRY'],
  ['pen 5', '5', undefined],
  ['1.250 KWD', '1.25', 'KWD'],
  ['1.250 EUR', '1250', 'EUR'],
  ['12.345 USD', null, 'USD'],
])('reads the price in %s', (sentence, value, currency) => {
  expect(
    findInSentence(sentence).map(price => [
      price.value,
      price.term?.defaultCurrency,
    ]),
  ).toEqual([[value, currency]]);
});

it.each([
  'flight EK306 seat 42A',
  'room 1208 minibar',
  'order #48213',
  'card ending 4432',
  'call 0501234567',
  'iPhone 16 case',
  '2 coffees, 3 nights, 20GB, 15%',
  '3-day pass',
  '38 ℃, 32 ㎡, № 92',
  '三里屯 5公斤 2号线',
  'Oct 14 at 6:45pm',
])('finds no amount in %s', sentence => {
  expect(findInSentence(sentence)).toEqual([]);
});

it.each([
  ['原价599 优惠180 实付419', '599:listPrice 180:discount 419:paid'],
  ['food 62 + delivery 9 = 71', '62:plain 9:surcharge 71:total'],
  ['$118 including $18 tip', '118:plain 18:included'],
  ['4800 yen (about 230 rmb)', '4800:plain 230:conversion'],
  ['50 AED, balance is now 63.50', '50:plain 63.5:unrelated'],
  ['咖啡15，不对，是18', '15:plain 18:correction'],
  ['3 nights at 42 EUR', '42:unitPrice'],
  ['奶茶15*3', '15:unitPrice'],
  ['购物券 500元', '500:plain'],
  ['coffee 22 parking 10 AED', '22:plain 10:plain'],
  ['5块矿泉水，20块打车', '5:plain 20:plain'],
  ['Formula 1 tickets 1200 AED', '1200:plain'],
  ['Costa 2 lattes 38 SAR', '38:plain'],
  ['Xbox One game 59', '59:plain'],
  ['Grand Hyatt, Nine West 900', '900:plain'],
  ['一块蛋糕 28', '28:plain'],
])('assigns the roles in %s', (sentence, expected) => {
  expect(
    findInSentence(sentence)
      .map(({value, role}) => `${value}:${role}`)
      .join(' '),
  ).toBe(expected);
});

it.each([
  'lunch 30-40 SAR',
  'twelve fifty',
  '1.200 SAR',
  '1o5 SAR',
  'lunch 1, 200 SAR',
  '午饭-35元',
])('marks the amount in %s as uncertain', sentence => {
  expect(findInSentence(sentence)).toMatchObject([{isUncertain: true}]);
});
