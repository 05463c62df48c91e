export const SYNC_SCHEMA = [
  // What sending a bowl needs to know. Whether it is unsent is bowls.sync_state alone.
  // made_at: {field: device time} for edits whose stamps are not yet on the server's clock;
  //   empty for a new bowl that has not been edited.
  // made_after: updated_at of the version that those edits changed.
  // photo_key: a photo that was taken here and has not been uploaded.
  `CREATE TABLE outbox (
    id TEXT NOT NULL UNIQUE,
    made_at TEXT,
    made_after TEXT,
    photo_key TEXT,
    tries INTEGER NOT NULL DEFAULT 0
  )`,
  // Kept for good, so that a server restored from a backup learns of them again.
  `CREATE TABLE deleted_bowls (
    id TEXT PRIMARY KEY,
    deleted_at TEXT NOT NULL,
    is_sent INTEGER NOT NULL
  ) WITHOUT ROWID`,
  "CREATE INDEX deleted_bowls_unsent ON deleted_bowls (id) WHERE NOT is_sent",
  `CREATE TABLE wanted_thumbnails (
    eaten_at TEXT NOT NULL,
    photo_key TEXT NOT NULL,
    PRIMARY KEY (eaten_at, photo_key)
  ) WITHOUT ROWID`,
  "CREATE TABLE pull_cursor (cursor TEXT)",
  "INSERT INTO pull_cursor VALUES (NULL)",
  "CREATE TABLE saved_replies (key TEXT PRIMARY KEY, value TEXT NOT NULL)",
];
