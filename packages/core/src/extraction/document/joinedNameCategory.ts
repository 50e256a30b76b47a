/** Finds the category of a merchant whose name lost its spaces: `HOTELIBIS`, `TimHortons`, `IKEAJEDDAH`. */
import {CATEGORIES, type Category} from '../../categories';
import {createLazyGetter} from '../../lazy';
import {findDominantCategory} from '../classifyCategory';
import {findPlaceCurrencies} from '../currency';
import {foldText} from '../normalize';
import {CATEGORY_VOCABULARY} from '../vocabulary/categories';
import {BUSINESS_NOUNS, NAME_QUALIFIERS} from './vocabulary/merchantLabels';

/** A shorter phrase is often a part of an unrelated word: `metro` in `metropolitan`. */
const MIN_DISTINCTIVE_LENGTH = 7;
const MIN_PHRASE_LENGTH = 3;
const MAX_PHRASE_LENGTH = 20;
/** A whole phrase of a vocabulary list that has only Latin letters. */
const LATIN_PHRASE = /(?<![^|\n])[a-z]+(?![^|\n])/g;
/** The last letter of a word that is joined to a capitalized one: `TimHortons`, `BPStation`. */
const CASE_CHANGE = /([a-z](?=[A-Z])|[A-Z](?=[A-Z][a-z]))/g;

const getCategoryByJoinedPhrase = createLazyGetter(() => {
  const categoryByPhrase = new Map<string, Category>();
  for (const category of CATEGORIES) {
    const {
      terms = '',
      decisive = '',
      chains = '',
    } = CATEGORY_VOCABULARY[category] ?? {};
    const phrases = foldText(`${terms}|${decisive}|${chains}`).replace(
      /[ &'.-]/g,
      '',
    );
    for (const phrase of phrases.match(LATIN_PHRASE) ?? []) {
      categoryByPhrase.set(phrase, category);
    }
  }
  return categoryByPhrase;
});

/** True when the letters beside a phrase are absent or a word themselves, so that the phrase is one too. */
function isSeparable(letters: string): boolean {
  return (
    letters === '' ||
    NAME_QUALIFIERS.test(letters) ||
    findPlaceCurrencies(letters).length > 0
  );
}

/** The longest phrase wins. */
function findEmbeddedCategory(word: string): Category | null {
  const categoryByPhrase = getCategoryByJoinedPhrase();
  for (let length = MAX_PHRASE_LENGTH; length >= MIN_PHRASE_LENGTH; length--) {
    for (let start = 0; start + length <= word.length; start++) {
      const phrase = word.slice(start, start + length);
      const category = categoryByPhrase.get(phrase);
      if (
        category &&
        (length >= MIN_DISTINCTIVE_LENGTH ||
          BUSINESS_NOUNS.test(phrase) ||
          [word.slice(0, start), word.slice(start + length)].every(isSeparable))
      ) {
        return category;
      }
    }
  }
  return null;
}

export function classifyJoinedName(name: string): Category | null {
  const words = foldText(name).match(/[a-z]{6,}/g) ?? [];
  return (
    words.map(findEmbeddedCategory).find(Boolean) ??
    findDominantCategory(foldText(name.replace(CASE_CHANGE, '$1 ')))
  );
}
