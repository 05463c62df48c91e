import { isSameVersion, mergeRecords } from "@ramen-log/domain/records/versions";

import { eraseBowls, selectBowlsById, writeBowls } from "@/database/bowlRows";
import { findDeletedIds, keepDeletions } from "@/database/deletedBowls";
import { leaveOutbox, markSynced, settleStamps } from "@/database/outbox";
import { wantThumbnails } from "@/database/wantedThumbnails";

const idsOf = (records) => records.map(({ id }) => id);

// A deletion made here is set aside while merging, as Undo may yet take it back.
const mergeIntoUnsent = (bowl, record) => ({
  ...mergeRecords({ ...bowl, deletedAt: null }, record),
  deletedAt: bowl.deletedAt,
  syncState: bowl.syncState,
});

const applyDeletions = async (tx, markers, held) => {
  await keepDeletions(tx, markers);
  const erasedIds = idsOf(markers).filter((id) => held.has(id));
  if (erasedIds.length === 0) return;
  await eraseBowls(tx, erasedIds);
  await leaveOutbox(tx, erasedIds);
};

// Stores what the server holds. With `isReceipt`, the records answer an upload and so confirm it,
// unless the bowl has changed again since. Resolves to the photo keys that bowls no longer name.
export const applyServerVersions = async (tx, records, { serverClock, isReceipt }) => {
  const stored = await selectBowlsById(tx, idsOf(records));
  const held = new Map(stored.map((bowl) => [bowl.id, { bowl }]));
  const unsent = stored.filter((bowl) => bowl.syncState !== "synced");
  if (unsent.length > 0) {
    for (const entry of await settleStamps(tx, unsent, serverClock)) held.set(entry.bowl.id, entry);
  }
  const unknownIds = idsOf(records).filter((id) => !held.has(id));
  const deletedIds = unknownIds.length > 0 ? await findDeletedIds(tx, unknownIds) : new Set();

  const [markers, changed, confirmedIds, withNewPhoto, freedKeys] = [[], [], [], [], []];
  for (const record of records) {
    const { bowl, wasEdited } = held.get(record.id) ?? {};
    if (record.deletedAt) {
      markers.push(record);
      if (bowl?.photoKey) freedKeys.push(bowl.photoKey);
      continue;
    }
    if (deletedIds.has(record.id)) continue;

    const isUnsent = bowl && bowl.syncState !== "synced";
    const isConfirmed = isUnsent && isReceipt && !wasEdited && !bowl.deletedAt;
    const next =
      isUnsent && !isConfirmed ? mergeIntoUnsent(bowl, record) : { ...record, syncState: "synced" };
    if (isConfirmed) confirmedIds.push(record.id);
    if (!bowl || !isSameVersion(bowl, next)) changed.push(next);
    if (next.photoKey !== bowl?.photoKey) {
      if (next.photoKey) withNewPhoto.push(next);
      if (bowl?.photoKey) freedKeys.push(bowl.photoKey);
    }
  }

  if (markers.length > 0) await applyDeletions(tx, markers, held);
  if (changed.length > 0) await writeBowls(tx, changed);
  if (confirmedIds.length > 0) await markSynced(tx, confirmedIds);
  if (withNewPhoto.length > 0) await wantThumbnails(tx, withNewPhoto);
  return freedKeys;
};
