import { isUuid } from "@ramen-log/domain/records/validation";
import { deletionMarker, mergeRecords } from "@ramen-log/domain/records/versions";
import { RECORDS_PER_PAGE } from "../config/limits.js";
import { readSyncPosition } from "../repositories/identityRepository.js";
import { removePhotoFiles } from "../repositories/photoFileRepository.js";
import { deletePhotos, findPhotoUses } from "../repositories/photoRepository.js";
import {
  countChanges,
  findRecords,
  readChanges,
  upsertRecords,
} from "../repositories/recordRepository.js";
import { timestampNow } from "../utils/time.js";
import { findIdProblem, readIncomingRecord } from "./incomingRecord.js";
import { refusalFor, writeAsUser } from "./sessionService.js";

const withOwner = (records, ownerId) =>
  records.map((record) => (record.deletedAt ? record : { ...record, ownerId }));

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

// Only the photo that wins the merge has to be here: a stale device may name one that is long gone.
const findPhotoProblem = ({ id, photoKey }, photoUses) => {
  if (!photoKey) return null;
  if (!photoUses.has(photoKey)) return { field: "photoKey", code: "photo_missing" };
  return (photoUses.get(photoKey) ?? id) === id
    ? null
    : { field: "photoKey", code: "photo_in_use" };
};

const mergeOne = (input, stored, photoUses) => {
  // An edit stays later than the version it changed, even if this clock is behind that version.
  const latestAllowed = Math.max(Date.now(), stored ? Date.parse(stored.updatedAt) + 1 : 0);
  const { record, problem } = readIncomingRecord(input, latestAllowed);
  if (problem) return { problem };
  const merged = stored ? mergeRecords(stored, record) : record;
  return { merged, problem: findPhotoProblem(merged, photoUses) };
};

const mergeBatch = (inputs, storedById, photoUses) => {
  const outcome = { records: [], changed: [], rejected: [] };
  const displacedKeys = new Set();
  for (const input of inputs) {
    const stored = storedById.get(input.id);
    const { merged, problem } = mergeOne(input, stored, photoUses);
    if (problem) {
      outcome.rejected.push({ id: input.id, ...problem });
      continue;
    }
    outcome.records.push(merged);
    if (!stored || JSON.stringify(merged) !== JSON.stringify(stored)) outcome.changed.push(merged);
    if (merged.photoKey) photoUses.set(merged.photoKey, merged.id);
    for (const key of [stored?.photoKey, input.photoKey]) {
      const isOwnOrFree = photoUses.has(key) && (photoUses.get(key) ?? input.id) === input.id;
      if (isOwnOrFree) displacedKeys.add(key);
    }
  }
  for (const record of outcome.records) displacedKeys.delete(record.photoKey);
  return { ...outcome, displacedKeys: [...displacedKeys] };
};

const storeBatch = async (transaction, ownerId, byId, firstChangeNumber) => {
  const inputs = [...byId.values()];
  const stored = await findRecords(transaction, ownerId, [...byId.keys()]);
  const photoKeys = [...inputs, ...stored].map((record) => record.photoKey).filter(isUuid);
  const { changed, displacedKeys, ...outcome } = mergeBatch(
    inputs,
    new Map(stored.map((record) => [record.id, record])),
    await findPhotoUses(transaction, ownerId, photoKeys),
  );
  if (changed.length > 0) await upsertRecords(transaction, ownerId, changed, firstChangeNumber);
  return { ...outcome, displacedPhotos: await deletePhotos(transaction, displacedKeys) };
};

export const saveRecords = async ({ db, photoFolder }, ownerId, inputs) => {
  const { byId, rejected } = sortOutIds(inputs);
  if (byId.size === 0) return { records: [], rejected };

  const write = (transaction, first) => storeBatch(transaction, ownerId, byId, first);
  const outcome = await writeAsUser(db, ownerId, write, byId.size);
  await removePhotoFiles(photoFolder, outcome.displacedPhotos);
  return {
    records: withOwner(outcome.records, ownerId),
    rejected: [...rejected, ...outcome.rejected],
  };
};

// An id never seen gets its marker too, so an upload that arrives late cannot bring the bowl back.
export const eraseRecord = async (context, ownerId, id) =>
  (await saveRecords(context, ownerId, [deletionMarker(id, timestampNow())])).records[0];

export const pullChanges = async ({ db }, ownerId, since) => {
  const position = await readSyncPosition(db, ownerId);
  if (!position) throw await refusalFor(db, ownerId);

  // A cursor from the future means that old database files were put back by hand.
  const [epoch, changeNumber] = since?.split(".") ?? [position.epoch, 0];
  const reset = epoch !== position.epoch || Number(changeNumber) > position.changeCount;
  const after = reset ? 0 : Number(changeNumber);

  const { records, last } = await readChanges(db, ownerId, after, RECORDS_PER_PAGE);
  const remaining = records.length < RECORDS_PER_PAGE ? 0 : await countChanges(db, ownerId, last);
  return {
    records: withOwner(records, ownerId),
    cursor: `${position.epoch}.${last}`,
    more: remaining > 0,
    remaining,
    reset,
  };
};
