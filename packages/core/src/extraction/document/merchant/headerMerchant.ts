/** Selects the merchant's name among the first rows of a bill. */
import {findDominantCategory} from '../../classifyCategory';
import {foldText} from '../../normalize';
import type {DocumentRow} from '../documentText';
import {
  ADDRESS_WORDS,
  BUSINESS_WORDS,
  BUYER_LABELS,
  GREETING_PREFIXES,
  HEADER_BOILERPLATE,
  LEGAL_FORMS,
} from '../vocabulary/merchantLabels';
import {cleanMerchantName, getTextAfter} from './merchantName';

export interface HeaderName {
  name: string;
  /** The name has a legal form, a kind of business or a known chain in it. */
  isBusiness: boolean;
}

const HEADER_ROW_COUNT = 12;
const MAX_ROW_LENGTH = 100;
const SCORES = {
  legalForm: 7,
  businessWord: 3,
  repeatsEarlierName: 3,
  fragment: -5,
  perEarlierName: -2,
  afterAddress: -5,
};

/** Registration, branch and telephone numbers that share the name's row. */
const IDENTIFIERS =
  /^#\d+ |\s?\((?:co\W|no\W|[a-z]{0,3} ?\d{5}).*|\s?(?:#\s?\d|\b[a-z]{0,2}\d{5,}-?[a-z]\b|\b(?:tel|phone)\b).*|(?<=bhd\.?)\s?\d.*/gi;
/** A row that cannot be a name without the row above. */
const CONTINUATION =
  /^(?:&|\(\w{1,9}\) ?s|(?:co\W{0,2})?(?:\(m\) ?)?(?:sdn\W{0,2})?bhd|(?:\w+ )?(?:sdn\W{0,2}bhd|l\.?l\.?c)\W*$(?<=^(?:enterprise|trading|marketing|holdings|services?|restaurants?|s|l).{0,10})|(?:enterprise|trading|restaurant|tavern|cafe|grill|hotel|supermarket|hypermarket|bar ?& ?grill|有限公司)$)/i;

function readName({cells}: DocumentRow): string | null {
  const text = cells
    .filter(
      (cell, index) => index === 0 || !HEADER_BOILERPLATE.test(foldText(cell)),
    )
    .join(' ')
    .slice(0, MAX_ROW_LENGTH)
    .replace(IDENTIFIERS, '')
    .replace(
      /^(?:(?:owned|operated|managed) by|dimiliki(?: oleh)?|de(?=:))\W*/i,
      '',
    );
  const name = cleanMerchantName(getTextAfter(text, GREETING_PREFIXES) ?? text);
  const foldedName = foldText(name ?? '');
  const isField = /:|\d[.,/:-]\d\d|\d{5}/.test(foldedName);
  const isExcluded =
    isField ||
    HEADER_BOILERPLATE.test(foldedName) ||
    (ADDRESS_WORDS.test(foldedName) && !LEGAL_FORMS.test(foldedName));
  return isExcluded ? null : name;
}

const toComparable = (name: string) =>
  foldText(name).replace(/[^\p{L}\p{N}]/gu, '');

export function findHeaderName(rows: DocumentRow[]): HeaderName | null {
  const candidates: (HeaderName & {score: number; rowIndex: number})[] = [];
  let isAfterAddress = false;
  for (const [rowIndex, row] of rows.slice(0, HEADER_ROW_COUNT).entries()) {
    if (
      candidates.length > 0 &&
      (BUYER_LABELS.test(row.foldedText) ||
        /\d[.,]\d\d(?:$| )/.test(row.foldedText))
    ) {
      break;
    }
    let name = readName(row);
    if (name === null) {
      isAfterAddress ||=
        candidates.length > 0 && ADDRESS_WORDS.test(row.foldedText);
      continue;
    }
    const previous = candidates[candidates.length - 1];
    if (
      previous?.rowIndex === rowIndex - 1 &&
      (CONTINUATION.test(row.cells.join(' ').replace(IDENTIFIERS, '')) ||
        rows[rowIndex - 1]?.foldedText.endsWith('&'))
    ) {
      name =
        cleanMerchantName(
          [...(rows[rowIndex - 1]?.cells ?? []), ...row.cells]
            .join(' ')
            .replace(IDENTIFIERS, ''),
        ) ?? name;
      candidates.pop();
    }
    const foldedName = foldText(name);
    const comparableName = toComparable(name);
    const hasLegalForm = LEGAL_FORMS.test(foldedName);
    const isBusiness =
      hasLegalForm ||
      BUSINESS_WORDS.test(foldedName) ||
      findDominantCategory(foldedName) !== null;
    const score =
      (hasLegalForm ? SCORES.legalForm : 0) +
      (isBusiness ? SCORES.businessWord : 0) +
      (candidates.some(earlier =>
        comparableName.startsWith(toComparable(earlier.name)),
      )
        ? SCORES.repeatsEarlierName
        : 0) +
      (!isBusiness && /^[a-z\d]{0,2}$/.test(comparableName)
        ? SCORES.fragment
        : 0) +
      candidates.length * SCORES.perEarlierName +
      (isAfterAddress ? SCORES.afterAddress : 0);
    candidates.push({name, isBusiness, score, rowIndex});
  }
  return candidates.sort((left, right) => right.score - left.score)[0] ?? null;
}
