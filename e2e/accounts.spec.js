import { expect, expectAccessible, screenshot, test } from "./support/fixtures.js";
import {
  bowlRow,
  logBowl,
  onScreen,
  openTab,
  reconnect,
  signIn,
  signOut,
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
  const devices = [await openApp(), await otherDevice()];
  for (const device of devices) {
    await expect(bowlRow(device, "Tsukikage")).toBeVisible();
    expect(await traceOf(device, "Tsukikage")).toBe(true);
  }

  await openTab(page, "settings");
  await onScreen(page, "delete-account").click();
  await page.context().setOffline(true);
  await onScreen(page, "confirm").click();
  await expect(page.getByText("Deleting your account needs a connection")).toBeVisible();
  await screenshot(page, "delete-account");
  expect(await shopsOf(aiko)).toEqual(["Tsukikage"]);

  await page.context().setOffline(false);
  await onScreen(page, "confirm").click();
  await expect(onScreen(page, "sign-in")).toBeVisible();
  await expect(aiko.listBowls()).rejects.toThrow("401 account_deleted");

  await reconnect(devices[1]);
  await expect(devices[1].getByText("This account was deleted")).toBeVisible();
  for (const device of devices) expect(await traceOf(device, "Tsukikage")).toBe(false);
  await signIn(page);
  await expect(page.getByText("No bowls yet")).toBeVisible();
});
