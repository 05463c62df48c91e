import { expect, expectAccessible, test } from "./support/fixtures.js";
import { fileOf, pickFiles, startBatch, storedFiles, syncedBowl } from "./support/photos.js";
import { fillBowl, logBowl, onScreen, saveBowl, startBowl } from "./support/screens.js";
import {
  exifOf,
  formatOf,
  halfClearPicture,
  layoutOf,
  ORIENTATIONS,
  quartersPicture,
  SAVED_FORMATS,
  UPRIGHT,
} from "./support/testPictures.js";

const takenOn = async (day, { orientation, ...tags } = {}) => {
  const exif = exifOf({ taken: `2022:03:0${day} 12:10:00`, ...tags });
  return fileOf(
    await quartersPicture({ width: 600, height: 900, orientation, exif }),
    `${day}.jpg`,
  );
};

test("a batch makes dated, upright drafts, and reports what it skipped", async ({
  page,
  openApp,
  account,
}) => {
  const files = await Promise.all(ORIENTATIONS.map((day) => takenOn(day, { orientation: day })));
  await openApp();
  await startBatch(page, [...files, files[0], fileOf(Buffer.from("text"), "notes.jpg")]);
  const report = onScreen(page, "import-progress");
  await expect(report).toContainText("8 drafts added");
  await expect(report).toContainText("Skipped 1 photo that is already in your diary.");
  await expect(report).toContainText("notes.jpg: This file is damaged");
  await expectAccessible(page);

  await page.reload();
  await onScreen(page, "draft-row").first().click();
  for (const turn of ORIENTATIONS) {
    await expect(onScreen(page, "shop-name")).toHaveValue("");
    await fillBowl(page, { shopName: `Shop ${turn}`, stars: 3 });
    await onScreen(page, "save").click();
  }

  const aiko = await account();
  const times = [];
  for (const turn of ORIENTATIONS) {
    const saved = await syncedBowl(aiko, `Shop ${turn}`);
    times.push(saved.eatenAt);
    for (const kind of ["photo", "thumbnail"]) {
      expect(await formatOf(saved[kind])).toEqual(SAVED_FORMATS[kind]);
      expect(await layoutOf(saved[kind])).toEqual({ corners: UPRIGHT, isRound: true });
    }
  }
  expect(times.sort()).toEqual(ORIENTATIONS.map((day) => `2022-03-0${day}T03:10:00.000Z`));
});

test("an old photo brings its own time and place, and never the present position", async ({
  page,
  openApp,
  account,
}) => {
  await openApp();
  await logBowl(page, { shopName: "Hidden", photo: await takenOn(5, { lat: 0, lng: 0 }) });
  const abroad = await takenOn(6, { offset: "-08:00", lat: 34, lng: -118 });
  await logBowl(page, { shopName: "Abroad", photo: abroad });

  const aiko = await account();
  expect(await syncedBowl(aiko, "Hidden")).toMatchObject({
    eatenAt: "2022-03-05T03:10:00.000Z",
    lat: null,
  });
  expect(await syncedBowl(aiko, "Abroad")).toMatchObject({
    eatenAt: "2022-03-06T20:10:00.000Z",
    eatenOffset: -480,
    lat: 34,
    lng: -118,
  });
});

test("a bad file or a full disk is named, and the form stays", async ({
  page,
  openApp,
  account,
}) => {
  await openApp();
  await startBowl(page, { photo: await takenOn(5) });
  await fillBowl(page, { shopName: "月影", stars: 4, memo: "煮干し" });
  await onScreen(page, "draft-photo").click();

  const whole = await quartersPicture({ format: "webp" });
  await pickFiles(page, "photo-choose", fileOf(whole.subarray(0, whole.length / 2)));
  await expect(page.getByText("This file is damaged")).toBeVisible();

  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException("", "QuotaExceededError");
    };
  });
  await pickFiles(page, "photo-choose", fileOf(whole));
  await expect(page.getByText("out of storage")).toBeVisible();

  await pickFiles(page, "photo-choose", fileOf(await halfClearPicture()));
  await expect(onScreen(page, "photo-choose")).toBeHidden();
  await saveBowl(page);
  const saved = await syncedBowl(await account(), "月影");
  expect(saved.memo).toBe("煮干し");
  expect((await layoutOf(saved.photo)).corners).toEqual(["red", "white", "red", "white"]);
  expect(await storedFiles(page, "own")).toHaveLength(2);
});

test("a photo is turned, reframed and refiltered from its original", async ({
  page,
  openApp,
  account,
}) => {
  await openApp();
  await startBowl(page, {
    filter: "mono",
    photo: fileOf(await quartersPicture({ width: 1500, height: 500 })),
  });
  await fillBowl(page, { shopName: "月影", stars: 4 });
  await onScreen(page, "draft-photo").click();
  await onScreen(page, "photo-adjust").click();
  await onScreen(page, "crop-frame").waitFor();
  await onScreen(page, "rotate").click();
  await onScreen(page, "filter-none").click();
  await onScreen(page, "move-down").click();
  await expectAccessible(page);

  const { x, y, width, height } = await onScreen(page, "crop-picture").boundingBox();
  await page.mouse.move(x + width / 2, y + height - 4);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 4, { steps: 12 });
  await page.mouse.up();
  await expect(onScreen(page, "move-up")).toBeDisabled();
  await onScreen(page, "adjust-done").click();
  await saveBowl(page);

  const saved = await syncedBowl(await account(), "月影");
  expect(saved.filter).toBe("none");
  expect((await layoutOf(saved.photo)).corners).toEqual(["blue", "red", "blue", "red"]);
  for (const folder of ["originals", "previews"]) {
    await expect.poll(() => storedFiles(page, folder)).toEqual([]);
  }
});
