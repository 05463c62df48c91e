import { metresBetween } from "@ramen-log/domain/geo/distance";

import { audit } from "./support/audit.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { bowlRow, fillBowl, onScreen, openTab, saveBowl, startBowl } from "./support/screens.js";

const SAPPORO = { lat: 43.06, lng: 141.35 };
const offset = (north, east = 0) => ({ lat: SAPPORO.lat + north, lng: SAPPORO.lng + east });

const openMapWith = async (page, openApp, shopName) => {
  await openApp();
  await expect(bowlRow(page, shopName).first()).toBeVisible();
  await openTab(page, "map");
};

const boxOf = async (locator) => {
  const box = await locator.boundingBox();
  return { ...box, middleX: box.x + box.width / 2, middleY: box.y + box.height / 2 };
};

const expectCentredOn = (page, pin) =>
  expect(async () => {
    const [map, tip] = [await boxOf(onScreen(page, "map")), await boxOf(pin)];
    expect(Math.hypot(tip.middleX - map.middleX, tip.y + tip.height - map.middleY)).toBeLessThan(4);
  }).toPass();

test("acceptance 4: a favourite with a location is a gold pin that opens its record", async ({
  page,
  openApp,
}) => {
  await openApp();
  await openTab(page, "map");
  await expect(page.getByText("Bowls that you log with a place appear here.")).toBeVisible();
  await startBowl(page);
  await fillBowl(page, { shopName: "月影", stars: 5, memo: "煮干しの香り", isFavorite: true });
  await expect(onScreen(page, "place-summary")).toContainText("Tokyo");
  await saveBowl(page);

  const pin = onScreen(page, "pin-favourite");
  await expect(pin).toHaveAccessibleName("月影, favourite, 1 bowl");
  await expect(pin.locator("path").first()).toHaveCSS("fill", "rgb(245, 185, 21)");
  await expectCentredOn(page, pin);
  await expectAccessible(page);
  await pin.tap();
  await onScreen(page, "pin-bowl").tap();

  const detail = onScreen(page, "bowl-detail");
  await expect(detail).toContainText("煮干しの香り");
  await expect(detail.getByTestId("mini-map").getByTestId("pin-favourite")).toBeVisible();
  await expectAccessible(page);
});

test("the map shows where I am, goes to a bowl, holds still on a deletion, and finds friends", async ({
  page,
  openApp,
  account,
}) => {
  const [aiko, ben] = [await account(), await account("Ben")];
  await aiko.addBowls([
    { shopName: "月影", ...SAPPORO },
    { shopName: "博多", lat: 33.59, lng: 130.42 },
    { shopName: "雪", ...offset(0.008) },
  ]);
  await ben.addBowls([{ shopName: "星", lat: 34.7, lng: 135.5 }]);
  await aiko.befriend(ben);
  await openApp();
  await bowlRow(page, "月影").click();
  await expect(onScreen(page, "bowl-place")).toHaveText("Near Sapporo, Hokkaido");
  await onScreen(page, "mini-map").click();
  const pinOf = (name) => page.getByRole("button", { name: `${name}, 1 bowl` });
  await expectCentredOn(page, pinOf("月影"));

  const before = await boxOf(pinOf("雪"));
  await pinOf("月影").click();
  await onScreen(page, "pin-bowl").click();
  await onScreen(page, "delete-bowl").click();
  await onScreen(page, "confirm").click();
  await expect(onScreen(page, "pin-own")).toHaveText(["雪"]);
  expect(await boxOf(pinOf("雪"))).toEqual(before);

  const dot = onScreen(page, "you-are-here");
  await expect(dot).not.toBeInViewport();
  await onScreen(page, "map-locate").click();
  await expect(dot).toBeInViewport();

  await onScreen(page, "friend-layer").click();
  await expect(onScreen(page, "friends-elsewhere")).toContainText("all elsewhere");
  await audit(page, "map-friends-elsewhere");
  await onScreen(page, "friends-elsewhere").click();
  await expectCentredOn(page, onScreen(page, "pin-friend"));
  await expect(onScreen(page, "friends-elsewhere")).toHaveCount(0);
});

