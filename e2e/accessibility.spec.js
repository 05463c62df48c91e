import { audit } from "./support/audit.js";
import { bowlPicture } from "./support/bowlPicture.js";
import { failToDraw } from "./support/crash.js";
import { expect, test } from "./support/fixtures.js";
import { doubleText } from "./support/largeText.js";
import { findLayoutFaults } from "./support/layoutFaults.js";
import { fileOf, startBatch } from "./support/photos.js";
import { relaunchWithPrefs } from "./support/prefs.js";
import { logBowl, onScreen, reconnect, searchFor, signIn } from "./support/screens.js";

test.use({ viewport: { width: 360, height: 640 } });

const BOWL = {
  shopName: "自家製麺と煮干し中華そば 月影 Kabukichogoldengai Branch",
  soupType: "tonkotsu",
  soupTags: ["煮干し", "こってり", "very thick soup"],
  memo: "煮干しが強い。The broth gets better with every spoonful, so come early and come hungry.",
  isFavorite: true,
  photo: true,
  lat: 35.69,
  lng: 139.7,
};
const LONG_NAME = "Maximiliana Featherstonehaugh";

// `visit` taps a control, waits for what it opens and audits that. `peek` closes it again.
const tourOf = (page) => {
  const first = (testId) => onScreen(page, testId).first();
  const tap = (testId) => first(testId).click();
  const visit = async (control, arrival) => {
    await tap(control);
    await first(arrival).waitFor();
    await audit(page, `${control} to ${arrival}`);
  };
  const peek = async (control) => {
    await tap(control);
    const dialog = page.getByRole("dialog");
    await dialog.waitFor();
    await audit(page, control);
    await dialog.getByRole("button", { name: /^(Close|Cancel)$/ }).click();
    await dialog.waitFor({ state: "detached" });
  };
  return { first, tap, visit, peek };
};

test("the audit finds text that outgrows a fixed height", async ({ page }) => {
  await page.goto("/");
  const fixHeight = (element) => {
    element.style.flex = "none";
    element.style.height = `${element.offsetHeight}px`;
  };
  await page.getByText("Your diary is private").evaluate(fixHeight);
  await page.getByRole("heading").locator("..").evaluate(fixHeight);
  expect(await page.evaluate(findLayoutFaults)).toEqual([]);

  // Whether the heading spills too depends on the machine's fonts.
  await page.evaluate(doubleText);
  expect(await page.evaluate(findLayoutFaults)).toEqual(
    expect.arrayContaining([
      expect.stringContaining("Taller than what holds it: Remember every bowl"),
      expect.stringContaining("Too low for its lines: Your diary is private"),
    ]),
  );
});

test("sign-in, the empty tabs and settings are accessible", async ({ page }) => {
  const { first, tap, visit, peek } = tourOf(page);
  await page.goto("/");
  await first("sign-in").waitFor();
  await audit(page, "sign-in");
  await signIn(page, LONG_NAME);
  await page.getByText("No bowls yet").waitFor();
  await audit(page, "empty home");
  await tap("tab-friends");
  await page.getByText("No friends yet").waitFor();
  await audit(page, "empty friends");

  await visit("tab-settings", "sign-out");
  await peek("sign-out");
  await peek("delete-account");
  await visit("settings-appearance", "theme-dark");
  await tap("back");
  await visit("settings-guide", "guide-map");
  await tap("back");
  await visit("settings-version", "licence-row");
  await peek("licence-row");

  await relaunchWithPrefs(page, { lastSeenVersion: "0.9.0" });
  await first("got-it").waitFor();
  await audit(page, "whats new");
});

test("the camera and the editor are accessible", async ({ page, openApp }) => {
  const { tap, visit, peek } = tourOf(page);
  await openApp();
  await visit("open-camera", "shutter");
  await visit("shutter", "shop-name");
  await tap("save");
  await page.getByText("Shop name required").waitFor();
  await visit("more-tags", "new-tag");
  await peek("pick-place");
  await peek("discard-draft");
  await visit("draft-photo", "photo-adjust");
  await visit("photo-adjust", "crop-picture");
  await tap("adjust-done");
  await onScreen(page, "save").waitFor();
  await visit("back", "draft-row");
});

