import { isUuid } from "@ramen-log/domain/records/validation";
import {
  briefRecord,
  deletionMarker,
  isSameVersion,
  wholeRecord,
} from "@ramen-log/domain/records/versions";
import { RECORDS_PER_PAGE } from "../config/limits.js";
import { readChangeCounter } from "../repositories/identityRepository.js";
import { removePhotoFiles } from "../repositories/photoFileRepository.js";
import { deletePhotos, findPhotoUses } from "../repositories/photoRepository.js";
import {
  countChanges,
  findRecords,
  readChanges,
  upsertRecords,
} from "../repositories/recordRepository.js";
import { changeAccount } from "../repositories/accountRepository.js";
import { timestampNow } from "../utils/time.js";
import { mergeBatch } from "./batchMerge.js";
import { findIdProblem } from "./incomingRecord.js";
import { refusalFor, writeAsUser } from "./sessionService.js";

const inFull = (records, ownerId) =>
  records.map((record) => (record.deletedAt ? record : { ...wholeRecord(record), ownerId }));

// The sender already has each record that is stored just as it came, so its id is enough.
const briefReceipt = (stored, sentById) => {
  const receipt = { records: [], storedAsSent: [] };
  for (const record of stored) {
    const isAsSent =
      !record.deletedAt && isSameVersion(record, wholeRecord(sentById.get(record.id)));
    if (isAsSent) receipt.storedAsSent.push(record.id);
    else receipt.records.push(briefRecord(record));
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

const cursorAt = (epoch, changeNumber) => `${epoch}.${changeNumber}`;

const storeBatch = async (transaction, ownerId, byId) => {
  const inputs = [...byId.values()];
  const stored = await findRecords(transaction, ownerId, [...byId.keys()]);
  const photoKeys = [...inputs, ...stored].map((record) => record.photoKey).filter(isUuid);
  const { changed, displacedKeys, ...outcome } = mergeBatch(
    inputs,
    new Map(stored.map((record) => [record.id, record])),
    await findPhotoUses(transaction, ownerId, photoKeys),
  );

  const { epoch, changeCount: before } = await readChangeCounter(transaction, ownerId);
  const after = before + changed.length;
  if (changed.length > 0) {
    await upsertRecords(transaction, ownerId, changed, before + 1);
    await changeAccount(transaction, ownerId, { changeCount: after });
  }
  return {
    ...outcome,
    cursors: { before: cursorAt(epoch, before), after: cursorAt(epoch, after) },
    displacedPhotos: await deletePhotos(transaction, displacedKeys),
  };
};

export const saveRecords = async ({ db, photoFolder }, ownerId, { records, brief }) => {
  const { byId, rejected } = sortOutIds(records);
  const outcome = await writeAsUser(db, ownerId, (transaction) =>
    storeBatch(transaction, ownerId, byId),
  );
  await removePhotoFiles(photoFolder, outcome.displacedPhotos);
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
  (await saveRecords(context, ownerId, { records: [deletionMarker(id, timestampNow())] }))
    .records[0];

export const pullChanges = async ({ db }, ownerId, { since, brief }) => {
  const counter = await readChangeCounter(db, ownerId);
  if (!counter) throw await refusalFor(db, ownerId);

  // A cursor from the future means that old database files were put back by hand.
  const [epoch, changeNumber] = since?.split(".") ?? [counter.epoch, 0];
  const reset = epoch !== counter.epoch || Number(changeNumber) > counter.changeCount;
  const after = reset ? 0 : Number(changeNumber);

  const { records, last } = await readChanges(db, ownerId, after, RECORDS_PER_PAGE);
  const remaining = records.length < RECORDS_PER_PAGE ? 0 : await countChanges(db, ownerId, last);
  return {
    records: brief ? records : inFull(records, ownerId),
    cursor: cursorAt(counter.epoch, last),
    more: remaining > 0,
    remaining,
    reset,
  };
};
