// Every commit is flushed. The page size applies only to a new file, and makes a long pull cheaper.
export const JOURNAL_PRAGMAS = `PRAGMA page_size = 16384; PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; PRAGMA temp_store = MEMORY`;
