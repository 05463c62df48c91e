import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { unzipSync } from "fflate";

import { audit } from "./support/audit.js";
import { bowlPicture } from "./support/bowlPicture.js";
import { expect, test } from "./support/fixtures.js";
import { fileOf, pickFiles } from "./support/photos.js";
import { randomBowls, readWholeDiary } from "./support/randomBowls.js";
import { bowlRow, onScreen, openTab, searchFor } from "./support/screens.js";

test.use({ viewport: { width: 360, height: 640 } });

const asFile = (name, content) => ({ name, mimeType: "text/plain", buffer: Buffer.from(content) });

const chooseImport = async (page, name, content) => {
  await openTab(page, "settings");
  await pickFiles(page, "settings-import", asFile(name, content));
};

const downloadBy = async (page, testId) => {
  const started = page.waitForEvent("download");
  await onScreen(page, testId).click();
  const download = await started;
  expect(download.suggestedFilename()).toMatch(/^ramen-log-\d{4}-\d\d-\d\d\.zip$/);
  return readFile(await download.path());
};

test("an export reads without the app, and gives a second account every bowl and photo", async ({
  page,
  openApp,
  otherDevice,
  account,
}, testInfo) => {
  const aiko = await account();
  const memo = '=1+1\n<script>document.title = "ran"</script>';
  await aiko.addBowls([{ shopName: "麺屋 #1 100%", memo, photo: true }, ...randomBowls(7, 15)]);
  const diary = await readWholeDiary(aiko);
  await openApp();
  await openTab(page, "settings");
  await expect(onScreen(page, "settings-sync")).toContainText("Last synced");
  const zip = await downloadBy(page, "settings-export");
  await expect(page.getByText("Your export is ready")).toBeVisible();
  await audit(page, "export-ready");

  const bensPage = await otherDevice("Ben");
  await chooseImport(bensPage, "cut.zip", zip.subarray(0, -100));
  await expect(bensPage.getByText("It is cut short or damaged.")).toBeVisible();
  await pickFiles(bensPage, "choose-file", asFile("whole.zip", zip));
  await expect(bensPage.getByText("8 new bowls")).toBeVisible();
  await onScreen(bensPage, "import-confirm").click();
  await onScreen(bensPage, "import-done").click();
  const ben = await account("Ben");
  await expect.poll(async () => (await ben.listBowls()).length).toBe(8);

  await chooseImport(bensPage, "whole.zip", zip);
  await onScreen(bensPage, "import-confirm").click();
  await expect(bensPage.getByText("8 were already in your diary.")).toBeVisible();
  expect(await readWholeDiary(ben)).toEqual(diary);
  expect(await readWholeDiary(aiko)).toEqual(diary);

  for (const [name, bytes] of Object.entries(unzipSync(zip))) {
    await mkdir(path.dirname(testInfo.outputPath(name)), { recursive: true });
    await writeFile(testInfo.outputPath(name), bytes);
  }
  await page.context().setOffline(true);
  await page.goto(pathToFileURL(testInfo.outputPath("index.html")).href);
  await expect(page.locator("article")).toHaveCount(8);
  await expect(page.getByText(memo)).toBeVisible();
  await expect(page).toHaveTitle("Ramen Tasting Log");
  const photo = page.getByAltText("麺屋 #1 100%");
  await photo.scrollIntoViewIfNeeded();
  await expect(photo).toHaveJSProperty("naturalWidth", 1600);
});

test("Delete account offers an export, which counts the photos it cannot fetch before it is saved", async ({
  page,
  openApp,
  account,
}) => {
  await (
    await account()
  ).addBowls([{ shopName: "月影", eatenAt: "2026-03-01T03:00:00.000Z", photo: true }]);
  await page.context().route(/\/photos\/[^?]+$/, (route) => route.abort());
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await openApp();
  await expect(bowlRow(page, "月影").locator("img")).toBeVisible();
  await openTab(page, "settings");
  await onScreen(page, "delete-account").click();
  await onScreen(page, "export-first").click();
  await expect(
    page.getByText("1 photo could not be fetched, and is in it as a thumbnail."),
  ).toBeVisible();
  expect(downloads).toEqual([]);
  const pictures = (zip) => Object.keys(unzipSync(zip)).filter((name) => name.endsWith(".jpg"));
  expect(pictures(await downloadBy(page, "export-save"))).toEqual([
    "thumbnails/2026-03-01 月影.jpg",
  ]);

  // A photo that never comes holds the export until Cancel.
  await page.context().route(/\/photos\/[^?]+$/, () => {});
  await onScreen(page, "export-retry").click();
  await expect(onScreen(page, "transfer-progress")).toHaveText("Photos: 0 of 1");
  await audit(page, "export-running");
  await onScreen(page, "transfer-cancel").click();
  await page.context().unrouteAll();
  expect(pictures(await downloadBy(page, "settings-export"))).toContain(
    "photos/2026-03-01 月影.jpg",
  );
  expect(downloads).toHaveLength(2);
});

