import { checkTimestamp } from "@ramen-log/domain/records/checks";
import { twoDigits } from "@ramen-log/domain/records/localTime";

// Date.parse is of no use here: each engine reads other spellings, and guesses where in doubt.

const DAY_MS = 24 * 60 * 60 * 1000;
const WESTERN_ORDERS = ["dmy", "mdy", "ymd"];
// In "era", a Japanese year comes first without its letter: 30.5.13 is in 2018.
const ORDERS = [...WESTERN_ORDERS, "era"];
const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const YEAR_BEFORE_ERA = { r: 2018, 令: 2018, h: 1988, 平: 1988, s: 1925, 昭: 1925 };
const HEISEI_YEARS = 31;
const EXCEL_DAY_ZERO = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };
// No diary is older, so a year of two digits can be told from most days.
const FIRST_SHORT_YEAR = 1980;

const WEEKDAY =
  /\([^()\d]*\)|[月火水木金土日]曜日?|(?<=[日 ])[月火水木金土日]\s*$|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/g;
const NOTE =
  /\((?!(?:[月火水木金土日]曜?日?|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?)\))[^()\d]+\)/i;
const FILLER = /(?<=\d)(st|nd|rd|th|t)\b|\b(of|at)\b|頃|ごろ/g;
const ERA = /^([rhs令平昭])[和成]?[. ]?(\d\d?|元)/;
const BETWEEN_PARTS = /[\s,./'’年月日‐–−-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/;
const CLOCK = new RegExp(
  [
    String.raw`(午前|午後)? ?(?<!\d)(\d\d?)`,
    String.raw`(?::(\d\d)(?::\d\d(?:[.,]\d+)?)?|時(\d\d?|半)?分?(?:\d\d?秒)?|(?= ?[ap]\.?m\b))`,
    String.raw`(?: ?([ap])\.?m\b\.?)?`,
    String.raw`(?: ?\(?((?:utc|gmt)[+-]\d\d?(?::?\d\d)?|[+-]\d\d(?::?\d\d)?|z\b|utc|gmt|jst)\)?)?`,
  ].join(""),
);
// The end of 11:30-12:00. Programs, which mean an offset by that, write seconds or a T as well.
const SPAN_END = /(?<=(?:^|[^t:\d])\d\d?:\d\d) ?[-–~〜] ?\d\d?(?::\d\d(?![:\d]| ?[ap]\.?m)|$)/;

const offsetOf = (zone) => {
  if (zone === "jst") return 9 * 60;
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d?):?(\d\d)?/.exec(zone) ?? [];
  const offset = hours * 60 + Number(minutes);
  return sign === "-" ? 0 - offset : offset;
};

// Gives {time: "19:30", offset?, isSpan} if the cell holds a time of day, and the `rest` of its text.
export const readTime = (cell) => {
  const whole = cell.normalize("NFKC").toLowerCase();
  const text = whole.replace(SPAN_END, "");
  const [clock, halfInKanji, hourText, minuteText, minuteInKanji, half, zone] =
    CLOCK.exec(text) ?? [];
  const isAfterNoon = half === "p" || halfInKanji === "午後";
  const hour = half || halfInKanji ? (hourText % 12) + (isAfterNoon ? 12 : 0) : Number(hourText);
  const minute = minuteInKanji === "半" ? 30 : Number(minuteText ?? minuteInKanji ?? 0);
  if (!clock || hourText > 23 || minute > 59) return { rest: text };
  return {
    time: `${twoDigits(hour)}:${twoDigits(minute)}`,
    offset: zone && offsetOf(zone),
    isSpan: text !== whole,
    rest: text.replace(clock, " ").trim(),
  };
};

const yearOf = (part) => {
  if (!/^\d\d$/.test(part)) return part;
  if (1900 + Number(part) >= FIRST_SHORT_YEAR) return `19${part}`;
  return 2000 + Number(part) <= new Date().getFullYear() ? `20${part}` : null;
};

const monthOf = (part) =>
  /^[a-z]{3,}$/.test(part) ? MONTHS.findIndex((name) => name.startsWith(part)) + 1 : part;

