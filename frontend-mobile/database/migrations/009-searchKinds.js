import { INDEX_SEGMENTS_SCHEMA } from "@/database/migrations/007-indexSegments";

export const SEARCH_KINDS_SCHEMA = [
  "DROP TABLE bowl_text",
  `CREATE VIRTUAL TABLE bowl_text USING fts5(
    folded, loosened, respelled,
    content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
  )`,
  ...INDEX_SEGMENTS_SCHEMA,
  // Each distinct name and area in the index, as JSON.
  "CREATE TABLE search_lexicon (entry TEXT PRIMARY KEY) WITHOUT ROWID",
  // The JSON of {en, ja}, or of null for a bowl with no town. NULL until it has been looked up.
  "ALTER TABLE bowls ADD COLUMN town TEXT",
  // The index's marks for the areas that the bowl lies in. NULL until the bowl is in the index.
  "ALTER TABLE bowls ADD COLUMN area_marks TEXT",
  "CREATE INDEX bowls_to_index ON bowls (area_marks) WHERE town IS NULL AND deleted_at IS NULL",
];
