import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { readJson, ROOT } from "../../scripts/lib/project.js";
import { scratchFolder } from "../../scripts/lib/scratch.js";
import { READY, startCommand } from "../../scripts/test/support/command.js";
import { test as base, expect } from "../support/fixtures.js";
import { bowlRow, logBowl, onScreen, searchFor } from "../support/screens.js";

// Each compiles better-sqlite3 where no built copy can be fetched.
const INSTALL_LIMIT_MS = 30 * 60_000;

// As typed in a shell, not as called from one of this project's npm scripts.
const shellEnv = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_)|INIT_CWD)/.test(name)),
);
const output = (command, args, cwd) =>
  execFileSync(command, args, { cwd, env: { JOBS: "max", ...shellEnv }, encoding: "utf8" });

const SOURCES = {
  "the tarball": () => {
    const folder = scratchFolder();
    output("npm", ["pack", "--silent", "--pack-destination", folder], ROOT);
    return path.join(folder, readdirSync(folder)[0]);
  },
  "a git URL": () =>
    `git+${pathToFileURL(ROOT)}#${output("git", ["rev-parse", "HEAD"], ROOT).trim()}`,
};

for (const [name, findSource] of Object.entries(SOURCES)) {
  const test = base.extend({
    prefix: [
      async ({ browser: _browser }, use) => {
        const prefix = scratchFolder();
        output("npm", ["install", "--global", "--prefix", prefix, findSource()], prefix);
        await use(prefix);
      },
      { timeout: INSTALL_LIMIT_MS },
    ],
    server: async ({ prefix }, use) => {
      const command = startCommand(path.join(prefix, "bin/ramen-tasting-log"), [], {
        cwd: prefix,
        settings: { PORT: "0", DATA_DIR: scratchFolder() },
      });
      const [, url] = await command.printed(READY);
      await use({ url });
      await command.stop();
    },
  });

  test(`installed from ${name}, it logs a bowl and finds it`, async ({
    prefix,
    page,
    openApp,
    account,
  }) => {
    const command = (flag) => output(path.join(prefix, "bin/ramen-tasting-log"), [flag], prefix);
    expect(command("--version").trim()).toBe(readJson("package.json").version);
    expect(command("--help")).toContain("Usage: ramen-tasting-log");
    const installed = readdirSync(
      path.join(prefix, "lib/node_modules/ramen-tasting-log/node_modules"),
    );
    expect(installed.filter((folder) => /^@?(expo(-|$)|metro|react|babel)/.test(folder))).toEqual(
      [],
    );

    await openApp();
    await logBowl(page, { shopName: "麺屋 月影", soupType: "shoyu", memo: "煮干しが強い" });
    const aiko = await account();
    await expect.poll(aiko.listBowls).toMatchObject([{ shopName: "麺屋 月影" }]);
    expect(await aiko.call("GET", "/places?q=ramen")).not.toEqual({ places: [] });

    await page.reload();
    await searchFor(page, "煮干");
    await expect(bowlRow(page, "麺屋 月影")).toBeVisible();
    await expect(onScreen(page, "match")).toHaveText(["煮干"]);
  });
}
