import { SEARCHED_FIELDS, SOUP_TYPES } from "@ramen-log/domain/records/fields";
import { nameKey } from "@ramen-log/domain/text/fold";
import { LOOKALIKES, VOCABULARY } from "@ramen-log/domain/text/vocabulary";
import pLimit from "p-limit";

import { readRows } from "@/database/jsonRows";
import { addToIndex, indexingAtEnd, mergeIndex, removeFromIndex } from "@/database/searchWrites";
import { findTowns, prepareTowns, TOWN_MISSING } from "@/database/searchTowns";
import { TOPICS } from "@/database/topics";

// Raise this whenever a bowl would get another shop key, town or row in the index.
const INDEX_VERSION = 5;
const RULES = JSON.stringify([INDEX_VERSION, VOCABULARY, LOOKALIKES, SOUP_TYPES, SEARCHED_FIELDS]);

// A save waits for at most one step, and a commit.
const BOWLS_PER_STEP = 200;
const STEPS_PER_COMMIT = 5;

const READ_NAMES = ["rowId", "id", "lat", "lng", "localDay", "areaMarks", ...SEARCHED_FIELDS];
const FROM_WAITING = `FROM bowls INDEXED BY bowls_to_index WHERE town IS NULL AND deleted_at IS NULL`;

// For each open journal, {isBehind, queue}.
const states = new WeakMap();

const remakeShopKeys = async (tx) => {
  const shops = await readRows(
    tx,
    ["shopName", "shopKey"],
    "SELECT DISTINCT shop_name, shop_key FROM bowls",
  );
  const changed = shops
    .filter(({ shopName, shopKey }) => nameKey(shopName) !== shopKey)
    .map(({ shopName }) => [shopName, nameKey(shopName)]);
  await tx.query(
    `WITH changed AS MATERIALIZED (SELECT value ->> 0 AS name, value ->> 1 AS key FROM json_each(?))
     UPDATE bowls SET shop_key = key FROM changed WHERE shop_name = name`,
    [JSON.stringify(changed)],
  );
};

const emptyIndex = async (tx) => {
  await tx.query("INSERT INTO bowl_text (bowl_text) VALUES ('delete-all')");
  await tx.query("DELETE FROM search_lexicon");
  await tx.query("UPDATE bowls SET town = NULL, area_marks = NULL WHERE area_marks IS NOT NULL");
  await remakeShopKeys(tx);
  await tx.query("UPDATE index_rules SET rules = ?", [RULES]);
};

// Run when a journal opens. An index made under other rules is emptied, for completeIndex to fill.
export const refreshIndex = async (journal) => {
  const current = await journal.query("SELECT 1 FROM index_rules WHERE rules = ?", [RULES]);
  if (current.length === 0) await journal.transaction(emptyIndex);
  const waiting = await journal.query(`SELECT 1 ${FROM_WAITING} LIMIT 1`);
  const state = { isBehind: waiting.length > 0, queue: pLimit(1) };
  states.set(journal, state);
  journal.subscribe((topic) => topic === TOWN_MISSING && (state.isBehind = true));
};

// Gives the number of bowls that it indexed. Without towns it takes only those not indexed at all.
const indexStep = async (tx, hasTowns) => {
  const bowls = await readRows(
    tx,
    READ_NAMES,
    `SELECT * ${FROM_WAITING} ${hasTowns ? "" : "AND area_marks IS NULL"} LIMIT ${BOWLS_PER_STEP}`,
  );
  const towns = await findTowns(tx, bowls);
  await tx.query(
    `UPDATE bowls SET town = value ->> 1, area_marks = value ->> 2 FROM json_each(?)
     WHERE row_id = value ->> 0`,
    [JSON.stringify(towns.map(({ town, areaMarks }, at) => [bowls[at].rowId, town, areaMarks]))],
  );
  await removeFromIndex(
    tx,
    bowls.filter(({ areaMarks }) => areaMarks !== null),
  );
  await addToIndex(
    tx,
    bowls.map((bowl, at) => ({ ...bowl, ...towns[at] })),
  );
  return bowls.length;
};

const indexWaitingBowls = async (journal, state) => {
  if (!state.isBehind) return;
  const hasTowns = await prepareTowns();
  const takeSteps = async (tx) => {
    let count = 0;
    for (let step = 1; step <= STEPS_PER_COMMIT; step++) {
      count += await indexStep(tx, hasTowns);
      if (count < step * BOWLS_PER_STEP || journal.isAwaited()) break;
    }
    return count;
  };
  let hasIndexed = false;
  while (await journal.transaction((tx) => indexingAtEnd(tx, takeSteps))) hasIndexed = true;
  // Once the table is at hand, no write leaves a bowl waiting.
  state.isBehind = !hasTowns;
  if (!hasIndexed) return;
  await journal.transaction(async (tx) => tx.announce(TOPICS.bowls));
  await mergeIndex(journal);
};

// Resolves once every bowl is in the index, which a search waits for and a save does not.
// Gives false if some bowls still lack their town, because the table could not be fetched.
export const completeIndex = async (journal) => {
  const state = states.get(journal);
  if (state?.isBehind) await state.queue(() => indexWaitingBowls(journal, state));
  return !state?.isBehind;
};

// Completes the index in the background, now and whenever it falls behind. Returns how to stop.
export const keepIndexComplete = (journal, onError) => {
  let isStopped = false;
  // Closing the journal fails the next step, and the next opening goes on from there.
  const complete = () => completeIndex(journal).catch((error) => isStopped || onError(error));
  const unsubscribe = journal.subscribe((topic) => topic === TOWN_MISSING && complete());
  complete();
  return () => {
    isStopped = true;
    unsubscribe();
  };
};
