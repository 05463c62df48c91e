import chunk from "lodash/chunk";

import { movePullCursor } from "@/database/pullCursor";
import { applyServerVersions } from "@/database/serverVersions";

// A save or a search waits for at most one transaction of this size.
const RECORDS_PER_TRANSACTION = 200;

// `records` are all the changes from `cursors.before` to `cursors.after`.
export const storeRecords = async (
  { journal, photos, serverClock },
  { records, cursors, isReceipt },
) => {
  const parts = chunk(records, RECORDS_PER_TRANSACTION);
  if (parts.length === 0 && cursors.before !== cursors.after)
    await movePullCursor(journal, cursors);
  for (const part of parts) {
    const freedKeys = await journal.transaction(async (tx) => {
      if (part === parts.at(-1)) await movePullCursor(tx, cursors);
      return applyServerVersions(tx, part, { serverClock, isReceipt });
    });
    if (freedKeys.length > 0) await photos.release(freedKeys);
  }
};
