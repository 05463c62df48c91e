import { audit } from "./support/audit.js";
import { expect, test } from "./support/fixtures.js";
import { logBowl, onScreen, openTab } from "./support/screens.js";

const FAVOURITE = {
  shopName: "月影",
  memo: "煮干しが強い",
  isFavorite: true,
  photo: true,
  lat: 35.69,
  lng: 139.7,
};

const enterCode = async (page, code) => {
  await page.getByTestId("friend-code").fill(code);
  await page.getByTestId("send-request").click();
};

const openFriend = async (page) => {
  await openTab(page, "friends");
  await onScreen(page, "friend-row").click();
};

const expectPhotoIn = (locator) =>
  expect
    .poll(() =>
      locator
        .locator("img")
        .evaluateAll((images) => images.some((image) => image.naturalWidth > 0)),
    )
    .toBe(true);

// The names of all photo files on the device.
const storedPhotos = (page) =>
  page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const names = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        names.push(...(await settled(database.transaction(store).objectStore(store).getAllKeys())));
      }
      database.close();
    }
    return names.join(" ");
  });

// Restarts the app with the API out of reach. On a phone the app's own files are always there.
const relaunchWithoutServer = async (page) => {
  await page.route(/\/(friends|photos|records|health)/, (route) => route.abort());
  await page.reload();
};

const befriendKenji = async (account, bowls) => {
  const [aiko, kenji] = [await account(), await account("Kenji")];
  const records = await kenji.addBowls(bowls);
  await aiko.befriend(kenji);
  return { aiko, kenji, records };
};

test("acceptance 8: a request is accepted, and favourites show with zoomable photos", async ({
  page,
  openApp,
  account,
  otherDevice,
}) => {
  const kenji = await account("Kenji");
  await kenji.addBowls([{ shopName: "凪" }, FAVOURITE]);
  await openApp();
  await openTab(page, "friends");
  await expect(page.getByText("No friends yet")).toBeVisible();
  await onScreen(page, "add-friend").click();
  await enterCode(page, ` ${kenji.user.friendCode.toLowerCase().replace(/.{4}/, "$&ー")}　`);
  await expect(onScreen(page, "sent-row")).toContainText("Kenji");

  const kenjisPhone = await otherDevice("Kenji");
  await expect(kenjisPhone.getByTestId("request-badge")).toHaveText("1");
  await openTab(kenjisPhone, "friends");
  await kenjisPhone.getByRole("button", { name: "Accept Aiko" }).click();
  await expect(onScreen(kenjisPhone, "friend-row")).toContainText("Aiko");

  await expect(onScreen(page, "friend-row")).toContainText("Latest: 凪");
  await onScreen(page, "friend-row").click();
  await expect(onScreen(page, "shared-bowl")).toHaveText([/月影/]);
  await onScreen(page, "shared-bowl").click();
  await expect(page.getByRole("dialog")).toContainText(FAVOURITE.memo);
  await page.getByTestId("shared-photo").click();
  const photo = page.locator('img:not([aria-hidden="true"] *)').last();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBe(1600);
  await onScreen(page, "zoom-in").click();
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(1.5 * page.viewportSize().width);
  await page.getByRole("button", { name: /^(Back|Close)$/ }).click();
  await expect(page.getByRole("dialog")).toContainText(FAVOURITE.memo);
});

test("acceptance 9: someone who is no friend gets none of the bowls", async ({
  page,
  openApp,
  account,
  server,
}) => {
  const { kenji, records } = await befriendKenji(account, [FAVOURITE]);
  const chie = await account("Chie");
  await chie.call("POST", "/friends/request", { code: kenji.user.friendCode });
  await openApp("Chie");
  await expect(page.getByText("No bowls yet")).toBeVisible();
  await openTab(page, "friends");
  await expect(onScreen(page, "sent-row")).toContainText("Kenji");
  await expect(page.getByText(FAVOURITE.shopName)).toHaveCount(0);

  const headers = { authorization: `Bearer ${chie.token}` };
  for (const route of [`/friends/${kenji.user.id}/records`, `/photos/${records[0].photoKey}`]) {
    const reply = await page.request.get(`${server.url}${route}`, { headers });
    expect(reply.status()).toBe(403);
    expect(await reply.text()).not.toContain(FAVOURITE.shopName);
  }
  expect(await chie.listBowls()).toEqual([]);
});

