// A check takes a value and gives the code of what is wrong with it, or null.
import { isLongerThan, isStorableText } from "../text/length.js";

export const YEARS = { firstYear: 1900, lastYear: 2199 };

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIMESTAMP = /^(\d{4})-(\d\d)-(\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

const isMissing = (value) => value === undefined || value === null || value === "";

export const required = (check) => (value) => (isMissing(value) ? "required" : check(value));

export const validWhen = (test) => (value) => (test(value) ? null : "invalid");

export const textUpTo = (limit) => (value) => {
  if (!isStorableText(value)) return "invalid";
  return isLongerThan(value, limit) ? "too_long" : null;
};

export const numberWithin = (isNumber, least, most) => (value) => {
  if (!isNumber(value)) return "invalid";
  return value < least || value > most ? "out_of_range" : null;
};

export const listUpTo = (count, checkItem) => (items) => {
  if (!Array.isArray(items)) return "invalid";
  if (items.length > count) return "too_many";
  return items.map(checkItem).find(Boolean) ?? null;
};

export const checkUuid = validWhen((value) => typeof value === "string" && UUID.test(value));

export const checkTimestamp = required((value) => {
  const parts = typeof value === "string" && TIMESTAMP.exec(value);
  if (!parts || Number.isNaN(Date.parse(value))) return "invalid";
  const [year, month, day] = [Number(parts[1]), Number(parts[2]), Number(parts[3])];
  if (year < YEARS.firstYear || year > YEARS.lastYear) return "out_of_range";
  // Date.parse would turn 30 February into a day in March, and on Hermes it takes month 13.
  if (month < 1 || month > 12 || day < 1) return "invalid";
  return day > 28 && new Date(Date.UTC(year, month - 1, day)).getUTCDate() !== day
    ? "invalid"
    : null;
});
