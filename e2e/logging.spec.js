import { PHONE } from "./support/browser.js";
import { countInput, deliverFix, holdBackFixes, tapsOnly } from "./support/editor.js";
import { expect, test } from "./support/fixtures.js";
import { syncedBowl } from "./support/photos.js";
import {
  bowlRow,
  fillBowl,
  logBowl,
  onScreen,
  openTab,
  reconnect,
  saveBowl,
  startBowl,
} from "./support/screens.js";

const HERE = { lat: PHONE.geolocation.latitude, lng: PHONE.geolocation.longitude };
const NEXT_DOOR = { lat: HERE.lat + 0.0002, lng: HERE.lng };
const NAGI = { shopName: "煮干ラーメン凪", soupType: "shoyu", soupTags: ["煮干し"], ...NEXT_DOOR };

test("a known shop takes 4 taps, and 5 with a dish, with no typing", async ({
  page,
  openApp,
  account,
}) => {
  const user = await account();
  const tsukemen = { dish: "つけ麺", soupType: "tsukemen", soupTags: ["太麺"] };
  // An import's "unrated" is not handed on to a new bowl.
  await user.addBowls([
    { ...NAGI, dish: "特製", soupTags: ["unrated", "煮干し"], eatenAt: "2025-03-08T03:00:00.000Z" },
    {
      ...NAGI,
      ...tsukemen,
      soupTags: ["未評価", "太麺"],
      stars: 2,
      eatenAt: "2025-03-01T03:00:00.000Z",
    },
    { shopName: "遠い店", lat: 34.7, lng: 135.5, eatenAt: "2025-04-01T03:00:00.000Z" },
  ]);
  await openApp();
  await expect(bowlRow(page, "凪")).toHaveCount(2);
  const counts = await countInput(page);

  await startBowl(page);
  await expect(onScreen(page, "visit-note")).toContainText("3rd visit, last time 4 stars");
  await expect(onScreen(page, "visit-note")).toContainText("Mar 8, 2025 · 特製");
  await onScreen(page, "star-5").click();
  await saveBowl(page);

  await expect(page.getByText("Saved. Your 1st bowl this year.")).toBeVisible();
  expect(await counts()).toEqual(tapsOnly(4));
  const bowl = await syncedBowl(user, ({ stars }) => stars === 5);
  expect(bowl).toMatchObject({ ...NAGI, ...HERE, dish: "", photoKey: expect.any(String) });

  await startBowl(page);
  await expect(onScreen(page, "dish-suggestion")).toHaveText(["特製", "つけ麺"]);
  await onScreen(page, "dish-suggestion").last().click();
  await expect(onScreen(page, "dish")).toHaveValue("つけ麺");
  await onScreen(page, "star-3").click();
  await saveBowl(page);

  expect(await counts()).toEqual(tapsOnly(4 + 5));
  expect(await syncedBowl(user, ({ stars }) => stars === 3)).toMatchObject(tsukemen);
});

test("a first visit takes 5 taps at a listed shop, and at a friend's with no signal", async ({
  page,
  context,
  server,
  openApp,
  account,
}) => {
  const [user, ben] = [await account(), await account("Ben")];
  const soho = { lat: 51.5136, lng: -0.1365 };
  await user.befriend(ben);
  await ben.addBowls([{ shopName: "Kanada-Ya", isFavorite: true, ...soho }]);
  await user.addBowls([{ shopName: "遠い店", lat: 34.7, lng: 135.5 }]);
  await openApp();
  const counts = await countInput(page);
  const offers = page.getByTestId(/^(shop|place)-suggestion$/);
  const logAtFirstOffer = async (text) => {
    await startBowl(page);
    await expect(offers.first()).toHaveText(text);
    await expect(offers.last()).toHaveText(/遠い店.*Osaka/);
    await offers.first().click();
    await expect(onScreen(page, "visit-note")).toHaveText("First visit");
    await onScreen(page, "star-5").click();
    await saveBowl(page);
  };

  await logAtFirstOffer(/^六厘舎 東京駅店160\u00a0m · Rokurinsha/);
  expect(await counts()).toEqual(tapsOnly(5));
  expect(await syncedBowl(user, "六厘舎 東京駅店")).toMatchObject({
    shopReading: "ろくりんしゃ とうきょうえきてん",
    placeIsApproximate: false,
    ...HERE,
  });

  await server.stop();
  await context.setGeolocation({ latitude: soho.lat, longitude: soho.lng + 0.0003 });
  await logAtFirstOffer(/^Kanada-Ya20\u00a0m · Ben went here$/);
  expect(await counts()).toEqual(tapsOnly(5 + 5));
  await server.start();
  await reconnect(page);
  expect(await syncedBowl(user, "Kanada-Ya")).toMatchObject(soho);
});

