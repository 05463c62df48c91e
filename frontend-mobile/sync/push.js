import { LIMITS } from "@ramen-log/domain/records/fields";
import { deletionMarker, withoutClaimOnPhoto } from "@ramen-log/domain/records/versions";
import chunk from "lodash/chunk";
import partition from "lodash/partition";
import times from "lodash/times";

import { pushRecordsApi } from "@/api/records";
import { selectBowlsById } from "@/database/bowlRows";
import { listDeletionsToResend } from "@/database/deletedBowls";
import { confirmUntouched, settleStamps } from "@/database/outbox";
import { hasWholePhoto, uploadPhoto } from "@/sync/photoUpload";
import { storeRecords } from "@/sync/storeRecords";

// Few enough that badges clear steadily on a slow line.
const PHOTOS_PER_BATCH = 5;
// The device reads some batches and stores the answers to others while the server writes one.
const TEXT_BATCHES_AT_ONCE = 4;

// Stores the server's answer, and resolves to its list of rejected records. A `brief` answer is
// enough for records that are sent just as the journal holds them.
const sendRecords = async (round, records, { brief } = {}) => {
  if (records.length === 0) return [];
  let receipt;
  try {
    receipt = await pushRecordsApi(round.client, records, { brief });
  } catch (error) {
    if (error.status !== 413 || records.length === 1) throw error;
    const [first, second] = chunk(records, Math.ceil(records.length / 2));
    return [
      ...(await sendRecords(round, first, { brief })),
      ...(await sendRecords(round, second, { brief })),
    ];
  }
  if (receipt.storedAsSent?.length) {
    await round.journal.transaction((tx) => confirmUntouched(tx, receipt.storedAsSent));
  }
  await storeRecords(round, receipt.records, { isReceipt: true });
  const { before, after } = receipt.cursors;
  if (before !== after) round.ownWrites.set(before, after);
  return receipt.rejected;
};

const resendWithPhotos = async (round, records, refusedIds) => {
  const again = [];
  for (const record of records) {
    // With no copy here, the rest of the bowl still goes, and a device that has the photo adds it.
    if (!(await hasWholePhoto(round.photos, record.photoKey)))
      again.push(withoutClaimOnPhoto(record));
    else if (await uploadPhoto(round, record)) again.push(record);
    else refusedIds.push(record.id);
  }
  return sendRecords(round, again);
};

const claimBowls = ({ journal, serverClock, isHeld }, ids) =>
  journal.transaction(async (tx) => {
    const bowls = (await selectBowlsById(tx, ids)).filter(({ id }) => !isHeld(id));
    return settleStamps(tx, bowls, serverClock);
  });

const pushBatch = async (round, ids, refusedIds) => {
  const records = [];
  for (const { bowl, hasNewPhoto } of await claimBowls(round, ids)) {
    const { rowId, syncState, ...record } = bowl;
    if (record.deletedAt) {
      records.push(deletionMarker(record.id, new Date(round.serverClock.now()).toISOString()));
    } else if (!hasNewPhoto) {
      records.push(record);
    } else if (!(await hasWholePhoto(round.photos, record.photoKey))) {
      if (round.isPrepared(record.photoKey)) records.push(record);
    } else if (await uploadPhoto(round, record)) {
      records.push(record);
    } else {
      refusedIds.push(record.id);
    }
  }

  const [lackingPhoto, rejected] = partition(await sendRecords(round, records, { brief: true }), {
    code: "photo_missing",
  });
  const toResend = records.filter(({ id }) => lackingPhoto.some((entry) => entry.id === id));
  rejected.push(...(await resendWithPhotos(round, toResend, refusedIds)));
  refusedIds.push(...rejected.map(({ id }) => id));
};

// After a failure no batch starts, and those under way end before it is passed on.
const inLanes = async (laneCount, batches, push) => {
  const failures = [];
  const runLane = async () => {
    while (batches.length > 0 && failures.length === 0) {
      await push(batches.shift()).catch((error) => failures.push(error));
    }
  };
  await Promise.all(times(laneCount, runLane));
  if (failures.length > 0) throw failures[0];
};

// `unsent` is a list of {id, hasNewPhoto}. Resolves to the ids that the server refused.
export const pushRecords = async (round, unsent) => {
  for (const markers of chunk(await listDeletionsToResend(round.journal), LIMITS.recordsPerBatch)) {
    await sendRecords(round, markers);
  }
  const [withPhoto, textOnly] = partition(unsent, "hasNewPhoto");
  const refusedIds = [];
  const push = (batch) =>
    pushBatch(
      round,
      batch.map(({ id }) => id),
      refusedIds,
    );
  await inLanes(TEXT_BATCHES_AT_ONCE, chunk(textOnly, LIMITS.recordsPerBatch), push);
  await inLanes(1, chunk(withPhoto, PHOTOS_PER_BATCH), push);
  return refusedIds;
};
