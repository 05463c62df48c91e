import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import { join } from "./support/apiUser.js";
import { findNames, runImport } from "./support/placeImports.js";
import { DATABASES } from "./support/testDatabase.js";
import { createScratchData, startTestServer } from "./support/testServer.js";

// "店名,緯度,経度\n霞軒,35,139" as Japanese Excel saves it.
const SHIFT_JIS = Buffer.from("935896bc2c88dc93782c8c6f93780a89e08cac2c33352c313339", "hex");

for (const database of DATABASES) {
  describe(`import-places beside a running server on ${database}`, () => {
    let scratch, server, user;
    before(async () => {
      scratch = await createScratchData(database);
      server = await startTestServer(scratch.env);
      user = await join(server.url);
    });
    after(() => server.close().then(scratch.remove));

    const importFile = async (content, ...options) => {
      const file = path.join(scratch.env.DATA_DIR, "list");
      await writeFile(file, content);
      return runImport(scratch.env, file, ...options);
    };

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
    });

    it("fails on a file with no usable shop", async () => {
      const { status, output } = await importFile("name,lat,lng\n雪,139,35");
      assert.equal(status, 1);
      assert.match(output, /line 2: its latitude "139".*\nThe file holds no usable shop/);
    });
  });
}
