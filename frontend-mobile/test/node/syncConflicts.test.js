import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { findImportTargets, importBowls } from "@/database/bowls";
import { derivedIdOf } from "@/database/deletedBowls";
import { listDrafts } from "@/database/drafts";
import { saveDraft } from "@/database/draftSteps";

import { DATABASES } from "../../../backend/test/support/testDatabase.js";
import { jpegFor } from "./syncSupport/hardware.js";
import { FAULTS } from "./syncSupport/network.js";
import { DAY_MS, expectOnAll, setUpOwner } from "./syncSupport/owner.js";

const idsOn = async (device) => (await device.bowls()).map(({ id }) => id);

const inDrafts = async (devices, field) =>
  (await Promise.all(devices.map((device) => device.drafts()))).flat().map((draft) => draft[field]);

const syncInTurn = async ([first, second]) => {
  for (const device of [first, second, first]) await device.syncNow();
};

// The phone always acts first, and the tablet a second later. Either may reach the server first.
const defineRaces = (database, first) => {
  const setUp = async (t, options) => {
    const owner = await setUpOwner(t, { database, ...options });
    const { phone, tablet } = owner;
    const devices = first === "phone" ? [phone, tablet] : [tablet, phone];
    const race = async (onPhone, onTablet) => {
      await onPhone(phone);
      owner.passTime(1000);
      await onTablet(tablet);
      owner.passTime(DAY_MS);
      await syncInTurn(devices);
    };
    return { ...owner, devices, race };
  };
  const edit = (id, changes) => (device) => device.edit(id, changes);
  const remove = (id) => (device) => device.remove(id);
  const editWhileSlow = (id, changes, slowMs) => async (device) => {
    device.clock.setOffset(-slowMs);
    await device.edit(id, changes);
    device.clock.setOffset(0);
  };

  test("a memo and a photo given after a deletion keep the bowl", async (t) => {
    const { phone, tablet, devices, shareBowl, race } = await setUp(t, { clockOffsetMs: DAY_MS });
    const id = await shareBowl({ dish: "特製", photoKey: await phone.takePhoto() });
    const changes = { memo: "やっぱり残す", photoKey: await tablet.takePhoto() };
    await race(remove(id), edit(id, changes));

    const keptId = first === "phone" ? derivedIdOf(id) : id;
    await expectOnAll(devices, keptId, { ...changes, dish: "特製" });
    assert.deepEqual([await idsOn(phone), await idsOn(tablet)], [[keptId], [keptId]]);
    assert.deepEqual(await phone.readPhoto(changes.photoKey), jpegFor(changes.photoKey, "photo"));
  });

  test("a deletion beats an earlier edit", async (t) => {
    const { phone, tablet, shareBowl, race } = await setUp(t, { clockOffsetMs: DAY_MS });
    const id = await shareBowl();
    await race(edit(id, { memo: "earlier" }), remove(id));
    assert.deepEqual([await idsOn(phone), await idsOn(tablet)], [[], []]);
  });

  test("tags added and removed on both all take effect, and those past eight wait", async (t) => {
    const { devices, shareBowl, race } = await setUp(t);
    const id = await shareBowl({ soupTags: [..."abc"] });
    const tags = async () => (await devices[0].bowl(id)).soupTags;
    await race(edit(id, { soupTags: [..."bcd"] }), edit(id, { soupTags: [..."ace"] }));
    assert.deepEqual(
      [(await tags()).sort(), await inDrafts(devices, "soupTags")],
      [[..."cde"], []],
    );

    await race(edit(id, { soupTags: [..."cdefgh"] }), edit(id, { soupTags: [..."cdeijkl"] }));
    const [waiting] = await inDrafts(devices, "soupTags");
    await expectOnAll(devices, id, { soupTags: waiting.slice(0, 8) });
    assert.deepEqual(waiting.sort(), [..."cdefghijkl"]);
  });

  test("the later memo and photo win, and the others wait as an unsaved edit", async (t) => {
    const { phone, tablet, devices, shareBowl, race } = await setUp(t);
    const id = await shareBowl({ memo: "first" });
    const earlier = { memo: "earlier", photoKey: await phone.takePhoto(), filter: "mono" };
    const later = { memo: "later", photoKey: await tablet.takePhoto(), filter: "warm" };
    await race(edit(id, earlier), edit(id, later));
    await expectOnAll(devices, id, later);

    const [sooner, merger] = devices;
    const drafts = (await merger.drafts()).map(({ memo, photoKey, filter }) => ({
      memo,
      photoKey,
      filter,
    }));
    assert.deepEqual([drafts, await sooner.drafts()], [[earlier], []]);
    await merger.restart();
    await merger.photos.sweep();
    await merger.edit(id, earlier);
    await syncInTurn([merger, sooner]);
    assert.deepEqual(await sooner.readPhoto(earlier.photoKey), jpegFor(earlier.photoKey, "photo"));
  });

  test("a clock that is put right before the upload loses neither memo", async (t) => {
    const { devices, shareBowl, race } = await setUp(t, { clockOffsetMs: 365 * DAY_MS });
    const id = await shareBowl();
    const editThenFixClock = async (phone) => {
      await phone.edit(id, { memo: "older" });
      phone.clock.setOffset(0);
    };
    await race(editThenFixClock, edit(id, { memo: "newer" }));
    const memos = [(await devices[0].bowl(id)).memo, ...(await inDrafts(devices, "memo"))];
    assert.deepEqual(memos.sort(), ["newer", "older"]);
  });

  test("an edit on a slow clock that is then put right beats an earlier deletion", async (t) => {
    const { devices, shareBowl, race } = await setUp(t);
    const id = await shareBowl();
    await race(remove(id), editWhileSlow(id, { stars: 1 }, 365 * DAY_MS));
    await expectOnAll(devices, first === "phone" ? derivedIdOf(id) : id, { stars: 1 });
  });

  test("a memo and a photo that seem older than a deletion wait as an unsaved edit", async (t) => {
    const { tablet, devices, shareBowl, race, passTime } = await setUp(t);
    const id = await shareBowl({ dish: "特製" });
    passTime(2 * DAY_MS);
    const changes = { memo: "やっぱり残す", photoKey: await tablet.takePhoto() };
    await race(remove(id), editWhileSlow(id, changes, DAY_MS));
    assert.deepEqual(await inDrafts(devices, "memo"), [changes.memo]);

    const [sooner, keeper] = devices;
    await keeper.restart();
    await keeper.photos.sweep();
    const [draft] = await listDrafts(keeper.journal);
    await keeper.journal.transaction((tx) => saveDraft(tx, draft.id, {}));
    await syncInTurn([keeper, sooner]);
    await expectOnAll(devices, derivedIdOf(id), { ...changes, dish: "特製" });
    assert.deepEqual(await sooner.readPhoto(changes.photoKey), jpegFor(changes.photoKey, "photo"));
  });

  test("a deletion leaves no unsaved edit of a memo that the user saw", async (t) => {
    const { devices, shareBowl, race } = await setUp(t);
    const id = await shareBowl({ memo: "seen" });
    await race(edit(id, { stars: 1 }), async (tablet) => {
      await tablet.edit(id, { memo: "rewritten" });
      await tablet.remove(id);
    });
    assert.deepEqual([await idsOn(devices[0]), await inDrafts(devices, "memo")], [[], []]);
  });

  test("a clock that is put right before a deletion is sent erases no later edit", async (t) => {
    const { devices, shareBowl, race } = await setUp(t, { clockOffsetMs: 365 * DAY_MS });
    const [edited, untouched] = [await shareBowl(), await shareBowl()];
    const removeThenFixClock = async (phone) => {
      for (const id of [edited, untouched]) await phone.remove(id);
      phone.clock.setOffset(0);
    };
    await race(removeThenFixClock, edit(edited, { memo: "newer" }));
    for (const device of devices) {
      const memos = (await device.bowls()).map(({ memo }) => memo);
      assert.deepEqual(memos, ["newer"]);
    }
  });
};