test.describe("with the camera denied", () => {
  test.use({ permissions: [] });

  test("its explanation is accessible", async ({ page, openApp }) => {
    await openApp();
    await tourOf(page).visit("open-camera", "open-settings");
  });
});

test("Home, a bowl, the map and the calendar are accessible", async ({
  page,
  openApp,
  account,
}) => {
  const { first, tap, visit, peek } = tourOf(page);
  const aiko = await account();
  await aiko.addBowls([BOWL, BOWL, { soupType: "tsukemen" }, { soupType: "shoyu" }]);
  await openApp();
  await first("bowl-row").waitFor();
  await audit(page, "home");
  await peek("filter-by-soupType");
  await visit("bowl-row", "bowl-memo");
  await peek("delete-bowl");
  await visit("bowl-photo", "zoom-in");
  await page.getByRole("button", { name: /^(Back|Close)$/ }).click();
  await first("bowl-memo").waitFor();
  await tap("back");
  await searchFor(page, "煮干");
  await first("match").waitFor();
  await audit(page, "search");

  await visit("tab-map", "pin-favourite");
  await peek("pin-favourite");
  await visit("tab-calendar", "month-summary");
  await peek("month-title");
});

test("a failed upload and a crash are accessible", async ({ page, openApp }) => {
  const { first, tap } = tourOf(page);
  await openApp();
  await page.route(/\/(records|photos)/, (route) => route.abort());
  await logBowl(page, { shopName: "月影" });
  await expect(async () => {
    await reconnect(page);
    await expect(first("failed-badge")).toBeVisible({ timeout: 500 });
  }).toPass();
  await audit(page, "failed row");
  await first("bowl-row").getByText("月影").click();
  await first("bowl-detail").getByTestId("failed-badge").waitFor();
  await audit(page, "failed bowl");
  await tap("back");

  await failToDraw(page, "Usage guide");
  await tap("tab-settings");
  await page.getByText("Something spilled").waitFor();
  await audit(page, "crash");
});

test("an import's progress and report are accessible", async ({ page, openApp }) => {
  const { first } = tourOf(page);
  await openApp();
  // Each photo's fingerprint waits until the test lets it go.
  const hold = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    crypto.subtle.digest = (...input) => promise.then(() => digest(...input));
    return { release: resolve };
  });
  const photos = await Promise.all([0, 1, 1].map((variant) => bowlPicture({ variant })));
  await startBatch(
    page,
    [...photos, Buffer.from("text")].map((bytes) => fileOf(bytes)),
  );
  await first("import-cancel").waitFor();
  await audit(page, "import running");
  await expect(first("import-progress")).toContainText("Checking the photos");

  await hold.evaluate(({ release }) => release());
  await expect(first("import-progress")).toContainText("2 drafts added");
  await audit(page, "import report");
});

test("the friend screens are accessible", async ({ page, context, openApp, account }) => {
  const { first, visit, peek } = tourOf(page);
  const [aiko, friend, asker, asked] = await Promise.all(
    [undefined, LONG_NAME, "Kenji Watanabe", "Chie"].map((name) => account(name)),
  );
  await friend.addBowls([BOWL]);
  await aiko.befriend(friend);
  await asker.call("POST", "/friends/request", { code: aiko.user.friendCode });
  await aiko.call("POST", "/friends/request", { code: asked.user.friendCode });
  await openApp();

  await visit("tab-friends", "friend-row");
  await peek("add-friend");
  await visit("friend-row", "pin-friend");
  await peek("shared-bowl");
  await peek("remove-friend");
  await context.setOffline(true);
  await first("offline").waitFor();
  await audit(page, "offline friend");
});
