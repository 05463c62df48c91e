import { randomBytes } from "node:crypto";
import { HttpError } from "../errors/errors.js";
import { isKeptPhoto, reclaimKeptPhotos } from "../repositories/keptPhotoRepository.js";
import {
  describePictures,
  discardPhotoFiles,
  hasPhotoFiles,
  readPhotoFile,
  removePhotoFiles,
  writePhotoFiles,
} from "../repositories/photoFileRepository.js";
import { claimPhotoKey, findPhoto, pointPhotoAtFiles } from "../repositories/photoRepository.js";
import { timestampNow } from "../utils/time.js";
import { enlargeThumbnail, requireJpeg } from "./jpegs.js";
import { requireRoomForPhoto } from "./quotaService.js";
import { writeAsUser } from "./sessionService.js";
import { requireVisiblePhoto } from "./visibilityService.js";

// Whether an upload should take the place of the files that its key has.
const replaces = async (photoFolder, upload, holder) => {
  if (upload.isEnlarged) return !(await readPhotoFile(photoFolder, holder, "photo"));
  if (upload.digest === holder.digest) return !(await hasPhotoFiles(photoFolder, holder));
  if (holder.isEnlarged) return true;
  throw new HttpError(409, "photo_exists", "This key already has another picture.", "key");
};

// Gives the photos whose files are now unused.
const recordUpload = ({ db, photoFolder }, upload) =>
  writeAsUser(db, upload.ownerId, async (transaction) => {
    const { ownerId, key } = upload;
    await reclaimKeptPhotos(transaction, ownerId, [key]);
    const holder =
      !(await isKeptPhoto(transaction, key)) && (await claimPhotoKey(transaction, upload));
    if (!holder) throw new HttpError(403, "key_taken", "This key is not yours.", "key");
    if (holder.fileId === upload.fileId) return [];
    if (!(await replaces(photoFolder, upload, holder))) return [upload];
    await pointPhotoAtFiles(transaction, upload);
    return [holder];
  });

// Both files are on disk before the row that makes them count. With the size "thumbnail", the
// sender has nothing better, and an enlargement stands in until a device brings the photo.
export const storePhoto = async (context, ownerId, { key, size }, { photo, thumbnail }) => {
  const { db, photoFolder } = context;
  const isEnlarged = size === "thumbnail";
  if (!isEnlarged) await requireJpeg("photo", photo);
  await requireJpeg("thumbnail", thumbnail);
  const pictures = { photo: isEnlarged ? await enlargeThumbnail(thumbnail) : photo, thumbnail };
  const upload = {
    key,
    ownerId,
    fileId: randomBytes(8).toString("hex"),
    ...describePictures(pictures),
    isEnlarged: Number(isEnlarged),
    uploadedAt: timestampNow(),
  };
  await requireRoomForPhoto(context, ownerId, upload.bytes);
  await writePhotoFiles(photoFolder, upload, pictures);

  const unused = await recordUpload(context, upload).catch(async (error) => {
    // The row may have been committed all the same. If nobody can say, the sweep gets the files.
    const row = await findPhoto(db, key).catch(() => upload);
    if (row?.fileId !== upload.fileId) await discardPhotoFiles(photoFolder, [upload]);
    throw error;
  });
  await removePhotoFiles(photoFolder, unused);
};

export const readPhoto = async (context, viewerId, { key, size }) => {
  const photo = await findPhoto(context.db, key);
  if (photo) await requireVisiblePhoto(context, viewerId, photo);
  const bytes = photo && (await readPhotoFile(context.photoFolder, photo, size));
  if (!bytes) throw new HttpError(404, "photo_missing", "There is no such photo.");
  return { bytes, isEnlarged: size === "photo" && photo.isEnlarged === 1 };
};
