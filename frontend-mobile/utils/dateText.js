import { wallClockOf } from "@ramen-log/domain/records/localTime";
import once from "lodash/once";

import { language, languageTag } from "@/constants/i18n";

// Takes a wall-clock time ("2026-04-01T00:30") and shows it as it is, in any time zone.
const wallClockFormatter = (options) => {
  const format = once(() => new Intl.DateTimeFormat(languageTag, { ...options, timeZone: "UTC" }));
  return (wallClock) => format().format(new Date(`${wallClock}Z`));
};

// In Japanese every date has one form, 1月9日(土).
const JAPANESE_WEEKDAY = language === "ja" && { weekday: "short" };

const DAY = { year: "numeric", month: "short", day: "numeric" };
const formatDay = wallClockFormatter({ ...DAY, ...JAPANESE_WEEKDAY });
const formatLongDay = wallClockFormatter({ ...DAY, weekday: "short" });
const formatTime = wallClockFormatter({ hour: "numeric", minute: "2-digit" });

export const eatenDayText = (bowl) => formatDay(wallClockOf(bowl));
export const eatenTimeText = (bowl) => formatTime(wallClockOf(bowl));
export const eatenMomentText = (bowl) =>
  `${formatLongDay(wallClockOf(bowl))} ${eatenTimeText(bowl)}`;

// A year or a month is written as its first day would be.
const calendarFormatter = (options, rest = "") => {
  const format = wallClockFormatter(options);
  return (date) => format(`${date}${rest}T00:00`);
};

export const yearText = calendarFormatter({ year: "numeric" }, "-01-01");
export const monthText = calendarFormatter({ year: "numeric", month: "long" }, "-01");
export const shortMonthText = calendarFormatter({ month: "short" }, "-01");
export const dayText = calendarFormatter({
  month: "long",
  day: "numeric",
  weekday: "long",
  ...JAPANESE_WEEKDAY,
});
export const weekdayInitial = calendarFormatter({ weekday: "narrow" });
