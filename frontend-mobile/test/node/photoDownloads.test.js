import assert from "node:assert/strict";
import { test } from "node:test";

import { AppError } from "@/utils/errors";

import { gate, openPhotoRig } from "./photoRig.js";

test("a missing photo is downloaded once, however many ask, and is then kept", async () => {
  const rig = await openPhotoRig();
  const asked = [];
  const photos = rig.start({ download: async (...request) => asked.push(request) });
  await Promise.all([photos.uriOf("a", "photo"), photos.fetch("a", "photo")]);
  assert.equal(await photos.uriOf("a", "photo"), "own/a.photo.jpg");
  assert.deepEqual(asked, [["a", "photo"]]);
});

test("friends' photos are kept apart, and go when they are no longer shared", async () => {
  const rig = await openPhotoRig();
  const photos = rig.start({ download: async () => "jpeg" });
  for (const [friend, key] of ["ba", "bc", "ka", "mz"]) await photos.fetch(key, "photo", friend);
  assert.deepEqual(await photos.files.keys(), []);

  await photos.keepOnlyFriendPhotos("b", ["c"]);
  await photos.keepOnlyFriends(["b", "k"]);
  await photos.sweep();
  assert.deepEqual(rig.namesIn("friends"), ["b.c.photo.jpg", "k.a.photo.jpg"]);
});

test("a friend's photo that arrives after the friendship has ended is not kept", async () => {
  const rig = await openPhotoRig();
  const [asked, reply] = [gate(), gate()];
  let download = () => (asked.open(), reply.passed);
  const photos = rig.start({ download: () => download() });
  const fetching = photos.fetch("a", "photo", "ben");
  await asked.passed;
  download = () => Promise.reject(new AppError("forbidden"));
  await photos.keepOnlyFriends([]);
  reply.open("jpeg");
  await assert.rejects(fetching, { code: "forbidden" });
  assert.equal(rig.disk.size, 0);
});

test("a download that ends after an erase writes nothing", async () => {
  const rig = await openPhotoRig();
  rig.disk.set("own/old.photo.jpg", "jpeg").set("friends/ben.old.photo.jpg", "jpeg");
  const reply = gate();
  const photos = rig.start({ download: () => reply.passed });
  const fetching = photos.fetch("a", "photo");
  await photos.erase();
  reply.open("jpeg");
  await assert.rejects(fetching, { code: "account_closed" });
  assert.equal(rig.disk.size, 0);
});
