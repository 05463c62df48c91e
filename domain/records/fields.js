import {
  checkTimestamp,
  checkUuid,
  listUpTo,
  numberWithin,
  required,
  textUpTo,
  validWhen,
  YEARS,
} from "./checks.js";

export const SOUP_TYPES = ["shoyu", "shio", "miso", "tonkotsu", "tsukemen", "other"];
export const FILTERS = ["none", "warm", "rich", "bright", "mono"];

const MOST = { tag: 15, tagCount: 8, stars: 5, offsetMinutes: 18 * 60 };

// Text lengths count characters as people see them.
const text = (maxLength) => ({ type: "text", maxLength, check: textUpTo(maxLength) });
const oneOf = (values) => ({ type: "text", check: validWhen((value) => values.includes(value)) });
const whole = (...range) => ({ type: "integer", check: numberWithin(Number.isInteger, ...range) });
const degrees = (most) => ({ type: "real", check: numberWithin(Number.isFinite, -most, most) });
const flag = { type: "boolean", check: validWhen((value) => typeof value === "boolean") };
const time = { type: "text", check: checkTimestamp };
const offset = whole(-MOST.offsetMinutes, MOST.offsetMinutes);
const uuid = { type: "text", check: checkUuid };
const tags = {
  type: "list",
  maxCount: MOST.tagCount,
  check: listUpTo(MOST.tagCount, required(textUpTo(MOST.tag))),
};

// Every field of a bowl. Add a new one at the end, as docs/records.md describes.
//   default   a field without one is required
//   group     fields that make no sense apart, and so are stamped and merged as one
//   threeWay  edits on two devices are both kept; see conflicts.js
//   searched  search reads it
//   shared    friends get it
export const FIELDS = {
  shopName: { ...text(60), searched: true, shared: true },
  soupType: { ...oneOf(SOUP_TYPES), default: "other", searched: true, shared: true },
  soupTags: { ...tags, default: Object.freeze([]), threeWay: true, searched: true, shared: true },
  stars: { ...whole(1, MOST.stars), shared: true },
  memo: { ...text(1000), default: "", threeWay: true, searched: true, shared: true },
  isFavorite: { ...flag, default: false, shared: true },
  eatenAt: { ...time, group: "time", shared: true },
  eatenOffset: { ...offset, default: null, group: "time", shared: true },
  lat: { ...degrees(90), default: null, group: "place", shared: true },
  lng: { ...degrees(180), default: null, group: "place", shared: true },
  placeId: { ...text(200), default: null, group: "place", shared: true },
  photoKey: { ...uuid, default: null, group: "photo", threeWay: true, shared: true },
  filter: { ...oneOf(FILTERS), default: "none", group: "photo", shared: true },
  dish: { ...text(60), default: "", searched: true, shared: true },
  shopReading: { ...text(120), default: "", searched: true, shared: true },
  atHome: { ...flag, default: false, shared: true },
  placeIsApproximate: { ...flag, default: false, group: "place", shared: true },
};

export const CONTENT_FIELDS = Object.keys(FIELDS);

const fieldsWhere = (test) => CONTENT_FIELDS.filter((field) => test(FIELDS[field], field));

// {field: its value of `property`}, for the fields that have one.
const byField = (property) =>
  Object.fromEntries(
    fieldsWhere((row) => property in row).map((field) => [field, FIELDS[field][property]]),
  );

export const THREE_WAY_FIELDS = fieldsWhere(({ threeWay }) => threeWay);
export const SEARCHED_FIELDS = fieldsWhere(({ searched }) => searched);
export const SHARED_FIELDS = fieldsWhere(({ shared }) => shared);
export const FIELD_DEFAULTS = Object.freeze(byField("default"));

// What a journal or a server holds if it does not list its fields.
export const ORIGINAL_FIELDS = CONTENT_FIELDS.slice(0, CONTENT_FIELDS.indexOf("filter") + 1);

// groupOf("lat") is ["lat", "lng", "placeId", "placeIsApproximate"], and groupOf("memo") ["memo"].
export const groupOf = (field) =>
  fieldsWhere(({ group }, other) => other === field || (group && group === FIELDS[field].group));

export const FIELD_GROUPS = fieldsWhere((_, field) => groupOf(field)[0] === field).map(groupOf);

export const LIMITS = {
  ...byField("maxLength"),
  ...MOST,
  ...YEARS,
  displayName: 30,
  recordsPerBatch: 800,
  recentForFriends: 20,
};

const trimmed = (value) => (typeof value === "string" ? value.trim() : value);

// The content fields as they are stored: defaults filled in and text trimmed, nothing else changed.
export const tidyContent = (input) => {
  const content = {};
  for (const field of CONTENT_FIELDS) {
    const value = input[field] ?? FIELD_DEFAULTS[field];
    content[field] = Array.isArray(value) ? value.map(trimmed) : trimmed(value);
  }
  return content;
};
