import { createLexicon, loadReadings } from "@ramen-log/domain/search/lexicon";
import { parseCorrectedQuery } from "@ramen-log/domain/search/slips";
import { wordsOf } from "@ramen-log/domain/text/query";
import partition from "lodash/partition";

import { findsAnyBowl } from "@/database/search";
import { LEXICON_GREW } from "@/database/searchWrites";
import { completeIndex } from "@/database/searchRebuild";

// For each journal, its lexicon as last read. It is dropped when a write adds to it.
const lexicons = new WeakMap();

const readLexicon = async (journal) => {
  const readings = await loadReadings();
  if (lexicons.get(journal)?.hasReadings === Boolean(readings)) return lexicons.get(journal);
  if (!lexicons.has(journal)) {
    lexicons.set(journal, null);
    journal.subscribe((topic) => topic === LEXICON_GREW && lexicons.set(journal, null));
  }
  const [{ entries }] = await journal.query(
    "SELECT group_concat(entry) AS entries FROM search_lexicon",
  );
  const [names, areas] = partition(JSON.parse(`[${entries ?? ""}]`), Array.isArray);
  const namesIn = (wanted) =>
    names
      .filter((cells) => cells[0] === wanted)
      .map((cells) => ({ folded: cells[1], loosened: cells[2], respelled: cells[3] }));
  const lexicon = createLexicon({
    shops: namesIn("shop"),
    labels: namesIn("label"),
    areas,
    readings,
  });
  lexicons.set(journal, lexicon);
  return lexicon;
};

// Loads all that a search needs. Called early, it takes that work off the first keystroke.
export const prepareSearch = async (journal) => {
  await Promise.all([completeIndex(journal), loadReadings()]);
  return readLexicon(journal);
};

// A query's words, with the readings, places and corrections that this journal gives them.
// It reads the journal, so it cannot be called inside a transaction.
export const findWords = async (journal, query) => {
  if (wordsOf(query).length === 0) return [];
  const lexicon = await prepareSearch(journal);
  return parseCorrectedQuery(query, { lexicon }, (word) => findsAnyBowl(journal, word));
};

// False while a table that search needs cannot be fetched, so that hits may be missing.
export const hasEveryTable = async (journal) =>
  Boolean((await loadReadings()) && (await completeIndex(journal)));
