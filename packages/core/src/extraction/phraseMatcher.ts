/** Finds vocabulary phrases in folded text. The longest phrase wins, and none starts or ends inside a word or number. */
import {createLazyGetter} from '../lazy';
import {foldText, isDigitAt, isLetterAt} from './normalize';
import type {TextMatch} from './textMatch';

/** Phrases separated by `|` or a line break, and their value. A later entry overrides an earlier one. */
export type PhraseEntry<T> = readonly [phrases: string, value: T];

interface PhraseMatcher<T> {
  /** `index` is the start of a segment. */
  matchAt(foldedText: string, index: number): TextMatch<T> | null;
  findFirst(foldedText: string): TextMatch<T> | null;
  findAll(foldedText: string): TextMatch<T>[];
}

interface TrieNode<T> {
  children: Map<string | number, TrieNode<T>> | null;
  terminal: {value: T} | null;
}

const SPACE_CODE = 0x20;

export function splitPhrases(phrases: string): string[] {
  return phrases
    .split(/[|\n]/)
    .map(phrase => phrase.trim())
    .filter(Boolean);
}

/** A segment is a run of letters, a run of digits, or any other single character. */
export function findSegmentEnd(foldedText: string, start: number): number {
  let end = start + 1;
  const isSameClassAt = isLetterAt(foldedText, start)
    ? isLetterAt
    : isDigitAt(foldedText, start)
      ? isDigitAt
      : null;
  while (end < foldedText.length && isSameClassAt?.(foldedText, end)) {
    end++;
  }
  return end;
}

/** Most segments are one character, whose code needs no allocation or hashing. */
function getSegmentKey(
  text: string,
  start: number,
  end: number,
): string | number {
  return end - start === 1 ? text.charCodeAt(start) : text.slice(start, end);
}

function createNode<T>(): TrieNode<T> {
  return {children: null, terminal: null};
}

function buildTrie<T>(entries: Iterable<PhraseEntry<T>>): TrieNode<T> {
  const root = createNode<T>();
  for (const [phrases, value] of entries) {
    const terminal = {value};
    for (const phrase of splitPhrases(foldText(phrases))) {
      let node = root;
      for (let start = 0; start < phrase.length;) {
        const end = findSegmentEnd(phrase, start);
        const key = getSegmentKey(phrase, start, end);
        node.children ??= new Map();
        const child = node.children.get(key) ?? createNode<T>();
        node.children.set(key, child);
        node = child;
        start = end;
      }
      node.terminal = terminal;
    }
  }
  return root;
}

/** `getEntries` runs once, at the first search. */
export function createPhraseMatcher<T>(
  getEntries: () => Iterable<PhraseEntry<T>>,
): PhraseMatcher<T> {
  const getRoot = createLazyGetter(() => buildTrie(getEntries()));

  function matchAt(foldedText: string, start: number): TextMatch<T> | null {
    let longestMatch: TextMatch<T> | null = null;
    let node: TrieNode<T> | undefined = getRoot();
    for (let index = start; node?.children && index < foldedText.length;) {
      const end = findSegmentEnd(foldedText, index);
      node = node.children.get(getSegmentKey(foldedText, index, end));
      if (node?.terminal) {
        longestMatch = {start, end, value: node.terminal.value};
      }
      index = end;
    }
    return longestMatch;
  }

  function findNext(foldedText: string, start: number): TextMatch<T> | null {
    for (
      let index = start;
      index < foldedText.length;
      index = findSegmentEnd(foldedText, index)
    ) {
      const match =
        foldedText.charCodeAt(index) > SPACE_CODE && matchAt(foldedText, index);
      if (match) {
        return match;
      }
    }
    return null;
  }

  function findAll(foldedText: string): TextMatch<T>[] {
    const matches: TextMatch<T>[] = [];
    for (
      let match = findNext(foldedText, 0);
      match;
      match = findNext(foldedText, match.end)
    ) {
      matches.push(match);
    }
    return matches;
  }

  return {matchAt, findFirst: foldedText => findNext(foldedText, 0), findAll};
}

/** Template tag for a list of whole words or phrases, which a text can contain (`test`) or start with (`testStart`). */
export function defineWords(template: TemplateStringsArray) {
  const matcher = createPhraseMatcher(() => [[template.join(''), true]]);
  return {
    test: (foldedText: string) => matcher.findFirst(foldedText) !== null,
    testStart: (foldedText: string) => matcher.matchAt(foldedText, 0) !== null,
  };
}
