import { ROOT } from "../../scripts/lib/project.js";
import { scratchFolder } from "../../scripts/lib/scratch.js";
import { READY, startCommand } from "../../scripts/test/support/command.js";
import { test as base, expect } from "../support/fixtures.js";
import { bowlRow, logBowl } from "../support/screens.js";

const FIRST_BUNDLE_LIMIT_MS = 15 * 60_000;

const test = base.extend({
  server: async ({ browser: _browser }, use) => {
    const command = startCommand(process.execPath, ["scripts/dev.js"], {
      cwd: ROOT,
      settings: { PORT: "0", DATA_DIR: scratchFolder() },
    });
    const [, url] = await command.printed(/Open (http:\S+)\/ /);
    await Promise.all([command.printed(READY), command.printed(/Waiting on/)]);
    await use({ url });
    await command.stop();
  },
});

test("under npm run dev, sign-in, the journal and sync work", async ({
  page,
  openApp,
  account,
}) => {
  test.setTimeout(FIRST_BUNDLE_LIMIT_MS);
  await openApp();
  await logBowl(page, { shopName: "月影" });
  await expect(bowlRow(page, "月影").locator("img")).toBeVisible();
  await expect.poll((await account()).listBowls).toMatchObject([{ shopName: "月影" }]);
});
