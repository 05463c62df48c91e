import { SEARCHED_FIELDS } from "@ramen-log/domain/records/fields";

import { columnOf, rowReader } from "@/database/jsonRows";
import { completeIndex } from "@/database/searchRebuild";
import { allOf, anyOf, butNot, waysToMatch } from "@/database/searchTokens";

export const NO_FILTERS = { soupType: null, leastStars: null, favouritesOnly: false, year: null };

const START = { tier: 0, rowId: Number.MAX_SAFE_INTEGER };

const ROW_NAMES = "rowId id stars isFavorite eatenAt eatenOffset photoKey syncState town"
  .split(" ")
  .concat(SEARCHED_FIELDS);

const listReader = (names) => {
  const read = rowReader(["tier", ...names]);
  const columns = names.map((name) => `bowls.${columnOf(name)}`).join();
  return (db, { tier, from }, params) =>
    read(db, `SELECT ${tier} AS tier, ${columns} ${from}`, params);
};

const readWithoutAreas = listReader(ROW_NAMES);
const readWithAreas = listReader([...ROW_NAMES, "areaMarks"]);

// What a row shows of each bowl. A page is {tier, from, withAreas}. The first two are SQL, and
// `from` includes `bowls`. A row needs the bowl's areas only to say which of them a word named.
export const readListRows = (db, page, params) =>
  (page.withAreas ? readWithAreas : readWithoutAreas)(db, page, params);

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
const READ = ["shopReading", "labelReading"];
const GUESSED = [...PLAIN, ...READ];
const ANY_WAY = [...GUESSED, "placeBegun"];

// FTS5 refuses an empty expression, and finds nothing for an empty phrase.
const NOTHING = '""';

const oneWord = (word, ways) => anyOf(ways.map((way) => word[way]));
const someWord = (words, ways) => anyOf(words.map((word) => oneWord(word, ways)));
const everyWord = (words, ways) => allOf(words.map((word) => oneWord(word, ways)));

// FTS5 looks a term up as often as it is named, so a tier repeats as few as it can.
const shopTier = (words) => {
  const named = words.filter(({ shop }) => shop);
  if (named.length === 0) return "";
  return named.length === 1
    ? allOf(words.map((word) => word.shop || oneWord(word, PLAIN)))
    : allOf([someWord(named, ["shop"]), everyWord(words, PLAIN)]);
};

// The bowls in which some word matches in one of these `ways` and in no `surer` one.
const guessTier = (words, ways, surer) => {
  const unsure = words.filter((word) => ways.some((way) => word[way]));
  if (unsure.length === 0) return "";
  const wanted =
    unsure.length === 1
      ? allOf(words.map((word) => oneWord(word, ways) || oneWord(word, surer)))
      : everyWord(words, [...surer, ...ways]);
  return butNot(wanted, everyWord(unsure, surer));
};

// An expression for each tier that can have hits. The first has a word in the shop's name.
const tiersFor = (words) =>
  [
    shopTier(words),
    butNot(everyWord(words, ["details", "place"]), someWord(words, ["shop"])),
    guessTier(words, READ, PLAIN),
    guessTier(words, ["placeBegun"], GUESSED),
  ].filter(Boolean);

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

// Phones bind every number as a float, and FTS5 ignores a row id bound that is not an integer.
const OLDER = " AND bowl_text.rowid > -CAST(? AS INTEGER)";

// Hits come tier by tier, each in the index's order, newest first, and CROSS JOIN keeps that order.
// Their bowls are joined outside the LIMIT, whose subquery would copy every cell.
const readMatches = async (db, words, conditions, after, limit) => {
  await completeIndex(db);
  const selects = [];
  const params = [];
  tiersFor(words.map(waysToMatch)).forEach((expression, tier) => {
    if (tier < after.tier) return;
    const resumes = after !== START && tier === after.tier;
    const from = fromMatches(conditions) + (resumes ? OLDER : "");
    selects.push(`SELECT ${tier} AS tier, -bowl_text.rowid AS hit ${from}`);
    params.push(expression, ...conditions.params);
    if (resumes) params.push(after.rowId);
  });
  if (selects.length === 0) return [];
  const from = `FROM (${selects.join(" UNION ALL ")} LIMIT ${limit}) CROSS JOIN bowls ON row_id = hit`;
  const withAreas = words.some(({ places }) => places.length > 0);
  return readListRows(db, { tier: "tier", from, withAreas }, params);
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
