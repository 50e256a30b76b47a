import {CATEGORIES} from '../categories';
import {classifyCategory, findDominantCategory} from './classifyCategory';
import {foldText} from './normalize';
import {splitPhrases} from './phraseMatcher';
import {CATEGORY_VOCABULARY} from './vocabulary/categories';

describe('classifyCategory', () => {
  it.each([
    ['a plural', 'two sandwiches', 'food'],
    ['a chain', 'ADNOC', 'fuel'],
    ['traditional characters', '計程車', 'transport'],
    ['the longest phrase', 'Uber Eats', 'food'],
    ['a purpose over the goods', 'perfume as a gift', 'gifts'],
    ['the goods over a general retailer', '京东买打印纸', 'office'],
    ['the service over its destination', '去酒店打车', 'transport'],
    ['the service over its origin', '酒店到机场的出租车', 'transport'],
    ['the service over its venue', 'at the hotel, dinner', 'food'],
    ['the head of a compound', 'hospital parking', 'transport'],
    ['the shop that was visited to buy', '去超市买饮料', 'groceries'],
    ['a term over a weak word', 'visa卡刷的 住宿', 'hotels'],
    ['an ingredient before a dish', '牛肉饭', 'food'],
    ['an ingredient before an English dish', 'tuna sandwich', 'food'],
    ['ingredients alone', '牛肉和鸡蛋', 'groceries'],
    ['a weak word alone', 'gas', 'fuel'],
  ])('reads %s: %s', (_name, text, expectedCategory) => {
    expect(classifyCategory(text)).toBe(expectedCategory);
  });

  it.each(['', 'thanks, see you soon', 'business', 'current', '刚花了'])(
    'returns null for %p',
    text => {
      expect(classifyCategory(text)).toBeNull();
    },
  );
});

describe('findDominantCategory', () => {
  it('returns the category that most items have', () => {
    expect(findDominantCategory('shampoo\nmilk\neggs')).toBe('groceries');
  });

  it('ignores weak words', () => {
    expect(findDominantCategory('visa\nticket 20')).toBeNull();
  });
});

describe('CATEGORY_VOCABULARY', () => {
  it('covers every category', () => {
    expect(Object.keys(CATEGORY_VOCABULARY).sort()).toEqual(
      [...CATEGORIES].sort(),
    );
  });

  it('lists each phrase once', () => {
    const phrases = Object.values(CATEGORY_VOCABULARY)
      .flatMap(terms => splitPhrases(foldText(Object.values(terms).join('|'))))
      .sort();
    expect(
      phrases.filter((phrase, index) => phrase === phrases[index - 1]),
    ).toEqual([]);
  });
});
