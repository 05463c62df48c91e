const DIGITS = "〇一二三四五六七八九";
const FORMAL_DIGITS = "零壱弐参四五六七八九";
const POWERS = ["", "十", "百", "千"];
const KANJI_NUMBER = /[〇一二三四五六七八九零壱弐参十百千]+/g;
const NUMERAL = new RegExp(`\\d|${KANJI_NUMBER.source}`);

const digitOf = (kanji) => Math.max(DIGITS.indexOf(kanji), FORMAL_DIGITS.indexOf(kanji));

const valueOf = (number) =>
  /[十百千]/.test(number)
    ? number.match(/[^十百千]?[十百千]|./g).reduce((sum, part) => {
        const power = Math.max(POWERS.indexOf(part[part.length - 1]), 0);
        return sum + (POWERS.includes(part) ? 1 : digitOf(part[0])) * 10 ** power;
      }, 0)
    : Array.from(number, digitOf).join("");

// 十二月 is 12月, and 一〇一 is 101.
export const withDigits = (text) => text.replace(KANJI_NUMBER, valueOf);

const countedOut = (number) =>
  number.replace(/\d/g, (digit, at) => {
    const power = POWERS[number.length - 1 - at];
    return digit === "0" ? "" : (digit === "1" && power ? "" : DIGITS[digit]) + power;
  });

// The other ways to write a word's numbers. One numeral alone would find too much.
export const numeralSpellings = (word) => {
  if (word.length < 2 || !NUMERAL.test(word)) return [];
  const spellings = [
    withDigits(word),
    word.replace(/\d/g, (digit) => DIGITS[digit]),
    word.replace(/\d/g, (digit) => FORMAL_DIGITS[digit]),
    word.replace(/(?<!\d)[1-9]\d{0,3}(?!\d)/g, countedOut),
  ];
  return [...new Set(spellings)].filter((spelling) => spelling !== word);
};
