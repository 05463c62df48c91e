import assert from "node:assert/strict";
import { cp, writeFile } from "node:fs/promises";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import { join } from "./support/apiUser.js";
import { findNames, runImport } from "./support/placeImports.js";
import { runCommand, scratchInstallation } from "./support/program.js";
import { DATABASES } from "./support/testDatabase.js";
import { createScratchData, startTestServer } from "./support/testServer.js";

// "店名,緯度,経度\n霞軒,35,139" as Japanese Excel saves it.
const SHIFT_JIS = Buffer.from("935896bc2c88dc93782c8c6f93780a89e08cac2c33352c313339", "hex");

const importNamed = async (env, name, content, ...options) => {
  const file = path.join(env.DATA_DIR, name);
  await writeFile(file, content);
  return runImport(env, file, ...options);
};

for (const database of DATABASES) {
  describe(`import-places beside a running server on ${database}`, () => {
    let scratch, server, user;
    before(async () => {
      scratch = await createScratchData(database);
      server = await startTestServer(scratch.env);
      user = await join(server.url);
    });
    after(() => server.close().then(scratch.remove));

    const importFile = (...args) => importNamed(scratch.env, "list", ...args);

    it("adds shops at once, reports skipped rows, and adds nothing the second time", async () => {
      const list = "\ufeffname,lat,lng\n月影,35,139\n月影,35,139\n星,,139\n";
      assert.deepEqual(await findNames(user, { q: "月影" }), []);

      const first = await importFile(list);
      assert.equal(first.status, 0);
      assert.match(first.output, /Skipped line 4: it has no latitude/);
      assert.match(first.output, /Added: 1\. Already known: 1\. Skipped: 1\./);
      assert.deepEqual(await findNames(user, { q: "月影" }), ["月影"]);

      assert.match((await importFile(list, "--credit", "出典：月影の会")).output, /Added: 0\./);
      await importFile(list, "--credit", "出典：月影の会");
      assert.deepEqual(await findNames(user, { q: "月影" }), ["月影"]);
      assert.deepEqual(await user.succeed("GET", "/places/credits"), {
        credits: ["出典：月影の会"],
      });
    });

    it("knows a shop again after a spreadsheet has changed its spaces, quotes or width", async () => {
      await importFile("name,lat,lng\nJoe's ラーメン 2,34,135");
      const resaved = "name,lat,lng\nJoe’s\u00a0ﾗｰﾒﾝ　２,34,135\nJoe’s ラーメン 2,34.1,135";
      assert.match((await importFile(resaved)).output, /Added: 1\. Already known: 1\./);
    });

    it("refuses text in another encoding until the option names it", async () => {
      const refused = await importFile(SHIFT_JIS);
      assert.equal(refused.status, 1);
      assert.match(refused.output, /^The file cannot be read as utf-8\. .* --encoding.*\n$/);

      assert.equal((await importFile(SHIFT_JIS, "--encoding", "shift_jis")).status, 0);
      assert.deepEqual(await findNames(user, { q: "霞軒" }), ["霞軒"]);
      assert.match((await importFile(SHIFT_JIS, "--encoding", "cp932")).output, /known: 1\./);

      const western = Buffer.from("name,lat,lng\nZo\xeb\x92s Noodles,33,135", "latin1");
      await importFile(western, "--encoding", "windows-1252");
      assert.deepEqual(await findNames(user, { q: "Zoë’s Noodles" }), ["Zoë’s Noodles"]);
    });

    it("removes a list with its credit, and keeps the shops that another list holds", async () => {
      const permits = "name,lat,lng\n鰐ラーメン,33,130\n鰐そば,33,131\n麺屋 鰐,33,132";
      await importNamed(scratch.env, "permits.csv", permits, "--ramen-only", "--credit", "City");
      await importNamed(scratch.env, "mine.csv", "name,lat,lng\n麺屋　鰐,33,132");
      assert.deepEqual((await findNames(user, { q: "鰐" })).sort(), ["鰐ラーメン", "麺屋 鰐"]);
      const { stdout: lists } = await runCommand(scratch.env, "list-places");
      assert.match(lists, /mine\.csv \(shops: 1\)\npermits\.csv \(shops: 2\)\n {2}City\n/);

      const removal = await runCommand(scratch.env, "remove-places", "permits.csv");
      assert.equal(removal.stdout, "Removed: 1. Kept for other lists: 1.\n");
      assert.deepEqual(await findNames(user, { q: "鰐" }), ["麺屋 鰐"]);
      assert.ok(!(await user.succeed("GET", "/places/credits")).credits.includes("City"));

      const again = await runCommand(scratch.env, "remove-places", "permits.csv");
      assert.equal(again.code, 1);
      assert.match(again.stderr, /^There is no list "permits\.csv"\.\n.*mine\.csv/s);
    });

    it("fails on a file with no usable shop", async () => {
      const { status, output } = await importFile("name,lat,lng\n雪,139,35");
      assert.equal(status, 1);
      assert.match(output, /line 2: its latitude "139".*\nThe file holds no usable shop/);
    });
  });
}

describe("a list that 1.0.1 imported", () => {
  const install = async (t) => {
    const installation = await scratchInstallation(t, "SQLite");
    const fixture = path.join(import.meta.dirname, "fixtures/1.0.1/data");
    await cp(fixture, installation.env.DATA_DIR, { recursive: true });
    return { ...installation, print: async (...args) => (await installation.run(...args)).stdout };
  };

  it("can be removed as it is", async (t) => {
    const { print } = await install(t);
    assert.equal(await print("list-places"), "unnamed (shops: 1)\n  A made-up list\n");
    assert.equal(await print("remove-places", "unnamed"), "Removed: 1. Kept for other lists: 0.\n");
  });

  it("adds nothing when it is imported again, and can then be removed by its name", async (t) => {
    const { env, print } = await install(t);
    const { output } = await importNamed(env, "old.csv", "name,lat,lng\n麺屋 月影,35.7,139.8");
    assert.match(output, /Added: 0\. Already known: 1\./);
    assert.equal(await print("list-places"), "old.csv (shops: 1)\n  A made-up list\n");
    assert.equal(await print("remove-places", "old.csv"), "Removed: 1. Kept for other lists: 0.\n");
    assert.equal(await print("list-places"), "No list has been imported.\n");
  });
});
