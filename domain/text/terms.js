import { foldText } from "./fold.js";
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

const spellingsOfTerm = (line) => {
  const entries = foldText(line).split(", ");
  return entries.flatMap((entry) => {
    const marked = SCOPE_BY_MARK[entry[0]];
    const scope = marked ?? (isLatin(entry[0]) ? AS_WORD : ANYWHERE);
    const written = marked ? entry.slice(1, -1) : entry;
    return waysToWrite(written).map((text) => ({ text, scope, usual: entries[0] }));
  });
};

// A tree with one level for each character, so that a scan costs one look-up at most places.
const buildDictionary = () => {
  const spellings = VOCABULARY.flatMap(spellingsOfTerm);
  const lookalikes = LOOKALIKES.map((text) => ({ text, scope: ANYWHERE, usual: null }));
  const root = new Map();
  for (const spelling of [...spellings, ...lookalikes]) {
    let node = root;
    for (const unit of spelling.text) {
      if (!node.has(unit)) node.set(unit, new Map());
      node = node.get(unit);
    }
    node.spelling ??= spelling;
  }
  return { spellings, root };
};

let built;
const dictionary = () => (built ??= buildDictionary());

// The longest spelling that begins at `start` and passes `fits`.
const spellingAt = (text, start, fits) => {
  let longest = null;
  let node = dictionary().root;
  for (let index = start; (node = node.get(text[index])); index++) {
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
export const findTerms = (text) => {
  const { root } = dictionary();
  const terms = [];
  let start = 0;
  let lastEnd = 0;
  const fits = ({ scope, text: { length } }) => {
    if (scope === ALONE) return length === text.length;
    if (scope === ANYWHERE) return true;
    return (start === lastEnd || beginsWord(text, start)) && endsWord(text, start + length);
  };
  while (start < text.length) {
    const spelling = root.has(text[start]) ? spellingAt(text, start, fits) : null;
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

// Folded text with every term in its usual spelling.
export const respell = (text, pieces = splitAtTerms(text)) =>
  pieces.map(({ start, end, usual }) => usual ?? text.slice(start, end)).join("");

const spellingsUnder = (node) => [
  ...(node.spelling?.usual ? [node.spelling] : []),
  ...[...node.values()].flatMap(spellingsUnder),
];

// The usual spellings of the terms that can be written beginning with this folded text.
export const termsStartingWith = (text) => {
  const node = text.split("").reduce((parent, unit) => parent?.get(unit), dictionary().root);
  return node ? spellingsUnder(node).map(({ usual }) => usual) : [];
};

// Shorter Latin spellings turn up inside other words: shio in Toshio.
const SHORTEST_SAFE_LATIN = 5;

// The spellings of a term that can be looked for in text whose word boundaries are unknown.
export const unmistakableSpellings = (usual) =>
  dictionary()
    .spellings.filter((spelling) => spelling.usual === usual)
    .filter(({ text, scope }) =>
      isLatin(text[0]) ? scope !== ALONE && text.length >= SHORTEST_SAFE_LATIN : scope === ANYWHERE,
    )
    .map(({ text }) => text);
