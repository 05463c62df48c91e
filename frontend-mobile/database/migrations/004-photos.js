export const PHOTOS_SCHEMA = [
  // A row for each photo that was made on this device. Until `is_made`, it is a job still to do.
  // `original` is a file name, and is cleared once the photo is made and its draft has gone.
  `CREATE TABLE photo_recipes (
    key TEXT PRIMARY KEY,
    original TEXT,
    pixels INTEGER,
    fingerprint TEXT,
    turns INTEGER NOT NULL,
    pan REAL NOT NULL,
    filter TEXT NOT NULL,
    is_made INTEGER NOT NULL
  ) WITHOUT ROWID`,
  "CREATE INDEX recipes_by_original ON photo_recipes (original) WHERE original IS NOT NULL",
  "CREATE INDEX recipes_by_fingerprint ON photo_recipes (fingerprint) WHERE fingerprint IS NOT NULL",
  "CREATE INDEX bowls_by_photo ON bowls (photo_key) WHERE photo_key IS NOT NULL",
];
