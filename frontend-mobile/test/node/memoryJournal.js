import loadSqlite from "@sqlite.org/sqlite-wasm";

import { selectBowls } from "@/database/bowlRows";
import { openJournal } from "@/database/journal";
import { queryOn } from "@/device/sqliteStatements";

const sqlite = await loadSqlite();

// The same SQLite version as on the phones and in the browser.
export const openMemoryDriver = () => {
  const database = new sqlite.oo1.DB(":memory:");
  const query = queryOn(database);
  return {
    query: async (sql, params) => query(sql, params),
    close: async () => database.close(),
  };
};

// For a better-sqlite3 database, which can be a file or a file's bytes.
export const driverFor = (database) => ({
  query: async (sql, params) => {
    const statement = database.prepare(sql);
    // better-sqlite3 takes numbered parameters, such as ?1, by name.
    const bound = /\?\d/.test(sql) ? { ...[null, ...params] } : params;
    if (statement.reader) return statement.all(bound);
    statement.run(bound);
    return [];
  },
  close: async () => database.close(),
});

export const openMemoryJournal = () => openJournal(openMemoryDriver());

// Every bowl, whole and newest first.
export const listBowls = (db) => selectBowls(db, "WHERE deleted_at IS NULL ORDER BY row_id DESC");
