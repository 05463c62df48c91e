import { splitGraphemes } from "unicode-segmenter/grapheme";

import KANJI_FORMS from "../generated/kanjiForms.js";

const KATAKANA_TO_HIRAGANA = -0x60;

// Each key stands for every character in its value.
const ALIKE = {
  ー: "-‐‑‒–—―−⁃~˜∼〜〰─━",
  "'": "‘’‚‛ʼ′´`",
  '"': "“”„‟″〝〞〟",
  "・": "·•‧∙⋅",
  ゝ: "ヽ",
  ゞ: "ヾ",
  あ: "ぁ",
  い: "ぃ",
  う: "ぅ",
  え: "ぇ",
  お: "ぉ",
  か: "ゕ",
  け: "ゖ",
  ss: "ß",
  ae: "æ",
  oe: "œ",
  o: "ø",
  d: "đ",
  l: "ł",
  i: "ı",
  σ: "ς",
  // Forms kept in surnames, which the table of old forms lacks.
  高: "髙",
  崎: "﨑",
  吉: "𠮷",
  辺: "邉",
  浜: "濵",
  // Invisible: a soft hyphen, spaces and joiners of no width, and marks of direction.
  "": "\u00ad\u200b\u200c\u200d\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2060\u2066\u2067\u2068\u2069\ufeff",
  // SQLite ends text at NUL, and reads the two non-characters as U+FFFD.
  " ": "\0",
  "\ufffd": "\ufffe\uffff",
};
const STAND_INS = new Map([
  ...Object.entries(KANJI_FORMS),
  ...Object.entries(ALIKE).flatMap(([usual, others]) => [...others].map((other) => [other, usual])),
]);

const SELECTORS = "\\ufe00-\\ufe0f\\u{e0100}-\\u{e01ef}";
// What joins the character before it: accents, the rest of a Hangul syllable and voicing marks.
const MARKS = `\\u0300-\\u036f\\u1160-\\u11ff\\u3099\\u309a\\uff9e\\uff9f${SELECTORS}`;
// Most of any text is already folded, and the pattern steps over it without a call.
const FOLDED = " -,.-@a-zあいうえお-ゖ゛゜ー、。\\u4e00-\\u9fff";
const UNFOLDED = new RegExp(
  `(?:[^${FOLDED}]|[${[...STAND_INS.keys()].filter((key) => key >= "一").join("")}]|[^](?=[${MARKS}]))[${MARKS}]*`,
  "gu",
);
const SELECTOR = new RegExp(`[${SELECTORS}]`, "gu");

const withStandIns = (text) => Array.from(text, (one) => STAND_INS.get(one) ?? one).join("");

const foldCharacter = (character) =>
  withStandIns(
    withStandIns(character.replace(SELECTOR, "").replace(/[\ud800-\udfff]/gu, "\ufffd"))
      .normalize("NFKD")
      .toLowerCase()
      .replace(/([a-zæø])[\u0300-\u036f]+/g, "$1")
      .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
      .normalize("NFC"),
  );

const remembered = (compute) => {
  const known = new Map();
  return (character) => {
    let answer = known.get(character);
    if (answer === undefined) known.set(character, (answer = compute(character)));
    return answer;
  };
};

const foldKnownCharacter = remembered(foldCharacter);

// A character folds the same way whatever stands beside it, so folding never hides any text.
export const foldText = (text) => text.replace(UNFOLDED, foldKnownCharacter);

const foldedLengthOf = remembered((character) => foldText(character).length);

// Gives a function from a UTF-16 index of foldText(text) to the {start, end} of the whole character
// that it came from. It reads on through the text as it is asked, so indexes must not fall.
export const traceFolding = (text) => {
  const characters = splitGraphemes(text);
  let [start, end, foldedEnd] = [0, 0, 0];
  return (index) => {
    while (foldedEnd <= index) {
      const character = characters.next().value;
      start = end;
      end += character.length;
      foldedEnd += foldedLengthOf(character);
    }
    return { start, end };
  };
};

// Two spellings with one key are one shop, or one tag.
export const nameKey = (name) => foldText(name).replace(/\s+/g, "");
