import { splitGraphemes } from "unicode-segmenter/grapheme";

const CHARACTERS_BEFORE = 8;
// Two lines of a row hold about this many Latin letters, and half as many Japanese characters.
const COLUMNS_AFTER = 90;

// Text as runs of {text, isMatch}. `matches` are what findMatches gave for it.
export const markMatches = (text, matches) => {
  const runs = [];
  let done = 0;
  for (const { start, end } of matches) {
    if (start > done) runs.push({ text: text.slice(done, start), isMatch: false });
    runs.push({ text: text.slice(start, end), isMatch: true });
    done = end;
  }
  if (done < text.length) runs.push({ text: text.slice(done), isMatch: false });
  return runs;
};

const lastCharacters = (text) => {
  const characters = [...splitGraphemes(text)];
  if (characters.length <= CHARACTERS_BEFORE) return text;
  return `…${characters.slice(-CHARACTERS_BEFORE).join("").trimStart()}`;
};

// The runs from just before the first match, on one line, and about as many as a row can show.
export const excerptOf = (runs) => {
  const excerpt = [];
  let room = COLUMNS_AFTER;
  for (const [index, { text, isMatch }] of runs.entries()) {
    const isLead = index === 0 && !isMatch;
    const line = text.replace(/\s+/g, " ");
    if (isLead) {
      excerpt.push({ text: lastCharacters(line), isMatch });
      continue;
    }
    let shown = "";
    for (const character of splitGraphemes(line)) {
      if (room <= 0 && !isMatch) return [...excerpt, { text: `${shown}…`, isMatch }];
      shown += character;
      room -= character < "\u3000" ? 1 : 2;
    }
    excerpt.push({ text: shown, isMatch });
  }
  return excerpt;
};
