import { phrasesAround, wordsOf } from "../text/query.js";
import { findDates } from "./kinds/dates.js";
import { findPlaces } from "./kinds/places.js";
import { findReadings } from "./kinds/readings.js";
import { findSoups } from "./kinds/soups.js";
import { findSpellings } from "./kinds/spellings.js";

// Each kind of match is a function from (word, {words, lexicon, now}) to a list of what the word
// may mean. It can read the lists of the kinds above it.
const KINDS = Object.entries({
  spellings: findSpellings,
  readings: findReadings,
  soups: findSoups,
  places: findPlaces,
  dates: findDates,
});

// Each word of a query as {typed, spellings, readings, soups, places, dates}. A bowl matches a
// word if it has any one of these.
export const parseQuery = (query, { lexicon, now = new Date() }) => {
  const words = wordsOf(query).map((typed, index, all) => ({
    typed,
    phrases: phrasesAround(all, index),
  }));
  for (const [kind, find] of KINDS) {
    for (const word of words) word[kind] = find(word, { words, lexicon, now });
  }
  return words;
};
