import assert from "node:assert/strict";
import { rm } from "node:fs/promises";
import { describe, it } from "node:test";
import { COPIED_TABLES } from "../src/repositories/tableCopy.js";
import { restoreBackup, writeBackup } from "../src/services/backupService.js";
import { actAs, befriend, join } from "./support/apiUser.js";
import { filesOfPhoto, readFiles, scratchFolder } from "./support/folders.js";
import { scratchInstallation } from "./support/program.js";
import { samplePictures, sampleRecord } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";
import { startTestServer } from "./support/testServer.js";

const pictures = await samplePictures();

for (const database of DATABASES) {
  describe(`backup and restore on ${database}`, () => {
    it("restores last week's backup, and takes this week's bowls back from the phone", async (t) => {
      const { serve, run } = await scratchInstallation(t, database);
      const folder = await scratchFolder(t);
      let server = await serve();
      let aki = await join(server.url, "Aki");
      const lastWeek = await aki.push(sampleRecord({ photoKey: await aki.upload(pictures) }));
      assert.match((await run("backup", folder)).stdout, /accounts: 1, records: 1, photos: 1\)/);
      const backup = await readFiles(folder);

      const thisWeek = sampleRecord({ photoKey: await aki.upload(pictures) });
      await aki.push(thisWeek);
      const { cursor } = await aki.pull();
      const newcomer = await join(server.url, "Ben");
      await server.stop();
      assert.match((await run("restore", folder)).stderr, /Add --replace/);
      assert.equal((await run("restore", folder, "--replace")).code, 0);
      assert.deepEqual(await readFiles(folder), backup);

      server = await serve();
      aki = actAs(server.url, aki);
      await aki.push(sampleRecord(), sampleRecord());
      const page = await aki.pull(cursor);
      assert.deepEqual([page.reset, page.records[0]], [true, lastWeek.records[0]]);
      assert.deepEqual((await aki.push(thisWeek)).rejected, []);
      assert.deepEqual(
        (await aki.call("GET", `/photos/${thisWeek.photoKey}`)).bytes,
        pictures.photo,
      );

      // Someone who joined after the backup keeps their journal, and signs in to the same id.
      const refusal = await actAs(server.url, newcomer).call("GET", "/records");
      assert.equal(refusal.code, "unauthorized");
      assert.equal((await join(server.url, "Ben")).id, newcomer.id);
    });

    it(`moves everything to a new machine with ${DATABASES.at(-1)}`, async (t) => {
      const old = await startTestServer({}, database);
      t.after(old.close);
      const [aki, ben] = [await join(old.url), await join(old.url)];
      await befriend(aki, ben);
      const photoKey = await aki.upload(pictures);
      await aki.push(sampleRecord({ photoKey, isFavorite: true }));
      for (let batch = 0; batch < 3; batch += 1) {
        await ben.push(...Array.from({ length: 200 }, () => sampleRecord()));
      }
      const folder = await scratchFolder(t);
      await writeBackup(old.context, folder);

      const { serve, run } = await scratchInstallation(t, DATABASES.at(-1));
      assert.equal((await run("restore", folder)).code, 0);
      const movedBen = actAs((await serve()).url, ben);
      assert.deepEqual(await movedBen.pullAll(), await ben.pullAll());
      assert.deepEqual((await movedBen.call("GET", `/photos/${photoKey}`)).bytes, pictures.photo);
    });
  });
}

describe("a backup", () => {
  it("covers every table", async (t) => {
    const server = await startTestServer();
    t.after(server.close);
    const tables = await server.context.db.introspection.getTables();
    assert.deepEqual(
      tables.map(({ name }) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase())).sort(),
      ["identity", ...Object.keys(COPIED_TABLES)].sort(),
    );
  });

  it("leaves out a photo whose file is gone, so that it is asked for again", async (t) => {
    const server = await startTestServer();
    t.after(server.close);
    const aki = await join(server.url);
    const record = sampleRecord({ photoKey: await aki.upload(pictures) });
    await aki.push(record);
    await rm((await filesOfPhoto(server, record.photoKey))[0]);

    const folder = await scratchFolder(t);
    assert.equal((await writeBackup(server.context, folder)).missingPhotos, 1);
    await restoreBackup(server.context, folder, { replace: true });
    assert.equal((await aki.push(record)).rejected[0].code, "photo_missing");
  });

  it("leads someone who deleted their account and joined again to the newer one", async (t) => {
    const server = await startTestServer();
    t.after(server.close);
    const folder = await scratchFolder(t);
    const first = await join(server.url, "Aki");
    await writeBackup(server.context, folder);
    await first.succeed("DELETE", "/account");
    const successor = await join(server.url, "Aki");
    await restoreBackup(server.context, folder, { replace: true });
    assert.equal((await join(server.url, "Aki")).id, successor.id);
  });

  it("is never made of a wrong folder, written over another, or restored unfinished", async (t) => {
    const { serve, run } = await scratchInstallation(t);
    const folder = await scratchFolder(t);
    assert.match((await run("backup", folder)).stderr, /Check DATA_DIR/);
    await serve();
    await run("backup", folder);
    assert.match((await run("backup", folder)).stderr, /is not empty/);
    await rm(`${folder}/BACKUP`);
    assert.match((await run("restore", folder)).stderr, /is not a complete backup/);
  });
});
