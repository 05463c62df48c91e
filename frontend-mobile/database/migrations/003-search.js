export const SEARCH_SCHEMA = [
  // database/searchTokens.js says what the rows hold. The text itself stays in `bowls`.
  `CREATE VIRTUAL TABLE bowl_text USING fts5(
    folded, respelled,
    content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
  )`,
  // A phrase skips through its common characters a page at a time, so small pages skip closer.
  "INSERT INTO bowl_text (bowl_text, rank) VALUES ('pgsz', 450)",
  // One row: the folding rules and vocabulary that bowl_text and bowls.shop_key were made with.
  "CREATE TABLE index_rules (rules TEXT NOT NULL)",
  "INSERT INTO index_rules VALUES ('')",
  `CREATE TABLE recent_searches (
    turn INTEGER PRIMARY KEY AUTOINCREMENT,
    folded TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL
  )`,
];
