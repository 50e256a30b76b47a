/**
 * Turns typed search text into a condition on `expense_search`. An expense must match every term, in any of its
 * fields. A term is one word, or an amount with the currency beside it.
 */
import {
  BASE_CURRENCY,
  BUILT_IN_TAGS,
  CATEGORIES,
  getAbsoluteAmount,
  isNegativeAmount,
  LOCALES,
  parseAmountInput,
  toMinorUnits,
} from '@tallygoose/core';
import {findCurrencyTerms} from '@tallygoose/core/extraction';
import type {ParseKeys} from 'i18next';
import sql, {join, type Sql} from 'sql-template-tag';
import {i18n} from '../i18n';
import {splitSearchWords} from './searchText';

/** Nearly every receipt holds these digits, in a date, a time or a serial number. */
const SHORT_NUMBER_PATTERN = /^\d{1,3}$/;

const matchAll = (conditions: Sql[]) => sql`(${join(conditions, ' AND ')})`;

const matchAny = (conditions: Sql[]) => sql`(${join(conditions, ' OR ')})`;

function matchText(word: string): Sql {
  const condition = sql`instr(search_text, ${word})`;
  return SHORT_NUMBER_PATTERN.test(word)
    ? condition
    : matchAny([condition, sql`instr(receipt_text, ${word})`]);
}

/** An English name matches from the start of a word, so that `car` does not find Healthcare. */
function isWordInName(word: string, nameKey: ParseKeys): boolean {
  return LOCALES.some(locale =>
    splitSearchWords(i18n.getFixedT(locale)(nameKey)).some(nameWord =>
      locale === 'zh' ? nameWord.includes(word) : nameWord.startsWith(word),
    ),
  );
}

/** Categories and built-in tags are stored as identifiers, and found by their names in either language. */
function matchNames(word: string): Sql[] {
  return [
    ...CATEGORIES.filter(category =>
      isWordInName(word, `categories.${category}`),
    ).map(category => sql`category = ${category}`),
    ...BUILT_IN_TAGS.filter(tag =>
      isWordInName(word, `tags.builtIn.${tag}`),
    ).map(tag => sql`instr(tags, ${JSON.stringify(tag)})`),
  ];
}

function parseMoney(text: string) {
  const [term] = findCurrencyTerms(text);
  const amountText = (
    term ? text.slice(0, term.start) + text.slice(term.end) : text
  ).trim();
  return {
    currencies: term?.value.currencies,
    amountText,
    amount: parseAmountInput(amountText).amount,
  };
}

/** `56` finds 56.00 to 56.99, and `56.7` finds 56.70 to 56.79. Without a minus sign, refunds are found too. */
function matchAmount(column: Sql, amount: string, amountText: string): Sql {
  const fractionDigits = /\D(\d{1,2})$/.exec(amountText.replace(/^[+-]/, ''));
  const rangeSize = BigInt(10 ** (2 - (fractionDigits?.[1]?.length ?? 0)));
  const minimum = toMinorUnits(getAbsoluteAmount(amount));
  const magnitude = isNegativeAmount(amount)
    ? sql`-${column}`
    : sql`abs(${column})`;
  return sql`${magnitude} BETWEEN ${Number(minimum)} AND ${Number(minimum + rangeSize - 1n)}`;
}

function matchMoney(text: string): Sql[] {
  const {currencies, amountText, amount} = parseMoney(text);
  const currencyConditions = currencies
    ? [sql`currency IN (${join(currencies)})`]
    : [];
  if (amount === null) {
    return amountText === '' ? currencyConditions : [];
  }
  const originalCondition = matchAll([
    matchAmount(sql`amount`, amount, amountText),
    ...currencyConditions,
  ]);
  return !currencies || currencies.includes(BASE_CURRENCY)
    ? [originalCondition, matchAmount(sql`cny_amount`, amount, amountText)]
    : [originalCondition];
}

/** Returns the words of each term. */
function splitTerms(searchText: string): string[][] {
  const terms: string[][] = [];
  for (const word of splitSearchWords(searchText)) {
    const previousWords = terms.at(-1) ?? [];
    const {amount} = parseMoney([...previousWords, word].join(' '));
    if (previousWords.length > 0 && amount !== null) {
      previousWords.push(word);
    } else {
      terms.push([word]);
    }
  }
  return terms;
}

/** Returns one condition per term. */
export function createSearchConditions(searchText: string): Sql[] {
  return splitTerms(searchText).map(words =>
    matchAny([
      ...matchNames(words.join(' ')),
      ...matchMoney(words.join(' ')),
      matchAll(words.map(matchText)),
    ]),
  );
}
