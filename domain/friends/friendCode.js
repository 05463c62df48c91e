// No 0/O or 1/I/L, which people misread when they copy a code by eye.
const FRIEND_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const FRIEND_CODE_LENGTH = 8;

// `randomBelow(n)` gives a whole number from 0 to n - 1.
export const createFriendCode = (randomBelow) =>
  Array.from(
    { length: FRIEND_CODE_LENGTH },
    () => FRIEND_CODE_ALPHABET[randomBelow(FRIEND_CODE_ALPHABET.length)],
  ).join("");

// A Japanese keyboard types full-width letters, and ー for a hyphen.
export const tidyFriendCode = (typed) =>
  typed
    .normalize("NFKC")
    .replace(/[\s\u200b\u2010-\u2015\u2212ー-]/g, "")
    .toUpperCase();
