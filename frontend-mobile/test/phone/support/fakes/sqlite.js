export const openDatabases = new Set();

let sqliteLoaded;
const loadSqlite = () => (sqliteLoaded ??= host.loadSqlite());

// The phones' SQLite version. Files last as long as the test file, and numbers bind as floats.
export const openDatabaseAsync = async (name) => {
  const { oo1, capi } = await loadSqlite();
  const database = new oo1.DB(`/${name}`);
  openDatabases.add(database);
  return {
    execAsync: async (sql) => void database.exec(sql),
    closeAsync: async () => {
      database.close();
      openDatabases.delete(database);
    },
    getAllAsync: async (sql, params) => {
      const statement = database.prepare(sql);
      try {
        params.forEach((value, index) =>
          typeof value === "number"
            ? capi.sqlite3_bind_double(statement, index + 1, value)
            : statement.bind(index + 1, value),
        );
        const rows = [];
        while (statement.step()) rows.push(statement.get({}));
        return rows;
      } finally {
        statement.finalize();
      }
    },
  };
};

export const deleteDatabaseAsync = async (name) => {
  const { oo1, capi } = await loadSqlite();
  const database = new oo1.DB(`/${name}`);
  capi.sqlite3_db_config(database, capi.SQLITE_DBCONFIG_RESET_DATABASE, 1, 0);
  database.exec("VACUUM").close();
};

export const putDatabaseFile = async (name, bytes) =>
  (await loadSqlite()).capi.sqlite3_js_posix_create_file(`/${name}`, bytes);
