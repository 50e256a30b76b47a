import {decodeLine} from './lineDecoding';

/** Each character is one step. `_` is a blank, and `?` is a blank with the given separator probabilities. */
function createSteps(pattern, probabilities = {}) {
  return Array.from(pattern, character => ({
    character: '_?'.includes(character) ? '' : character,
    probability: 0.9,
    spaceProbability: character === ' ' ? 0.9 : 0,
    pointProbability: character === '.' ? 0.9 : 0,
    ...(character === '?' && probabilities),
  }));
}

it('collapses repeated steps unless a blank separates them', () => {
  expect(decodeLine(createSteps('_ 合合计__ 110_00.._55_0 '))).toEqual({
    text: '合计 100.50',
    confidence: expect.closeTo(0.9),
  });
});

it('returns zero confidence for a line of blanks', () => {
  expect(decodeLine(createSteps('__ _'))).toEqual({text: '', confidence: 0});
});

it.each([
  ['2_0_2_6_?_1_8_:_4_2', 0.05, '2026 18:42'],
  ['1_2?8_0', 0.3, '1280'],
  ['1_2_.?5_0', 0.3, '12.50'],
  ['-?5_0', 0.3, '-50'],
  ['N_E_T?S_U_M', 0.1, 'NET SUM'],
  ['p_r?i_c_e', 0.1, 'price'],
  ['价?税', 0.3, '价税'],
])(
  'decodes %s with space probability %d as %s',
  (pattern, spaceProbability, expectedText) => {
    expect(decodeLine(createSteps(pattern, {spaceProbability})).text).toBe(
      expectedText,
    );
  },
);

it.each([
  ['3_1?0_0', 0.1, '31.00'],
  ['3_1?0_0', 0.01, '3100'],
  ['3?1_0_0', 0.1, '3100'],
  ['1_6_._5_7?0_0', 0.1, '16.5700'],
  ['3_1?0_0_._5_0', 0.1, '3100.50'],
])(
  'decodes %s with point probability %d as %s',
  (pattern, pointProbability, expectedText) => {
    expect(decodeLine(createSteps(pattern, {pointProbability})).text).toBe(
      expectedText,
    );
  },
);
