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

// Not those that are only used in names: with them, almost any name can be read as another.
const readingsOf = (character) => {
  if ("ケヶ".includes(character)) return ["か", "け"];
  const { on = [character], kun = [] } = kanji.readings(character) ?? {};
  return [...on, ...kun.flatMap((word) => [word, word.split(".")[0]])];
};

const patternFor = memoize((character) => {
  const ways = readingsOf(character).map(patternOf).filter(Boolean);
  return new RegExp(ways.join("|") || "#", "y");
});

// Whether the Japanese name can be read as the romanKey. A の may go unwritten, as in 井頭.
export const canBeReadAs = (name, key) => {
  const characters = name.replace(/(.)々/gu, "$1$1").match(/.[ゃゅょャュョ]?/gu);
  if (key.search(patternFor(characters[0])) !== 0) return false;
  const sources = characters.map((character) => `(?:${patternFor(character).source})`);
  return new RegExp(`^${sources.join("(?:no|ga)?")}$`).test(key);
};
