import { randomUUID } from "node:crypto";
import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import sharp from "sharp";

// A time that many minutes into 2024.
export const minute = (count) => new Date(Date.UTC(2024, 0, 1, 0, count)).toISOString();

export const sampleRecord = (fields) => ({
  id: randomUUID(),
  shopName: "麺屋 月影",
  soupType: "shoyu",
  stars: 4,
  memo: "煮干しが強い",
  eatenAt: minute(0),
  createdAt: minute(0),
  updatedAt: minute(0),
  ...fields,
});

export const plainPicture = (size, background = "tan") =>
  sharp({ create: { ...size, channels: 3, background } });

// Gives {photo, thumbnail}: JPEGs of the two sizes that the server takes.
export const picturesFrom = async (image) => ({
  photo: await sharp(image).resize(PHOTO_SIZES.photo).jpeg().toBuffer(),
  thumbnail: await sharp(image).resize(PHOTO_SIZES.thumbnail).jpeg().toBuffer(),
});

export const samplePictures = async (colour) =>
  picturesFrom(await plainPicture(PHOTO_SIZES.thumbnail, colour).png().toBuffer());

// The same JPEGs at `bytes` each. A decoder ignores what follows a picture's end.
export const padded = (pictures, bytes) =>
  Object.fromEntries(
    Object.entries(pictures).map(([kind, jpeg]) => [kind, Buffer.concat([jpeg], bytes)]),
  );
