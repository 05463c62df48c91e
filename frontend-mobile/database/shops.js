// The user's own shops, one at a time or as suggestions. domain/shops says what a shop is.
import { hasPosition, METRES_PER_DEGREE, metresBetween } from "@ramen-log/domain/geo/distance";
import { LIMITS } from "@ramen-log/domain/records/fields";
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
import uniqBy from "lodash/uniqBy";

import { selectBowls } from "@/database/bowlRows";
import { readRows } from "@/database/jsonRows";
import { bowlsOfMatchingShops } from "@/database/search";
import { findWords } from "@/database/searchWords";
import { DETAILS, readShopsNamed, summariseShops } from "@/database/shopBowls";

const NEARBY_COUNT = 5;
const SUGGESTION_COUNT = 10;
// A shop fills itself in only when it is certain. To be offered, it need only be likely.
const CERTAIN_METRES = 50;
const LIKELY_METRES = 120;

const readKeys = async (db, sql, params) =>
  (await db.query(sql, params)).map((row) => row.shop_key);

// `hits` below is a SELECT of row ids, newest first. Without it, every bowl counts.
const nearbyKeys = (db, { lat, lng }, metres, hits) => {
  const latReach = metres / METRES_PER_DEGREE;
  const lngScale = Math.cos((lat * Math.PI) / 180);
  const lngReach = latReach / lngScale;
  const box = [lat - latReach, lat + latReach, lng - lngReach, lng + lngReach];
  return readKeys(
    db,
    `SELECT shop_key FROM (
       SELECT shop_key, lat - ? AS north, (lng - ?) * ? AS east FROM bowls INDEXED BY bowls_by_place
       WHERE deleted_at IS NULL AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?
       ${hits ? `AND +row_id IN (${hits.sql})` : ""}
     ) GROUP BY shop_key ORDER BY min(north * north + east * east) LIMIT ${NEARBY_COUNT}`,
    [lat, lng, lngScale, ...box, ...(hits?.params ?? [])],
  );
};

const recentKeys = (db, hits) =>
  readKeys(
    db,
    `SELECT DISTINCT shop_key FROM ${
      hits
        ? `(${hits.sql}) CROSS JOIN bowls USING (row_id)`
        : "bowls NOT INDEXED WHERE deleted_at IS NULL ORDER BY row_id DESC"
    } LIMIT ${SUGGESTION_COUNT}`,
    hits?.params,
  );

const metresTo = (place, near) =>
  hasPosition(place) && hasPosition(near) ? metresBetween(near, place) : null;

const isNearby = (metres) => metres !== null && metres <= NEARBY_METRES;

const readCandidates = async (db, near, hits) => {
  const keys = await recentKeys(db, hits);
  // A list that is not full already holds every name.
  if (keys.length === SUGGESTION_COUNT && hasPosition(near)) {
    keys.push(...(await nearbyKeys(db, near, NEARBY_METRES, hits)));
  }
  return readShopsNamed(db, keys);
};

// Among several words, one may name a town and so rule out a chain's other branches.
const withHitsOnly = async (db, shops, hits) => {
  if (uniqBy(shops, ([{ shopKey }]) => shopKey).length === shops.length) return shops;
  const rows = await readRows(db, ["rowId"], hits.sql, hits.params);
  const rowIds = new Set(rows.map(({ rowId }) => rowId));
  return shops.filter((bowls) => bowls.some(({ rowId }) => rowIds.has(rowId)));
};

// Guessed readings only fill up what plain matches leave.
const readMatchingShops = async (journal, text, near) => {
  const words = await findWords(journal, cutToLength(text, LIMITS.shopName));
  if (words.length === 0) return readCandidates(journal, near);
  const shops = [];
  for (const hits of bowlsOfMatchingShops(words)) {
    const found = await readCandidates(journal, near, hits);
    shops.push(...(words.length > 1 ? await withHitsOnly(journal, found, hits) : found));
    if (shops.length >= SUGGESTION_COUNT) break;
  }
  return uniqBy(shops, ([{ rowId }]) => rowId);
};

// The user's own shops that match `text`: the nearest to `near`, then the most recent.
// With a text it cannot run inside a transaction.
export const suggestShops = async (db, { text, near }) => {
  const ordered = sortBy(await readMatchingShops(db, text, near), (bowls) => {
    const metres = metresTo(placedBowlOf(bowls), near);
    return isNearby(metres) ? metres : Infinity;
  });
  return (await summariseShops(db, ordered.slice(0, SUGGESTION_COUNT))).map((shop) => {
    const metres = metresTo(shop, near);
    return { ...shop, metres, isNearby: isNearby(metres) };
  });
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
