import cron from "node-cron";
import { DAY_MS } from "../config/limits.js";
import { cutLog } from "../database/connection.js";
import { deleteKeptPhotosOfDeletedBowls } from "../repositories/keptPhotoRepository.js";
import { removePhotoFiles, wasWrittenBefore } from "../repositories/photoFileRepository.js";
import {
  deleteAbandonedPhotos,
  findOwnersOfAbandonedPhotos,
} from "../repositories/photoRepository.js";
import { deleteExpiredSignIns } from "../repositories/sessionRepository.js";
import { logFailure } from "../utils/log.js";
import { timestampIn, timestampNow } from "../utils/time.js";
import { keepNewerPhotos, walkStrayFiles } from "./foundPhotoService.js";
import { writeAsUser } from "./sessionService.js";

// Hourly, since a laptop is rarely awake at any one time of day.
const SCHEDULE = "17 * * * *";
const WAIT_FOR_RECORD_MS = 90 * DAY_MS;
const WAIT_FOR_ROW_MS = DAY_MS;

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

// Files that a crash or a backup left with no row. A young one may belong to an upload in progress.
const sweepStrayFiles = async (context) => {
  const before = Date.now() - WAIT_FOR_ROW_MS;
  for await (const file of walkStrayFiles(context)) {
    if (await wasWrittenBefore(file, before)) await removePhotoFiles(context.photoFolder, [file]);
  }
};

// Any number of processes may sweep at once.
export const sweep = async (context, lastSweepAt) => {
  const { db, photoFolder } = context;
  await deleteExpiredSignIns(db, timestampNow());
  await sweepAbandonedPhotos(context);
  await removePhotoFiles(photoFolder, await deleteKeptPhotosOfDeletedBowls(db));
  await keepNewerPhotos(context, lastSweepAt);
  await sweepStrayFiles(context);
  await cutLog(db);
};

// Gives a function that ends the schedule and waits for a sweep in progress.
export const scheduleSweep = (context) => {
  let running;
  let lastSweepAt = timestampNow();
  const sweepOnce = async () => {
    const startedAt = timestampNow();
    await sweep(context, lastSweepAt);
    lastSweepAt = startedAt;
  };
  const run = () => (running = sweepOnce().catch((error) => logFailure("The sweep", error)));
  const task = cron.schedule(SCHEDULE, run, { noOverlap: true, suppressMissedWarning: true });
  return async () => {
    await task.destroy();
    await running;
  };
};
