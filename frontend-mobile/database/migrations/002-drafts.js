export const DRAFTS_SCHEMA = [
  // A draft has the id of the bowl that it will become, or that it edits.
  // For an edit, `base` is the content as it was, so that only real changes are saved.
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    origin TEXT NOT NULL,
    content TEXT NOT NULL,
    base TEXT,
    created_at TEXT NOT NULL
  )`,
];
