/** Selects the merchant's name among the first rows of a bill. */
import {findDominantCategory} from '../../classifyCategory';
import {foldText} from '../../normalize';
import {findPrintedDates} from '../date/printedDates';
import type {DocumentRow} from '../documentText';
import {
  ADDRESS_WORDS,
  BUSINESS_WORDS,
  BUYER_LABELS,
  HEADER_BOILERPLATE,
  LEGAL_FORMS,
  NAME_CONTINUATIONS,
  NAME_PREFIXES,
  NAME_SUFFIXES,
} from '../vocabulary/merchantLabels';
import {
  cleanMerchantName,
  getTextAfter,
  repairMerchantName,
} from './merchantName';

interface HeaderName {
  name: string;
  /** The name has a legal form, a kind of business or a known chain in it. */
  isBusiness: boolean;
}

const HEADER_ROW_COUNT = 14;
const MAX_ROW_LENGTH = 100;
const SCORES = {
  legalForm: 7,
  business: 2,
  businessWord: 1,
  beforeRegistration: 3,
  extendsEarlierName: 3,
  perEarlierName: -2,
  arabicOnly: -3,
  fragment: -5,
  afterAddress: -5,
};

/** A label, a price, a date or an identifier. */
const FIELD_OR_NUMBER = /:|\d[.,/:-]\d\d|\d{5}/;
const TRAILING_PRICE = /(?:^|[ $])\d{1,5}[.,]\d\d$/;
/** Two rows of one upper-case word each, or a first row that ends with `&` or `SDN`. */
const WRAPPED_NAME = /^[A-Z]{1,8}\n[A-Z]{1,12}$|(?:&|\bSDN\.?)\n/;
/** A Malaysian company number, which is printed below the name: `(123456-x)`, `co. reg: 123456-x`. */
const REGISTRATION_NUMBER =
  /^\W{0,3}(?:(?:co|company|reg|roc)\D{0,14})?[a-z]{0,3} ?\d{5,10} ?-? ?[a-z]\b/;

/** Returns the row without the columns and numbers that share it with a name. */
function readNameText({cells, foldedCells}: DocumentRow): string {
  const text = cells
    .filter((_cell, index) => {
      const foldedCell = foldedCells[index] ?? '';
      return (
        cells.length === 1 ||
        !(
          HEADER_BOILERPLATE.test(foldedCell) ||
          findPrintedDates(foldedCell).length > 0
        )
      );
    })
    .join(' ')
    .slice(0, MAX_ROW_LENGTH);
  const name = getTextAfter(text, NAME_PREFIXES) ?? text;
  return name.slice(0, NAME_SUFFIXES.findFirst(foldText(name))?.index).trim();
}

function isName(text: string): boolean {
  const foldedText = foldText(text);
  return !(
    FIELD_OR_NUMBER.test(foldedText) ||
    findPrintedDates(foldedText).length > 0 ||
    HEADER_BOILERPLATE.test(foldedText) ||
    (ADDRESS_WORDS.test(foldedText) && !LEGAL_FORMS.test(foldedText)) ||
    cleanMerchantName(text) === null
  );
}

/** Returns the text of each row above the buyer and the items, with a name that wraps joined into one. */
function listHeaderTexts(
  rows: DocumentRow[],
): {text: string; row: DocumentRow}[] {
  const headerTexts: {text: string; row: DocumentRow}[] = [];
  for (const row of rows.slice(0, HEADER_ROW_COUNT)) {
    const isBody =
      BUYER_LABELS.test(row.foldedText) || TRAILING_PRICE.test(row.foldedText);
    if (isBody && headerTexts.some(({text}) => isName(text))) {
      break;
    }
    const text = repairMerchantName(readNameText(row));
    const previous = headerTexts[headerTexts.length - 1];
    const continuesName =
      previous &&
      (NAME_CONTINUATIONS.test(foldText(text)) ||
        WRAPPED_NAME.test(`${previous.text}\n${text}`)) &&
      isName(previous.text) &&
      isName(text);
    if (continuesName) {
      previous.text += ` ${text}`;
    } else {
      headerTexts.push({text, row});
    }
  }
  return headerTexts;
}

const toComparableName = (name: string) =>
  foldText(name).replace(/[^\p{L}\p{N}]/gu, '');

export function findHeaderName(rows: DocumentRow[]): HeaderName | null {
  const headerTexts = listHeaderTexts(rows);
  const candidates: (HeaderName & {score: number})[] = [];
  let positionScore = 0;
  let isAfterAddress = false;
  for (const [index, {text, row}] of headerTexts.entries()) {
    const name = isName(text) ? cleanMerchantName(text) : null;
    if (name === null) {
      isAfterAddress ||=
        candidates.length > 0 && ADDRESS_WORDS.test(row.foldedText);
      continue;
    }
    const foldedName = foldText(name);
    const comparableName = toComparableName(name);
    const hasLegalForm = LEGAL_FORMS.test(foldedName);
    const hasBusinessWord = hasLegalForm || BUSINESS_WORDS.test(foldedName);
    const isBusiness =
      hasBusinessWord || findDominantCategory(foldedName) !== null;
    // Logos, handwriting and Arabic are misread as a few letters, or as words in lower case.
    const isFragment =
      /^\d?[a-z]{0,2}$/.test(comparableName) ||
      (!isBusiness && /^[a-z]+ [^A-Z]+$/.test(name));
    const score =
      positionScore +
      (hasLegalForm ? SCORES.legalForm : 0) +
      (hasBusinessWord ? SCORES.businessWord : 0) +
      (isBusiness ? SCORES.business : 0) +
      (REGISTRATION_NUMBER.test(headerTexts[index + 1]?.row.foldedText ?? '')
        ? SCORES.beforeRegistration
        : 0) +
      (candidates.some(earlier =>
        comparableName.startsWith(toComparableName(earlier.name)),
      )
        ? SCORES.extendsEarlierName
        : 0) +
      (/^[\u0621-\u064a]+$/.test(comparableName) ? SCORES.arabicOnly : 0) +
      (isFragment ? SCORES.fragment : 0) +
      (isAfterAddress ? SCORES.afterAddress : 0);
    candidates.push({name, isBusiness, score});
    positionScore += isFragment ? 0 : SCORES.perEarlierName;
  }
  return candidates.sort((left, right) => right.score - left.score)[0] ?? null;
}
