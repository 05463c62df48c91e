import { foldText, traceFolding } from "./fold.js";
import { respell, splitAtTerms } from "./terms.js";

const occurrences = (text, needles) =>
  needles.flatMap((needle) => {
    const ranges = [];
    for (let at = text.indexOf(needle.text); at >= 0; at = text.indexOf(needle.text, at + 1)) {
      ranges.push({ start: at, end: at + needle.text.length });
    }
    return ranges;
  });

// `originOf` says which stretch of its source a unit of a derived text came from.
const traceBack = (ranges, originOf) =>
  ranges.map(({ start, end }) => ({ start: originOf(start).start, end: originOf(end - 1).end }));

const traceRespelling = (folded, pieces) => (index) => {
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

const respelledOccurrences = (folded, needles) => {
  if (needles.length === 0) return [];
  const pieces = splitAtTerms(folded);
  const ranges = occurrences(respell(folded, pieces), needles);
  return traceBack(ranges, traceRespelling(folded, pieces));
};

const merged = (ranges) => {
  const joined = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const last = joined[joined.length - 1];
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else joined.push(range);
  }
  return joined;
};

const overlap = (a, b) => a.start < b.end && b.start < a.end;

// Where the typed word itself stands, only it is marked: 煮干 in 煮干し.
const wordOccurrences = (folded, { typed, needles }) => {
  const exact = occurrences(folded, [{ text: typed }]);
  const respelled = needles.filter(({ isRespelled }) => isRespelled);
  const alike = [...occurrences(folded, needles), ...respelledOccurrences(folded, respelled)];
  return [...exact, ...alike.filter((range) => !exact.some((other) => overlap(range, other)))];
};

// The stretches {start, end} of stored text that parseQuery's words match, in whole characters.
export const findMatches = (text, words) => {
  if (words.length === 0) return [];
  const folded = foldText(text);
  const ranges = words.flatMap((word) => wordOccurrences(folded, word));
  return ranges.length > 0 ? merged(traceBack(merged(ranges), traceFolding(text))) : [];
};
