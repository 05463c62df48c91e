import { loosen } from "../../text/loosen.js";
import { completions, kanaOf, kanaSounds, withoutOpenSyllable } from "../../text/romaji.js";
import { soundOf } from "../../text/sounds.js";
import { isVocabulary, termsStartingWith } from "../../text/terms.js";
import { KANJI } from "../nameReader.js";

// Lengths in beats: きょ is one, きょう two. Nearly any kanji has some reading as short as this, so
// a short sound must begin a word, and in a rare reading it must be the whole word.
const SHORT = 2;
// From this length a sound that stops inside a kanji's reading may begin anywhere.
const LONG = 5;

const SCRIPTS = [KANJI, /[あ-ゖゝゞー]/, /[a-z]/, /\d/];
// The ends of 麺屋, 麺処, 麺房, 麺家, 拉麺 and 蕎麦, which a name often follows with no space.
const ENDS_OF_TITLES = "屋処房家麺麦";

// Romaji often parts a short ending from its word: haruki ya, shibuya ten.
const ENDING = /^[a-z]{1,3}$/;

const scriptOf = (character) => SCRIPTS.findIndex((script) => script.test(character));

const isWordBreak = (before, after) =>
  scriptOf(before.slice(-1)) !== scriptOf(after[0]) || ENDS_OF_TITLES.includes(before.slice(-1));

const widthAt = (text, at) => (text.codePointAt(at) > 0xffff ? 2 : 1);

const neighboursOf = (text, start, end) =>
  text.slice(start - widthAt(text, start - 2), start) + text.slice(end, end + widthAt(text, end));

// Each {lead, trail} that fits among the neighbours of a stretch. One that never matters is empty.
const between = ({ joined }, { stretch, starts }, fitsAfter, fitsBefore = () => true) => {
  const neighbours = new Set(starts.map((at) => neighboursOf(joined, at, at + stretch.length)));
  const pairs = Array.from(neighbours, ([lead, trail]) => ({ lead, trail }));
  const led = pairs.filter(({ lead }) => fitsAfter(lead, stretch));
  const fitting = led.filter(({ trail }) => fitsBefore(stretch, trail));
  return fitting.map(({ lead, trail }) => ({
    lead: led.length < pairs.length ? lead : "",
    trail: fitting.length < led.length ? trail : "",
  }));
};

// The vocabulary says how its own words are read: the 中 of 中華そば is no なか.
const cutsNoTerm = (stretch, next) => termsStartingWith(stretch + next).length === 0;

// Where in a name a match of the name reader counts. Romaji is read, and a space crossed, only from
// the start of a word.
const placementsOf = (tree, { sound, node, isCutShort, isRare }) => {
  const beats = sound.replace(/[ゃゅょ]/g, "").length;
  if (beats <= SHORT) {
    return isCutShort ? [] : between(tree, node, isWordBreak, isRare ? isWordBreak : cutsNoTerm);
  }
  const isUnsure = isCutShort && beats < LONG;
  if (isUnsure && isRare) return [];
  return isUnsure || /^[a-z]| /.test(node.stretch)
    ? between(tree, node, isWordBreak)
    : [{ lead: "", trail: "" }];
};

const soundsOf = (word) => {
  // A term is a whole word: ramen is not on its way to らめな.
  if (word.endsWith("n") && isVocabulary(word)) return [soundOf(kanaOf(word))];
  const loosened = loosen(withoutOpenSyllable(word));
  const spellings = /[あ-ゖ]/.test(word)
    ? [loosened, ...completions(word)]
    : [...new Set([word, loosened])].flatMap(kanaSounds);
  return spellings.filter(({ length }) => length > 1).map(soundOf);
};

const findInNames = ({ scope, tree, stretchesReadAs }, sounds, spellings) => {
  const found = new Map();
  for (const match of stretchesReadAs(sounds)) {
    const { stretch } = match.node;
    if (found.has(stretch) || spellings.some(({ text }) => stretch.includes(text))) continue;
    for (const { lead, trail } of placementsOf(tree, match)) {
      const text = lead + stretch + trail;
      found.set(text, { text, lead, trail, scope });
    }
  }
  return [...found.values()];
};

// The stretches of known names that may be read as the word, as {text, lead, trail, scope}. A name
// matches if its folded form holds the text, whose lead and trail are only the stretch's neighbours.
// What the word's spellings find anyway is left out.
export const findReadings = (word, { words, lexicon }) => {
  const before = words[words.indexOf(word) - 1];
  const sounds = [
    ...soundsOf(word.typed),
    ...(before && ENDING.test(word.typed) ? soundsOf(before.typed + word.typed) : []),
  ];
  if (sounds.length === 0) return [];
  return lexicon.nameSets.flatMap((names) => findInNames(names, sounds, word.spellings));
};

// Whether a whole word of a known name may be read as this kana.
export const readsAsWord = ({ nameSets }, kana) =>
  nameSets.some(({ stretchesReadAs, tree }) =>
    stretchesReadAs([soundOf(kana)]).some(
      ({ node, isCutShort }) =>
        !isCutShort && between(tree, node, isWordBreak, isWordBreak).length > 0,
    ),
  );
