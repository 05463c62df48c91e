import { SOUP_TYPES } from "../../records/fields.js";
import { respell } from "../../text/terms.js";

// As they are typed, and in their usual spellings.
const WORDS_FOR_RAMEN = ["ramen", "らーめん", "蕎麦", "中華蕎麦", "麺"];

const startsOf = (text) => Array.from(text, (_, at) => text.slice(0, at + 1));

const RAMEN_STARTS = new Set(WORDS_FOR_RAMEN.flatMap(startsOf));

// A soup type, respelled, is its Japanese name.
const SOUP_STARTS = SOUP_TYPES.map(
  (soup) =>
    new Set(
      [soup, respell(soup)].flatMap((name) =>
        WORDS_FOR_RAMEN.flatMap((ramen) => startsOf(name + ramen)),
      ),
    ),
);

const isAmong = (starts, { spellings }) =>
  spellings.some(({ text, scopes }) => starts.has(text) && scopes.includes("prose"));

const soupsNamedBy = (word) => SOUP_TYPES.filter((_, at) => isAmong(SOUP_STARTS[at], word));

// The soup types whose names the word begins. A word for ramen, joined to a soup or beside one,
// asks for no more than that soup: 味噌ラーメン, miso ramen.
export const findSoups = (word, { words }) =>
  isAmong(RAMEN_STARTS, word) ? [...new Set(words.flatMap(soupsNamedBy))] : soupsNamedBy(word);
