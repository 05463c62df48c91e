import assert from "node:assert/strict";
import { rm } from "node:fs/promises";
import { describe, it } from "node:test";
import { DAY_MS } from "../src/config/limits.js";
import { COPIED_TABLES } from "../src/repositories/tableCopy.js";
import { restoreBackup, writeBackup } from "../src/services/backupService.js";
import { sweep } from "../src/services/sweepService.js";
import { actAs, befriend, join } from "./support/apiUser.js";
import { interceptWrites, listFiles, readFiles, scratchFolder } from "./support/folders.js";
import { scratchInstallation } from "./support/program.js";
import { minute, samplePictures, sampleRecord } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";
import { serverForTest } from "./support/testServer.js";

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

    it("holds every photo of its moment, while all of them are being replaced", async (t) => {
      const server = await serverForTest(t, {}, database);
      const aki = await join(server.url);
      const twenty = (make) => Promise.all(Array.from({ length: 20 }, make));
      const bowls = await twenty(() => aki.logWithPhoto(pictures));
      const edits = await twenty(async (_, index) => ({
        ...bowls[index],
        photoKey: await aki.upload(pictures),
        updatedAt: minute(1),
      }));

      const folder = await scratchFolder(t);
      let replacing;
      interceptWrites(t, async (file, write) => {
        if (file.endsWith(".jpg")) await (replacing ??= aki.push(...edits));
        await write();
      });
      const { photos, missingPhotos } = await writeBackup(server.context, folder);
      assert.deepEqual([photos, missingPhotos, (await replacing).rejected], [40, 0, []]);

      t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 2 * DAY_MS });
      await sweep(server.context);
      assert.equal((await listFiles(server.context.photoFolder)).length, 2 * edits.length);
      await restoreBackup(server.context, folder, { replace: true });
      for (const bowl of bowls) assert.deepEqual(await aki.photoOf(bowl), pictures.photo);
    });

    it("fails aloud when a photo's file is gone, and that bowl still syncs after a restore", async (t) => {
      const { env, serve, run } = await scratchInstallation(t, database);
      const server = await serve();
      const session = await join(server.url);
      const bowl = await session.logWithPhoto(pictures);
      await rm((await listFiles(env.DATA_DIR)).find((file) => file.endsWith(".photo.jpg")));
      await server.stop();

      const folder = await scratchFolder(t);
      const { code, stderr } = await run("backup", folder);
      assert.equal(code, 1);
      assert.match(stderr, /files are missing .*: 1\./);
      assert.equal((await run("restore", folder, "--replace")).code, 0);

      const aki = actAs((await serve()).url, session);
      const edit = { ...bowl, memo: "edited", updatedAt: minute(1) };
      assert.equal((await aki.push(edit)).rejected[0].code, "photo_missing");
      const [stored] = (await aki.push({ ...edit, photoMayBeMissing: true })).records;
      assert.deepEqual([stored.memo, stored.photoKey], ["edited", bowl.photoKey]);
    });

    it(`moves everything to a new machine with ${DATABASES.at(-1)}`, async (t) => {
      const old = await serverForTest(t, {}, database);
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
    const server = await serverForTest(t);
    const tables = await server.context.db.introspection.getTables();
    assert.deepEqual(
      tables.map(({ name }) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase())).sort(),
      ["identity", "writes", ...Object.keys(COPIED_TABLES)].sort(),
    );
  });

  it("leads someone who deleted their account and joined again to the newer one", async (t) => {
    const server = await serverForTest(t);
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
