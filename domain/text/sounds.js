import { lengthenersOf } from "./longVowels.js";

const pairsOf = (from, to) => new Map([...from].map((kana, at) => [kana, to[at]]));

const SOUNDS_LIKE = pairsOf("ぢづをゐゑゔ", "じずおいえぶ");
const VOICED = pairsOf(
  "かきくけこさしすせそたちつてとはひふへほ",
  "がぎぐげござじずぜぞだじずでどばびぶべぼ",
);
const HALF_VOICED = pairsOf("はひふへほ", "ぱぴぷぺぽ");

// Folded kana with one spelling for each sound.
export const soundOf = (kana) => kana.replace(/[ぢづをゐゑゔ]/g, (one) => SOUNDS_LIKE.get(one));

// Inside a word, a kanji's reading may begin with a voiced sound: 田 is た, and だ in 山田.
export const voicingsOf = (kana) => [VOICED.get(kana), HALF_VOICED.get(kana)].filter(Boolean);

// And it may end by doubling the next consonant: 一 is いち, and いっ in 一風堂.
export const mayDouble = (kana) => "きくちつ".includes(kana);

// The kana that would only lengthen the last vowel of this sound.
export const lengthenersAfter = (sound) =>
  `${lengthenersOf(sound.replace(/ー+$/, "").slice(-1)).join("")}ー`;

// Those that are often left unwritten. Nobody writes けい as ke.
export const silentAmong = (lengtheners) => lengtheners.replace("いえ", "え");
