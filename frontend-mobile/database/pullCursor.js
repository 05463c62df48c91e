export const readPullCursor = async (db) =>
  (await db.query("SELECT cursor FROM pull_cursor"))[0].cursor;

export const savePullCursor = (db, cursor) =>
  db.query("UPDATE pull_cursor SET cursor = ? WHERE cursor IS NOT ?", [cursor, cursor]);
