import { matchInDetails, matchInShop } from "@/database/searchIndex";

export const NO_FILTERS = { soupType: null, leastStars: null, favouritesOnly: false, year: null };

const SHOP_HIT = 0;
const OTHER_HIT = 1;
const START = { tier: SHOP_HIT, rowId: Number.MAX_SAFE_INTEGER };

// `hits` is SQL that gives (tier, row_id) in order. A page crosses to JavaScript as one JSON
// text, which costs far less than a value for each cell. A memo shows only beside a match.
export const readListRows = async (db, hits, params, { withMemo }) => {
  const [{ page }] = await db.query(
    `SELECT json_group_array(json_array(
       tier, row_id, id, shop_name, soup_type, soup_tags, stars, is_favorite, eaten_at,
       eaten_offset, photo_key, sync_state, ${withMemo ? "memo" : "''"}
     )) AS page FROM (${hits}) CROSS JOIN bowls USING (row_id)`,
    params,
  );
  return JSON.parse(page).map((cells) => ({
    tier: cells[0],
    rowId: cells[1],
    id: cells[2],
    shopName: cells[3],
    soupType: cells[4],
    soupTags: JSON.parse(cells[5]),
    stars: cells[6],
    isFavorite: cells[7] === 1,
    eatenAt: cells[8],
    eatenOffset: cells[9],
    photoKey: cells[10],
    syncState: cells[11],
    memo: cells[12],
  }));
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

// FTS5 expressions. A shop hit has every word, and at least one of them in the shop's name.
const expressionsFor = (words) => {
  const inShop = words.map(matchInShop);
  const inDetails = words.map(matchInDetails);
  const anyInShop = `(${inShop.join(" OR ")})`;
  const all = words.map((_, index) => `(${inShop[index]} OR ${inDetails[index]})`).join(" AND ");
  return {
    all,
    [SHOP_HIT]: words.length === 1 ? anyInShop : `${anyInShop} AND ${all}`,
    [OTHER_HIT]: `(${inDetails.join(" AND ")}) NOT ${anyInShop}`,
  };
};

const fromMatches = (conditions) =>
  `FROM bowl_text ${conditions.sql && "CROSS JOIN bowls ON row_id = -bowl_text.rowid"}
   WHERE bowl_text MATCH ?${conditions.sql}`;

// An index would cost a sort: the table's own order is already newest first.
const fromBowls = (conditions) =>
  `FROM bowls NOT INDEXED WHERE deleted_at IS NULL${conditions.sql}`;

const readMatches = (db, words, conditions, after, limit) => {
  const expressions = expressionsFor(words);
  const tiers = [SHOP_HIT, OTHER_HIT].filter((tier) => tier >= after.tier);
  // Phones bind every number as a float, and FTS5 ignores a row id bound that is not an integer.
  const selects = tiers.map(
    (tier) => `SELECT * FROM (
      SELECT ${tier} AS tier, -bowl_text.rowid AS row_id ${fromMatches(conditions)}
      AND bowl_text.rowid > -CAST(? AS INTEGER) ORDER BY bowl_text.rowid LIMIT ${limit})`,
  );
  const params = tiers.flatMap((tier) => [
    expressions[tier],
    ...conditions.params,
    tier === after.tier ? after.rowId : START.rowId,
  ]);
  return readListRows(db, `${selects.join(" UNION ALL ")} LIMIT ${limit}`, params, {
    withMemo: true,
  });
};

const readNewest = (db, conditions, after, limit) =>
  readListRows(
    db,
    `SELECT ${SHOP_HIT} AS tier, row_id ${fromBowls(conditions)}
     AND row_id < ? ORDER BY row_id DESC LIMIT ${limit}`,
    [...conditions.params, after.rowId],
    { withMemo: false },
  );

// Shop-name hits first, then the rest, each newest first. `words` come from parseQuery, and with
// none every bowl is listed. `after` is the last row of the page before.
export const searchBowls = (db, { words, filters = NO_FILTERS }, { after = START, limit }) =>
  words.length > 0
    ? readMatches(db, words, filterConditions(filters), after, limit)
    : readNewest(db, filterConditions(filters), after, limit);

export const countBowls = async (db, { words, filters = NO_FILTERS }) => {
  const conditions = filterConditions(filters);
  const [from, params] =
    words.length > 0
      ? [fromMatches(conditions), [expressionsFor(words).all, ...conditions.params]]
      : [fromBowls(conditions), conditions.params];
  return (await db.query(`SELECT count(*) AS count ${from}`, params))[0].count;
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
