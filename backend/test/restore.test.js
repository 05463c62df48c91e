import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { cp, truncate, utimes } from "node:fs/promises";
import { describe, it } from "node:test";
import { DAY_MS } from "../src/config/limits.js";
import { replaceAllTables } from "../src/repositories/tableCopy.js";
import { startServer } from "../src/server.js";
import { removeAccount } from "../src/services/accountService.js";
import { restoreBackup, writeBackup } from "../src/services/backupService.js";
import { storePhoto } from "../src/services/photoService.js";
import { sweep } from "../src/services/sweepService.js";
import { actAs, befriend, join, photoForm } from "./support/apiUser.js";
import { filesOfPhoto, scratchFolder } from "./support/folders.js";
import { minute, samplePictures, sampleRecord } from "./support/samples.js";
import { DATABASES } from "./support/testDatabase.js";
import { serverForTest } from "./support/testServer.js";

// With a thumbnail of its own plain colour, a photo would pass for an enlargement.
const { thumbnail } = await samplePictures("tan");
const picturesOf = async (colour) => ({ ...(await samplePictures(colour)), thumbnail });
const [red, blue] = [await picturesOf("red"), await picturesOf("blue")];

// Gives the function that restores this backup, into that server or another.
const backUp = async (t, server) => {
  const folder = await scratchFolder(t);
  await writeBackup(server.context, folder);
  return ({ context } = server) => restoreBackup(context, folder, { replace: true });
};

const joinAll = ({ url }, ...names) => Promise.all(names.map((name) => join(url, name)));
const refusalOf = async (user) => (await user.call("GET", "/records")).code;
const namesAround = async (user) =>
  Object.values(await user.succeed("GET", "/friends"))
    .flat()
    .map(({ displayName }) => displayName);

