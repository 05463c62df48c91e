import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { sweep } from "../../../backend/src/services/sweepService.js";
import { jpegFor } from "./syncSupport/hardware.js";
import { FAULTS } from "./syncSupport/network.js";
import { DAY_MS, setUpOwner, statesOn } from "./syncSupport/owner.js";

const expectOneBowlWith = async (device, photoKey) => {
  assert.deepEqual(
    (await device.bowls()).map((bowl) => [bowl.photoKey, bowl.syncState]),
    [[photoKey, "synced"]],
  );
  assert.deepEqual(await device.readPhoto(photoKey), jpegFor(photoKey, "photo"));
};

test("the photo goes before its record; elsewhere the thumbnail follows, and the photo on demand", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  const photoKey = await phone.takePhoto();
  await phone.log({ photoKey });
  await phone.syncNow();
  assert.deepEqual(
    phone.network.routes.filter((route) => route.startsWith("PUT")),
    ["PUT /photos", "PUT /records"],
  );

  await tablet.syncNow();
  assert.deepEqual(
    await tablet.photos.files.read(photoKey, "thumbnail"),
    jpegFor(photoKey, "thumbnail"),
  );
  assert.equal(await tablet.photos.files.has(photoKey, "photo"), false);
  await expectOneBowlWith(tablet, photoKey);
});

test("thumbnails that an outage interrupted come after a restart", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  for (let bowl = 0; bowl < 6; bowl++) await phone.log({ photoKey: await phone.takePhoto() });
  await phone.syncNow();
  tablet.network.once("GET /photos", FAULTS.loginPage);
  await tablet.syncNow();
  assert.equal((await tablet.photos.files.keys()).length, 3);
  await tablet.restart();
  await tablet.syncNow();
  assert.equal((await tablet.photos.files.keys()).length, 6);
});

for (const route of ["PUT /photos", "PUT /records"]) {
  test(`a lost reply to ${route} leaves one bowl and one photo`, async (t) => {
    const { phone, tablet, syncBoth } = await setUpOwner(t);
    const photoKey = await phone.takePhoto();
    await phone.log({ photoKey });
    phone.network.once(route, FAULTS.loseReply);
    await phone.syncNow();
    assert.deepEqual(await statesOn(phone), ["pending"]);
    await syncBoth();
    await expectOneBowlWith(tablet, photoKey);
  });
}

// By the second date, the server has swept the photo away.
for (const [days, uploads] of [
  [31, 1],
  [120, 2],
]) {
  test(`a record that follows its photo by ${days} days still has the photo`, async (t) => {
    const { server, phone, tablet, newToken, syncBoth, passTime } = await setUpOwner(t);
    const photoKey = await phone.takePhoto();
    await phone.log({ photoKey });
    phone.network.once("PUT /records", FAULTS.dropRequest);
    await phone.syncNow();
    passTime(days * DAY_MS);
    await sweep(server.context);
    for (const device of [phone, tablet]) await device.restart(await newToken());
    await syncBoth();
    assert.equal(phone.network.countOf("PUT /photos"), uploads);
    await expectOneBowlWith(tablet, photoKey);
  });
}

test("a bowl waits for its photo to be prepared, and holds up no other", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  const photoKey = randomUUID();
  let finishJob;
  const job = new Promise((resolve) => (finishJob = resolve));
  phone.photos.whenPrepared = () => job;
  await phone.log({ photoKey });
  await phone.log();
  for (let round = 0; round < 4; round++) await phone.waitForTimer();
  assert.deepEqual(await statesOn(phone), ["synced", "pending"]);

  await phone.takePhoto(photoKey);
  finishJob();
  await job;
  await phone.whenIdle();
  assert.deepEqual(await statesOn(phone), ["synced", "synced"]);
  assert.deepEqual(await tablet.readPhoto(photoKey), jpegFor(photoKey, "photo"));
});

test("a photo that the server refuses fails its own bowl only", async (t) => {
  const { phone } = await setUpOwner(t);
  await phone.log({ photoKey: await phone.takePhoto() });
  const photoKey = await phone.takePhoto();
  await phone.photos.files.write(photoKey, "photo", new Uint8Array(100));
  await phone.log({ photoKey });
  for (let round = 0; round < 3; round++) await phone.waitForTimer();
  assert.deepEqual(await statesOn(phone), ["failed", "synced"]);
});

test("a photo that never gets through holds up neither other bowls nor the pull", async (t) => {
  const { phone, tablet } = await setUpOwner(t);
  await tablet.log();
  await tablet.syncNow();
  await phone.log({ photoKey: await phone.takePhoto() });
  const photoKey = await phone.takePhoto();
  const stuckId = await phone.log({ photoKey });
  phone.network.meddle = (call) =>
    call.config.url.includes(photoKey) ? FAULTS.dropRequest() : call.send();
  for (let round = 0; round < 3; round++) await phone.waitForTimer();
  assert.deepEqual((await statesOn(phone)).sort(), ["failed", "synced", "synced"]);
  assert.equal((await phone.bowl(stuckId)).syncState, "failed");
});

test("a photo replaced on one device is released on the other", async (t) => {
  const { phone, tablet, shareBowl, syncBoth } = await setUpOwner(t);
  const id = await shareBowl({ photoKey: await phone.takePhoto() });
  const photoKey = await tablet.takePhoto();
  await tablet.edit(id, { photoKey });
  await syncBoth();
  assert.deepEqual(await phone.photos.files.keys(), [photoKey]);
  await expectOneBowlWith(phone, photoKey);
});
