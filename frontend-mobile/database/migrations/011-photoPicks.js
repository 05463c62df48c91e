export const PHOTO_PICKS_SCHEMA = [
  // The original's EXIF orientation, for the decoders that do not apply it.
  "ALTER TABLE photo_recipes ADD COLUMN orientation INTEGER",
  // One row while a batch of picked photos is being added. At a start, it tells of one cut off.
  "CREATE TABLE photo_batch (id INTEGER PRIMARY KEY CHECK (id = 1), photos_left INTEGER NOT NULL)",
];
