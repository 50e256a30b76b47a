/** The vocabulary of the tokenizer. Names of goods are in it so that no keyword or numeral is found inside one. */
import {listCurrencyTerms} from '../currency';
import {createPhraseMatcher, type PhraseEntry} from '../phraseMatcher';
import {CATEGORY_VOCABULARY, CHAIN_NAMES} from '../vocabulary/categories';
import {
  COMPOUND_WORDS,
  KEYWORDS,
  type KeywordType,
  NUMERIC_CHAIN_NAMES,
} from '../vocabulary/keywords';
import {PLACES_BY_CURRENCY} from '../vocabulary/places';
import {UNITS, type UnitType} from '../vocabulary/units';
import {listTimePhrases} from './timeExpressions';
import type {Lexeme} from './tokens';

type LexiconEntry = PhraseEntry<Lexeme>;

function listEntriesByType<Type extends KeywordType | UnitType>(
  phrasesByType: Record<Type, string>,
): LexiconEntry[] {
  return (Object.keys(phrasesByType) as Type[]).map(type => [
    phrasesByType[type],
    {type},
  ]);
}

export const lexicon = createPhraseMatcher<Lexeme>(() => [
  [COMPOUND_WORDS, {type: 'word'}],
  ...Object.values(CATEGORY_VOCABULARY).map(
    ({terms, decisive = ''}): LexiconEntry => [
      `${terms}|${decisive}`,
      {type: 'term'},
    ],
  ),
  [`${CHAIN_NAMES}|${NUMERIC_CHAIN_NAMES}`, {type: 'chain'}],
  ...Object.entries(PLACES_BY_CURRENCY).map(
    ([currency, places]): LexiconEntry => [places, {type: 'place', currency}],
  ),
  ...listCurrencyTerms().map(([phrases, term]): LexiconEntry => [
    phrases,
    {type: 'currency', term},
  ]),
  ...listTimePhrases().map(([phrases, expression]): LexiconEntry => [
    phrases,
    {type: 'time', expression},
  ]),
  ...listEntriesByType(KEYWORDS),
]);

export const unitLexicon = createPhraseMatcher(() => listEntriesByType(UNITS));
