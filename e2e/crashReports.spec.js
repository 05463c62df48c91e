import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { TOKYO_STATION } from "./support/browser.js";
import { failToDraw } from "./support/crash.js";
import { test as base, expect } from "./support/fixtures.js";
import { bowlRow, fillBowl, onScreen, searchFor, startBowl } from "./support/screens.js";

const SHOP = "Tsukikage月影";
const MEMO = "anniversary煮干し";
const QUERY = "annivers";

const test = base.extend({
  // Stands where Sentry's server would, and keeps each request whole.
  sentry: async ({ browser: _browser }, use) => {
    const requests = [];
    const endpoint = createServer(async (request, response) => {
      const { url, headers } = request;
      requests.push({ url, headers, body: await text(request) });
      response.setHeader("Access-Control-Allow-Origin", "*").end("{}");
    });
    await once(endpoint.listen(0, "127.0.0.1"), "listening");
    await use({ dsn: `http://key@127.0.0.1:${endpoint.address().port}/1`, requests });
    endpoint.close().closeAllConnections();
  },
  serverEnv: ({ sentry }, use) => use({ SENTRY_DSN: sentry.dsn }),
  // Opens the app on one bowl, and gives all that a report must leave out.
  secrets: async ({ page, account, openApp }, use) => {
    await (await account()).addBowls([{ shopName: SHOP, memo: MEMO }]);
    const pull = page.waitForRequest(/\/records/);
    await openApp();
    await expect(bowlRow(page, SHOP)).toBeVisible();
    const token = (await pull).headers().authorization.replace("Bearer ", "");
    await use([SHOP, MEMO, QUERY, token, ...Object.values(TOKYO_STATION).map(String)]);
  },
});

const expectPrivateReport = async ({ requests }, secrets, exception) => {
  await expect.poll(() => requests.length).toBeGreaterThan(0);
  const report = JSON.parse(requests[0].body.split("\n")[2]);
  expect(report.exception.values).toMatchObject([exception]);
  const sent = JSON.stringify(requests).toLowerCase();
  for (const secret of [...secrets, "tsukikage", "aiko"]) {
    expect(sent).not.toContain(secret.toLowerCase());
    expect(sent).not.toContain(encodeURIComponent(secret).toLowerCase());
  }
  return report;
};

const goBack = async (page, repair) => {
  await repair.evaluate((restore) => void restore());
  await page.getByRole("button", { name: "Back to Home" }).click();
};

test("a crash in the editor is reported without content, and the draft survives", async ({
  page,
  secrets,
  sentry,
}) => {
  await startBowl(page);
  const suggestion = onScreen(page, "shop-suggestion");
  await expect(suggestion).toContainText([SHOP]);
  await fillBowl(page, { shopName: "zzz", memo: MEMO });
  await expect(suggestion).toHaveCount(0);
  const repair = await failToDraw(page, SHOP, secrets);
  await fillBowl(page, { shopName: "Tsukika" });

  const report = await expectPrivateReport(sentry, secrets, { type: "RangeError" });
  expect(report.release).toMatch(/^ramen-tasting-log@\d/);
  expect(report.exception.values[0].stacktrace.frames).toContainEqual(
    expect.objectContaining({ filename: expect.stringMatching(/^app:\/\/\/index-\w+\.js$/) }),
  );

  await goBack(page, repair);
  await onScreen(page, "draft-row").click();
  await expect(onScreen(page, "memo")).toHaveValue(MEMO);
});

test("a crash in search is reported without the query", async ({ page, secrets, sentry }) => {
  const repair = await failToDraw(page, QUERY, secrets);
  await searchFor(page, QUERY);

  await expectPrivateReport(sentry, secrets, { type: "RangeError" });
  await goBack(page, repair);
  await expect(bowlRow(page, SHOP)).toBeVisible();
});

test("an unexpected error that is only shown in a notice is reported too", async ({
  page,
  secrets,
  sentry,
}) => {
  await bowlRow(page, SHOP).click();
  await expect(onScreen(page, "bowl-memo")).toBeVisible();
  await page.evaluate((message) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (call, ...rest) {
      if (JSON.stringify(call).includes("INTO bowls")) throw new RangeError(message);
      postMessage.call(this, call, ...rest);
    };
  }, secrets.join());
  await onScreen(page, "bowl-favourite").click();

  await expect(page.getByText("Something went wrong")).toBeVisible();
  await expectPrivateReport(sentry, secrets, { value: "unexpected" });
});

test("an unhandled rejection is reported without what it carried", async ({
  page,
  secrets,
  sentry,
  problems,
}) => {
  await page.waitForFunction(() => window.onunhandledrejection);
  await page.evaluate((secrets) => {
    console.log(secrets);
    Promise.reject({ [secrets[0]]: secrets, message: secrets.join() });
  }, secrets);

  await expectPrivateReport(sentry, secrets, { mechanism: { handled: false } });
  await expect.poll(() => problems.length).toBe(1);
  problems.pop();
});
