import { SEARCHED_FIELDS } from "@ramen-log/domain/records/fields";

import { columnOf, readRows } from "@/database/jsonRows";
import { completeIndex } from "@/database/searchRebuild";
import { allOf, anyOf, butNot, waysToMatch } from "@/database/searchTokens";

export const NO_FILTERS = { soupType: null, leastStars: null, favouritesOnly: false, year: null };

const START = { tier: 0, rowId: Number.MAX_SAFE_INTEGER };

const ROW_NAMES = "rowId id stars isFavorite eatenAt eatenOffset photoKey syncState town"
  .split(" ")
  .concat(SEARCHED_FIELDS);

// What a row shows of each bowl. `tier` and `from` are SQL, and the latter includes `bowls`.
// A row needs the bowl's areas only to say which of them a word named.
export const readListRows = (db, { tier, from, withAreas }, params) => {
  const names = withAreas ? [...ROW_NAMES, "areaMarks"] : ROW_NAMES;
  const columns = names.map((name) => `bowls.${columnOf(name)}`);
  return readRows(db, ["tier", ...names], `SELECT ${tier} AS tier, ${columns} ${from}`, params);
};

const filterConditions = ({ soupType, leastStars, favouritesOnly, year }) => {
  const conditions = [
    soupType && ["soup_type = ?", soupType],
    leastStars && ["stars >= ?", leastStars],
    favouritesOnly && ["is_favorite = ?", 1],
    year && ["substr(local_day, 1, 4) = ?", year],
  ].filter(Boolean);
  return {
    sql: conditions.map(([sql]) => ` AND ${sql}`).join(""),
    params: conditions.map(([, param]) => param),
  };
};

// The ways of waysToMatch, from the surest. A bowl ranks by the least sure of its words.
const PLAIN = ["shop", "details", "place"];
const GUESSED = [...PLAIN, "shopReading", "labelReading"];
const ANY_WAY = [...GUESSED, "placeBegun"];

// FTS5 refuses an empty expression, and finds nothing for an empty phrase.
const NOTHING = '""';

const someWord = (words, ways) => anyOf(words.flatMap((word) => ways.flatMap((way) => word[way])));
const everyWord = (words, ways) => allOf(words.map((word) => someWord([word], ways)));

// An expression for each tier that can have hits. The first has a word in the shop's name.
const tiersFor = (words) => {
  const inShop = someWord(words, ["shop"]);
  const [plain, guessed, all] = [PLAIN, GUESSED, ANY_WAY].map((ways) => everyWord(words, ways));
  return [
    words.length === 1 ? inShop : allOf([inShop, plain]),
    butNot(everyWord(words, ["details", "place"]), inShop),
    butNot(guessed, plain),
    butNot(all, guessed),
  ].filter(Boolean);
};

const fromMatches = (conditions) =>
  `FROM bowl_text ${conditions.sql && "CROSS JOIN bowls ON row_id = -bowl_text.rowid"}
   WHERE bowl_text MATCH ?${conditions.sql}`;

// An index would cost a sort: the table's own order is already newest first.
const fromBowls = (conditions) =>
  `FROM bowls NOT INDEXED WHERE deleted_at IS NULL${conditions.sql}`;

const fromCriteria = ({ words, filters = NO_FILTERS }) => {
  const conditions = filterConditions(filters);
  if (words.length === 0) return { from: fromBowls(conditions), params: conditions.params };
  const expression = everyWord(words.map(waysToMatch), ANY_WAY) || NOTHING;
  return { from: fromMatches(conditions), params: [expression, ...conditions.params] };
};

// CROSS JOIN keeps its loops in order: tier by tier, and each in the index's order, newest first.
// Phones bind every number as a float, and FTS5 ignores a row id bound that is not an integer.
const readMatches = async (db, words, conditions, after, limit) => {
  await completeIndex(db);
  const from = `FROM json_each(?) AS tiers CROSS JOIN bowl_text CROSS JOIN bowls
    WHERE tiers.key >= ? AND bowl_text MATCH tiers.value AND row_id = -bowl_text.rowid
      AND bowl_text.rowid > -CAST(iif(tiers.key = ?, ?, ${START.rowId}) AS INTEGER)
      ${conditions.sql} LIMIT ${limit}`;
  const tiers = JSON.stringify(tiersFor(words.map(waysToMatch)));
  const params = [tiers, after.tier, after.tier, after.rowId, ...conditions.params];
  const withAreas = words.some(({ places }) => places.length > 0);
  return readListRows(db, { tier: "tiers.key", from, withAreas }, params);
};

const readNewest = (db, conditions, after, limit) => {
  const from = `${fromBowls(conditions)} AND row_id < ? ORDER BY row_id DESC LIMIT ${limit}`;
  return readListRows(db, { tier: 0, from }, [...conditions.params, after.rowId]);
};

// Shop-name hits, other plain hits, then guesses, each newest first. With no `words` every bowl is
// listed. `after` is the last row of the page before.
export const searchBowls = (db, { words, filters = NO_FILTERS }, { after = START, limit }) =>
  words.length > 0
    ? readMatches(db, words, filterConditions(filters), after, limit)
    : readNewest(db, filterConditions(filters), after, limit);

export const countBowls = async (db, criteria) => {
  if (criteria.words.length > 0) await completeIndex(db);
  const { from, params } = fromCriteria(criteria);
  return (await db.query(`SELECT count(*) AS count ${from}`, params))[0].count;
};

export const findsAnyBowl = async (db, word) => {
  const { from, params } = fromCriteria({ words: [word] });
  return (await db.query(`SELECT 1 ${from} LIMIT 1`, params)).length > 0;
};

// {sql, params}: a SELECT of the row_id of every bowl that meets what findCriteria gave.
export const matchingBowls = (criteria) => {
  const { from, params } = fromCriteria(criteria);
  const rowId = criteria.words.length > 0 ? "-bowl_text.rowid" : "row_id";
  return { sql: `SELECT ${rowId} AS row_id ${from}`, params };
};

// The same for the bowls whose shop's name or place matches each word, and its name at least one.
// There is a SELECT for plain hits, then one for guesses, each newest first.
export const bowlsOfMatchingShops = (queryWords) => {
  const words = queryWords.map(waysToMatch);
  const [plain, guessed] = [
    [["shop"], ["place"]],
    [
      ["shop", "shopReading"],
      ["place", "placeBegun"],
    ],
  ].map(([byName, byPlace]) =>
    words.length === 1
      ? someWord(words, byName)
      : allOf([someWord(words, byName), everyWord(words, [...byName, ...byPlace])]),
  );
  return [plain, butNot(guessed, plain)].map((expression) => ({
    sql: "SELECT -rowid AS row_id FROM bowl_text WHERE bowl_text MATCH ? ORDER BY rowid",
    params: [expression || NOTHING],
  }));
};

// The years that have a bowl, newest first, as text. Each costs one step in the index of days.
export const listYears = async (db) => {
  const lastYearBefore = (day) =>
    `(SELECT substr(max(local_day), 1, 4) FROM bowls
      WHERE deleted_at IS NULL AND local_day < ${day})`;
  const rows = await db.query(
    `WITH RECURSIVE years (year) AS (
       SELECT ${lastYearBefore("'9999'")}
       UNION ALL SELECT ${lastYearBefore("year")} FROM years WHERE year IS NOT NULL
     ) SELECT year FROM years WHERE year IS NOT NULL`,
  );
  return rows.map(({ year }) => year);
};
