import { audit } from "./support/audit.js";
import { expect, expectAccessible, screenshot, test } from "./support/fixtures.js";
import {
  bowlRow,
  fillBowl,
  logBowl,
  onScreen,
  openTab,
  reconnect,
  saveBowl,
  searchFor,
} from "./support/screens.js";

const API_CALLS = /\/(health|records|photos)/;

const widestPictureIn = (area) =>
  area.locator("img").evaluateAll((images) => Math.max(...images.map((img) => img.naturalWidth)));

test("acceptance 7: a bowl logged offline is Pending, then reaches a second device with its photo", async ({
  page,
  openApp,
  otherDevice,
}) => {
  await openApp();
  // A browser fetches the camera's code on first use; a phone has it installed.
  await logBowl(page, { shopName: "凪" });
  await expect(bowlRow(page, "凪")).toBeVisible();
  await expect(onScreen(page, "pending-badge")).toHaveCount(0);

  await page.context().setOffline(true);
  await logBowl(page, { shopName: "月影", memo: "煮干し" });
  await expect(bowlRow(page, "月影").getByTestId("pending-badge")).toHaveText(/Pending/);
  await expectAccessible(page);
  await screenshot(page, "pending");

  await page.context().setOffline(false);
  await expect(onScreen(page, "pending-badge")).toHaveCount(0);
  await expect(onScreen(page, "failed-badge")).toHaveCount(0);

  const tablet = await otherDevice();
  await expect.poll(() => widestPictureIn(bowlRow(tablet, "月影"))).toBe(400);
  await bowlRow(tablet, "月影").click();
  await expect.poll(() => widestPictureIn(tablet.locator("body"))).toBe(1600);
});

test("with the API down the app starts and logs; after three tries the bowl offers Retry", async ({
  page,
  openApp,
  account,
}) => {
  await openApp();
  await page.route(API_CALLS, (route) => route.abort());
  await page.reload();
  await logBowl(page, { shopName: "月影" });
  await expect(onScreen(page, "pending-badge").or(onScreen(page, "failed-badge"))).toBeVisible();

  // Each reconnection is a try, with no wait for the back-off.
  await expect(async () => {
    await reconnect(page);
    await expect(onScreen(page, "failed-badge")).toBeVisible({ timeout: 500 });
  }).toPass();
  await expectAccessible(page);
  await screenshot(page, "failed");

  await onScreen(page, "failed-badge").click();
  await expect(page.getByText("Your bowls are safe on this device")).toBeVisible();
  await page.unroute(API_CALLS);
  const aiko = await account();
  await expect.poll(async () => (await aiko.listBowls()).length).toBe(1);
  await expect(bowlRow(page, "月影").getByTestId(/badge/)).toHaveCount(0);
});

test("a new phone lists and searches its bowls while more are on their way", async ({
  page,
  openApp,
  account,
}) => {
  const aiko = await account();
  await aiko.addBowls([{ shopName: "月影", memo: "煮干し" }, ...Array(599).fill({})]);
  let sendLastPage;
  const mayFinish = new Promise((resolve) => (sendLastPage = resolve));
  await page.route(/\/records\?since=/, (route) => mayFinish.then(() => route.continue()));

  await openApp();
  await expect(onScreen(page, "sync-progress")).toHaveText("Fetching your bowls: 500 of 600");
  await expect(bowlRow(page, "Shop 2").first()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "first-pull");
  await searchFor(page, "煮干");
  await expect(onScreen(page, "bowl-row")).toHaveText([/月影/]);

  sendLastPage();
  await searchFor(page, "Shop 600");
  await expect(onScreen(page, "bowl-row")).toHaveText([/Shop 600/]);
  await expect(onScreen(page, "sync-progress")).toHaveCount(0);
});

test("a memo that lost a conflict waits on Home, and a dish waits for an older server", async ({
  page,
  openApp,
  account,
}) => {
  test.slow();
  await page.setViewportSize({ width: 360, height: 640 });
  const aiko = await account();
  const [{ id }] = await aiko.addBowls([{ shopName: "月影", memo: "first" }]);
  await page.route(/\/records\?/, async (route) => {
    const reply = await (await route.fetch()).json();
    await route.fulfill({ json: { ...reply, data: { ...reply.data, fields: undefined } } });
  });
  await openApp();
  await bowlRow(page, "月影").click();
  await onScreen(page, "edit-bowl").click();
  await fillBowl(page, { memo: "from the phone" });
  await onScreen(page, "dish").fill("特製醤油");
  const updatedAt = new Date().toISOString();
  await aiko.call("PUT", "/records", { records: [{ id, memo: "from the tablet", updatedAt }] });
  await saveBowl(page);

  await expect(onScreen(page, "sync-problem")).toHaveText(/The server needs updating/);
  await expect(onScreen(page, "pending-badge")).toBeVisible();
  await audit(page, "sync-problem");
  await openTab(page, "settings");
  const row = onScreen(page, "settings-sync");
  await expect(row).toHaveText(/Last synced.*1 bowl is waiting.*needs updating/s);
  await audit(page, "sync-status");

  await page.unrouteAll({ behavior: "wait" });
  await row.click();
  await expect(row).not.toHaveText(/waiting|updating/);
  expect(await aiko.listBowls()).toMatchObject([{ memo: "from the phone", dish: "特製醤油" }]);
  await openTab(page, "home");
  await expect(onScreen(page, "sync-problem")).toHaveCount(0);
  await onScreen(page, "draft-row").click();
  await expect(onScreen(page, "memo")).toHaveValue("from the tablet");
});
