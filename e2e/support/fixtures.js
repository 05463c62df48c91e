import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";

import { openApiAccount } from "./account.js";
import { chromiumOptions } from "./browser.js";
import { DEFAULT_USER, signIn } from "./screens.js";
import { startScratchServer } from "./server.js";

const BEYOND_LOOPBACK = /^(https?|wss?):\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

export const watchForProblems = (context, problems) => {
  context.on("weberror", (event) => problems.push(`Page error: ${event.error().stack}`));
  context.on("request", (request) => {
    if (BEYOND_LOOPBACK.test(request.url())) problems.push(`Outside request: ${request.url()}`);
  });
  context.on("console", (message) => {
    if (/Content Security Policy/.test(message.text())) problems.push(message.text());
  });
};

export const test = base.extend({
  serverEnv: [{}, { option: true }],
  cameraJpeg: [undefined, { option: true, scope: "worker" }],

  launchOptions: [
    async ({ cameraJpeg }, use) => use(await chromiumOptions(cameraJpeg)),
    { scope: "worker" },
  ],

  server: async ({ serverEnv }, use) => {
    const server = await startScratchServer(serverEnv);
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  // Whatever is still in this list when the test ends fails it.
  problems: async ({ server: _server }, use) => {
    const problems = [];
    await use(problems);
    expect(problems).toEqual([]);
  },

  context: async ({ context, problems }, use) => {
    watchForProblems(context, problems);
    await use(context);
  },

  account: ({ server }, use) => use((name = DEFAULT_USER) => openApiAccount(server.url, name)),

  // Opens the app in `page` and signs in.
  openApp: ({ page }, use) =>
    use(async (name) => {
      await page.goto("/");
      await signIn(page, name);
      return page;
    }),

  // Another signed-in phone, with storage of its own.
  otherDevice: async ({ browser, server, problems }, use) => {
    const contexts = [];
    await use(async (name, options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      watchForProblems(context, problems);
      const page = await context.newPage();
      await page.goto("/");
      await signIn(page, name);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const expectAccessible = (page) =>
  // A screen that is still fading in has less contrast than it ends with.
  expect
    .poll(async () => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      return violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
    })
    .toEqual([]);

// Does nothing unless SCREENSHOT_DIR is set.
export const screenshot = async (page, name) => {
  if (!process.env.SCREENSHOT_DIR) return;
  await page.waitForTimeout(400);
  await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIR, `${name}.png`) });
};

export { expect };
