import { LIMITS } from "@ramen-log/domain/records/fields";
import { eatenAtWallClock } from "@ramen-log/domain/records/localTime";
import { checkTimestamp } from "@ramen-log/domain/records/validation";
import { createReader } from "exifreader/core";
import { avif, heic, jpeg, png, webp } from "exifreader/formats";
import { gps } from "exifreader/groups";
import { DateTimeOriginal, OffsetTimeOriginal } from "exifreader/tags/exif";

const reader = createReader({
  formats: [jpeg, heic, png, webp, avif],
  groups: [gps],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

const minutesOf = (offsetText = "") => {
  const [, sign, hours, minutes] = /^([+-])(\d\d):([0-5]\d)/.exec(offsetText) ?? [];
  const distance = hours * 60 + Number(minutes);
  if (!sign || distance > LIMITS.offsetMinutes) return null;
  return sign === "-" ? 0 - distance : distance;
};

// A camera whose clock was never set writes zeros or blanks.
const timeOf = ({ DateTimeOriginal: taken, OffsetTimeOriginal: offset } = {}) => {
  const wallClock = taken?.description.replace(/^(\d{4}):(\d\d):(\d\d) (.{8}).*/, "$1-$2-$3T$4");
  if (checkTimestamp(`${wallClock}Z`)) return {};
  return eatenAtWallClock(wallClock, minutesOf(offset?.description));
};

// Android's picker hides a photo's place by overwriting it with zeros.
const placeOf = ({ Latitude: lat, Longitude: lng } = {}) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : {};

// Whichever of {eatenAt, eatenOffset} and {lat, lng} the file states. Broken tags state nothing.
export const readShotDetails = async (bytes) => {
  const tags = await reader.load(bytes).catch(() => ({}));
  return { ...timeOf(tags.exif), ...placeOf(tags.gps) };
};
