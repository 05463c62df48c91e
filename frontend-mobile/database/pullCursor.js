export const readPullCursor = async (db) =>
  (await db.query("SELECT cursor FROM pull_cursor"))[0].cursor;

export const savePullCursor = (tx, cursor) =>
  tx.query("UPDATE pull_cursor SET cursor = ?1 WHERE cursor IS NOT ?1", [cursor]);
