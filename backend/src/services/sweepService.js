import { DAY_MS } from "../config/limits.js";
import { cutLog } from "../database/connection.js";
import {
  removePhotoFiles,
  walkPhotoFiles,
  wasWrittenBefore,
} from "../repositories/photoFileRepository.js";
import {
  deleteAbandonedPhotos,
  findOwnersOfAbandonedPhotos,
  findPhotoFiles,
} from "../repositories/photoRepository.js";
import { deleteExpiredSignIns } from "../repositories/sessionRepository.js";
import { timestampIn, timestampNow } from "../utils/time.js";
import { writeAsUser } from "./sessionService.js";

const WAIT_FOR_RECORD_MS = 90 * DAY_MS;
const WAIT_FOR_ROW_MS = DAY_MS;
const FILES_PER_QUERY = 500;

// Photos whose record never came. The owner's lock keeps one from arriving at this very moment.
const sweepAbandonedPhotos = async ({ db, photoFolder }) => {
  const before = timestampIn(-WAIT_FOR_RECORD_MS);
  for (const { ownerId } of await findOwnersOfAbandonedPhotos(db, before)) {
    const deleted = await writeAsUser(db, ownerId, (transaction) =>
      deleteAbandonedPhotos(transaction, ownerId, before),
    );
    await removePhotoFiles(photoFolder, deleted);
  }
};

// Files that a crash left with no row. A young one may belong to an upload in progress.
const sweepStrayFiles = async ({ db, photoFolder }) => {
  const before = Date.now() - WAIT_FOR_ROW_MS;
  for await (const files of walkPhotoFiles(photoFolder, FILES_PER_QUERY)) {
    const keys = files.map((file) => file.key);
    const inUse = new Set((await findPhotoFiles(db, keys)).map((photo) => photo.fileId));
    for (const file of files.filter(({ fileId }) => !inUse.has(fileId))) {
      if (await wasWrittenBefore(file, before)) await removePhotoFiles(photoFolder, [file]);
    }
  }
};

// Any number of processes may sweep at once.
export const sweep = async (context) => {
  await deleteExpiredSignIns(context.db, timestampNow());
  await sweepAbandonedPhotos(context);
  await sweepStrayFiles(context);
  await cutLog(context.db);
};
