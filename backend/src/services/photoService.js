import { createHash, randomBytes } from "node:crypto";
import { HttpError } from "../errors/errors.js";
import {
  hasPhotoFiles,
  readPhotoFile,
  removePhotoFiles,
  writePhotoFiles,
} from "../repositories/photoFileRepository.js";
import { claimPhotoKey, findPhoto, pointPhotoAtFiles } from "../repositories/photoRepository.js";
import { timestampNow } from "../utils/time.js";
import { requireJpeg } from "./jpegCheck.js";
import { writeAsUser } from "./sessionService.js";
import { requireVisiblePhoto } from "./visibilityService.js";

const refusalForTakenKey = (holder, ownerId) =>
  holder?.ownerId === ownerId
    ? new HttpError(409, "photo_exists", "This key already has another picture.", "key")
    : new HttpError(403, "key_taken", "This key is not yours.", "key");

// `pictures` is {photo, thumbnail}. Both are on disk before the row that makes them count.
export const storePhoto = async ({ db, photoFolder }, ownerId, key, pictures) => {
  await requireJpeg("photo", pictures.photo);
  await requireJpeg("thumbnail", pictures.thumbnail);
  const upload = {
    key,
    ownerId,
    fileId: randomBytes(8).toString("hex"),
    digest: createHash("sha256").update(pictures.photo).digest("hex"),
    uploadedAt: timestampNow(),
  };
  await writePhotoFiles(photoFolder, upload, pictures);

  // If this throws, the row may still have been committed, so the files are left to the sweep.
  const kept = await writeAsUser(db, ownerId, async (transaction) => {
    const holder = await claimPhotoKey(transaction, upload);
    const isRepeat = holder && holder.fileId !== upload.fileId;
    if (!isRepeat || (await hasPhotoFiles(photoFolder, holder))) return holder;
    await pointPhotoAtFiles(transaction, upload);
    return upload;
  });
  if (kept?.fileId !== upload.fileId) await removePhotoFiles(photoFolder, [upload]);
  if (!kept) throw refusalForTakenKey(await findPhoto(db, key), ownerId);
};

export const readPhoto = async (context, viewerId, key, kind) => {
  const photo = await findPhoto(context.db, key);
  if (photo) await requireVisiblePhoto(context, viewerId, photo);
  const bytes = photo && (await readPhotoFile(context.photoFolder, photo, kind));
  if (!bytes) throw new HttpError(404, "photo_missing", "There is no such photo.");
  return bytes;
};
