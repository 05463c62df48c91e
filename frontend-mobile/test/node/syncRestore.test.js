import assert from "node:assert/strict";
import { test } from "node:test";

import { pullRecordsApi } from "@/api/records";

import { restoreBackup, writeBackup } from "../../../backend/src/services/backupService.js";
import { scratchFolder } from "../../../scripts/lib/scratch.js";
import { jpegFor } from "./syncSupport/hardware.js";
import { FAULTS } from "./syncSupport/network.js";
import { DAY_MS, setUpOwner, statesOn } from "./syncSupport/owner.js";

// Resolves to the function that puts the backup back.
const backUp = async ({ context }) => {
  const folder = scratchFolder();
  await writeBackup(context, folder);
  return () => restoreBackup(context, folder, { replace: true });
};

const memosOnServer = async ({ client }) =>
  (await pullRecordsApi(client)).records
    .filter(({ deletedAt }) => !deletedAt)
    .map(({ memo }) => memo)
    .sort();

test("after a restore of last week's backup, this week's bowls, edits and deletions return", async (t) => {
  const { server, phone, tablet, shareBowl, passTime } = await setUpOwner(t);
  const [edited, deleted] = [
    await shareBowl({ memo: "old" }),
    await shareBowl({ memo: "deleted" }),
  ];
  const restore = await backUp(server);
  passTime(7 * DAY_MS);
  const photoKey = await phone.takePhoto();
  await phone.log({ memo: "new", photoKey });
  await phone.edit(edited, { memo: "edited" });
  await phone.remove(deleted);
  await phone.syncNow();

  await restore();
  assert.deepEqual(await memosOnServer(phone), ["deleted", "old"]);
  await phone.syncNow();
  assert.deepEqual(await memosOnServer(phone), ["edited", "new"]);
  assert.deepEqual(await statesOn(phone), ["synced", "synced"]);
  assert.deepEqual(await tablet.readPhoto(photoKey), jpegFor(photoKey, "photo"));
});

test("a device with no copy of a lost photo sends the rest, and the one that has it adds it", async (t) => {
  const { server, phone, tablet, shareBowl, syncBoth } = await setUpOwner(t);
  const restore = await backUp(server);
  const photoKey = await phone.takePhoto();
  const id = await shareBowl({ memo: "new", photoKey, filter: "warm" });

  await restore();
  await tablet.syncNow();
  assert.deepEqual([await memosOnServer(tablet), await statesOn(tablet)], [["new"], ["synced"]]);
  await syncBoth();
  const bowl = await tablet.bowl(id);
  assert.deepEqual([bowl.photoKey, bowl.filter], [photoKey, "warm"]);
  assert.deepEqual(await tablet.readPhoto(photoKey), jpegFor(photoKey, "photo"));
});

test("a restore is noticed by a device whose very first round was cut short", async (t) => {
  const { server, phone } = await setUpOwner(t);
  const restore = await backUp(server);
  await phone.log({ memo: "first" });
  phone.network.once("PUT /records", ({ send }) => {
    phone.network.once("GET /records", FAULTS.dropRequest);
    return send();
  });
  await phone.syncNow();
  assert.deepEqual(await statesOn(phone), ["synced"]);

  await restore();
  await phone.syncNow();
  assert.deepEqual(await memosOnServer(phone), ["first"]);
});
