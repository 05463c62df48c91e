import { audit } from "./support/audit.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { onScreen, openTab, signIn } from "./support/screens.js";

test.use({ viewport: { width: 360, height: 640 } });

test("the privacy page is on the server, behind Sign-in and in Settings, beside the data's credits", async ({
  page,
}) => {
  await page.goto("/privacy");
  await expectAccessible(page);
  const paragraphs = await page.locator("h2 ~ p").allTextContents();
  expect(paragraphs.length).toBeGreaterThan(5);
  await page.getByRole("link", { name: "日本語" }).click();
  await expect(page.getByRole("heading", { name: "保存される情報" })).toBeVisible();

  await page.goto("/");
  await onScreen(page, "sign-in-privacy").click();
  for (const text of paragraphs) await expect(onScreen(page, "privacy")).toContainText(text);
  await audit(page, "privacy");
  await onScreen(page, "back").click();

  await signIn(page);
  await openTab(page, "settings");
  await onScreen(page, "settings-privacy").click();
  await expect(onScreen(page, "privacy")).toContainText("Who sees it");
  await onScreen(page, "back").click();
  await onScreen(page, "settings-version").click();
  for (const credit of [/GeoNames.*CC BY 4/, /KANJIDIC2.*CC BY-SA 4/, /OpenCC.*Apache/]) {
    await expect(page.getByText(credit)).toBeAttached();
  }
});
