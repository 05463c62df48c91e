import loadSqlite from "@sqlite.org/sqlite-wasm";

import { selectBowls } from "@/database/bowlRows";
import { openJournal } from "@/database/journal";

const sqlite = await loadSqlite();

// The same SQLite version as on the phones and in the browser.
export const openMemoryDriver = () => {
  const database = new sqlite.oo1.DB(":memory:");
  return {
    query: async (sql, params) => database.selectObjects(sql, params.length ? params : undefined),
    close: async () => database.close(),
  };
};

export const openMemoryJournal = () => openJournal(openMemoryDriver());

// Every bowl, whole and newest first.
export const listBowls = (db) => selectBowls(db, "WHERE deleted_at IS NULL ORDER BY position DESC");
