import { foldText } from "./fold.js";
import { isLongerThan } from "./length.js";
import { longVowelSpellings } from "./longVowels.js";
import { kanaReadings, withoutOpenSyllable } from "./romaji.js";
import { respell, splitAtTerms, termsStartingWith } from "./terms.js";

export const QUERY_LIMITS = { characters: 200, words: 20 };

const LONGEST_TERM_IN_WORDS = 3;
// How much of a term must be typed before it is completed.
const FEWEST_LETTERS = 3;
const FEWEST_KANA = 2;

const wordsOf = (query) => foldText(query).match(/\S+/g) ?? [];

// "too_long", "too_many_words" or null.
export const findQueryProblem = (query) => {
  if (isLongerThan(query, QUERY_LIMITS.characters)) return "too_long";
  return (query.match(/\S+/g)?.length ?? 0) > QUERY_LIMITS.words ? "too_many_words" : null;
};

const plainNeedle = (text) => ({ text, isRespelled: false });
const respelledNeedle = (text) => ({ text, isRespelled: true });

const needleFor = (spelling) => {
  const pieces = splitAtTerms(spelling);
  return pieces.some(({ usual }) => usual)
    ? respelledNeedle(respell(spelling, pieces))
    : plainNeedle(spelling);
};

const completionsOf = (word) =>
  word.length >= (/^[a-z]/.test(word) ? FEWEST_LETTERS : FEWEST_KANA)
    ? termsStartingWith(word).map(respelledNeedle)
    : [];

const needlesForWord = (word) => {
  if (splitAtTerms(word).every(({ usual }) => usual)) return [plainNeedle(word), needleFor(word)];
  const stem = withoutOpenSyllable(word);
  return [
    plainNeedle(word),
    ...longVowelSpellings(word).map(needleFor),
    ...kanaReadings(word).flatMap((kana) => [plainNeedle(kana), needleFor(kana)]),
    ...completionsOf(word),
    ...(stem === word ? [] : needlesForWord(stem)),
  ];
};

// The terms of several words, such as "back fat", that the word at `index` is part of.
const needlesForPhrases = (words, index) => {
  const needles = [];
  for (let size = 2; size <= Math.min(LONGEST_TERM_IN_WORDS, words.length); size++) {
    const lastStart = Math.min(index, words.length - size);
    for (let start = Math.max(0, index - size + 1); start <= lastStart; start++) {
      const phrase = words.slice(start, start + size).join(" ");
      needles.push(...termsStartingWith(phrase).map(respelledNeedle));
    }
  }
  return needles;
};

const covers = (needle, other) =>
  other.text.includes(needle.text) && (needle.isRespelled || !other.isRespelled);

const withoutCovered = (needles) =>
  needles.reduce(
    (kept, needle) =>
      kept.some((other) => covers(other, needle))
        ? kept
        : [...kept.filter((other) => !covers(needle, other)), needle],
    [],
  );

// Each word of a query as {typed, needles}. Text matches a word if it holds one of the needles.
// Every needle is looked for in folded text, and one that `isRespelled` also in respell(text).
export const parseQuery = (query) => {
  const words = wordsOf(query);
  return words.map((typed, index) => ({
    typed,
    needles: withoutCovered([...needlesForWord(typed), ...needlesForPhrases(words, index)]),
  }));
};
