import { mkdir, readFile, readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";
import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import { PRIVATE_FOLDER, flushFolder, unlessMissing, writeDurably } from "./durableFiles.js";

// Every upload writes under a fileId of its own, and counts only once a row names it. So no
// process ever overwrites or removes a file that another has just acknowledged.
const FILE_NAME = /^([0-9a-f-]{36})\.([0-9a-f]+)\.[a-z]+\.jpg$/;
const KINDS = Object.keys(PHOTO_SIZES);

const shelfOf = (folder, { key }) => path.join(folder, key.slice(0, 2));

const pathOf = (folder, photo, kind) =>
  path.join(shelfOf(folder, photo), `${photo.key}.${photo.fileId}.${kind}.jpg`);

export const writePhotoFiles = async (folder, photo, pictures) => {
  const shelf = shelfOf(folder, photo);
  const isNewShelf = await mkdir(shelf, PRIVATE_FOLDER);
  await Promise.all(KINDS.map((kind) => writeDurably(pathOf(folder, photo, kind), pictures[kind])));
  await flushFolder(shelf);
  if (isNewShelf) await flushFolder(folder);
};

export const readPhotoFile = (folder, photo, kind) =>
  readFile(pathOf(folder, photo, kind)).catch(unlessMissing);

export const removePhotoFiles = async (folder, photos) => {
  for (const photo of photos) {
    await Promise.all(KINDS.map((kind) => rm(pathOf(folder, photo, kind), { force: true })));
  }
};

const readPictures = async (folder, photo) => {
  const read = async (kind) => [kind, await readPhotoFile(folder, photo, kind)];
  const entries = await Promise.all(KINDS.map(read));
  return entries.every(([, bytes]) => bytes) ? Object.fromEntries(entries) : null;
};

export const hasPhotoFiles = async (folder, photo) => Boolean(await readPictures(folder, photo));

// Gives false when neither folder has the photo's files.
export const copyPhotoFiles = async (source, target, photo) => {
  const [wanted, present] = [await readPictures(source, photo), await readPictures(target, photo)];
  if (!wanted || isDeepStrictEqual(wanted, present)) return Boolean(present);
  await removePhotoFiles(target, [photo]);
  await writePhotoFiles(target, photo, wanted);
  return true;
};

export const wasWrittenBefore = async (file, time) =>
  (await stat(file.path).catch(unlessMissing))?.mtimeMs < time;

// Yields lists of {key, fileId, path}, each short enough for one query.
export async function* walkPhotoFiles(folder, groupSize) {
  for (const shelf of await readdir(folder, { withFileTypes: true })) {
    if (!shelf.isDirectory()) continue;
    const files = (await readdir(path.join(folder, shelf.name))).flatMap((name) => {
      const [, key, fileId] = FILE_NAME.exec(name) ?? [];
      return key ? [{ key, fileId, path: path.join(folder, shelf.name, name) }] : [];
    });
    while (files.length > 0) yield files.splice(0, groupSize);
  }
}
