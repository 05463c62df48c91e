import assert from "node:assert/strict";
import { test } from "node:test";

import { deleteAccountApi, signOutApi } from "@/api/account";
import { countUnsyncedBowls } from "@/database/outbox";

import { jpegFor } from "./syncSupport/hardware.js";
import { FAULTS } from "./syncSupport/network.js";
import { DAY_MS, setUpOwner, statesOn } from "./syncSupport/owner.js";

test("offline, no try is made or counted", async (t) => {
  const { phone } = await setUpOwner(t);
  phone.network.isOnline = false;
  await phone.log();
  for (let round = 0; round < 5; round++) await phone.waitForTimer();
  assert.equal((await phone.syncNow()).code, "offline");
  assert.deepEqual([phone.network.routes, await statesOn(phone)], [[], ["pending"]]);
});

test("a try that the loss of the network cuts short is not counted", async (t) => {
  const { phone } = await setUpOwner(t);
  await phone.log();
  for (let round = 0; round < 4; round++) {
    phone.network.isOnline = true;
    phone.network.once("PUT /records", () => {
      phone.network.isOnline = false;
      return FAULTS.dropRequest();
    });
    await phone.syncNow();
  }
  assert.deepEqual(await statesOn(phone), ["pending"]);
});

test("three failed tries, further and further apart, make a bowl failed; Retry sends it", async (t) => {
  const { phone } = await setUpOwner(t);
  phone.network.meddle = FAULTS.badGateway;
  const id = await phone.log();
  const seen = [];
  for (let round = 0; round < 3; round++) {
    await phone.waitForTimer();
    seen.push([...(await statesOn(phone)), ...phone.clock.delays()]);
  }
  assert.deepEqual(seen, [
    ["pending", 2000],
    ["pending", 4000],
    ["failed", 8000],
  ]);

  phone.network.meddle = null;
  assert.equal(await phone.sync.retry(id), null);
  assert.deepEqual(await statesOn(phone), ["synced"]);
});

test("time-outs and a Wi-Fi login page never confirm a bowl, which then syncs with no tap", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  const photoKey = await phone.takePhoto();
  await phone.log({ photoKey });
  for (const route of ["GET /health", "PUT /photos", "PUT /records"]) {
    for (const fault of [FAULTS.dropRequest, FAULTS.loginPage, FAULTS.proxyWantsPassword]) {
      phone.network.once(route, fault);
      await phone.waitForTimer();
      assert.equal(await countUnsyncedBowls(phone.journal), 1);
    }
  }
  assert.deepEqual([await statesOn(phone), phone.refusal], [["failed"], null]);

  await phone.waitForTimer();
  assert.deepEqual(await statesOn(phone), ["synced"]);
  assert.deepEqual(await tablet.readPhoto(photoKey), jpegFor(photoKey, "photo"));
});

test("a 429 is waited out, and is not counted as a try", async (t) => {
  const { phone, passTime } = await setUpOwner(t, { serverEnv: { REQUESTS_PER_MINUTE: "3" } });
  for (let call = 0; call < 3; call++) await phone.syncNow();
  await phone.log();
  for (let round = 0; round < 4; round++) await phone.waitForTimer();
  assert.deepEqual([await statesOn(phone), phone.clock.delays()], [["pending"], [60_000]]);

  const callsSoFar = phone.network.routes.length;
  await phone.log();
  await phone.syncNow();
  assert.deepEqual([phone.network.routes.length, phone.clock.delays()], [callsSoFar, [60_000]]);

  passTime(60_000);
  await phone.waitForTimer();
  assert.deepEqual(await statesOn(phone), ["synced", "synced"]);
});

test("a bowl that the server rejects fails alone, and is tried again only on coming back", async (t) => {
  const { phone, shareBowl } = await setUpOwner(t);
  const photoKey = await phone.takePhoto();
  await shareBowl({ photoKey });
  await phone.log({ shopName: "takes another's photo", photoKey });
  await phone.log();
  for (let round = 0; round < 3; round++) await phone.waitForTimer();
  assert.deepEqual(await statesOn(phone), ["synced", "failed", "synced"]);

  const uploads = phone.network.countOf("PUT /records");
  await phone.waitForTimer();
  assert.equal(phone.network.countOf("PUT /records"), uploads);
  await phone.syncNow();
  assert.equal(phone.network.countOf("PUT /records"), uploads + 1);
});

for (const fault of ["tooLarge", "tooManyRecords"]) {
  test(`a batch that meets ${fault} goes in halves`, async (t) => {
    const { phone } = await setUpOwner(t);
    for (let bowl = 0; bowl < 5; bowl++) await phone.log();
    phone.network.meddle = ({ route, config, send }) =>
      route === "PUT /records" && JSON.parse(config.data).records.length > 2
        ? FAULTS[fault]({ config })
        : send();
    await phone.syncNow();
    assert.deepEqual(await statesOn(phone), Array(5).fill("synced"));
  });
}