for (const database of DATABASES) {
  for (const first of ["phone", "tablet"]) {
    describe(`on ${database}, when the ${first} syncs first`, () => defineRaces(database, first));
  }
}

test("an edit that lands between a device's pull and its push is merged too", async (t) => {
  const { phone, tablet, shareBowl, passTime } = await setUpOwner(t);
  const id = await shareBowl();
  await tablet.edit(id, { memo: "tablet", soupTags: ["a"] });
  passTime(1000);
  await phone.edit(id, { memo: "phone", soupTags: ["b"] });
  phone.network.once("PUT /records", ({ send }) => tablet.syncNow().then(send));
  await phone.syncNow();
  await expectOnAll([phone], id, { memo: "phone", soupTags: ["a", "b"] });
  assert.deepEqual(await inDrafts([phone], "memo"), ["tablet"]);
});

test("a device is never in conflict with what it sent before a lost reply", async (t) => {
  const { phone, tablet, shareBowl, syncBoth, passTime } = await setUpOwner(t);
  const id = await shareBowl();
  await phone.edit(id, { memo: "one", soupTags: ["a"] });
  phone.network.once("PUT /records", FAULTS.loseReply);
  await phone.syncNow();
  await tablet.syncNow();
  passTime(1000);
  await tablet.edit(id, { soupTags: ["a", "b"] });
  await tablet.syncNow();
  await phone.edit(id, { memo: "two", soupTags: [] });
  await syncBoth();
  await expectOnAll([phone, tablet], id, { memo: "two", soupTags: ["b"] });
  assert.deepEqual(await inDrafts([phone, tablet], "memo"), []);
});

