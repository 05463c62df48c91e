import { readFileSync } from "node:fs";
import path from "node:path";

import { WEB_APP_DIR } from "../scripts/lib/appBuild.js";
import { filesIn } from "../scripts/lib/project.js";
import { expect, screenshot, test } from "./support/fixtures.js";
import { bowlRow, logBowl, openTab, reconnect } from "./support/screens.js";

// Each part, with a piece of text that only its code holds.
const LOADED_ON_DEMAND = {
  map: "leaflet-container",
  "HEIC decoder": "heif_context_alloc",
  licences: "Permission is hereby granted",
  Sentry: "sentry_key",
  towns: "McMurdo Station",
  readings: "こぼし こぼす",
  zip: "invalid zip data",
  CSV: "UndetectableDelimiter",
  Excel: "xl/_rels/workbook.xml.rels",
};

const partsIn = (files) => {
  const scripts = files.filter((file) => file.endsWith(".js"));
  const code = scripts
    .map((file) => readFileSync(file, "utf8"))
    .join()
    .replaceAll(/\\u([0-9a-f]{4})/gi, (_escape, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Object.keys(LOADED_ON_DEMAND).filter((part) => code.includes(LOADED_ON_DEMAND[part]));
};

test("start-up loads none of the parts that only some screens need", async ({
  page,
  context,
  account,
  openApp,
}) => {
  expect(partsIn(filesIn(WEB_APP_DIR, /^\./))).toEqual(Object.keys(LOADED_ON_DEMAND));

  const expectLightStart = async (start) => {
    const loaded = [];
    context.on("request", (request) =>
      loaded.push(path.join(WEB_APP_DIR, new URL(request.url()).pathname)),
    );
    await start();
    for (const name of ["/index-", "/sqliteWorker-", "/imagingWorker-"]) {
      expect(loaded).toContainEqual(expect.stringContaining(name));
    }
    expect(partsIn(loaded)).toEqual([]);
    expect(loaded.filter((file) => file.endsWith(".wasm"))).toEqual([
      expect.stringContaining("sqlite3"),
    ]);
  };

  await expectLightStart(async () => {
    await openApp();
    await expect(page.getByText("No bowls yet")).toBeVisible();
  });

  // A new bowl's town is looked up once, and then kept in the journal.
  const bowl = { shopName: "月影", photo: true, lat: 43.055, lng: 141.353 };
  await (await account()).addBowls([bowl]);
  await reconnect(page);
  await expect(bowlRow(page, "月影")).toContainText("Sapporo");
  await expectLightStart(async () => {
    await page.reload();
    await expect(bowlRow(page, "Sapporo").locator("img").first()).toBeVisible();
  });
});

test("a reload while the journal is busy loses nothing", async ({ page, openApp, server }) => {
  await openApp();
  await page.context().route(`${server.url}/records*`, (route) => route.abort());
  await logBowl(page, { shopName: "月影" });
  const journalWorker = page.workers().find((worker) => worker.url().includes("sqliteWorker"));
  await journalWorker.evaluate(() => {
    setTimeout(() => {
      for (;;);
    });
  });

  await page.reload();
  await expect(bowlRow(page, "月影")).toBeVisible();
});

test("in a wide window the app and its dialogs stay phone-shaped", async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1430, height: 1000 });
  await openApp();
  await openTab(page, "settings");
  await page.getByRole("button", { name: "Delete account" }).click();

  const phone = { x: 500, y: 34, width: 430, height: 932 };
  expect(await page.locator("#root").boundingBox()).toEqual(phone);
  await expect.poll(() => page.locator("[aria-modal=true]").first().boundingBox()).toEqual(phone);
  await screenshot(page, "wide");
});

test("a dark theme is dark before the app has loaded", async ({ page, openApp }) => {
  const colourWithoutApp = async () => {
    await page.route("**/_expo/**", (route) => route.abort());
    await page.goto("/");
    const colour = await page.evaluate(() => getComputedStyle(document.body).backgroundColor);
    await page.unrouteAll();
    return colour;
  };
  await page.emulateMedia({ colorScheme: "dark" });
  expect(await colourWithoutApp()).toBe("rgb(18, 18, 18)");
  await page.emulateMedia({ colorScheme: "light" });
  expect(await colourWithoutApp()).toBe("rgb(255, 255, 255)");

  await openApp();
  await openTab(page, "settings");
  await page.getByRole("button", { name: /Appearance/ }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  expect(await colourWithoutApp()).toBe("rgb(18, 18, 18)");
});
