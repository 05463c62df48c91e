import assert from "node:assert/strict";
import { cp } from "node:fs/promises";
import { test } from "node:test";

import { signIn } from "../../../backend/test/support/signIn.js";
import { startTestServer } from "../../../backend/test/support/testServer.js";
import { scratchFolder } from "../../../scripts/lib/scratch.js";
import { startDevice } from "./syncSupport/device.js";
import { jpegFor } from "./syncSupport/hardware.js";
import { OLDER_APP, OLDER_SERVER, upgradeApp } from "./syncSupport/olderVersions.js";
import { expectOnAll, setUpOwner, statesOn } from "./syncSupport/owner.js";
import { fixturePath, idOf, openStoredJournal } from "./syncSupport/releases.js";
import { backUp } from "./syncSupport/serverState.js";

const NEWER = { dish: "特製", shopReading: "なぎ", atHome: true, placeIsApproximate: true };

test("an older app erases no newer field: not by an edit, after a restore, or by upgrading", async (t) => {
  const { server, phone, tablet, shareBowl, syncBoth } = await setUpOwner(t);
  tablet.network.translate = OLDER_APP;
  const place = { lat: 35.68, lng: 139.76 };
  const ids = [await shareBowl({ ...place, ...NEWER }), await shareBowl(place)];
  await phone.edit(ids[1], NEWER);
  await syncBoth();
  const expectKept = async (devices, more) => {
    await tablet.syncNow();
    await phone.syncNow();
    for (const id of ids) await expectOnAll(devices, id, { ...NEWER, ...more });
  };

  for (const id of ids) await tablet.edit(id, { isFavorite: true });
  await expectKept([phone], { isFavorite: true });

  const restore = await backUp(server);
  await restore();
  await tablet.syncNow();
  const dishes = (await phone.bowlsOnServer()).map(({ dish }) => dish);
  assert.deepEqual([dishes, (await tablet.bowl(ids[0])).dish], [["特製", "特製"], ""]);

  await upgradeApp(tablet);
  for (const id of ids) await tablet.edit(id, { stars: 1 });
  await expectKept([phone, tablet], { stars: 1 });
});

test("an added default loses to a dish that reaches a lost server later", async (t) => {
  const { phone, tablet, shareBowl, syncBoth, loseServer } = await setUpOwner(t);
  tablet.network.translate = OLDER_APP;
  const id = await shareBowl({ dish: "特製" });
  await tablet.edit(id, { stars: 1 });
  await syncBoth();
  await upgradeApp(tablet);
  await loseServer();
  await tablet.syncNow();
  await syncBoth();
  await expectOnAll([phone, tablet], id, { dish: "特製", stars: 1 });
});

test("a bowl with a dish waits for an older server to be updated, and holds up no other", async (t) => {
  const { phone, tablet, syncBoth } = await setUpOwner(t);
  phone.network.translate = OLDER_SERVER;
  const id = await phone.log({ dish: "特製", photoKey: await phone.takePhoto() });
  await phone.log();
  for (let round = 0; round < 4; round++) {
    assert.equal((await phone.syncNow()).code, "server_outdated");
  }
  assert.deepEqual(await statesOn(phone), ["synced", "pending"]);
  assert.equal(phone.sync.status.getState().problem, "server_outdated");
  assert.equal((await tablet.bowlsOnServer()).length, 1);

  phone.network.translate = null;
  await syncBoth();
  await expectOnAll([phone, tablet], id, { dish: "特製" });
  assert.equal(phone.sync.status.getState().problem, null);
});

for (const [first, translate] of [
  ["app", OLDER_SERVER],
  ["server", OLDER_APP],
]) {
  test(`the journal and server of 1.0.1 lose nothing when the ${first} is upgraded first`, async (t) => {
    // The fixture's stamps must not lie in the server's future.
    t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2030-01-01T00:00:00Z") });
    const DATA_DIR = scratchFolder();
    await cp(fixturePath("1.0.1", "server"), DATA_DIR, { recursive: true });
    const { url, close } = await startTestServer({ DATA_DIR });
    const { token } = await signIn(url, "あき");
    const phone = await startDevice(url, token, { disk: openStoredJournal("1.0.1") });
    const tablet = await startDevice(url, token);
    t.after(() => Promise.all([phone.discard(), tablet.discard()]).then(close));

    phone.network.translate = translate;
    const upgraded = first === "app" ? phone : tablet;
    await upgraded.syncNow();
    await upgraded.edit(idOf(2), { dish: "味玉" });
    await upgraded.syncNow();
    await phone.syncNow();
    if (first === "app") phone.network.translate = null;
    else await upgradeApp(phone);

    for (const device of [phone, tablet]) {
      assert.equal(await device.syncNow(), null);
      const bowls = (await device.bowls()).map(({ id, stars, memo, dish }) => [
        id,
        stars,
        memo,
        dish,
      ]);
      assert.deepEqual(bowls.sort(), [
        [idOf(1), 5, "煮干しの香り🍜", ""],
        [idOf(2), 3, "未送信のメモ", "味玉"],
        [idOf(3), 4, "", ""],
        [idOf(6), 4, "", ""],
      ]);
      assert.deepEqual(await statesOn(device), Array(4).fill("synced"));
    }
    assert.deepEqual(await tablet.readPhoto(idOf("a")), jpegFor(idOf("a"), "photo"));
    const drafts = (await phone.drafts()).map(({ memo }) => memo);
    assert.deepEqual(drafts.sort(), ["書きかけ", "直しかけ"]);
  });
}
