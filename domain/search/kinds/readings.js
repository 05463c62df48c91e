import { loosen } from "../../text/loosen.js";
import { kanaReadings, withoutOpenSyllable } from "../../text/romaji.js";
import { soundOf } from "../../text/sounds.js";

// Lengths in beats: きょ is one, きょう two. Nearly any kanji has some reading as short as this, so
// a short sound must begin a word, and in a rare reading it must be the whole word.
const SHORT = 2;
// From this length a sound that stops inside a kanji's reading may begin anywhere.
const LONG = 5;

const KANJI = /[々\u3400-\u9fff]/;
const SCRIPTS = [KANJI, /[あ-ゖゝゞー]/, /[a-z]/, /\d/];
// The ends of 麺屋, 麺処, 麺房, 麺家, 拉麺 and 蕎麦, which a name often follows with no space.
const ENDS_OF_TITLES = "屋処房家麺麦";

// Romaji often parts a short ending from its word: haruki ya, shibuya ten.
const ENDING = /^[a-z]{1,3}$/;

const scriptOf = (character) => SCRIPTS.findIndex((script) => script.test(character));

const isWordBreak = (before, after) =>
  scriptOf(before) !== scriptOf(after) || ENDS_OF_TITLES.includes(before);

const anywhere = (stretch) => ({ lead: "", stretch, trail: "" });

// The stretch with each set of neighbours that makes it begin a word and, if it must, end one.
// Where it always does, it needs none.
const atWordEdges = ({ joined }, { stretch, starts }, { mustEnd = false } = {}) => {
  const seen = new Map();
  for (const start of starts) {
    const [lead, trail] = [joined[start - 1], mustEnd ? joined[start + stretch.length] : ""];
    if (!seen.has(lead + trail)) seen.set(lead + trail, { lead, stretch, trail });
  }
  const atEdges = [...seen.values()].filter(
    ({ lead, trail }) =>
      isWordBreak(lead, stretch[0]) && (!mustEnd || isWordBreak(stretch.slice(-1), trail)),
  );
  return atEdges.length === seen.size ? [anywhere(stretch)] : atEdges;
};

const findWholeWords = (lexicon, sound) =>
  lexicon
    .stretchesReadAs(sound, { usesRare: true })
    .filter(({ isCutShort }) => !isCutShort)
    .flatMap(({ node }) => atWordEdges(lexicon.tree, node, { mustEnd: true }));

const findShortStretches = (lexicon, sound) => [
  ...lexicon
    .stretchesReadAs(sound, { usesRare: false })
    .filter(({ isCutShort }) => !isCutShort)
    .flatMap(({ node }) => atWordEdges(lexicon.tree, node)),
  ...findWholeWords(lexicon, sound),
];

// Romaji is read, and a space crossed, only from the start of a word.
const findStretches = (lexicon, sound) => {
  const beats = sound.replace(/[ゃゅょ]/g, "").length;
  if (beats <= SHORT) return findShortStretches(lexicon, sound);
  return lexicon
    .stretchesReadAs(sound, { usesRare: true })
    .flatMap(({ node, isCutShort }) =>
      (isCutShort && beats < LONG) || /^[a-z]| /.test(node.stretch)
        ? atWordEdges(lexicon.tree, node)
        : [anywhere(node.stretch)],
    );
};

const soundsOf = (word, kana = kanaReadings(word)) => {
  const loosened = loosen(withoutOpenSyllable(word));
  const spellings = /[あ-ゖ]/.test(word)
    ? [loosened]
    : [...kana, ...(loosened === word ? [] : kanaReadings(loosened))];
  return spellings.filter(({ length }) => length > 1).map(soundOf);
};

// The stretches of known names that may be read as the word, as {text, lead, stretch, trail}. A
// name matches if its folded form holds the text, which is the other three together.
// What the word's spellings find anyway is left out.
export const findReadings = (word, { words, lexicon }) => {
  const sounds = soundsOf(word.typed, word.kana);
  const before = words[words.indexOf(word) - 1];
  if (before && ENDING.test(word.typed)) sounds.push(...soundsOf(before.typed + word.typed));

  const found = new Map();
  for (const sound of new Set(sounds)) {
    for (const one of findStretches(lexicon, sound)) {
      const text = one.lead + one.stretch + one.trail;
      if (!found.has(one.stretch)) found.set(text, { ...one, text });
    }
  }
  return [...found.values()].filter(
    ({ stretch }) => !word.spellings.some(({ text }) => stretch.includes(text)),
  );
};

// Whether a whole word of a known name may be read as this kana.
export const readsAsWord = (lexicon, kana) => findWholeWords(lexicon, soundOf(kana)).length > 0;
