import { createReader } from "exifreader/core";
import { avif, heic, jpeg, png, webp } from "exifreader/formats";
import { gps, xmp } from "exifreader/groups";
import {
  DateTime,
  DateTimeDigitized,
  DateTimeOriginal,
  GPSDateStamp,
  GPSTimeStamp,
  OffsetTime,
  OffsetTimeDigitized,
  OffsetTimeOriginal,
} from "exifreader/tags/exif";

import { xmlParser } from "@/device/xmlParser";
import { shotTimeOf } from "@/photos/shotTime";

const reader = createReader({
  formats: [jpeg, heic, png, webp, avif],
  groups: [gps, xmp],
  tags: [
    DateTime,
    DateTimeDigitized,
    DateTimeOriginal,
    GPSDateStamp,
    GPSTimeStamp,
    OffsetTime,
    OffsetTimeDigitized,
    OffsetTimeOriginal,
  ],
  domParser: xmlParser,
});

// Android hides a photo's place by overwriting it with zeros.
const placeOf = ({ Latitude: lat, Longitude: lng } = {}) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : {};

// Whichever of {eatenAt, eatenOffset} and {lat, lng} the file states. Broken tags state nothing.
export const readShotDetails = async (bytes, name = "") => {
  const tags = await reader.load(bytes).catch(() => ({}));
  return { ...shotTimeOf(tags, name), ...placeOf(tags.gps) };
};
