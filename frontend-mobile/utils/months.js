import { localDayOf } from "@ramen-log/domain/records/localTime";
import chunk from "lodash/chunk";
import groupBy from "lodash/groupBy";

// A month is "2026-03" and a day "2026-03-05": dates on a wall calendar, in no time zone.
// The sums run in UTC, where every day is equally long.
const DAY_MS = 86_400_000;
const DAYS_IN_WEEK = 7;

export const monthOf = (day) => day.slice(0, 7);

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const addMonths = (month, count) => {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
};

export const monthsOfYear = (year) =>
  Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));

export const lastDayOf = (month) => addDays(`${addMonths(month, 1)}-01`, -1);

// Rows of seven, with null outside the month. `firstWeekday` is 0 for Sunday.
export const weeksOf = (month, firstWeekday) => {
  const first = `${month}-01`;
  const blanks = (new Date(first).getUTCDay() - firstWeekday + DAYS_IN_WEEK) % DAYS_IN_WEEK;
  const weekCount = Math.ceil((blanks + Number(lastDayOf(month).slice(8))) / DAYS_IN_WEEK);
  const days = Array.from({ length: weekCount * DAYS_IN_WEEK }, (_, slot) => {
    const day = addDays(first, slot - blanks);
    return monthOf(day) === month ? day : null;
  });
  return chunk(days, DAYS_IN_WEEK);
};

// The bowls, with {id, month, count, mayHaveMore} before each month's.
export const withMonthHeadings = (bowls, isComplete) =>
  Object.entries(groupBy(bowls, (bowl) => monthOf(localDayOf(bowl)))).flatMap(
    ([month, eaten], index, months) => {
      const mayHaveMore = !isComplete && index === months.length - 1;
      return [{ id: month, month, count: eaten.length, mayHaveMore }, ...eaten];
    },
  );
