// What is known of a shop. Each function takes the bowls of one shop, newest first.
import { saysAtHome } from "../records/atHome.js";
import { isUnratedTag } from "../records/soupTags.js";
import { nameKey } from "../text/fold.js";
import { groupByShop, placedBowlOf } from "./sameShop.js";

// A bowl this soon after another is a second helping, or a companion's.
const SITTING_MS = 2 * 3_600_000;

export const isSameSitting = (a, b) =>
  Math.abs(Date.parse(a.eatenAt) - Date.parse(b.eatenAt)) <= SITTING_MS;

export const countVisits = (bowls) =>
  bowls.filter((bowl, at) => at === 0 || !isSameSitting(bowl, bowls[at - 1])).length;

// Of the bowls that the user has rated. Null if there are none.
export const averageStars = (bowls) => {
  const rated = bowls.filter(({ soupTags }) => !soupTags?.some(isUnratedTag));
  return rated.length > 0 ? rated.reduce((sum, { stars }) => sum + stars, 0) / rated.length : null;
};

export const byAverageStars = (a, b) => (b.averageStars ?? 0) - (a.averageStars ?? 0);

// Home has a page and a pin as a shop does, but is not listed or counted as one.
export const isHome = (bowls) =>
  saysAtHome({
    shopName: bowls[0].shopKey ?? bowls[0].shopName,
    atHome: bowls.every(({ atHome }) => atHome),
  });

// Best first, then the most ordered. The name, soup and tags are those of the last time.
export const listDishes = (bowls) => {
  const byDish = new Map();
  for (const bowl of bowls.filter(({ dish }) => dish)) {
    const key = nameKey(bowl.dish);
    if (!byDish.has(key)) byDish.set(key, []);
    byDish.get(key).push(bowl);
  }
  return [...byDish.values()]
    .map((orders) => {
      const [{ id: bowlId, dish, soupType, soupTags }] = orders;
      const figures = { averageStars: averageStars(orders), count: orders.length };
      return { bowlId, dish, soupType, soupTags, ...figures };
    })
    .sort((a, b) => byAverageStars(a, b) || b.count - a.count);
};

export const summariseShop = (bowls) => {
  const [last] = bowls;
  const { lat, lng, placeId, placeIsApproximate } = placedBowlOf(bowls);
  return {
    id: last.id,
    shopName: last.shopName,
    shopReading: bowls.find(({ shopReading }) => shopReading)?.shopReading ?? "",
    lat,
    lng,
    placeId,
    placeIsApproximate,
    atHome: last.atHome,
    visits: countVisits(bowls),
    bowlCount: bowls.length,
    averageStars: averageStars(bowls),
    isFavorite: bowls.some(({ isFavorite }) => isFavorite),
    photoKey: bowls.find(({ photoKey }) => photoKey)?.photoKey ?? null,
    first: bowls.at(-1),
    last,
  };
};

// Takes any bowls, in any order.
export const shopsOf = (bowls) => groupByShop(bowls).map(summariseShop);
