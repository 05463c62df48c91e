import chunk from "lodash/chunk";

import { applyServerVersions } from "@/database/serverVersions";

// A save or a search waits for at most one transaction of this size.
const RECORDS_PER_TRANSACTION = 200;

export const storeRecords = async ({ journal, photos, serverClock }, records, { isReceipt }) => {
  for (const part of chunk(records, RECORDS_PER_TRANSACTION)) {
    const freedKeys = await journal.transaction((tx) =>
      applyServerVersions(tx, part, { serverClock, isReceipt }),
    );
    if (freedKeys.length > 0) await photos.release(freedKeys);
  }
};
