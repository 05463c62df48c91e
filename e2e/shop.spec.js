import { audit } from "./support/audit.js";
import { countInput } from "./support/editor.js";
import { expect, test } from "./support/fixtures.js";
import { bowlRow, fillBowl, onScreen, saveBowl, searchFor } from "./support/screens.js";

const IKEBUKURO = { lat: 35.73, lng: 139.711 };
const noonOn = (day) => `2025-03-${String(day).padStart(2, "0")}T03:00:00.000Z`;

const storedNames = (user) =>
  expect.poll(async () => {
    const counts = {};
    for (const { shopName } of await user.listBowls())
      counts[shopName] = (counts[shopName] ?? 0) + 1;
    return counts;
  });

test.use({ viewport: { width: 360, height: 640 } });

test("four taps and one typed name rename 20 bowls, with Undo, and one correction offers the same", async ({
  page,
  openApp,
  account,
}) => {
  const user = await account();
  await user.addBowls([
    ...Array.from({ length: 20 }, (_, at) => ({
      shopName: "一欄",
      eatenAt: noonOn(at + 2),
      lat: IKEBUKURO.lat + (at % 5) / 2500,
      lng: IKEBUKURO.lng,
    })),
    { shopName: "一欄", eatenAt: noonOn(1), lat: 34.7, lng: 135.5 },
  ]);
  await openApp();
  await bowlRow(page, "一欄").first().waitFor();
  const input = await countInput(page);

  await bowlRow(page, "一欄").first().tap();
  await onScreen(page, "bowl-shop").tap();
  await onScreen(page, "rename-shop").tap();
  await expect(onScreen(page, "new-shop-name")).toBeFocused();
  await onScreen(page, "new-shop-name").fill("一蘭");
  await onScreen(page, "confirm").tap();
  await expect(onScreen(page, "notice")).toContainText("20 bowls changed");
  expect(await input()).toEqual({ pointerdown: 4, keydown: 0, input: 1 });
  await expect(page.getByRole("heading", { name: "一蘭" })).toBeVisible();

  await page.getByRole("button", { name: "Undo" }).click();
  await expect(page.getByRole("heading", { name: "一欄" })).toBeVisible();
  await storedNames(user).toEqual({ 一欄: 21 });

  await onScreen(page, "back").click();
  await onScreen(page, "edit-bowl").click();
  await fillBowl(page, { shopName: "一蘭" });
  await saveBowl(page);
  await expect(onScreen(page, "notice")).toContainText("Rename the other 19 bowls at 一欄 too?");
  await page.getByRole("button", { name: "Rename" }).click();
  await storedNames(user).toEqual({ 一蘭: 20, 一欄: 1 });
});

test("a shop's page tells its history, hands it to other apps, and merges it with a neighbour", async ({
  page,
  context,
  openApp,
  account,
}) => {
  const user = await account();
  const shop = { shopName: "麺屋 月影", ...IKEBUKURO };
  await user.addBowls([
    { ...shop, eatenAt: noonOn(20), dish: "つけ麺", soupType: "tsukemen", stars: 3, photo: true },
    { ...shop, eatenAt: noonOn(20), dish: "塩そば", soupType: "shio", stars: 5 },
    { ...shop, eatenAt: noonOn(3), dish: "塩そば", stars: 4, shopReading: "めんや つきかげ" },
    { ...shop, shopName: "月影 本店", shopReading: "つきかげ ほんてん", eatenAt: noonOn(1) },
  ]);
  await openApp();
  await expect(bowlRow(page, "月影 本店")).toContainText("Tsukikage Honten");
  await bowlRow(page, "麺屋 月影").first().click();
  await onScreen(page, "bowl-shop").click();
  const texts = {
    "shop-reading": "Menya Tsukikage",
    "shop-town": "Near Ikebukuro, Tokyo",
    "shop-visits": "Visits2",
    "shop-average": "Average★ 4.0",
    "shop-first": "First visitMar 3, 2025",
    "shop-last": "Last visitMar 20, 2025",
    "shop-dish": ["塩そばShio · 2 bowls★ 4.5", "つけ麺Tsukemen · 1 bowl★ 3.0"],
  };
  for (const [testId, text] of Object.entries(texts)) {
    await expect(onScreen(page, testId)).toHaveText(text);
  }
  await audit(page, "shop");
  await onScreen(page, "shop-bowl").first().scrollIntoViewIfNeeded();
  await expect(onScreen(page, "shop-bowl")).toHaveCount(3);

  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await onScreen(page, "copy-shop-name").click();
  await expect(onScreen(page, "copy-shop-name")).toContainText("Copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("麺屋 月影");
  // The link leads outside, so it is only read.
  await page.evaluate(() => void (window.open = (url) => (window.openedUrl = url)));
  await onScreen(page, "open-in-maps").click();
  expect(await page.evaluate(() => window.openedUrl)).toContain("=35.730000,139.711000");

  await onScreen(page, "rename-shop").click();
  await onScreen(page, "new-shop-name").fill(" ");
  await onScreen(page, "confirm").click();
  await expect(page.getByText("Shop name required")).toBeVisible();
  await onScreen(page, "neighbour-shop").click();
  await expect(onScreen(page, "new-shop-name")).toHaveValue("月影 本店");
  await expect(onScreen(page, "new-shop-reading")).toHaveValue("つきかげ ほんてん");
  await expect(onScreen(page, "rename-effect")).toContainText("月影 本店 (1 visit) become one");
  await audit(page, "rename-shop");
  await onScreen(page, "new-shop-reading").fill("げつえい");
  await onScreen(page, "confirm").click();
  await expect(onScreen(page, "shop-visits")).toHaveText("Visits3");
  await expect(onScreen(page, "shop-reading")).toHaveText("Getsuei");
  await storedNames(user).toEqual({ "月影 本店": 4 });

  await onScreen(page, "log-here").click();
  await onScreen(page, "shutter").click();
  await expect(onScreen(page, "shop-name")).toHaveValue("月影 本店");
});

test("one tap gives a shop's imported bowls its place, so that its town finds them", async ({
  page,
  openApp,
  account,
}) => {
  const imported = [1, 2].map((day) => ({ shopName: "月影", eatenAt: noonOn(day) }));
  await (await account()).addBowls([{ shopName: "月影", ...IKEBUKURO }, ...imported]);
  await openApp();
  await searchFor(page, "ikebukuro");
  await expect(onScreen(page, "result-count")).toHaveText("1 bowl");
  await bowlRow(page, "月影").click();
  await onScreen(page, "bowl-shop").click();

  const offer = onScreen(page, "place-bowls");
  await expect(offer).toContainText("Pin the 2 bowls with no place here");
  await audit(page, "shop-unplaced");
  await offer.click();
  await page.getByRole("button", { name: "Undo" }).click();
  await onScreen(page, "back").click();
  await onScreen(page, "bowl-shop").click();
  await offer.click();
  await expect(offer).toHaveCount(0);
  await onScreen(page, "back").click();
  await expect(onScreen(page, "edit-bowl")).toBeVisible();
  await onScreen(page, "back").click();
  await expect(onScreen(page, "result-count")).toHaveText("3 bowls");
});

test("a diary of bowls eaten at home has no shops yet", async ({ page, openApp, account }) => {
  await (await account()).addBowls([{ shopName: "自宅" }]);
  await openApp();
  await onScreen(page, "list-shops").click();
  await expect(page.getByText("No shops yet")).toBeVisible();
});
