import fc from 'fast-check';
import {foldText, normalizeText} from './normalize';

it.each([
  ['外卖　４５．８０元', '外卖 45.80元'],
  ['١٢٫٥ ۸۵', '12.5 85'],
  ['\ufeff\u200ftaxi\u00a0\t−30\r\nJoe’s ', "taxi -30\nJoe's"],
  ['plain  text\0', 'plain text'],
  [' plain text ', 'plain text'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it('folds letter case, accents and traditional characters', () => {
  expect(foldText('Crêpes İstanbul 計程車 港幣')).toBe(
    'crepes istanbul 计程车 港币',
  );
});

it('keeps the length when folding', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}).map(normalizeText), text => {
      expect(foldText(text)).toHaveLength(text.length);
    }),
    {seed: 20270107, numRuns: 2000},
  );
});