for (const database of DATABASES) {
  describe(`a restore on ${database}`, () => {
    const start = (t) => serverForTest(t, {}, database);

    it("keeps newer photos for their owners, for as long as their bowls take", async (t) => {
      const server = await start(t);
      const [aki] = await joinAll(server, "Aki");
      const old = await aki.logWithPhoto(red);
      const restore = await backUp(t, server);
      const [newcomer] = await joinAll(server, "Ben");
      const newer = {
        Aki: await aki.logWithPhoto(blue, { id: old.id, updatedAt: minute(1) }),
        Ben: await newcomer.logWithPhoto(blue),
      };

      await restore();
      assert.equal((await restore()).keptPhotos, 2);
      assert.deepEqual(await aki.photoOf(old), red.photo);
      t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 400 * DAY_MS });
      await sweep(server.context);

      const [stranger] = await joinAll(server, "Cho");
      for (const [name, bowl] of Object.entries(newer)) {
        const path = `/photos/${bowl.photoKey}`;
        assert.equal((await stranger.push(bowl)).rejected[0].code, "photo_missing");
        assert.equal((await stranger.call("PUT", path, photoForm(red))).code, "key_taken");
        assert.equal(await stranger.photoOf(bowl), undefined);

        const owner = await join(server.url, name);
        assert.deepEqual((await owner.push(bowl)).rejected, []);
        assert.deepEqual(await owner.photoOf(bowl), blue.photo);
      }
    });

    it("lets a kept photo go with its bowl or its account", async (t) => {
      const server = await start(t);
      const [aki, ben] = await joinAll(server, "Aki", "Ben");
      const restore = await backUp(t, server);
      const bowls = await Promise.all([aki, aki, ben].map((user) => user.logWithPhoto(red)));
      await restore();

      await aki.succeed("DELETE", `/records/${bowls[1].id}`);
      await ben.succeed("DELETE", "/account");
      await sweep(server.context);
      const files = await Promise.all(bowls.map(({ photoKey }) => filesOfPhoto(server, photoKey)));
      assert.deepEqual(
        files.map(({ length }) => length),
        [2, 0, 0],
      );
    });

    it("finds newer photos in the folder of a database that was lost", async (t) => {
      const [lost, fresh] = [await start(t), await start(t)];
      const [aki] = await joinAll(lost, "Aki");
      const restore = await backUp(t, lost);
      const bowl = await aki.logWithPhoto(red);

      await cp(lost.context.settings.photoDir, fresh.context.settings.photoDir, {
        recursive: true,
      });
      await restore(fresh);
      const [again] = await joinAll(fresh, "Aki");
      assert.deepEqual((await again.push(bowl)).rejected, []);
      assert.deepEqual(await again.photoOf(bowl), red.photo);
    });

    // `goBack` puts back the tables alone, as loading a dump does, and starts a server on them.
    const startWithDump = async (t) => {
      const server = await serverForTest(t, { DATA_DIR: await scratchFolder(t) }, database);
      const [aki] = await joinAll(server, "Aki");
      await aki.logWithPhoto(blue);
      const [{ db, settings }, { db: dump }] = [server.context, (await start(t)).context];
      await dump.transaction().execute((into) => replaceAllTables(db, into));
      const loadDump = () => db.transaction().execute((into) => replaceAllTables(dump, into));
      const goBack = async () => {
        await loadDump();
        await (await startServer(settings)).close();
      };
      return { server, aki, loadDump, goBack };
    };

    it("keeps the photos that are newer than a dump of the database alone", async (t) => {
      const { server, aki, goBack } = await startWithDump(t);
      const [soon, late] = [await aki.logWithPhoto(red), await aki.logWithPhoto(blue)];
      await goBack();
      assert.deepEqual((await aki.push(soon)).rejected, []);

      t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 400 * DAY_MS });
      await sweep(server.context);
      const [again] = await joinAll(server, "Aki");
      assert.deepEqual((await again.push(late)).rejected, []);
      assert.deepEqual(await again.photoOf(soon), red.photo);
      assert.deepEqual(await again.photoOf(late), blue.photo);
    });

    it("keeps them too when the dump is loaded under a running server", async (t) => {
      const { server, aki, loadDump } = await startWithDump(t);
      t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 3 * DAY_MS });
      const newer = await aki.logWithPhoto(red);
      for (const file of await filesOfPhoto(server, newer.photoKey)) {
        await utimes(file, new Date(), new Date());
      }
      t.mock.timers.tick(3 * DAY_MS);
      const lastSweepAt = new Date().toISOString();
      await loadDump();
      t.mock.timers.tick(1000);
      await aki.logWithPhoto(blue);

      await sweep(server.context, lastSweepAt);
      await sweep(server.context);
      assert.deepEqual((await aki.push(newer)).rejected, []);
      assert.deepEqual(await aki.photoOf(newer), red.photo);
    });

    it("still takes the real photo after finding an enlargement or half a file", async (t) => {
      const { server, aki, goBack } = await startWithDump(t);
      const [cut, enlarged] = [await aki.upload(red), randomUUID()];
      for (const file of await filesOfPhoto(server, cut)) await truncate(file, 500);
      await storePhoto(server.context, aki.id, { key: enlarged, size: "thumbnail" }, red);
      await goBack();
      for (const photoKey of [cut, enlarged]) {
        const bowl = sampleRecord({ photoKey });
        assert.equal((await aki.push(bowl)).rejected[0].code, "photo_missing");
        await aki.upload(red, photoKey);
        assert.deepEqual(await aki.photoOf(bowl), red.photo);
      }
    });

    it("brings back nothing that was removed since the backup", async (t) => {
      const server = await start(t);
      const names = ["Aki", "Aki", "Ex", "Declined", "Withdrawn", "Leaver", "Reunited"];
      const [aki, lostPhone, ex, declined, withdrawn, leaver, reunited] = await joinAll(
        server,
        ...names,
      );
      for (const friend of [ex, leaver, reunited]) await befriend(aki, friend);
      await aki.succeed("DELETE", `/friends/${reunited.id}`);
      await declined.ask(aki);
      await aki.ask(withdrawn);
      const deleted = await aki.logWithPhoto(red);
      await befriend(aki, reunited);
      const restore = await backUp(t, server);

      await aki.succeed("DELETE", `/friends/${ex.id}`);
      await aki.succeed("DELETE", `/friends/${withdrawn.id}`);
      await aki.succeed("POST", `/friends/${declined.id}/decline`);
      await lostPhone.succeed("POST", "/auth/sign-out");
      await leaver.succeed("DELETE", "/account");
      const marker = await aki.succeed("DELETE", `/records/${deleted.id}`);

      for (let round = 0; round < 2; round += 1) {
        await restore();
        assert.deepEqual(await aki.pullAll(), [marker]);
        assert.deepEqual(await filesOfPhoto(server, deleted.photoKey), []);
        await aki.push(sampleRecord({ lat: 35.71, lng: 139.709 }));
        assert.equal((await ex.call("GET", `/friends/${aki.id}/records`)).status, 403);
        assert.deepEqual(await namesAround(aki), ["Reunited"]);
        assert.equal(await refusalOf(lostPhone), "unauthorized");
        assert.equal(await refusalOf(leaver), "account_deleted");
      }
    });

    it("keeps what was removed on a server that had started again with nothing", async (t) => {
      const [lost, emptied] = [await start(t), await start(t)];
      const meet = async (server) => {
        const [aki, ...others] = await joinAll(server, "Aki", "Ex", "Leaver", "Friend");
        for (const other of others) await befriend(aki, other);
        return [aki, ...others];
      };
      const [aki, ex, leaver] = await meet(lost);
      const restore = await backUp(t, lost);
      const [newAki, newEx, newLeaver] = await meet(emptied);
      await newAki.succeed("DELETE", `/friends/${newEx.id}`);
      await newLeaver.succeed("DELETE", "/account");

      for (let round = 0; round < 2; round += 1) {
        await restore(emptied);
        const asBefore = (user) => actAs(emptied.url, user);
        // As the restart after a restore does.
        emptied.context.secret = lost.context.secret;
        assert.deepEqual(await namesAround(asBefore(aki)), ["Friend"]);
        assert.equal((await asBefore(ex).call("GET", `/friends/${aki.id}/records`)).status, 403);
        assert.equal(await refusalOf(asBefore(leaver)), "unauthorized");
      }
    });

    it("spares an account whose owner left the replaced server before the backup", async (t) => {
      const [source, target] = [await start(t), await start(t)];
      await joinAll(source, "Aki");
      const [trial] = await joinAll(target, "Aki");
      await trial.succeed("DELETE", "/account");
      const restore = await backUp(t, source);
      assert.equal((await restore(target)).accounts, 1);
    });

    it("spares an account that the operator cleared away to make room for the backup", async (t) => {
      const [lost, emptied] = [await start(t), await start(t)];
      const [aki] = await joinAll(lost, "Aki");
      await aki.push(sampleRecord());
      const restore = await backUp(t, lost);
      const [newAki] = await joinAll(emptied, "Aki");
      await removeAccount(emptied.context, newAki.id);
      const { accounts, records } = await restore(emptied);
      assert.deepEqual([accounts, records], [1, 1]);
    });

    it("keeps the ending of a friendship that the server had lost at the time", async (t) => {
      const server = await start(t);
      const [aki, ex] = await joinAll(server, "Aki", "Ex");
      const restoreOlder = await backUp(t, server);
      await befriend(aki, ex);
      const restoreNewer = await backUp(t, server);
      await restoreOlder();
      await aki.succeed("DELETE", `/friends/${ex.id}`);
      await restoreNewer();
      assert.deepEqual(await namesAround(aki), []);
    });

    it("keeps the removals of 1.0.1, which listed none", async (t) => {
      const server = await start(t);
      const [aki, ex, friend] = await joinAll(server, "Aki", "Ex", "Friend");
      for (const other of [ex, friend]) await befriend(other, aki);
      const restore = await backUp(t, server);
      const { db } = server.context;
      await db.deleteFrom("friendships").where("requesterId", "=", ex.id).execute();
      await db.deleteFrom("sessions").where("userId", "=", ex.id).execute();
      await db.updateTable("identity").set({ hasUnlistedRemovals: 1 }).execute();

      await restore();
      await restore();
      assert.deepEqual([await namesAround(aki), await refusalOf(ex)], [["Friend"], "unauthorized"]);
    });

    it("of a newer backup, after one of an older, has the newer friendships", async (t) => {
      const server = await start(t);
      const [aki, ben] = await joinAll(server, "Aki", "Ben");
      const restoreOlder = await backUp(t, server);
      await befriend(aki, ben);
      const restoreNewer = await backUp(t, server);
      await restoreOlder();
      assert.deepEqual(await namesAround(aki), []);
      await restoreNewer();
      assert.deepEqual(await namesAround(aki), ["Ben"]);
    });

    it("lets a device repeat an ending, which spares a friendship made since", async (t) => {
      const server = await start(t);
      const [aki, ex, reunited] = await joinAll(server, "Aki", "Ex", "Reunited");
      for (const other of [ex, reunited]) await befriend(other, aki);
      const endings = [
        { id: ex.id, endedAt: new Date().toISOString() },
        { id: reunited.id, endedAt: minute(0) },
      ];
      await aki.succeed("POST", "/friends/ended", { endings });
      assert.deepEqual(await namesAround(aki), ["Reunited"]);
    });

    it("ends a deleted account's friendships again, given the proof, and no others", async (t) => {
      const [server, { context: dump }] = [await start(t), await start(t)];
      const { db } = server.context;
      const [aki, ex, friend] = await joinAll(server, "Aki", "Ex", "Friend");
      await befriend(aki, ex);
      await befriend(ex, friend);
      await dump.db.transaction().execute((into) => replaceAllTables(db, into));
      await aki.succeed("DELETE", "/account");
      const post = (path, body) => actAs(server.url, {}).succeed("POST", `/auth/${path}`, body);
      const { proofs } = await post("deletion-proofs", { userIds: [aki.id, ex.id] });
      assert.equal(proofs.length, 1);

      await db.transaction().execute((into) => replaceAllTables(dump.db, into));
      t.mock.timers.enable({ apis: ["Date"], now: Date.now() + DAY_MS });
      const [again] = await joinAll(server, "Aki");
      const { records } = await again.push(sampleRecord());
      await befriend(again, friend);
      await post("repeat-deletions", { proofs: [aki.token, ex.token, "nonsense"] });
      assert.deepEqual(await namesAround(ex), ["Aki", "Friend"]);

      await post("repeat-deletions", { proofs });
      assert.equal((await ex.call("GET", `/friends/${aki.id}/records`)).status, 403);
      assert.deepEqual([await namesAround(ex), await namesAround(again)], [["Friend"], ["Friend"]]);
      assert.deepEqual(await again.pullAll(), records);
    });

    it("spares a friendship that was asked for again before a device saw it end", async (t) => {
      const [aki, ben] = await joinAll(await start(t), "Aki", "Ben");
      t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
      await ben.ask(aki);
      const endings = [{ id: ben.id, endedAt: new Date().toISOString() }];
      t.mock.timers.tick(1000);
      await aki.succeed("POST", `/friends/${ben.id}/accept`);
      await aki.succeed("POST", "/friends/ended", { endings });
      assert.deepEqual(await namesAround(aki), ["Ben"]);
    });
  });
}
