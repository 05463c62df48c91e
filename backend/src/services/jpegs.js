import { JPEG_QUALITY, PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import { HttpError } from "../errors/errors.js";

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

let loading;
const loadSharp = () =>
  (loading ??= import("sharp").then(({ default: sharp }) => {
    // No picture is ever decoded twice, so a cache would only hold memory.
    sharp.cache(false);
    return sharp;
  }));

export const requireJpeg = async (kind, bytes) => {
  const refuse = (code, message) => {
    throw new HttpError(400, code, `The ${kind} ${message}.`, kind);
  };
  const refuseDamaged = () => refuse("not_jpeg", "is not a whole JPEG");
  if (!bytes) refuse("required", "is missing");
  // This keeps uploads away from sharp's other decoders.
  if (!JPEG_START.equals(bytes.subarray(0, JPEG_START.length))) refuseDamaged();

  const sharp = await loadSharp();
  const { width, height } = PHOTO_SIZES[kind];
  const found = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  if (found.width !== width || found.height !== height) {
    refuse("wrong_size", `must be ${width}×${height}, not ${found.width}×${found.height}`);
  }
  // The header alone says nothing of a file that was cut short. Shrinking reads it all, cheaply.
  await sharp(bytes, { limitInputPixels: width * height })
    .resize(width / 16)
    .raw()
    .toBuffer()
    .catch(refuseDamaged);
};

export const isWholeJpeg = (kind, bytes) =>
  requireJpeg(kind, bytes).then(
    () => true,
    (error) => (error instanceof HttpError ? false : Promise.reject(error)),
  );

export const enlargeThumbnail = async (bytes) => {
  const sharp = await loadSharp();
  return sharp(bytes)
    .resize(PHOTO_SIZES.photo)
    .jpeg({ quality: JPEG_QUALITY * 100 })
    .toBuffer();
};