for (const added of [[], ["b"]]) {
  test(`what was removed after a lost reply stays gone, with ${added.length} tags added since`, async (t) => {
    const { phone, tablet, shareBowl, syncBoth, passTime } = await setUpOwner(t);
    const id = await shareBowl();
    await phone.edit(id, { memo: "one", soupTags: ["a"], photoKey: await phone.takePhoto() });
    phone.network.once("PUT /records", FAULTS.loseReply);
    await phone.syncNow();
    await tablet.syncNow();
    passTime(1000);
    await tablet.edit(id, { memo: "two", soupTags: [], photoKey: null });
    await tablet.syncNow();
    passTime(1000);
    await phone.edit(id, { soupTags: ["a", ...added] });
    await syncBoth();
    await expectOnAll([phone, tablet], id, { memo: "two", soupTags: added, photoKey: null });
    assert.deepEqual(await inDrafts([phone, tablet], "memo"), []);
  });
}

test("a removed tag stays gone although the lost reply had changed its stamp", async (t) => {
  const { phone, tablet, shareBowl, syncBoth, passTime } = await setUpOwner(t);
  const id = await shareBowl();
  await tablet.edit(id, { soupTags: ["a"] });
  await tablet.syncNow();
  passTime(1000);
  // The merged list is stamped just after this edit, and so ahead of the server.
  await phone.edit(id, { soupTags: ["b"] });
  phone.network.once("PUT /records", FAULTS.loseReply);
  await phone.syncNow();
  await tablet.syncNow();
  passTime(1000);
  await tablet.edit(id, { soupTags: ["a"] });
  await tablet.syncNow();
  await syncBoth();
  await expectOnAll([phone, tablet], id, { soupTags: ["a"] });
});

test("a bowl that comes back with only its thumbnail left shows that everywhere", async (t) => {
  const { phone, tablet, shareBowl, passTime } = await setUpOwner(t);
  const photoKey = await phone.takePhoto();
  const id = await shareBowl({ photoKey });
  await phone.remove(id);
  await phone.syncNow();
  passTime(60 * DAY_MS);
  await tablet.edit(id, { stars: 1 });
  await syncInTurn([tablet, phone]);
  await expectOnAll([phone, tablet], derivedIdOf(id), { stars: 1, photoKey });
  await assert.rejects(tablet.edit(id, { stars: 2 }), { code: "bowl_gone" });
  assert.deepEqual(await phone.readPhoto(photoKey, "thumbnail"), jpegFor(photoKey, "thumbnail"));
  assert.equal((await phone.readPhoto(photoKey)).isEnlarged, true);
});

test("every device derives the same id", () => {
  assert.equal(
    derivedIdOf("11111111-1111-4111-8111-111111111111"),
    "9b02906f-9991-5305-9cc3-49448447698c",
  );
});

test("an import comes back past a deletion that only the server knows, and only once", async (t) => {
  const { phone, tablet, syncBoth, passTime } = await setUpOwner(t);
  const id = await phone.log({ memo: "exported" });
  const record = await phone.bowl(id);
  await phone.remove(id);
  await phone.syncNow();
  passTime(1000);
  await tablet.journal.transaction((tx) => importBowls(tx, [{ before: null, record }]));
  await syncBoth();
  await expectOnAll([phone, tablet], derivedIdOf(id), {
    memo: "exported",
    updatedAt: record.updatedAt,
  });
  assert.equal((await findImportTargets(phone.journal, [id])).get(id).bowl.id, derivedIdOf(id));

  passTime(1000);
  await phone.remove(derivedIdOf(id));
  await syncBoth();
  assert.deepEqual([await idsOn(phone), await idsOn(tablet)], [[], []]);
});
