import { splitGraphemes } from "unicode-segmenter/grapheme";

const CHARACTERS_BEFORE = 8;
const CHARACTERS_AFTER = 80;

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
  let room = CHARACTERS_AFTER;
  for (const [index, { text, isMatch }] of runs.entries()) {
    const isLead = index === 0 && !isMatch;
    const line = text.replace(/\s+/g, " ");
    if (isLead) {
      excerpt.push({ text: lastCharacters(line), isMatch });
      continue;
    }
    const characters = [...splitGraphemes(line)];
    if (!isMatch && characters.length > room) {
      excerpt.push({ text: `${characters.slice(0, Math.max(room, 0)).join("")}…`, isMatch });
      break;
    }
    excerpt.push({ text: line, isMatch });
    room -= characters.length;
  }
  return excerpt;
};
