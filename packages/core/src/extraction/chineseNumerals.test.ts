import fc from 'fast-check';
import nzh from 'nzh/cn';
import {fromMinorUnits} from '../money';
import {parseChineseAmount, parseChineseNumber} from './chineseNumerals';
import {toAmount} from './decimals';
import {parseSentence} from './sentence/parseSentence';

it.each([
  ['十八', '18'],
  ['三百五', '350'],
  ['三百零五', '305'],
  ['两千三', '2300'],
  ['一万二', '12000'],
  ['一万零八百', '10800'],
  ['1.5万', '15000'],
  ['三十五点五', '35.5'],
  ['十十', null],
  ['', null],
])('parses %j as %s', (text, expected) => {
  expect(parseChineseNumber(text)).toBe(expected);
});

it('reads every amount that the nzh library writes, alone and in a sentence', () => {
  const context = {
    sentAt: '2027-01-07T09:30:00+08:00',
    timeZone: 'Asia/Shanghai',
  };
  fc.assert(
    fc.property(
      fc.integer({min: 100, max: 2e9}).map(fromMinorUnits),
      amount => {
        const financialText = nzh.toMoney(amount, {outSymbol: false});
        expect(toAmount(parseChineseAmount(financialText))).toBe(amount);
        for (const text of [financialText, `${nzh.encodeS(amount)}元`]) {
          expect(
            parseSentence({...context, text: `学费${text}`}),
          ).toMatchObject([{draft: {amount, flaggedFields: []}}]);
        }
      },
    ),
    {seed: 20270107, numRuns: 1000},
  );
});
