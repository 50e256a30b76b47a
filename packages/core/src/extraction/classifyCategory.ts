/** Derives an expense category from the goods, services and chains that a text names. */
import {CATEGORIES, type Category} from '../categories';
import {foldText, normalizeText} from './normalize';
import {createPhraseMatcher, type PhraseEntry} from './phraseMatcher';
import type {TextMatch} from './textMatch';
import {CATEGORY_VOCABULARY} from './vocabulary/categories';

const WEIGHTS = {weak: 0, location: 1, retailer: 2, term: 3, decisive: 4};

interface CategoryEvidence {
  category: Category;
  weight: number;
}

/** Categories whose terms often say where something else was bought: `hotel breakfast`, `hospital parking`. */
const VENUE_CATEGORIES: readonly Category[] = [
  'hotels',
  'flights',
  'entertainment',
  'healthcare',
];

const CONTEXT_LENGTH = 12;
const DESTINATION_PREFIX =
  /(?:\b(?:to|from|near|after|before|during) (?:the |my |our |a )?|[去到回从往])$/;
const ORIGIN_SUFFIX = /^(?:到|附近|楼下|门口|旁边|对面)/;
const VENUE_PREFIX = /(?:\b(?:at|in|on) (?:the )?|在)$/;
const LESSON_SUFFIX = /^(?:[课班]| lesson)/;
/** Makes the ingredient before it a part of a dish: `tuna sandwich`, `牛肉饭`. */
const DISH_SUFFIX = /^(?: [a-z]|[饭面粉汤饼粥串羹包饺炒泡盖拌火汉沙披])/;

/** Appends a copy of `phrases` in which the last English word of each is plural. */
function addPlurals(phrases: string): string {
  const pluralPhrases = phrases
    .replace(/([sx]|[cs]h|ato)(?=\||$)/gm, '$1e')
    .replace(/([a-z])(?=\||$)/gm, '$1s');
  return `${pluralPhrases}|${phrases}`;
}

const categoryMatcher = createPhraseMatcher(() => {
  const weakEntries: PhraseEntry<CategoryEvidence>[] = [];
  const entries: PhraseEntry<CategoryEvidence>[] = [];
  for (const category of CATEGORIES) {
    const {
      decisive = '',
      terms = '',
      chains = '',
      weak = '',
    } = CATEGORY_VOCABULARY[category] ?? {};
    // A general retailer sells goods of every category, so named goods outrank it.
    const chainWeight =
      category === 'shopping' ? WEIGHTS.retailer : WEIGHTS.term;
    weakEntries.push([addPlurals(weak), {category, weight: WEIGHTS.weak}]);
    entries.push(
      [addPlurals(terms), {category, weight: WEIGHTS.term}],
      [addPlurals(decisive), {category, weight: WEIGHTS.decisive}],
      [chains, {category, weight: chainWeight}],
    );
  }
  return [...weakEntries, ...entries];
});

/** Lowers a phrase that only says where the expense occurred, and lets a dish or a lesson override its modifier. */
function weighInContext(
  foldedText: string,
  {start, end, value}: TextMatch<CategoryEvidence>,
  nextMatch: TextMatch<CategoryEvidence> | undefined,
): CategoryEvidence {
  const prefix = foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const suffix = foldedText.slice(end, end + CONTEXT_LENGTH);
  const isModifier =
    nextMatch !== undefined &&
    /^[ 的]?$/.test(foldedText.slice(end, nextMatch.start));
  if (
    isModifier &&
    value.category === 'groceries' &&
    nextMatch.value.category === 'food' &&
    DISH_SUFFIX.test(suffix)
  ) {
    return {category: 'food', weight: value.weight};
  }
  if (value.category === 'entertainment' && LESSON_SUFFIX.test(suffix)) {
    return {category: 'education', weight: value.weight};
  }
  const isLocation =
    (DESTINATION_PREFIX.test(prefix) && !suffix.startsWith('买')) ||
    ORIGIN_SUFFIX.test(suffix) ||
    (VENUE_CATEGORIES.includes(value.category) &&
      (isModifier || VENUE_PREFIX.test(prefix)));
  return isLocation && value.weight > WEIGHTS.location
    ? {...value, weight: WEIGHTS.location}
    : value;
}

/** Of equal weights, the first wins. */
function selectCategory(evidence: CategoryEvidence[]): Category | null {
  return (
    evidence.sort((left, right) => right.weight - left.weight)[0]?.category ??
    null
  );
}

/** Classifies the description or the merchant of one expense. Returns null when `text` gives no evidence. */
export function classifyCategory(text: string): Category | null {
  const foldedText = foldText(normalizeText(text));
  return selectCategory(
    categoryMatcher
      .findAll(foldedText)
      .map((match, index, matches) =>
        weighInContext(foldedText, match, matches[index + 1]),
      ),
  );
}

/** Returns the category that a long text, such as a list of items, names most. Weak terms do not count. */
export function findDominantCategory(foldedText: string): Category | null {
  const weightByCategory = new Map<Category, number>();
  for (const {value} of categoryMatcher.findAll(foldedText)) {
    if (value.weight > WEIGHTS.weak) {
      const previousWeight = weightByCategory.get(value.category) ?? 0;
      weightByCategory.set(value.category, previousWeight + value.weight);
    }
  }
  return selectCategory(
    Array.from(weightByCategory, ([category, weight]) => ({category, weight})),
  );
}
