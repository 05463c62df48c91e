// When a photo was taken, as {eatenAt, eatenOffset}. Each source gives null if it has no true date.
import {
  deviceOffsetAt,
  eatenAtWallClock,
  localDayOf,
  twoDigits,
} from "@ramen-log/domain/records/localTime";
import { checkTimestamp } from "@ramen-log/domain/records/validation";
import minBy from "lodash/minBy";
import range from "lodash/range";

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

// The world's offsets from UTC, in minutes.
const ZONES = [...range(-720, 841, 60), -570, -210, -150, 210, 270, 330, 345, 390, 570, 630];
// A GPS time is that of the last fix, which can be a little older than the shot.
const GPS_LAG_MINUTES = 10;

// EXIF writes "2022:03:05 12:10:00", and XMP "2022-03-05T12:10:00.25+09:00" or only the day.
const TAG_DATE = /^(\d{4})\D(\d\d)\D(\d\d)(?:[ T](\d\d):(\d\d)(?::(\d\d))?[.\d]*(.*))?/;

const NAME_DAY = /(?:^|\D)((?:19|20)\d\d)(?:(\d\d)(\d\d)|[-_.年](\d\d?)[-_.月](\d\d?))(.*)/;
const NAME_TIME = /^(?:[-_ T]| at )?(\d\d?)[-_.:]?(\d\d)[-_.:]?(\d\d)(?:\d{3})?(?!\d)\s?([AP]M)?/;
// Chat apps name a saved photo by its milliseconds since 1970.
const NAME_MILLISECONDS = /^(?:FB_IMG_|line_|mmexport)?(1\d{12})\D/i;

const atMoment = (moment) => {
  const eatenAt = new Date(moment).toISOString();
  return { eatenAt, eatenOffset: deviceOffsetAt(eatenAt) };
};

// A camera whose clock was never set writes zeros or blanks. A day with no time gets its noon.
const atWallClock = ([year, month, day, hours, minutes = 0, seconds = 0], offsetAt) => {
  const [date, time] = [
    [year, month, day],
    [hours ?? 12, minutes, seconds],
  ].map((parts) => parts.map(twoDigits));
  const wallClock = `${date.join("-")}T${time.join(":")}`;
  if (checkTimestamp(`${wallClock}Z`) || hours > 23 || minutes > 59 || seconds > 59) return null;
  if (hours === undefined) return { ...eatenAtWallClock(wallClock), isDayOnly: true };
  return eatenAtWallClock(wallClock, offsetAt?.(wallClock));
};

const inUtc = (parts) => {
  const time = atWallClock(parts, () => 0);
  return time && { ...time, ...atMoment(time.eatenAt) };
};

const offsetIn = (text = "") => {
  const [, sign, hours, minutes] = /^([+-])(\d\d):([0-5]\d)/.exec(text) ?? [];
  const distance = hours * 60 + Number(minutes);
  if (!sign || distance > Math.max(...ZONES)) return null;
  return sign === "-" ? 0 - distance : distance;
};

const gpsTimeOf = ({ GPSDateStamp: date, GPSTimeStamp: time }) => {
  const [, ...day] = /^(\d{4})\D(\d\d)\D(\d\d)/.exec(date?.description) ?? [];
  // A phone with no fix writes the first day of 1970.
  if (!(day[0] > 1970)) return null;
  return inUtc([...day, ...(time?.description.split(":").map(Math.floor) ?? [])]);
};

// The camera's clock is local and GPS time is UTC, so the gap between them is the zone.
const offsetByGps = (wallClock, gpsTime) => {
  if (!gpsTime || gpsTime.isDayOnly) return null;
  const gap = (Date.parse(`${wallClock}Z`) - Date.parse(gpsTime.eatenAt)) / MINUTE_MS;
  const zone = minBy(ZONES, (offset) => Math.abs(offset - gap));
  return Math.abs(zone - gap) <= GPS_LAG_MINUTES ? zone : null;
};

const timeInTag = (tag, offsetAt) => {
  const [, ...parts] = TAG_DATE.exec(tag?.description) ?? [];
  const zone = parts.pop();
  if (zone === "Z") return inUtc(parts);
  return atWallClock(parts, (wallClock) => offsetIn(zone) ?? offsetAt(wallClock));
};

const dateInName = (name) => {
  const [, year, month, day, spacedMonth, spacedDay, rest = ""] = NAME_DAY.exec(name) ?? [];
  const date = [year, month ?? spacedMonth, day ?? spacedDay];
  const [hasTime, hours, minutes, seconds, half] = NAME_TIME.exec(rest) ?? [];
  const time = [half ? (hours % 12) + (half === "PM" ? 12 : 0) : hours, minutes, seconds];
  // Google's Pixel names its photos in UTC.
  const timed = hasTime && (name.startsWith("PXL_") ? inUtc : atWallClock)([...date, ...time]);
  // With more digits after it, the "day" is the start of some other number.
  return timed || (/^\d/.test(rest) ? null : atWallClock(date));
};

const timeInName = (name) => {
  const [, milliseconds] = NAME_MILLISECONDS.exec(name) ?? [];
  const time = milliseconds ? atMoment(Number(milliseconds)) : dateInName(name);
  return time && Date.parse(time.eatenAt) < Date.now() + DAY_MS ? time : null;
};

// Takes exifreader's tags and the file's name. `isDayOnly` marks a time of day that is not known.
export const shotTimeOf = ({ exif = {}, xmp = {} }, name) => {
  const gpsTime = gpsTimeOf(exif);
  const read = (tag, offsetTag) =>
    timeInTag(
      tag,
      (wallClock) =>
        offsetIn(offsetTag?.description) ??
        offsetByGps(wallClock, gpsTime) ??
        offsetIn(exif.OffsetTime?.description),
    );

  // A file is named and changed at the shot or later, so the earlier day is the nearer one.
  const laterTimes = [
    read(exif.DateTime, exif.OffsetTime) ?? read(xmp.ModifyDate),
    timeInName(name),
  ];
  return (
    read(exif.DateTimeOriginal, exif.OffsetTimeOriginal) ??
    read(xmp.DateTimeOriginal) ??
    read(exif.DateTimeDigitized, exif.OffsetTimeDigitized) ??
    read(xmp.DateCreated) ??
    read(xmp.CreateDate) ??
    gpsTime ??
    minBy(laterTimes.filter(Boolean), localDayOf)
  );
};
