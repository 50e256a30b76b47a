import {classifyJoinedName} from './joinedNameCategory';

describe('classifyJoinedName', () => {
  it.each([
    ['a kind of business', 'HOTELIBIS', 'hotels'],
    ['a long term', 'ALNOORPHARMACYLLC', 'healthcare'],
    ['a chain of several words', 'HOLIDAYINNEXPRESS', 'hotels'],
    ['a short chain beside a city', 'IKEAJEDDAH', 'shopping'],
    ['a short chain beside a qualifier', 'TESCOEXPRESS', 'groceries'],
    ['the longest phrase', 'UBEREATS', 'food'],
    ['a change of letter case', 'EssoWestgate', 'fuel'],
  ])('finds %s in %s', (_name, merchant, expectedCategory) => {
    expect(classifyJoinedName(merchant)).toBe(expectedCategory);
  });

  it.each(['', 'METROPOLITAN', 'SHELLEY', 'AUTOMOBILE', 'INNOVATION'])(
    'returns null for %p',
    merchant => {
      expect(classifyJoinedName(merchant)).toBeNull();
    },
  );
});
