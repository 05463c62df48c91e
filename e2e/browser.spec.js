import { audit } from "./support/audit.js";
import { expect, test } from "./support/fixtures.js";
import {
  bowlRow,
  fillBowl,
  onScreen,
  openTab,
  saveBowl,
  searchFor,
  startBowl,
} from "./support/screens.js";

test.use({ viewport: { width: 360, height: 640 } });

const bottomOf = async (locator) => {
  const { y, height } = await locator.boundingBox();
  return y + height;
};

test("Back undoes one step at a time, and leaves the app only from Home", async ({
  page,
  context,
  openApp,
  account,
  server,
}) => {
  const [aiko, kenji] = [await account(), await account("Kenji")];
  await aiko.addBowls([{ shopName: "月影" }, { shopName: "凪" }]);
  await kenji.addBowls([{ shopName: "鳴龍", photo: true, isFavorite: true }]);
  await aiko.befriend(kenji);
  await openApp();

  const cdp = await context.newCDPSession(page);
  const history = () => cdp.send("Page.getNavigationHistory");
  // The first entry is the blank page that the browser started on.
  const expectDepth = (depth) =>
    expect.poll(async () => (await history()).currentIndex - 1).toBe(depth);
  const backFrom = async (depth) => {
    await expectDepth(depth);
    await page.goBack();
  };

  await test.step("a bowl, then the search that found it", async () => {
    await searchFor(page, "月影");
    await expect(onScreen(page, "bowl-row")).toHaveCount(1);
    await bowlRow(page, "月影").click();
    await backFrom(2);
    await expect(onScreen(page, "search")).toHaveValue("月影");
    await backFrom(1);
    await expect(onScreen(page, "bowl-row")).toHaveCount(2);
  });

  await test.step("a dialog, then the editor, whose draft is kept", async () => {
    await startBowl(page);
    await fillBowl(page, { shopName: "春木屋" });
    await onScreen(page, "discard-draft").click();
    await backFrom(2);
    await expect(page.getByTestId("confirm")).toHaveCount(0);
    await expect(onScreen(page, "shop-name")).toHaveValue("春木屋");
    await backFrom(1);
    await expect(onScreen(page, "draft-row")).toContainText("春木屋");
  });

  await test.step("Save, Forward and a reload leave no entry that does nothing", async () => {
    await onScreen(page, "draft-row").click();
    await fillBowl(page, { stars: 3 });
    await saveBowl(page);
    await expectDepth(0);
    await page.goForward();
    await expectDepth(0);
    await bowlRow(page, "凪").click();
    await expectDepth(1);
    await page.reload();
    await expect(onScreen(page, "bowl-row")).toHaveCount(3);
    await expectDepth(0);
  });

  await test.step("a photo, the sheet that comes back, a friend and a tab", async () => {
    await openTab(page, "friends");
    await onScreen(page, "friend-row").click();
    await onScreen(page, "shared-bowl").first().click();
    await page.getByTestId("shared-photo").click();
    await onScreen(page, "zoom-in").waitFor();
    await expectDepth(3);
    const { entries } = await history();
    await backFrom(3);
    await expect(page.getByTestId("shared-photo")).toBeVisible();
    await backFrom(3);
    await expect(page.getByTestId("shared-photo")).toHaveCount(0);
    await backFrom(2);
    await expect(onScreen(page, "friend-row")).toBeVisible();
    await backFrom(1);
    await expect(onScreen(page, "search")).toBeVisible();
    // After an entry added with no tap, Chrome's own Back button would skip the whole app.
    expect((await history()).entries.map(({ id }) => id)).toEqual(entries.map(({ id }) => id));
    expect(new Set(entries.slice(1).map(({ url, title }) => `${url} ${title}`))).toEqual(
      new Set([`${server.url}/ Ramen Tasting Log`]),
    );
  });

  await backFrom(0);
  expect(page.url()).toBe("about:blank");
});

