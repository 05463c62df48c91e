import { pullRecordsApi } from "@/api/records";
import { markEverythingUnsent } from "@/database/outbox";
import { readPullCursor, savePullCursor } from "@/database/pullCursor";
import { storeRecords } from "@/sync/storeRecords";

// `ownWrites` maps the cursor before each upload to the one after it. Where they join up with
// this device's cursor, nobody else wrote in between, and the receipts have brought it all.
export const skipOwnWrites = async (journal, ownWrites) => {
  let cursor = await readPullCursor(journal);
  while (ownWrites.has(cursor)) cursor = ownWrites.get(cursor);
  await savePullCursor(journal, cursor);
};

// Stores pages until there are no more or `shouldPause()`. Resolves to whether work is left.
export const pullRecords = async (round, shouldPause) => {
  const { journal, client, onPage } = round;
  let nextPage = pullRecordsApi(client, await readPullCursor(journal));
  for (;;) {
    const page = await nextPage;
    const goesOn = page.more && !page.reset && !shouldPause();
    // The next page travels while this one is stored. Its failure is met at the next await.
    if (goesOn) (nextPage = pullRecordsApi(client, page.cursor)).catch(() => {});

    // The server was restored from a backup, and may have forgotten any of our bowls.
    if (page.reset) await journal.transaction(markEverythingUnsent);
    await storeRecords(round, page.records, { isReceipt: false });
    await savePullCursor(journal, page.cursor);
    onPage(page);
    if (!goesOn) return Boolean(page.more || page.reset);
  }
};
