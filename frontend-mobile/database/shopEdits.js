// A shop is renamed or placed by giving its bowls the same `changes`.
import { hasPosition } from "@ramen-log/domain/geo/distance";
import { saysAtHome } from "@ramen-log/domain/records/atHome";
import { areNear, placedBowlOf } from "@ramen-log/domain/shops/sameShop";
import isMatch from "lodash/isMatch";
import pick from "lodash/pick";

import { selectBowlsById } from "@/database/bowlRows";
import { changeBowls, findBowl } from "@/database/bowls";
import { listOtherBowlsAtShop } from "@/database/shops";

const selectLiveBowls = async (tx, ids) =>
  (await selectBowlsById(tx, ids)).filter(({ deletedAt }) => !deletedAt);

// Gives the bowls that changed, as they were.
export const editAlike = async (tx, ids, changes) => {
  const bowls = (await selectLiveBowls(tx, ids)).filter((bowl) => !isMatch(bowl, changes));
  await changeBowls(
    tx,
    bowls.map(({ id }) => ({ id, changes })),
  );
  return bowls;
};

// Each bowl gets its own old values back, unless those fields have changed again since.
export const undoEditAlike = async (tx, before, changes) => {
  const oldValues = new Map(before.map((bowl) => [bowl.id, pick(bowl, Object.keys(changes))]));
  const bowls = await selectLiveBowls(tx, [...oldValues.keys()]);
  await changeBowls(
    tx,
    bowls
      .filter((bowl) => isMatch(bowl, changes))
      .map(({ id }) => ({ id, changes: oldValues.get(id) })),
  );
};

// After an edit of the bowl `before`: the {ids, names} that would carry its new name to the rest
// of its old shop, or null. A bowl that has also moved away was put in another shop, not corrected.
export const findCorrection = async (db, before) => {
  const bowl = await findBowl(db, before.id);
  if (!bowl || bowl.shopName === before.shopName || !areNear(bowl, before)) return null;
  if (bowl.atHome && !before.atHome) return null;
  const others = await listOtherBowlsAtShop(db, before);
  const ids = others.filter(({ shopName }) => shopName !== bowl.shopName).map(({ id }) => id);
  const names = pick(bowl, bowl.shopReading ? ["shopName", "shopReading"] : "shopName");
  return ids.length > 0 ? { ids, names } : null;
};

// Of one shop's bowls, those that could be given its place. A home's place is never copied, and a
// takeaway was not eaten at the shop.
export const listUnplaced = (bowls) => {
  const placed = placedBowlOf(bowls);
  if (!hasPosition(placed) || saysAtHome(placed)) return [];
  return bowls.filter((bowl) => !hasPosition(bowl) && !saysAtHome(bowl));
};
