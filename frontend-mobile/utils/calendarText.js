import { wallClockFormatter } from "@/utils/dateText";

// A year or a month is written as its first day would be.
const dateFormatter = (options, rest = "") => {
  const format = wallClockFormatter(options);
  return (date) => format(`${date}${rest}T00:00`);
};

export const yearText = dateFormatter({ year: "numeric" }, "-01-01");
export const monthText = dateFormatter({ year: "numeric", month: "long" }, "-01");
export const dayText = dateFormatter({ month: "long", day: "numeric", weekday: "long" });
export const weekdayInitial = dateFormatter({ weekday: "narrow" });
