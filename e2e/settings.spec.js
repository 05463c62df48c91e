import { readFileSync, writeFileSync } from "node:fs";

import sharp from "sharp";

import { runImport } from "../backend/test/support/placeImports.js";
import { expect, test } from "./support/fixtures.js";
import { readPrefs, relaunchWithPrefs } from "./support/prefs.js";
import { onScreen, openTab } from "./support/screens.js";

const TABS = ["home", "map", "calendar", "friends", "settings"];
const readText = (file) => readFileSync(new URL(file, import.meta.url), "utf8");
const { version } = JSON.parse(readText("../package.json"));
const prefsOf = (release) => readText(`../frontend-mobile/test/fixtures/${release}/prefs.json`);

// From 0 for black to 255 for white.
const brightnessOf = async (page) => {
  const { channels } = await sharp(await page.screenshot()).stats();
  return (channels[0].mean + channels[1].mean + channels[2].mean) / 3;
};
const expectDark = (page) => expect.poll(() => brightnessOf(page)).toBeLessThan(70);
const expectLight = (page) => expect.poll(() => brightnessOf(page)).toBeGreaterThan(190);

const openSetting = async (page, name) => {
  await openTab(page, "settings");
  await onScreen(page, `settings-${name}`).click();
};

test("acceptance 11: What's new appears once after an update", async ({ page, openApp }) => {
  await openApp();
  await expect.poll(async () => (await readPrefs(page)).lastSeenVersion).toBe(version);
  await expect(page.getByTestId("got-it")).toHaveCount(0);

  await relaunchWithPrefs(page, { lastSeenVersion: "0.10.0" });
  const notice = page.getByRole("dialog", { name: `What's new in ${version}` });
  await expect(notice).toContainText("A camera for ramen");
  await notice.getByRole("button", { name: "Got it" }).click();
  await expect(notice).toHaveCount(0);

  await page.reload();
  await openTab(page, "settings");
  await expect(notice).toHaveCount(0);
});

test("acceptance 12: Dark redraws every tab and survives a restart", async ({ page, openApp }) => {
  await openApp();
  for (const tab of TABS) await openTab(page, tab);
  await expectLight(page);
  await openSetting(page, "appearance");
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "Chili" }).click();
  await onScreen(page, "back").click();
  for (const tab of TABS) {
    await openTab(page, tab);
    await expect(onScreen(page, `tab-${tab}`)).toHaveAttribute("aria-selected", "true");
    await expectDark(page);
  }

  await page.reload();
  await openSetting(page, "appearance");
  await expectDark(page);
  await expect(page.getByRole("radio", { name: "Chili" })).toBeChecked();

  await page.getByRole("radio", { name: "System" }).click();
  await expectLight(page);
  await page.emulateMedia({ colorScheme: "dark" });
  await expectDark(page);
});

test("older preferences open, and newer ones are refused untouched", async ({ page, openApp }) => {
  const relaunchWith = async (stored) => {
    await page.evaluate((text) => localStorage.setItem("prefs", text), stored);
    await page.reload();
  };
  await openApp();
  await relaunchWith(prefsOf("1.0"));
  await onScreen(page, "got-it").click();
  await openTab(page, "settings");
  await expect(onScreen(page, "settings-appearance")).toContainText("Dark · Negi");
  expect(await readPrefs(page)).toEqual({
    ...JSON.parse(prefsOf("1.1")).state,
    lastSeenVersion: version,
  });

  await relaunchWith(JSON.stringify({ state: { accent: "chili" }, version: 0 }));
  await openTab(page, "settings");
  await expect(onScreen(page, "settings-appearance")).toContainText("System · Chili");

  const newer = JSON.stringify({ state: { theme: "sepia", accent: "yuzu" }, version: 2 });
  await relaunchWith(newer);
  await expect(page.getByText("saved by a newer version")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("prefs"))).toBe(newer);
});

test("the guide has a page for each tab", async ({ page, openApp }) => {
  await openApp();
  await openSetting(page, "guide");
  for (const topic of ["Log a bowl", "Your pins", "Change the month", "What friends see"]) {
    await expect(page.getByText(topic, { exact: true })).toBeVisible();
    await page.getByRole("button", { name: /^Next/ }).click();
  }
  await expect(onScreen(page, "guide-settings")).toHaveAttribute("aria-selected", "true");
});

test("Version info credits an imported shop list", async ({ page, server, openApp }) => {
  const list = `${server.dataDir}/shops.csv`;
  writeFileSync(list, "name,lat,lng\n月影,35.68,139.76\n");
  await runImport({ DATA_DIR: server.dataDir }, list, "--credit", "City open data, CC BY 4.0");
  await openApp();
  await openSetting(page, "version");
  await expect(page.getByText("City open data, CC BY 4.0")).toBeVisible();
});

test("Version info loads the licences only when it opens", async ({ page, openApp }) => {
  const fetched = [];
  page.on("request", (request) => request.url().includes("licences") && fetched.push(request));
  await openApp();
  await openTab(page, "settings");
  expect(fetched).toHaveLength(0);

  await onScreen(page, "settings-version").click();
  await expect(page.getByText(new RegExp(`^Version${version}$`))).toBeVisible();
  await expect(page.getByText(/^Build number\d+$/)).toBeVisible();
  await expect(page.getByText("Natural Earth")).toBeVisible();
  await onScreen(page, "licence-row").first().click();
  await expect(page.getByRole("dialog")).toContainText("Permission is hereby granted");
  expect(fetched).toHaveLength(1);
});
