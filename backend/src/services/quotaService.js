import { MAX_BYTES, MB, RECORDS_PER_ACCOUNT } from "../config/limits.js";
import { HttpError, serverFull } from "../errors/errors.js";
import { listUsersWithUsage, readUsage } from "../repositories/accountRepository.js";
import { readFreeBytes } from "../repositories/photoFileRepository.js";
import { sumUnnamedPhotoBytes } from "../repositories/photoRepository.js";
import { refusalFor } from "./sessionService.js";

// These checks take no lock, so writes that are under way together can pass a limit by their size.

const bytesOf = ({ recordBytes, photoBytes }) => recordBytes + photoBytes;

const accountFull = (limit) =>
  new HttpError(507, "account_full", `This account has reached its limit of ${limit}.`);

const usageOf = async (db, ownerId) => {
  const usage = await readUsage(db, ownerId);
  if (!usage) throw await refusalFor(db, ownerId);
  return usage;
};

const requireRoom = async ({ settings, photoFolder }, usage, bytes) => {
  const { accountStorageBytes, diskReserveBytes } = settings;
  if (bytesOf(usage) + bytes > accountStorageBytes) {
    throw accountFull(`${accountStorageBytes / MB} MiB`);
  }
  if ((await readFreeBytes(photoFolder)) - bytes < diskReserveBytes) throw serverFull();
};

// Deleting is how a user makes room, so only a flood of markers is refused.
export const requireRoomForRecords = async (context, ownerId, records) => {
  const usage = await usageOf(context.db, ownerId);
  const onlyDeletes = records.every((record) => record?.deletedAt);
  if (usage.records >= RECORDS_PER_ACCOUNT * (onlyDeletes ? 2 : 1)) {
    throw accountFull(`${RECORDS_PER_ACCOUNT} records`);
  }
  if (!onlyDeletes) await requireRoom(context, usage, 0);
};

export const requireRoomForPhoto = async (context, ownerId, bytes) => {
  await requireRoom(context, await usageOf(context.db, ownerId), bytes);
  if ((await sumUnnamedPhotoBytes(context.db, ownerId)) + bytes > MAX_BYTES.photosWithoutBowl) {
    throw new HttpError(507, "photos_waiting", "Send the records of earlier photos first.");
  }
};

export const listAccountsBySize = async ({ db }) =>
  (await listUsersWithUsage(db))
    .map((account) => ({ ...account, bytes: bytesOf(account) }))
    .sort((a, b) => b.bytes - a.bytes);
