/**
 * Keyword patterns for folded text. Unlike the phrases of `createPhraseMatcher`, they match inside words, because
 * recognized text loses spaces (`TOTALSALES`).
 */
import {createLazyGetter} from '../lazy';
import {foldText} from './normalize';

export interface Keywords {
  test(foldedText: string): boolean;
  findFirst(foldedText: string): RegExpExecArray | null;
  countDistinct(foldedText: string): number;
  removeAll(foldedText: string): string;
}

/**
 * Template tag for a regular expression that is compiled at its first use. A line break separates alternatives, and a
 * space matches up to two separators, or none.
 */
export function defineKeywords(template: TemplateStringsArray): Keywords {
  const getPattern = createLazyGetter(
    () =>
      new RegExp(
        template.raw
          .join('')
          .trim()
          .replace(/\s*\n\s*/g, '|')
          .replace(/ /g, '[ .-]{0,2}')
          .replace(/[^ -~]+/g, foldText),
        'gm',
      ),
  );

  function resetPattern(): RegExp {
    const pattern = getPattern();
    pattern.lastIndex = 0;
    return pattern;
  }

  return {
    findFirst: foldedText => resetPattern().exec(foldedText),
    test: foldedText => resetPattern().test(foldedText),
    countDistinct: foldedText =>
      resetPattern().test(foldedText)
        ? new Set(foldedText.match(getPattern())).size
        : 0,
    removeAll: foldedText => foldedText.replace(getPattern(), ''),
  };
}

/** Matches where any of the groups does. Their names only document them. */
export function combineKeywords(
  groups: Record<string, Keywords>,
): Pick<Keywords, 'test'> {
  const alternatives = Object.values(groups);
  return {
    test: foldedText =>
      alternatives.some(keywords => keywords.test(foldedText)),
  };
}
