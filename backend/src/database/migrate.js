import { Migrator, SqliteAdapter, sql } from "kysely";
import * as accounts from "./migrations/001-accounts.js";
import * as places from "./migrations/002-places.js";
import * as wrongCodes from "./migrations/003-wrong-codes.js";
import * as briefRecords from "./migrations/004-brief-records.js";
import * as fields from "./migrations/005-fields.js";
import * as limits from "./migrations/006-limits.js";
import * as placeLists from "./migrations/007-place-lists.js";

const MIGRATIONS = {
  "001-accounts": accounts,
  "002-places": places,
  "003-wrong-codes": wrongCodes,
  "004-brief-records": briefRecords,
  "005-fields": fields,
  "006-limits": limits,
  "007-place-lists": placeLists,
};

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

const migrateToLatest = async (db) => {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  if (!/previously executed migration .* is missing/.test(error.message)) throw error;
  throw new Error("a newer version of Ramen Tasting Log wrote it. Update to use it");
};

// Kysely locks and wraps migrations on PostgreSQL only. After a failure on SQLite, closing the
// connection rolls them back.
export const migrate = async (db) => {
  if (isSqlite(db)) await sql`begin immediate`.execute(db);
  await migrateToLatest(db);
  if (isSqlite(db)) await sql`commit`.execute(db);
};
