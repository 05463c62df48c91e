import { mergeRecords } from "@ramen-log/domain/records/versions";
import { readIncomingRecord } from "./incomingRecord.js";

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

// `photoUses` maps each photo that the owner has uploaded to the id of its record, or to null.
// `displacedKeys` are the photos that were replaced, deleted with their record, or lost the merge.
export const mergeBatch = (inputs, storedById, photoUses) => {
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
