import { expect, test } from "./support/fixtures.js";
import { fillBowl, onScreen, saveBowl, startBowl } from "./support/screens.js";

const SMALL_PHONE = { width: 360, height: 640 };
const WITH_KEYBOARD = { ...SMALL_PHONE, height: SMALL_PHONE.height - 300 };

test.use({ viewport: SMALL_PHONE, locale: "ja-JP" });

const expectWhollyShown = (page, testId) =>
  expect(onScreen(page, testId)).toBeInViewport({ ratio: 0.99 });

test("shop, stars, soup and Save fit a small phone without scrolling", async ({
  page,
  openApp,
}) => {
  await openApp();
  await startBowl(page);
  for (const testId of ["shop-name", "star-5", "soup-shoyu", "soup-other", "save"]) {
    await expectWhollyShown(page, testId);
  }
});

test("the keyboard hides neither Save nor the field in use, nor the stars under the shop", async ({
  page,
  openApp,
}) => {
  await openApp();
  await startBowl(page);
  await fillBowl(page, { memo: "長いメモ\n".repeat(30) });
  for (const testId of ["shop-name", "dish", "memo", "new-tag"]) {
    await page.setViewportSize(SMALL_PHONE);
    await onScreen(page, testId).click();
    await page.setViewportSize(WITH_KEYBOARD);
    await expectWhollyShown(page, testId);
    await expectWhollyShown(page, "save");
    if (testId === "shop-name") await expectWhollyShown(page, "star-5");
  }
});

test("composition survives fresh suggestions and a sync", async ({
  page,
  context,
  openApp,
  account,
}) => {
  const user = await account();
  await user.addBowls([{ shopName: "にぼし屋" }, { shopName: "味噌亭" }]);
  await openApp();
  await startBowl(page);
  await expect(onScreen(page, "shop-suggestion")).toHaveCount(2);
  const field = onScreen(page, "shop-name");
  await field.evaluate((input) => {
    window.compositions = [];
    input.addEventListener("compositionend", ({ data }) => window.compositions.push(data));
  });
  const cdp = await context.newCDPSession(page);
  const compose = (text) =>
    cdp.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });

  for (const text of ["n", "に", "にb", "にぼ", "にぼs", "にぼし"]) await compose(text);
  await expect(onScreen(page, "shop-suggestion")).toHaveCount(1);
  await user.addBowls([{ shopName: "にぼし亭" }]);
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(onScreen(page, "shop-suggestion")).toHaveCount(2);
  await compose("煮干し");
  await cdp.send("Input.insertText", { text: "煮干し" });

  await expect(field).toHaveValue("煮干し");
  expect(await page.evaluate(() => window.compositions)).toEqual(["煮干し"]);
  await fillBowl(page, { stars: 5 });
  await saveBowl(page);
  await expect(onScreen(page, "bowl-row").getByText("煮干し", { exact: true })).toBeVisible();
});
