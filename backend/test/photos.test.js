import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { rm, utimes } from "node:fs/promises";
import { it } from "node:test";
import { PHOTO_SIZES } from "@ramen-log/domain/records/photoSizes";
import { editRecord } from "@ramen-log/domain/records/versions";
import sharp from "sharp";
import { DAY_MS } from "../src/config/limits.js";
import { writePhotoFiles } from "../src/repositories/photoFileRepository.js";
import { claimPhotoKey, deletePhotos, findPhoto } from "../src/repositories/photoRepository.js";
import { sweep } from "../src/services/sweepService.js";
import { timestampIn } from "../src/utils/time.js";
import { join, photoForm } from "./support/apiUser.js";
import { describeOnEachDatabase } from "./support/eachDatabase.js";
import { filesOfPhoto } from "./support/folders.js";
import { minute, plainPicture, samplePictures, sampleRecord } from "./support/samples.js";

const [red, blue] = [await samplePictures("red"), await samplePictures("blue")];

describeOnEachDatabase("photos", (server) => {
  const countFiles = async (key) => (await filesOfPhoto(server, key)).length;

  const makeOlder = async (key, days) => {
    const uploadedAt = timestampIn(-days * DAY_MS);
    const { db } = server.context;
    await db.updateTable("photos").set({ uploadedAt }).where("key", "=", key).execute();
    for (const file of await filesOfPhoto(server, key)) {
      await utimes(file, new Date(uploadedAt), new Date(uploadedAt));
    }
  };

  it("gives back the bytes of both sizes, and keeps one copy of a repeated upload", async () => {
    const user = await join(server.url);
    const key = randomUUID();
    await Promise.all([user.upload(red, key), user.upload(red, key), user.upload(red, key)]);
    assert.deepEqual((await user.call("GET", `/photos/${key}`)).bytes, red.photo);
    const small = await user.call("GET", `/photos/${key}?size=thumbnail`);
    assert.deepEqual(small.bytes, red.thumbnail);
    assert.equal(await countFiles(key), 2);
  });

  it("keeps a repeated upload whose first files were lost", async () => {
    const user = await join(server.url);
    const key = await user.upload(red);
    for (const file of await filesOfPhoto(server, key)) await rm(file);
    await user.upload(red, key);
    assert.deepEqual((await user.call("GET", `/photos/${key}`)).bytes, red.photo);
  });

  it("enlarges a lone thumbnail, until the photo itself comes", async () => {
    const user = await join(server.url);
    const key = randomUUID();
    const sendThumbnail = () =>
      user.succeed(
        "PUT",
        `/photos/${key}?size=thumbnail`,
        photoForm({ thumbnail: blue.thumbnail }),
      );
    const download = async () => {
      const headers = { Authorization: `Bearer ${user.token}` };
      const response = await fetch(`${server.url}/photos/${key}`, { headers });
      return [response.headers.get("Photo-Enlarged"), Buffer.from(await response.arrayBuffer())];
    };

    await sendThumbnail();
    const [mark, enlarged] = await download();
    const { width, height } = await sharp(enlarged).metadata();
    assert.deepEqual([mark, width, height], ["true", 1600, 1200]);

    await user.upload(red, key);
    await sendThumbnail();
    assert.deepEqual(await download(), [null, red.photo]);
    assert.equal(await countFiles(key), 2);
  });

  it("refuses whatever is not a whole JPEG of the right size", async () => {
    const user = await join(server.url);
    const png = await plainPicture(PHOTO_SIZES.photo).png().toBuffer();
    const key = randomUUID();
    for (const [pictures, expected] of [
      [{ photo: red.photo }, "400 thumbnail required"],
      [{ ...red, photo: png }, "400 photo not_jpeg"],
      [{ ...red, photo: red.photo.subarray(0, -500) }, "400 photo not_jpeg"],
      [{ ...red, photo: red.photo.subarray(0, 20) }, "400 photo not_jpeg"],
      [{ ...red, photo: red.thumbnail }, "400 photo wrong_size"],
      [{ ...red, thumbnail: red.photo }, "400 thumbnail wrong_size"],
      [{ ...red, photo: Buffer.alloc(6_000_000) }, "413 photo too_large"],
      [{ ...red, extra: red.photo }, "400 undefined malformed"],
    ]) {
      const { status, field, code } = await user.call("PUT", `/photos/${key}`, photoForm(pictures));
      assert.equal(`${status} ${field} ${code}`, expected);
    }
    assert.equal((await user.call("PUT", "/photos/..%2Fx", photoForm(red))).field, "key");
    assert.equal((await user.call("GET", `/photos/${key}`)).status, 404);
    assert.equal(await countFiles(key), 0);
  });

  it("never changes a key's picture, or lets another user name the key", async () => {
    const [owner, other] = [await join(server.url), await join(server.url)];
    const photoKey = await owner.upload(red);
    const path = `/photos/${photoKey}`;
    assert.equal((await owner.call("PUT", path, photoForm(blue))).code, "photo_exists");
    assert.equal((await other.call("PUT", path, photoForm(red))).status, 403);
    assert.equal((await other.push(sampleRecord({ photoKey }))).rejected[0].code, "photo_missing");
    await other.push(sampleRecord({ photoKey, deletedAt: minute(1) }));
    assert.equal((await other.call("GET", path)).status, 403);
    assert.deepEqual((await owner.call("GET", path)).bytes, red.photo);
    assert.equal(await countFiles(photoKey), 2);
  });

  it("gives a key to one bowl only", async () => {
    const user = await join(server.url);
    const photoKey = await user.upload(red);
    const sameBatch = await user.push(sampleRecord({ photoKey }), sampleRecord({ photoKey }));
    const later = await user.push(sampleRecord({ photoKey }));
    assert.deepEqual(
      [...sameBatch.rejected, ...later.rejected].map(({ code }) => code),
      ["photo_in_use", "photo_in_use"],
    );
    await user.push(sampleRecord({ photoKey, deletedAt: minute(1) }));
    assert.equal(await countFiles(photoKey), 2);
  });

  it("removes a photo once it is replaced or its record is deleted", async () => {
    const user = await join(server.url);
    const [first, second] = [await user.upload(red), await user.upload(blue)];
    const record = sampleRecord({ photoKey: first });
    await user.push(record);
    await user.push({ ...record, photoKey: second, updatedAt: minute(1) });
    assert.deepEqual([await countFiles(first), await countFiles(second)], [0, 2]);
    await user.succeed("DELETE", `/records/${record.id}`);
    assert.equal(await countFiles(second), 0);
    assert.equal((await user.call("GET", `/photos/${second}`)).status, 404);
  });

  it("takes the other edits of a record whose photo loses the merge", async () => {
    const user = await join(server.url);
    const [old, winner, loser] = await Promise.all([red, blue, red].map((p) => user.upload(p)));
    const [base] = (await user.push(sampleRecord({ photoKey: old }))).records;
    const pushEdit = (fields, at) =>
      user.push(editRecord(base, { ...base, ...fields }, minute(at)));
    await pushEdit({ photoKey: winner }, 5);
    await pushEdit({ memo: "names the old photo" }, 6);
    await pushEdit({ photoKey: loser, stars: 1 }, 4);

    const [{ photoKey, memo, stars }] = await user.pullAll();
    assert.deepEqual([photoKey, memo, stars], [winner, "names the old photo", 1]);
    assert.deepEqual(await Promise.all([old, winner, loser].map(countFiles)), [0, 2, 0]);
  });

  it("has the photo for a record that follows a month later", async () => {
    const user = await join(server.url);
    const photoKey = await user.upload(red);
    await makeOlder(photoKey, 31);
    await sweep(server.context);
    assert.deepEqual((await user.push(sampleRecord({ photoKey }))).rejected, []);
    await makeOlder(photoKey, 1000);
    await sweep(server.context);
    assert.deepEqual((await user.call("GET", `/photos/${photoKey}`)).bytes, red.photo);
  });

  it("sweeps a photo whose record never came, and asks for it again if it does", async () => {
    const user = await join(server.url);
    const record = sampleRecord({ photoKey: await user.upload(red) });
    await makeOlder(record.photoKey, 91);
    await sweep(server.context);
    assert.equal(await countFiles(record.photoKey), 0);
    assert.equal((await user.push(record)).rejected[0].code, "photo_missing");
    await user.upload(red, record.photoKey);
    assert.deepEqual((await user.push(record)).rejected, []);
  });

  it("sweeps what a crash left, but not an upload in progress", async () => {
    const [crashed, inProgress] = [randomUUID(), randomUUID()];
    for (const key of [crashed, inProgress]) {
      await writePhotoFiles(server.context.photoFolder, { key, fileId: "ab" }, red);
    }
    await makeOlder(crashed, 2);
    await sweep(server.context);
    assert.deepEqual([await countFiles(crashed), await countFiles(inProgress)], [0, 2]);
  });

  it("leaves an upload that ends during a sweep with its owner, to go with the account", async (t) => {
    const { db, photoFolder } = server.context;
    const user = await join(server.url);
    const key = await user.upload(red);
    const row = await findPhoto(db, key);
    await deletePhotos(db, [key]);
    const endUploadFirst = () => ({
      execute: (write) => claimPhotoKey(db, row).then(() => db.transaction().execute(write)),
    });
    const { mock } = t.mock.method(db, "transaction", endUploadFirst, { times: 1 });
    await sweep({ db, photoFolder });
    assert.equal(mock.callCount(), 1);
    await user.succeed("DELETE", "/account");
    assert.equal(await countFiles(key), 0);
  });

  it("never leaves a stored record without its photo when sweeps race it", async () => {
    const user = await join(server.url);
    for (let round = 0; round < 8; round += 1) {
      const record = sampleRecord({ photoKey: await user.upload(red) });
      await makeOlder(record.photoKey, 91);
      const arrive = async () => {
        if ((await user.push(record)).rejected.length === 0) return;
        await user.upload(red, record.photoKey);
        assert.deepEqual((await user.push(record)).rejected, []);
      };
      await Promise.all([arrive(), sweep(server.context), sweep(server.context)]);
      assert.deepEqual((await user.call("GET", `/photos/${record.photoKey}`)).bytes, red.photo);
    }
  });
});
