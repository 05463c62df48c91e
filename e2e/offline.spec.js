import { execFile } from "node:child_process";
import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { chromium } from "@playwright/test";

import { WEB_APP_DIR } from "../scripts/lib/appBuild.js";
import { ROOT } from "../scripts/lib/project.js";
import { scratchFolder } from "../scripts/lib/scratch.js";
import { expect, test, watchForProblems } from "./support/fixtures.js";
import {
  bowlRow,
  fillBowl,
  logBowl,
  onScreen,
  openTab,
  saveBowl,
  searchFor,
  signIn,
  startBowl,
} from "./support/screens.js";

const HEIC = path.join(import.meta.dirname, "pictures/quarters-srgb.heic");

const offlineCopyIsWhole = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated", null, {
    timeout: 0,
  });

const expectThumbnail = (page, shopName) =>
  expect(bowlRow(page, shopName).locator("img").first()).toHaveJSProperty("naturalWidth", 400);

const expectPinOnMap = async (page) => {
  await openTab(page, "map");
  await expect(page.locator('[data-testid="map"] [data-testid^="pin-"]').first()).toBeAttached();
};

test("the shutter works when the signal goes just after sign-in", async ({
  page,
  openApp,
  server,
}) => {
  await openApp();
  await page.context().setOffline(true);
  await server.stop();
  await logBowl(page, { shopName: "月影" });
  await expectThumbnail(page, "月影");
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("after one visit the app can be installed, and does its job with no server", async ({
    launchOptions,
    server,
    problems,
  }) => {
    const profile = scratchFolder();
    const startBrowser = async () => {
      const context = await chromium.launchPersistentContext(profile, launchOptions);
      watchForProblems(context, problems);
      const [page] = context.pages();
      return { context, page, cdp: await context.newCDPSession(page) };
    };

    const visit = await startBrowser();
    await visit.page.goto("/");
    await signIn(visit.page);
    await offlineCopyIsWhole(visit.page);
    expect((await visit.cdp.send("Page.getInstallabilityErrors")).installabilityErrors).toEqual([]);
    const { errors, manifest } = await visit.cdp.send("Page.getAppManifest");
    expect(errors).toEqual([]);
    expect(manifest.shortcuts).toEqual([{ name: "Log a bowl", url: `${server.url}/camera` }]);
    await visit.cdp.send("Network.clearBrowserCache");
    await visit.context.close();
    await server.stop();

    const { context, page } = await startBrowser();
    await page.goto(manifest.shortcuts[0].url);
    await onScreen(page, "shutter").click();
    await fillBowl(page, { shopName: "麺屋武蔵", stars: 5, memo: "煮干しが強い" });
    await saveBowl(page);
    await logBowl(page, { shopName: "Lakeside", photo: HEIC });
    await expectThumbnail(page, "麺屋武蔵");
    await expectThumbnail(page, "Lakeside");
    expect(page.url()).toBe(`${server.url}/`);

    // The first needs the table of readings, and the last that of towns.
    for (const [query, shopName] of [
      ["musashi", /麺屋武蔵/],
      ["2022", /Lakeside/],
      ["tokyo niboshi", /麺屋武蔵/],
    ]) {
      await searchFor(page, query);
      await expect(onScreen(page, "bowl-row")).toHaveText([shopName]);
    }
    await expectPinOnMap(page);
    await openTab(page, "calendar");
    await expect(onScreen(page, "month-grid")).toBeVisible();
    await expect(bowlRow(page, "麺屋武蔵")).toBeVisible();

    const cachedPaths = await page.evaluate(async () => {
      const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const requests = await Promise.all(opened.map((cache) => cache.keys()));
      return requests.flat().map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
    });
    expect(cachedPaths).toContain("index.html");
    expect(readdirSync(WEB_APP_DIR, { recursive: true })).toEqual(
      expect.arrayContaining(cachedPaths),
    );
    for (const address of ["/health", "/auth/google/start", "/local-sign-in/auth", "/signed-in"]) {
      await expect((await context.newPage()).goto(address)).rejects.toThrow(/CONNECTION_REFUSED/);
    }
    await context.close();
  });

  test.describe("a new release", () => {
    const OLD_TITLE = "Ramen Tasting Log";
    const NEW_TITLE = "The next release";

    test.use({
      serverEnv: async ({ browser: _browser }, use) => {
        const APP_DIR = scratchFolder();
        cpSync(WEB_APP_DIR, APP_DIR, { recursive: true, filter: (file) => !file.endsWith(".br") });
        await use({ APP_DIR });
      },
    });

    // Every script gets a new name, so that the server has none of the last release's.
    const publishRelease = async ({ APP_DIR }) => {
      const folder = path.join(APP_DIR, "_expo/static/js/web");
      const scripts = readdirSync(folder).map((name) => path.join(folder, name));
      const rename = (text) => text.replaceAll(/(-[0-9a-f]{32})\.js/g, "$1-next.js");
      for (const file of [...scripts, path.join(APP_DIR, "index.html")]) {
        writeFileSync(file, rename(readFileSync(file, "utf8")).replaceAll(OLD_TITLE, NEW_TITLE));
        renameSync(file, rename(file));
      }
      const args = [path.join(ROOT, "scripts/web/serviceWorker.js"), APP_DIR];
      await promisify(execFile)(process.execPath, args);
    };

    const leaveAndReturn = (page) =>
      page.evaluate(() => {
        for (const value of [true, false]) {
          Object.defineProperty(document, "hidden", { value, configurable: true });
          document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
        }
      });

    const waitingState = (page) =>
      page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state);

    test("waits under an open draft, and takes over once the app is left on Home", async ({
      page,
      openApp,
      serverEnv,
    }) => {
      await openApp();
      await offlineCopyIsWhole(page);
      await startBowl(page);
      await fillBowl(page, { shopName: "月影", memo: "書きかけのメモ" });

      await publishRelease(serverEnv);
      await leaveAndReturn(page);
      await expect.poll(() => waitingState(page), { timeout: 0 }).toBe("installed");
      const secondTab = await page.context().newPage();
      await secondTab.goto("/");
      await secondTab.getByText("Open in another tab").waitFor();
      await leaveAndReturn(secondTab);
      await leaveAndReturn(page);

      await expect(onScreen(page, "memo")).toHaveValue("書きかけのメモ");
      await fillBowl(page, { stars: 4 });
      await saveBowl(page);
      await logBowl(page, { shopName: "Lakeside", photo: HEIC });
      await expectPinOnMap(page);
      await openTab(page, "home");
      expect([await page.title(), await waitingState(page)]).toEqual([OLD_TITLE, "installed"]);

      await leaveAndReturn(page);
      await expect(secondTab).toHaveTitle(NEW_TITLE);
      await secondTab.close();
      await expect(page.getByRole("heading", { name: NEW_TITLE })).toBeVisible();
      await expectThumbnail(page, "月影");
      await expectPinOnMap(page);
    });

    test("takes over at a start, before anything is touched", async ({
      page,
      openApp,
      serverEnv,
    }) => {
      await openApp();
      await offlineCopyIsWhole(page);
      await publishRelease(serverEnv);
      await page.reload();
      await page.getByRole("heading", { name: NEW_TITLE }).waitFor({ timeout: 0 });
    });

    test("replaces a page that had no worker yet", async ({ page, openApp, serverEnv }) => {
      rmSync(path.join(serverEnv.APP_DIR, "sw.js"));
      await openApp();
      await publishRelease(serverEnv);
      await leaveAndReturn(page);
      await page.getByRole("heading", { name: NEW_TITLE }).waitFor({ timeout: 0 });
    });
  });
});
