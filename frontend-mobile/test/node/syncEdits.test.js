import assert from "node:assert/strict";
import { test } from "node:test";

import pick from "lodash/pick";

import { countBowls } from "@/database/search";
import { findCriteria } from "@/search/criteria";

import { countSegments } from "./searchSupport.js";
import { FAULTS } from "./syncSupport/network.js";
import { DAY_MS, expectOnAll, setUpOwner, statesOn } from "./syncSupport/owner.js";

test("a save is sent with no tap, and reaches the other device whole", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  const content = { memo: "煮干し🍜 <b>", soupTags: ["家系"], lat: 35.689487, lng: 139.691706 };
  const id = await phone.log(content);
  assert.deepEqual(await statesOn(phone), ["pending"]);
  await phone.waitForTimer();
  await tablet.syncNow();
  await expectOnAll([phone, tablet], id, content);
});

for (const [wrongness, days] of [
  ["fast", 365],
  ["slow", -365],
]) {
  const clockOffsetMs = days * DAY_MS;

  test(`with a phone a year ${wrongness}, both edits survive and later edits still win`, async (t) => {
    const { phone, tablet, shareBowl, syncBoth, passTime } = await setUpOwner(t, { clockOffsetMs });
    const id = await shareBowl();
    await phone.edit(id, { stars: 2 });
    passTime(1000);
    await tablet.edit(id, { memo: "from the tablet" });
    await syncBoth();
    await expectOnAll([phone, tablet], id, { stars: 2, memo: "from the tablet" });

    passTime(1000);
    await tablet.edit(id, { memo: "earlier" });
    passTime(1000);
    await phone.edit(id, { stars: 3, memo: "later" });
    passTime(1000);
    await tablet.edit(id, { stars: 5 });
    passTime(DAY_MS);
    await syncBoth();
    await expectOnAll([phone, tablet], id, { stars: 5, memo: "later" });
  });

  test(`a phone a year ${wrongness} corrects its stamps once, and a retry repeats them`, async (t) => {
    const { phone, passTime } = await setUpOwner(t, { clockOffsetMs });
    const loggedAt = new Date().toISOString();
    const id = await phone.log();
    const bodies = [];
    for (const fault of [FAULTS.dropRequest, FAULTS.loseReply, ({ send }) => send()]) {
      passTime(DAY_MS);
      phone.network.once("PUT /records", (call) => {
        bodies.push(call.config.data);
        return fault(call);
      });
      await phone.restart();
      await phone.syncNow();
    }
    assert.deepEqual(bodies, Array(3).fill(bodies[0]));
    await expectOnAll([phone], id, { createdAt: loggedAt, updatedAt: loggedAt });
  });
}

test("an edit made during an upload stays pending, and goes with the next", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  const id = await phone.log({ memo: "first" });
  let duringNextUpload;
  phone.network.once("PUT /records", async ({ send }) => {
    const reply = await send();
    await phone.edit(id, { memo: "second" });
    phone.network.once("PUT /records", async (call) => {
      duringNextUpload = pick(await phone.bowl(id), "memo", "syncState");
      return call.send();
    });
    return reply;
  });
  await phone.syncNow();
  assert.deepEqual(duringNextUpload, { memo: "second", syncState: "pending" });
  await tablet.syncNow();
  await expectOnAll([phone, tablet], id, { memo: "second" });
});

test("a bowl deleted during its upload is deleted everywhere", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  const id = await phone.log();
  phone.network.once("PUT /records", async ({ send }) => {
    const reply = await send();
    await phone.remove(id);
    return reply;
  });
  await phone.syncNow();
  await phone.syncNow();
  await tablet.syncNow();
  assert.deepEqual([await phone.bowls(), await tablet.bowls()], [[], []]);
});

