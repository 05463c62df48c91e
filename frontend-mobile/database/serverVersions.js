// Stores what the server holds. Each function resolves to photo keys that may now be unused.
// `clock` is the server's: {skewMs, serverNow}.
import { mergeThreeWays } from "@ramen-log/domain/records/conflicts";
import {
  isSameValue,
  isSameVersion,
  mergeRecords,
  onServerClock,
} from "@ramen-log/domain/records/versions";
import isEmpty from "lodash/isEmpty";
import mapValues from "lodash/mapValues";

import { eraseBowls, selectBowlsById, writeBowls } from "@/database/bowlRows";
import { importBowls } from "@/database/bowls";
import { findDeletions, followDeletions, keepDeletions } from "@/database/deletedBowls";
import { keepLostValues, keepUnseenValues } from "@/database/draftSteps";
import { eraseLineages, writeLineages } from "@/database/lineages";
import { leaveOutbox, markSynced, settleStamps, writeNotes } from "@/database/outbox";
import { TOPICS } from "@/database/topics";
import { wantThumbnails } from "@/database/wantedThumbnails";

const idsOf = (records) => records.map(({ id }) => id);

// Maps the id of each of these that the journal holds to {bowl, note, wasEdited}.
const readHeld = async (tx, records, clock) => {
  const stored = await selectBowlsById(tx, idsOf(records));
  const held = stored.length > 0 ? await settleStamps(tx, stored, clock) : [];
  return new Map(held.map((entry) => [entry.bowl.id, entry]));
};

// A deletion beats the version that the user was looking at, whatever the device's clock says.
// If that clock has since been set back past it, its time is unknown, and it beats no other edit.
export const deletionTimeOf = ({ deletedAt, updatedAt }, clock) =>
  Date.parse(deletedAt) + clock.skewMs > clock.serverNow
    ? updatedAt
    : onServerClock(deletedAt, clock, updatedAt);

// What the journal should hold once it has met `record`: the `next` bowl and, if that is still to
// be sent, its `note` and the values that were `lost`.
const meet = (record, { bowl, note, wasEdited } = {}, { isReceipt }) => {
  const asStored = { next: { ...record, syncState: "synced" } };
  if (!bowl) return asStored;
  if (isReceipt && !wasEdited && !bowl.deletedAt) return asStored;

  const mine = { ...bowl, deletedAt: null };
  const { merged, bases, lost } = mergeThreeWays(mine, record, note.bases ?? {});
  // A synced bowl knows more than the server only after a restore that is yet to be noticed.
  if (bowl.syncState === "synced" && isSameVersion(merged, record)) return { ...asStored, lost };
  return { next: { ...merged, syncState: "pending" }, note: { ...note, bases }, lost };
};

// With `isReceipt`, the records answer an upload and so confirm it, unless the bowl has changed
// again since.
export const applyRecords = async (tx, records, { clock, isReceipt }) => {
  const held = await readHeld(tx, records, clock);
  const deletions = await findDeletions(tx, idsOf(records));

  const [changed, notes, losses, confirmedIds, withNewPhoto, freedKeys] = [[], [], [], [], [], []];
  const withNewLineage = [];
  for (const record of records) {
    if (deletions.has(record.id)) continue;
    const entry = held.get(record.id);
    const bowl = entry?.bowl;
    if (bowl?.deletedAt && deletionTimeOf(bowl, clock) >= record.updatedAt) {
      await keepUnseenValues(tx, bowl, mergeRecords({ ...bowl, deletedAt: null }, record));
      continue;
    }
    const { next, note, lost } = meet(record, entry, { isReceipt });

    if (!bowl || bowl.deletedAt || !isSameVersion(bowl, next)) changed.push(next);
    else if (note && bowl.syncState !== next.syncState) changed.push(next);
    if (!isSameValue(next.replaced, bowl?.replaced)) withNewLineage.push(next);
    if (note) notes.push(note);
    else if (bowl && bowl.syncState !== "synced") confirmedIds.push(bowl.id);
    if (!isEmpty(lost)) losses.push({ next, lost });
    if (next.photoKey !== bowl?.photoKey) {
      if (next.photoKey) withNewPhoto.push(next);
      if (bowl?.photoKey) freedKeys.push(bowl.photoKey);
    }
    // A later edit has undone this device's deletion, so what else it changed is still to be sent.
    if (bowl?.deletedAt) tx.announce(TOPICS.localEdit);
  }

  if (changed.length > 0) await writeBowls(tx, changed);
  await writeLineages(tx, withNewLineage);
  if (notes.length > 0) await writeNotes(tx, notes);
  if (confirmedIds.length > 0) await markSynced(tx, confirmedIds);
  if (withNewPhoto.length > 0) await wantThumbnails(tx, withNewPhoto);
  for (const { next, lost } of losses) await keepLostValues(tx, next, lost);
  return freedKeys;
};

const lastWriteOf = ({ bowl, note }, clock) =>
  note.importedAt ? onServerClock(note.importedAt, clock, bowl.updatedAt) : bowl.updatedAt;

const beforeUnsentEdits = ({ bowl, note }) => ({
  ...bowl,
  ...mapValues(note.bases, ({ values }) => values[0]),
});

// Every device derives the same id, so their late edits meet there as edits to one bowl.
const moveBowl = async (tx, { bowl, note }, { id, bowl: before }, clock) => {
  const moved = { ...bowl, id, syncState: "pending" };
  if (before) {
    const [{ bowl: there }] = await settleStamps(tx, [before], clock);
    const { merged, lost } = mergeThreeWays(moved, there, note.bases ?? {});
    await importBowls(tx, [{ before: there, record: merged }], note.importedAt);
    await writeLineages(tx, [merged]);
    await keepLostValues(tx, merged, lost);
  } else {
    await writeBowls(tx, [moved]);
    await writeLineages(tx, [moved]);
    await writeNotes(tx, [{ ...note, id }]);
  }
  tx.announce(TOPICS.localEdit);
};

// A bowl that was edited or imported after its deletion becomes a new bowl.
export const applyDeletions = async (tx, markers, { clock }) => {
  await keepDeletions(tx, markers);
  const held = await readHeld(tx, markers, clock);
  const ids = [...held.keys()];
  if (ids.length === 0) return [];
  await eraseBowls(tx, ids);
  await eraseLineages(tx, ids);
  await leaveOutbox(tx, ids);

  for (const { id, deletedAt } of markers) {
    const entry = held.get(id);
    if (!entry || entry.bowl.deletedAt) continue;
    const writtenAt = lastWriteOf(entry, clock);
    const target = writtenAt > deletedAt && (await followDeletions(tx, [id])).get(id);
    if (target && writtenAt > target.lastDeletedAt) await moveBowl(tx, entry, target, clock);
    else await keepUnseenValues(tx, beforeUnsentEdits(entry), entry.bowl);
  }
  return [...held.values()].map(({ bowl }) => bowl.photoKey).filter(Boolean);
};
