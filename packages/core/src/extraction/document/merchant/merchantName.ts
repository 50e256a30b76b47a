import {LIMITS} from '../../../limits';
import {truncateText} from '../../../text';
import {foldText} from '../../normalize';
import type {Keywords} from '../keywords';
import {
  PLACEHOLDER_NAMES,
  PROCESSOR_PREFIXES,
} from '../vocabulary/merchantLabels';

/** Returns the text after the first match of `keywords`, or null without a match. */
export function getTextAfter(text: string, keywords: Keywords): string | null {
  const match = keywords.findFirst(foldText(text));
  return match && text.slice(match.index + match[0].length);
}

/** Removes the decoration around a name. Returns null when no name is left. */
export function cleanMerchantName(text: string): string | null {
  const name = truncateText(text, LIMITS.merchantLength)
    .replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}).+]+$/gu, '')
    .replace(/^([^(]*)\)$/, '$1');
  return /\p{L}.*[\p{L}\p{N}]|\d\p{L}/u.test(name) ? name : null;
}

/** Cleans the value of a field, which can also be a prompt or a card number. */
export function cleanPayeeName(text: string): string | null {
  const value = text.replace(/^[\s:]+/, '');
  const name = cleanMerchantName(
    getTextAfter(value, PROCESSOR_PREFIXES) ?? value,
  );
  return name && !PLACEHOLDER_NAMES.test(foldText(name)) ? name : null;
}
