import { LIMITS } from "@ramen-log/domain/records/fields";
import { deletionMarker, usesField } from "@ramen-log/domain/records/versions";
import chunk from "lodash/chunk";
import isEmpty from "lodash/isEmpty";
import mapValues from "lodash/mapValues";
import partition from "lodash/partition";
import pLimit from "p-limit";

import { pushRecordsApi } from "@/api/records";
import { selectRecordsById } from "@/database/bowlRows";
import { listDeletionsToResend } from "@/database/deletedBowls";
import { confirmUntouched, settleStamps } from "@/database/outbox";
import { deletionTimeOf } from "@/database/serverVersions";
import { keepCursorAhead, readSyncState, skipToCursor } from "@/database/syncState";
import {
  fetchPhotosOfDrafts,
  hasWholePhoto,
  isLackOfRoom,
  uploadBestCopy,
} from "@/sync/photoTransfer";
import { storeRecords } from "@/sync/storeRecords";

// The device reads some batches and stores the answers to others while the server writes one.
const TEXT_BATCHES = { size: LIMITS.recordsPerBatch, atOnce: 4 };
// Few enough that badges clear steadily on a slow line.
const PHOTO_BATCHES = { size: 5, atOnce: 1 };
// In one round, for a bowl that another device keeps changing.
const MOST_MERGES = 3;
// A proxy or a server may take less at once than this device sends.
const TOO_MUCH = ["too_large", "too_many"];

const idsOf = (entries) => entries.map(({ id }) => id);
const among = (records, ids) => records.filter(({ id }) => ids.includes(id));

// `ownWrites` maps the cursor before each of this round's writes to the one after it. Where they
// join up, nobody else wrote in between.
const afterOwnWrites = ({ ownWrites }, start) => {
  let cursor = start;
  while (ownWrites.has(cursor)) cursor = ownWrites.get(cursor);
  return cursor;
};

const storeReceipt = async (round, sent, { cursors, storedAsSent = [], records }) => {
  const { before, after } = cursors;
  if (before !== after) round.ownWrites.set(before, after);
  const touchedIds = await round.journal.transaction(async (tx) => {
    await keepCursorAhead(tx, { before, after: afterOwnWrites(round, after) });
    return storedAsSent.length > 0 ? confirmUntouched(tx, storedAsSent) : [];
  });
  await storeRecords(round, [...records, ...among(sent, touchedIds)], { isReceipt: true });
};

// Stores the server's answer, and resolves to its list of rejected records.
const sendRecords = async (round, records) => {
  if (records.length === 0) return [];
  let receipt;
  try {
    receipt = await pushRecordsApi(round.client, records);
  } catch (error) {
    if (isLackOfRoom(error)) {
      round.lackOfRoom = error;
      return [];
    }
    if (!TOO_MUCH.includes(error.code) || records.length === 1) throw error;
    const [first, second] = chunk(records, Math.ceil(records.length / 2));
    return [...(await sendRecords(round, first)), ...(await sendRecords(round, second))];
  }
  await storeReceipt(round, records, receipt);
  return receipt.rejected;
};

// With no whole copy here the bowl still goes, and a device that has the photo adds it.
const resendWithPhotos = async (round, records) => {
  const rejected = [];
  for (const batch of chunk(records, PHOTO_BATCHES.size)) {
    const again = [];
    for (const record of batch) {
      if (await uploadBestCopy(round, record)) again.push({ ...record, photoMayBeMissing: true });
    }
    rejected.push(...(await sendRecords(round, again)));
  }
  return rejected;
};

// Resolves to whether the bowl, whose photo was changed here, can be sent now.
const preparePhoto = async (round, { bowl, note }) => {
  if (note.bases?.photoKey) await fetchPhotosOfDrafts(round, bowl);
  if (!bowl.photoKey || note.photoKey !== bowl.photoKey) return true;
  return (await hasWholePhoto(round.photos, bowl.photoKey))
    ? uploadBestCopy(round, bowl)
    : round.isPrepared(bowl.photoKey);
};

const readRecordsToSend = async (round, ids) => {
  const { journal, readClock, isHeld, unknownFields } = round;
  const entries = await journal.transaction(async (tx) => {
    const bowls = (await selectRecordsById(tx, ids)).filter(({ id }) => !isHeld(id));
    return settleStamps(tx, bowls, readClock());
  });
  const records = [];
  for (const entry of entries) {
    const { bowl, note } = entry;
    const isPhotoChanged = note.photoKey || note.bases?.photoKey;
    if (bowl.deletedAt) {
      await fetchPhotosOfDrafts(round, bowl);
      records.push(deletionMarker(bowl.id, deletionTimeOf(bowl, readClock())));
    } else if (unknownFields.some((field) => usesField(bowl, field))) {
      round.isServerOutdated = true;
    } else if (!isPhotoChanged || (await preparePhoto(round, entry))) {
      const mayConflict = bowl.replaced || !isEmpty(note.bases);
      records.push(mayConflict ? { ...bowl, basedOn: mapValues(note.bases, "stamp") } : bowl);
    }
  }
  return records;
};

const pushBatch = async (round, ids, mergesLeft = MOST_MERGES) => {
  const records = await readRecordsToSend(round, ids);
  const [lackingPhoto, rejected] = partition(await sendRecords(round, records), {
    code: "photo_missing",
  });
  rejected.push(...(await resendWithPhotos(round, among(records, idsOf(lackingPhoto)))));

  const [conflicts, refused] = partition(rejected, ({ stored }) => stored && mergesLeft > 0);
  round.refusedIds.push(...idsOf(refused));
  if (conflicts.length === 0) return;
  const theirs = conflicts.map(({ stored }) => stored);
  await storeRecords(round, theirs, { isReceipt: false });
  await pushBatch(round, idsOf(conflicts), mergesLeft - 1);
};

// After a failure no batch starts, and those under way end before it is passed on.
const pushInBatches = async (round, unsent, { size, atOnce }) => {
  let failure;
  await pLimit(atOnce).map(chunk(idsOf(unsent), size), async (ids) => {
    if (failure || round.lackOfRoom) return;
    await pushBatch(round, ids).catch((error) => (failure ??= error));
  });
  if (failure) throw failure;
};

// `unsent` is a list of {id, isDeleted, hasNewPhoto}. What could not be sent is noted on `round`.
export const pushRecords = async (round, unsent) => {
  const { journal } = round;
  for (const markers of chunk(await listDeletionsToResend(journal), TEXT_BATCHES.size)) {
    // The server had stored these once, and other devices may have acted on that.
    await sendRecords(
      round,
      markers.map((marker) => ({ ...marker, isFinal: true })),
    );
  }
  // Deletions go first and alone, as a full account takes nothing else.
  const [deleted, live] = partition(unsent, "isDeleted");
  const [withPhoto, textOnly] = partition(live, "hasNewPhoto");
  await pushInBatches(round, deleted, TEXT_BATCHES);
  await pushInBatches(round, textOnly, TEXT_BATCHES);
  await pushInBatches(round, withPhoto, PHOTO_BATCHES);

  // The receipts have brought all that the pull would.
  await journal.transaction(async (tx) =>
    skipToCursor(tx, afterOwnWrites(round, (await readSyncState(tx)).cursor)),
  );
};
