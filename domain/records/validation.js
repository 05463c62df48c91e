import { isLongerThan, isStorableText } from "../text/length.js";
import { CONTENT_FIELDS, FILTERS, LIMITS, SOUP_TYPES } from "./fields.js";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIMESTAMP = /^(\d{4})-(\d\d)-(\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export const isUuid = (value) => typeof value === "string" && UUID.test(value);

const isMissing = (value) => value === undefined || value === null || value === "";
const required = (check) => (value) => (isMissing(value) ? "required" : check(value));
const optional = (check) => (value) => (value === null ? null : check(value));
const validWhen = (test) => (value) => (test(value) ? null : "invalid");

const textUpTo = (limit) => (value) => {
  if (!isStorableText(value)) return "invalid";
  return isLongerThan(value, limit) ? "too_long" : null;
};

const numberWithin = (isNumber, least, most) => (value) => {
  if (!isNumber(value)) return "invalid";
  return value < least || value > most ? "out_of_range" : null;
};

export const checkTimestamp = required((value) => {
  const parts = typeof value === "string" && TIMESTAMP.exec(value);
  if (!parts || Number.isNaN(Date.parse(value))) return "invalid";
  const [year, month, day] = [Number(parts[1]), Number(parts[2]), Number(parts[3])];
  if (year < LIMITS.firstYear || year > LIMITS.lastYear) return "out_of_range";
  // Date.parse would turn 30 February into a day in March.
  return day > 28 && new Date(Date.UTC(year, month - 1, day)).getUTCDate() !== day
    ? "invalid"
    : null;
});

const checkTag = required(textUpTo(LIMITS.tag));

const checkTags = (tags) => {
  if (!Array.isArray(tags)) return "invalid";
  if (tags.length > LIMITS.tagCount) return "too_many";
  return tags.map(checkTag).find(Boolean) ?? null;
};

const FIELD_CHECKS = {
  shopName: required(textUpTo(LIMITS.shopName)),
  soupType: validWhen((value) => SOUP_TYPES.includes(value)),
  soupTags: checkTags,
  stars: required(numberWithin(Number.isInteger, 1, LIMITS.stars)),
  memo: textUpTo(LIMITS.memo),
  isFavorite: validWhen((value) => typeof value === "boolean"),
  eatenAt: checkTimestamp,
  eatenOffset: optional(
    numberWithin(Number.isInteger, -LIMITS.offsetMinutes, LIMITS.offsetMinutes),
  ),
  lat: optional(numberWithin(Number.isFinite, -90, 90)),
  lng: optional(numberWithin(Number.isFinite, -180, 180)),
  placeId: optional(textUpTo(LIMITS.placeId)),
  photoKey: optional(validWhen(isUuid)),
  filter: validWhen((value) => FILTERS.includes(value)),
};

// Takes tidied content. Gives a {field, code} for each field at fault.
export const findContentProblems = (content) => {
  const problems = [];
  for (const field of CONTENT_FIELDS) {
    const code = FIELD_CHECKS[field](content[field]);
    if (code) problems.push({ field, code });
  }
  if ((content.lat === null) !== (content.lng === null)) {
    problems.push({ field: content.lat === null ? "lat" : "lng", code: "required" });
  }
  return problems;
};