// Reiwa as far as it has run, and Heisei above that.
const yearOfEra = (part) => {
  const year = Number(part);
  if (!(year >= 1 && year <= HEISEI_YEARS)) return null;
  const isReiwa = YEAR_BEFORE_ERA.r + year <= new Date().getFullYear();
  return YEAR_BEFORE_ERA[isReiwa ? "r" : "h"] + year;
};

const dayInOrder = (parts, order) => {
  if (order === "era") return dayInOrder([yearOfEra(parts[0]), ...parts.slice(1)], "ymd");
  const [year, month, date] = [..."ymd"].map((letter) => parts[order.indexOf(letter)]);
  const day = `${yearOf(year)}-${twoDigits(monthOf(month))}-${twoDigits(date)}`;
  const isReal =
    /-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(day) && !checkTimestamp(`${day}T00:00Z`);
  return isReal ? day : undefined;
};

const partsOf = (text) =>
  text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .replace(ERA, (_, era, year) => YEAR_BEFORE_ERA[era] + (Number(year) || 1))
    .split(BETWEEN_PARTS)
    .filter(Boolean);

// An Excel date cell, given in ms as if in UTC, as "2021-04-02", "12:35" or both.
export const excelDateText = (ms) => {
  // Excel keeps a time as a fraction of a day, which can come out just short.
  const moment = new Date(Math.round(ms / 1000) * 1000).toJSON() ?? "";
  const [day, time] = [moment.slice(0, 10), moment.slice(11, 16)];
  // A cell with only a time falls on Excel's day zero.
  return [day >= "1905" && day, time !== "00:00" && time].filter(Boolean).join(" ");
};

// A date cell that lost its format shows as Excel's count of days.
const withDateFormat = (cell, dateSystem) =>
  /^[3-5]\d{4}(\.\d+)?$/.test(cell)
    ? excelDateText(EXCEL_DAY_ZERO[dateSystem] + cell * DAY_MS)
    : cell;

// Gives {day: "2021-04-02"} or, where that depends on the order of the numbers, {dayByOrder}.
// Either comes with any time and offset. Gives null for a cell that is no date.
export const readDate = (cell, dateSystem = 1900) => {
  const { rest, ...clock } = readTime(withDateFormat(cell, dateSystem));
  const text = rest.replace(WEEKDAY, " ").replace(FILLER, " ").trim();
  const parts = partsOf(text);
  if (parts.length !== 3) return null;

  const isYearFirst = /^\d{4}$/.test(parts[0]) || text.includes("年");
  if (isYearFirst || /[a-z]/.test(text)) {
    const day = isYearFirst
      ? dayInOrder(parts, "ymd")
      : (dayInOrder(parts, "dmy") ?? dayInOrder(parts, "mdy"));
    return day ? { ...clock, day } : null;
  }
  const readings = ORDERS.map((order) => [order, dayInOrder(parts, order)]).filter(
    ([, day]) => day,
  );
  return readings.length > 0 ? { ...clock, cell, dayByOrder: Object.fromEntries(readings) } : null;
};

// Whether readDate passed over words in brackets that are more than the weekday, as in 2021/4/2(夜).
export const hasNote = (cell) => NOTE.test(cell.normalize("NFKC"));

// Takes a column of what readDate gave. Gives {order} if the column settles it. Otherwise it gives
// the `orders` to choose from, and an `example` that tells them apart.
export const settleDateOrder = (dates) => {
  // A slip such as 31/4/13 fits an era alone, and must not rule out the other orders.
  const open = dates.filter((date) => WESTERN_ORDERS.some((order) => date?.dayByOrder?.[order]));
  const fitting = ORDERS.filter((order) => open.every(({ dayByOrder }) => dayByOrder[order]));
  const orders =
    fitting.length > 0
      ? fitting
      : ORDERS.filter((order) => open.some(({ dayByOrder }) => dayByOrder[order]));
  const readingsOf = ({ dayByOrder }) => new Set(orders.map((order) => dayByOrder[order]));
  const doubtful = open.filter((date) => readingsOf(date).size > 1);
  if (doubtful.length === 0) return { order: orders[0] };
  return {
    orders,
    example: doubtful.find((date) => !readingsOf(date).has(undefined)) ?? doubtful[0],
  };
};
