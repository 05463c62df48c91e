import { audit } from "./support/audit.js";
import { expect, expectAccessible, screenshot, test } from "./support/fixtures.js";
import {
  bowlRow,
  fillBowl,
  logBowl,
  onScreen,
  openTab,
  reconnect,
  signIn,
  signOut,
  startBowl,
} from "./support/screens.js";

const shopsOf = async (user) => (await user.listBowls()).map(({ shopName }) => shopName).sort();

const blockUploads = (page) => page.route(/\/photos\//, (route) => route.abort());

// Whether any journal file in this browser holds the text.
const traceOf = (page, text) =>
  page.evaluate(async (wanted) => {
    const filesIn = async (entry) =>
      entry.kind === "file"
        ? [entry]
        : (await Promise.all((await Array.fromAsync(entry.values())).map(filesIn))).flat();
    for (const handle of await filesIn(await navigator.storage.getDirectory())) {
      if ((await (await handle.getFile()).text()).includes(wanted)) return true;
    }
    return false;
  }, text);

test("nothing crosses to the next account, and unsynced bowls wait for their owner", async ({
  page,
  openApp,
  account,
}) => {
  const [aiko, ben] = [await account(), await account("Ben")];
  await aiko.addBowls([{ shopName: "In flight" }]);
  let deliverPull;
  const pullMayArrive = new Promise((resolve) => (deliverPull = resolve));
  const holdPull = async (route) => {
    const response = await route.fetch();
    await pullMayArrive;
    await route.fulfill({ response });
  };
  await page.route(/\/records\?/, holdPull, { times: 1 });
  await openApp();
  await logBowl(page, { shopName: "Unsent" });

  await openTab(page, "settings");
  await onScreen(page, "sign-out").click();
  await expect(page.getByText("1 bowl is not synced yet")).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, "sign-out");
  await onScreen(page, "confirm").click();

  await signIn(page, "Ben");
  deliverPull();
  await logBowl(page, { shopName: "Ben's" });
  await expect.poll(() => shopsOf(ben)).toEqual(["Ben's"]);
  await expect(onScreen(page, "bowl-row")).toHaveText([/Ben's/]);
  expect(await shopsOf(aiko)).toEqual(["In flight"]);

  await signOut(page);
  await signIn(page);
  await expect.poll(() => shopsOf(aiko)).toEqual(["In flight", "Unsent"]);
  await expect(onScreen(page, "bowl-row")).toHaveText([/Unsent/, /In flight/]);
});

test("signing out ends the server's session, at the next contact if offline", async ({
  page,
  openApp,
  server,
}) => {
  await openApp();
  const ended = page.waitForResponse(/\/auth\/sign-out/);
  await signOut(page);
  expect((await ended).status()).toBe(200);

  const firstPull = page.waitForRequest(/\/records/);
  await signIn(page);
  const { authorization } = (await firstPull).headers();
  const statusOfToken = async () =>
    (await fetch(`${server.url}/records`, { headers: { authorization } })).status;
  await page.context().setOffline(true);
  await signOut(page);
  expect(await statusOfToken()).toBe(200);
  await page.context().setOffline(false);
  await expect.poll(statusOfToken).toBe(401);
  await page.reload();
  await expect(onScreen(page, "sign-in")).toBeVisible();
});

test("a 401 signs the user out, and the pending bowl uploads after the next sign-in", async ({
  page,
  openApp,
  account,
  server,
}) => {
  const firstPull = page.waitForRequest(/\/records/);
  await openApp();
  const { authorization } = (await firstPull).headers();
  await blockUploads(page);
  await logBowl(page, { shopName: "月影" });
  await fetch(`${server.url}/auth/sign-out`, { method: "POST", headers: { authorization } });
  await page.unrouteAll();
  await page.reload();
  await expect(onScreen(page, "sign-in")).toBeVisible();

  await signIn(page);
  const aiko = await account();
  await expect.poll(() => shopsOf(aiko)).toEqual(["月影"]);
});

test("deleting the account asks first, needs the network, and clears every device", async ({
  page,
  openApp,
  account,
  otherDevice,
}) => {
  const aiko = await account();
  await aiko.addBowls([{ shopName: "Tsukikage", photo: true }]);
  const devices = [await openApp(), await otherDevice(), await otherDevice()];
  for (const device of devices) {
    await expect(bowlRow(device, "Tsukikage")).toBeVisible();
    expect(await traceOf(device, "Tsukikage")).toBe(true);
  }

  await signOut(devices[2]);

  await openTab(page, "settings");
  await onScreen(page, "delete-account").click();
  await audit(page, "delete account");
  const exported = page.waitForEvent("download");
  await onScreen(page, "export-first").click();
  expect((await exported).suggestedFilename()).toMatch(/\.zip$/);
  await onScreen(page, "back").click();

  await onScreen(page, "delete-account").click();
  await page.context().setOffline(true);
  await onScreen(page, "confirm").click();
  await expect(page.getByText("Deleting your account needs a connection")).toBeVisible();
  await screenshot(page, "delete-account");
  expect(await shopsOf(aiko)).toEqual(["Tsukikage"]);

  await page.context().setOffline(false);
  await page.route(/\/account$/, (route) => route.abort(), { times: 1 });
  await onScreen(page, "confirm").click();
  await expect(page.getByText("The server did not answer")).toBeVisible();

  // A slow request cannot be taken back, so nothing offers to.
  let slowRequest;
  await page.route(/\/account$/, (route) => (slowRequest = route));
  await onScreen(page, "confirm").click();
  await expect(onScreen(page, "confirm-cancel")).toBeDisabled();
  await page.keyboard.press("Escape");
  await page.mouse.click(5, 5);
  await expect(page.getByText("Delete your account?")).toBeVisible();
  await expect.poll(() => Boolean(slowRequest)).toBe(true);
  await slowRequest.continue();
  await expect(onScreen(page, "sign-in")).toBeVisible();
  await expect(aiko.listBowls()).rejects.toThrow("401 account_deleted");

  await reconnect(devices[1]);
  await expect(devices[1].getByText("This account was deleted")).toBeVisible();
  await devices[2].reload();
  for (const device of devices) await expect.poll(() => traceOf(device, "Tsukikage")).toBe(false);
  await signIn(page);
  await expect(page.getByText("No bowls yet")).toBeVisible();
});

test("after the server is lost, the journal returns to its owner and to nobody else", async ({
  page,
  openApp,
  account,
  server,
}) => {
  await openApp();
  await logBowl(page, { shopName: "月影" });
  const before = await account();
  await expect.poll(() => shopsOf(before)).toEqual(["月影"]);
  const [{ photoKey }] = await before.listBowls();
  const photo = await before.readPhoto(photoKey);
  await startBowl(page);
  await fillBowl(page, { shopName: "書きかけ" });
  await onScreen(page, "back").click();

  await server.replaceData();
  await reconnect(page);
  await expect(page.getByText("Your bowls are still on this device")).toBeVisible();
  await signIn(page, "Ben");
  await expect(page.getByText("No bowls yet")).toBeVisible();
  await signOut(page);

  await signIn(page);
  await expect(bowlRow(page, "月影")).toBeVisible();
  await expect(onScreen(page, "draft-row")).toContainText("書きかけ");
  const after = await account();
  expect(after.user.id).not.toBe(before.user.id);
  await expect.poll(() => shopsOf(after)).toEqual(["月影"]);
  expect((await after.readPhoto(photoKey)).equals(photo)).toBe(true);
  expect(await shopsOf(await account("Ben"))).toEqual([]);
});

test("a failed first pull, a draft and an Undo are not passed over in silence", async ({
  page,
  openApp,
  account,
}) => {
  await (await account()).addBowls([{ shopName: "月影" }]);
  await page.route(/\/records/, (route) => route.abort());
  await openApp();
  await expect(page.getByText("Your bowls are not here yet")).toBeVisible();
  await expect(page.getByText("No bowls yet")).toHaveCount(0);
  await openTab(page, "settings");
  await expect(onScreen(page, "settings-sync")).toContainText("Not synced yet");
  await page.unrouteAll();
  await onScreen(page, "settings-sync").click();
  await expect(onScreen(page, "settings-sync")).toContainText("Last synced");

  await openTab(page, "home");
  await startBowl(page);
  await onScreen(page, "back").click();
  await openTab(page, "settings");
  await onScreen(page, "sign-out").click();
  await expect(page.getByRole("dialog")).toContainText("1 draft exists only on this device");
  await expect(page.getByRole("dialog")).not.toContainText("synced");
  await onScreen(page, "confirm-cancel").click();

  await openTab(page, "home");
  await bowlRow(page, "月影").click();
  await onScreen(page, "delete-bowl").click();
  await onScreen(page, "confirm").click();
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await openTab(page, "settings");
  // A click would wait for the notice, which may lie over this row, to go by itself.
  await onScreen(page, "sign-out").press("Enter");
  await onScreen(page, "confirm").click();
  await onScreen(page, "sign-in").waitFor();
  expect(await page.getByRole("button", { name: "Undo" }).count()).toBe(0);
});
