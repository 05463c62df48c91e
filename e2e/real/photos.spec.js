import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import libheif from "libheif-js/wasm-bundle.js";
import sharp from "sharp";

import { expect, test } from "../support/fixtures.js";
import { syncedBowl } from "../support/photos.js";
import { bowlRow, logBowl, onScreen, searchFor } from "../support/screens.js";
import { formatOf, SAVED_FORMATS } from "../support/testPictures.js";

const DATA = process.env.REAL_DATA_DIR;
const PICTURE = /\.(jpe?g|heic|png|webp)$/i;
// Out of 255. Decoders differ in how they convert CMYK. Unconverted, the HEIC would be off by under 3.
const largestMeanError = (file) => (file.includes("cmyk") ? 15 : /heic$/i.test(file) ? 1.5 : 3);
const OFFSETS = {
  "HMD_Nokia_8.3_5G.jpg": 180,
  "IMG_5195.HEIC": -300,
  "chukasoba-shibata-001.jpg": 540,
};

// In two steps, because sharp crops in whole pixels of the result.
const tiny = async (image) => {
  const cropped = sharp(image, { autoOrient: true })
    .flatten({ background: "white" })
    .resize(800, 600);
  return sharp(await cropped.jpeg().toBuffer())
    .resize(40, 30)
    .raw()
    .toBuffer();
};

const meanError = async (...images) => {
  const [first, second] = await Promise.all(images.map(tiny));
  return first.reduce((sum, value, at) => sum + Math.abs(value - second[at]), 0) / first.length;
};

// sharp reads a HEIC's colour profile but not its pixels, so the two are put together in a JPEG.
const heicAsJpeg = async (file) => {
  const { icc, width, height } = await sharp(file).metadata();
  const [image] = new libheif.HeifDecoder().decode(readFileSync(file));
  const data = new Uint8ClampedArray(width * height * 4);
  await new Promise((resolve) => image.display({ data }, resolve));
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg()
    .toBuffer();
  const segment = Buffer.concat([Buffer.from("\xff\xe2\0\0ICC_PROFILE\0\x01\x01", "latin1"), icc]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
};

const expectFaithful = async (saved, file) => {
  for (const kind of ["photo", "thumbnail"]) {
    expect(await formatOf(saved[kind]), file).toEqual(SAVED_FORMATS[kind]);
  }
  const reference = /heic$/i.test(file) ? await heicAsJpeg(file) : file;
  expect(await meanError(saved.photo, reference), file).toBeLessThan(largestMeanError(file));

  const eatenOffset = OFFSETS[path.basename(file)];
  if (eatenOffset) expect(saved).toMatchObject({ eatenOffset, lat: expect.any(Number) });
};

for (const folder of ["photos-formats", "photos-orientation"]) {
  test(`every file of ${folder} becomes an upright 4:3 JPEG`, async ({
    page,
    openApp,
    account,
  }) => {
    const names = readdirSync(path.join(DATA, folder)).filter((name) => PICTURE.test(name));
    expect(names.length).toBeGreaterThan(0);
    await openApp();
    const aiko = await account();
    for (const name of names) {
      const file = path.join(DATA, folder, name);
      await logBowl(page, { shopName: name, photo: file });
      await expectFaithful(await syncedBowl(aiko, name), file);
    }
  });
}

test("every ramen photo is logged under its shop and found after a reload", async ({
  page,
  openApp,
  account,
}) => {
  const folder = path.join(DATA, "photos-ramen");
  const rows = readFileSync(path.join(folder, "SOURCE.txt"), "utf8")
    .split("\n")
    .map((line) => line.split("\t"))
    .filter(([name]) => PICTURE.test(name));
  expect(rows).toHaveLength(readdirSync(folder).filter((name) => PICTURE.test(name)).length);

  await openApp();
  for (const [name, shopName] of rows)
    await logBowl(page, { shopName, photo: path.join(folder, name) });
  await page.reload();

  const aiko = await account();
  for (const [name, shopName] of rows) {
    await searchFor(page, shopName);
    await expect(onScreen(page, "bowl-row")).toHaveCount(1);
    await expect(bowlRow(page, shopName).locator("img")).toHaveJSProperty("naturalWidth", 400);
    await expectFaithful(await syncedBowl(aiko, shopName), path.join(folder, name));
  }
});
