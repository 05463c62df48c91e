import { combinations } from "./longVowels.js";
import { parseQuery } from "../search/parseQuery.js";
import { splitAtTerms, unmistakableSpellings } from "./terms.js";

const MOST_SPELLINGS = 100;

// A name key has no respelled twin, so each term is spelled out in all its ways instead.
const spellOut = ({ text, isRespelled }) => {
  if (!isRespelled) return [text];
  const choices = splitAtTerms(text).map(({ start, end, usual }) =>
    usual ? unmistakableSpellings(usual) : [text.slice(start, end)],
  );
  return [text, ...combinations(choices, MOST_SPELLINGS).filter((way) => !way.includes(" "))];
};

// For each word of the query, the texts of which a matching nameKey holds at least one.
export const nameAlternatives = (query) =>
  parseQuery(query).map(({ spellings }) => [...new Set(spellings.flatMap(spellOut))]);
