import { longVowelSpellings } from "../../text/longVowels.js";
import { loosen } from "../../text/loosen.js";
import { numeralSpellings } from "../../text/numerals.js";
import { kanaOf, kanaSpellings, withoutOpenSyllable } from "../../text/romaji.js";
import { isVocabulary, respell, splitAtTerms, termsStartingWith } from "../../text/terms.js";

// How much of a term must be typed before it is completed.
const FEWEST_LETTERS = 3;
const FEWEST_KANA = 2;
// Many English words read as two kana, which most sentences hold: tea in 買ってある.
const FEWEST_KANA_IN_PROSE = 3;

const plainNeedle = (text) => ({ text, isRespelled: false, isForProse: true });
const respelledNeedle = (text) => ({ text: loosen(text), isRespelled: true, isForProse: true });

const needleFor = (spelling) => {
  const pieces = splitAtTerms(spelling);
  return pieces.some(({ usual }) => usual)
    ? respelledNeedle(respell(spelling, pieces))
    : plainNeedle(loosen(spelling));
};

const completionsOf = (word) =>
  word.length >= (/^[a-z]/.test(word) ? FEWEST_LETTERS : FEWEST_KANA)
    ? termsStartingWith(word).map(respelledNeedle)
    : [];

const needlesForRomaji = (word) => {
  const kana = kanaSpellings(word);
  if (kana.length === 0) return [];
  const isForProse = kanaOf(word).replace(/[a-z]/g, "").length >= FEWEST_KANA_IN_PROSE;
  return kana.flatMap((spelling) => [
    { ...plainNeedle(spelling), isForProse },
    { ...needleFor(spelling), isForProse: isForProse || isVocabulary(spelling) },
  ]);
};

// Only a name writes a long number in kanji.
const needlesForNumerals = (word) =>
  numeralSpellings(word).map((text) => ({ ...needleFor(text), isForProse: !/\d{3}/.test(word) }));

const needlesForWord = (word) => {
  if (isVocabulary(word)) return [plainNeedle(word), needleFor(word)];
  const stem = withoutOpenSyllable(word);
  const spellings = new Set([...longVowelSpellings(word), loosen(word)]);
  return [
    plainNeedle(word),
    plainNeedle(loosen(word)),
    ...Array.from(spellings, needleFor),
    ...needlesForNumerals(word),
    ...needlesForRomaji(word),
    ...completionsOf(word),
    ...(stem === word ? [] : needlesForWord(stem)),
  ];
};

const covers = (needle, other) =>
  other.text.includes(needle.text) &&
  (needle.isRespelled || !other.isRespelled) &&
  (needle.isForProse || !other.isForProse);

const withoutCovered = (needles) =>
  needles.reduce(
    (kept, needle) =>
      kept.some((other) => covers(other, needle))
        ? kept
        : [...kept.filter((other) => !covers(needle, other)), needle],
    [],
  );

const scopesOf = (needle, { nameSets }) => [
  ...nameSets
    .filter(({ treesFor }) => treesFor(needle).some((tree) => tree.follow(tree.root, needle.text)))
    .map(({ scope }) => scope),
  ...(needle.isForProse ? ["prose"] : []),
];

// The texts to look for, as {text, isRespelled, scopes}. Each is looked for in a field's folded and
// loosened forms, and one that `isRespelled` in its respelled form too. A scope in which no known
// name holds the text is left out.
export const findSpellings = ({ typed, phrases }, { lexicon }) =>
  withoutCovered([
    ...needlesForWord(typed),
    ...phrases.flatMap(termsStartingWith).map(respelledNeedle),
  ]).map((needle) => ({
    text: needle.text,
    isRespelled: needle.isRespelled,
    scopes: scopesOf(needle, lexicon),
  }));
