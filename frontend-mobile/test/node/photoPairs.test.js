import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import pick from "lodash/pick.js";

import { addBowl, deleteBowl, findBowl } from "@/database/bowls";
import { pairPhotos } from "@/photos/pairing";

import { exifOf, quartersPicture } from "../../../e2e/support/testPictures.js";
import { openPhotoRig, pickOf, reachStage, runBatch } from "./photoRig.js";

process.env.TZ = "Asia/Tokyo";

const noonOf = (day) => ({ eatenAt: `${day}T03:00:00.000Z`, eatenOffset: 540 });
const photoOf = (name, day) => ({ pick: { name }, facts: { details: day ? noonOf(day) : {} } });
const pairsOf = (photos, bowls) =>
  pairPhotos(
    photos.map((photo) => photoOf(...photo)),
    bowls.map(([photoName, localDay], id) => ({ id, photoName, localDay })),
  ).map(({ bowl, photo, reason }) => [bowl.id, photo.pick.name, reason]);

const [MONDAY, TUESDAY] = ["2022-03-07", "2022-03-08"];

test("a sheet's cell names its photo however it is written", () => {
  for (const [cell, name] of [
    ["IMG_1.HEIC", "img_1.jpg"],
    ["IMG_1", "IMG_1.JPG"],
    ["C:\\写真\\2022\\IMG_1.jpg", "IMG_1.jpg"],
    ["https://example.com/a/%E6%9C%88%E5%BD%B1%201.jpg?raw=true", "月影 1.jpg"],
    ["![a bowl](IMG_1.png)", "IMG_1.png"],
    ['<img src="IMG_1.webp" width="80">', "IMG_1.webp"],
    ["IMG_0.jpg, IMG_1.jpg", "IMG_1.jpg"],
    ["IMG_0.jpg IMG_1.jpg", "IMG_1.jpg"],
    ["shoyu, 100%.jpg", "shoyu, 100%.jpg"],
    ["つきかげ.jpg", "つきかげ.jpg".normalize("NFD")],
  ]) {
    assert.deepEqual(
      pairsOf([["IMG_11.jpg"], [name]], [[cell, MONDAY]]),
      [[0, name, "name"]],
      cell,
    );
  }
});

test("a day pairs only its one bowl with its one photo, once names have had their turn", () => {
  const [a, b] = [
    ["a.jpg", MONDAY],
    ["b.jpg", MONDAY],
  ];
  const unnamed = [null, MONDAY];
  assert.deepEqual(pairsOf([a], [unnamed]), [[0, "a.jpg", "day"]]);
  assert.deepEqual(pairsOf([a, b], [unnamed]), []);
  assert.deepEqual(pairsOf([a], [unnamed, unnamed]), []);
  assert.deepEqual(pairsOf([a, ["undated.jpg"]], [[null, TUESDAY]]), []);
  assert.deepEqual(pairsOf([a, b], [unnamed, ["a", MONDAY]]), [
    [0, "b.jpg", "day"],
    [1, "a.jpg", "name"],
  ]);
});

test("a name that a camera used twice is settled by the day", () => {
  const photos = [photoOf("IMG_1.jpg", TUESDAY), photoOf("IMG_1.jpg", MONDAY)];
  const bowls = [MONDAY, TUESDAY].map((localDay) => ({ photoName: "IMG_1.jpg", localDay }));
  const pairs = pairPhotos([...photos, photoOf("IMG_2.jpg", MONDAY)], bowls);
  assert.deepEqual(
    pairs.map(({ photo }) => photos.indexOf(photo)),
    [1, 0],
  );
});

test("no photo or bowl is paired twice, and each pair has its reason", () => {
  let seed = 15;
  const below = (count) => (seed = (seed * 48271) % 2147483647) % count;
  const some = (make) => Array.from({ length: below(8) }, make);
  const [name, day] = [() => `${below(9)}.jpg`, () => `2022-03-1${below(6)}`];
  let pairCount = 0;
  for (let round = 0; round < 500; round += 1) {
    const photos = some(() => photoOf(name(), below(5) && day()));
    const bowls = some(() => ({ photoName: some(name).slice(5).join(), localDay: day() }));
    const pairs = pairPhotos(photos, bowls);
    pairCount += pairs.length;
    assert.equal(new Set(pairs.flatMap(({ photo, bowl }) => [photo, bowl])).size, pairs.length * 2);
    for (const { photo, bowl, reason } of pairs) {
      if (reason === "name") assert.ok(bowl.photoName.includes(photo.pick.name));
      else assert.deepEqual(photo.facts.details, noonOf(bowl.localDay));
    }
  }
  assert.ok(pairCount > 250);
});

const takenOn = async (day, name, place) =>
  pickOf(
    await quartersPicture({
      width: 80,
      height: 60,
      exif: exifOf({ taken: `2022:03:${day} 19:30:00`, ...place }),
    }),
    name,
  );

