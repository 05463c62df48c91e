import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { addBowl, deleteBowl } from "@/database/bowls";
import { AppError, errorCodeOf } from "@/utils/errors";

import { exifOf, quartersPicture } from "../../../e2e/support/testPictures.js";
import { openPhotoRig, pickOf, reachStage, runBatch } from "./photoRig.js";

process.env.TZ = "Asia/Tokyo";

const pictureWith = (tags, format) =>
  quartersPicture({ width: 80, height: 60, exif: exifOf(tags), format });
const pickOnDay = async (day) =>
  pickOf(await pictureWith({ taken: `2022:03:${day} 12:10:00` }), `${day}.jpg`);

const HEIC = readFileSync(new URL("../../../e2e/pictures/quarters-p3.heic", import.meta.url));

test("a bad file is refused with its cause before it is decoded, and changes nothing", async () => {
  const [jpeg, png, webp] = await Promise.all(
    ["jpeg", "png", "webp"].map((format) => quartersPicture({ format })),
  );
  const avif = await pictureWith({}, "avif");
  const vast = Buffer.from(png);
  [16, 20].forEach((offset) => vast.writeUInt32BE(16_000, offset));
  const refusals = [
    ["photo_unreadable", pickOf(Buffer.from("not a photo"))],
    ["photo_unreadable", pickOf(Buffer.alloc(0))],
    ["photo_cut_short", pickOf(jpeg.subarray(0, -200))],
    ["photo_cut_short", pickOf(png.subarray(0, -200))],
    ["photo_cut_short", pickOf(webp.subarray(0, -200))],
    ["photo_cut_short", pickOf(avif.subarray(0, -20))],
    ["photo_cut_short", pickOf(HEIC.subarray(0, -1))],
    ["photo_cut_short", pickOf(HEIC.subarray(0, HEIC.length / 2))],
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
  for (const picture of [await quartersPicture(), HEIC]) {
    const pick = pickOf(Buffer.concat([picture, Buffer.from("ftypmp42 and so on")]));
    await rig.start().importOne(pick, { filter: "none" });
  }
  assert.equal((await rig.draftIds()).length, 2);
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

test("100 photos make 100 dated drafts, and 2,001 are refused", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start();
  const years = Array.from({ length: 100 }, (_, index) => 1925 + index);
  const picks = [];
  for (const year of years) {
    picks.push(pickOf(await pictureWith({ taken: `${year}:06:01 12:00:00`, offset: "+00:00" })));
  }
  assert.throws(() => photos.startBatch(Array(2001).fill(picks[0]), "none"), {
    code: "too_many_photos",
  });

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
  const discarded = new Set();
  const picks = (await Promise.all([10, 11, 12].map(pickOnDay))).map((pick) => ({
    ...pick,
    discard: () => discarded.add(pick),
  }));
  const { done, added } = await runBatch(photos, picks);
  assert.deepEqual([done, added, discarded.size], [1, 1, 3]);
});

test("a full disk ends a batch and is named", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start({
    before: (step) => step === "write" && Promise.reject(new Error("No space left on device")),
  });
  const { done, refused } = await runBatch(photos, await Promise.all([10, 11].map(pickOnDay)));
  assert.deepEqual([done, errorCodeOf(refused[0].error), rig.disk.size], [1, "disk_full", 0]);
});

test("a batch cut off at 5 of 11 says that 6 were left, and a second pick adds only those", async () => {
  const rig = await openPhotoRig();
  const picks = await Promise.all(Array.from({ length: 11 }, (_, index) => pickOnDay(10 + index)));
  await new Promise((onKilled) => {
    let decoded = 0;
    const before = (step) => step === "decode" && ++decoded === 6 && new Promise(() => onKilled());
    rig.start({ before }).startBatch(picks, "none");
  });

  const photos = rig.start();
  photos.resumeJobs();
  assert.equal((await reachStage(photos, "interrupted")).total, 6);
  const { added, repeats } = await runBatch(photos, picks);
  assert.deepEqual([added, repeats, (await rig.draftIds()).length], [6, 5, 11]);

  const later = rig.start();
  await later.resumeJobs();
  assert.equal(later.progress.getState().batch, null);
});

test("a finished photo is stored as it is, and gets the size that it lacks", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start({ download: async (key, kind) => `${kind} of ${key}` });
  const key = await photos.storePhoto({ thumbnail: "small" });
  await photos.sweep();
  assert.equal(await photos.readPhoto(key, "thumbnail"), "small");
  const { file, size } = await photos.readPhoto(key, "photo");
  assert.deepEqual([file, size], ["small", { width: 1600, height: 1200 }]);

  assert.equal(await photos.readPhoto("elsewhere", "photo"), "photo of elsewhere");
  assert.equal(rig.namesIn("own").length, 2);
});
