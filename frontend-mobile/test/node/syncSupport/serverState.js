// Ways in which a running test server goes back in time. Each resolves to the function that does it.
import { cp, rm } from "node:fs/promises";

import { beginNewEpoch } from "../../../../backend/src/repositories/identityRepository.js";
import { COPIED_TABLES } from "../../../../backend/src/repositories/tableCopy.js";
import { restoreBackup, writeBackup } from "../../../../backend/src/services/backupService.js";
import { scratchFolder } from "../../../../scripts/lib/scratch.js";

const TABLES = ["identity", ...Object.keys(COPIED_TABLES), "writes"];

export const backUp = async ({ context }) => {
  const folder = scratchFolder();
  await writeBackup(context, folder);
  return () => restoreBackup(context, folder, { replace: true });
};

// As with a copy of the disk, every row and file returns, and the server is told nothing.
export const takeSnapshot = async ({ context: { db, photoFolder } }) => {
  const rows = await Promise.all(TABLES.map((table) => db.selectFrom(table).selectAll().execute()));
  const folder = scratchFolder();
  await cp(photoFolder, folder, { recursive: true });
  return async () => {
    for (const [at, table] of TABLES.entries()) {
      await db.deleteFrom(table).execute();
      if (rows[at].length > 0) await db.insertInto(table).values(rows[at]).execute();
    }
    await rm(photoFolder, { recursive: true });
    await cp(folder, photoFolder, { recursive: true });
  };
};

// Call this before anyone signs in. The server will start again with nothing.
export const prepareToLose = async (server) => {
  const empty = await takeSnapshot(server);
  return () => empty().then(() => beginNewEpoch(server.context.db));
};