test.describe("without a fix", () => {
  test.use({ permissions: ["camera"] });

  test("a known shop takes 5 taps and no typing", async ({ page, openApp, account }) => {
    const user = await account();
    await user.addBowls([NAGI]);
    await openApp();
    await bowlRow(page, "凪").waitFor();
    const counts = await countInput(page);

    await startBowl(page);
    await onScreen(page, "shop-suggestion").click();
    await onScreen(page, "star-5").click();
    await saveBowl(page);

    expect(await counts()).toEqual(tapsOnly(5));
    const bowl = await syncedBowl(user, ({ stars }) => stars === 5);
    expect(bowl).toMatchObject({ ...NAGI, photoKey: expect.any(String) });
  });
});

test("2 taps park a draft, which keeps its place and can be discarded", async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  const counts = await countInput(page);
  await startBowl(page);
  await expect(onScreen(page, "shot-summary")).toContainText("Tokyo");
  expect(await counts()).toEqual(tapsOnly(2));
  await onScreen(page, "back").click();

  await context.setGeolocation({ latitude: 43, longitude: 141 });
  await expect(onScreen(page, "bowl-row")).toHaveCount(0);
  await onScreen(page, "draft-row").click();
  await expect(onScreen(page, "place-summary")).toContainText("Tokyo");

  await onScreen(page, "discard-draft").click();
  await onScreen(page, "confirm").click();
  await expect(page.getByText("No bowls yet")).toBeVisible();
  await expect(page.getByTestId("draft-row")).toHaveCount(0);
});

test("a new shop is typed with no tap, and Save returns to the tab", async ({
  page,
  openApp,
  account,
}) => {
  await openApp();
  await openTab(page, "calendar");
  await startBowl(page);
  await expect(onScreen(page, "shop-name")).toBeFocused();
  await page.keyboard.type("Tsukikage");
  await fillBowl(page, { stars: 3, soupType: "miso", memo: "ねぎ多め", isFavorite: true });
  await onScreen(page, "soup-miso").click();
  await expect(onScreen(page, "soup-miso")).not.toBeChecked();
  await onScreen(page, "soup-miso").click();
  await onScreen(page, "dish").fill("味玉味噌");
  await onScreen(page, "tag").getByText("rich").click();
  await onScreen(page, "tag").getByText("limited").click();
  await onScreen(page, "new-tag").fill("海苔増し");
  await onScreen(page, "add-tag").click();
  await onScreen(page, "new-tag").fill("never added");
  await onScreen(page, "eaten-at").fill("2026-04-01T00:30");
  await saveBowl(page);

  await expect(onScreen(page, "month-summary")).toBeVisible();
  expect(await syncedBowl(await account(), Boolean)).toMatchObject({
    shopName: "Tsukikage",
    stars: 3,
    soupType: "miso",
    dish: "味玉味噌",
    soupTags: ["rich", "limited", "海苔増し", "never added"],
    memo: "ねぎ多め",
    isFavorite: true,
    eatenAt: "2026-03-31T15:30:00.000Z",
    eatenOffset: 540,
    ...HERE,
  });
});

test("one tap clears a shop that was filled in", async ({ page, openApp, account }) => {
  await (await account()).addBowls([NAGI]);
  await openApp();
  await bowlRow(page, "凪").waitFor();
  await startBowl(page);
  await onScreen(page, "clear-shop").click();

  await expect(onScreen(page, "shop-name")).toHaveValue("");
  await expect(onScreen(page, "shop-name")).toBeFocused();
  await expect(onScreen(page, "soup-shoyu")).not.toBeChecked();
  await expect(onScreen(page, "place-summary")).toContainText("Tokyo");
});

test("acceptance 3: Save without a shop name is blocked", async ({ page, openApp }) => {
  await openApp();
  await startBowl(page);
  await onScreen(page, "save").click();
  await expect(page.getByText("Shop name required")).toBeVisible();
  await expect(page.getByText("Give it 1 to 5 stars")).toBeVisible();

  await fillBowl(page, { shopName: "凪", stars: 4 });
  await expect(page.getByRole("alert")).toHaveCount(0);
  await saveBowl(page);
  await expect(bowlRow(page, "凪")).toBeVisible();
});

test("text at its limit is accepted, and one character more is refused and kept", async ({
  page,
  openApp,
  account,
}) => {
  const [memo, tag] = [`${"あ".repeat(999)}🍜`, "abcdefghijklmn👨‍👩‍👧"];
  await openApp();
  await startBowl(page);
  await fillBowl(page, { shopName: "凪", stars: 4, memo: `${memo}。` });
  await onScreen(page, "new-tag").fill(`${tag}x`);
  await onScreen(page, "save").click();
  await expect(page.getByText("A memo can have up to 1000 characters")).toBeInViewport();
  await expect(page.getByText("A tag can have up to 15 characters")).toBeVisible();
  await expect(onScreen(page, "memo")).toHaveValue(`${memo}。`);
  await expect(onScreen(page, "memo-count")).toHaveText("1001 / 1000");

  await fillBowl(page, { memo });
  await onScreen(page, "new-tag").fill(tag);
  await saveBowl(page);
  expect(await syncedBowl(await account(), Boolean)).toMatchObject({ memo, soupTags: [tag] });
});

