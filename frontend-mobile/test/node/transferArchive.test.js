import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import { CONTENT_FIELDS, FIELD_DEFAULTS } from "@ramen-log/domain/records/fields";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import mapKeys from "lodash/mapKeys";
import omit from "lodash/omit";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";
import sharp from "sharp";

import { ApiError } from "@/api/client";
import { addBowl, changeBowl, deleteBowl } from "@/database/bowls";
import { findLastImport } from "@/database/imports";
import { KINDS } from "@/photos/photoFiles";
import { createZipWriter, openZip } from "@/transfer/zip";

import { signIn } from "../../../backend/test/support/signIn.js";
import { anyBowl } from "../../../e2e/support/randomBowls.js";
import { startDevice } from "./syncSupport/device.js";
import { jpegFor } from "./syncSupport/hardware.js";
import { setUpOwner, statesOn } from "./syncSupport/owner.js";
import { exportZip, fileOf, importFile, openDiary, previewFile, takePhoto } from "./transferRig.js";

const USUAL = { shopName: "凪", stars: 4, eatenAt: "2026-03-01T03:00:00.000Z", eatenOffset: 540 };

const log = async ({ journal }, content, id = randomUUID()) => {
  await journal.transaction((tx) => addBowl(tx, id, { ...USUAL, ...content }));
  return id;
};
const edit = ({ journal }, id, changes) => journal.transaction((tx) => changeBowl(tx, id, changes));

// All that an export must carry, with the bytes of each photo in place of its key.
const wholeDiary = async ({ bowls, photos }) => {
  const withPictures = async ({ photoKey, ...bowl }) => ({
    ...pick(bowl, "id", CONTENT_FIELDS, "createdAt", "updatedAt"),
    photoKey: null,
    stamps: { ...bowl.editedAt },
    pictures:
      photoKey && (await Promise.all(KINDS.map((kind) => photos.readPhoto(photoKey, kind)))),
  });
  return Promise.all(sortBy(await bowls(), "id").map(withPictures));
};

const countsOf = (result) => Object.values(pick(result, "added", "updated", "known", "photos"));
const textOf = (bytes, name) => Buffer.from(unzipSync(bytes)[name]).toString();

const cancelledAtFirstPhoto = () => {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: ({ done }) => done && controller.abort() };
};

const smallExport = async () => {
  const diary = await openDiary();
  await log(diary, { photoKey: await takePhoto(diary) });
  await log(diary, { shopName: "がんこ", photoKey: await takePhoto(diary) });
  return { diary, ...(await exportZip(diary)) };
};

test("any diary, exported and imported into an empty account, has equal bowls and photos", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyBowl, fc.option(fc.string({ unit: "grapheme" }))), { maxLength: 6 }),
      async (bowls) => {
        const [first, second] = [await openDiary(), await openDiary()];
        for (const [content, memo] of bowls) {
          const photoKey = content.photo ? await takePhoto(first) : null;
          const id = await log(first, { ...content, photoKey });
          if (memo) await edit(first, id, { memo });
        }
        const { file } = await exportZip(first);
        await importFile(second, file);
        assert.deepEqual(await wholeDiary(second), await wholeDiary(first));

        // Importing again changes nothing, in either direction.
        const unchanged = [0, 0, bowls.length, 0];
        assert.deepEqual(countsOf(await importFile(second, file)), unchanged);
        assert.deepEqual(
          countsOf(await importFile(first, (await exportZip(second)).file)),
          unchanged,
        );
        await Promise.all([first.journal.close(), second.journal.close()]);
      },
    ),
    { seed: 15, numRuns: 40 },
  ));

test("a second account on the same server takes every bowl and photo, and the first keeps its own", async (t) => {
  const { server, phone, tablet, shareBowl } = await setUpOwner(t);
  await shareBowl({ dish: "特製", photoKey: await phone.takePhoto() });
  // The tablet has only the thumbnail, and fetches the photo.
  const { file, counts } = await exportZip(tablet);
  assert.deepEqual(counts, { bowls: 1, photos: 1, small: 0, missing: 0 });

  const startBen = async () => startDevice(server.url, (await signIn(server.url, "Ben")).token);
  const [ben, bensOther] = [await startBen(), await startBen()];
  t.after(() => Promise.all([ben.discard(), bensOther.discard()]));
  await importFile(ben, file);
  for (const device of [ben, bensOther, tablet]) assert.equal(await device.syncNow(), null);
  assert.deepEqual(await statesOn(ben), ["synced"]);
  assert.deepEqual(await wholeDiary(bensOther), await wholeDiary(tablet));
  assert.deepEqual(countsOf(await importFile(bensOther, file)), [0, 0, 1, 0]);
});

