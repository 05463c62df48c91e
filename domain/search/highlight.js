import { foldText, traceFolding } from "../text/fold.js";
import { CLOSING_GAPS, LOOSENING } from "../text/loosen.js";
import { respell, splitAtTerms } from "../text/terms.js";

const occurrences = (text, needle) => {
  const ranges = [];
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
    ranges.push({ start: at, end: at + needle.length });
  }
  return ranges;
};

// `originOf` says which stretch of its source a unit of a derived text came from.
const traceBack = ({ start, end }, originOf) => ({
  start: originOf(start).start,
  end: originOf(end - 1).end,
});

// A form is {text, toFolded}, which takes a range of that text back to the folded one.
const foldedForm = (text) => ({ text, toFolded: (range) => range });

const respelledForm = (folded) => {
  const pieces = splitAtTerms(folded);
  const originOf = (index) => {
    let rest = index;
    for (const piece of pieces) {
      const { start, end, usual } = piece;
      const length = usual?.length ?? end - start;
      if (rest < length) {
        const isRespelled = usual && usual !== folded.slice(start, end);
        return isRespelled ? piece : { start: start + rest, end: start + rest + 1 };
      }
      rest -= length;
    }
  };
  return { text: respell(folded, pieces), toFolded: (range) => traceBack(range, originOf) };
};

const replacedForm = (source, [pattern, replacementFor]) => {
  const edits = [];
  const text = source.text.replace(pattern, (old, start, whole) => {
    const replacement = replacementFor(old, start, whole);
    edits.push({ start, end: start + old.length, length: replacement.length });
    return replacement;
  });
  const originOf = (index) => {
    let at = index;
    for (const edit of edits) {
      if (at < edit.start) break;
      if (at < edit.start + edit.length) return edit;
      at += edit.end - edit.start - edit.length;
    }
    return { start: at, end: at + 1 };
  };
  return { text, toFolded: (range) => source.toFolded(traceBack(range, originOf)) };
};

export const mergeRanges = (ranges) => {
  const joined = [];
  for (const { start, end } of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = joined[joined.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
};

const overlap = (a, b) => a.start < b.end && b.start < a.end;

// Where a surer match stands, only it is marked: 煮干 in 煮干し.
const besides = (surer, others) => [
  ...surer,
  ...others.filter((range) => !surer.some((other) => overlap(range, other))),
];

// For each of parseQuery's words, the stretches {start, end} of stored text that it matches, in
// whole characters. It reads the forms that textForms.js gives to the index for that `scope`.
export const findMatches = (text, words, scope) => {
  const sought = words.map(({ typed, spellings, readings }) => ({
    typed,
    spellings: spellings.filter(({ scopes }) => scopes.includes(scope)),
    readings: readings.filter((reading) => reading.scope === scope),
  }));
  if (sought.every(({ spellings, readings }) => spellings.length + readings.length === 0)) {
    return words.map(() => []);
  }

  const folded = foldText(text).replace(/\s/g, " ");
  const steps = scope === "prose" ? [LOOSENING] : [CLOSING_GAPS, LOOSENING];
  const loosened = steps.reduce(replacedForm, foldedForm(folded));
  let respelled;

  const inForm = (form, needle) => occurrences(form.text, needle).map(form.toFolded);
  const spelledAs = ({ text: needle, isRespelled }) => {
    if (isRespelled) respelled ??= steps.reduce(replacedForm, respelledForm(folded));
    return [
      ...occurrences(folded, needle),
      ...(loosened.text === folded ? [] : inForm(loosened, needle)),
      ...(isRespelled ? inForm(respelled, needle) : []),
    ];
  };
  const readAs = ({ text: needle, lead, trail }) =>
    occurrences(` ${folded} `, needle).map(({ start, end }) => ({
      start: start - 1 + lead.length,
      end: end - 1 - trail.length,
    }));

  return sought.map(({ typed, spellings, readings }) => {
    const ranges = [
      occurrences(folded, typed),
      spellings.flatMap(spelledAs),
      readings.flatMap(readAs),
    ].reduce(besides);
    if (ranges.length === 0) return ranges;
    const originOf = traceFolding(text);
    return mergeRanges(mergeRanges(ranges).map((range) => traceBack(range, originOf)));
  });
};
