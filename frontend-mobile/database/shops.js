// The user's own shops, one at a time or as suggestions. domain/shops says what a shop is.
import { boxAround, hasPosition, lngScaleAt, metresBetween } from "@ramen-log/domain/geo/distance";
import { LIMITS } from "@ramen-log/domain/records/fields";
import { findMatches } from "@ramen-log/domain/search/highlight";
import {
  findBranch,
  groupSortedByShop,
  isExact,
  NEARBY_METRES,
  placedBowlOf,
} from "@ramen-log/domain/shops/sameShop";
import { isHome, isSameSitting, listDishes, summariseShop } from "@ramen-log/domain/shops/summary";
import { nameKey } from "@ramen-log/domain/text/fold";
import { cutToLength } from "@ramen-log/domain/text/length";
import sortBy from "lodash/sortBy";
import union from "lodash/union";
import uniqBy from "lodash/uniqBy";

import { selectBowls } from "@/database/bowlRows";
import { readRows } from "@/database/jsonRows";
import { bowlsOfMatchingShops } from "@/database/search";
import { findWords } from "@/database/searchWords";
import {
  DETAILS,
  readRowIds,
  readShopsNamed,
  summariseShops,
  summariseShopsNamed,
} from "@/database/shopBowls";

const NEARBY_COUNT = 5;
const SUGGESTION_COUNT = 10;
// A shop fills itself in only when it is certain. To be offered, it need only be likely.
const CERTAIN_METRES = 50;
const LIKELY_METRES = 120;

// The nearest names that match every one of `words`.
const nearbyKeys = async (db, near, metres, words = []) => {
  const names = await readRows(
    db,
    ["shopKey", "shopName", "shopReading"],
    `SELECT shop_key, shop_name, shop_reading FROM (
       SELECT max(row_id) AS row_id, min(north * north + east * east) AS distance FROM (
         SELECT row_id, shop_key, lat - ? AS north, (lng - ?) * ? AS east
         FROM bowls INDEXED BY bowls_by_place
         WHERE deleted_at IS NULL AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?
       ) GROUP BY shop_key
     ) CROSS JOIN bowls USING (row_id) ORDER BY distance`,
    [near.lat, near.lng, lngScaleAt(near.lat), ...boxAround(near, metres)],
  );
  const keys = [];
  for (const { shopKey, shopName, shopReading } of names) {
    const holds = (word) =>
      [shopName, shopReading].some(
        (text) => text && findMatches(text, [word], "shop")[0].length > 0,
      );
    if (keys.length < NEARBY_COUNT && words.every(holds)) keys.push(shopKey);
  }
  return keys;
};

// `hits` is a SELECT of row ids, newest first. Without it, every bowl counts.
const recentKeys = async (db, hits) => {
  const from = hits
    ? `(${hits.sql}) CROSS JOIN bowls USING (row_id)`
    : "bowls NOT INDEXED WHERE deleted_at IS NULL ORDER BY row_id DESC";
  const sql = `SELECT DISTINCT shop_key FROM ${from} LIMIT ${SUGGESTION_COUNT}`;
  return (await db.query(sql, hits?.params)).map((row) => row.shop_key);
};

const metresIfNearby = (shop, near) => {
  const metres = hasPosition(shop) && hasPosition(near) ? metresBetween(near, shop) : Infinity;
  return metres <= NEARBY_METRES ? metres : Infinity;
};

const readCandidates = async (journal, near, words, hits) => {
  const recent = await recentKeys(journal, hits);
  // A list that is not full already holds every name.
  const mayLackNearby = recent.length === SUGGESTION_COUNT && hasPosition(near);
  const nearby = mayLackNearby ? await nearbyKeys(journal, near, NEARBY_METRES, words) : [];
  return summariseShopsNamed(journal, union(recent, nearby));
};

// Among several words, one may name a town and so rule out a chain's other branches.
const withHitsOnly = async (db, shops, hits) => {
  if (uniqBy(shops, "last.shopKey").length === shops.length) return shops;
  const rowIds = await readRowIds(db, hits);
  return shops.filter(({ bowls }) => bowls.some(({ rowId }) => rowIds.has(rowId)));
};

