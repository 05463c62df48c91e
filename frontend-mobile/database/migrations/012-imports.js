export const IMPORTS_SCHEMA = [
  "CREATE TABLE imports (id INTEGER PRIMARY KEY, file_name TEXT NOT NULL)",
  // The bowls that each import added on this device. A row stays when its bowl is deleted.
  // photo_name: the photo cell of the bowl's row, as written.
  // has_time: whether the row gave a time of day. If not, the bowl is dated at noon.
  `CREATE TABLE imported_bowls (
    bowl_id TEXT PRIMARY KEY,
    import_id INTEGER NOT NULL,
    photo_name TEXT,
    has_time INTEGER NOT NULL
  ) WITHOUT ROWID`,
  "CREATE INDEX imported_bowls_by_import ON imported_bowls (import_id)",
];