test("an export whose code cannot be fetched says so, and works on Retry", async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await openTab(page, "settings");
  await context.setOffline(true);
  await onScreen(page, "settings-export").click();
  await expect(page.getByText("No connection.")).toBeVisible();
  await context.setOffline(false);
  expect(Object.keys(unzipSync(await downloadBy(page, "export-retry")))).toContain("index.html");
});

test("a Shift_JIS diary is previewed, corrected, imported, given photos and taken back", async ({
  page,
  openApp,
  account,
}) => {
  // 日付, 店名 and 霞軒, as Japanese Excel saves them.
  const lines = [
    "\x93\xfa\x95\x74,\x93\x58\x96\xbc,What,Score,Price,No,Photo",
    "03/04/2019,\x89\xe0\x8c\xac,Miso ramen,8,950,1,IMG_1.jpg",
    "05/06/2019,Ivan,Shio,,1800,2,",
    "07/08/2019,,Shio,6,,3,",
  ];
  await openApp();
  await pickFiles(
    page,
    "first-import",
    asFile("日記.csv", Buffer.from(lines.join("\r\n"), "latin1")),
  );
  await expect(page.getByText("Its text is not UTF-8.")).toBeVisible();
  await audit(page, "import-refused");
  await onScreen(page, "encoding-Shift_JIS").click();

  await expect(page.getByText("Which day is 03/04/2019?")).toBeVisible();
  await expect(onScreen(page, "import-confirm")).toBeDisabled();
  for (const testId of ["dateOrder-dmy", "unratedStars-2", "keep-column-5", "column-for-dish"]) {
    await onScreen(page, testId).click();
  }
  await audit(page, "import-columns");
  await onScreen(page, "pick-column-2").click();
  await expect(onScreen(page, "preview-bowl").first()).toHaveText(
    /Apr 3, 2019霞軒★★★★☆Miso ramen\sMisoPrice: 950$/,
  );
  await expect(onScreen(page, "skipped-rows")).toHaveText("Line 4: it has no shop name");
  await audit(page, "import-preview");
  await onScreen(page, "import-confirm").click();
  await expect(page.getByText("2 bowls imported")).toBeVisible();
  await audit(page, "import-done");

  await pickFiles(page, "import-add-photos", fileOf(await bowlPicture(), "IMG_1.jpg"));
  await expect(onScreen(page, "review-pairs")).toBeVisible();
  const aiko = await account();
  const stored = async () =>
    (await aiko.listBowls())
      .map((bowl) => [bowl.shopName, bowl.dish, bowl.stars, bowl.memo])
      .sort();
  await expect.poll(stored).toEqual([
    ["Ivan", "Shio", 2, "Price: 1800"],
    ["霞軒", "Miso ramen", 4, "Price: 950"],
  ]);
  await searchFor(page, "unrated");
  await expect(onScreen(page, "bowl-row")).toHaveText([/Ivan/]);

  await openTab(page, "settings");
  await onScreen(page, "settings-take-back").click();
  await onScreen(page, "confirm").click();
  await expect.poll(stored).toEqual([]);
  await expect(onScreen(page, "settings-take-back")).toBeHidden();
});

test("a kill in the middle of an import leaves all of its rows or none", async ({
  page,
  openApp,
}) => {
  const sheet = `date,shop${"\n2021/4/2,凪".repeat(6000)}`;
  await openApp();
  await chooseImport(page, "long.csv", sheet);
  await onScreen(page, "import-confirm").click();
  await page.waitForFunction(() => /Bowls: [1-9]/.test(document.body.innerText));
  await page.goto("/");

  await chooseImport(page, "long.csv", sheet);
  await expect(onScreen(page, "import-preview")).toContainText(/6000 new bowls|6000 are already/);
});
