import { kanaOf } from "../text/romaji.js";
import { isVocabulary, termsStartingWith } from "../text/terms.js";
import { VOCABULARY } from "../text/vocabulary.js";
import { readsAsWord } from "./kinds/readings.js";
import { parseQuery } from "./parseQuery.js";

// A shorter word is one edit from too many others.
const CORRECTABLE = /^[a-z]{5,20}$/;
const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];
const HEPBURN =
  /^(?:n|([kpst](?=[ckpst]))?(?:[bgkmnpr]?[aiueo]|[sz][aueo]|[dht][aeo]|(?:[bghkmnpr]?y)[auo]|(?:[cs]h|j)[aiuo]|hi|fu|tsu|wa))+$/;

let vocabularyWords;

// Every word that is one edit away, the likelier slips first: a swap, a letter missed, a letter too
// many, a wrong letter.
const editsOf = (word) => {
  const cuts = Array.from({ length: word.length + 1 }, (_, at) => [
    word.slice(0, at),
    word.slice(at),
  ]);
  const edits = new Set([
    ...cuts.map(([head, tail]) => head + tail.charAt(1) + tail.charAt(0) + tail.slice(2)),
    ...cuts.flatMap(([head, tail]) => LETTERS.map((letter) => head + letter + tail)),
    ...cuts.map(([head, tail]) => head + tail.slice(1)),
    ...cuts.flatMap(([head, tail]) => LETTERS.map((letter) => head + letter + tail.slice(1))),
  ]);
  edits.delete(word);
  return [...edits];
};

// Words of the vocabulary, then those written in known names, then readings of known names.
function* nearestWords(typed, lexicon) {
  const edits = editsOf(typed);
  vocabularyWords ??= new Set(
    VOCABULARY.flatMap((line) => `${line},${line.replaceAll(" ", "")}`.match(/[a-z]+/g)),
  );
  yield* edits.filter((edit) => vocabularyWords.has(edit));
  yield* edits.filter(lexicon.hasLatinWord);
  for (const edit of edits)
    if (HEPBURN.test(edit) && readsAsWord(lexicon, kanaOf(edit))) yield edit;
}

// A word that means something, or that a known name holds, is no slip.
const maySlip = ({ typed, spellings, readings, places, dates }) =>
  CORRECTABLE.test(typed) &&
  readings.length + places.length + dates.length === 0 &&
  spellings.every(({ scopes }) => scopes.every((scope) => scope === "prose")) &&
  !isVocabulary(typed) &&
  termsStartingWith(typed).length === 0;

const correctionOf = async (word, context, findsAny) => {
  if (!maySlip(word) || (await findsAny(word))) return word;
  for (const nearest of nearestWords(word.typed, context.lexicon)) {
    const [corrected] = parseQuery(nearest, context);
    if (await findsAny(corrected)) return corrected;
  }
  return word;
};

// As parseQuery, but a Latin word for which `findsAny(word)` is false gives way to the nearest one
// that finds something. That word has `slip`: what was typed in its place.
export const parseCorrectedQuery = async (query, context, findsAny) => {
  const words = parseQuery(query, context);
  if (!words.some(maySlip)) return words;
  const used = await Promise.all(words.map((word) => correctionOf(word, context, findsAny)));
  if (words.every((word, at) => word === used[at])) return words;
  // Neighbours change what a word means: tonkotsu ramen.
  const together =
    used.length === 1 ? used : parseQuery(used.map(({ typed }) => typed).join(" "), context);
  return together.map((word, at) =>
    words[at] === used[at] ? word : { ...word, slip: words[at].typed },
  );
};
