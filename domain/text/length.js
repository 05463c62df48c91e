import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

// The longest emoji takes 15 UTF-16 units. The cap stops one "character" of endless accents.
const MAX_UNITS_PER_CHARACTER = 16;

export { countGraphemes as lengthOf };

export const isLongerThan = (text, limit) =>
  text.length > limit &&
  (text.length > limit * MAX_UNITS_PER_CHARACTER || countGraphemes(text) > limit);

export const cutToLength = (text, limit) =>
  [...splitGraphemes(text.slice(0, limit * MAX_UNITS_PER_CHARACTER))].slice(0, limit).join("");

// Databases refuse or mangle NUL and halves of surrogate pairs.
export const isStorableText = (value) =>
  typeof value === "string" && !value.includes("\0") && !/[\ud800-\udfff]/u.test(value);