test("controls stay clear of a notch, a home bar and a keyboard that covers the page", async ({
  page,
  context,
  openApp,
}) => {
  const cdp = await context.newCDPSession(page);
  await cdp.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });
  await openApp();
  await expect.poll(() => bottomOf(onScreen(page, "tab-home"))).toBeCloseTo(640 - 34, 0);
  await startBowl(page);
  expect((await onScreen(page, "back").boundingBox()).y).toBeGreaterThanOrEqual(47);

  // As Safari does it: the page keeps its size, and the part in view shrinks and may slide down.
  const showOnly = (visible) =>
    page.evaluate((values) => {
      for (const [name, value] of Object.entries(values)) {
        Object.defineProperty(visualViewport, name, { value, configurable: true });
      }
      visualViewport.dispatchEvent(new Event("resize"));
    }, visible);
  const expectAboveKeyboard = async (testId) => {
    await expect.poll(() => bottomOf(onScreen(page, testId))).toBeLessThanOrEqual(60 + 380);
    expect((await onScreen(page, testId).boundingBox()).y).toBeGreaterThanOrEqual(60);
  };
  const savesBottom = await bottomOf(onScreen(page, "save"));
  await onScreen(page, "memo").click();
  await showOnly({ offsetTop: 60, height: 380 });
  for (const testId of ["save", "memo", "back"]) await expectAboveKeyboard(testId);
  await onScreen(page, "discard-draft").click();
  await expectAboveKeyboard("confirm");
  await onScreen(page, "confirm-cancel").click();

  await showOnly({ offsetTop: 100, height: 320, scale: 2 });
  await expect.poll(() => bottomOf(onScreen(page, "save"))).toBe(savesBottom);
});

test("what exists only in a browser that may clear it gets a warning, and a way to install", async ({
  page,
  context,
  openApp,
}) => {
  const warning = onScreen(page, "storage-warning");
  await openApp();
  await expect(page.getByText("No bowls yet")).toBeVisible();
  await expect(warning).toHaveCount(0);
  await startBowl(page);
  await onScreen(page, "back").click();
  await warning.waitFor();
  await audit(page, "storage-warning");
  await warning.click();
  await expect(page.getByRole("dialog")).toContainText("Choose “Add to Home screen”");
  await audit(page, "install-sheet");

  await page.evaluate(() => {
    const prompt = () => (window.wasPrompted = true);
    window.dispatchEvent(Object.assign(new Event("beforeinstallprompt"), { prompt }));
  });
  await onScreen(page, "install").click();
  expect(await page.evaluate(() => window.wasPrompted)).toBe(true);
  await page.getByRole("button", { name: "Close" }).click();

  await context.setOffline(true);
  await onScreen(page, "draft-row").click();
  await fillBowl(page, { shopName: "月影", stars: 4 });
  await saveBowl(page);
  await expect(bowlRow(page, "月影")).toBeVisible();
  await expect(warning).toBeVisible();
  await context.setOffline(false);
  await expect(warning).toHaveCount(0);
  await openTab(page, "settings");
  await expect(onScreen(page, "settings-install")).toBeVisible();

  await page.addInitScript(() => {
    navigator.standalone = true;
    navigator.storage.persist = async () => true;
  });
  await page.reload();
  await startBowl(page);
  await onScreen(page, "back").click();
  await expect(onScreen(page, "draft-row")).toBeVisible();
  await expect(warning).toHaveCount(0);
  await openTab(page, "settings");
  await expect(onScreen(page, "sign-out")).toBeVisible();
  await expect(onScreen(page, "settings-install")).toHaveCount(0);
});

test("a start that cannot work says what is missing", async ({ page, context, openApp }) => {
  await openApp();
  await context.route(/sqliteWorker/, (route) => route.abort(), { times: 1 });
  await page.reload();
  await expect(page.getByText("Part of the app could not be downloaded")).toBeVisible();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("No bowls yet")).toBeVisible();

  for (const [takeAway, message] of [
    [
      () => (StorageManager.prototype.getDirectory = () => Promise.reject(new DOMException(""))),
      "It does not offer: Origin Private File System.",
    ],
    [() => delete Navigator.prototype.storage, "It does not offer: Origin Private File System."],
    [
      () => delete Navigator.prototype.locks,
      "It does not offer: Origin Private File System, Web Locks.",
    ],
    [
      () => Object.defineProperty(window, "isSecureContext", { value: false }),
      "This address needs https",
    ],
  ]) {
    await page.addInitScript(takeAway);
    await page.reload();
    await expect(page.getByText(message)).toBeVisible();
  }
  await audit(page, "needs-https");
});

test("the week starts on the day that the browser's region does", async ({ page, openApp }) => {
  await openApp();
  for (const [language, weekdays] of [
    ["en-US", "SMTWTFS"],
    ["en-GB", "MTWTFSS"],
    ["de-DE", "MTWTFSS"],
  ]) {
    await page.addInitScript(
      (value) => Object.defineProperty(navigator, "language", { value, configurable: true }),
      language,
    );
    await page.reload();
    await openTab(page, "calendar");
    await expect(onScreen(page, "month-grid"), language).toContainText(weekdays);
  }
});
