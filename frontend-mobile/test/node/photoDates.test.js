import assert from "node:assert/strict";
import { test } from "node:test";
import { crc32 } from "node:zlib";

import sharp from "sharp";

import { readMetadata } from "@/photos/metadata";

import { exifOf } from "../../../e2e/support/testPictures.js";

process.env.TZ = "Asia/Tokyo";

const detailsOf = async (bytes, name = "photo") => (await readMetadata(bytes, name)).details;

const xmpOf = (description) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmlns:exif="http://ns.adobe.com/exif/1.0/"
  xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" ${description}</rdf:Description></rdf:RDF></x:xmpmeta>`;

// sharp puts a PNG's XMP in a zTXt chunk. The standard, and phones' screenshots, use iTXt.
const withXmpChunk = (png, xmp) => {
  const AFTER_HEADER = 33;
  const chunk = Buffer.from(`....iTXtXML:com.adobe.xmp\0\0\0\0\0${xmp}....`);
  chunk.writeUInt32BE(chunk.length - 12);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([png.subarray(0, AFTER_HEADER), chunk, png.subarray(AFTER_HEADER)]);
};

const pictureWith = async ({ xmp, ...exif }, format = "jpeg") => {
  const picture = sharp({ create: { width: 8, height: 6, channels: 3, background: "red" } })
    .withExif(exif)
    .toFormat(format);
  if (!xmp) return picture.toBuffer();
  if (format === "png") return withXmpChunk(await picture.toBuffer(), xmpOf(xmp));
  return picture.withXmp(xmpOf(xmp)).toBuffer();
};

const gpsAt = (hours, minutes, GPSDateStamp = "2022:03:05") => ({
  IFD3: { GPSDateStamp, GPSTimeStamp: `${hours}/1 ${minutes}/1 5/10` },
});
const at = (eatenAt, eatenOffset = 540) => ({ eatenAt: `${eatenAt}.000Z`, eatenOffset });

const NOON = "2022:03:05 12:10:00";
const AT_ONE = exifOf({ taken: "2022:03:05 13:00:00" });
const IN_TOKYO = at("2022-03-05T03:10:00");
const TAGS = [
  ["a place of 0,0 is none", exifOf({ taken: NOON, lat: 0, lng: 0 }), IN_TOKYO],
  [
    "an offset and a place south and west",
    exifOf({ taken: NOON, offset: "-03:30", lat: -34, lng: -58 }),
    { ...at("2022-03-05T15:40:00", -210), lat: -34, lng: -58 },
  ],
  ["a place on the equator", exifOf({ lat: 0, lng: 32 }), { lat: 0, lng: 32 }],
  ["an impossible offset", exifOf({ taken: NOON, offset: "+99:00" }), IN_TOKYO],
  ["a clock that was never set", exifOf({ taken: "0000:00:00 00:00:00" }), {}],
  ["30 February, off the globe", exifOf({ taken: "2022:02:30 12:00:00", lat: 95, lng: 10 }), {}],
  ["no date anywhere", {}, {}],
  ["only CreateDate", { IFD2: { DateTimeDigitized: NOON } }, IN_TOKYO],
  [
    "CreateDate and its offset, behind a blank date",
    {
      IFD2: {
        DateTimeOriginal: "0000:00:00 00:00:00",
        DateTimeDigitized: NOON,
        OffsetTimeDigitized: "+01:00",
      },
    },
    at("2022-03-05T11:10:00", 60),
  ],
  ["only ModifyDate", { IFD0: { DateTime: NOON } }, IN_TOKYO],
  ["only the GPS tags", gpsAt(3, 10), IN_TOKYO],
  ["GPS tags from a phone with no fix", gpsAt(0, 0, "1970:01:01"), {}],
  ["only XMP, as an attribute", { xmp: 'xmp:CreateDate="2022-03-05T12:10:00.25">' }, IN_TOKYO],
  ["only XMP, in UTC", { xmp: 'exif:DateTimeOriginal="2022-03-05T03:10Z">' }, IN_TOKYO],
  [
    "XMP as an element with an offset, and a later edit",
    {
      xmp: "><photoshop:DateCreated>2022-03-05T12:10:00-05:00</photoshop:DateCreated>",
      IFD0: { DateTime: "2024:01:01 09:00:00" },
    },
    at("2022-03-05T17:10:00", -300),
  ],
  [
    "XMP with only a day",
    { xmp: 'photoshop:DateCreated="2022-03-05">' },
    { ...at("2022-03-05T03:00:00"), isDayOnly: true },
  ],
  ["broken XMP beside sound EXIF", { xmp: "<<", ...exifOf({ taken: NOON }) }, IN_TOKYO],
  ["13:00 at 17:00 GPS time", { ...AT_ONE, ...gpsAt(17, 0) }, at("2022-03-05T17:00:00", -240)],
  [
    "a fix four minutes old, in India",
    { ...AT_ONE, ...gpsAt(7, 26) },
    at("2022-03-05T07:30:00", 330),
  ],
  [
    "a fix that is days old",
    { ...AT_ONE, ...gpsAt(17, 0, "2022:03:01") },
    at("2022-03-05T04:00:00"),
  ],
  [
    "a stated offset beats the GPS time",
    { ...exifOf({ taken: NOON, offset: "+09:00" }), ...gpsAt(2, 10) },
    IN_TOKYO,
  ],
];

