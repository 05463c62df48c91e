// Photo files that no row names, though a bowl on some device may.
import { DAY_MS } from "../config/limits.js";
import { keepPhotos, reclaimNamedPhotos } from "../repositories/carryOver.js";
import { findKeptPhotos } from "../repositories/keptPhotoRepository.js";
import {
  describePictures,
  hasPhotoFiles,
  readPictures,
  walkPhotoFiles,
  wasWrittenBefore,
} from "../repositories/photoFileRepository.js";
import { findPhoto, findPhotoFiles, readLastUploadTime } from "../repositories/photoRepository.js";
import { timestampNow } from "../utils/time.js";
import { enlargeThumbnail, isWholeJpeg } from "./jpegs.js";

// Yields each file that no row names, with the `holder`: the row that has its key, if any.
export async function* walkStrayFiles({ db, photoFolder }) {
  for await (const files of walkPhotoFiles(photoFolder)) {
    const keys = files.map((file) => file.key);
    // In this order, a kept photo that its owner reclaims meanwhile is in one list or both.
    const rows = [...(await findKeptPhotos(db, keys)), ...(await findPhotoFiles(db, keys))];
    const inUse = new Set(rows.map(({ fileId }) => fileId));
    for (const file of files.filter(({ fileId }) => !inUse.has(fileId))) {
      yield { ...file, holder: rows.find(({ key }) => key === file.key) };
    }
  }
}

// Gives the row with which to keep these files, or null if a crash left them incomplete.
export const describeFoundPhoto = async (folder, { key, fileId }) => {
  const pictures = await readPictures(folder, { key, fileId });
  if (!pictures) return null;
  for (const [kind, bytes] of Object.entries(pictures)) {
    if (!(await isWholeJpeg(kind, bytes))) return null;
  }
  const isEnlarged = pictures.photo.equals(await enlargeThumbnail(pictures.thumbnail));
  return { key, fileId, ...describePictures(pictures), isEnlarged: Number(isEnlarged) };
};

// A database that was loaded from a dump lacks the photos uploaded since, and the sweep would take
// them for leftovers. It was loaded after `loadedAfter`, if at all: later uploads would hide its age.
export const keepNewerPhotos = async (storage, loadedAfter = timestampNow()) => {
  const { db, photoFolder } = storage;
  // The day allows for uploads that were under way, and for a disk with a clock of its own.
  // A file dated 0 was removed during a backup.
  const knownUntil = Math.max(1, (await readLastUploadTime(db, loadedAfter)) - DAY_MS);
  const found = [];
  for await (const file of walkStrayFiles(storage)) {
    if (file.kind !== "photo" || (await wasWrittenBefore(file, knownUntil))) continue;
    if (file.holder && (await hasPhotoFiles(photoFolder, file.holder))) continue;
    const photo = await describeFoundPhoto(photoFolder, file);
    if (photo) found.push(photo);
  }
  if (found.length === 0) return;
  await db.transaction().execute(async (transaction) => {
    for (const photo of found) {
      // An upload that was under way may have its row by now.
      const row = await findPhoto(transaction, photo.key);
      if (row?.fileId !== photo.fileId) await keepPhotos(transaction, [photo]);
    }
    await reclaimNamedPhotos(transaction);
  });
};
