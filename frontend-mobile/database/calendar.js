import { localDayOf } from "@ramen-log/domain/records/localTime";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";

import { selectBowls } from "@/database/bowlRows";
import { addDays, lastDayOf, monthOf } from "@/utils/months";

const TOP_SOUP_COUNT = 3;

// A bowl with no offset follows the phone's zone, which may have changed since local_day was
// written. Zones are at most 26 hours apart, so such bowls are looked for two days either side.
const ZONE_REACH_DAYS = 2;
const AROUND_DAYS = "WHERE local_day BETWEEN ? AND ? AND deleted_at IS NULL";
const around = (first, last) => [addDays(first, -ZONE_REACH_DAYS), addDays(last, ZONE_REACH_DAYS)];

const countBy = (rows, field) => mapValues(groupBy(rows, field), (group) => sumBy(group, "count"));

export const summariseMonth = async (db, month) => {
  const groups = await db.query(
    `SELECT local_day AS day, soup_type AS soupType, count(*) AS count,
       iif(eaten_offset IS NULL, eaten_at, NULL) AS zonelessTime
     FROM bowls ${AROUND_DAYS} GROUP BY day, soupType, zonelessTime`,
    around(`${month}-01`, lastDayOf(month)),
  );
  const rows = groups
    .map((row) =>
      row.zonelessTime ? { ...row, day: localDayOf({ eatenAt: row.zonelessTime }) } : row,
    )
    .filter(({ day }) => monthOf(day) === month);
  const soups = Object.entries(countBy(rows, "soupType")).map(([soupType, count]) => ({
    soupType,
    count,
  }));
  return {
    month,
    total: sumBy(rows, "count"),
    countByDay: countBy(rows, "day"),
    topSoups: orderBy(soups, ["count", "soupType"], ["desc", "asc"]).slice(0, TOP_SOUP_COUNT),
  };
};

// In the order in which they were eaten.
export const listBowlsOfDay = async (db, day) =>
  (await selectBowls(db, `${AROUND_DAYS} ORDER BY +row_id`, around(day, day))).filter(
    (bowl) => localDayOf(bowl) === day,
  );
