// A shop is renamed by editing its bowls. `names` is {shopName, shopReading}, or one of the two.
import { areNear } from "@ramen-log/domain/shops/sameShop";
import isMatch from "lodash/isMatch";
import pick from "lodash/pick";

import { selectBowlsById } from "@/database/bowlRows";
import { changeBowls, findBowl } from "@/database/bowls";
import { listOtherBowlsAtShop } from "@/database/shops";

const selectLiveBowls = async (tx, ids) =>
  (await selectBowlsById(tx, ids)).filter(({ deletedAt }) => !deletedAt);

// Gives the bowls that changed, as they were.
export const renameBowls = async (tx, ids, names) => {
  const bowls = (await selectLiveBowls(tx, ids)).filter((bowl) => !isMatch(bowl, names));
  await changeBowls(
    tx,
    bowls.map(({ id }) => ({ id, changes: names })),
  );
  return bowls;
};

// Each bowl gets its own old spelling back, unless it has been given yet another name since.
export const undoRenaming = async (tx, before, names) => {
  const oldNames = new Map(before.map((bowl) => [bowl.id, pick(bowl, Object.keys(names))]));
  const bowls = await selectLiveBowls(tx, [...oldNames.keys()]);
  await changeBowls(
    tx,
    bowls
      .filter((bowl) => isMatch(bowl, names))
      .map(({ id }) => ({ id, changes: oldNames.get(id) })),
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
