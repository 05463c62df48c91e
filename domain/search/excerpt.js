import { splitGraphemes } from "unicode-segmenter/grapheme";

import { mergeRanges } from "./highlight.js";

const CHARACTERS_BEFORE = 8;
// Two lines of a row hold about this many Latin letters, and half as many Japanese characters.
const COLUMNS_AFTER = 90;
const ELLIPSIS = { text: "…", isMatch: false };

// A stretch of text as runs of {text, isMatch}. `matchesByWord` is what findMatches gave for it.
export const markMatches = (text, matchesByWord, shown = { start: 0, end: text.length }) => {
  const runs = [];
  let done = shown.start;
  const runTo = (end, isMatch) => {
    const next = Math.min(end, shown.end);
    if (next <= done) return;
    runs.push({ text: text.slice(done, next), isMatch });
    done = next;
  };
  for (const { start, end } of mergeRanges(matchesByWord.flat())) {
    runTo(start, false);
    runTo(end, true);
  }
  runTo(shown.end, false);
  return runs;
};

const stretchAround = (text, match, columns) => {
  const lead = [...splitGraphemes(text.slice(0, match.start))].slice(-CHARACTERS_BEFORE);
  let [end, room] = [match.start, columns];
  for (const character of splitGraphemes(text.slice(match.start))) {
    if (room <= 0 && end >= match.end) break;
    end += character.length;
    room -= character < "\u3000" ? 1 : 2;
  }
  return { start: match.start - lead.join("").length, end };
};

// The runs around each word's first match, on one line, and about as many as a row can show.
export const excerptOf = (text, matchesByWord) => {
  const firsts = matchesByWord.flatMap((matches) => matches.slice(0, 1));
  // Each further stretch brings a lead of its own, so the room shrinks faster than their number.
  const stretches = mergeRanges(
    firsts.map((match) => stretchAround(text, match, COLUMNS_AFTER / firsts.length ** 2)),
  );
  return stretches
    .flatMap((shown, index) => [
      ...(index === 0 && shown.start > 0 ? [ELLIPSIS] : []),
      ...markMatches(text, matchesByWord, shown),
      ...(shown.end < text.length ? [ELLIPSIS] : []),
    ])
    .map((run) => ({ ...run, text: run.text.replace(/\s+/g, " ") }));
};