test("Add friend copies my code, and says beside the field why a code is refused", async ({
  page,
  context,
  openApp,
  account,
}) => {
  const { aiko, kenji } = await befriendKenji(account, []);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp();
  await openTab(page, "friends");
  await onScreen(page, "add-friend").click();
  await page.getByTestId("copy-code").click();
  await expect(page.getByTestId("copy-code")).toContainText("Copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(aiko.user.friendCode);

  const refusals = [
    ["ABC", "A friend code has 8 letters and digits"],
    ["00000000", "Code not found"],
    [aiko.user.friendCode, "That is your own code"],
    [kenji.user.friendCode, "You are already friends"],
  ];
  for (const [code, message] of refusals) {
    await enterCode(page, code);
    await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(message);
  }
  for (let guess = 0; guess < 19; guess += 1) {
    await expect(aiko.call("POST", "/friends/request", { code: "0" })).rejects.toThrow("404");
  }
  await enterCode(page, "00000000");
  await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(/again in (5\d|60) minutes/);

  await context.setOffline(true);
  await enterCode(page, "23456789");
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("No connection");
  await expect(page.getByTestId("friend-code")).toHaveValue("23456789");
});

test("a request appears by itself, and can be declined or withdrawn", async ({
  page,
  openApp,
  account,
}) => {
  const [aiko, kenji] = [await account(), await account("👨‍👩‍👧 Kenji")];
  await openApp();
  await openTab(page, "friends");
  const expectNoRequest = async () => {
    await expect(page.getByText("No friends yet")).toBeVisible();
    expect(await kenji.call("GET", "/friends")).toEqual({
      friends: [],
      incoming: [],
      outgoing: [],
    });
  };
  await expectNoRequest();

  await kenji.call("POST", "/friends/request", { code: aiko.user.friendCode });
  await expect(onScreen(page, "request-row").getByText("👨‍👩‍👧", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Decline 👨‍👩‍👧 Kenji" }).click();
  await expectNoRequest();

  await aiko.call("POST", "/friends/request", { code: kenji.user.friendCode });
  await onScreen(page, "request-withdraw").click();
  await expectNoRequest();
});

test("a friend's page names each shop once, nearest first, and says where a bowl is", async ({
  page,
  openApp,
  account,
}) => {
  const SAPPORO = { lat: 43.055, lng: 141.353 };
  const { aiko, kenji } = await befriendKenji(account, [
    { shopName: "自宅", isFavorite: true, lat: 35.61234, lng: 139.61234 },
    { shopName: "夕凪", shopReading: "ゆうなぎ", isFavorite: true, ...SAPPORO },
    { ...FAVOURITE, dish: "特製中華そば", soupTags: ["煮干し", "行列"] },
    { ...FAVOURITE, lat: 35.691 },
  ]);
  await openApp();
  await openTab(page, "friends");
  await expectPhotoIn(onScreen(page, "friend-row"));
  await onScreen(page, "friend-row").click();
  await expect(onScreen(page, "shared-bowl")).toHaveText([
    /月影.*Tokyo · 6\.\d\u00a0km/,
    /夕凪Yuunagi.*Hokkaido · 83\d\u00a0km/,
    /自宅At home/,
  ]);

  await onScreen(page, "shared-bowl").first().click();
  await expect(onScreen(page, "shared-place")).toHaveText(/^Near .*Tokyo · 6\.\d\u00a0km$/);
  await expect(onScreen(page, "shared-dish")).toHaveText("特製中華そば");
  await expect(page.getByRole("dialog")).toContainText("niboshi · 行列");
  await expect(onScreen(page, "copy-shop-name")).toBeVisible();
  await expect(onScreen(page, "open-in-maps")).toBeVisible();
  await audit(page, "a friend's bowl");
  await onScreen(page, "shared-shop").click();
  await expect(onScreen(page, "shared-bowl")).toHaveText([/特製中華そば/, /月影/]);

  await onScreen(page, "back").click();
  await openTab(page, "map");
  await onScreen(page, "friend-layer").click();
  await expect(onScreen(page, "pin-friend")).toHaveAccessibleName(/月影/);
  await kenji.call("DELETE", `/friends/${aiko.user.id}`);
  await expect(onScreen(page, "pin-friend")).toHaveCount(0);
});

test("friends' bowls and photos stay, marked Offline, after a restart", async ({
  page,
  openApp,
  account,
}) => {
  await befriendKenji(account, [FAVOURITE]);
  await openApp();
  await openFriend(page);
  await expectPhotoIn(onScreen(page, "shared-bowl"));
  await expect(page.getByTestId("offline")).toHaveCount(0);

  await relaunchWithoutServer(page);
  await openTab(page, "friends");
  await expect(onScreen(page, "offline")).toContainText("Offline");
  await onScreen(page, "friend-row").click();
  await expect(onScreen(page, "offline")).toBeVisible();
  await expectPhotoIn(onScreen(page, "shared-bowl"));

  await page.unrouteAll();
  await expect(onScreen(page, "offline")).toHaveCount(0);
});

test("a bowl no longer shared, then an ended friendship, leave the device", async ({
  page,
  openApp,
  account,
}) => {
  const { aiko, kenji, records } = await befriendKenji(account, [
    FAVOURITE,
    { ...FAVOURITE, shopName: "凪" },
  ]);
  const [kept, withdrawn] = records;
  await openApp();
  await openFriend(page);
  await expect.poll(() => storedPhotos(page)).toContain(kept.photoKey);
  await expect.poll(() => storedPhotos(page)).toContain(withdrawn.photoKey);

  await kenji.call("DELETE", `/records/${withdrawn.id}`);
  await onScreen(page, "back").click();
  await onScreen(page, "friend-row").click();
  await expect(onScreen(page, "shared-bowl")).toHaveText([/月影/]);
  await expect.poll(() => storedPhotos(page)).not.toContain(withdrawn.photoKey);

  await kenji.call("DELETE", `/friends/${aiko.user.id}`);
  await onScreen(page, "back").click();
  await expect(page.getByText("No friends yet")).toBeVisible();
  await expect.poll(() => storedPhotos(page)).not.toContain(kept.photoKey);
});

test("Remove friend asks first, needs the network, and holds when the server forgets it", async ({
  page,
  server,
  context,
  openApp,
  account,
}) => {
  const { aiko, kenji } = await befriendKenji(account, [{ shopName: "凪" }]);
  await openApp();
  const snapshot = await server.takeSnapshot();
  await openFriend(page);
  await expect(onScreen(page, "shared-bowl")).toBeVisible();
  await onScreen(page, "remove-friend").click();
  await context.setOffline(true);
  await page.getByTestId("confirm").click();
  await expect(page.getByRole("dialog")).toContainText("No connection");

  await context.setOffline(false);
  await page.getByTestId("confirm").click();
  await expect(page.getByText("No friends yet")).toBeVisible();
  expect((await kenji.call("GET", "/friends")).friends).toEqual([]);

  await openTab(page, "home");
  await logBowl(page, { shopName: "月影" });
  await expect.poll(aiko.listBowls).toHaveLength(1);
  await context.setOffline(true);
  await server.replaceData(snapshot);
  const friendsOfKenji = async () => (await kenji.call("GET", "/friends")).friends.length;
  expect([await friendsOfKenji(), await aiko.listBowls()]).toEqual([1, []]);

  const friendsAtUploads = new Set();
  await page.route(`${server.url}/records`, async (route) => {
    friendsAtUploads.add(await friendsOfKenji());
    await route.continue();
  });
  await context.setOffline(false);
  await expect.poll(aiko.listBowls).toHaveLength(1);
  expect([...friendsAtUploads]).toEqual([0]);
});
