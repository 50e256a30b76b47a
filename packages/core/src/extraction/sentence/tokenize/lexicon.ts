/** The vocabulary of the tokenizer. Names of goods are in it so that no keyword or numeral is found inside one. */
import {CATEGORIES, type Category} from '../../../categories';
import {
  type CurrencyTerm,
  findCurrencyTerms,
  listCurrencyTerms,
} from '../../currency';
import {createPhraseMatcher, type PhraseEntry} from '../../phraseMatcher';
import {CATEGORY_VOCABULARY} from '../../vocabulary/categories';
import {
  COMPOUND_WORDS,
  KEYWORDS,
  type KeywordType,
  HOMOGRAPH_CHAIN_NAMES,
} from '../../vocabulary/keywords';
import {PLACES_BY_CURRENCY} from '../../vocabulary/places';
import {
  CURRENCY_HOMOPHONES,
  IMPLIED_CURRENCY_TERMS,
  UNITS,
  type UnitType,
} from '../../vocabulary/units';
import {listTimePhrases} from '../timeExpressions';
import type {Lexeme} from '../tokens';

type LexiconEntry = PhraseEntry<Lexeme>;

function listEntriesByType<Type extends KeywordType | UnitType>(
  phrasesByType: Record<Type, string>,
): LexiconEntry[] {
  return (Object.keys(phrasesByType) as Type[]).map(type => [
    phrasesByType[type],
    {type},
  ]);
}

export function isJourneyCategory(category: Category | null): boolean {
  return category === 'transport' || category === 'flights';
}

function listGoodsAndChains(): LexiconEntry[] {
  return CATEGORIES.flatMap((category): LexiconEntry[] => {
    const {
      terms = '',
      decisive = '',
      weak = '',
      chains = '',
    } = CATEGORY_VOCABULARY[category] ?? {};
    // Weak Chinese terms are fragments, and some of them contain a count.
    const weakLatinTerms = weak.replace(/[^|\n]*[\u4e00-\u9fff][^|\n]*/g, '');
    return [
      [`${terms}|${decisive}|${weakLatinTerms}`, {type: 'term'}],
      [chains, {type: 'chain', isCarrier: isJourneyCategory(category)}],
    ];
  });
}

function listTermAliases(
  aliasesByTerm: Record<string, string>,
): PhraseEntry<CurrencyTerm>[] {
  return Object.entries(aliasesByTerm).flatMap(([term, aliases]) =>
    findCurrencyTerms(term).map(({value}) => [aliases, value] as const),
  );
}

export const lexicon = createPhraseMatcher<Lexeme>(() => [
  [COMPOUND_WORDS, {type: 'word'}],
  ...listGoodsAndChains(),
  [HOMOGRAPH_CHAIN_NAMES, {type: 'chain', isCarrier: false}],
  ...Object.entries(PLACES_BY_CURRENCY).map(
    ([currency, places]): LexiconEntry => [places, {type: 'place', currency}],
  ),
  ...[...listCurrencyTerms(), ...listTermAliases(CURRENCY_HOMOPHONES)].map(
    ([phrases, term]): LexiconEntry => [phrases, {type: 'currency', term}],
  ),
  ...listTimePhrases().map(([phrases, expression]): LexiconEntry => [
    phrases,
    {type: 'time', expression},
  ]),
  ...listEntriesByType(KEYWORDS),
]);

export const unitLexicon = createPhraseMatcher(() => listEntriesByType(UNITS));

export const impliedTermLexicon = createPhraseMatcher(() =>
  listTermAliases(IMPLIED_CURRENCY_TERMS),
);
