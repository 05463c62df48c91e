import { audit } from "./support/audit.js";
import { TOKYO_STATION } from "./support/browser.js";
import { expect, test } from "./support/fixtures.js";
import { bowlRow, onScreen, openTab, searchFor } from "./support/screens.js";

const HERE = { lat: TOKYO_STATION.latitude, lng: TOKYO_STATION.longitude };
const SAPPORO = { lat: 43.055, lng: 141.353 };
const bowl = (day, shopName, soupType, stars, rest) => ({
  ...{ eatenAt: `${day}T03:00:00.000Z`, shopName, soupType, stars },
  ...rest,
});
const DIARY = [
  bowl("2024-12-14", "雪見", "miso", 5, SAPPORO),
  bowl("2024-12-02", "月影", "miso", 3, { ...HERE, dish: "特製味噌" }),
  bowl("2024-11-20", "月影", "miso", 4, HERE),
  bowl("2024-11-11", "月影", "shoyu", 5, HERE),
  bowl("2024-11-03", "星空", "shio", 5),
  bowl("2023-05-05", "星空", "shio", 4),
];

test.use({ viewport: { width: 360, height: 640 } });
test.beforeEach(async ({ page, account, openApp }) => {
  await (await account()).addBowls(DIARY);
  await openApp();
  await expect(bowlRow(page, "雪見")).toBeVisible();
});

const textsFromTop = (page, testId) =>
  onScreen(page, testId).evaluateAll((nodes) =>
    nodes
      .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((node) => node.textContent),
  );
const expectShops = (page, names) =>
  expect
    .poll(() => textsFromTop(page, "shop-row"))
    .toEqual(names.map((name) => expect.stringContaining(name)));

const expectEndClearOfCamera = async (page, listId, lastRow) => {
  await expect(async () => {
    await onScreen(page, listId).evaluate((list) => (list.scrollTop = list.scrollHeight));
    const row = await lastRow.boundingBox({ timeout: 1000 });
    expect(row.y + row.height).toBeLessThan((await onScreen(page, "open-camera").boundingBox()).y);
  }).toPass();
};

test("months have headings, and a list's end scrolls clear of the camera button", async ({
  page,
}) => {
  expect((await textsFromTop(page, "month-heading")).slice(0, 2)).toEqual([
    "December 20242 bowls",
    "November 20243 bowls",
  ]);
  await expectEndClearOfCamera(page, "bowl-list", bowlRow(page, "2023"));

  await openTab(page, "calendar");
  await onScreen(page, "month-title").click();
  await page.getByRole("radio", { name: "2024" }).click();
  await expect(onScreen(page, "year-figures")).toHaveText("5 bowls · 3 shops · 2 new");
  await expect(page.getByTestId(/^month-bar/)).toHaveCount(12);
  await expect(onScreen(page, "shop-row").first()).toContainText("月影");
  await audit(page, "year");
  await page.getByRole("button", { name: "December 2024, 2 bowls" }).click();
  await expectEndClearOfCamera(page, "calendar-list", bowlRow(page, "雪見"));
});

test("my best miso is three taps, and names each shop once", async ({ page }) => {
  for (const id of ["list-shops", "filter-by-soupType", "choose-miso"]) {
    await onScreen(page, id).click();
  }
  await expectShops(page, ["雪見", "月影"]);
  await audit(page, "shop-list");
  await onScreen(page, "order-by-visits").click();
  await expectShops(page, ["月影", "雪見"]);
  await searchFor(page, "特製");
  await expectShops(page, ["月影"]);
});

test("an empty search offers the shop at which the user stands", async ({ page }) => {
  await onScreen(page, "search").click();
  await onScreen(page, "shop-here").click();
  await expect(onScreen(page, "shop-page")).toContainText("特製味噌");
});

test("an edit that is left during a search is in view above the results", async ({ page }) => {
  await searchFor(page, "雪見");
  await expect(onScreen(page, "result-count")).toHaveText("1 bowl");
  await bowlRow(page, "雪見").click();
  await onScreen(page, "edit-bowl").click();
  await onScreen(page, "memo").fill("バター追加");
  await onScreen(page, "back").click();
  await expect(onScreen(page, "edit-bowl")).toBeVisible();
  await onScreen(page, "back").click();
  await expect(onScreen(page, "draft-row")).toBeInViewport();
  await expect(onScreen(page, "search")).toHaveValue("雪見");
});
