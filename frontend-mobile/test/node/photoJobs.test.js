import assert from "node:assert/strict";
import { test } from "node:test";

import { findBowl } from "@/database/bowls";
import { findRecipe } from "@/database/photoRecipes";
import { AppError, errorCodeOf } from "@/utils/errors";

import { gate, openPhotoRig, SHOT } from "./photoRig.js";

const NEVER = new Promise(() => {});
const filesOf = (key) => [`${key}.photo.jpg`, `${key}.thumbnail.jpg`];
const failing = (name, error) => (step) => (step === name ? Promise.reject(error) : undefined);
const holding =
  (name, { passed }) =>
  (step) =>
    step === name ? passed : undefined;

const shoot = async (rig, photos, options) => {
  const id = await photos.keepShot(SHOT, { filter: "warm", ...options });
  return { id, key: (await rig.contentOf(id)).photoKey };
};

test("a bowl saved before its photo is made gets the photo, and the original then goes", async () => {
  const rig = await openPhotoRig();
  const decoding = gate();
  const photos = rig.start({ before: holding("decode", decoding) });
  const { id, key } = await shoot(rig, photos);
  await rig.save(id);
  await photos.release([key]);
  assert.deepEqual([rig.namesIn("own").length, rig.namesIn("originals").length], [0, 1]);

  decoding.open();
  await photos.whenPrepared(key);
  assert.deepEqual(rig.namesIn("own"), filesOf(key));
  assert.deepEqual(rig.namesIn("originals"), []);
});

test("adjusting starts from the original each time, under a new key", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start();
  const { id, key: firstKey } = await shoot(rig, photos);
  await photos.whenPrepared(firstKey);
  for (const choices of [{ filter: "mono" }, { filter: "none", turns: 1 }]) {
    const recipe = await findRecipe(rig.journal, (await rig.contentOf(id)).photoKey);
    await photos.adjust(id, { ...recipe, ...choices });
  }

  const { photoKey, filter } = await rig.contentOf(id);
  const drawn = await photos.files.read(photoKey, "photo");
  assert.notEqual(photoKey, firstKey);
  assert.deepEqual([filter, drawn.file, drawn.turns], ["none", SHOT.file, 1]);
  assert.deepEqual(rig.namesIn("own"), filesOf(photoKey));
  assert.equal(rig.namesIn("originals").length, 1);
});

test("a draft discarded while its photo is being written leaves no file", async () => {
  const rig = await openPhotoRig();
  const [reached, writing] = [gate(), gate()];
  const photos = rig.start({
    before: (step) => step === "write" && (reached.open(), writing.passed),
  });
  const { id, key } = await shoot(rig, photos);
  await reached.passed;
  await rig.discard(id);
  await photos.release([key]);
  writing.open();
  await photos.whenPrepared(key);
  assert.equal(rig.disk.size, 0);
  assert.equal(photos.problems.getState().error, null);
});

test("retaking and removing a draft's photo leave only what the draft names", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start();
  const first = await shoot(rig, photos);
  await photos.whenPrepared(first.key);
  const second = await shoot(rig, photos, { draftId: first.id });
  await photos.whenPrepared(second.key);
  assert.deepEqual(rig.namesIn("own"), filesOf(second.key));

  await photos.removeFromDraft(first.id);
  assert.equal((await rig.contentOf(first.id)).photoKey, null);
  assert.equal(rig.disk.size, 0);
});

test("a photo that can never be made is taken off its bowl, with a message", async () => {
  const rig = await openPhotoRig();
  const { id, key } = await shoot(rig, rig.start({ before: holding("decode", { passed: NEVER }) }));
  await rig.save(id);

  const photos = rig.start({ before: failing("decode", new AppError("photo_unreadable")) });
  await photos.whenPrepared(key);
  const bowl = await findBowl(rig.journal, id);
  assert.deepEqual([bowl.photoKey, bowl.shopName], [null, "月影"]);
  assert.equal(photos.problems.getState().error.code, "photo_lost");
  assert.equal(rig.disk.size, 0);
});

