/** `start` is inclusive and `end` exclusive, in UTF-16 code units. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface TextMatch<T> extends TextSpan {
  value: T;
}

export interface PatternRule<T> {
  /** Has the `g` flag, and never matches the empty string. */
  pattern: RegExp;
  /** Returns null to reject the match. */
  parseMatch(match: RegExpExecArray): T | null;
}

/** Joins `alternatives` with `|`, in order. Their names only document them, and their own flags are ignored. */
export function combinePatterns(
  alternatives: Record<string, RegExp>,
  flags?: string,
): RegExp {
  const sources = Object.values(alternatives).map(({source}) => source);
  return new RegExp(sources.join('|'), flags);
}

/** Sorts `spans` by position. Of overlapping spans, the earliest is kept, then the longest. */
export function removeOverlaps<T extends TextSpan>(spans: T[]): T[] {
  let previousEnd = 0;
  return spans
    .sort((left, right) => left.start - right.start || right.end - left.end)
    .filter(span => {
      const isDisjoint = span.start >= previousEnd;
      previousEnd = isDisjoint ? span.end : previousEnd;
      return isDisjoint;
    });
}

export function findPatternMatches<T>(
  text: string,
  rules: readonly PatternRule<T>[],
): TextMatch<T>[] {
  const matches: TextMatch<T>[] = [];
  for (const {pattern, parseMatch} of rules) {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const value = parseMatch(match);
      if (value !== null) {
        matches.push({start: match.index, end: pattern.lastIndex, value});
      }
    }
  }
  return matches.length > 1 ? removeOverlaps(matches) : matches;
}

/** `pattern` has the `y` flag. */
export function matchPatternAt(
  pattern: RegExp,
  text: string,
  index: number,
): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Replaces each of `spans`, which are in order, with its mask of the same length. */
export function maskSpans(
  text: string,
  spans: readonly TextSpan[],
  createMask: (spanText: string) => string,
): string {
  let maskedText = '';
  for (const {start, end} of spans) {
    maskedText += text.slice(maskedText.length, start);
    maskedText += createMask(text.slice(maskedText.length, end));
  }
  return maskedText + text.slice(maskedText.length);
}
