import { splitGraphemes } from "unicode-segmenter/grapheme";

// Raise this whenever foldText or the use of the vocabulary gives a different answer:
// stored keys and indexes then rebuild.
export const FOLDING_VERSION = 2;

const KATAKANA_TO_HIRAGANA = -0x60;

// Each key stands for every character in its value.
const ALIKE = {
  ー: "-‐‑‒–—―−⁃~˜∼〜〰─━",
  "'": "‘’‚‛ʼ′´`",
  '"': "“”„‟″〝〞〟",
  あ: "ぁ",
  い: "ぃ",
  う: "ぅ",
  え: "ぇ",
  お: "ぉ",
  ss: "ß",
  ae: "æ",
  oe: "œ",
  o: "ø",
  d: "đ",
  l: "ł",
  i: "ı",
  σ: "ς",
  麺: "麵麪",
  醤: "醬",
  鶏: "鷄",
  担: "擔",
  高: "髙",
  崎: "﨑",
  // SQLite ends text at NUL, and reads the two non-characters as U+FFFD.
  " ": "\0",
  "\ufffd": "\ufffe\uffff",
};
const STAND_INS = new Map(
  Object.entries(ALIKE).flatMap(([usual, others]) => [...others].map((other) => [other, usual])),
);

const SELECTORS = "\\ufe00-\\ufe0f\\u{e0100}-\\u{e01ef}";
const MARKS = `\\u0300-\\u036f\\u3099\\u309a\\uff9e\\uff9f${SELECTORS}`;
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

const knownCharacters = new Map();
const foldKnownCharacter = (character) => {
  let folded = knownCharacters.get(character);
  if (folded === undefined) knownCharacters.set(character, (folded = foldCharacter(character)));
  return folded;
};

// A character folds the same way whatever stands beside it, so folding never hides any text.
export const foldText = (text) => text.replace(UNFOLDED, foldKnownCharacter);

// For each UTF-16 unit of foldText(text), the {start, end} of the whole character it came from.
export const foldedOrigins = (text) => {
  const origins = [];
  let start = 0;
  for (const character of splitGraphemes(text)) {
    const origin = { start, end: start + character.length };
    for (let left = foldText(character).length; left > 0; left--) origins.push(origin);
    start = origin.end;
  }
  return origins;
};

// Two spellings with one key are one shop, or one tag.
export const nameKey = (name) => foldText(name).replace(/\s+/g, "");
