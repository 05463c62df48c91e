import { readFile } from "node:fs/promises";

import { expect, expectAccessible, test } from "./support/fixtures.js";
import { bowlRow, onScreen } from "./support/screens.js";

const zoomOf = (page) =>
  onScreen(page, "pinch-box").evaluate(
    (box) => box.firstChild.getBoundingClientRect().width / box.getBoundingClientRect().width,
  );

// Two fingers on either side of the middle, moving from one distance apart to another.
const pinch = async (page, from, to) => {
  const { x, y, width, height } = await onScreen(page, "pinch-box").boundingBox();
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, gap) =>
    cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: gap
        ? [-1, 1].map((side) => ({ x: x + (width + side * gap) / 2, y: y + height / 2 }))
        : [],
    });
  await touch("touchStart", from);
  for (let step = 1; step <= 20; step++) await touch("touchMove", from + ((to - from) * step) / 20);
  await touch("touchEnd");
};

test("a photo zooms by pinch and by button, and saves to the library", async ({
  page,
  openApp,
  account,
}) => {
  const aiko = await account();
  const [{ photoKey }] = await aiko.addBowls([{ shopName: "月影", photo: true }]);
  await openApp();
  await bowlRow(page, "月影").click();
  await page.getByRole("button", { name: "Zoom into the photo" }).click();
  await onScreen(page, "zoom-in").waitFor();
  await expect(onScreen(page, "pinch-box").locator("img").last()).toHaveJSProperty(
    "naturalWidth",
    1600,
  );

  await pinch(page, 60, 320);
  await expect.poll(() => zoomOf(page)).toBeGreaterThan(1.5);

  await pinch(page, 340, 20);
  await expect.poll(() => zoomOf(page)).toBeCloseTo(1);
  await onScreen(page, "zoom-in").click();
  await expect.poll(() => zoomOf(page)).toBeCloseTo(2);
  await expectAccessible(page);

  const downloaded = page.waitForEvent("download");
  await page.getByRole("button", { name: "Save to library" }).click();
  const saved = await readFile(await (await downloaded).path());
  expect(saved.equals(await aiko.readPhoto(photoKey, "photo"))).toBe(true);
});
