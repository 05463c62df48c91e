// Joins names in Latin letters to names in Japanese, which no source pairs up.
import kanji from "kanji";
import memoize from "lodash/memoize.js";
import { toRomaji } from "wanakana";

// Equal for the ways to romanise one name: Ōji, Ouji and Oji; Shimbashi and Shinbashi.
export const romanKey = memoize((name) =>
  toRomaji(name.normalize("NFKC"))
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z]/g, "")
    .replace(/m(?=[bpm])/g, "n")
    .replace(/oh(?![aiueoy])|o[ou]+/g, "o")
    .replace(/uu+/g, "u"),
);

const VOICED = { k: "[kg]", sh: "(?:sh|j)", s: "[sz]", ch: "(?:ch|j)", ts: "(?:ts|z)", t: "[td]" };

// Inside a name a reading may be voiced (川 as gawa), and its end may double the next sound.
const patternOf = (reading) =>
  romanKey(reading)
    .replace(/(?<=.)(?:tsu|chi|ku)$/, "(?:$&|k(?=k)|p(?=p)|s(?=s)|t(?=[tc]))")
    .replace(/^(?:sh|ch|ts|[kst])/, (sound) => VOICED[sound])
    .replace(/^[hf]/, "[hfbp]")
    .replace(/^[ou]/, "(?:$&|(?<=[ou]))");

const readingsOf = (character) => {
  if ("ケヶ".includes(character)) return { usual: ["か", "け"], inNames: [] };
  const { on = [character], kun = [], nanori = [] } = kanji.readings(character) ?? {};
  return { usual: [...on, ...kun.flatMap((word) => [word, word.split(".")[0]])], inNames: nanori };
};

const patternsFor = memoize((character) => {
  const { usual, inNames } = readingsOf(character);
  const anyOf = (readings) => RegExp(readings.map(patternOf).filter(Boolean).join("|") || "#", "y");
  return { usual: anyOf(usual), any: anyOf([...usual, ...inNames]) };
});

// Whether the Japanese name can be read as the romanKey, by the "usual" readings of its kanji or
// by "any". A の may go unwritten, as in 井頭.
export const canBeReadAs = (name, key, readings = "any") => {
  const characters = name.replace(/(.)々/gu, "$1$1").match(/.[ゃゅょャュョ]?/gu);
  if (key.search(patternsFor(characters[0])[readings]) !== 0) return false;
  const sources = characters.map((character) => `(?:${patternsFor(character)[readings].source})`);
  return RegExp(`^${sources.join("(?:no|ga)?")}$`).test(key);
};
