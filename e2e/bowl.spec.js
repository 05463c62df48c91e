import { expect, test } from "./support/fixtures.js";
import { bowlRow, fillBowl, onScreen, saveBowl } from "./support/screens.js";

const NAGI = {
  shopName: "ラーメン凪",
  dish: "特製塩そば",
  soupType: "shio",
  soupTags: ["煮干し"],
  memo: "細麺",
  photo: true,
};
let user;

test.beforeEach(async ({ page, openApp, account }) => {
  user = await account();
  await user.addBowls([
    { ...NAGI, eatenAt: "2025-03-02T03:00:00.000Z" },
    { shopName: "らーめん 凪", stars: 2, eatenAt: "2025-03-01T03:00:00.000Z" },
    { shopName: "月影", atHome: true, lat: 35.73, lng: 139.711, placeIsApproximate: true },
  ]);
  await openApp();
  await bowlRow(page, "ラーメン凪").click();
});

const storedBowls = (shopName) =>
  expect.poll(async () => (await user.listBowls()).filter((bowl) => bowl.shopName === shopName));

test("a bowl's page shows its record and other visits, and toggles favourite", async ({ page }) => {
  const detail = onScreen(page, "bowl-detail");
  for (const text of ["特製塩そば", "Shio", "煮干し", "細麺", "No location"])
    await expect(detail).toContainText(text);
  await expect(onScreen(page, "other-visit")).toHaveText([/らーめん 凪/]);

  await onScreen(page, "bowl-favourite").click();
  await expect(onScreen(page, "bowl-favourite")).toBeChecked();
  await storedBowls("ラーメン凪").toMatchObject([{ isFavorite: true }]);

  await onScreen(page, "back").click();
  await bowlRow(page, "月影").click();
  await expect(onScreen(page, "bowl-place")).toHaveText(
    "At home · Near Ikebukuro, Tokyo · Approximate",
  );
});

test("an edit that is left waits on Home, and the bowl changes only at Save", async ({ page }) => {
  await onScreen(page, "edit-bowl").click();
  await fillBowl(page, { memo: "細麺、替え玉" });
  await onScreen(page, "back").click();
  await expect(page.getByText("Your changes wait on Home")).toBeVisible();
  await expect(onScreen(page, "bowl-memo")).toHaveText("細麺");

  await onScreen(page, "back").click();
  await onScreen(page, "draft-row").click();
  await expect(onScreen(page, "memo")).toHaveValue("細麺、替え玉");
  await saveBowl(page);
  await storedBowls("ラーメン凪").toMatchObject([
    { memo: "細麺、替え玉", photoKey: expect.any(String) },
  ]);
});

test("Delete asks first, and Undo brings back the bowl with its photo", async ({ page }) => {
  await onScreen(page, "delete-bowl").click();
  await onScreen(page, "confirm-cancel").click();
  await onScreen(page, "edit-bowl").click();
  await onScreen(page, "editor-delete").click();
  await onScreen(page, "confirm").click();
  await page.getByRole("button", { name: "Undo" }).click();

  await expect(bowlRow(page, "ラーメン凪").locator("img")).toHaveJSProperty("naturalWidth", 400);
  await expect(page.getByTestId("pending-badge")).toHaveCount(0);
  await storedBowls("ラーメン凪").toHaveLength(1);
});

test("a deletion reaches the server once Undo has passed", async ({ page }) => {
  await onScreen(page, "delete-bowl").click();
  await onScreen(page, "confirm").click();
  await expect(onScreen(page, "bowl-row")).toHaveCount(2);
  await storedBowls("ラーメン凪").toHaveLength(0);
  await expect(page.getByRole("button", { name: "Undo" })).toHaveCount(0);
});

test("Log again needs only stars, and leaves nothing behind when abandoned", async ({ page }) => {
  await onScreen(page, "log-again").click();
  await onScreen(page, "no-photo").click();
  await expect(onScreen(page, "visit-note")).toContainText("3rd visit, last time 4 stars");
  await onScreen(page, "back").click();
  await onScreen(page, "log-again").click();
  await onScreen(page, "no-photo").click();
  await fillBowl(page, { stars: 5 });
  await saveBowl(page);

  await expect(bowlRow(page, "ラーメン凪")).toHaveCount(2);
  await expect(page.getByTestId("draft-row")).toHaveCount(0);
  const repeat = {
    stars: 5,
    soupType: "shio",
    soupTags: ["煮干し"],
    memo: "",
    photoKey: null,
    dish: "",
    // The shop has no place, so the bowl gets the phone's.
    lat: 35.6812,
  };
  await storedBowls("ラーメン凪").toContainEqual(expect.objectContaining(repeat));
});

test("tapping a tag searches for it", async ({ page }) => {
  await onScreen(page, "bowl-tag").click();
  await expect(onScreen(page, "search")).toHaveValue("煮干し");
  await expect(onScreen(page, "bowl-row")).toHaveCount(1);
});