// Bowls as a spreadsheet's import leaves them. Gives their ids.
const importRows = ({ journal }, rows) =>
  journal.transaction(async (tx) => {
    const ids = rows.map(() => randomUUID());
    for (const [at, { photoName = null, hasTime = 0, ...content }] of rows.entries()) {
      await addBowl(tx, ids[at], { shopName: "月影", stars: 4, ...content });
      await tx.query(
        "INSERT INTO imported_bowls (bowl_id, import_id, photo_name, has_time) VALUES (?, 1, ?, ?)",
        [ids[at], photoName, hasTime],
      );
    }
    return ids;
  });

const startReview = async (photos, picks) => {
  photos.startBatch(picks, "none");
  return (await reachStage(photos, "review")).review;
};

test("photos join their bowls only once accepted, with the time and place that those lack", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start();
  const atLunch = { eatenAt: "2022-03-11T04:15:00.000Z", eatenOffset: 540, lat: 43, lng: 141 };
  const ids = await importRows(rig, [
    noonOf("2022-03-10"),
    { ...atLunch, hasTime: 1 },
    { ...noonOf("2022-03-12"), photoName: "c.jpg", lat: 1, lng: 1, placeIsApproximate: true },
    noonOf("2022-03-14"),
  ]);
  const place = { lat: 35, lng: 139 };
  const picks = await Promise.all(
    [10, 11, 13, 14, 15].map((day, at) => takenOn(day, `${"abcde"[at]}.jpg`, place)),
  );
  const readBowls = () => Promise.all(ids.map((id) => findBowl(rig.journal, id)));
  const before = await readBowls();

  const { pairs, unpaired, previewOf, accept } = await startReview(photos, picks);
  assert.deepEqual(
    [pairs.map(({ photo, reason }) => `${photo.pick.name} ${reason}`), unpaired],
    [["d.jpg day", "c.jpg name", "b.jpg day", "a.jpg day"], 1],
  );
  assert.equal(rig.disk.get(await previewOf(pairs[0].photo)).file, picks[3].file);
  assert.equal(await previewOf(pairs[1].photo, AbortSignal.abort()), null);
  assert.deepEqual([await readBowls(), await rig.draftIds()], [before, []]);

  accept(pairs.slice(1));
  assert.deepEqual(pick(await reachStage(photos, "ended"), "joined", "added"), {
    joined: 3,
    added: 2,
  });
  const bowls = await readBowls();
  assert.deepEqual(
    bowls.map(({ eatenAt, lat, placeIsApproximate }) => [eatenAt, lat, placeIsApproximate]),
    [
      ["2022-03-10T10:30:00.000Z", 35, false],
      ["2022-03-11T04:15:00.000Z", 43, false],
      ["2022-03-12T03:00:00.000Z", 35, false],
      ["2022-03-14T03:00:00.000Z", null, false],
    ],
  );
  for (const at of [0, 1, 2]) {
    assert.equal((await photos.readPhoto(bowls[at].photoKey, "photo")).file, picks[at].file);
  }
  assert.deepEqual([bowls[3].photoKey, rig.namesIn("previews")], [null, []]);
  assert.equal(rig.namesIn("originals").length, 2);
  assert.equal((await runBatch(photos, picks)).repeats, 5);
});

test("Cancel at the review changes nothing", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start();
  await importRows(rig, [noonOf("2022-03-10")]);
  await startReview(photos, [await takenOn(10), await takenOn(11)]);
  photos.cancelBatch();
  assert.equal((await reachStage(photos, "ended")).done, 0);
  assert.deepEqual([await rig.draftIds(), rig.disk.size], [[], 0]);
});

test("a photo whose bowl is deleted during the review becomes a draft", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start();
  const [id] = await importRows(rig, [noonOf("2022-03-10")]);
  const { pairs, accept } = await startReview(photos, [await takenOn(10)]);
  await rig.journal.transaction((tx) => deleteBowl(tx, id));
  accept(pairs);
  assert.equal((await reachStage(photos, "ended")).added, 1);
  assert.equal(rig.namesIn("own").length, 2);
});

test("a bowl imported on another device is offered, and one logged with no photo is not", async () => {
  const rig = await openPhotoRig();
  const logged = { eatenAt: "2022-03-11T03:00:07.123Z", eatenOffset: 540 };
  for (const time of [noonOf("2022-03-10"), logged]) {
    const content = { shopName: "星", stars: 3, ...time };
    await rig.journal.transaction((tx) => addBowl(tx, randomUUID(), content));
  }
  const { matchesBowl } = rig.start();
  assert.equal(await matchesBowl(await takenOn(10)), true);
  assert.equal(await matchesBowl(await takenOn(11)), false);
  assert.equal(await matchesBowl(pickOf(Buffer.from("?"))), false);
});

test("one pick of 2,000 photos is paired, and only the rest become drafts", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start();
  const { file } = await takenOn(10);
  const picks = Array.from({ length: 2000 }, (_, at) =>
    pickOf(Buffer.concat([file, Buffer.from(`${at}`)]), `IMG_${at}.jpg`),
  );
  const rows = picks.slice(0, 1500).map(({ name }) => ({ ...noonOf(MONDAY), photoName: name }));
  await importRows(rig, rows);
  const { pairs, accept } = await startReview(photos, picks);
  accept(pairs);
  const { joined, added } = await reachStage(photos, "ended");
  assert.deepEqual([joined, added, (await rig.draftIds()).length], [1500, 500, 500]);
});
