export const readPullCursor = async (db) =>
  (await db.query("SELECT cursor FROM pull_cursor"))[0].cursor;

// Moves it only from `before`: otherwise there are changes in between that are still to be pulled.
export const movePullCursor = (tx, { before, after }) =>
  tx.query("UPDATE pull_cursor SET cursor = ? WHERE cursor IS ?", [after, before]);
