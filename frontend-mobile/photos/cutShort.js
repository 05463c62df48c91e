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

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const boxTypeAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at + 4, at + 8));

// HEIC and AVIF are a row of boxes that state their own lengths. The pixels are in "mdat" boxes.
const boxesAreWhole = (bytes) => {
  const view = viewOf(bytes);
  for (let at = 0; at + 16 <= bytes.length;) {
    // 1 means that a 64-bit length follows, and 0 that the box runs to the end.
    const length = view.getUint32(view.getUint32(at) === 1 ? at + 12 : at) || bytes.length - at;
    // Some phones append data of their own that is no box.
    if (at + length > bytes.length) return !["mdat", "meta"].includes(boxTypeAt(bytes, at));
    at += length;
  }
  return true;
};

const IS_WHOLE = {
  jpg: jpegIsWhole,
  png: (bytes) => contains(bytes, END_OF_PNG, 0),
  webp: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
};

// Decoders take half a file without an error, and fill the rest with grey or green.
export const isCutShort = (bytes, type) =>
  (boxTypeAt(bytes, 0) === "ftyp" ? boxesAreWhole : IS_WHOLE[type])?.(bytes) === false;
