import { FILTERS } from "@ramen-log/domain/records/fields";
import sharp from "sharp";

import { bowlPicture } from "./support/bowlPicture.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { fileOf, pickFiles, storedFiles, syncedBowl } from "./support/photos.js";
import { bowlRow, fillBowl, logBowl, onScreen, saveBowl, startBowl } from "./support/screens.js";
import { formatOf, looksLike, SAVED_FORMATS } from "./support/testPictures.js";

// With no position, no shop fills itself in while a test is typing.
test.use({ permissions: ["camera"] });

// Between any two, some channel's mean differs by an amount that the eye sees at once.
const expectDistinctSwatches = async (page) => {
  const seen = [];
  for (const swatch of await page.getByTestId("filter-swatch").all()) {
    const { channels } = await sharp(await swatch.screenshot()).stats();
    for (const other of seen) {
      const gaps = channels.map(({ mean }, at) => Math.abs(mean - other[at].mean));
      expect(Math.max(...gaps)).toBeGreaterThan(12);
    }
    seen.push(channels);
  }
  expect(seen).toHaveLength(FILTERS.length);
};

test("acceptance 2: a shot is saved as 4:3 with the chosen filter", async ({
  page,
  openApp,
  account,
}) => {
  await openApp();
  for (const filter of FILTERS) await logBowl(page, { shopName: filter, filter });

  const aiko = await account();
  const plain = await syncedBowl(aiko, "none");
  for (const filter of FILTERS) {
    const saved = await syncedBowl(aiko, filter);
    expect(saved.filter).toBe(filter);
    for (const kind of ["photo", "thumbnail"]) {
      expect(await formatOf(saved[kind])).toEqual(SAVED_FORMATS[kind]);
      expect(await looksLike(filter, saved[kind], plain.photo), filter).toBe(true);
    }
  }
  await expect.poll(() => storedFiles(page, "originals")).toEqual([]);
});

test("two taps on the shutter before the camera is ready make one draft", async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const allowed = new Promise((resolve) => (window.startCamera = resolve));
    navigator.mediaDevices.getUserMedia = (wishes) => allowed.then(() => open(wishes));
  });
  await openApp();
  await onScreen(page, "open-camera").last().click();
  await onScreen(page, "shutter").dblclick();
  const { width, height } = await onScreen(page, "viewfinder").boundingBox();
  expect([width, width / height]).toEqual([page.viewportSize().width, 4 / 3]);
  await expectAccessible(page);
  await expectDistinctSwatches(page);

  await page.evaluate(() => window.startCamera());
  await onScreen(page, "shop-name").waitFor();
  await onScreen(page, "back").click();
  await expect(onScreen(page, "draft-row").locator("img")).toHaveCount(1);
  expect(await storedFiles(page, "originals")).toHaveLength(1);
});

test("two taps on Save while the photo is being prepared make one bowl and one photo", async ({
  page,
  openApp,
  account,
}) => {
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    const allowed = new Promise((resolve) => (window.startDrawing = resolve));
    Worker.prototype.postMessage = function (message, transfers) {
      if (message.argumentList?.[0]?.value?.blob)
        allowed.then(() => post.call(this, message, transfers));
      else post.call(this, message, transfers);
    };
  });
  await openApp();
  await startBowl(page);
  await fillBowl(page, { shopName: "月影", stars: 4 });
  await onScreen(page, "save").evaluate((save) => [save.click(), save.click()]);
  await expect(bowlRow(page, "月影")).toHaveCount(1);
  expect(await storedFiles(page, "own")).toEqual([]);

  await page.evaluate(() => window.startDrawing());
  await expect(bowlRow(page, "月影").locator("img")).toBeVisible();
  const aiko = await account();
  const { photoKey } = await syncedBowl(aiko, "月影");
  expect(await aiko.listBowls()).toHaveLength(1);
  expect(await storedFiles(page, "own")).toEqual([
    `${photoKey}.photo.jpg`,
    `${photoKey}.thumbnail.jpg`,
  ]);
});

test("a bowl with no photo can be given one by the camera", async ({ page, openApp, account }) => {
  await openApp();
  await onScreen(page, "open-camera").last().click();
  await onScreen(page, "no-photo").click();
  await fillBowl(page, { shopName: "月影", stars: 4 });
  await onScreen(page, "draft-photo").click();
  await onScreen(page, "photo-take").click();
  await onScreen(page, "shutter").click();
  await expect(onScreen(page, "shop-name")).toHaveValue("月影");
  await saveBowl(page);
  const { photo } = await syncedBowl(await account(), "月影");
  expect(await formatOf(photo)).toEqual(SAVED_FORMATS.photo);
});

test.describe("with the camera denied", () => {
  test.use({ permissions: [] });

  test("acceptance 10: it explains, offers the settings, and the library works", async ({
    page,
    openApp,
  }) => {
    await openApp();
    await onScreen(page, "open-camera").last().click();
    await expect(page.getByText("Camera access is off")).toBeVisible();
    await page.getByRole("button", { name: "Open settings" }).click();
    await expect(page.getByText("beside the address bar")).toBeVisible();
    await expectAccessible(page);

    await pickFiles(page, "pick-photo", fileOf(await bowlPicture()));
    await fillBowl(page, { shopName: "月影", stars: 4 });
    await saveBowl(page);
    await expect(bowlRow(page, "月影").locator("img")).toBeVisible();
  });
});