test.describe("with location denied", () => {
  test.use({ permissions: ["camera"] });

  test("ten bowls at one shop are one pin, at the centre, whose card lists the ten", async ({
    page,
    openApp,
    account,
  }) => {
    const shopName = '<img src=x onerror="x()">';
    const fixes = Array.from({ length: 10 }, (_, n) => offset((n % 3) / 1e4, (n % 4) / -1e4));
    await (await account()).addBowls([...fixes.map((fix) => ({ shopName, ...fix })), {}]);
    const scripts = [];
    page.on("request", (request) => scripts.push(request.url()));
    await openApp();
    await expect(bowlRow(page, shopName).first()).toBeVisible();
    expect(scripts.filter((url) => url.includes("OutlineMap"))).toEqual([]);
    await openTab(page, "map");

    const pin = onScreen(page, "pin-own");
    await expect(pin).toHaveAccessibleName(`${shopName}, 10 bowls`);
    await expect(pin).toContainText(shopName);
    await expectCentredOn(page, pin);
    await pin.press("Enter");
    await expect(onScreen(page, "pin-bowl")).toHaveCount(10);
    await expectAccessible(page);
  });

  test("a cluster zooms in until its shops part, or lists them if they never will", async ({
    page,
    openApp,
    account,
  }) => {
    await (
      await account()
    ).addBowls([
      { shopName: "Upstairs", ...SAPPORO },
      { shopName: "Downstairs", isFavorite: true, ...SAPPORO },
      { shopName: "Down the road", ...offset(0.003) },
      { shopName: "Down the road", ...offset(0.0035) },
    ]);
    await openMapWith(page, openApp, "Upstairs");
    const cluster = page.getByRole("button", { name: "4 bowls" });
    await expect(cluster).toHaveText("4");
    const ring = cluster.locator("circle[fill=none]");
    await expect(ring.first()).toHaveCSS("stroke", "rgb(201, 48, 44)");
    await expect(ring.last()).toHaveCSS("stroke", "rgb(245, 185, 21)");
    await cluster.click();
    await expect(onScreen(page, "pin-own")).toHaveAccessibleName("Down the road, 2 bowls");
    await expect(onScreen(page, "pin-own").locator(".pin-count")).toHaveText("2");
    await page.getByRole("button", { name: "2 bowls", exact: true }).click();
    await expect(onScreen(page, "pin-bowl")).toHaveText([/Upstairs/, /Downstairs/]);
  });

  test("friends' pins are blue, remembered, there offline, and lead to the friend", async ({
    page,
    openApp,
    account,
    server,
  }) => {
    const [aiko, ben] = [await account(), await account("Ben")];
    await aiko.addBowls([{ shopName: "月影", ...SAPPORO }]);
    await ben.addBowls([{ shopName: "星", memo: "Ben's note", ...offset(0.11) }]);
    await aiko.befriend(ben);
    await openMapWith(page, openApp, "月影");
    const pin = onScreen(page, "pin-friend");
    await expect(onScreen(page, "pin-own")).toBeVisible();
    await expect(pin).toHaveCount(0);

    await onScreen(page, "friend-layer").click();
    await expect(pin).toHaveAccessibleName("星, from friends, 1 bowl");
    await expect(pin.locator("path").first()).toHaveCSS("fill", "rgb(31, 102, 208)");
    await page.reload();
    await openTab(page, "map");
    await expect(onScreen(page, "friend-layer")).toBeChecked();
    await expect(pin).toBeVisible();

    await page.context().setOffline(true);
    await server.stop();
    await expect(onScreen(page, "offline")).toContainText("Offline");
    await pin.click();
    await expect(page.getByText("Ben · 1 bowl")).toBeVisible();
    await onScreen(page, "pin-bowl").click();
    await expect(page.getByLabel("星", { exact: true }).getByText("Ben's note")).toBeVisible();
  });

  test("the editor finds a listed shop, and saves its pin where it was dragged", async ({
    page,
    openApp,
    account,
  }) => {
    const aiko = await account();
    await openApp();
    await startBowl(page);
    await fillBowl(page, { shopName: "yoshimuraya" });
    await onScreen(page, "place-suggestion").filter({ hasText: "吉村家" }).click();
    await expect(onScreen(page, "shop-name")).toHaveValue("家系総本山 吉村家");
    await expect(onScreen(page, "place-summary")).toContainText("(approximate)");

    await onScreen(page, "pick-place").click();
    const picker = onScreen(page, "place-picker");
    const pin = picker.getByTestId("pin-own");
    await expectCentredOn(page, pin);
    await expectAccessible(page);
    const map = await boxOf(picker.getByTestId("map"));
    await page.touchscreen.tap(map.middleX - 60, map.middleY);
    await expect.poll(async () => map.middleX - (await boxOf(pin)).middleX).toBeGreaterThan(55);
    const { middleX, middleY } = await boxOf(pin);
    await page.mouse.move(middleX, middleY);
    await page.mouse.down();
    await page.mouse.move(middleX, middleY + 40, { steps: 4 });
    await page.mouse.up();
    await onScreen(page, "confirm-pin").click();
    await fillBowl(page, { stars: 4 });
    await saveBowl(page);

    await expect.poll(aiko.listBowls).toHaveLength(1);
    const [bowl] = await aiko.listBowls();
    const listed = { lat: 35.462, lng: 139.617 };
    expect(bowl.lat).toBeLessThan(listed.lat - 0.001);
    expect(bowl.lng).toBeLessThan(listed.lng - 0.001);
    expect(metresBetween(bowl, listed)).toBeLessThan(2000);
  });

  test("with no server, place search keeps quiet and the map offers Retry", async ({
    page,
    openApp,
  }) => {
    await openApp();
    await startBowl(page);
    await page.route(/\/places\?|OutlineMap/, (route) => route.abort());
    const searchFailed = page.waitForEvent("requestfailed", (request) =>
      request.url().includes("/places"),
    );
    await fillBowl(page, { shopName: "一蘭", stars: 3 });
    await searchFailed;
    await expect(page.getByText("No connection")).toHaveCount(0);
    await saveBowl(page);

    await openTab(page, "map");
    await expect(page.getByText("The map could not be loaded.")).toBeVisible();
    await page.unrouteAll();
    await page.getByRole("button", { name: "Retry" }).click();
    await expect(page.getByRole("button", { name: "Zoom in" })).toBeVisible();
  });
});
