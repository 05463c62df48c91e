import { foldText } from "./fold.js";
import { isLongerThan } from "./length.js";

export const QUERY_LIMITS = { characters: 200, words: 20 };

// "black garlic oil", "new york city" and "two years ago".
const LONGEST_PHRASE = 3;

export const wordsOf = (query) => foldText(query).match(/\S+/g) ?? [];

// "too_long", "too_many_words" or null.
export const findQueryProblem = (query) => {
  if (isLongerThan(query, QUERY_LIMITS.characters)) return "too_long";
  return (query.match(/\S+/g)?.length ?? 0) > QUERY_LIMITS.words ? "too_many_words" : null;
};

// The runs of several words that the word at `index` is part of.
export const phrasesAround = (words, index) => {
  const phrases = [];
  for (let size = 2; size <= Math.min(LONGEST_PHRASE, words.length); size++) {
    const lastStart = Math.min(index, words.length - size);
    for (let start = Math.max(0, index - size + 1); start <= lastStart; start++) {
      phrases.push(words.slice(start, start + size).join(" "));
    }
  }
  return phrases;
};