test("an import merges: newer edits stay on either side, and a deleted bowl returns once", async () => {
  const { diary: first, file } = await smallExport();
  const second = await openDiary();
  await importFile(second, file);
  const [kept, deleted] = await first.bowls();
  const photoKey = await takePhoto(first);
  await edit(first, kept.id, { stars: 1, photoKey });
  await edit(second, kept.id, { memo: "newer" });
  await second.journal.transaction((tx) => deleteBowl(tx, deleted.id));

  const newer = (await exportZip(first)).file;
  assert.deepEqual(countsOf(await importFile(second, newer)), [1, 1, 0, 2]);
  for (const again of [newer, file])
    assert.deepEqual(countsOf(await importFile(second, again)), [0, 0, 2, 0]);
  assert.deepEqual(
    sortBy(await wholeDiary(second), "stars").map(({ stars, memo, pictures }) => [
      stars,
      memo,
      pictures[0],
    ]),
    [
      [1, "newer", jpegFor(photoKey, "photo")],
      [4, "", jpegFor(deleted.photoKey, "photo")],
    ],
  );
});

test("a bowl returns with its photo also when only the server knows of its deletion", async (t) => {
  const { phone, tablet, syncBoth, passTime } = await setUpOwner(t);
  const photoKey = await phone.takePhoto();
  const id = await phone.log({ photoKey });
  await phone.syncNow();
  const { file } = await exportZip(phone);
  passTime(1000);
  await phone.remove(id);
  await phone.syncNow();
  passTime(1000);

  await importFile(tablet, file);
  await syncBoth();
  await syncBoth();
  const photos = (await wholeDiary(phone)).map(({ pictures }) => pictures[0]);
  assert.deepEqual(photos, [jpegFor(photoKey, "photo")]);
});

test("bowls that a device had not yet pulled are not taken back with an import", async (t) => {
  const { phone, tablet, syncBoth } = await setUpOwner(t);
  await phone.log();
  await importFile(tablet, (await exportZip(phone)).file);
  await syncBoth();
  assert.deepEqual(
    [(await tablet.bowls()).length, await findLastImport(tablet.journal)],
    [1, null],
  );
  await importFile(tablet, (await smallExport()).file);
  assert.equal((await findLastImport(tablet.journal)).count, 2);
});

test("photos that cannot be fetched are counted, and a later whole export replaces their stand-ins", async () => {
  let [isOnline, calls] = [false, 0];
  const first = await openDiary(async (key, kind) => {
    calls += 1;
    if (!isOnline) throw new ApiError({ code: "offline" });
    if (calls === 1) throw new ApiError({ code: "rate_limited", status: 429, retryAfterMs: 1 });
    return jpegFor(key, kind);
  });
  for (let count = 0; count < 20; count++) await log(first, { photoKey: randomUUID() });
  await log(first, {
    shopName: "small",
    photoKey: await takePhoto(first, undefined, ["thumbnail"]),
  });
  await log(first, { photoKey: await takePhoto(first) });
  const offline = await exportZip(first);
  assert.deepEqual(offline.counts, { bowls: 22, photos: 1, small: 1, missing: 20 });
  assert.ok(calls < 20, "it stops asking a server that is away");
  assert.deepEqual(countsOf(await importFile(first, offline.file)), [0, 0, 22, 0]);

  const second = await openDiary();
  assert.equal((await previewFile(second, offline.file)).lackingPhotos, 21);
  assert.deepEqual(countsOf(await importFile(second, offline.file)), [22, 0, 0, 2]);
  const { pictures } = (await wholeDiary(second)).find(({ shopName }) => shopName === "small");
  assert.equal((await sharp(pictures[0]).metadata()).width, 1600);

  [isOnline, calls] = [true, 0];
  await importFile(second, (await exportZip(first)).file);
  await importFile(second, offline.file);
  assert.deepEqual(await wholeDiary(second), await wholeDiary(first));
});

test("a thumbnail that the server has enlarged does not count as the photo", async () => {
  const diary = await openDiary(async (key, kind) =>
    Object.assign(jpegFor(key, kind), { isEnlarged: kind === "photo" }),
  );
  await log(diary, { photoKey: randomUUID() });
  assert.deepEqual((await exportZip(diary)).counts, { bowls: 1, photos: 0, small: 1, missing: 0 });
});

test("an import gives whole photos back to a server that lost them, even if it is cancelled", async (t) => {
  const { phone, tablet, shareBowl, loseServer } = await setUpOwner(t);
  const keys = [await phone.takePhoto(), await phone.takePhoto()];
  for (const photoKey of keys) await shareBowl({ photoKey });
  const { file } = await exportZip(phone);
  const before = await tablet.bowls();

  // The first new server gets thumbnails from the tablet, and the second nothing.
  for (const task of [{}, cancelledAtFirstPhoto()]) {
    await loseServer();
    await tablet.syncNow();
    await importFile(tablet, file, {}, task).catch(({ code }) => assert.equal(code, "cancelled"));
    await tablet.syncNow();
    assert.deepEqual(countsOf(await importFile(tablet, file)), [0, 0, 2, 0]);
    assert.deepEqual(await tablet.bowls(), before);
    for (const key of keys) {
      await tablet.photos.files.remove(key);
      assert.deepEqual(await tablet.readPhoto(key), jpegFor(key, "photo"));
    }
  }
});

