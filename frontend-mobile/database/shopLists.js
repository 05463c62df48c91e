// Shops in order, for Home and the calendar. A shop's figures are those of the bowls asked for.
import {
  averageStars,
  byAverageStars,
  countVisits,
  isHome,
  summariseShop,
} from "@ramen-log/domain/shops/summary";
import pick from "lodash/pick";
import reject from "lodash/reject";

import { listBowlsOfYear } from "@/database/calendar";
import { createShopCache, readShops, summariseShops } from "@/database/shopBowls";

const MOST_VISITED_COUNT = 5;
// The bowls asked for may lack these, as imported ones do.
const FROM_ALL_BOWLS = ["shopReading", "lat", "lng", "placeIsApproximate"];

const byVisits = (a, b) => b.visits - a.visits;

// Among equals, the shop that was visited last stays first.
const ORDERS = {
  best: (a, b) => byAverageStars(a, b) || byVisits(a, b),
  visits: (a, b) => byVisits(a, b) || byAverageStars(a, b),
};

const EVERY_BOWL = "SELECT * FROM bowls NOT INDEXED WHERE deleted_at IS NULL";

const cacheOf = createShopCache();

// Kept, since each word, chip, order or year only chooses among these.
const readEveryShop = async (journal) => {
  const cache = cacheOf(journal);
  if (!cache.has(EVERY_BOWL)) {
    cache.set(EVERY_BOWL, reject(await readShops(journal, EVERY_BOWL), isHome));
  }
  return cache.get(EVERY_BOWL);
};

// `rowIds` is a Set, or null for every bowl. Each shop has `all` its bowls, and the `bowls` in that Set.
export const rankShops = async (journal, rowIds, order) =>
  (await readEveryShop(journal))
    .flatMap((all) => {
      const bowls = rowIds ? all.filter(({ rowId }) => rowIds.has(rowId)) : all;
      if (bowls.length === 0) return [];
      return { all, bowls, averageStars: averageStars(bowls), visits: countVisits(bowls) };
    })
    .sort(ORDERS[order]);

export const summariseRanked = async (db, ranked) => {
  const shops = await summariseShops(
    db,
    ranked.map(({ bowls }) => bowls),
  );
  return shops.map((shop) => {
    const { all } = ranked.find(({ bowls }) => bowls[0] === shop.last);
    return { ...shop, ...pick(summariseShop(all), FROM_ALL_BOWLS) };
  });
};

export const summariseShopsOfYear = async (db, year) => {
  const rowIds = new Set((await listBowlsOfYear(db, year)).map(({ rowId }) => rowId));
  const ranked = await rankShops(db, rowIds, "visits");
  return {
    shopCount: ranked.length,
    newShopCount: ranked.filter(({ all }) => rowIds.has(all.at(-1).rowId)).length,
    mostVisited: await summariseRanked(db, ranked.slice(0, MOST_VISITED_COUNT)),
  };
};
