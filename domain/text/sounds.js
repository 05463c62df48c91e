import { lengthenersOf } from "./longVowels.js";

const pairsOf = (from, to) => new Map([...from].map((kana, at) => [kana, to[at]]));

const SOUNDS_LIKE = pairsOf("ぢづをゐゑゔ", "じずおいえぶ");
// Inside a word, a reading may begin with a voiced sound: 田 is た, and だ in 山田.
const VOICED = pairsOf(
  "かきくけこさしすせそたちつてとはひふへほ",
  "がぎぐげござじずぜぞだじずでどばびぶべぼ",
);
const HALF_VOICED = pairsOf("はひふへほ", "ぱぴぷぺぽ");
// And it may end by doubling the next consonant: 一 is いち, and いっ in 一風堂.
const DOUBLING = "きくちつ";

// Folded kana with one spelling for each sound.
export const soundOf = (kana) => kana.replace(/[ぢづをゐゑゔ]/g, (one) => SOUNDS_LIKE.get(one));

// Whether a reading that starts with `first` can be heard as starting with `heard`.
export const canBecome = (first, heard) =>
  first === heard ||
  (VOICED.get(first) ?? first) === heard ||
  (HALF_VOICED.get(first) ?? first) === heard;

// What followSound gives when `heard` ends before the reading does.
export const CUT_SHORT = -1;

const lengthenersAt = (heard, at) =>
  heard[at - 1] === "ー" ? lengthenersAt(heard, at - 1) : lengthenersOf(heard[at - 1]);

// Each place in `heard` at which `reading` can end, if it starts at `start`. A long vowel may be
// left out or written in any way. Only a kanji's reading `mayChange` beside its neighbours.
export const followSound = (heard, start, reading, { mayChange }) => {
  const ends = [];
  const follow = (at, index) => {
    if (index === reading.length) return ends.push(at);
    const [kana, next] = [reading[index], heard[at]];
    const vowels = lengthenersAt(heard, at);
    const isLong = kana === "ー" || vowels.includes(kana);
    // Nobody writes けい as ke.
    if (isLong && !(kana === "い" && vowels.includes("え"))) follow(at, index + 1);
    else if (at === heard.length) ends.push(CUT_SHORT);
    const isChanged =
      mayChange &&
      (index === 0
        ? at > 0 && canBecome(kana, next)
        : next === "っ" && index === reading.length - 1 && DOUBLING.includes(kana));
    if (kana === next || isChanged || (isLong && (next === "ー" || vowels.includes(next)))) {
      follow(at + 1, index + 1);
    }
  };
  follow(start, 0);
  return ends;
};
