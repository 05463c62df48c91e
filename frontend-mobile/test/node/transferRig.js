import { randomUUID } from "node:crypto";

import { wallClockOf } from "@ramen-log/domain/records/localTime";
import sharp from "sharp";

import { KINDS } from "@/photos/photoFiles";
import { createPhotoStore } from "@/photos/photoStore";
import { exportDiary } from "@/transfer/archive/exportDiary";
import { openImport } from "@/transfer/openImport";

import { listBowls, openMemoryJournal } from "./memoryJournal.js";
import { createMemoryFolder, jpegFor } from "./syncSupport/hardware.js";

const USUAL_CHOICES = { encoding: "UTF-8", unratedTag: "unrated" };

export const PAGE_WORDS = {
  ...{ language: "en", title: "Diary", favourite: "Favourite" },
  ...{ bowls: String, stars: String, soup: String, month: String },
  moment: ({ eatenAt }) => eatenAt,
  town: () => "",
};

const openFolder = () => {
  const folder = createMemoryFolder();
  return { ...folder, file: folder.read };
};

const openPicture = async (bytes) => ({
  ...(await sharp(bytes).metadata()),
  draw: ({ sizes }) => Promise.all(sizes.map((size) => sharp(bytes).resize(size).toBuffer())),
  close: () => {},
});

// An empty account's real journal and photo keeper, with no server but `download`.
export const openDiary = async (download) => {
  const journal = await openMemoryJournal();
  const device = { openFolder, openPicture, newId: randomUUID };
  const photos = createPhotoStore({ journal, download, device });
  return { journal, photos, bowls: () => listBowls(journal) };
};

export const takePhoto = async ({ photos }, key = randomUUID(), kinds = KINDS) => {
  for (const kind of kinds) await photos.files.write(key, kind, jpegFor(key, kind));
  return key;
};

export const fileOf = (content, name = "diary.csv") => {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
};

export const previewFile = async (account, file, choices) =>
  (await openImport(account, file)).preview({ ...USUAL_CHOICES, ...choices });

export const importFile = async (account, file, choices, task) =>
  (await openImport(account, file)).run({ ...USUAL_CHOICES, ...choices }, task);

// Gives the export's counts, its `bytes`, and the `file` to import.
export const exportZip = async (account, task) => {
  const pieces = [];
  const write = (bytes) => pieces.push(bytes);
  const counts = await exportDiary(account, { write, words: PAGE_WORDS }, task);
  const bytes = Buffer.concat(pieces);
  return { counts, bytes, file: fileOf(bytes, "export.zip") };
};

// These fields of each bowl, where "when" is its wall-clock time.
export const valuesOf = ({ bowls }, ...fields) =>
  bowls.map((bowl) => fields.map((field) => (field === "when" ? wallClockOf(bowl) : bowl[field])));
