import { selectBowls } from "@/database/bowlRows";
import { groupIntoPins, pinKindOf } from "@/utils/pins";

// A visit is a shop's bowls within a square of about 100 m, named by the latest one's row id.
const spotOf = (table) => `${table}.shop_key, round(${table}.lat, 3), round(${table}.lng, 3)`;

// One JSON value crosses from SQLite far faster than thousands of rows.
const SELECT_VISITS = `
  SELECT json_group_array(json_array(latest, shop_key, shop_name, lat, lng, favourites, bowls))
    AS visits
  FROM (
    SELECT max(row_id) AS latest, shop_key, shop_name, lat, lng,
      sum(is_favorite) AS favourites, count(*) AS bowls
    FROM bowls NOT INDEXED WHERE deleted_at IS NULL AND lat IS NOT NULL
    GROUP BY ${spotOf("bowls")} ORDER BY latest DESC
  )`;

// Newest first.
export const listPins = async (db) => {
  const [{ visits }] = await db.query(SELECT_VISITS);
  return groupIntoPins(
    JSON.parse(visits).map(([id, shop, shopName, lat, lng, favourites, count]) => ({
      id,
      shop,
      shopName,
      lat,
      lng,
      kind: pinKindOf({ isFavorite: favourites > 0 }),
      count,
    })),
  );
};

export const listBowlsOfVisits = (db, visitIds) =>
  selectBowls(
    db,
    `JOIN bowls AS latest ON (${spotOf("bowls")}) = (${spotOf("latest")})
     WHERE latest.row_id IN (SELECT value FROM json_each(?)) AND bowls.deleted_at IS NULL
     ORDER BY bowls.row_id DESC`,
    [JSON.stringify(visitIds)],
  );
