import CRC32 from "crc-32";
import { Inflate, strFromU8, Zip } from "fflate";
import sumBy from "lodash/sumBy";

import { FILE_LIMITS, FileError, requireAtMost } from "@/transfer/refusals";

const [STORED, DEFLATED] = [0, 8];
// Info-ZIP garbles Japanese names unless the entry says that it was made on Unix.
const UNIX_FILE = { os: 3, attrs: 0o644 << 16 };

const SIGNATURES = { entry: 0x02014b50, end: 0x06054b50, zip64: 0x07064b50 };
const END_BYTES = 22;
const ZIP64_BYTES = 76;
const LONGEST_COMMENT = 0xffff;
const IN_ZIP64_FIELD = 0xffffffff;
// Deflate packs at most 1,032 to one, so a step cannot unpack to more than 17 MB.
const INFLATE_STEP = 16 * 1024;
const LEAVES_FOLDER = /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)/i;

// Passes the zip to write(bytes) as it grows. Nothing is compressed, since JPEGs do not shrink.
export const createZipWriter = (write) => {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) write(bytes);
  });
  return {
    add: (filename, pieces) => {
      const entry = { ...UNIX_FILE, filename, compression: STORED, size: 0, crc: 0 };
      zip.add(entry);
      for (const bytes of pieces) {
        entry.size += bytes.length;
        entry.crc = CRC32.buf(bytes, entry.crc);
        entry.ondata(null, bytes, false);
      }
      entry.ondata(null, new Uint8Array(0), true);
    },
    end: () => zip.end(),
  };
};

// fflate reads a zip either whole in memory, or as a stream in which it mistakes some bytes of a
// large export's photos for the end of a file. So this reads the zip's directory itself.

const requireWhole = (isWhole) => {
  if (!isWhole) throw new FileError("zip_damaged");
};

const numberAt = (bytes, at, length) => {
  requireWhole(at >= 0 && at + length <= bytes.length);
  return bytes.subarray(at, at + length).reduceRight((number, byte) => number * 256 + byte, 0);
};

const readDirectory = async (file) => {
  const tailBytes = Math.min(file.size, ZIP64_BYTES + END_BYTES + LONGEST_COMMENT);
  const tail = await file.read(file.size - tailBytes, tailBytes);
  let end = tail.length - END_BYTES;
  while (numberAt(tail, end, 4) !== SIGNATURES.end) end -= 1;
  const isZip64 = end >= ZIP64_BYTES && numberAt(tail, end - 20, 4) === SIGNATURES.zip64;
  const [size, offset] = isZip64
    ? [numberAt(tail, end - 36, 8), numberAt(tail, end - 28, 8)]
    : [numberAt(tail, end + 12, 4), numberAt(tail, end + 16, 4)];
  requireWhole(offset + size <= file.size);
  requireAtMost(size, FILE_LIMITS.entryMb, "zip_entry_too_big");
  return file.read(offset, size);
};

// Numbers that need more than four bytes stand in the extra field with id 1.
const withZip64 = (numbers, extra) => {
  if (!numbers.includes(IN_ZIP64_FIELD)) return numbers;
  let at = 0;
  while (numberAt(extra, at, 2) !== 1) at += 4 + numberAt(extra, at + 2, 2);
  let taken = 0;
  return numbers.map((number) =>
    number === IN_ZIP64_FIELD ? numberAt(extra, at + 4 + 8 * taken++, 8) : number,
  );
};

const listEntries = (directory) => {
  const entries = [];
  for (let at = 0; at < directory.length;) {
    const field = (offset, length) => numberAt(directory, at + offset, length);
    requireWhole(field(0, 4) === SIGNATURES.entry);
    const nameEnd = at + 46 + field(28, 2);
    const extraEnd = nameEnd + field(30, 2);
    const [size, packedSize, offset] = withZip64(
      [field(24, 4), field(20, 4), field(42, 4)],
      directory.subarray(nameEnd, extraEnd),
    );
    // A Mac takes names apart when it zips a folder again.
    const name = strFromU8(directory.subarray(at + 46, nameEnd)).normalize("NFC");
    const [isEncrypted, method] = [field(8, 2) % 2 === 1, field(10, 2)];
    if (LEAVES_FOLDER.test(name)) throw new FileError("zip_unsafe_name", { name });
    if (isEncrypted || ![STORED, DEFLATED].includes(method)) throw new FileError("zip_locked");
    requireAtMost(Math.max(size, packedSize), FILE_LIMITS.entryMb, "zip_entry_too_big");
    entries.push({ name, method, crc: field(16, 4), size, packedSize, offset });
    at = extraEnd + field(32, 2);
  }
  return entries;
};

// Gives null for data that is damaged, or longer than its entry says.
const inflate = (packed, size) => {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP) {
      inflater.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    }
    return bytes;
  } catch {
    return null;
  }
};

const readEntry = async (file, { name, method, crc, size, packedSize, offset }) => {
  requireWhole(offset + packedSize <= file.size);
  const header = await file.read(offset, 30);
  const start = offset + header.length + numberAt(header, 26, 2) + numberAt(header, 28, 2);
  const packed = await file.read(start, packedSize);
  const bytes = method === STORED ? packed : inflate(packed, size);
  if (!bytes || CRC32.buf(bytes) >>> 0 !== crc) throw new FileError("zip_entry_damaged", { name });
  return bytes;
};

export const requireModestGrowth = (file, entries) =>
  requireAtMost(sumBy(entries, "size") - file.size, FILE_LIMITS.growthMb, "zip_too_big");

// `file` is {size, read(offset, length)}. Gives a Map from each name to {name, size, read()}.
// Only the directory is read here, so a bad zip is refused before anything is unpacked.
export const openZip = async (file) => {
  const entries = listEntries(await readDirectory(file));
  requireModestGrowth(file, entries);
  return new Map(
    entries.map((entry) => [entry.name, { ...entry, read: () => readEntry(file, entry) }]),
  );
};
