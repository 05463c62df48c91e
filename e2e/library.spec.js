import { audit } from "./support/audit.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { fileOf, pickFiles, startBatch, storedFiles, syncedBowl } from "./support/photos.js";
import { fillBowl, logBowl, onScreen, openTab, saveBowl, startBowl } from "./support/screens.js";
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

test("photos of every format join the bowls of a sheet, upright, once the pairs are accepted", async ({
  page,
  openApp,
  account,
}) => {
  const named = [...ORIENTATIONS.map((turn) => ["webp", turn]), ["png", 6], ["avif", 6]];
  const files = await Promise.all(
    named.map(async ([format, orientation]) => {
      const picture = await quartersPicture({ width: 200, height: 300, format, orientation });
      return fileOf(picture, `${format}${orientation}.${format}`);
    }),
  );
  const sheet = [
    "date,shop,rating,image",
    "2022/3/6,Wrong pair,3,",
    "2022/3/5,月影,5,",
    ...files.map(({ name }) => `2021/4/2,${name},4,photos/${name}`),
  ];
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp();
  await openTab(page, "settings");
  await pickFiles(page, "settings-import", fileOf(Buffer.from(sheet.join("\n")), "diary.csv"));
  await onScreen(page, "import-confirm").click();
  const dated = [await takenOn(5, { lat: 43, lng: 141 }), await takenOn(6), await takenOn(7)];
  await pickFiles(page, "import-add-photos", [...files, ...dated]);

  const report = onScreen(page, "import-progress");
  await expect(report).toContainText("12 photos match imported bowls");
  await onScreen(page, "review-pairs").click();
  const wrongPair = onScreen(page, "photo-pair").filter({ hasText: "Wrong pair" });
  await expect(wrongPair.locator("img")).toHaveJSProperty("naturalWidth", 400);
  await wrongPair.click();
  await expect(page.getByText("2 photos become drafts.")).toBeVisible();
  await audit(page, "photo-pairs");
  await onScreen(page, "confirm").click();
  await expect(report).toContainText("11 photos added to their bowls");
  await expect(report).toContainText("2 drafts added");

  const aiko = await account();
  const withPhoto = (name) => syncedBowl(aiko, (bowl) => bowl.shopName === name && bowl.photoKey);
  expect(await withPhoto("月影")).toMatchObject({ eatenAt: "2022-03-05T03:10:00.000Z", lat: 43 });
  for (const { name } of files) {
    const { photo } = await withPhoto(name);
    expect(await layoutOf(photo), name).toEqual({ corners: UPRIGHT, isRound: true });
  }
});

test("a photo with no tags is dated by its name, or the editor says that it guessed", async ({
  page,
  openApp,
}) => {
  const bare = await quartersPicture();
  await openApp();
  await startBowl(page, { photo: fileOf(bare, "IMG-20230611-WA0004.jpg") });
  await expect(onScreen(page, "eaten-at")).toHaveValue("2023-06-11T12:00");
  await expect(page.getByText("This photo has no date in it")).toBeHidden();

  await onScreen(page, "draft-photo").click();
  await pickFiles(page, "photo-choose", fileOf(bare));
  await expect(page.getByText("This photo has no date in it")).toBeVisible();
});

test("a batch that is closed at 2 of 5 says that 3 photos were left", async ({ page, openApp }) => {
  await openApp();
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    let opened = 0;
    Worker.prototype.postMessage = function (message, transfers) {
      const isThirdPhoto = message.argumentList?.[0]?.value?.blob && ++opened === 3;
      if (!isThirdPhoto) post.call(this, message, transfers);
    };
  });
  await startBatch(page, await Promise.all([1, 2, 3, 4, 5].map((day) => takenOn(day))));
  await expect(onScreen(page, "import-progress")).toContainText("2 of 5");
  await page.reload();
  await expect(onScreen(page, "import-progress")).toContainText("stopped with 3 photos left");
});
