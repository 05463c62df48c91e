import memoize from "lodash/memoize";

// Gives query(sql, params) for a WebAssembly SQLite database. Each statement is prepared once:
// values are always bound, so there are few, and closing the database finalizes them.
export const queryOn = (database) => {
  const prepare = memoize((sql) => database.prepare(sql));
  return (sql, params) => {
    // A pragma can act while it is being prepared.
    if (!params?.length) return database.selectObjects(sql);
    const statement = prepare(sql).bind(params);
    const rows = [];
    try {
      while (statement.step()) rows.push(statement.get({}));
    } finally {
      statement.reset(true);
    }
    return rows;
  };
};
