/** Reads the role of an amount from the words beside it or above it. */
import {combinePatterns} from '../../textMatch';
import type {DocumentRow} from '../documentText';
import {
  AMOUNT_LABELS,
  type AmountRole,
  ITEM_COUNTS,
  PAID_SUFFIXES,
  UNRELATED_SUFFIXES,
} from '../vocabulary/amountLabels';

export const MAX_LABEL_LENGTH = 64;

/** `visa ****4412`, also after a date: `12/28 xx4412:`. */
const MASKED_CARD_NUMBER =
  /^[\d/. -]{0,12}[a-z ]{0,8}[*x•]{1,16} ?\d{4}[ :(]*$/;
const CLAUSE_SEPARATOR = combinePatterns({
  // Not the misread dot of `incl.`
  punctuation: /[,;。!](?<!(?:in|ex)cl? ?,)/,
  // After a number or a word, but not after an abbreviation: `amt. due`, `avail. bal`
  fullStop: /(?<=\d|(?!avail)[a-z]{5})\. /,
  // card 4412 amount:
  spaceBeforeField: /(?<=\d{3}) (?=[a-z ]+:)/,
});
/** Words must follow the separator, and `incl` or `excl` continues the clause: `total, incl. VAT`. */
const CLAUSE_BREAK = new RegExp(
  `(?:${CLAUSE_SEPARATOR.source})(?=.*\\p{L})(?! ?(?:in|ex)c)`,
  'u',
);
/** `total`, `amount due:`. */
const LABEL_ONLY_ROW = /^\D{0,24}(?:total|:)\W{0,3}$/;
/** `31.00`, `rm 31.00`. */
const LEADING_AMOUNT = /^\S{0,4} ?\d/;
/** Countries whose bills print each label in English and in Arabic. */
const BILINGUAL_CURRENCIES = ['AED', 'BHD', 'KWD', 'OMR', 'QAR', 'SAR'];

/** Only the last clause of `foldedLabel` counts, because a notice has prose before its amounts. */
export function classifyLabel(foldedLabel: string): AmountRole | null {
  const clause =
    foldedLabel.slice(-MAX_LABEL_LENGTH).split(CLAUSE_BREAK).pop() ?? '';
  if (MASKED_CARD_NUMBER.test(clause)) {
    return 'card';
  }
  const itemCount = ITEM_COUNTS.findFirst(clause)?.[0];
  const label = clause
    .replace(itemCount ?? '', '')
    .replace(/^\P{L}+|\P{L}+$/gu, '');
  if (label === '') {
    return null;
  }
  // The sum of the item column precedes discounts and rounding.
  return itemCount && !/^\d/.test(itemCount) && /^tot(?:al)?$/.test(label)
    ? 'subtotal'
    : (AMOUNT_LABELS.find(([keywords]) => keywords.test(label))?.[1] ?? null);
}

/** Lets the words directly after an amount rule it out, or give it a role where `labelRole` is null. */
export function classifySuffix(
  suffix: string,
  labelRole: AmountRole | null,
): AmountRole | null {
  return UNRELATED_SUFFIXES.test(suffix)
    ? 'unrelated'
    : (labelRole ?? (PAID_SUFFIXES.test(suffix) ? 'paid' : null));
}

/** Returns the role that the row above gives an amount that is alone in the row `rowIndex`. */
export function classifyLabelAbove(
  rows: DocumentRow[],
  rowIndex: number,
  currency: string | null,
): AmountRole | null {
  const labelRowCount = BILINGUAL_CURRENCIES.includes(currency ?? '') ? 2 : 1;
  for (const {foldedText} of rows
    .slice(Math.max(0, rowIndex - labelRowCount), rowIndex)
    .reverse()) {
    const hasOwnValue = /\d{3}|\d[.,]\d\d(?! ?%)|\d$/.test(foldedText);
    const role = hasOwnValue ? null : classifyLabel(foldedText);
    if (hasOwnValue || role) {
      return role;
    }
  }
  return null;
}

/** On a skewed photo, an amount can be grouped into a row of its own above its label. */
export function classifyLabelBelow(
  rows: DocumentRow[],
  rowIndex: number,
): AmountRole | null {
  const [labelRow = '', nextRow = ''] = rows
    .slice(rowIndex + 1, rowIndex + 3)
    .map(row => row.foldedText);
  return LABEL_ONLY_ROW.test(labelRow) && !LEADING_AMOUNT.test(nextRow)
    ? classifyLabel(labelRow)
    : null;
}
