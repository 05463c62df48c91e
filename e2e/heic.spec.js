import { readFileSync } from "node:fs";

import { expect, test } from "./support/fixtures.js";
import { fileOf, pickFiles, syncedBowl } from "./support/photos.js";
import { fillBowl, logBowl, onScreen, saveBowl, startBowl } from "./support/screens.js";
import {
  colorErrorOf,
  formatOf,
  layoutOf,
  quartersPicture,
  SAVED_FORMATS,
  UPRIGHT,
} from "./support/testPictures.js";

// sharp cannot write HEIC. These are quartersPicture({icc, exif}), encoded with libheif's heif-enc.
const heicIn = (icc) => readFileSync(new URL(`./pictures/quarters-${icc}.heic`, import.meta.url));

test("a HEIC becomes a JPEG with its own colours, time and place", async ({
  page,
  openApp,
  account,
}) => {
  await openApp();
  const aiko = await account();
  for (const icc of ["srgb", "p3"]) {
    await logBowl(page, { shopName: icc, photo: fileOf(heicIn(icc), "IMG_1.HEIC") });
    const saved = await syncedBowl(aiko, icc);
    expect(saved).toMatchObject({ eatenAt: "2022-03-05T17:10:00.000Z", lat: 41, lng: -87 });
    for (const kind of ["photo", "thumbnail"]) {
      expect(await formatOf(saved[kind])).toEqual(SAVED_FORMATS[kind]);
      expect(await layoutOf(saved[kind])).toEqual({ corners: UPRIGHT, isRound: true });
      expect(await colorErrorOf(saved[kind]), icc).toBeLessThan(5);
    }
  }
});

test("a HEIC that cannot be read yet, or at all, says why and leaves the form", async ({
  page,
  openApp,
  account,
  server,
}) => {
  const heic = heicIn("p3");
  await openApp();
  await startBowl(page, { photo: fileOf(await quartersPicture()) });
  await fillBowl(page, { shopName: "月影", stars: 4, memo: "煮干し" });
  await onScreen(page, "draft-photo").click();

  await server.stop();
  await pickFiles(page, "photo-choose", fileOf(heic));
  await expect(page.getByText("Reading this photo needs a connection")).toBeVisible();

  await server.start();
  await pickFiles(page, "photo-choose", fileOf(heic.subarray(0, heic.length / 2)));
  await expect(page.getByText("part of the photo is missing")).toBeVisible();

  await pickFiles(page, "photo-choose", fileOf(heic));
  await expect(onScreen(page, "photo-choose")).toBeHidden();
  await saveBowl(page);
  expect(await syncedBowl(await account(), "月影")).toMatchObject({ stars: 4, memo: "煮干し" });
});
