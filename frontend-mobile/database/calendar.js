import { localDayOf } from "@ramen-log/domain/records/localTime";
import countBy from "lodash/countBy";
import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";

import { selectBowls } from "@/database/bowlRows";
import { addDays, lastDayOf, monthOf, monthsOfYear } from "@/utils/months";

const TOP_SOUP_COUNT = 3;

// A bowl with no offset follows the phone's zone, which may have changed since local_day was
// written. Zones are at most 26 hours apart, so such bowls are looked for two days either side.
const ZONE_REACH_DAYS = 2;
const AROUND_DAYS = "WHERE local_day BETWEEN ? AND ? AND deleted_at IS NULL";
const around = (first, last) => [addDays(first, -ZONE_REACH_DAYS), addDays(last, ZONE_REACH_DAYS)];

// `bowls` are in the order in which they were eaten.
export const summariseMonth = async (db, month) => {
  const days = around(`${month}-01`, lastDayOf(month));
  const bowls = (await selectBowls(db, `${AROUND_DAYS} ORDER BY +row_id`, days)).filter(
    (bowl) => monthOf(localDayOf(bowl)) === month,
  );
  const soups = Object.entries(countBy(bowls, "soupType")).map(([soupType, count]) => ({
    soupType,
    count,
  }));
  return {
    month,
    bowls,
    bowlsByDay: groupBy(bowls, localDayOf),
    topSoups: orderBy(soups, ["count", "soupType"], ["desc", "asc"]).slice(0, TOP_SOUP_COUNT),
  };
};

// {rowId, month} for each bowl of the year.
export const listBowlsOfYear = async (db, year) => {
  const times = await db.query(
    `SELECT row_id AS rowId, eaten_at AS eatenAt, eaten_offset AS eatenOffset
     FROM bowls ${AROUND_DAYS}`,
    around(`${year}-01-01`, `${year}-12-31`),
  );
  return times
    .map((time) => ({ rowId: time.rowId, month: monthOf(localDayOf(time)) }))
    .filter(({ month }) => month.startsWith(year));
};

// Twelve of {month, count}.
export const countBowlsByMonth = async (db, year) => {
  const counts = countBy(await listBowlsOfYear(db, year), "month");
  return monthsOfYear(year).map((month) => ({ month, count: counts[month] ?? 0 }));
};
