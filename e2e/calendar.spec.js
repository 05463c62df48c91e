import { expect, test } from "./support/fixtures.js";
import { bowlRow, onScreen, openTab } from "./support/screens.js";

const atNoon = (day, fields) => ({ eatenAt: `${day}T03:00:00.000Z`, ...fields });

// The page's clock is left alone, since sync compares it with the server's.
const openMonth = async (page, year, monthName) => {
  await openTab(page, "calendar");
  const title = onScreen(page, "month-title");
  await title.click();
  await page.getByRole("radio", { name: year }).click();
  await page
    .getByTestId(/^month-bar/)
    .and(page.getByLabel(`${monthName} ${year}`))
    .click();
  await expect(title).toContainText(`${monthName} ${year}`);
};

const swipeGrid = async (page, distance) => {
  const box = await onScreen(page, "month-grid").boundingBox();
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, travelled) =>
    cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints:
        type === "touchEnd" ? [] : [{ x: box.x + box.width / 2 + travelled, y: box.y + 100 }],
    });
  await touch("touchStart", 0);
  for (const share of [0.25, 0.5, 0.75, 1]) await touch("touchMove", distance * share);
  await touch("touchEnd");
};

test("acceptance 5: March reads 3 bowls, with shoyu 2 first", async ({
  page,
  openApp,
  account,
}) => {
  const aiko = await account();
  await aiko.addBowls([
    atNoon("2024-03-01", { shopName: "月影", soupType: "miso" }),
    atNoon("2024-03-31", { shopName: "凪", soupType: "shoyu" }),
    atNoon("2024-03-31", { shopName: "星", soupType: "shoyu" }),
    atNoon("2024-04-01", { soupType: "shio" }),
  ]);
  await openApp();
  await expect(bowlRow(page, "月影")).toBeVisible();
  await openMonth(page, "2024", "March");
  await expect(onScreen(page, "month-summary")).toHaveText(/^3 bowls\s*Shoyu 2\s*Miso 1$/);
  await expect(bowlRow(page, "月影")).toBeVisible();

  await page.getByRole("radio", { name: "Sunday, March 31, 2 bowls" }).click();
  await expect(onScreen(page, "bowl-row")).toHaveCount(2);
  await onScreen(page, "day-2024-03-02").click();
  await expect(page.getByText("No bowls on this day.")).toBeVisible();

  await swipeGrid(page, -140);
  await expect(onScreen(page, "month-summary")).toHaveText(/^1 bowl\s*Shio 1$/);
  await swipeGrid(page, 140);
  await expect(onScreen(page, "month-title")).toContainText("March 2024");

  await onScreen(page, "day-2024-03-01").click();
  await bowlRow(page, "月影").click();
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByTestId("confirm").click();
  await expect(onScreen(page, "month-summary")).toHaveText(/^2 bowls\s*Shoyu 2$/);
});

test.describe("in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a Tokyo bowl keeps its day, and one with no zone takes the phone's", async ({
    page,
    openApp,
    account,
  }) => {
    const eatenAt = "1996-03-31T15:30:00.000Z";
    const aiko = await account();
    await aiko.addBowls([
      { shopName: "Tokyo", eatenAt, eatenOffset: 540, soupType: "shoyu" },
      { shopName: "Anywhere", eatenAt, eatenOffset: null, soupType: "miso" },
    ]);
    await openApp();
    await expect(bowlRow(page, "Tokyo")).toBeVisible();

    await openMonth(page, "1996", "April");
    await expect(onScreen(page, "month-summary")).toHaveText(/^1 bowl\s*Shoyu 1$/);
    await onScreen(page, "day-1996-04-01").click();
    await expect(bowlRow(page, "Tokyo")).toBeVisible();
    await onScreen(page, "month-previous").click();
    await expect(onScreen(page, "day-1996-03-31")).toHaveAccessibleName(/1 bowl$/);

    await onScreen(page, "month-title").click();
    await page.getByRole("button", { name: "Today" }).click();
    await expect(page.getByRole("radio", { name: /^Today/ })).toBeChecked();
  });
});