// Guessed readings only fill up what plain matches leave.
const readMatchingShops = async (journal, text, near) => {
  const words = await findWords(journal, cutToLength(text, LIMITS.shopName));
  if (words.length === 0) return readCandidates(journal, near);
  const shops = [];
  for (const hits of bowlsOfMatchingShops(words)) {
    const found = await readCandidates(journal, near, words, hits);
    shops.push(...(words.length > 1 ? await withHitsOnly(journal, found, hits) : found));
    if (shops.length >= SUGGESTION_COUNT) break;
  }
  return uniqBy(shops, "id");
};

// The user's own shops that match `text`: the nearest to `near`, then the most recent.
// It cannot run inside a transaction.
export const suggestShops = async (journal, { text, near }) => {
  const shops = await readMatchingShops(journal, text, near);
  return sortBy(shops, (shop) => metresIfNearby(shop, near))
    .slice(0, SUGGESTION_COUNT)
    .map(({ bowls, ...shop }) => shop);
};

// Nearest first. A fix that is rougher than `metres` has none.
const readShopsAt = async (db, fix, metres) => {
  if (!hasPosition(fix) || fix.accuracy > metres) return [];
  const shops = await readShopsNamed(db, await nearbyKeys(db, fix, metres));
  const distanceOf = (bowls) =>
    isExact(placedBowlOf(bowls)) ? metresBetween(fix, placedBowlOf(bowls)) : Infinity;
  return sortBy(shops, distanceOf).filter((bowls) => distanceOf(bowls) <= metres);
};

// The shop at a good fix, or null if there is none or more than one.
export const findShopAt = async (db, fix) => {
  const shops = await readShopsAt(db, fix, CERTAIN_METRES);
  return (shops.length === 1 && (await summariseShops(db, shops))[0]) || null;
};

// The shop at which someone with this fix most likely stands, or null.
export const findNearestShop = async (db, fix) => {
  const shops = (await readShopsAt(db, fix, LIKELY_METRES)).filter((bowls) => !isHome(bowls));
  return (await summariseShops(db, shops.slice(0, 1)))[0] ?? null;
};

// The other bowls of the shop to which this one, saved or not, would belong. Newest first.
export const listOtherBowlsAtShop = async (db, bowl) => {
  const branches = await readShopsNamed(db, [nameKey(bowl.shopName)], DETAILS);
  return (findBranch(branches, bowl) ?? []).filter(({ id }) => id !== bowl.id);
};

// The shop as it was before the sitting at which the bowl was eaten, or null on a first visit.
export const findEarlierVisits = async (db, bowl) => {
  const earlier = (await listOtherBowlsAtShop(db, bowl)).filter(
    ({ eatenAt }) => Date.parse(eatenAt) <= Date.parse(bowl.eatenAt),
  );
  const start = earlier.findIndex((other, at) => !isSameSitting(other, earlier[at - 1] ?? bowl));
  return start < 0 ? null : summariseShop(earlier.slice(start));
};

export const listShopDishes = async (db, bowl) => listDishes(await listOtherBowlsAtShop(db, bowl));

// Whole bowls, newest first, of the shops of the bowls that meet `condition`.
const selectShopsOf = async (db, condition, params) =>
  groupSortedByShop(
    await selectBowls(
      db,
      `WHERE deleted_at IS NULL AND shop_key IN (SELECT shop_key FROM bowls WHERE ${condition})
       ORDER BY row_id DESC`,
      params,
    ),
  );

export const listBowlsOfShops = async (db, rowIds) => {
  const shops = await selectShopsOf(db, "row_id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(rowIds),
  ]);
  return shops.filter((bowls) => bowls.some(({ rowId }) => rowIds.includes(rowId))).flat();
};

// The shop of a bowl, with its dishes and all its bowls. Null if the bowl has gone.
export const findShop = async (db, bowlId) => {
  const shops = await selectShopsOf(db, "id = ?", [bowlId]);
  const bowls = shops.find((some) => some.some(({ id }) => id === bowlId));
  return bowls ? { ...summariseShop(bowls), dishes: listDishes(bowls), bowls } : null;
};
