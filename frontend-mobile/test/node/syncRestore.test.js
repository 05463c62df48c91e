import assert from "node:assert/strict";
import { cp, rm } from "node:fs/promises";
import { describe, test } from "node:test";

import { ApiError } from "@/api/client";

import { signIn } from "../../../backend/test/support/signIn.js";
import { DATABASES } from "../../../backend/test/support/testDatabase.js";
import { startScratchServer } from "../../../e2e/support/server.js";
import { scratchFolder } from "../../../scripts/lib/scratch.js";
import { startDevice } from "./syncSupport/device.js";
import { jpegFor } from "./syncSupport/hardware.js";
import { FAULTS } from "./syncSupport/network.js";
import { DAY_MS, expectOnAll, setUpOwner, statesOn } from "./syncSupport/owner.js";
import { backUp, takeSnapshot } from "./syncSupport/serverState.js";

const memosOnServer = async (device) =>
  (await device.bowlsOnServer()).map(({ memo }) => memo).sort();

const defineTests = (database) => {
  // A restore keeps the deletions that the replaced database knew, and a snapshot cannot.
  for (const [name, prepare, afterwards] of [
    ["backup", backUp, ["old"]],
    ["snapshot", takeSnapshot, ["deleted", "old"]],
  ]) {
    test(`after last week's ${name}, this week's bowls, edits and deletions return`, async (t) => {
      const { server, phone, tablet, shareBowl, passTime } = await setUpOwner(t, { database });
      const edited = await shareBowl({ memo: "old" });
      const deleted = await shareBowl({ memo: "deleted" });
      const putBack = await prepare(server);
      passTime(7 * DAY_MS);
      const photoKey = await phone.takePhoto();
      await phone.log({ memo: "new", photoKey });
      await phone.edit(edited, { memo: "edited" });
      await phone.remove(deleted);
      await phone.syncNow();

      await putBack();
      assert.deepEqual(await memosOnServer(phone), afterwards);
      await phone.syncNow();
      assert.deepEqual(await memosOnServer(phone), ["edited", "new"]);
      assert.deepEqual([await statesOn(phone), await phone.drafts()], [["synced", "synced"], []]);
      assert.deepEqual(await tablet.readPhoto(photoKey), jpegFor(photoKey, "photo"));
    });

    for (const forgotten of ["earlier", "later"]) {
      test(`the ${forgotten} of two edits, which a ${name} lacks, is merged with the other`, async (t) => {
        const { server, phone, tablet, shareBowl, passTime } = await setUpOwner(t, { database });
        const id = await shareBowl({ memo: "old", soupTags: [..."abc"] });
        const putBack = await prepare(server);
        const [first, second] = forgotten === "earlier" ? [phone, tablet] : [tablet, phone];
        const earlier = { memo: "earlier", photoKey: await first.takePhoto() };
        const later = { memo: "later", photoKey: await second.takePhoto() };
        await first.edit(id, { ...earlier, soupTags: [..."bcd"] });
        passTime(1000);
        await second.edit(id, { ...later, soupTags: [..."ace"] });
        passTime(1000);
        await phone.syncNow();

        await putBack();
        for (const device of [tablet, phone, tablet]) await device.syncNow();
        const { soupTags } = await phone.bowl(id);
        assert.deepEqual(soupTags.toSorted(), [..."cde"]);
        await expectOnAll([phone, tablet], id, { ...later, soupTags });
        const drafts = (await phone.drafts()).map(({ memo, photoKey }) => ({ memo, photoKey }));
        assert.deepEqual([drafts, await tablet.drafts()], [[earlier], []]);
        await phone.photos.sweep();
        assert.deepEqual(
          await phone.readPhoto(earlier.photoKey),
          jpegFor(earlier.photoKey, "photo"),
        );
      });
    }
  }

  for (const first of ["phone", "tablet"]) {
    test(`what a user replaced stays gone when the ${first} reaches a lost server first`, async (t) => {
      const owner = await setUpOwner(t, { database });
      const { phone, tablet, shareBowl, syncBoth, passTime, loseServer } = owner;
      const id = await shareBowl({ memo: "one" });
      await phone.edit(id, { memo: "two", soupTags: ["a"], photoKey: await phone.takePhoto() });
      await syncBoth();
      passTime(1000);
      const last = { memo: "three", soupTags: ["b"], photoKey: await phone.takePhoto() };
      await phone.edit(id, last);
      await phone.syncNow();

      await loseServer();
      await owner[first].syncNow();
      await syncBoth();
      await expectOnAll([phone, tablet], id, last);
      assert.deepEqual([await phone.drafts(), await tablet.drafts()], [[], []]);
    });
  }

  test("a bowl that is sent again does not overwrite a memo that came after the pull", async (t) => {
    const { server, phone, tablet, shareBowl, passTime } = await setUpOwner(t, { database });
    const id = await shareBowl();
    const putBack = await takeSnapshot(server);
    await tablet.edit(id, { memo: "tablet" });
    passTime(1000);
    await phone.edit(id, { memo: "phone" });
    await phone.syncNow();

    await putBack();
    phone.network.once("PUT /records", ({ send }) => tablet.syncNow().then(send));
    await phone.syncNow();
    const drafts = (await phone.drafts()).map(({ memo }) => memo);
    assert.deepEqual([await memosOnServer(phone), drafts], [["phone"], ["tablet"]]);
  });

  test("a snapshot is noticed although another device has written past the gap", async (t) => {
    const { server, phone, tablet, shareBowl } = await setUpOwner(t, { database });
    await shareBowl({ memo: "a" });
    const putBack = await takeSnapshot(server);
    await phone.log({ memo: "b" });
    await phone.syncNow();

    await putBack();
    for (const memo of "cd") await tablet.log({ memo });
    await tablet.syncNow();
    await phone.syncNow();
    assert.deepEqual(await memosOnServer(phone), [..."abcd"]);
    assert.deepEqual(await statesOn(phone), Array(4).fill("synced"));
  });

  test("after a lost server, a thumbnail stands in until the device with the photo syncs", async (t) => {
    const { phone, tablet, shareBowl, loseServer } = await setUpOwner(t, { database });
    const content = { photoKey: await phone.takePhoto(), filter: "warm" };
    const { photoKey } = content;
    const id = await shareBowl(content);

    await loseServer();
    await tablet.syncNow();
    await tablet.photos.sweep();
    await expectOnAll([tablet], id, content);
    assert.deepEqual(await tablet.photos.files.keys(), [photoKey]);
    assert.equal((await tablet.readPhoto(photoKey)).isEnlarged, true);

    await phone.syncNow();
    await expectOnAll([phone], id, content);
    assert.deepEqual(await tablet.readPhoto(photoKey), jpegFor(photoKey, "photo"));
  });

  test("a memo syncs although neither the server nor the device has the bowl's photo", async (t) => {
    const { server, phone, tablet } = await setUpOwner(t, { database });
    const photoKey = await phone.takePhoto();
    const id = await phone.log({ photoKey });
    await phone.syncNow();
    await server.context.db.deleteFrom("photos").execute();

    await tablet.syncNow();
    await tablet.edit(id, { memo: "still syncs" });
    await tablet.syncNow();
    await phone.syncNow();
    await expectOnAll([phone, tablet], id, { memo: "still syncs", photoKey });
    await phone.edit(id, { stars: 5 });
    await phone.syncNow();
    assert.deepEqual(await tablet.readPhoto(photoKey), jpegFor(photoKey, "photo"));
  });
};

