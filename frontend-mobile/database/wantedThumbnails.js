const asPairs = (bowls) =>
  JSON.stringify(bowls.map(({ eatenAt, photoKey }) => [eatenAt, photoKey]));
const PAIRS = "SELECT value ->> 0, value ->> 1 FROM json_each(?)";

export const wantThumbnails = (tx, bowls) =>
  tx.query(`INSERT OR IGNORE INTO wanted_thumbnails ${PAIRS}`, [asPairs(bowls)]);

// Newest first, as Home shows them.
export const listWantedThumbnails = (db, limit) =>
  db.query(
    `SELECT eaten_at AS eatenAt, photo_key AS photoKey FROM wanted_thumbnails
     ORDER BY eaten_at DESC LIMIT ?`,
    [limit],
  );

export const dropWantedThumbnails = (db, wanted) =>
  db.query(`DELETE FROM wanted_thumbnails WHERE (eaten_at, photo_key) IN (${PAIRS})`, [
    asPairs(wanted),
  ]);
