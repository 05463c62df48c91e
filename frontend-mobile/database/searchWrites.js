import { nameForms, proseForms, TEXT_FIELDS } from "@ramen-log/domain/search/textForms";
import memoize from "lodash/memoize";

import { selectJsonRows } from "@/database/jsonRows";
import { columnsOf, marksOf } from "@/database/searchTokens";

// Announced when search_lexicon has a new entry.
export const LEXICON_GREW = "lexiconGrew";

// A bowl fills a page or two of the index, and is merged again each time that the journal doubles.
const MERGED_PAGES_PER_BOWL = 32;
const MERGED_PAGES_PER_STEP = 500;

// Collects what one write adds to the index. A name is worked out once, however many bowls have it.
const createBatch = () => {
  const rows = [];
  const entries = new Set();

  const nameColumns = (scope) =>
    memoize((name) => {
      const forms = nameForms(name);
      entries.add(JSON.stringify([scope, forms.folded, forms.loosened, forms.respelled]));
      return columnsOf(forms, scope);
    });
  const columnsIn = {
    shop: nameColumns("shop"),
    label: nameColumns("label"),
    prose: (text) => columnsOf(proseForms(text), "prose"),
  };

  // Row ids are negated: FTS5 reads fastest in rising order, and that is then newest first.
  const add = (bowl) => {
    const row = [-bowl.rowId, marksOf(bowl), "", ""];
    for (const { field, scope } of TEXT_FIELDS) {
      for (const text of Array.isArray(bowl[field]) ? bowl[field] : [bowl[field]]) {
        if (text) columnsIn[scope](text).forEach((column, at) => (row[at + 1] += column));
      }
    }
    for (const entry of bowl.areaEntries) entries.add(entry);
    rows.push(row);
  };

  const write = async (tx) => {
    if (rows.length === 0) return;
    // FTS5 writes a new segment each time that a row id falls.
    await tx.query(
      `INSERT INTO bowl_text (rowid, folded, loosened, respelled) ${selectJsonRows(4)}`,
      [JSON.stringify(rows.sort(([a], [b]) => a - b))],
    );
    await tx.query("INSERT OR IGNORE INTO search_lexicon SELECT value FROM json_each(?)", [
      JSON.stringify([...entries]),
    ]);
    const [{ added }] = await tx.query("SELECT changes() AS added");
    if (added > 0) tx.announce(LEXICON_GREW);
  };

  return { add, write };
};

// Each write leaves a segment, and a search looks in every segment for every pair that it seeks.
const mergeSegments = (tx, pages) =>
  tx.query(`INSERT INTO bowl_text (bowl_text, rank) VALUES ('merge', ${pages})`);

// Each bowl has its rowId, its localDay and what findTowns gave for it.
export const addToIndex = async (tx, bowls) => {
  const batch = tx.indexBatch ?? createBatch();
  bowls.forEach(batch.add);
  if (tx.indexBatch || bowls.length === 0) return;
  await batch.write(tx);
  await mergeSegments(tx, bowls.length * MERGED_PAGES_PER_BOWL);
};

export const removeFromIndex = async (tx, bowls) => {
  if (bowls.length === 0) return;
  await tx.query("DELETE FROM bowl_text WHERE rowid IN (SELECT -value FROM json_each(?))", [
    JSON.stringify(bowls.map(({ rowId }) => rowId)),
  ]);
};

// The bowls that `work(tx)` writes, each only once, are indexed at its end as one segment.
// Follow a run of these with mergeIndex.
export const indexingAtEnd = async (tx, work) => {
  const indexBatch = createBatch();
  const result = await work({ ...tx, indexBatch });
  await indexBatch.write(tx);
  return result;
};

const countChanges = async (tx) => (await tx.query("SELECT total_changes() AS count"))[0].count;

// Merges until nothing is left to merge or `shouldPause()`, and commits whenever another call waits.
export const mergeIndex = async (journal, shouldPause = () => false) => {
  let isDone = false;
  const takeSteps = async (tx) => {
    do {
      const before = await countChanges(tx);
      await mergeSegments(tx, MERGED_PAGES_PER_STEP);
      // The command itself counts as one change.
      isDone = (await countChanges(tx)) - before < 2 || shouldPause();
    } while (!isDone && !journal.isAwaited());
  };
  while (!isDone) await journal.transaction(takeSteps);
};
