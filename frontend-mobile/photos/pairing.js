// Which picked photo belongs to which imported bowl. A photo is {pick, facts}, and a bowl has the
// `photoName` cell of its row in the sheet.
import { hasPosition } from "@ramen-log/domain/geo/distance";
import { localDayOf, wallClockOf } from "@ramen-log/domain/records/localTime";

const EXTENSION = /\.(?:jpe?g|hei[cf]|png|webp|avif|gif)\b/i;

const decoded = (text) => {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
};

// Without folders, case or extension: IMG_1.HEIC often becomes img_1.jpg on its way to a sheet.
const nameKeyOf = (path) => path.split(/[/\\]/).pop().trim().normalize("NFKC").toLowerCase();

// A cell may hold a name, a path, a link, a Markdown image, or several of them.
const nameKeysIn = (cell) =>
  decoded(cell)
    .split(EXTENSION)
    .flatMap((text) => [text, ...text.split(/[\n,;、|"]|\]\(/)])
    .map(nameKeyOf)
    .filter(Boolean);

const nameOf = ({ pick }) => nameKeyOf(pick.name.split(EXTENSION)[0]);
const dayOf = ({ facts: { details } }) => details.eatenAt && localDayOf(details);

// In order of trust. Cameras reuse names such as IMG_0001, so the day settles a repeated one.
const RULES = [
  {
    reason: "name",
    keyOfPhoto: (photo) => `${dayOf(photo)} ${nameOf(photo)}`,
    keysOfBowl: (bowl) => nameKeysIn(bowl.photoName ?? "").map((key) => `${bowl.localDay} ${key}`),
  },
  { reason: "name", keyOfPhoto: nameOf, keysOfBowl: (bowl) => nameKeysIn(bowl.photoName ?? "") },
  { reason: "day", keyOfPhoto: dayOf, keysOfBowl: (bowl) => [bowl.localDay] },
];

// Maps each key to the one item that has it, or to null if several do.
const soleOwners = (items, keysOf) => {
  const owners = new Map();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) owners.set(key, owners.has(key) ? null : item);
  }
  return owners;
};

// Gives {bowl, photo, reason} in the order of `bowls`. Whatever is ambiguous stays unpaired.
export const pairPhotos = (photos, bowls) => {
  const [photosLeft, bowlsLeft] = [new Set(photos), new Set(bowls)];
  const pairs = new Map();
  for (const { reason, keyOfPhoto, keysOfBowl } of RULES) {
    const photoByKey = soleOwners(photosLeft, (photo) => [keyOfPhoto(photo)]);
    for (const [key, bowl] of soleOwners(bowlsLeft, keysOfBowl)) {
      const photo = photoByKey.get(key);
      if (!photosLeft.has(photo) || !bowlsLeft.has(bowl)) continue;
      pairs.set(bowl, { bowl, photo, reason });
      photosLeft.delete(photo);
      bowlsLeft.delete(bowl);
    }
  }
  return bowls.flatMap((bowl) => pairs.get(bowl) ?? []);
};

// The photo's time and place, where the bowl has none of its own. What the sheet said stays.
export const detailsFor = (bowl, details) => {
  const lacksTime = !bowl.hasTime && wallClockOf(bowl).endsWith("T12:00");
  const isSameDay = details.eatenAt && localDayOf(details) === localDayOf(bowl);
  const lacksPlace = !hasPosition(bowl) || bowl.placeIsApproximate;
  const { eatenAt, eatenOffset, lat, lng } = details;
  return {
    ...(lacksTime && isSameDay && { eatenAt, eatenOffset }),
    ...(lacksPlace &&
      hasPosition(details) && { lat, lng, placeId: null, placeIsApproximate: false }),
  };
};
