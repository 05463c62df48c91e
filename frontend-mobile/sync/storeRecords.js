import chunk from "lodash/chunk";

import { indexingAtEnd } from "@/database/searchIndex";
import { applyServerVersions } from "@/database/serverVersions";

// A save or a search waits for at most one step of this size, and a commit.
const RECORDS_PER_STEP = 200;

export const storeRecords = async ({ journal, photos, serverClock }, records, { isReceipt }) => {
  const steps = chunk(records, RECORDS_PER_STEP);

  const takeSteps = async (tx) => {
    const freedKeys = [];
    do {
      freedKeys.push(...(await applyServerVersions(tx, steps.shift(), { serverClock, isReceipt })));
    } while (steps.length > 0 && !journal.isAwaited());
    return freedKeys;
  };

  while (steps.length > 0) {
    const freedKeys = await journal.transaction((tx) => indexingAtEnd(tx, takeSteps));
    if (freedKeys.length > 0) await photos.release(freedKeys);
  }
};
