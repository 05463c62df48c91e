import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { addBowl, deleteBowl } from "@/database/bowls";
import { readShotDetails } from "@/photos/shotDetails";
import { AppError, errorCodeOf } from "@/utils/errors";

import { exifOf, quartersPicture } from "../../../e2e/support/testPictures.js";
import { openPhotoRig, pickOf } from "./photoRig.js";

process.env.TZ = "Asia/Tokyo";

const pictureWith = (tags, format) =>
  quartersPicture({ width: 80, height: 60, exif: exifOf(tags), format });
const pickOnDay = async (day) =>
  pickOf(await pictureWith({ taken: `2022:03:${day} 12:10:00` }), `${day}.jpg`);

const runBatch = (photos, picks) =>
  new Promise((resolve) => {
    photos.progress.subscribe(({ batch }) => batch.isRunning || resolve(batch));
    photos.startBatch(picks, "none");
  });

const NOON = "2022:03:05 12:10:00";
const IN_TOKYO = { eatenAt: "2022-03-05T03:10:00.000Z", eatenOffset: 540 };
const DETAILS = [
  ["a place of 0,0 is none", { taken: NOON, lat: 0, lng: 0 }, IN_TOKYO],
  [
    "an offset and a place south and west",
    { taken: NOON, offset: "-03:30", lat: -34, lng: -58 },
    { eatenAt: "2022-03-05T15:40:00.000Z", eatenOffset: -210, lat: -34, lng: -58 },
  ],
  ["a place on the equator", { lat: 0, lng: 32 }, { lat: 0, lng: 32 }],
  ["an impossible offset", { taken: NOON, offset: "+99:00" }, IN_TOKYO],
  ["a clock that was never set", { taken: "0000:00:00 00:00:00" }, {}],
  ["30 February, off the globe", { taken: "2022:02:30 12:00:00", lat: 95, lng: 10 }, {}],
];

for (const [name, tags, expected] of DETAILS) {
  test(`EXIF: ${name}`, async () => {
    for (const format of ["jpeg", "png", "webp"]) {
      assert.deepEqual(await readShotDetails(await pictureWith(tags, format)), expected, format);
    }
  });
}

test("a bad file is refused with its cause before it is decoded, and changes nothing", async () => {
  const [jpeg, png] = await Promise.all([quartersPicture(), quartersPicture({ format: "png" })]);
  const vast = Buffer.from(png);
  [16, 20].forEach((offset) => vast.writeUInt32BE(16_000, offset));
  const refusals = [
    ["photo_unreadable", pickOf(Buffer.from("not a photo"))],
    ["photo_unreadable", pickOf(Buffer.alloc(0))],
    ["photo_cut_short", pickOf(jpeg.subarray(0, -200))],
    ["photo_cut_short", pickOf(png.subarray(0, -200))],
    ["photo_too_many_pixels", pickOf(vast)],
    ["photo_too_big", { ...pickOf(jpeg), size: 101 * 2 ** 20, read: assert.fail }],
  ];
  const rig = await openPhotoRig();
  const photos = rig.start({ before: assert.fail });
  for (const [code, pick] of refusals) {
    await assert.rejects(photos.importOne(pick, { filter: "none" }), { code });
  }
  assert.deepEqual(await rig.draftIds(), []);
});

test("a motion photo, with video after the picture, is accepted", async () => {
  const rig = await openPhotoRig();
  const pick = pickOf(Buffer.concat([await quartersPicture(), Buffer.from("ftypmp42 and so on")]));
  const { draftId } = await rig.start().importOne(pick, { filter: "none" });
  assert.deepEqual(await rig.draftIds(), [draftId]);
});

test("a pick that fails to decode leaves the draft's photo as it was", async () => {
  const rig = await openPhotoRig();
  const { draftId } = await rig.start().importOne(await pickOnDay(10), { filter: "rich" });
  const [content, names] = [await rig.contentOf(draftId), [...rig.disk.keys()]];
  const photos = rig.start({
    before: (step) => step === "decode" && Promise.reject(new AppError("photo_unreadable")),
  });
  await assert.rejects(photos.importOne(await pickOnDay(11), { draftId, filter: "none" }));
  assert.deepEqual([await rig.contentOf(draftId), [...rig.disk.keys()]], [content, names]);
});

test("100 photos make 100 dated drafts, and 101 are refused", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start();
  const years = Array.from({ length: 100 }, (_, index) => 1925 + index);
  const picks = [];
  for (const year of years) {
    picks.push(pickOf(await pictureWith({ taken: `${year}:06:01 12:00:00`, offset: "+00:00" })));
  }
  assert.throws(() => photos.startBatch([...picks, picks[0]], "none"), { code: "too_many_photos" });

  assert.equal((await runBatch(photos, picks)).added, 100);
  const drafts = await Promise.all((await rig.draftIds()).map(rig.contentOf));
  assert.deepEqual(
    drafts.map(({ eatenAt }) => eatenAt).sort(),
    years.map((year) => `${year}-06-01T12:00:00.000Z`),
  );
});

test("a batch skips what is drafted or logged, here or elsewhere, but not what was deleted", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start();
  const picks = await Promise.all([10, 11, 12, 13, 14].map(pickOnDay));
  const ids = [];
  for (const pick of picks.slice(0, 3)) {
    ids.push((await photos.importOne(pick, { filter: "none" })).draftId);
  }
  await Promise.all([rig.save(ids[1]), rig.save(ids[2])]);
  await rig.journal.transaction(async (tx) => {
    await deleteBowl(tx, ids[2]);
    const synced = { shopName: "星", stars: 3, eatenAt: "2022-03-13T03:10:00.000Z" };
    await addBowl(tx, randomUUID(), { ...synced, photoKey: randomUUID() });
  });

  const broken = pickOf(Buffer.from("?"), "broken.jpg");
  const { added, repeats, refused } = await runBatch(photos, [broken, ...picks, picks[4]]);
  assert.deepEqual({ added, repeats }, { added: 2, repeats: 4 });
  assert.deepEqual(
    refused.map(({ name, error }) => [name, error.code]),
    [["broken.jpg", "photo_unreadable"]],
  );
});

test("Cancel stops a batch after the photo in hand, and drops the picker's other copies", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start({ before: (step) => step === "decode" && photos.cancelBatch() });
  let discarded = 0;
  const picks = (await Promise.all([10, 11, 12].map(pickOnDay))).map((pick) => ({
    ...pick,
    discard: () => (discarded += 1),
  }));
  const { done, added } = await runBatch(photos, picks);
  assert.deepEqual({ done, added, discarded }, { done: 1, added: 1, discarded: 3 });
});

test("a full disk ends a batch and is named", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start({
    before: (step) => step === "write" && Promise.reject(new Error("No space left on device")),
  });
  const { done, refused } = await runBatch(photos, await Promise.all([10, 11].map(pickOnDay)));
  assert.deepEqual([done, errorCodeOf(refused[0].error), rig.disk.size], [1, "disk_full", 0]);
});