test("a large diary goes in batches, is not fetched back, and lets a reader in as it arrives", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  for (let bowl = 0; bowl < 1050; bowl++) await phone.log();
  const pulled = [];
  phone.network.meddle = async ({ route, send }) => {
    const reply = await send();
    if (route === "GET /records") pulled.push(...JSON.parse(reply.data).data.records);
    return reply;
  };
  await phone.syncNow();
  assert.deepEqual([phone.network.countOf("PUT /records"), pulled], [2, []]);

  const criteria = await findCriteria(phone.journal, "凪");
  let readMidway;
  const hasStoredPage = () => tablet.sync.status.getState().progress !== null;
  tablet.beforeStatement = (sql) => {
    if (sql.startsWith("BEGIN") && hasStoredPage())
      readMidway ??= countBowls(tablet.journal, criteria);
  };
  await tablet.syncNow();
  assert.deepEqual([await readMidway, (await tablet.bowls()).length], [1000, 1050]);
  assert.equal(await countBowls(tablet.journal, criteria), 1050);
  assert.equal(await countSegments(tablet.journal), 1);
});

test("a pulled version merges with an edit made while it travelled", async (t) => {
  const { phone, tablet, shareBowl, syncBoth, passTime } = await setUpOwner(t, {
    clockOffsetMs: -DAY_MS,
  });
  const id = await shareBowl();
  await tablet.edit(id, { memo: "tablet", isFavorite: true });
  await tablet.syncNow();
  passTime(1000);
  phone.network.once("GET /records", async ({ send }) => {
    await phone.edit(id, { memo: "phone" });
    phone.network.meddle = (call) =>
      call.route === "PUT /records" ? FAULTS.dropRequest() : call.send();
    return send();
  });
  await phone.syncNow();
  const merged = { memo: "phone", isFavorite: true };
  assert.deepEqual(pick(await phone.bowl(id), "memo", "isFavorite", "syncState"), {
    ...merged,
    syncState: "pending",
  });
  phone.network.meddle = null;
  await syncBoth();
  await expectOnAll([phone, tablet], id, merged);
});

test("a deleted bowl stays deleted when a device returns 60 days later with an older edit", async (t) => {
  const { phone, tablet, shareBowl, syncBoth, passTime } = await setUpOwner(t);
  const id = await shareBowl();
  await tablet.edit(id, { stars: 1 });
  passTime(1000);
  await phone.remove(id);
  await phone.syncNow();
  passTime(60 * DAY_MS);
  await syncBoth();
  assert.deepEqual([await phone.bowls(), await tablet.bowls()], [[], []]);
  await assert.rejects(tablet.edit(id, { stars: 2 }), { code: "bowl_gone" });
});

test("a deletion held for Undo is not sent, and the restored bowl has the edits it missed", async (t) => {
  const { phone, tablet, shareBowl, syncBoth } = await setUpOwner(t);
  const photoKey = await phone.takePhoto();
  const id = await shareBowl({ photoKey });
  const release = phone.sync.holdDeletion(id);
  await phone.remove(id);
  await tablet.edit(id, { stars: 1 });
  await syncBoth();
  assert.equal(await phone.bowl(id), null);

  await phone.restore(id);
  release();
  await syncBoth();
  await expectOnAll([phone, tablet], id, { stars: 1, photoKey });
  assert.deepEqual(await phone.photos.files.keys(), [photoKey]);
});

const UNDO_ENDINGS = {
  "Undo has passed": (phone, release) => (release(), phone.waitForTimer()),
  "the app was killed during Undo": (phone) => phone.restart().then(phone.syncNow),
};
for (const [ending, end] of Object.entries(UNDO_ENDINGS)) {
  test(`once ${ending}, the bowl and its photo leave every device`, async (t) => {
    const { phone, tablet, shareBowl } = await setUpOwner(t);
    const id = await shareBowl({ photoKey: await phone.takePhoto() });
    const release = phone.sync.holdDeletion(id);
    await phone.remove(id);
    await phone.waitForTimer();
    await end(phone, release);
    await tablet.syncNow();
    for (const device of [phone, tablet]) {
      assert.deepEqual([await device.bowls(), await device.photos.files.keys()], [[], []]);
    }
  });
}
