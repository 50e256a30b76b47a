import type {Category} from '../../categories';
import {classifyCategory, findDominantCategory} from '../classifyCategory';
import {foldText} from '../normalize';
import {isAdjustment, isTender} from './amount/arithmetic';
import type {LabelledAmount} from './amount/labelledAmounts';
import {classifyJoinedName} from './joinedNameCategory';
import type {ParsedDocument} from './types';
import {
  CATEGORY_MARKERS,
  RESTAURANT_MARKERS,
} from './vocabulary/documentMarkers';

/** Omits a bill's rows of fees and tenders, whose words (`admin fee`, `wallet`) name no purchase. */
function getItemText(
  {rows, foldedText, isPayment}: ParsedDocument,
  amounts: LabelledAmount[],
): string {
  if (isPayment) {
    return foldedText;
  }
  const omittedRowIndexes = new Set(
    amounts
      .filter(amount => isAdjustment(amount) || isTender(amount))
      .map(({rowIndex}) => rowIndex),
  );
  return rows
    .filter((_row, index) => !omittedRowIndexes.has(index))
    .map(row => row.foldedText)
    .join('\n');
}

/** The evidence, from the strongest: the kind of form, the merchant, table service, the items, a vague merchant, the fees. */
export function classifyDocumentCategory(
  document: ParsedDocument,
  amounts: LabelledAmount[],
  merchant: string | null,
): Category | null {
  const {foldedText} = document;
  return (
    CATEGORY_MARKERS.find(([markers]) => markers.test(foldedText))?.[1] ??
    findDominantCategory(foldText(merchant ?? '')) ??
    classifyJoinedName(merchant ?? '') ??
    (RESTAURANT_MARKERS.test(foldedText) ? 'food' : null) ??
    findDominantCategory(getItemText(document, amounts)) ??
    classifyCategory(merchant ?? '') ??
    findDominantCategory(foldedText)
  );
}
