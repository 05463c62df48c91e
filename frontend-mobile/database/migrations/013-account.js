export const ACCOUNT_SCHEMA = [
  // What this device has seen end, and repeats to a restored server.
  // kind: "friendship", whose id is the other user's, or "session". ended_at: by the server's clock.
  `CREATE TABLE endings (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    ended_at TEXT NOT NULL
  ) WITHOUT ROWID`,
];
