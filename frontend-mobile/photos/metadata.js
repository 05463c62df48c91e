// Its libraries are large, so a browser loads this file only after start-up.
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
  Orientation,
} from "exifreader/tags/exif";
import { imageSize } from "image-size";

import { xmlParser } from "@/device/xmlParser";
import { shotTimeOf } from "@/photos/shotTime";
import { AppError } from "@/utils/errors";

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
    Orientation,
  ],
  domParser: xmlParser,
});

// Android hides a photo's place by overwriting it with zeros.
const placeOf = ({ Latitude: lat, Longitude: lng } = {}) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : {};

const headerOf = (bytes) => {
  try {
    return imageSize(bytes);
  } catch (cause) {
    throw new AppError("photo_unreadable", { cause });
  }
};

// `details` holds whichever of {eatenAt, eatenOffset} and {lat, lng} the file states.
// Broken tags state nothing.
export const readMetadata = async (bytes, name) => {
  const { type, width, height } = headerOf(bytes);
  const tags = await reader.load(bytes).catch(() => ({}));
  return {
    type,
    pixels: width * height,
    orientation: Number(tags.exif?.Orientation?.value) || null,
    details: { ...shotTimeOf(tags, name), ...placeOf(tags.gps) },
  };
};
