import { CONTENT_FIELDS, LIMITS } from "@ramen-log/domain/records/fields";
import { findIdProblem } from "@ramen-log/domain/records/incoming";
import { isUuid } from "@ramen-log/domain/records/validation";
import {
  deletionMarker,
  isSameVersion,
  stampsOf,
  withEveryField,
} from "@ramen-log/domain/records/versions";
import { MAX_BYTES } from "../config/limits.js";
import { HttpError } from "../errors/errors.js";
import {
  numberChanges,
  readChangeCount,
  readCursorAt,
} from "../repositories/identityRepository.js";
import { removePhotoFiles } from "../repositories/photoFileRepository.js";
import { deletePhotos } from "../repositories/photoRepository.js";
import {
  countChanges,
  findPhotoStates,
  findRecords,
  measureRecords,
  readChanges,
  upsertRecords,
} from "../repositories/recordRepository.js";
import { mergeBatch } from "./batchMerge.js";
import { requireRoomForRecords } from "./quotaService.js";
import { refusalFor, writeAsUser } from "./sessionService.js";

// Like any stamp in the future, it is brought back to now, and kept after the last edit.
const LATEST_STAMP = `${LIMITS.lastYear}-01-01T00:00:00.000Z`;

const inFull = (records, ownerId) =>
  records.map((record) =>
    record.deletedAt ? record : { ...record, editedAt: stampsOf(record), ownerId },
  );

// The sender already has each record that is stored just as it came, so its id is enough.
const briefReceipt = (stored, sentById) => {
  const receipt = { records: [], storedAsSent: [] };
  for (const record of stored) {
    const sent = sentById.get(record.id);
    const isAsSent =
      !record.deletedAt && !sent.deletedAt && isSameVersion(record, withEveryField(sent));
    if (isAsSent) receipt.storedAsSent.push(record.id);
    else receipt.records.push(record);
  }
  return receipt;
};

const sortOutIds = (inputs) => {
  const [byId, rejected] = [new Map(), []];
  for (const input of inputs) {
    const problem =
      findIdProblem(input) ?? (byId.has(input.id) ? { field: "id", code: "duplicate" } : null);
    if (problem) rejected.push({ id: typeof input?.id === "string" ? input.id : null, ...problem });
    else byId.set(input.id, input);
  }
  return { byId, rejected };
};

// Gives the cursor after them.
const storeChanges = async (transaction, ownerId, records) => {
  const { first, cursor } = await numberChanges(transaction, ownerId, records.length);
  await upsertRecords(transaction, ownerId, records, first);
  return cursor;
};

// A small request can name very long records, and all of them are read, merged and sent back.
const findStored = async (transaction, ownerId, ids) => {
  const found = await measureRecords(transaction, ownerId, ids);
  if (found.reduce((bytes, { size }) => bytes + size, 0) > MAX_BYTES.recordBatch) {
    throw new HttpError(413, "too_large", "These records are too long to change in one call.");
  }
  const storedIds = found.map(({ id }) => id);
  return findRecords(transaction, ownerId, storedIds);
};

const storeBatch = async (transaction, ownerId, byId, changeCount) => {
  const inputs = [...byId.values()];
  const stored = await findStored(transaction, ownerId, [...byId.keys()]);
  const photoKeys = [...inputs, ...stored].map((record) => record.photoKey).filter(isUuid);
  const { changed, displacedKeys, ...outcome } = mergeBatch(
    inputs,
    new Map(stored.map((record) => [record.id, record])),
    await findPhotoStates(transaction, ownerId, photoKeys),
  );

  const before = await readCursorAt(transaction, ownerId, changeCount);
  const after = changed.length > 0 ? await storeChanges(transaction, ownerId, changed) : before;
  return {
    ...outcome,
    cursors: { before, after },
    displacedPhotos: await deletePhotos(transaction, displacedKeys),
  };
};

export const saveRecords = async (context, ownerId, { records, brief }) => {
  await requireRoomForRecords(context, ownerId, records);
  const { byId, rejected } = sortOutIds(records);
  const outcome = await writeAsUser(context.db, ownerId, (transaction, changeCount) =>
    storeBatch(transaction, ownerId, byId, changeCount),
  );
  await removePhotoFiles(context.photoFolder, outcome.displacedPhotos);
  return {
    ...(brief
      ? briefReceipt(outcome.records, byId)
      : { records: inFull(outcome.records, ownerId) }),
    rejected: [...rejected, ...outcome.rejected],
    cursors: outcome.cursors,
  };
};

// An id never seen gets its marker too, so an upload that arrives late cannot bring the bowl back.
export const eraseRecord = async (context, ownerId, id) =>
  (await saveRecords(context, ownerId, { records: [deletionMarker(id, LATEST_STAMP)] })).records[0];

export const pullChanges = async ({ db }, ownerId, { since, limit, brief }) => {
  const changeCount = await readChangeCount(db, ownerId);
  if (changeCount === undefined) throw await refusalFor(db, ownerId);

  const seen = Number(since?.split(".")[1] ?? 0);
  const reset =
    Boolean(since) && (seen > changeCount || since !== (await readCursorAt(db, ownerId, seen)));

  const { records, last } = await readChanges(db, ownerId, reset ? 0 : seen, limit);
  const remaining = last < changeCount ? await countChanges(db, ownerId, last) : 0;
  return {
    records: brief ? records : inFull(records, ownerId),
    // Not every change is a record's, and the last page's cursor covers them all.
    cursor: await readCursorAt(db, ownerId, remaining > 0 ? last : Math.max(last, changeCount)),
    more: remaining > 0,
    remaining,
    reset,
    fields: CONTENT_FIELDS,
  };
};
