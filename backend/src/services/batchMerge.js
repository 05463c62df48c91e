import { findConflict } from "@ramen-log/domain/records/conflicts";
import { readRecord } from "@ramen-log/domain/records/incoming";
import { withLineage } from "@ramen-log/domain/records/lineage";
import { isSameVersion, mergeRecords } from "@ramen-log/domain/records/versions";

// Only the photo that wins the merge is asked for, and only from a sender that names it: a stale
// device may name one that is long gone.
const findPhotoProblem = (input, { id, photoKey }, { wholeKeys, recordIdByKey }) => {
  if (!photoKey || photoKey !== input.photoKey) return null;
  if (!wholeKeys.has(photoKey) && input.photoMayBeMissing !== true) {
    return { field: "photoKey", code: "photo_missing" };
  }
  return (recordIdByKey.get(photoKey) ?? id) === id
    ? null
    : { field: "photoKey", code: "photo_in_use" };
};

const mergeOne = (input, stored, photos) => {
  // An edit stays later than the version it changed, even if this clock is behind that version.
  const latestAllowed = Math.max(Date.now(), stored ? Date.parse(stored.updatedAt) + 1 : 0);
  const { record, basedOn, problem } = readRecord(input, { stored, latestAllowed });
  if (problem) return { problem };
  const areLive = stored && !stored.deletedAt && !record.deletedAt;
  const field = areLive && findConflict(stored, record, basedOn);
  if (field) return { problem: { field, code: "conflict", stored } };
  const overrules = record.deletedAt && input.isFinal === true && !stored?.deletedAt;
  const latest = stored && !overrules ? mergeRecords(stored, record) : record;
  const merged = areLive ? withLineage(latest, stored, record) : latest;
  return { merged, problem: findPhotoProblem(input, merged, photos) };
};

// `photos` is what findPhotoStates gives for the keys that the inputs and stored records name.
// `displacedKeys` are the photos that were replaced, deleted with their record, or lost the merge.
export const mergeBatch = (inputs, storedById, photos) => {
  const { ownKeys, recordIdByKey } = photos;
  const outcome = { records: [], changed: [], rejected: [] };
  const displacedKeys = new Set();
  for (const input of inputs) {
    const stored = storedById.get(input.id);
    const { merged, problem } = mergeOne(input, stored, photos);
    if (problem) {
      outcome.rejected.push({ id: input.id, ...problem });
      continue;
    }
    outcome.records.push(merged);
    if (!stored || !isSameVersion(merged, stored)) outcome.changed.push(merged);
    if (merged.photoKey) recordIdByKey.set(merged.photoKey, merged.id);
    for (const key of [stored?.photoKey, input.photoKey]) {
      const isOwnOrFree = ownKeys.has(key) && (recordIdByKey.get(key) ?? input.id) === input.id;
      if (isOwnOrFree) displacedKeys.add(key);
    }
  }
  for (const record of outcome.records) displacedKeys.delete(record.photoKey);
  return { ...outcome, displacedKeys: [...displacedKeys] };
};
