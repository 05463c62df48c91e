import "./sqliteWorkerGlobals";

import loadSqlite from "@sqlite.org/sqlite-wasm";
import wasmUrl from "@sqlite.org/sqlite-wasm/sqlite3.wasm";

import { JOURNAL_PRAGMAS } from "@/config/journal";

const FILES_PER_DATABASE = 3;
const databases = new Map();
const pathOf = (name) => `/${name}.db`;

// After a reload, the last page's worker keeps the files for as long as it is still busy.
const filesFree = new Promise((resolve) =>
  navigator.locks.request("journal-files", () => new Promise(() => resolve())),
);

const poolReady = Promise.all([loadSqlite({ locateFile: () => wasmUrl }), filesFree]).then(
  ([sqlite]) => sqlite.installOpfsSAHPoolVfs({ name: "journals" }),
);

const ACTIONS = {
  open: async (pool, { name }) => {
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    const database = new pool.OpfsSAHPoolDb(pathOf(name));
    // This file system offers WAL only under an exclusive lock.
    database.exec(`PRAGMA locking_mode = EXCLUSIVE; ${JOURNAL_PRAGMAS}`);
    databases.set(name, database);
  },
  query: (_pool, { name, sql, params }) =>
    databases.get(name).selectObjects(sql, params.length > 0 ? params : undefined),
  close: (_pool, { name }) => {
    databases.get(name).close();
    databases.delete(name);
  },
  remove: (pool, { name }) => {
    pool.unlink(pathOf(name));
    pool.unlink(`${pathOf(name)}-wal`);
  },
};

self.onmessage = async ({ data }) => {
  try {
    self.postMessage({ id: data.id, result: await ACTIONS[data.action](await poolReady, data) });
  } catch (error) {
    self.postMessage({ id: data.id, error: error.message });
  }
};
