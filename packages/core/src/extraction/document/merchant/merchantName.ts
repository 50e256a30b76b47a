import {LIMITS} from '../../../limits';
import {truncateText} from '../../../text';
import type {Keywords} from '../../keywordPatterns';
import {foldText} from '../../normalize';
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

/** Corrects digits that were read in place of letters, and a misread Malaysian legal form. */
export function repairMerchantName(text: string): string {
  if (!/[01]|S[DO][NH]/.test(text)) {
    return text;
  }
  return text
    .replace(
      // G00D, TESC0, 0NE
      /(?<=[A-Z])0{1,2}(?=[A-Z])|(?<=[A-Z]{2}|\bC)0\b|\b0(?=[A-Z]{2})/g,
      zeros => 'O'.repeat(zeros.length),
    )
    .replace(/(?<=[A-Z])1(?=[A-Z])/g, 'I')
    .replace(/(?<=[A-Za-z])[01]{1,2}(?=[a-z])/g, digits =>
      digits.replace(/0/g, 'o').replace(/1/g, 'l'),
    )
    .replace(
      // SON 8HD
      /(?!SDN\W{0,2}BHD)S[DO0][NH][ .,]{0,2}[B8E][HK][DO0]?\b/,
      'SDN BHD',
    );
}

/** Cleans the value of a field, which can also be a prompt or a card number. */
export function cleanPayeeName(text: string): string | null {
  const value = text.replace(/^[\s:【[]+/, '');
  const name = cleanMerchantName(
    getTextAfter(value, PROCESSOR_PREFIXES) ?? value,
  );
  return name && !PLACEHOLDER_NAMES.test(foldText(name)) ? name : null;
}
