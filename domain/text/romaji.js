import { toHiragana, toRomaji } from "wanakana";

import { foldText } from "./fold.js";
import { combinations, longVowelSpellings } from "./longVowels.js";

const ROMAJI = /^[a-z][a-z'ー]+$/;
const KANA = /^[あ-ゖー]+$/;
// The consonants of a syllable whose vowel has not been typed yet.
const OPEN_SYLLABLE = /([b-df-hj-km-np-tw-z])\1?[hsy]?$/;
// One kana is in nearly every memo, so "no" or "to" would find them all.
const FEWEST_KANA = 2;
const MOST_HOMOGRAPHS = 8;

// Kana that romaji writes alike: zu, ji, and an n whose apostrophe was left out (shin'ya).
const HOMOGRAPHS = new Map([
  ["ず", "づ"],
  ["じ", "ぢ"],
  ["な", "んあ"],
  ["に", "んい"],
  ["ね", "んえ"],
  ["の", "んお"],
  ["にゃ", "んや"],
  ["にゅ", "んゆ"],
  ["にょ", "んよ"],
]);

// Sounds of loan words, which wanakana would spell out as two syllables.
const LOAN_SOUNDS = { ふぁ: "fa", ふぃ: "fi", ふぇ: "fe", ふぉ: "fo", てぃ: "ti", でぃ: "di" };

// Lists write most readings with no spaces. These words stand apart on a sign.
const SIGN_WORDS =
  /[らラ][ーあぁアァ][めメ][んン](?![やヤ](?:\s|$))|ちゅうかそば|チュウカソバ|つけめん|ツケメン|とんこつ|トンコツ/g;

// Hepburn writes ん as m before b and p, and っち as tchi. A keyboard's habit writes ん as nn.
// Passports write おう as oh. In English l is no small kana.
const convert = (romaji) =>
  foldText(
    toHiragana(
      romaji
        .replace(/m(?=[bp])|nn(?![aiueoy])/g, "n")
        .replace(/tch/g, "cch")
        .replace(/oh(?=[^aiueoy])/g, "ou")
        .replace(/l/g, "r"),
      {
        convertLongVowelMark: false,
      },
    ),
  );

let last = { romaji: "", kana: "" };

// Each kind of match asks about the same word.
export const kanaOf = (romaji) => {
  if (romaji !== last.romaji) last = { romaji, kana: convert(romaji) };
  return last.kana;
};

const isKanaWord = (kana) => kana.length >= FEWEST_KANA && KANA.test(kana);

// Romaji usually drops the long vowel of しょう and りゅう.
const withDroppedVowels = (kana) => kana.replace(/[ゅょ](?=[^うー])/g, "$&う");

// No word begins with ん.
const waysToRead = (syllable, index) => {
  const other = HOMOGRAPHS.get(syllable);
  return other && (index > 0 || other[0] !== "ん") ? [syllable, other] : [syllable];
};

// The kana, then the others that have the same romaji.
const homographsOf = (kana) =>
  combinations(kana.match(/に[ゃゅょ]|./g).map(waysToRead), MOST_HOMOGRAPHS);

const syllables = new Map();

// The five syllables that begin with these consonants.
const syllablesOf = (consonants) => {
  if (!syllables.has(consonants)) {
    const kana = [..."aiueo"].map((vowel) => kanaOf(consonants + vowel));
    syllables.set(
      consonants,
      kana.filter((one) => KANA.test(one)),
    );
  }
  return syllables.get(consonants);
};

// むさs may become むささ, むさし and so on.
export const completions = (romaji) => {
  const [open] = OPEN_SYLLABLE.exec(romaji) ?? [];
  const stem = open ? kanaOf(romaji.slice(0, -open.length)) : "";
  return isKanaWord(stem) ? syllablesOf(open).map((syllable) => stem + syllable) : [];
};

const readRomaji = (word, spellingsOf) => {
  if (!ROMAJI.test(word)) return [];
  const kana = kanaOf(word);
  const whole = isKanaWord(kana) ? spellingsOf(kana) : [];
  return [...new Set([...whole, ...completions(word)])].flatMap(homographsOf);
};

// The folded kana that a folded Latin word may stand for. "hanad" gives はなだ, はなで and so on.
export const kanaSounds = (word) => readRomaji(word, (kana) => [kana]);

// The same, with each way to write its long vowels.
export const kanaSpellings = (word) =>
  readRomaji(word, (kana) => [...longVowelSpellings(kana), withDroppedVowels(kana)]);

// While にぼし is being typed on a romaji keyboard, the field holds にぼs and then にぼsh.
export const withoutOpenSyllable = (word) => {
  const stem = word.replace(OPEN_SYLLABLE, "");
  return stem !== word && /[あ-ゖー]$/.test(stem) && !/[a-z]ー$/.test(stem) ? stem : word;
};

// A reading as English shows it: めんや むさし is Menya Musashi. Latin letters stay as they are.
export const romanise = (reading) =>
  reading
    .normalize("NFKC")
    .replace(SIGN_WORDS, " $& ")
    .replace(/[・\s]+/g, " ")
    .trim()
    .replace(/[ぁ-ゖァ-ヶ][ぁ-ゖァ-ヶー]*/g, (kana) => {
      // Signs write ラーメン and らぁめん as Ramen, ふううんじ as Fuunji, and めんや with no apostrophe.
      const short = kana.replace(/ー|(?<=[らラ])[ぁァ]|(?<=[うウ])[うウ]/g, "");
      const romaji = toRomaji(short, { customRomajiMapping: LOAN_SOUNDS }).replaceAll("'", "");
      return romaji.charAt(0).toUpperCase() + romaji.slice(1);
    });
