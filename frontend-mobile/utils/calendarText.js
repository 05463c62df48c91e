import { wallClockFormatter } from "@/utils/dateText";

// A year or a month is written as its first day would be.
const calendarFormatter = (options, rest = "") => {
  const format = wallClockFormatter(options);
  return (date) => format(`${date}${rest}T00:00`);
};

export const yearText = calendarFormatter({ year: "numeric" }, "-01-01");
export const monthText = calendarFormatter({ year: "numeric", month: "long" }, "-01");
export const dayText = calendarFormatter({ month: "long", day: "numeric", weekday: "long" });
export const weekdayInitial = calendarFormatter({ weekday: "narrow" });
