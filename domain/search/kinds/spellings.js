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

const plainNeedle = (text, isForProse = true) => ({ text, isRespelled: false, isForProse });
const respelledNeedle = (text, isForProse = true) => ({
  text: loosen(text),
  isRespelled: true,
  isForProse,
});

const needleFor = (spelling, isForProse) => {
  const pieces = splitAtTerms(spelling);
  return pieces.some(({ usual }) => usual)
    ? respelledNeedle(respell(spelling, pieces), isForProse)
    : plainNeedle(loosen(spelling), isForProse);
};

const addCompletions = (start, add) => {
  for (const term of termsStartingWith(start)) add(respelledNeedle(term));
};

const addRomaji = (word, add) => {
  const kana = kanaSpellings(word);
  if (kana.length === 0) return;
  const isForProse = kanaOf(word).replace(/[a-z]/g, "").length >= FEWEST_KANA_IN_PROSE;
  for (const spelling of kana) {
    add(plainNeedle(spelling, isForProse));
    add(needleFor(spelling, isForProse || isVocabulary(spelling)));
  }
};

const addWord = (word, add) => {
  add(plainNeedle(word));
  if (isVocabulary(word)) return add(needleFor(word));
  const loosened = loosen(word);
  add(plainNeedle(loosened));
  for (const spelling of longVowelSpellings(word)) add(needleFor(spelling));
  if (loosened !== word) add(needleFor(loosened));
  // Only a name writes a long number in kanji.
  for (const spelling of numeralSpellings(word)) add(needleFor(spelling, !/\d{3}/.test(word)));
  addRomaji(word, add);
  if (word.length >= (/^[a-z]/.test(word) ? FEWEST_LETTERS : FEWEST_KANA))
    addCompletions(word, add);
  const stem = withoutOpenSyllable(word);
  if (stem !== word) addWord(stem, add);
};

const covers = (needle, other) =>
  other.text.includes(needle.text) &&
  (needle.isRespelled || !other.isRespelled) &&
  (needle.isForProse || !other.isForProse);

// A needle that another covers is left out.
const needlesOf = ({ typed, phrases }) => {
  let kept = [];
  const add = (needle) => {
    if (kept.some((other) => covers(other, needle))) return;
    kept = kept.filter((other) => !covers(needle, other));
    kept.push(needle);
  };
  addWord(typed, add);
  for (const phrase of phrases) addCompletions(phrase, add);
  return kept;
};

const scopesOf = (needle, { nameSets }) => {
  const scopes = [];
  for (const { scope, treesFor } of nameSets) {
    if (treesFor(needle).some((tree) => tree.follow(tree.root, needle.text))) scopes.push(scope);
  }
  if (needle.isForProse) scopes.push("prose");
  return scopes;
};

// The texts to look for, as {text, isRespelled, scopes}. Each is looked for in a field's folded and
// loosened forms, and one that `isRespelled` in its respelled form too. A scope in which no known
// name holds the text is left out.
export const findSpellings = (word, { lexicon }) =>
  needlesOf(word).map((needle) => ({
    text: needle.text,
    isRespelled: needle.isRespelled,
    scopes: scopesOf(needle, lexicon),
  }));
