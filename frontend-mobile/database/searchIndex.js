import { SOUP_TYPES } from "@ramen-log/domain/records/fields";
import { FOLDING_VERSION, foldText, nameKey } from "@ramen-log/domain/text/fold";
import { respell } from "@ramen-log/domain/text/terms";
import { LOOKALIKES, VOCABULARY } from "@ramen-log/domain/text/vocabulary";
import memoize from "lodash/memoize";

import { selectJsonRows } from "@/database/jsonRows";

// A trigram index cannot find a word of one or two characters, so a separator stands on both
// sides of each character. 味噌 is indexed as T味T噌T, whose trigrams are its characters, T味T and
// T噌T, and its pair, 味T噌. Folded text has no capitals to confuse with a separator.
// Shop names have their own separator, so hits in them are read without touching the others.
const IN_SHOP = "S";
const IN_DETAILS = "T";

const RULES = JSON.stringify([FOLDING_VERSION, VOCABULARY, LOOKALIKES, SOUP_TYPES]);
const REBUILD_BATCH = 1000;
// A bowl fills a page or two of the index, and is merged again each time that the journal doubles.
const MERGED_PAGES_PER_BOWL = 32;
const MERGED_PAGES_PER_STEP = 500;

const separated = (text, separator) =>
  text && `${separator}${Array.from(text).join(separator)}${separator}`;

// No needle holds white space, so none can match across two fields.
const joinFields = (fields, separator) => separated(fields.filter(Boolean).join("\n"), separator);

// The stretches between spaces that read differently with terms in their usual spelling.
const respelledStretches = (folded) => {
  const respelled = respell(folded);
  return respelled === folded ? [] : respelled.split(/\s/).filter((run) => !folded.includes(run));
};

// A soup type is one trigram, and a query works out which soups its word is part of.
const soupMark = (soupType) => `U${SOUP_TYPES.indexOf(soupType)}U`;

// The respelled soup type is its Japanese name, which is on screen and so counts as plain text.
const soupText = memoize((soupType) => `${soupType}\n${respell(soupType)}`);

// The bowls' row ids are negated: FTS5 reads fastest in rising order, and that is then newest first.
const indexRow = ({ rowId, shopName, soupType, soupTags, memo }) => {
  const shop = foldText(shopName);
  const details = [...soupTags, memo].map(foldText);
  return [
    -rowId,
    separated(shop, IN_SHOP) + soupMark(soupType) + joinFields(details, IN_DETAILS),
    joinFields(respelledStretches(shop), IN_SHOP) +
      joinFields(details.flatMap(respelledStretches), IN_DETAILS),
  ];
};

const quoted = (text) => `"${text.replaceAll('"', '""')}"`;

// Single characters have the longest lists in the index, so longer text is sought by its pairs.
// Pairs that lie as close together as they can must spell the text, unless a character repeats.
const matchText = (text, separator) => {
  const characters = Array.from(text);
  if (characters.length === 1) return quoted(separated(text, separator));
  if (characters.length === 2 || new Set(characters).size < characters.length) {
    return quoted(characters.join(separator));
  }
  const pairs = characters.slice(1).map((next, at) => quoted(characters[at] + separator + next));
  return `NEAR(${pairs.join(" ")}, ${2 * pairs.length - 3})`;
};

const matchNeedles = (needles, separator) =>
  needles.map(
    ({ text, isRespelled }) => (isRespelled ? "" : "folded:") + matchText(text, separator),
  );

const anyOf = (expressions) => `(${expressions.join(" OR ")})`;

// FTS5 expressions for the rows that hold one of a word's needles.
export const matchInShop = ({ needles }) => anyOf(matchNeedles(needles, IN_SHOP));

export const matchInDetails = ({ needles }) => {
  const soups = SOUP_TYPES.filter((soup) =>
    needles.some(({ text }) => soupText(soup).includes(text)),
  );
  return anyOf([...matchNeedles(needles, IN_DETAILS), ...soups.map(soupMark)]);
};

const insertRows = async (tx, rows) => {
  if (rows.length === 0) return;
  // FTS5 writes a new segment each time that a row id falls.
  await tx.query(`INSERT INTO bowl_text (rowid, folded, respelled) ${selectJsonRows(3)}`, [
    JSON.stringify(rows.sort(([a], [b]) => a - b)),
  ]);
};

// Each write leaves a segment, and a search looks in every segment for every pair that it seeks.
const mergeSegments = (tx, pages) =>
  tx.query(`INSERT INTO bowl_text (bowl_text, rank) VALUES ('merge', ${pages})`);

export const addToIndex = async (tx, bowls) => {
  const rows = bowls.map(indexRow);
  if (tx.rowsToIndex) {
    tx.rowsToIndex.push(...rows);
  } else if (rows.length > 0) {
    await insertRows(tx, rows);
    await mergeSegments(tx, rows.length * MERGED_PAGES_PER_BOWL);
  }
};

// The bowls that `work(tx)` writes, each only once, are indexed at its end as one segment.
// Follow a run of these with mergeIndex.
export const indexingAtEnd = async (tx, work) => {
  const rowsToIndex = [];
  const result = await work({ ...tx, rowsToIndex });
  await insertRows(tx, rowsToIndex);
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

export const removeFromIndex = async (tx, bowls) => {
  if (bowls.length === 0) return;
  await tx.query("DELETE FROM bowl_text WHERE rowid IN (SELECT -value FROM json_each(?))", [
    JSON.stringify(bowls.map(({ rowId }) => rowId)),
  ]);
};

const rebuildBatch = async (tx, before) => {
  const rows = await tx.query(
    `SELECT row_id AS rowId, shop_name AS shopName, soup_type AS soupType, soup_tags AS soupTags, memo,
       deleted_at AS deletedAt
     FROM bowls WHERE row_id < ? ORDER BY row_id DESC LIMIT ${REBUILD_BATCH}`,
    [before],
  );
  await tx.query(
    "UPDATE bowls SET shop_key = value ->> 1 FROM json_each(?) WHERE row_id = value ->> 0",
    [JSON.stringify(rows.map(({ rowId, shopName }) => [rowId, nameKey(shopName)]))],
  );
  await insertRows(
    tx,
    rows
      .filter(({ deletedAt }) => !deletedAt)
      .map((row) => indexRow({ ...row, soupTags: JSON.parse(row.soupTags) })),
  );
  if (rows.length === REBUILD_BATCH) await rebuildBatch(tx, rows[rows.length - 1].rowId);
};

// Remakes the index and the shop keys if they were made under other rules than today's.
export const refreshIndex = async (journal) => {
  const current = await journal.query("SELECT 1 FROM index_rules WHERE rules = ?", [RULES]);
  if (current.length > 0) return;
  await journal.transaction(async (tx) => {
    await tx.query("INSERT INTO bowl_text (bowl_text) VALUES ('delete-all')");
    await rebuildBatch(tx, Number.MAX_SAFE_INTEGER);
    await tx.query("UPDATE index_rules SET rules = ?", [RULES]);
  });
  await mergeIndex(journal);
};