for (const error of [new Error("Out of memory"), new AppError("photo_unreadable")]) {
  test(`a shot survives a passing "${error.message}", and is made at the next start`, async () => {
    const rig = await openPhotoRig();
    const photos = rig.start({ before: failing("decode", error) });
    const { id, key } = await shoot(rig, photos);
    await assert.rejects(photos.whenPrepared(key), error);
    await rig.save(id);
    await rig.start().sweep();

    await rig.start().resumeJobs();
    assert.equal((await findBowl(rig.journal, id)).photoKey, key);
    assert.deepEqual(rig.namesIn("own"), filesOf(key));
  });
}

test("a job whose original is gone does not wait for ever", async () => {
  const rig = await openPhotoRig();
  const { id, key } = await shoot(rig, rig.start({ before: holding("decode", { passed: NEVER }) }));
  rig.disk.clear();

  await rig.start({ before: failing("decode", new Error("No such file")) }).whenPrepared(key);
  assert.equal((await rig.contentOf(id)).photoKey, null);
});

test("on a full disk the job says so and waits, and finishes once there is room", async () => {
  const rig = await openPhotoRig();
  let before = failing("write", new Error("ENOSPC"));
  const photos = rig.start({ before: (step) => before(step) });
  const { key } = await shoot(rig, photos);
  await assert.rejects(photos.whenPrepared(key), /ENOSPC/);
  assert.equal(errorCodeOf(photos.problems.getState().error), "disk_full");

  before = () => {};
  await photos.whenPrepared(key);
  assert.deepEqual(rig.namesIn("own"), filesOf(key));
});

test("a shot whose draft cannot be stored leaves nothing behind", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start({ before: failing("transaction", new Error("SQLITE_FULL")) });
  await assert.rejects(photos.keepShot(SHOT, { filter: "none" }), /SQLITE_FULL/);
  assert.equal(rig.disk.size, 0);
});

test("a kill before any step of shooting, adjusting and saving loses and strands nothing", async () => {
  for (let fatalStep = 1, isFinished = false; !isFinished; fatalStep += 1) {
    const rig = await openPhotoRig();
    const killed = gate();
    let steps = 0;
    let shownId = null;
    const doomed = rig.start({ before: () => ++steps >= fatalStep && (killed.open(), NEVER) });
    const logBowl = async () => {
      const { id, key } = await shoot(rig, doomed);
      shownId = id;
      await doomed.adjust(id, { ...(await findRecipe(rig.journal, key)), turns: 2 });
      const { photoKey } = await rig.contentOf(id);
      await rig.save(id);
      await doomed.release([photoKey]);
      await doomed.whenPrepared(key);
      isFinished = true;
    };
    await Promise.race([logBowl(), killed.passed]);
    await new Promise(setImmediate);

    const photos = rig.start();
    await Promise.all([photos.resumeJobs(), photos.sweep()]);
    const drafts = await Promise.all((await rig.draftIds()).map(rig.contentOf));
    const entries = [...drafts, await findBowl(rig.journal, shownId)].filter(Boolean);
    assert.equal(entries.length, shownId ? 1 : 0, `step ${fatalStep}`);
    assert.deepEqual(
      rig.namesIn("own").sort(),
      entries.flatMap(({ photoKey }) => filesOf(photoKey)),
    );
    assert.equal(rig.namesIn("originals").length, drafts.length, `step ${fatalStep}`);
  }
});

test("the sweep spares a shot whose draft is not stored yet", async () => {
  const rig = await openPhotoRig();
  rig.disk.set("originals/stray.jpg", SHOT.file).set("own/stray.photo.jpg", SHOT.file);
  const [reached, storing] = [gate(), gate()];
  let transactions = 0;
  const photos = rig.start({
    before: (step) =>
      step === "transaction" && ++transactions === 1 && (reached.open(), storing.passed),
  });
  const shooting = shoot(rig, photos);
  await reached.passed;
  await photos.sweep();
  storing.open();

  const { key } = await shooting;
  await photos.whenPrepared(key);
  assert.deepEqual(rig.namesIn("own"), filesOf(key));
  assert.equal(rig.namesIn("originals").length, 1);
});
