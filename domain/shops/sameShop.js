// A shop is no record. It is the bowls that have one folded name and lie near each other.
import { hasPosition, metresBetween } from "../geo/distance.js";
import { nameKey } from "../text/fold.js";

// Fixes taken indoors wander this far. Branches of one chain stand farther apart.
export const SAME_SHOP_METRES = 300;
// How far off an approximate place may be.
const ROUGH_METRES = 2000;
// A shop within this distance is offered as nearby.
export const NEARBY_METRES = 3000;

export const isExact = (place) => hasPosition(place) && !place.placeIsApproximate;

// Whether two places could be one shop's. An unknown place could be anywhere.
export const areNear = (a, b) =>
  !hasPosition(a) ||
  !hasPosition(b) ||
  metresBetween(a, b) <= (isExact(a) && isExact(b) ? SAME_SHOP_METRES : ROUGH_METRES);

// The journal stores the folded name, and hands it over as `shopKey`.
const keyOf = (bowl) => bowl.shopKey ?? nameKey(bowl.shopName);

export const isSameShop = (a, b) => keyOf(a) === keyOf(b) && areNear(a, b);

// The bowl that gives a shop its place: the latest that is exact, else the latest with any.
export const placedBowlOf = (bowls) => bowls.find(isExact) ?? bowls.find(hasPosition) ?? bowls[0];

// Exact bowls that are near each other are one branch, whatever their order.
// `radius` saves comparing a bowl with every visit to a branch in another town.
const linkExactBowls = (bowls) => {
  let branches = [];
  for (const bowl of bowls) {
    const [branch = { centre: bowl, radius: 0, bowls: [] }, ...joined] = branches.filter(
      ({ centre, radius, bowls: held }) =>
        metresBetween(centre, bowl) <= radius + SAME_SHOP_METRES &&
        held.some((other) => areNear(other, bowl)),
    );
    if (branch.bowls.length === 0) branches.push(branch);
    if (joined.length > 0) branches = branches.filter((other) => !joined.includes(other));
    for (const added of [bowl, ...joined.flatMap((other) => other.bowls)]) {
      branch.bowls.push(added);
      branch.radius = Math.max(branch.radius, metresBetween(branch.centre, added));
    }
  }
  return branches.map((branch) => branch.bowls);
};

// Of one name's branches, latest first, the one that a bowl at `place` would belong to:
// the nearest that is near enough, or with no position the one that was visited last.
export const findBranch = (branches, place) => {
  if (!hasPosition(place)) return branches[0];
  let [nearest, leastMetres] = [undefined, Infinity];
  for (const branch of branches) {
    const placed = placedBowlOf(branch);
    if (!hasPosition(placed)) return branch;
    for (const bowl of isExact(placed) ? branch.filter(isExact) : [placed]) {
      const metres = metresBetween(bowl, place);
      if (metres < leastMetres && areNear(bowl, place)) [nearest, leastMetres] = [branch, metres];
    }
  }
  return nearest;
};

const newestFirst = (a, b) => Date.parse(b.eatenAt) - Date.parse(a.eatenAt);

// Bowls of one name, newest first. An approximate place joins a branch, but never links two.
const splitIntoBranches = (bowls, inOrder) => {
  if (bowls.length === 1) return [bowls];
  const branches = linkExactBowls(bowls.filter(isExact));
  for (const bowl of bowls.filter((one) => hasPosition(one) && !isExact(one))) {
    const branch = findBranch(branches, bowl);
    if (branch) branch.push(bowl);
    else branches.push([bowl]);
  }
  const lastPlaced = bowls.find(hasPosition);
  if (!lastPlaced) return [bowls];
  const unplaced = bowls.filter((bowl) => !hasPosition(bowl));
  return branches.map((branch) =>
    (branch.includes(lastPlaced) ? branch.concat(unplaced) : branch).sort(inOrder),
  );
};

// As groupByShop, for bowls that are already newest first.
export const groupSortedByShop = (bowls) => {
  const byName = new Map();
  const turns = new Map();
  for (const bowl of bowls) {
    const key = keyOf(bowl);
    if (!byName.has(key)) byName.set(key, []);
    byName.get(key).push(bowl);
    turns.set(bowl, turns.size);
  }
  const inOrder = (a, b) => turns.get(a) - turns.get(b);
  return [...byName.values()]
    .flatMap((named) => splitIntoBranches(named, inOrder))
    .sort((a, b) => inOrder(a[0], b[0]));
};

// The bowls of each shop, newest first. The shop that was visited last comes first.
export const groupByShop = (bowls) => groupSortedByShop([...bowls].sort(newestFirst));
