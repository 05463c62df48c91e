// Reads the journal's bowls shop by shop. A regular's shop has hundreds of bowls, so they are
// first read with few columns.
import { groupSortedByShop, placedBowlOf } from "@ramen-log/domain/shops/sameShop";
import { summariseShop } from "@ramen-log/domain/shops/summary";
import sortBy from "lodash/sortBy";

import { readRows } from "@/database/jsonRows";
import { TOPICS } from "@/database/topics";

const BRIEF = [
  "rowId",
  "shopKey",
  "shopReading",
  "lat",
  "lng",
  "placeIsApproximate",
  "atHome",
  "eatenAt",
  "stars",
  "soupTags",
  "isFavorite",
];
export const DETAILS = ["id", "shopName", "placeId", "eatenOffset", "dish", "soupType", "photoKey"];
// A shop's photo is looked for among this many of its latest bowls.
const LATEST_COUNT = 3;

// The bowls of each shop, newest first. `select` must give every bowl of a name or none of them,
// since branches are told apart by all their bowls.
export const readShops = async (db, select, params, moreNames = []) =>
  groupSortedByShop(
    await readRows(db, [...BRIEF, ...moreNames], `${select} ORDER BY row_id DESC`, params),
  );

export const readShopsNamed = (db, shopKeys, moreNames) =>
  readShops(
    db,
    "SELECT * FROM bowls WHERE deleted_at IS NULL AND shop_key IN (SELECT value FROM json_each(?))",
    [JSON.stringify(shopKeys)],
    moreNames,
  );

// Takes what readShops gave, and reads the details of the few bowls that a summary shows.
export const summariseShops = async (db, shops) => {
  if (shops.length === 0) return [];
  const shown = shops.flatMap((bowls) => [
    ...bowls.slice(0, LATEST_COUNT),
    placedBowlOf(bowls),
    bowls.at(-1),
  ]);
  const byRowId = new Map(shown.map((bowl) => [bowl.rowId, bowl]));
  const details = await readRows(
    db,
    ["rowId", ...DETAILS],
    "SELECT * FROM bowls WHERE row_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify([...byRowId.keys()])],
  );
  for (const row of details) Object.assign(byRowId.get(row.rowId), row);
  // A sync may have taken a bowl away between the two reads. It then asks for another read.
  return shops.filter(([latest]) => latest.id).map(summariseShop);
};

// `hits` is {sql, params}, a SELECT of row ids.
export const readRowIds = async (db, hits) => {
  const sql = `SELECT json_group_array(row_id) AS ids FROM (${hits.sql})`;
  return new Set(JSON.parse((await db.query(sql, hits.params))[0].ids));
};

// Gives a function from a journal to a Map, which is a new one after each change of a bowl.
export const createShopCache = () => {
  const caches = new WeakMap();
  return (journal) => {
    if (!caches.has(journal)) {
      caches.set(journal, new Map());
      journal.subscribe((topic) => topic === TOPICS.bowls && caches.set(journal, new Map()));
    }
    return caches.get(journal);
  };
};

const summariesByKey = createShopCache();

// Each shop's summary and its `bowls`, the one visited last first. Most keystrokes match the same
// regular shops, so each name is read once.
export const summariseShopsNamed = async (journal, shopKeys) => {
  const known = summariesByKey(journal);
  const unread = shopKeys.filter((key) => !known.has(key));
  if (unread.length > 0) {
    const shops = await readShopsNamed(journal, unread);
    const summaries = await summariseShops(journal, shops);
    for (const key of unread) known.set(key, []);
    for (const summary of summaries) {
      const bowls = shops.find(([latest]) => latest === summary.last);
      known.get(summary.last.shopKey).push({ ...summary, bowls });
    }
  }
  return sortBy(
    shopKeys.flatMap((key) => known.get(key)),
    ({ last }) => -last.rowId,
  );
};
