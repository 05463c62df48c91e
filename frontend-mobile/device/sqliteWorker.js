import "./sqliteWorkerGlobals";

import loadSqlite from "@sqlite.org/sqlite-wasm";
import wasmUrl from "@sqlite.org/sqlite-wasm/sqlite3.wasm";
import { expose } from "comlink";

import { JOURNAL_PRAGMAS } from "@/config/journal";
import { queryOn } from "@/device/sqliteStatements";

const FILES_PER_DATABASE = 3;
const databases = new Map();
const pathOf = (name) => `/${name}.db`;
let pool;

// After a reload, the last page's worker keeps the files for as long as it is still busy.
const holdFiles = () =>
  new Promise((resolve) =>
    navigator.locks.request("journal-files", () => new Promise(() => resolve())),
  );

expose({
  start: async () => {
    const [sqlite] = await Promise.all([loadSqlite({ locateFile: () => wasmUrl }), holdFiles()]);
    pool = await sqlite.installOpfsSAHPoolVfs({ name: "journals" });
  },
  open: async (name) => {
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    const database = new pool.OpfsSAHPoolDb(pathOf(name));
    // This file system offers WAL only under an exclusive lock.
    database.exec(`PRAGMA locking_mode = EXCLUSIVE; ${JOURNAL_PRAGMAS}`);
    databases.set(name, { query: queryOn(database), close: () => database.close() });
  },
  query: (name, sql, params) => databases.get(name).query(sql, params),
  close: (name) => {
    databases.get(name).close();
    databases.delete(name);
  },
  remove: (name) => {
    pool.unlink(pathOf(name));
    pool.unlink(`${pathOf(name)}-wal`);
  },
});
