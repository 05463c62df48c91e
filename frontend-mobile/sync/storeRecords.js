import chunk from "lodash/chunk";
import partition from "lodash/partition";

import { indexingAtEnd } from "@/database/searchWrites";
import { applyDeletions, applyRecords } from "@/database/serverVersions";

// A save or a search waits for at most one step of this size, and a commit.
const RECORDS_PER_STEP = 500;

export const storeRecords = async ({ journal, photos, readClock }, records, { isReceipt }) => {
  const freedKeys = [];
  const takeStep = async (tx, apply, step) =>
    freedKeys.push(...(await apply(tx, step, { clock: readClock(), isReceipt })));

  // Deletions come first, because one can move a bowl to the id of a record that follows.
  const [markers, live] = partition(records, "deletedAt");
  for (const step of chunk(markers, RECORDS_PER_STEP)) {
    await journal.transaction((tx) => takeStep(tx, applyDeletions, step));
  }

  const steps = chunk(live, RECORDS_PER_STEP);
  const takeSteps = async (tx) => {
    do await takeStep(tx, applyRecords, steps.shift());
    while (steps.length > 0 && !journal.isAwaited());
  };
  while (steps.length > 0) await journal.transaction((tx) => indexingAtEnd(tx, takeSteps));
  if (freedKeys.length > 0) await photos.release(freedKeys);
};
