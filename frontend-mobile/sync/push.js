import { LIMITS } from "@ramen-log/domain/records/fields";
import { deletionMarker, withoutClaimOnPhoto } from "@ramen-log/domain/records/versions";
import chunk from "lodash/chunk";
import partition from "lodash/partition";

import { pushRecordsApi } from "@/api/records";
import { selectBowlsById } from "@/database/bowlRows";
import { listDeletionsToResend } from "@/database/deletedBowls";
import { settleStamps } from "@/database/outbox";
import { hasWholePhoto, uploadPhoto } from "@/sync/photoUpload";
import { storeRecords } from "@/sync/storeRecords";

// Few enough that badges clear steadily on a slow line.
const PHOTOS_PER_BATCH = 5;

// Stores the server's answer, and resolves to its list of rejected records.
const sendRecords = async (round, records) => {
  if (records.length === 0) return [];
  let receipt;
  try {
    receipt = await pushRecordsApi(round.client, records);
  } catch (error) {
    if (error.status !== 413 || records.length === 1) throw error;
    const [first, second] = chunk(records, Math.ceil(records.length / 2));
    return [...(await sendRecords(round, first)), ...(await sendRecords(round, second))];
  }
  await storeRecords(round, { ...receipt, isReceipt: true });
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
    const { position, syncState, ...record } = bowl;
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

  const [lackingPhoto, rejected] = partition(await sendRecords(round, records), {
    code: "photo_missing",
  });
  const toResend = records.filter(({ id }) => lackingPhoto.some((entry) => entry.id === id));
  rejected.push(...(await resendWithPhotos(round, toResend, refusedIds)));
  refusedIds.push(...rejected.map(({ id }) => id));
};

// `unsent` is a list of {id, hasNewPhoto}. Resolves to the ids that the server refused.
export const pushRecords = async (round, unsent) => {
  const [withPhoto, textOnly] = partition(unsent, "hasNewPhoto");
  const refusedIds = [];
  for (const markers of chunk(await listDeletionsToResend(round.journal), LIMITS.recordsPerBatch)) {
    await sendRecords(round, markers);
  }
  for (const batch of [
    ...chunk(textOnly, LIMITS.recordsPerBatch),
    ...chunk(withPhoto, PHOTOS_PER_BATCH),
  ]) {
    await pushBatch(
      round,
      batch.map(({ id }) => id),
      refusedIds,
    );
  }
  return refusedIds;
};
