import { hasPosition } from "@ramen-log/domain/geo/distance";
import { groupSortedByShop } from "@ramen-log/domain/shops/sameShop";

import { readRows } from "@/database/jsonRows";
import { listBowlsOfShops } from "@/database/shops";
import { pinOf } from "@/utils/pins";

// Newest first. A pin's id is the row id of its latest bowl.
export const listPins = async (db) => {
  // Bowls with the very same name and place are read as one, with the values of the latest.
  const spots = await readRows(
    db,
    ["id", "shopKey", "shopName", "lat", "lng", "placeIsApproximate", "isFavorite", "count"],
    `SELECT max(row_id) AS id, shop_key, shop_name, lat, lng, place_is_approximate,
       sum(is_favorite) > 0 AS is_favorite, count(*) AS count
     FROM bowls NOT INDEXED WHERE deleted_at IS NULL AND lat IS NOT NULL
     GROUP BY shop_key, lat, lng, place_is_approximate ORDER BY 1 DESC`,
  );
  return groupSortedByShop(spots).map(pinOf);
};

export const listBowlsAtPins = async (db, pinIds) =>
  (await listBowlsOfShops(db, pinIds)).filter(hasPosition);
