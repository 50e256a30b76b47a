import type {Category} from '../../categories';
import {classifyCategory, findDominantCategory} from '../classifyCategory';
import {foldText} from '../normalize';
import {
  CATEGORY_MARKERS,
  RESTAURANT_MARKERS,
} from './vocabulary/documentMarkers';

/** The evidence, from the strongest: the kind of form, the merchant, table service, the items, a vague merchant. */
export function classifyDocumentCategory(
  foldedText: string,
  merchant: string | null,
): Category | null {
  return (
    CATEGORY_MARKERS.find(([markers]) => markers.test(foldedText))?.[1] ??
    findDominantCategory(foldText(merchant ?? '')) ??
    (RESTAURANT_MARKERS.test(foldedText) ? 'food' : null) ??
    findDominantCategory(foldedText) ??
    classifyCategory(merchant ?? '')
  );
}
