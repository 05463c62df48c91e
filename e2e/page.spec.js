import { expect, screenshot, test } from "./support/fixtures.js";
import { bowlRow, logBowl, openTab } from "./support/screens.js";

const LOADED_ON_DEMAND = {
  map: "leaflet-container",
  decoder: "heif_context_alloc",
  licences: "Permission is hereby granted",
  Sentry: "sentry_key",
};

test("start-up loads no map, decoder, licence text or Sentry", async ({
  page,
  context,
  account,
  openApp,
}) => {
  await (await account()).addBowls([{ shopName: "月影", photo: true, lat: 35, lng: 139 }]);
  const urls = new Set();
  context.on("request", (request) => urls.add(request.url()));
  await openApp();
  await expect(bowlRow(page, "月影").locator("img").first()).toBeVisible();
  await expect.poll(() => [...urls].some((url) => url.includes("imagingWorker"))).toBe(true);

  const scriptUrls = [...urls].filter((url) => url.endsWith(".js"));
  const scripts = await Promise.all(scriptUrls.map(async (url) => (await fetch(url)).text()));
  const loaded = (marker) => scripts.some((script) => script.includes(marker));
  expect([...urls].filter((url) => url.endsWith(".wasm"))).toEqual([
    expect.stringContaining("sqlite3"),
  ]);
  expect(loaded("No bowls yet")).toBe(true);
  expect(Object.keys(LOADED_ON_DEMAND).filter((name) => loaded(LOADED_ON_DEMAND[name]))).toEqual(
    [],
  );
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
