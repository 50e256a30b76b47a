/**
 * Joins the tokens of each phrase in `CLAUSE_WORDS`, so that the phrase has its word classes. The tokenizer does not
 * know these phrases, because they would take characters from amounts and dates: 五一 in `两块五一斤`.
 */
import {createLazyGetter} from '../../../lazy';
import {splitPhrases} from '../../phraseMatcher';
import {CLAUSE_WORDS} from '../../vocabulary/clauseWords';
import {areAdjacent, createToken, joinTokens, type Token} from '../tokens';

/** Maps every prefix of a phrase to whether it is a phrase itself. */
const getPrefixes = createLazyGetter(() => {
  const prefixes = new Map<string, boolean>();
  for (const phrase of Object.values(CLAUSE_WORDS).flatMap(splitPhrases)) {
    // A token never ends between two Latin letters.
    for (const {index} of phrase.matchAll(/[^a-z]|(?<=')/g)) {
      const prefix = phrase.slice(0, index);
      prefixes.set(prefix, prefixes.get(prefix) ?? false);
    }
    prefixes.set(phrase, true);
  }
  return prefixes;
});

/** Returns the longest phrase that starts with `first`, or else `first`. No phrase includes `numberToken`. */
function matchPhrase(
  first: Token,
  firstIndex: number,
  tokens: readonly Token[],
  numberToken: Token | undefined,
): Token {
  const prefixes = getPrefixes();
  let phrase = first;
  let {foldedText} = first;
  for (let index = firstIndex + 1; prefixes.has(foldedText); index++) {
    const token = tokens[index];
    if (!token || token === numberToken || first === numberToken) {
      break;
    }
    foldedText += areAdjacent(tokens[index - 1], token) ? '' : ' ';
    foldedText += token.foldedText;
    if (prefixes.get(foldedText)) {
      phrase = createToken(
        {type: 'word'},
        {start: first.start, end: token.end},
        joinTokens(tokens.slice(firstIndex, index + 1)),
        foldedText,
      );
    }
  }
  return phrase;
}

export function mergePhrases(
  tokens: readonly Token[],
  numberToken: Token | undefined,
): Token[] {
  const words: Token[] = [];
  let end = 0;
  tokens.forEach((token, index) => {
    if (token.start >= end) {
      const word = matchPhrase(token, index, tokens, numberToken);
      words.push(word);
      end = word.end;
    }
  });
  return words;
}
