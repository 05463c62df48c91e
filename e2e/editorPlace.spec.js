import { writeFile } from "node:fs/promises";
import path from "node:path";

import { runImport } from "../backend/test/support/placeImports.js";
import { scratchFolder } from "../scripts/lib/scratch.js";
import { audit } from "./support/audit.js";
import { deliverFix, editBowl, holdBackFixes, photoFile } from "./support/editor.js";
import { expect, test } from "./support/fixtures.js";
import { pickFiles, syncedBowl } from "./support/photos.js";
import { bowlRow, fillBowl, logBowl, onScreen, saveBowl, startBowl } from "./support/screens.js";

const TOKYO = { lat: 35.6812, lng: 139.7671 };
const SHIBUYA = { lat: 35.661, lng: 139.701 };
const YOKOHAMA = { lat: 35.4437, lng: 139.638 };
const NAGOYA = { lat: 35.1815, lng: 136.9066 };
const OSAKA = { lat: 34.6937, lng: 135.5023 };

const moveTo = (page, { lat, lng }) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });

const pickListing = async (page, typed, name) => {
  await fillBowl(page, { shopName: typed });
  await onScreen(page, "place-suggestion").filter({ hasText: name }).click();
  await expect(onScreen(page, "shop-name")).toHaveValue(name);
};

const expectSummary = (page, text) => expect(onScreen(page, "shot-summary")).toContainText(text);

test("a saved place stays when a starter shop or the bowl's own shop is picked", async ({
  page,
  openApp,
  account,
}) => {
  const user = await account();
  await user.addBowls([{ shopName: "Pinned", ...OSAKA }]);
  await openApp();
  await editBowl(page, "Pinned");
  await pickListing(page, "ichiran", "一蘭 渋谷店");
  await saveBowl(page);
  expect(await syncedBowl(user, "一蘭 渋谷店")).toMatchObject(OSAKA);

  await logBowl(page, { shopName: "Nagi" });
  await startBowl(page);
  await expect(onScreen(page, "shop-name")).toHaveValue("Nagi");
  await fillBowl(page, { stars: 3 });
  await saveBowl(page);
  await editBowl(page, "Nagi");
  await onScreen(page, "shop-suggestion").click();
  await onScreen(page, "shop-name").press("End");
  await page.keyboard.type(" Honten");
  await saveBowl(page);

  await page.getByRole("button", { name: "Rename" }).click();
  const renamed = { shopName: "Nagi Honten", ...TOKYO };
  const visits = async () => (await user.listBowls()).filter(({ photoKey }) => photoKey);
  await expect.poll(visits).toMatchObject([renamed, renamed]);
});

test("a starter shop pins the bowl roughly, and a far fix is one tap away", async ({
  page,
  openApp,
  account,
}) => {
  const user = await account();
  await holdBackFixes(page);
  await openApp();
  await startBowl(page);
  await pickListing(page, "ichiran", "一蘭 渋谷店");
  await deliverFix(page, { latitude: YOKOHAMA.lat, longitude: YOKOHAMA.lng });
  await expect(onScreen(page, "place-of-photo")).toContainText("Yokohama");
  await expect(onScreen(page, "place-of-shop")).toBeChecked();
  await expectSummary(page, "Shibuya, Tokyo (approximate)");
  await audit(page, "editor-two-places");
  await onScreen(page, "place-of-photo").click();
  await fillBowl(page, { stars: 1 });
  await saveBowl(page);
  expect(await syncedBowl(user, ({ stars }) => stars === 1)).toMatchObject(YOKOHAMA);

  await startBowl(page);
  await pickListing(page, "ichiran tokyo", "一蘭 渋谷店");
  await expectSummary(page, "Shibuya, Tokyo (approximate)");
  await fillBowl(page, { stars: 2 });
  await saveBowl(page);
  expect(await syncedBowl(user, ({ stars }) => stars === 2)).toMatchObject({
    ...SHIBUYA,
    placeIsApproximate: true,
  });
});

test("an imported listing moves a wrong pin in one tap, and holds under a shortened name", async ({
  page,
  server,
  openApp,
  account,
}) => {
  const list = path.join(scratchFolder(), "shops.csv");
  const rows = [`麺屋 月影,${NAGOYA.lat},${NAGOYA.lng}`, `夕凪亭,${OSAKA.lat},${OSAKA.lng}`];
  await writeFile(list, ["name,lat,lng", ...rows].join("\n"));
  expect((await runImport({ DATA_DIR: server.dataDir }, list)).status).toBe(0);
  const user = await account();
  await user.addBowls([{ shopName: "Misplaced", ...TOKYO }]);
  await openApp();

  await editBowl(page, "Misplaced");
  await pickListing(page, "月影", "麺屋 月影");
  await expect(onScreen(page, "place-of-saved")).toContainText("Tokyo");
  await onScreen(page, "place-of-shop").filter({ hasText: "Nagoya" }).click();
  await saveBowl(page);
  expect(await syncedBowl(user, "麺屋 月影")).toMatchObject(NAGOYA);

  await startBowl(page);
  await pickListing(page, "夕凪", "夕凪亭");
  await onScreen(page, "shop-name").press("End");
  await page.keyboard.press("Backspace");
  await fillBowl(page, { stars: 4 });
  await saveBowl(page);
  expect(await syncedBowl(user, "夕凪")).toMatchObject({ ...OSAKA, placeId: expect.any(String) });
});

