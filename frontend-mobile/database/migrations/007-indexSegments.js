const setting = (name, value) =>
  `INSERT INTO bowl_text (bowl_text, rank) VALUES ('${name}', ${value})`;

export const INDEX_SEGMENTS_SCHEMA = [
  // Smaller pages let a search skip closer, and larger ones are cheaper to write.
  setting("pgsz", 1000),
  // Enough for a pulled page of bowls to make one segment.
  setting("hashsize", 8 * 2 ** 20),
  // database/searchWrites.js merges any two segments of a size. FTS5 steps in only in a long pull.
  setting("usermerge", 2),
  setting("automerge", 16),
  setting("crisismerge", 32),
];
