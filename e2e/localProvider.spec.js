import { createAttempt } from "../backend/test/support/signIn.js";
import { expect, expectAccessible, screenshot, test } from "./support/fixtures.js";

const LOOKS = [
  { locale: "en-US", colorScheme: "light", label: "Your name", error: "Enter a name." },
  { locale: "ja-JP", colorScheme: "dark", label: "名前", error: "名前を入力してください。" },
];

for (const { label, error, ...look } of LOOKS) {
  test.describe(`the local provider's page, ${look.locale} and ${look.colorScheme}`, () => {
    test.use({ ...look, viewport: { width: 360, height: 640 } });

    test("fits a small phone, and shows an error beside its field", async ({ page, server }) => {
      await page.goto(createAttempt(server.url).startUrl);
      await page.getByLabel(label).fill(" ");
      await page.getByRole("button").click();
      await expect(page.getByLabel(label)).toHaveAccessibleDescription(error);
      await expect(page.getByRole("link")).toBeInViewport({ ratio: 1 });
      await expectAccessible(page);
      await screenshot(page, `local-provider-${look.locale}`);
    });
  });
}
