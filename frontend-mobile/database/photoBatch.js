import { readRows } from "@/database/jsonRows";

// Imported bowls that have no photo, newest first. Only the importing device has their rows, so
// another one knows them by their time: a row with no time of day is dated at noon exactly.
export const listBowlsAwaitingPhotos = (db) =>
  readRows(
    db,
    ["id", "shopName", "eatenAt", "eatenOffset", "localDay", "photoName", "hasTime"],
    `SELECT * FROM bowls LEFT JOIN imported_bowls ON bowl_id = bowls.id
     WHERE photo_key IS NULL AND deleted_at IS NULL AND (bowl_id IS NOT NULL
       OR strftime('%H:%M:%f', eaten_at, eaten_offset || ' minutes') = '12:00:00.000')
     ORDER BY row_id DESC`,
  );

export const readPhotosLeft = async (db) =>
  (await db.query("SELECT photos_left AS count FROM photo_batch"))[0]?.count ?? 0;

export const writePhotosLeft = (db, count) =>
  db.query("INSERT OR REPLACE INTO photo_batch VALUES (1, ?)", [count]);