for (const [name, tags, expected] of TAGS) {
  test(`tags: ${name}`, async () => {
    for (const format of ["jpeg", "png", "webp"]) {
      assert.deepEqual(await detailsOf(await pictureWith(tags, format)), expected, format);
    }
  });
}

const THE_DAY = { ...at("2023-06-11T03:00:00"), isDayOnly: true };
const THE_TIME = at("2023-06-11T04:02:03");
const NAMES = {
  "IMG-20230611-WA0004.jpg": THE_DAY,
  "2023-06-11 月影.jpg": THE_DAY,
  "2023年6月11日_月影.jpeg": THE_DAY,
  "20230611_001.jpg": THE_DAY,
  "20230611_987654.jpg": THE_DAY,
  "IMG_20230611_130203.jpg": THE_TIME,
  "IMG20230611130203.heic": THE_TIME,
  "photo_2023-06-11_13-02-03.jpg": THE_TIME,
  "スクリーンショット 2023-06-11 13.02.03.png": THE_TIME,
  "WhatsApp Image 2023-06-11 at 1.02.03\u202fPM (1).jpeg": THE_TIME,
  "PXL_20230611_040203456.MP.jpg": THE_TIME,
  "1686456123000.jpg": THE_TIME,
  "IMG_2023.jpg": {},
  "DSC20231301.jpg": {},
  "1000000034.jpg": {},
  "2023061177_8412_n.jpg": {},
  "IMG_20990611_130203.jpg": {},
};

test("a file with no tags is dated by its name, if that holds a past date", async () => {
  const bare = await pictureWith({});
  for (const [name, expected] of Object.entries(NAMES)) {
    assert.deepEqual(await detailsOf(bare, name), expected, name);
  }
});

test("a name never beats the time of the shot, and beats only a later ModifyDate", async () => {
  const dated = async (tags) => detailsOf(await pictureWith(tags), "IMG-20230611-WA0004.jpg");
  assert.deepEqual(await dated(exifOf({ taken: NOON })), IN_TOKYO);
  assert.deepEqual(await dated({ IFD0: { DateTime: "2023:06:11 13:02:03" } }), THE_TIME);
  assert.deepEqual(await dated({ IFD0: { DateTime: "2025:01:01 09:00:00" } }), THE_DAY);
});

test("month 13 and hour 25 are no date, though Hermes's Date.parse may take them", async (t) => {
  t.mock.method(Date, "parse", () => 0);
  for (const taken of ["2022:13:05 12:00:00", "2022:03:05 25:00:00"]) {
    assert.deepEqual(await detailsOf(await pictureWith(exifOf({ taken }))), {}, taken);
  }
});
