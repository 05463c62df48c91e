import { pullRecordsApi } from "@/api/records";
import { markEverythingUnsent } from "@/database/outbox";
import { readPullCursor } from "@/database/pullCursor";
import { storeRecords } from "@/sync/storeRecords";

// Stores pages until there are no more or `shouldPause()`. Resolves to whether work is left.
export const pullRecords = async (round, shouldPause) => {
  const { journal, client, onPage } = round;
  let cursor = await readPullCursor(journal);
  let nextPage = pullRecordsApi(client, cursor);
  for (;;) {
    const page = await nextPage;
    const goesOn = page.more && !page.reset && !shouldPause();
    // The next page travels while this one is stored. Its failure is met at the next await.
    if (goesOn) (nextPage = pullRecordsApi(client, page.cursor)).catch(() => {});

    // The server was restored from a backup, and may have forgotten any of our bowls.
    if (page.reset) await journal.transaction(markEverythingUnsent);
    await storeRecords(round, {
      records: page.records,
      cursors: { before: cursor, after: page.cursor },
    });
    cursor = page.cursor;
    onPage(page);
    if (!goesOn) return Boolean(page.more || page.reset);
  }
};
