import {findNearestBar} from './findNearestBar';

it.each([
  ['the bar under the position', [5, 5, 5, 5], 0.6, 2],
  ['a visible bar instead of an empty slot', [5, 0, 0, -5], 0.6, 3],
  ['the last bar beyond the right edge', [5, 5, 5, 5], 1.4, 3],
  ['the first slot when all are empty', [0, 0], 0.9, 0],
])('findNearestBar returns %s', (_, values, position, expectedIndex) => {
  expect(findNearestBar(values, position)).toBe(expectedIndex);
});
