import { imageSize } from "image-size";

import { isCutShort } from "@/photos/cutShort";
import { readShotDetails } from "@/photos/shotDetails";
import { AppError } from "@/utils/errors";

export const PHOTO_LIMITS = { bytes: 100 * 1024 * 1024, pixels: 250_000_000, batch: 2000 };

const headerOf = (bytes) => {
  try {
    return imageSize(bytes);
  } catch (cause) {
    throw new AppError("photo_unreadable", { cause });
  }
};

// A picked file's type, size, fingerprint, time and place. A bad one is refused before any pixel is decoded.
export const inspectPick = async (pick, fingerprintOf) => {
  if (pick.size > PHOTO_LIMITS.bytes) throw new AppError("photo_too_big");
  const bytes = await pick.read();
  const { type, width, height } = headerOf(bytes);
  const pixels = width * height;
  if (pixels > PHOTO_LIMITS.pixels) throw new AppError("photo_too_many_pixels");
  if (isCutShort(bytes, type)) throw new AppError("photo_cut_short");
  const [fingerprint, details] = await Promise.all([
    fingerprintOf(bytes),
    readShotDetails(bytes, pick.name),
  ]);
  return { type, pixels, fingerprint, details };
};
