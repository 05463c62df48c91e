import { hasPosition } from "@ramen-log/domain/geo/distance";

import { pullRecordsApi } from "@/api/records";
import { prepareTowns } from "@/database/searchTowns";
import {
  forgetCursorsAhead,
  listCursorsAhead,
  readSyncState,
  savePullCursor,
  startOver,
} from "@/database/syncState";
import { storeRecords } from "@/sync/storeRecords";

// A short first page shows bowls soon. Long ones save commits, and segments of the index.
const PAGE_SIZES = { first: 500, later: 2500 };

const pullPages = async (round, shouldPause) => {
  const { journal, client, onPage } = round;
  let nextPage = pullRecordsApi(client, (await readSyncState(journal)).cursor, PAGE_SIZES.first);
  for (;;) {
    const page = await nextPage;
    const goesOn = page.more && !page.reset && !shouldPause();
    // The next page travels while this one is stored. Its failure is met at the next await.
    if (goesOn) (nextPage = pullRecordsApi(client, page.cursor, PAGE_SIZES.later)).catch(() => {});

    if (page.reset) await journal.transaction(startOver);
    if (page.records.some(hasPosition)) await prepareTowns();
    await storeRecords(round, page.records, { isReceipt: false });
    await savePullCursor(journal, page.cursor);
    onPage(page);
    if (!goesOn) return page;
  }
};

// A restore can undo a write that the pull had not reached, and leave the pull's own cursor good.
const hasLostWrites = async ({ client }, cursors) => {
  for (const cursor of cursors) if ((await pullRecordsApi(client, cursor, 1)).reset) return true;
  return false;
};

// Stores pages until there are no more or `shouldPause()`. Gives whether it `isDone`, and the
// `fields` that the server stores.
export const pullRecords = async (round, shouldPause) => {
  const { journal } = round;
  const { more, fields } = await pullPages(round, shouldPause);
  if (await hasLostWrites(round, await listCursorsAhead(journal))) {
    await journal.transaction(startOver);
    return { isDone: false, fields };
  }
  if (!more) await forgetCursorsAhead(journal);
  return { isDone: !more, fields };
};
