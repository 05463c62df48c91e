const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_JPEG = [MARKER, 0xd9];
const END_OF_PNG = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

const contains = (bytes, run, from) => {
  for (let at = bytes.indexOf(run[0], from); at >= 0; at = bytes.indexOf(run[0], at + 1)) {
    if (run.every((byte, index) => bytes[at + index] === byte)) return true;
  }
  return false;
};

// An embedded thumbnail has an end marker of its own, and a motion photo has video after the end.
const jpegIsWhole = (bytes) => {
  let at = 2;
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    at += bytes[at + 1] === MARKER ? 1 : 2 + bytes[at + 2] * 256 + bytes[at + 3];
  }
  return contains(bytes, END_OF_JPEG, at);
};

const IS_WHOLE = { jpg: jpegIsWhole, png: (bytes) => contains(bytes, END_OF_PNG, 0) };

// Phones decode half a JPEG or PNG without complaint, and fill the rest with grey.
export const isCutShort = (bytes, type) => IS_WHOLE[type]?.(bytes) === false;
