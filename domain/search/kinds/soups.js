import { SOUP_TYPES } from "../../records/fields.js";
import { respell } from "../../text/terms.js";

// As they are typed, and in their usual spellings.
const WORDS_FOR_RAMEN = ["ramen", "らーめん", "蕎麦", "中華蕎麦", "麺"];

const begins = (name, { spellings }) =>
  spellings.some(({ text, scopes }) => name.startsWith(text) && scopes.includes("prose"));

let soupNames;

// A soup type, respelled, is its Japanese name.
const soupsNamedBy = (word) => {
  soupNames ??= SOUP_TYPES.map((soup) =>
    [soup, respell(soup)].flatMap((name) => WORDS_FOR_RAMEN.map((ramen) => name + ramen)),
  );
  return SOUP_TYPES.filter((_, at) => soupNames[at].some((name) => begins(name, word)));
};

// The soup types whose names the word begins. A word for ramen, joined to a soup or beside one,
// asks for no more than that soup: 味噌ラーメン, miso ramen.
export const findSoups = (word, { words }) =>
  WORDS_FOR_RAMEN.some((ramen) => begins(ramen, word))
    ? [...new Set(words.flatMap(soupsNamedBy))]
    : soupsNamedBy(word);
