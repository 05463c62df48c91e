import { longVowelSpellings } from "./longVowels.js";
import { LOOKALIKES, VOCABULARY } from "./vocabulary.js";

const ANYWHERE = "anywhere";
const AS_WORD = "asWord";
const ALONE = "alone";
const SCOPE_BY_MARK = { "(": AS_WORD, "[": ALONE };

const isLatin = (unit) => unit >= "a" && unit <= "z";
const isKana = (unit) => (unit >= "あ" && unit <= "ゖ") || unit === "ー";
const isKanji = (unit) => unit >= "\u4e00" && unit <= "\u9fff";
const PARTICLES_BEFORE = "のとはがをにで";
const PARTICLES_AFTER = "のとはがをにでもや";

const waysToWrite = (text) =>
  text.includes(" ")
    ? [" ", "ー", ""].map((gap) => text.replaceAll(" ", gap))
    : longVowelSpellings(text);

const entriesOfTerm = (line) =>
  line.split(", ").map((entry, _, entries) => {
    const marked = SCOPE_BY_MARK[entry[0]];
    const scope = marked ?? (isLatin(entry[0]) ? AS_WORD : ANYWHERE);
    return { text: marked ? entry.slice(1, -1) : entry, scope, usual: entries[0] };
  });

const spelledOut = (entry) =>
  entry.usual
    ? waysToWrite(entry.text).map((text) => ({ text, scope: entry.scope, usual: entry.usual }))
    : [entry];

// The dictionary is a tree with one level for each character, so that a scan costs one look-up at
// most places. A node's children are made at its first visit, so a first search builds few of them.
const createNode = (depth, spellings) => ({
  depth,
  spellings,
  spelling: null,
  children: null,
  usuals: null,
});

const visit = (node) => {
  const { depth } = node;
  // The ways to write an entry all share its first character.
  if (depth === 1) node.spellings = node.spellings.flatMap(spelledOut);
  node.children = new Map();
  for (const spelling of node.spellings) {
    const unit = spelling.text.charCodeAt(depth);
    if (spelling.text.length === depth) node.spelling ??= spelling;
    else if (node.children.has(unit)) node.children.get(unit).spellings.push(spelling);
    else node.children.set(unit, createNode(depth + 1, [spelling]));
  }
  return node;
};

const childOf = (node, unit) => {
  const child = node.children.get(unit);
  return child && (child.children ? child : visit(child));
};

let root;
const dictionary = () =>
  (root ??= visit(
    createNode(0, [
      ...VOCABULARY.flatMap(entriesOfTerm),
      ...LOOKALIKES.map((text) => ({ text, scope: ANYWHERE, usual: null })),
    ]),
  ));

// The longest spelling that begins at `start` and passes `fits`.
const spellingAt = (text, start, fits) => {
  let longest = null;
  let node = dictionary();
  for (let at = start; at < text.length && (node = childOf(node, text.charCodeAt(at))); at++) {
    if (node.spelling && fits(node.spelling)) longest = node.spelling;
  }
  return longest;
};

const beginsWord = (text, start) => {
  if (start === 0) return true;
  const before = text[start - 1];
  if (isLatin(text[start])) return !isLatin(before);
  return PARTICLES_BEFORE.includes(before) || !(isKana(before) || isKanji(before));
};

const endsWord = (text, end) => {
  if (end === text.length) return true;
  const after = text[end];
  const runsOn = isLatin(text[end - 1])
    ? isLatin(after)
    : isKana(after) && !PARTICLES_AFTER.includes(after);
  return !runsOn || spellingAt(text, end, ({ scope }) => scope !== ALONE) !== null;
};

// The terms in folded text, in order, as {start, end, usual}. Terms may touch: misoramen.
const findTerms = (text) => {
  const terms = [];
  let start = 0;
  let lastEnd = 0;
  const fits = ({ scope, text: { length } }) => {
    if (scope === ALONE) return length === text.length;
    if (scope === ANYWHERE) return true;
    return (start === lastEnd || beginsWord(text, start)) && endsWord(text, start + length);
  };
  while (start < text.length) {
    const spelling = spellingAt(text, start, fits);
    const end = start + (spelling?.text.length ?? 1);
    if (spelling?.usual) {
      terms.push({ start, end, usual: spelling.usual });
      lastEnd = end;
    }
    start = end;
  }
  return terms;
};

// Folded text cut into terms and the stretches between them, which have no `usual`.
// A space beside a term is left out, so that "らあ麺 星" reads like "らーめん星".
export const splitAtTerms = (text) => {
  const pieces = [];
  let start = 0;
  for (const term of findTerms(text)) {
    const end = text[term.start - 1] === " " ? term.start - 1 : term.start;
    if (end > start) pieces.push({ start, end });
    pieces.push(term);
    start = text[term.end] === " " ? term.end + 1 : term.end;
  }
  if (start < text.length) pieces.push({ start, end: text.length });
  return pieces;
};

// Whether a folded word is nothing but terms: miso, misoramen.
export const isVocabulary = (word) => splitAtTerms(word).every(({ usual }) => usual);

// Folded text with every term in its usual spelling.
export const respell = (text, pieces = splitAtTerms(text)) =>
  pieces.map(({ start, end, usual }) => usual ?? text.slice(start, end)).join("");

// The usual spellings of the terms that can be written beginning with this folded text.
export const termsStartingWith = (text) => {
  let node = dictionary();
  for (let at = 0; node && at < text.length; at++) node = childOf(node, text.charCodeAt(at));
  if (!node) return [];
  return (node.usuals ??= [...new Set(node.spellings.map(({ usual }) => usual))].filter(Boolean));
};