test("photo, time and half a memo are back after a kill", async ({
  page,
  server,
  openApp,
  account,
}) => {
  await (await account()).addBowls([{ shopName: "凪 本店" }, { shopName: "月影" }]);
  await openApp();
  await startBowl(page);
  await expect(onScreen(page, "shop-suggestion")).toHaveCount(2);
  await onScreen(page, "memo").pressSequentially("煮干しが");
  const eatenAt = await onScreen(page, "eaten-at").inputValue();
  // The journal answers in order, so narrower suggestions mean that it holds what was typed.
  await fillBowl(page, { shopName: "凪" });
  await expect(onScreen(page, "shop-suggestion")).toHaveCount(1);
  await page.goto(server.url);

  await expect(onScreen(page, "draft-row").locator("img")).toHaveJSProperty("naturalWidth", 400);
  await onScreen(page, "draft-row").click();
  await expect(onScreen(page, "memo")).toHaveValue("煮干しが");
  await expect(onScreen(page, "eaten-at")).toHaveValue(eatenAt);
});

test("Save never waits for a fix, and a late one still places the bowl", async ({
  page,
  openApp,
  account,
}) => {
  const user = await account();
  await holdBackFixes(page);
  await openApp();
  await logBowl(page, { shopName: "地下の店" });
  expect((await syncedBowl(user, Boolean)).lat).toBeNull();
  await deliverFix(page);
  await syncedBowl(user, ({ lat }) => lat === 43);
});

test("a chain that is picked before a fix far from its branch is a new branch", async ({
  page,
  openApp,
  account,
}) => {
  const user = await account();
  await user.addBowls([NAGI]);
  await holdBackFixes(page);
  await openApp();
  await startBowl(page);
  await onScreen(page, "shop-suggestion").click();
  await expect(onScreen(page, "shot-summary")).toContainText("Tokyo");
  await deliverFix(page, { latitude: 43.01, accuracy: 1400 });
  await expect(onScreen(page, "shot-summary")).toContainText("Hokkaido (approximate)");
  await fillBowl(page, { stars: 1 });
  await saveBowl(page);
  await deliverFix(page);
  expect(await syncedBowl(user, ({ lat }) => lat === 43)).toMatchObject({
    shopName: NAGI.shopName,
    placeIsApproximate: false,
  });
});

test("a late fix fills in the shop and leaves the memo in use", async ({
  page,
  openApp,
  account,
}) => {
  await (await account()).addBowls([{ ...NAGI, lat: 43, lng: 141 }]);
  await holdBackFixes(page);
  await openApp();
  await bowlRow(page, "凪").waitFor();
  await startBowl(page);
  await onScreen(page, "memo").pressSequentially("にぼ");
  await deliverFix(page);
  await expect(onScreen(page, "shop-name")).toHaveValue(NAGI.shopName);
  await expect(onScreen(page, "memo")).toBeFocused();
});

test("a fix found while the user aims goes with the shot", async ({ page, openApp }) => {
  await holdBackFixes(page);
  await openApp();
  await onScreen(page, "open-camera").last().click();
  await deliverFix(page);
  await onScreen(page, "shutter").click();
  await expect(onScreen(page, "place-summary")).toContainText("Hokkaido");
});

test("a draft with no fix that is finished elsewhere stays without a place", async ({
  page,
  openApp,
  account,
}) => {
  await (await account()).addBowls([NAGI, { shopName: "家の隣", lat: 43, lng: 141 }]);
  await holdBackFixes(page);
  await page.clock.install();
  await openApp();
  await bowlRow(page, "凪").waitFor();
  await startBowl(page);
  await onScreen(page, "back").click();
  await page.clock.fastForward("05:00");
  await onScreen(page, "draft-row").click();
  const suggestions = onScreen(page, "shop-suggestion");
  await expect(suggestions).toHaveText([/凪/, /家の隣/]);
  await deliverFix(page);
  await expect(suggestions).toHaveText([/家の隣/, /凪/]);
  await expect(onScreen(page, "place-summary")).toHaveText("No location");
});

test("Save tapped twice gives one bowl with its photo", async ({ page, openApp, account }) => {
  await openApp();
  await startBowl(page);
  await fillBowl(page, { shopName: "凪", stars: 4 });
  await onScreen(page, "save").evaluate((save) => [save.click(), save.click()]);

  const user = await account();
  const { photoKey } = await syncedBowl(user, Boolean);
  expect((await user.readPhoto(photoKey)).length).toBeGreaterThan(0);
  await expect(onScreen(page, "bowl-row")).toHaveCount(1);
  await expect(page.getByTestId("draft-row")).toHaveCount(0);
});

test("the whole core job works with the backend down", async ({ page, server, openApp }) => {
  await openApp();
  await logBowl(page, { shopName: "一杯目" });
  await server.stop();
  await logBowl(page, { shopName: "凪", memo: "煮干しが強い" });
  await onScreen(page, "search").fill("煮干");
  await bowlRow(page, "凪").click();
  await expect(onScreen(page, "bowl-photo").locator("img").last()).toHaveJSProperty(
    "naturalWidth",
    1600,
  );
});
