// Shops in order, for Home and the calendar. A shop's figures are those of the bowls asked for.
import { averageStars, countVisits, isHome } from "@ramen-log/domain/shops/summary";

import { readShops, summariseShops } from "@/database/shopBowls";

const MOST_VISITED_COUNT = 5;

const byStars = (a, b) => b.stars - a.stars;
const byVisits = (a, b) => b.visits - a.visits;

// Among equals, the shop that was visited last stays first.
const ORDERS = {
  best: (a, b) => byStars(a, b) || byVisits(a, b),
  visits: (a, b) => byVisits(a, b) || byStars(a, b),
};

const EVERY_BOWL = "SELECT *, TRUE AS is_hit FROM bowls NOT INDEXED WHERE deleted_at IS NULL";

const bowlsNamedLike = (hits) =>
  `WITH hits AS MATERIALIZED (${hits.sql})
   SELECT *, row_id IN hits AS is_hit FROM bowls WHERE deleted_at IS NULL
     AND shop_key IN (SELECT shop_key FROM hits CROSS JOIN bowls USING (row_id))`;

// `hits` is a SELECT of row ids, or null for every bowl. Gives for each shop {bowls, isNew}: its
// bowls among the hits, and whether its very first is one of them.
export const rankShops = async (db, hits, order) => {
  const shops = await readShops(db, hits ? bowlsNamedLike(hits) : EVERY_BOWL, hits?.params, [
    "isHit",
  ]);
  return shops
    .flatMap((all) => {
      const bowls = all.filter(({ isHit }) => isHit);
      if (bowls.length === 0 || isHome(all)) return [];
      const isNew = bowls.at(-1) === all.at(-1);
      return { bowls, isNew, stars: averageStars(bowls), visits: countVisits(bowls) };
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
