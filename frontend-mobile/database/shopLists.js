// Shops in order, for Home and the calendar. A shop's figures are those of the bowls asked for.
import { averageStars, byAverageStars, countVisits, isHome } from "@ramen-log/domain/shops/summary";
import reject from "lodash/reject";

import { createShopCache, readRowIds, readShops, summariseShops } from "@/database/shopBowls";

const MOST_VISITED_COUNT = 5;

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

// `hits` is a SELECT of row ids, or null for every bowl. Gives for each shop {bowls, isNew}: its
// bowls among the hits, and whether its very first is one of them.
export const rankShops = async (journal, hits, order) => {
  const rowIds = hits && (await readRowIds(journal, hits));
  return (await readEveryShop(journal))
    .flatMap((all) => {
      const bowls = rowIds ? all.filter(({ rowId }) => rowIds.has(rowId)) : all;
      if (bowls.length === 0) return [];
      const isNew = bowls.at(-1) === all.at(-1);
      return { bowls, isNew, averageStars: averageStars(bowls), visits: countVisits(bowls) };
    })
    .sort(ORDERS[order]);
};

export const summariseRanked = (db, ranked) =>
  summariseShops(
    db,
    ranked.map(({ bowls }) => bowls),
  );

export const summariseShopsOfYear = async (db, year) => {
  const hits = {
    sql: "SELECT row_id FROM bowls WHERE deleted_at IS NULL AND local_day BETWEEN ? AND ?",
    params: [`${year}-01-01`, `${year}-12-31`],
  };
  const ranked = await rankShops(db, hits, "visits");
  return {
    shopCount: ranked.length,
    newShopCount: ranked.filter(({ isNew }) => isNew).length,
    mostVisited: await summariseRanked(db, ranked.slice(0, MOST_VISITED_COUNT)),
  };
};
