// What must hold once a simulation has gone quiet. diarist.js describes a `history`.
import assert from "node:assert/strict";

import { CONTENT_FIELDS } from "@ramen-log/domain/records/fields";
import { stampsOf } from "@ramen-log/domain/records/versions";
import difference from "lodash/difference";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";

import { listDrafts, photoKeysOf } from "@/database/drafts";

import { jpegFor } from "./hardware.js";

const PLAIN_FIELDS = difference(CONTENT_FIELDS, ["soupTags", "photoKey", "placeIsApproximate"]);

const versionsOf = (records) =>
  sortBy(records, "id").map((record) => ({
    ...pick(record, "id", CONTENT_FIELDS, "updatedAt"),
    stamps: stampsOf(record),
  }));

const valuesWritten = (writes, field) =>
  writes.flatMap(({ values }) => values[field]).filter(Boolean);

const expectLastWrites = (bowl, writes) => {
  const last = Object.assign({}, ...writes.map(({ values }) => values));
  const plain = pick(last, PLAIN_FIELDS);
  assert.deepEqual(pick(bowl, Object.keys(plain)), plain);
  // A removal does not beat a photo that the remover never saw.
  if (last.photoKey) assert.equal(bowl.photoKey, last.photoKey);
  // An older device's write leaves this flag as it is, so only a place that sets it decides.
  if (writes.findLast(({ values }) => "lat" in values)?.values.placeIsApproximate) {
    assert.equal(bowl.placeIsApproximate, true);
  }
};

const expectBothSidesKept = (bowl, { writes, replaced }, inDrafts) => {
  for (const field of ["memo", "photoKey", "soupTags"]) {
    const shown = [bowl[field]].flat();
    for (const value of valuesWritten(writes, field)) {
      if (!replaced.has(value)) {
        assert.ok(shown.includes(value) || inDrafts.has(value), `${value} was lost`);
      } else if (field === "soupTags") {
        assert.ok(!shown.includes(value), `${value} came back`);
      }
    }
  }
};

// The memos and tags of unsaved edits, and their photos where the device has the file. Of a
// photo that the server had lost, the device may have got only the thumbnail.
const readDrafts = async (devices, keysBeforeRestore) => {
  const values = new Set();
  for (const device of devices) {
    for (const { memo, soupTags, photoKey } of await device.drafts()) {
      const kind = keysBeforeRestore.includes(photoKey) ? "thumbnail" : "photo";
      const hasPhoto = await device.photos.files.has(photoKey, kind);
      [memo, ...soupTags, hasPhoto && photoKey].forEach((value) => values.add(value));
    }
  }
  return values;
};

const expectDeviceToHold = async (device, onServer, thumbnailKeys) => {
  const bowls = await device.bowls();
  assert.deepEqual(versionsOf(bowls), versionsOf(onServer));
  assert.deepEqual(
    bowls.filter(({ syncState }) => syncState !== "synced"),
    [],
  );
  // Thumbnails have come unasked, and a replaced or deleted photo has gone.
  await device.photos.sweep();
  const held = await device.photos.files.keys();
  const named = [
    ...bowls.map(({ photoKey }) => photoKey),
    ...photoKeysOf(await listDrafts(device.journal)),
  ];
  assert.deepEqual([difference(thumbnailKeys, held), difference(held, named)], [[], []]);
};

// `restoredAt` is the diarist's turn at which the server last went back in time, or 0.
export const expectNothingLost = async ({ devices, diarist, restoredAt, note }) => {
  const onServer = await devices[0].bowlsOnServer();
  const beforeRestore = diarist.histories
    .flatMap(({ writes }) => writes)
    .filter(({ turn }) => turn <= restoredAt);
  const inDrafts = await readDrafts(devices, valuesWritten(beforeRestore, "photoKey"));
  if (inDrafts.size > 0) note("unsavedEdit");
  assert.ok(onServer.every(({ id }) => diarist.historyOf(id)));

  // A deletion erases a photo, so a bowl that came back may have only its thumbnail.
  const wholeKeys = [];
  for (const history of diarist.histories) {
    const { writes, deletions } = history;
    const [bowl, ...twins] = onServer.filter(({ id }) => diarist.historyOf(id) === history);
    assert.deepEqual(twins, []);
    const lateWrites = writes.filter(({ turn }) => turn > Math.max(...deletions));
    if (writes.at(-1).turn < Math.min(...deletions) && deletions.length > 0) {
      assert.equal(bowl, undefined, "a deleted bowl came back");
    }
    if (lateWrites.length === 0) continue;

    assert.ok(bowl, `${writes[0].values.id} was lost`);
    expectLastWrites(bowl, lateWrites);
    if (valuesWritten(lateWrites, "photoKey").includes(bowl.photoKey))
      wholeKeys.push(bowl.photoKey);
    if (deletions.length === 0) expectBothSidesKept(bowl, history, inDrafts);
    else note(bowl.id === writes[0].values.id ? "deletionIgnored" : "cameBackUnderNewId");
  }

  for (const device of devices) {
    // One that was asked for while the server lacked it comes when it is shown.
    await expectDeviceToHold(device, onServer, restoredAt ? [] : wholeKeys);
    for (const key of wholeKeys)
      assert.deepEqual(await device.readPhoto(key), jpegFor(key, "photo"));
  }
};
