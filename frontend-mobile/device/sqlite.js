import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

export const openSqlite = async (name) => {
  // FTS5 finalizes its own statements on close, and doing it for it crashes.
  const handle = await openDatabaseAsync(`${name}.db`, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  await handle.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
  return {
    query: (sql, params) => handle.getAllAsync(sql, params),
    close: () => handle.closeAsync(),
  };
};

export const deleteSqlite = (name) => deleteDatabaseAsync(`${name}.db`);
