import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { JOURNAL_PRAGMAS } from "@/config/journal";

export const openSqlite = async (name) => {
  // FTS5 finalizes its own statements on close, and doing it for it crashes.
  const handle = await openDatabaseAsync(`${name}.db`, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  await handle.execAsync(JOURNAL_PRAGMAS);
  return {
    query: (sql, params) => handle.getAllAsync(sql, params),
    close: () => handle.closeAsync(),
  };
};

export const deleteSqlite = (name) => deleteDatabaseAsync(`${name}.db`);
