import { MAX_BYTES, MB, MINUTE_MS, RECORDS_PER_ACCOUNT } from "../config/limits.js";
import { HttpError, serverFull } from "../errors/errors.js";
import { listUsersWithUsage, readUsage } from "../repositories/accountRepository.js";
import { readFreeBytes } from "../repositories/photoFileRepository.js";
import { sumUnnamedPhotoBytes } from "../repositories/photoRepository.js";
import { refusalFor } from "./sessionService.js";

const bytesOf = ({ recordBytes, photoBytes }) => recordBytes + photoBytes;

const accountFull = (limit) =>
  new HttpError(507, "account_full", `This account has reached its limit of ${limit}.`);

// Measuring an account reads a row for each of its bowls. So for a minute afterwards, each write
// adds the most that it can take to that figure, and only a refusal measures again.
const estimates = new Map();

const measure = async (db, ownerId) => {
  const stored = await readUsage(db, ownerId);
  if (!stored) throw await refusalFor(db, ownerId);
  const unnamedBytes = await sumUnnamedPhotoBytes(db, ownerId);
  const usage = { records: stored.records, bytes: bytesOf(stored), unnamedBytes };
  if (!estimates.has(ownerId)) setTimeout(() => estimates.delete(ownerId), MINUTE_MS).unref();
  estimates.set(ownerId, usage);
  return usage;
};

// This takes no lock, so writes that are under way together can pass a limit by their size.
const reserve = async (db, ownerId, amounts, findRefusal) => {
  const estimate = estimates.get(ownerId);
  const usage = estimate && !findRefusal(estimate) ? estimate : await measure(db, ownerId);
  const refusal = findRefusal(usage);
  if (refusal) throw refusal;
  for (const [name, amount] of Object.entries(amounts)) usage[name] += amount;
};

const findSizeRefusal = ({ accountStorageBytes }, bytes) =>
  bytes > accountStorageBytes && accountFull(`${accountStorageBytes / MB} MiB`);

const requireFreeDisk = async ({ settings, photoFolder }) => {
  if ((await readFreeBytes(photoFolder)) < settings.diskReserveBytes) throw serverFull();
};

// Deleting is how a user makes room, so only a flood of markers is refused.
export const requireRoomForRecords = async (context, ownerId, records) => {
  const onlyDeletes = records.every((record) => record?.deletedAt);
  if (!onlyDeletes) await requireFreeDisk(context);
  const amounts = { records: records.length, bytes: MAX_BYTES.recordBatch };
  await reserve(context.db, ownerId, amounts, (usage) =>
    usage.records >= RECORDS_PER_ACCOUNT * (onlyDeletes ? 2 : 1)
      ? accountFull(`${RECORDS_PER_ACCOUNT} records`)
      : !onlyDeletes && findSizeRefusal(context.settings, usage.bytes),
  );
};

export const requireRoomForPhoto = async (context, ownerId, bytes) => {
  await requireFreeDisk(context);
  await reserve(context.db, ownerId, { bytes, unnamedBytes: bytes }, (usage) =>
    usage.unnamedBytes + bytes > MAX_BYTES.photosWithoutBowl
      ? new HttpError(507, "photos_waiting", "Send the records of earlier photos first.")
      : findSizeRefusal(context.settings, usage.bytes + bytes),
  );
};

export const listAccountsBySize = async ({ db }) =>
  (await listUsersWithUsage(db))
    .map((account) => ({ ...account, bytes: bytesOf(account) }))
    .sort((a, b) => b.bytes - a.bytes);
