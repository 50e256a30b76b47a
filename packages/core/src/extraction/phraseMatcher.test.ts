import {createPhraseMatcher, defineWords} from './phraseMatcher';

const matcher = createPhraseMatcher(() => [
  ['car|car wash\n打車', 'first'],
  ['car', 'second'],
]);

it('prefers the longest phrase, and the later of two entries', () => {
  expect(matcher.findAll('car wash, car 打车')).toEqual([
    {start: 0, end: 8, value: 'first'},
    {start: 10, end: 13, value: 'second'},
    {start: 14, end: 16, value: 'first'},
  ]);
});

it('matches beside digits and Han characters, but not inside a word', () => {
  expect(matcher.findFirst('scar card')).toBeNull();
  expect(matcher.findFirst('买car30')).toMatchObject({start: 1, end: 4});
});

it('reads its entries once, at the first search', () => {
  const getEntries = jest.fn(() => []);
  const lazyMatcher = createPhraseMatcher(getEntries);
  expect(getEntries).not.toHaveBeenCalled();
  lazyMatcher.findAll('two words');
  expect(getEntries).toHaveBeenCalledTimes(1);
});

it.each([
  ['went through today', true, true],
  ['was paid', true, false],
  ['unpaid', false, false],
  ['', false, false],
])(
  'finds a listed word in %p: %p, and at its start: %p',
  (text, hasWord, startsWithWord) => {
    const words = defineWords`paid|went through`;
    expect(words.test(text)).toBe(hasWord);
    expect(words.testStart(text)).toBe(startsWithWord);
  },
);
