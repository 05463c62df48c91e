import { setTimeout as pause } from "node:timers/promises";
import { CamelCasePlugin, Kysely, PostgresDialect, SqliteDialect, sql } from "kysely";
import { OperatorError } from "../errors/errors.js";
import { logFailure } from "../utils/log.js";
import { isSqlite, migrate } from "./migrate.js";

const WAIT_MS = 10_000;
const HEALTH_WAIT_MS = 5000;
const REUSED_STATEMENTS = 50;

// Kysely prepares each statement anew, and a sync repeats one with thousands of parameters.
// A pragma is never reused, since some act while they are being prepared.
const reusingStatements = (database) => {
  const statements = new Map();
  const prepare = (text) => {
    if (!/^(select|insert|update) /.test(text)) return database.prepare(text);
    if (statements.size > REUSED_STATEMENTS) statements.clear();
    if (!statements.has(text)) statements.set(text, database.prepare(text));
    return statements.get(text);
  };
  return { prepare, close: () => database.close() };
};

const sqliteDialect = async (file) => {
  const { default: Sqlite } = await import("better-sqlite3");
  const database = new Sqlite(file, { timeout: WAIT_MS });
  // This applies only to a new file, and makes a large batch cheaper.
  database.pragma("page_size = 16384");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // Otherwise a deleted memo would stay readable in the file's free pages.
  database.pragma("secure_delete = ON");
  // A batch's statement journal would otherwise spill into a temporary file.
  database.pragma("temp_store = MEMORY");
  return new SqliteDialect({ database: reusingStatements(database) });
};

// SQLite does not wait for the lock that this takes, so processes that start together must.
const switchToWal = (db, deadline = Date.now() + WAIT_MS) =>
  sql`pragma journal_mode = WAL`.execute(db).catch(async (error) => {
    if (error.code !== "SQLITE_BUSY" || Date.now() > deadline) throw error;
    await pause(10);
    return switchToWal(db, deadline);
  });

// SQLite's log keeps old pages, deleted memos included, until it is cut. Waiting for a reader such
// as a backup would hold up every request, so then the log is left for the next time.
export const cutLog = async (db) => {
  if (!isSqlite(db)) return;
  await db.connection().execute(async (connection) => {
    const pragma = (text) => sql.raw(`pragma ${text}`).execute(connection);
    await pragma("busy_timeout = 0");
    await pragma("wal_checkpoint(TRUNCATE)").finally(() => pragma(`busy_timeout = ${WAIT_MS}`));
  });
};

// PostgreSQL would otherwise keep the locks of a frozen process, and let others wait, for ever.
export const limitLockTime = async (transaction) => {
  if (isSqlite(transaction)) return;
  await sql`select set_config('idle_in_transaction_session_timeout', '5s', true),
    set_config('lock_timeout', '10s', true)`.execute(transaction);
};

export const isAnswering = (db) =>
  Promise.race([
    sql`select id from identity`.execute(db).then(Boolean, () => false),
    pause(HEALTH_WAIT_MS, false, { ref: false }),
  ]);

const postgresDialect = async (connectionString) => {
  const { default: pg } = await import("pg");
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: WAIT_MS });
  // With no listeners, a dropped connection would end the process. The pool opens a new one.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (error) => logFailure("A database connection", error)),
  );
  return new PostgresDialect({ pool });
};

// Gives a migrated Kysely: PostgreSQL when there is a `databaseUrl`, and SQLite otherwise.
export const openDatabase = async ({ databaseUrl, sqliteFile }) => {
  let db;
  try {
    const dialect = await (databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqliteFile));
    db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
    await migrate(db);
    if (!databaseUrl) await switchToWal(db);
    return db;
  } catch (error) {
    await db?.destroy();
    const name = databaseUrl ? "the database at DATABASE_URL" : sqliteFile;
    throw new OperatorError(`Cannot open ${name}: ${error.message || error.code}`);
  }
};
