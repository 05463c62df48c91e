// The user's own shops, one at a time or as suggestions. domain/shops says what a shop is.
import { hasPosition, METRES_PER_DEGREE, metresBetween } from "@ramen-log/domain/geo/distance";
import {
  findBranch,
  groupSortedByShop,
  isExact,
  NEARBY_METRES,
  placedBowlOf,
} from "@ramen-log/domain/shops/sameShop";
import { isHome, isSameSitting, listDishes, summariseShop } from "@ramen-log/domain/shops/summary";
import { nameKey } from "@ramen-log/domain/text/fold";
import { nameAlternatives } from "@ramen-log/domain/text/nameMatch";
import sortBy from "lodash/sortBy";

import { selectBowls } from "@/database/bowlRows";
import { DETAILS, readShopsNamed, summariseShops } from "@/database/shopBowls";

const NEARBY_COUNT = 5;
const SUGGESTION_COUNT = 10;
// A shop fills itself in only when it is certain. To be offered, it need only be likely.
const CERTAIN_METRES = 50;
const LIKELY_METRES = 120;

const readKeys = async (db, sql, params) =>
  (await db.query(sql, params)).map((row) => row.shop_key);

const nameCondition = (text) => {
  const words = nameAlternatives(text);
  const anyOf = (spellings) => spellings.map(() => "instr(shop_key, ?)").join(" OR ");
  return {
    sql: words.map((spellings) => `AND (${anyOf(spellings)})`).join(" "),
    params: words.flat(),
  };
};

const ANY_NAME = { sql: "", params: [] };

const nearbyKeys = (db, { lat, lng }, metres, named = ANY_NAME) => {
  const latReach = metres / METRES_PER_DEGREE;
  const lngScale = Math.cos((lat * Math.PI) / 180);
  return readKeys(
    db,
    `SELECT shop_key FROM bowls INDEXED BY bowls_by_place
     WHERE deleted_at IS NULL AND lat BETWEEN ?1 - ?4 AND ?1 + ?4 AND lng BETWEEN ?2 - ?5 AND ?2 + ?5
       ${named.sql}
     GROUP BY shop_key ORDER BY min((lat - ?1) * (lat - ?1) + (lng - ?2) * (lng - ?2) * ?3)
     LIMIT ${NEARBY_COUNT}`,
    [lat, lng, lngScale ** 2, latReach, latReach / lngScale, ...named.params],
  );
};

const recentKeys = (db, named) =>
  readKeys(
    db,
    `SELECT DISTINCT shop_key FROM bowls NOT INDEXED WHERE deleted_at IS NULL ${named.sql}
     ORDER BY row_id DESC LIMIT ${SUGGESTION_COUNT}`,
    named.params,
  );

const metresTo = (place, near) =>
  hasPosition(place) && hasPosition(near) ? metresBetween(near, place) : null;

const isNearby = (metres) => metres !== null && metres <= NEARBY_METRES;

// The user's own shops that match `text`: the nearest to `near`, then the most recent.
export const suggestShops = async (db, { text, near }) => {
  const named = nameCondition(text);
  const found = await Promise.all([
    hasPosition(near) ? nearbyKeys(db, near, NEARBY_METRES, named) : [],
    recentKeys(db, named),
  ]);
  const ordered = sortBy(await readShopsNamed(db, found.flat()), (bowls) => {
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

export const sharesPlace = async (db, { id, lat, lng }) => {
  const sql = "SELECT 1 FROM bowls WHERE deleted_at IS NULL AND lat = ? AND lng = ? AND id <> ?";
  return (await db.query(`${sql} LIMIT 1`, [lat, lng, id])).length > 0;
};
