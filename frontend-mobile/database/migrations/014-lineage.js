export const LINEAGE_SCHEMA = [
  // A record's `replaced`, as JSON; see domain/records/lineage.js.
  "CREATE TABLE lineages (id TEXT PRIMARY KEY, replaced TEXT NOT NULL)",
];
