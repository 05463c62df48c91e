// What the editor learns from earlier bowls, beside their shops.
import { boxAround, metresBetween } from "@ramen-log/domain/geo/distance";
import { saysAtHome } from "@ramen-log/domain/records/atHome";

import { readRows } from "@/database/jsonRows";

// Habits change, and a bounded look keeps the editor as quick in year thirty as in week one.
const BOWLS_CONSIDERED = 500;
const TAG_COUNT = 12;

export const listMostUsedTags = async (db) => {
  const rows = await db.query(
    `SELECT tag.value AS tag
     FROM (SELECT row_id, soup_tags FROM bowls WHERE deleted_at IS NULL
           ORDER BY row_id DESC LIMIT ${BOWLS_CONSIDERED}) AS bowl, json_each(bowl.soup_tags) AS tag
     GROUP BY tag.value ORDER BY count(*) DESC, max(bowl.row_id) DESC, min(tag.key)
     LIMIT ${TAG_COUNT}`,
  );
  return rows.map(({ tag }) => tag);
};

// The bowls within `metres` of `place` that say they were eaten at home, but for the bowl `place.id`.
export const listHomesNear = async (db, place, metres) => {
  const bowls = await readRows(
    db,
    ["shopName", "soupTags", "atHome", "lat", "lng"],
    `SELECT DISTINCT shop_name, soup_tags, at_home, lat, lng FROM bowls
     WHERE deleted_at IS NULL AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ? AND id IS NOT ?`,
    [...boxAround(place, metres), place.id ?? null],
  );
  return bowls.filter((bowl) => metresBetween(bowl, place) <= metres && saysAtHome(bowl));
};

// {year, number}: which bowl of its year this one is.
export const findNumberInYear = async (db, id) => {
  const [found] = await db.query(
    `SELECT substr(local_day, 1, 4) AS year,
       (SELECT count(*) FROM bowls INDEXED BY bowls_by_day
        WHERE deleted_at IS NULL AND row_id <= bowl.row_id
          AND local_day BETWEEN substr(bowl.local_day, 1, 4) AND bowl.local_day) AS number
     FROM bowls AS bowl WHERE id = ?`,
    [id],
  );
  return found;
};
