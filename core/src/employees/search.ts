import distance from 'damerau-levenshtein';
import {memoize, uniq} from 'es-toolkit';
import {foldText} from './text';

export const MAX_SEARCH_WORDS = 20;
// One slip in a shorter word could be nearly any other word.
const SHORTEST_SLIPPED = 3;
// These are plain text, so they must not seem to stand for any letter.
const WILDCARD = /[%_]/;

/** The folded words of a search, each of which must occur somewhere (E12). */
export const searchWords = (query: string) =>
  uniq(foldText(query).split(/\s+/).filter(Boolean));

/**
 * A word's start and end, with a letter between them. One slip, a swap of two
 * neighbours included, leaves at least one of them whole.
 */
export function halvesOf(word: string) {
  const letters = [...word];
  if (letters.length < SHORTEST_SLIPPED) return {start: word, end: word};
  const middle = Math.floor(letters.length / 2);
  return {
    start: letters.slice(0, middle).join(''),
    end: letters.slice(middle + 1).join(''),
  };
}

const slipFrom = (typed: string) =>
  memoize(
    (meant: string) =>
      typed.length >= SHORTEST_SLIPPED &&
      !WILDCARD.test(typed) &&
      Math.abs(typed.length - meant.length) <= 1 &&
      distance(typed, meant).steps === 1,
  );

/** A test for the folded names that these words miss by one typing slip (E12). */
export function nearlyMatches(words: string[]) {
  const typed = words.map((word) => ({word, isSlipOf: slipFrom(word)}));
  return (name: string) => {
    const [missed, ...others] = typed.filter(({word}) => !name.includes(word));
    if (!missed || others.length > 0) return false;
    return [name, ...name.split(' '), ...name.split(/[ -]/)].some((part) =>
      missed.isSlipOf(part),
    );
  };
}