for (const database of DATABASES) describe(`on ${database}`, () => defineTests(database));

test("a copy of DATA_DIR that is put back while a bowl is unsent loses no bowl", async (t) => {
  const server = await startScratchServer();
  const phone = await startDevice(server.url, (await signIn(server.url, "Aiko")).token);
  t.after(() => phone.discard().then(server.stop));
  const copy = scratchFolder();
  const replaceFolder = async (target, source) => {
    await server.stop();
    await rm(target, { recursive: true });
    await cp(source, target, { recursive: true });
    await server.start();
  };
  const logAndSync = async (memo) => {
    await phone.log({ memo });
    assert.equal(await phone.syncNow(), null);
  };

  await logAndSync("a");
  await replaceFolder(copy, server.dataDir);
  await logAndSync("b");
  await replaceFolder(server.dataDir, copy);
  await logAndSync("c");
  assert.deepEqual(await memosOnServer(phone), [..."abc"]);
});

test("a snapshot that undoes only a write which the pull had not reached is noticed", async (t) => {
  const { server, phone, tablet } = await setUpOwner(t);
  await phone.log({ memo: "phone" });
  await tablet.log({ memo: "tablet" });
  let putBack;
  phone.network.once("PUT /records", async ({ send }) => {
    await tablet.syncNow();
    putBack = await takeSnapshot(server);
    phone.network.once("GET /records", FAULTS.dropRequest);
    return send();
  });
  await phone.syncNow();
  assert.deepEqual(await statesOn(phone), ["synced"]);

  await putBack();
  await phone.syncNow();
  assert.deepEqual(await memosOnServer(phone), ["phone", "tablet"]);
});

test("after a restore nothing is sent until beforeSending has dealt with it", async (t) => {
  const { server, phone, shareBowl } = await setUpOwner(t);
  await shareBowl({ memo: "old" });
  const restore = await backUp(server);
  await restore();
  await phone.log({ memo: "new", photoKey: await phone.takePhoto() });

  phone.beforeSending = () => Promise.reject(new ApiError({ code: "offline" }));
  phone.network.routes.length = 0;
  await phone.syncNow();
  assert.deepEqual(phone.network.routes, ["GET /health", "GET /records"]);

  const calls = [];
  phone.beforeSending = async ({ wasReset }) => calls.push([wasReset, await memosOnServer(phone)]);
  await phone.restart();
  await phone.syncNow();
  await phone.syncNow();
  assert.deepEqual(calls, [
    [true, ["old"]],
    [false, ["new", "old"]],
  ]);
});
