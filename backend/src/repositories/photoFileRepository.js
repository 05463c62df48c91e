import { createHash, randomUUID } from "node:crypto";
import { mkdir, readFile, readdir, rm, stat, statfs, utimes } from "node:fs/promises";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";
import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import { DAY_MS } from "../config/limits.js";
import {
  PRIVATE_FOLDER,
  flushFolder,
  listFolder,
  unlessMissing,
  writeDurably,
} from "./durableFiles.js";

// Every upload writes under a fileId of its own, and counts only once a row names it. So no
// process ever overwrites or removes a file that another has just acknowledged.
const FILE_NAME = /^([0-9a-f-]{36})\.([0-9a-f]+)\.([a-z]+)\.jpg$/;
const KINDS = Object.keys(PHOTO_SIZES);
const FILES_PER_QUERY = 500;

const subfolderOf = (folder, { key }) => path.join(folder, key.slice(0, 2));

const pathOf = (folder, photo, kind) =>
  path.join(subfolderOf(folder, photo), `${photo.key}.${photo.fileId}.${kind}.jpg`);

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const describePictures = (pictures) => ({
  digest: createHash("sha256").update(pictures.photo).digest("hex"),
  bytes: sum(KINDS.map((kind) => pictures[kind].length)),
});

export const readFreeBytes = async (folder) => {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
};

// For files that no row has ever named.
export const discardPhotoFiles = async (folder, photos) => {
  for (const photo of photos) {
    await Promise.all(KINDS.map((kind) => rm(pathOf(folder, photo, kind), { force: true })));
  }
};

// Each running backup has a folder in here, named by its start. A killed one's lapses in a day.
const holdsIn = (folder) => path.join(folder, "backups-running");

const isHeld = async (folder) =>
  (await listFolder(holdsIn(folder))).some((name) => parseInt(name, 10) > Date.now() - DAY_MS);

// While `work` runs, no process removes a photo's files.
export const whileHoldingPhotoFiles = async (folder, work) => {
  const hold = path.join(holdsIn(folder), `${Date.now()}.${randomUUID()}`);
  await mkdir(hold, PRIVATE_FOLDER);
  return work().finally(() => rm(hold, { recursive: true }));
};

// So that they never pass for photos that are newer than the database.
const backdatePhotoFiles = async (folder, photos) => {
  for (const photo of photos) {
    for (const kind of KINDS) await utimes(pathOf(folder, photo, kind), 0, 0).catch(unlessMissing);
  }
};

// For photos whose rows have been deleted. During a backup, the files are left to a later sweep.
export const removePhotoFiles = async (folder, photos) => {
  if (photos.length === 0) return;
  await ((await isHeld(folder)) ? backdatePhotoFiles : discardPhotoFiles)(folder, photos);
};

// Writes both files or neither.
export const writePhotoFiles = async (folder, photo, pictures) => {
  const subfolder = subfolderOf(folder, photo);
  const isNewSubfolder = await mkdir(subfolder, PRIVATE_FOLDER);
  const writes = KINDS.map((kind) => writeDurably(pathOf(folder, photo, kind), pictures[kind]));
  await Promise.all(writes).catch(async (error) => {
    await Promise.allSettled(writes);
    await discardPhotoFiles(folder, [photo]);
    throw error;
  });
  await flushFolder(subfolder);
  if (isNewSubfolder) await flushFolder(folder);
};

export const readPhotoFile = (folder, photo, kind) =>
  readFile(pathOf(folder, photo, kind)).catch(unlessMissing);

// Gives {photo, thumbnail}, or null unless both files are there.
export const readPictures = async (folder, photo) => {
  const read = async (kind) => [kind, await readPhotoFile(folder, photo, kind)];
  const entries = await Promise.all(KINDS.map(read));
  return entries.every(([, bytes]) => bytes) ? Object.fromEntries(entries) : null;
};

export const hasPhotoFiles = async (folder, photo) => Boolean(await readPictures(folder, photo));

export const measurePhotoFiles = async (folder, photo) => {
  const sizeOf = async (kind) =>
    (await stat(pathOf(folder, photo, kind)).catch(unlessMissing))?.size ?? 0;
  return sum(await Promise.all(KINDS.map(sizeOf)));
};

// Gives "added" when the target lacked the files, "present" when it had them, or else "missing".
export const copyPhotoFiles = async (source, target, photo) => {
  const [wanted, present] = [await readPictures(source, photo), await readPictures(target, photo)];
  if (wanted && !isDeepStrictEqual(wanted, present)) {
    await discardPhotoFiles(target, [photo]);
    await writePhotoFiles(target, photo, wanted);
  }
  if (present) return "present";
  return wanted ? "added" : "missing";
};

export const wasWrittenBefore = async (file, time) =>
  (await stat(file.path).catch(unlessMissing))?.mtimeMs < time;

const listSubfolders = async (folder) =>
  (await readdir(folder, { withFileTypes: true }))
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => path.join(folder, name));

// The photo folders that other databases have in the same DATA_DIR.
export const listOtherPhotoFolders = async (folder) =>
  (await listSubfolders(path.dirname(folder))).filter((other) => other !== folder);

// Yields lists of {key, fileId, kind, path}, each short enough for one query.
export async function* walkPhotoFiles(folder) {
  for (const subfolder of await listSubfolders(folder)) {
    const files = (await readdir(subfolder)).flatMap((name) => {
      const [, key, fileId, kind] = FILE_NAME.exec(name) ?? [];
      return key ? [{ key, fileId, kind, path: path.join(subfolder, name) }] : [];
    });
    while (files.length > 0) yield files.splice(0, FILES_PER_QUERY);
  }
}
