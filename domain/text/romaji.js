import { toHiragana } from "wanakana";

import { foldText } from "./fold.js";
import { longVowelSpellings } from "./longVowels.js";

const ROMAJI = /^[a-z][a-z'ー]+$/;
const KANA = /^[あ-ゖー]+$/;
// The consonants of a syllable whose vowel has not been typed yet.
const OPEN_SYLLABLE = /([b-df-hj-km-np-tw-z])\1?[hsy]?$/;
// One kana is in nearly every memo, so "no" or "to" would find them all.
const FEWEST_KANA = 2;

// Hepburn writes ん as m before b and p, and っち as tchi. In English l is no small kana.
const kanaOf = (romaji) =>
  foldText(
    toHiragana(
      romaji
        .replace(/m(?=[bp])/g, "n")
        .replace(/tch/g, "cch")
        .replace(/l/g, "r"),
      {
        convertLongVowelMark: false,
      },
    ),
  );

const isKanaWord = (kana) => kana.length >= FEWEST_KANA && KANA.test(kana);

// Romaji usually drops the long vowel of しょう and りゅう.
const withDroppedVowels = (kana) => kana.replace(/[ゅょ](?=[^うー])/g, "$&う");

// Hepburn writes づ as zu and ぢ as ji, and neither begins a word.
const withTwinKana = (kana) => kana[0] + kana.slice(1).replace(/ず/g, "づ").replace(/じ/g, "ぢ");

const completions = (romaji) =>
  OPEN_SYLLABLE.test(romaji) && isKanaWord(kanaOf(romaji.replace(OPEN_SYLLABLE, "")))
    ? [..."aiueo"].map((vowel) => kanaOf(romaji + vowel)).filter(isKanaWord)
    : [];

// The folded kana that a folded Latin word may stand for. "hanad" gives はなだ, はなで and so on.
export const kanaReadings = (word) => {
  if (!ROMAJI.test(word)) return [];
  const kana = kanaOf(word);
  const whole = isKanaWord(kana)
    ? [...longVowelSpellings(kana), withDroppedVowels(kana), withTwinKana(kana)]
    : [];
  return [...whole, ...completions(word)];
};

// While にぼし is being typed on a romaji keyboard, the field holds にぼs and then にぼsh.
export const withoutOpenSyllable = (word) => {
  const stem = word.replace(OPEN_SYLLABLE, "");
  return /[あ-ゖー]$/.test(stem) && !/[a-z]ー$/.test(stem) ? stem : word;
};