test("three bowls pending at a 401 upload once each when their owner signs in again", async (t) => {
  const { phone, tablet, newToken } = await setUpOwner(t);
  await signOutApi(phone.client);
  for (let bowl = 0; bowl < 3; bowl++) await phone.log({ photoKey: await phone.takePhoto() });
  for (let round = 0; round < 4; round++) await phone.syncNow();
  assert.equal(phone.refusal.code, "unauthorized");
  assert.deepEqual(await statesOn(phone), Array(3).fill("pending"));

  await phone.restart(await newToken());
  await phone.syncNow();
  await tablet.syncNow();
  assert.deepEqual(await statesOn(tablet), Array(3).fill("synced"));
  assert.equal(phone.network.countOf("PUT /photos"), 3);
});

test("other devices are told that the account was deleted", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  await deleteAccountApi(phone.client);
  await tablet.syncNow();
  assert.equal(tablet.refusal.code, "account_deleted");
});

test("a reply that arrives after the account has closed is not stored", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  await tablet.log();
  await tablet.syncNow();
  phone.network.once("GET /records", async ({ send }) => {
    const reply = await send();
    phone.quit();
    return reply;
  });
  await phone.syncNow();
  assert.deepEqual([await phone.bowls(), phone.clock.delays()], [[], []]);
});

test("a session in use outlives its 90 days, even on a phone a year slow", async (t) => {
  const { phone, tablet, passTime } = await setUpOwner(t, { clockOffsetMs: -365 * DAY_MS });
  for (let visit = 0; visit < 3; visit++) {
    await phone.restart();
    assert.equal(await phone.syncNow(), null);
    assert.equal(await phone.syncNow(), null);
    passTime(80 * DAY_MS);
  }
  assert.equal(phone.network.countOf("POST /auth"), 2);
  assert.equal((await tablet.syncNow()).status, 401);
});

test("a full account keeps its bowls pending and says why, while deletions and the pull go on", async (t) => {
  const { server, phone, tablet, shareBowl, syncBoth } = await setUpOwner(t);
  await phone.remove(await shareBowl());
  await tablet.log({ memo: "pulled" });
  await tablet.syncNow();
  const { settings } = server.context;
  const { accountStorageBytes } = settings;
  settings.accountStorageBytes = 1;

  const photoKey = await phone.takePhoto();
  for (const content of [{ photoKey }, { memo: "text" }]) {
    await phone.log(content);
    for (let round = 0; round < 3; round++) assert.equal((await phone.syncNow()).status, 507);
    assert.equal(phone.sync.status.getState().problem, "account_full");
  }
  assert.deepEqual(await statesOn(phone), ["pending", "synced", "pending"]);
  assert.equal((await phone.bowlsOnServer()).length, 1);

  Object.assign(settings, { accountStorageBytes });
  await syncBoth();
  assert.deepEqual(await statesOn(tablet), Array(3).fill("synced"));
  assert.deepEqual(await tablet.readPhoto(photoKey), jpegFor(photoKey, "photo"));
});

test("the status tells a failed first pull from an empty diary, and remembers the last sync", async (t) => {
  const { phone, passTime } = await setUpOwner(t);
  const readStatus = () => {
    const { hasPulledAll, lastSyncedAt, problem } = phone.sync.status.getState();
    return [hasPulledAll, lastSyncedAt, problem];
  };
  phone.network.once("GET /records", FAULTS.dropRequest);
  await phone.syncNow();
  assert.deepEqual(readStatus(), [false, null, "offline"]);
  await phone.syncNow();
  assert.deepEqual(readStatus(), [true, "2030-01-01T00:00:00.000Z", null]);

  passTime(DAY_MS);
  phone.network.isOnline = false;
  await phone.restart();
  await phone.log();
  await phone.syncNow();
  assert.deepEqual(readStatus(), [true, "2030-01-01T00:00:00.000Z", "offline"]);
});

test("an unexpected error is reported, also from a photo's upload, and a full disk is not", async (t) => {
  const { phone } = await setUpOwner(t);
  await phone.log({ photoKey: await phone.takePhoto() });
  const bug = new TypeError("a bug");
  const failOnce = (error) => () => {
    phone.beforeStatement = null;
    throw error;
  };
  phone.beforeStatement = failOnce(new Error("database or disk is full"));
  await phone.syncNow();
  assert.equal(phone.sync.status.getState().problem, "disk_full");

  phone.beforeStatement = failOnce(bug);
  await assert.rejects(phone.syncNow(), bug);
  phone.photos.files.formPart = failOnce(bug);
  await assert.rejects(phone.syncNow(), bug);
  assert.deepEqual(phone.errors, [bug, bug]);
});