test("users' text stays text in the file names, the CSV and the page", async () => {
  const diary = await openDiary();
  const hostile = { shopName: '../"><b>', dish: "a;=1", memo: "=1+1\n<script>alert(1)</script>" };
  await log(diary, {
    ...hostile,
    soupTags: ["@a", "b"],
    lat: -33.5,
    lng: 151,
    photoKey: await takePhoto(diary),
  });
  for (const shopName of ["AFURI 恵比寿", "Afuri:恵比寿?"])
    await log(diary, { shopName, photoKey: await takePhoto(diary) });
  const { bytes } = await exportZip(diary);

  assert.deepEqual(
    Object.keys(unzipSync(bytes)).filter((name) => !name.startsWith("thumbnails/")),
    [
      "photos/2026-03-01 b.jpg",
      "photos/2026-03-01 AFURI 恵比寿.jpg",
      "photos/2026-03-01 Afuri 恵比寿_2.jpg",
      "bowls.json",
      "bowls.csv",
      "index.html",
    ],
  );
  const csv = textOf(bytes, "bowls.csv");
  assert.match(csv, /^\ufeffeatenAt,shopName,dish,stars,soupType,soupTags,memo,/);
  const row = `2026-03-01 12:00,"../""><b>","a;=1",4,,"'@a, b","'=1+1\n<script>alert(1)</script>",,540,-33.5,151,`;
  assert.equal(csv.split("\r\n")[1].slice(0, row.length), row);
  const page = textOf(bytes, "index.html");
  assert.doesNotMatch(page, /<script|<b>|https?:/);
  assert.match(page, /&lt;script&gt;alert\(1\)&lt;\/script&gt;/);

  // The CSV is itself a diary to import.
  assert.equal((await previewFile(diary, fileOf(csv))).known, 3);
  const fieldsOf = (bowl) => omit(pick(bowl, CONTENT_FIELDS), "photoKey");
  const { bowls } = await previewFile(await openDiary(), fileOf(csv));
  assert.deepEqual(bowls.map(fieldsOf), (await diary.bowls()).reverse().map(fieldsOf));
});

test("Cancel stops an export, and leaves nothing of an import", async () => {
  const { diary, file } = await smallExport();
  await assert.rejects(exportZip(diary, cancelledAtFirstPhoto()), { code: "cancelled" });
  const empty = await openDiary();
  await assert.rejects(importFile(empty, file, {}, cancelledAtFirstPhoto()), { code: "cancelled" });
  assert.deepEqual([await empty.bowls(), await empty.photos.files.keys()], [[], []]);
});

test("a kill at any statement leaves all bowls or none, and the next start removes stray photos", async (t) => {
  const { phone } = await setUpOwner(t);
  const { diary, file } = await smallExport();
  for (let kills = 0; (await phone.bowls()).length === 0; kills++) {
    assert.deepEqual(await phone.photos.files.keys(), []);
    let left = kills;
    phone.beforeStatement = () => (phone.isDead ||= left-- === 0);
    await importFile(phone, file).catch((error) => assert.equal(error.message, "killed"));
    phone.beforeStatement = null;
    await phone.restart();
    await phone.photos.sweep();
  }
  assert.deepEqual(await wholeDiary(phone), await wholeDiary(diary));
});

