const KANA_BY_LENGTHENER = [
  ["あ", "あかがさざただなはばぱまやゃらわ"],
  ["い", "いきぎしじちぢにひびぴみり"],
  ["う", "うくぐすずつづぬふぶぷむゆゅる"],
  ["いえ", "えけげせぜてでねへべぺめれ"],
  ["うお", "おこごそぞとどのほぼぽもよょろ"],
];
const LENGTHENERS = new Map(
  KANA_BY_LENGTHENER.flatMap(([vowels, row]) => [...row].map((kana) => [kana, [...vowels]])),
);
const NO_VOWELS = [];

// The vowels that make this kana long.
export const lengthenersOf = (kana) => LENGTHENERS.get(kana) ?? NO_VOWELS;

// Shorter words would turn into others (そう, ソース), and longer ones are quoted, not recalled.
const SHORTEST_WORD = 3;
const LONGEST_WORD = 10;
const MOST_SPELLINGS = 9;

const waysToWrite = (kana, before) => {
  const vowels = LENGTHENERS.get(before);
  if (!vowels) return [kana];
  // けい may be written けー, but かれー is never かれい.
  if (kana === "ー") return [kana, ...(vowels.includes("え") ? ["え"] : vowels)];
  return vowels.includes(kana) ? [kana, "ー"] : [kana];
};

// Every way to pick one entry from each list, joined, up to `limit`. First entries come first.
export const combinations = (choices, limit) => {
  let starts = [""];
  for (const ways of choices) {
    const longer = [];
    for (const way of ways) {
      for (const start of starts) if (longer.length < limit) longer.push(start + way);
    }
    starts = longer;
  }
  return starts;
};

// A folded word, then its spellings with ー for a long vowel or the reverse: すーぷ, すうぷ.
export const longVowelSpellings = (word) =>
  word.length < SHORTEST_WORD || word.length > LONGEST_WORD || !/[あいうえおー]/.test(word)
    ? [word]
    : combinations(
        word.split("").map((kana, index) => waysToWrite(kana, word[index - 1])),
        MOST_SPELLINGS,
      );