test("time, place and a shop that filled itself in follow the photo", async ({
  page,
  openApp,
  account,
}) => {
  const user = await account();
  await user.addBowls([{ shopName: "Nagi", soupType: "shio", ...TOKYO }]);
  const swapIn = async (tags) => {
    await onScreen(page, "draft-photo").click();
    await pickFiles(page, "photo-choose", await photoFile(tags));
  };
  await openApp();
  await bowlRow(page, "Nagi").waitFor();
  await onScreen(page, "open-camera").last().click();
  await onScreen(page, "no-photo").click();
  await expect(onScreen(page, "shop-name")).toHaveValue("Nagi");
  await expectSummary(page, "Tokyo");

  await swapIn({ taken: "2025:03:05 12:10:00", lat: 43, lng: 141 });
  await expectSummary(page, /Mar 5, 2025.*Hokkaido/);
  await expect(onScreen(page, "eaten-at")).toHaveValue("2025-03-05T12:10");
  await expect(onScreen(page, "shop-name")).toHaveValue("");
  await expect(onScreen(page, "soup-shio")).not.toBeChecked();

  await swapIn();
  await expect(onScreen(page, "date-guess")).toBeVisible();
  await expect(onScreen(page, "eaten-at")).not.toHaveValue(/2025/);
  await expectSummary(page, "No location");

  const beforeRetake = new Date().toISOString();
  for (const control of ["draft-photo", "photo-take", "shutter"])
    await onScreen(page, control).click();
  await expect(onScreen(page, "shop-name")).toHaveValue("Nagi");
  await expect(onScreen(page, "date-guess")).toHaveCount(0);

  await onScreen(page, "draft-photo").click();
  await onScreen(page, "photo-remove").click();
  await expect(onScreen(page, "draft-photo")).toContainText("Add a photo");
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(onScreen(page, "draft-photo").locator("img").last()).toBeVisible();
  await fillBowl(page, { stars: 1 });
  await saveBowl(page);
  const saved = await syncedBowl(user, ({ stars }) => stars === 1);
  expect(saved).toMatchObject({ shopName: "Nagi", ...TOKYO, photo: expect.any(Buffer) });
  expect(saved.eatenAt > beforeRetake).toBe(true);

  await moveTo(page, OSAKA);
  await bowlRow(page, "Nagi").first().click();
  for (const control of ["log-again", "shutter", "star-2"]) await onScreen(page, control).click();
  await expectSummary(page, "Osaka");
  await saveBowl(page);
  const again = await syncedBowl(user, ({ stars }) => stars === 2);
  expect(again).toMatchObject({ shopName: "Nagi", soupType: "shio", ...OSAKA });
});

test("At home is one tap, is remembered there, and friends get no place", async ({
  page,
  openApp,
  account,
}) => {
  const [user, ben] = [await account(), await account("Ben")];
  await user.befriend(ben);
  await openApp();
  await startBowl(page);
  await expect(onScreen(page, "friends-see")).toContainText("also see its place");
  await onScreen(page, "at-home").click();
  await expect(page.getByText("Friends see the bowl, but not where it was.")).toBeVisible();
  await fillBowl(page, { stars: 1 });
  await saveBowl(page);

  await startBowl(page);
  await expect(onScreen(page, "at-home")).toBeChecked();
  await fillBowl(page, { shopName: "夜食", stars: 2 });
  await saveBowl(page);
  expect(await syncedBowl(user, "夜食")).toMatchObject({ atHome: true, ...TOKYO });
  const { recent } = await ben.call("GET", `/friends/${user.user.id}/records`);
  expect(recent).toMatchObject([{ lat: null }, { lat: null }]);

  await startBowl(page);
  await expect(onScreen(page, "at-home")).toBeChecked();
  await onScreen(page, "at-home").click();
  await expect(onScreen(page, "shop-name")).toHaveValue("");
  await expect(onScreen(page, "friends-see")).toContainText("friends never see the place");
});

test("the Place sheet finds own shops, tells how a search ended, and names the bowl", async ({
  page,
  server,
  openApp,
  account,
}) => {
  await (await account()).addBowls([{ shopName: "月影", ...OSAKA }]);
  await openApp();
  await startBowl(page);
  await onScreen(page, "pick-place").click();
  const sheet = page.getByRole("dialog");
  const results = sheet.getByTestId(/-suggestion$/);
  const search = (text) => onScreen(page, "place-search").fill(text);

  await search("一蘭 福岡");
  await expect(results).toHaveText([/一蘭 本社総本店/]);
  await search("zzzz");
  await expect(sheet).toContainText("No shop found");
  await search("fuunji");
  await expect(results).toHaveText([/風雲児/]);

  await server.stop();
  await search("月影");
  expect(await results.filter({ hasText: "風雲児" }).count()).toBe(0);
  await expect(sheet).toContainText("could not be reached");
  await results.click();
  await onScreen(page, "confirm-pin").click();
  await expect(onScreen(page, "shop-name")).toHaveValue("月影");
  await expect(onScreen(page, "place-summary")).toContainText("Osaka");
  await onScreen(page, "remove-place").click();
  await expect(onScreen(page, "place-summary")).toHaveText("No location");
});
