export const SOUP_TYPES = ["shoyu", "shio", "miso", "tonkotsu", "tsukemen", "other"];
export const FILTERS = ["none", "warm", "rich", "bright", "mono"];

// Text lengths count characters as people see them.
export const LIMITS = {
  shopName: 60,
  memo: 1000,
  tag: 15,
  tagCount: 8,
  stars: 5,
  placeId: 200,
  displayName: 30,
  firstYear: 1900,
  lastYear: 2199,
  offsetMinutes: 18 * 60,
  recordsPerBatch: 200,
  recentForFriends: 20,
};

// Fields in one group make no sense apart, so they are stamped and merged as one.
export const FIELD_GROUPS = [
  ["shopName"],
  ["soupType"],
  ["soupTags"],
  ["stars"],
  ["memo"],
  ["isFavorite"],
  ["eatenAt", "eatenOffset"],
  ["lat", "lng", "placeId"],
  ["photoKey", "filter"],
];

export const CONTENT_FIELDS = FIELD_GROUPS.flat();

export const FIELD_DEFAULTS = Object.freeze({
  soupType: "other",
  soupTags: Object.freeze([]),
  memo: "",
  isFavorite: false,
  eatenOffset: null,
  lat: null,
  lng: null,
  placeId: null,
  photoKey: null,
  filter: "none",
});

const trimmed = (value) => (typeof value === "string" ? value.trim() : value);

// The content fields as they are stored: defaults filled in and text trimmed, nothing else changed.
export const tidyContent = (input) => {
  const content = {};
  for (const field of CONTENT_FIELDS) {
    content[field] = trimmed(input[field] ?? FIELD_DEFAULTS[field]);
  }
  if (Array.isArray(content.soupTags)) content.soupTags = content.soupTags.map(trimmed);
  return content;
};
