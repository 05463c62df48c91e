export const DRAFTS_SCHEMA = [
  // A draft has the id of the bowl that it will become, or that it edits.
  // `base` is its content as it began, unless it began with a new photo.
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    origin TEXT NOT NULL,
    content TEXT NOT NULL,
    base TEXT,
    created_at TEXT NOT NULL
  )`,
];
