import {exceedsLength, truncateText} from '@tallygoose/core';

/** Shortens a name inside a sentence, where `numberOfLines` would cut the sentence's end instead. */
export function ellipsizeText(text: string, maxLength: number): string {
  return exceedsLength(text, maxLength)
    ? `${truncateText(text, maxLength - 1).trimEnd()}…`
    : text;
}