test("a bad zip is refused with its cause, and changes nothing", async () => {
  const { bytes } = await smallExport();
  const files = unzipSync(bytes);
  const lastPhoto = "photos/2026-03-01 がんこ.jpg";
  const withFiles = (changes) => Buffer.from(zipSync({ ...files, ...changes }));
  const withList = (changes) =>
    withFiles({
      "bowls.json": strToU8(
        JSON.stringify({ ...JSON.parse(strFromU8(files["bowls.json"])), ...changes }),
      ),
    });
  // The size stands 22 bytes before the name in the zip's directory.
  const claiming = (size, ...names) => {
    const zip = withFiles({});
    for (const name of names) zip.writeUInt32LE(size, zip.lastIndexOf(name) - 22);
    return zip;
  };
  const flipped = Buffer.from(bytes);
  flipped[bytes.indexOf(lastPhoto) + 1000] ^= 1;

  const refusals = [
    ["zip_damaged", bytes.subarray(0, -1)],
    ["zip_damaged", bytes.subarray(0, bytes.length / 2)],
    ["zip_damaged", bytes.subarray(0, 10)],
    ["zip_entry_damaged", flipped],
    ["zip_entry_damaged", claiming(10, "bowls.json")],
    ["zip_entry_damaged", withFiles({ "bowls.json": strToU8("{") })],
    ["zip_entry_too_big", claiming(101 * 2 ** 20, "bowls.json")],
    ["zip_too_big", claiming(70 * 2 ** 20, "bowls.json", "bowls.csv", "index.html")],
    ...["../a", "photos/../../a", "..\\a", "/a", "C:a"].map((name) => [
      "zip_unsafe_name",
      withFiles({ [name]: strToU8("a") }),
    ]),
    ["zip_bad_photo", withFiles({ [lastPhoto]: jpegFor("a", "thumbnail") })],
    ["zip_bad_photo", withFiles({ [lastPhoto]: files[lastPhoto].subarray(0, -100) })],
    ["newer_export", withList({ version: 2 })],
    ["newer_export", withList({ fields: ["price"] })],
    ["other_file", zipSync({ "notes.txt": strToU8("a") })],
  ];
  const diary = await openDiary();
  for (const [code, zip] of refusals) {
    await assert.rejects(importFile(diary, fileOf(zip, "export.zip")), { code });
    assert.deepEqual([await diary.bowls(), await diary.photos.files.keys()], [[], []]);
  }
});

test("an export that was unpacked, edited and zipped again on a Mac still goes in", async () => {
  const { diary, bytes } = await smallExport();
  const list = JSON.parse(textOf(bytes, "bowls.json"));
  list.bowls.push(null, list.bowls[0], { ...list.bowls[0], id: randomUUID(), stars: 6 });
  const files = { ...unzipSync(bytes), "bowls.json": strToU8(JSON.stringify(list)) };
  const zip = zipSync(mapKeys(files, (_, name) => `日記/${name}`.normalize("NFD")));
  const second = await openDiary();
  const { skipped } = await importFile(second, fileOf(zip));
  assert.deepEqual(
    skipped.map(({ number, value }) => `${number} ${value}`),
    ["3 id", "4 id", "5 stars"],
  );
  assert.deepEqual(await wholeDiary(second), await wholeDiary(diary));
});

test("a zip with more files than the plain format can count is read back", async () => {
  const pieces = [];
  const writer = createZipWriter((bytes) => pieces.push(bytes));
  // These bytes would end a file early for a reader that only streams.
  const content = strToU8("PK\x07\x08PK\x03\x04");
  for (let name = 0; name <= 2 ** 16; name++) writer.add(String(name), [content]);
  writer.end();
  const zip = await openZip(fileOf(Buffer.concat(pieces)));
  assert.deepEqual([zip.size, await zip.get("65536").read()], [65_537, content]);
});

test("the export that 1.1 wrote is imported whole", async () => {
  const bytes = await readFile(new URL("../fixtures/1.1/export.zip", import.meta.url));
  const diary = await openDiary();
  await importFile(diary, fileOf(bytes, "export.zip"));
  const [{ stamps, ...first }, second] = await wholeDiary(diary);
  const files = unzipSync(new Uint8Array(bytes));
  const id = "11111111-0000-4000-8000-000000000000";
  assert.deepEqual(first, {
    ...FIELD_DEFAULTS,
    ...{ id, shopName: "麺屋 月影", shopReading: "めんや つきかげ", dish: "特製醤油", stars: 5 },
    ...{ soupType: "shoyu", soupTags: ["煮干し", "👨‍👩‍👧"], memo: '=SUM(1)\n"Joe’s" <b>' },
    ...{ isFavorite: true, atHome: false, eatenAt: "2026-03-31T15:30:00.000Z", eatenOffset: 540 },
    ...{ placeId: "listing", placeIsApproximate: true, lat: 35.6812, lng: 139.7671 },
    ...{ createdAt: "2026-04-01T00:00:00.000Z", updatedAt: "2026-04-03T00:00:00.000Z" },
    ...{
      filter: "warm",
      pictures: KINDS.map((kind) => files[`${kind}s/2026-04-01 麺屋 月影.jpg`]),
    },
  });
  assert.deepEqual([stamps.stars, stamps.memo], [first.createdAt, first.updatedAt]);
  assert.deepEqual(second, {
    ...FIELD_DEFAULTS,
    ...{ id: "22222222-0000-4000-8000-000000000000", shopName: "Home", stars: 2, atHome: true },
    ...{ eatenAt: "2026-04-02T03:00:00.000Z", stamps: {}, pictures: null },
    ...{ createdAt: "2026-04-02T04:00:00.000Z", updatedAt: "2026-04-02T04:00:00.000Z" },
  });
});
