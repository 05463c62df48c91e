import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { CONTENT_FIELDS, tidyContent } from "@ramen-log/domain/records/fields";
import { createRecord, editRecord } from "@ramen-log/domain/records/versions";
import { join } from "./support/apiUser.js";
import { describeOnEachDatabase } from "./support/eachDatabase.js";
import { minute, sampleRecord } from "./support/samples.js";

const edit = (record, fields, time) => editRecord(record, { ...record, ...fields }, time);
const stampEveryField = (stamp) => Object.fromEntries(CONTENT_FIELDS.map((name) => [name, stamp]));
const manyRecords = (count) => Array.from({ length: count }, () => sampleRecord());

describeOnEachDatabase("records", (server) => {
  const pushOne = async (user, record) => (await user.push(record)).records[0];

  it("fills in defaults, stores times in UTC and ignores unknown fields", async () => {
    const user = await join(server.url);
    const id = randomUUID();
    const updatedAt = "2024-01-01T00:05:00.000Z";
    const { records } = await user.push({
      id,
      shopName: " <b>月 & 星</b> ",
      stars: 5,
      eatenAt: "2024-01-01T09:00+09:00",
      updatedAt: "2023-12-31T16:05:00-08:00",
      ownerId: randomUUID(),
      syncState: "pending",
    });
    assert.deepEqual(records, [
      {
        ...{ id, ownerId: user.id, shopName: "<b>月 & 星</b>", stars: 5, eatenAt: minute(0) },
        ...{ soupType: "other", soupTags: [], memo: "", isFavorite: false, eatenOffset: null },
        ...{ lat: null, lng: null, placeId: null, photoKey: null, filter: "none" },
        ...{ dish: "", shopReading: "", atHome: false, placeIsApproximate: false },
        ...{ createdAt: updatedAt, updatedAt, deletedAt: null },
        editedAt: stampEveryField(updatedAt),
      },
    ]);
    assert.deepEqual(await user.pullAll(), records);
  });

  it("counts characters as people see them", async () => {
    const user = await join(server.url);
    const [memo, tag] = [`${"あ".repeat(999)}🍜`, "abcdefghijklmn👨‍👩‍👧"];
    const { records, rejected } = await user.push(
      sampleRecord({ memo, soupTags: [tag] }),
      sampleRecord({ memo: `${memo}x` }),
      sampleRecord({ soupTags: [`${tag}x`] }),
    );
    assert.deepEqual([records[0].memo, records[0].soupTags], [memo, [tag]]);
    assert.deepEqual(
      rejected.map(({ field, code }) => `${field} ${code}`),
      ["memo too_long", "soupTags too_long"],
    );
  });

  it("names each bad record and stores the rest of the batch", async () => {
    const user = await join(server.url);
    const good = sampleRecord();
    const faults = [
      [{ id: "7" }, "id", "invalid"],
      [{ id: good.id }, "id", "duplicate"],
      [{ shopName: " " }, "shopName", "required"],
      [{ stars: 6 }, "stars", "out_of_range"],
      [{ memo: "a\0b" }, "memo", "invalid"],
      [{ memo: "\ud83c" }, "memo", "invalid"],
      [{ lat: 35 }, "lng", "required"],
      [{ eatenAt: "9999-01-01T00:00:00Z" }, "eatenAt", "out_of_range"],
      [{ eatenAt: "1900-01-01T00:00:00+09:00" }, "eatenAt", "out_of_range"],
      [{ updatedAt: undefined }, "updatedAt", "required"],
      [{ deletedAt: "yesterday" }, "deletedAt", "invalid"],
      [{ editedAt: [] }, "editedAt", "invalid"],
      [{ editedAt: { memo: 5 } }, "editedAt", "invalid"],
      [{ basedOn: "memo" }, "basedOn", "invalid"],
      [{ basedOn: { memo: 5 } }, "basedOn", "invalid"],
      [{ photoKey: "../secret" }, "photoKey", "invalid"],
      [{ photoKey: randomUUID() }, "photoKey", "photo_missing"],
    ];
    const bad = faults.map(([fields]) => sampleRecord(fields));
    const { rejected } = await user.push(good, null, ...bad);
    assert.deepEqual(rejected, [
      { id: null, field: "id", code: "required" },
      ...faults.map(([, field, code], index) => ({ id: bad[index].id, field, code })),
    ]);
    const stored = await user.pullAll();
    assert.deepEqual([stored.length, stored[0].id], [1, good.id]);
  });

  it("changes nothing when a write is repeated after a lost reply", async () => {
    const user = await join(server.url);
    const record = sampleRecord();
    const first = await user.push(record);
    const { cursor } = await user.pull();
    const second = await user.push(record);
    assert.deepEqual(second.records, first.records);
    assert.deepEqual(second.cursors, { before: cursor, after: cursor });
    const page = await user.pull(cursor);
    assert.deepEqual([page.records, page.cursor, page.more], [[], cursor, false]);
  });

  it("gives the cursors just before and just after a write", async () => {
    const user = await join(server.url);
    const before = (await user.pull()).cursor;
    const { cursors } = await user.push(sampleRecord(), sampleRecord({ stars: 0 }));
    const after = (await user.pull()).cursor;
    assert.deepEqual(cursors, { before, after });
    assert.deepEqual((await user.push()).cursors, { before: after, after });
  });

  it("keeps edits to different fields, in whichever order they come", async () => {
    const user = await join(server.url);
    const base = await pushOne(user, sampleRecord());
    await user.push(edit(base, { memo: "newer" }, minute(9)));
    await user.push(edit(base, { isFavorite: true, memo: "older" }, minute(5)));
    const [stored] = await user.pullAll();
    assert.deepEqual([stored.memo, stored.isFavorite], ["newer", true]);
  });

  it("lets the later updatedAt win when there is no editedAt", async () => {
    const user = await join(server.url);
    const record = sampleRecord({ stars: 2, updatedAt: minute(5) });
    await user.push(record);
    assert.equal((await pushOne(user, { ...record, stars: 5, updatedAt: minute(4) })).stars, 2);
    assert.equal((await pushOne(user, { ...record, stars: 1, updatedAt: minute(6) })).stars, 1);
  });

  it("takes fields that editedAt leaves out as unchanged since creation", async () => {
    const user = await join(server.url);
    const record = sampleRecord();
    await user.push({ ...record, stars: 1, updatedAt: minute(1) });
    const editedAt = { memo: minute(2) };
    const stored = await pushOne(user, { ...record, memo: "new", updatedAt: minute(2), editedAt });
    assert.deepEqual([stored.stars, stored.memo], [1, "new"]);
    assert.deepEqual(Object.keys(stored.editedAt), CONTENT_FIELDS);
  });

  it("never changes a field that a write leaves out, whatever its stamps say", async () => {
    const user = await join(server.url);
    const record = sampleRecord({ lat: 35, lng: 139 });
    const first = await pushOne(user, { ...record, dish: "特製", placeIsApproximate: true });
    const moved = { ...record, lat: 36, updatedAt: minute(1) };
    await user.push(moved);
    await user.push({ ...moved, editedAt: stampEveryField(minute(2)) });
    const stored = await pushOne(user, { id: record.id, stars: 1, updatedAt: minute(3) });
    assert.deepEqual(tidyContent(stored), { ...tidyContent(first), lat: 36, stars: 1 });
    assert.equal(stored.editedAt.dish, minute(0));

    assert.equal((await pushOne(user, { ...record, dish: "", updatedAt: minute(4) })).dish, "");
    assert.deepEqual((await user.pull()).fields, CONTENT_FIELDS);
  });

  it("refuses an edit to a value that has changed since, and says what is stored", async () => {
    const user = await join(server.url);
    const base = await pushOne(user, sampleRecord());
    const editFrom = (stamp, memo, time) => ({
      ...edit(base, { memo }, time),
      basedOn: { memo: stamp },
    });
    const first = editFrom("2024-01-01T09:00+09:00", "first", minute(1));
    const { ownerId, ...stored } = await pushOne(user, first);
    assert.deepEqual((await user.push(first)).rejected, []);

    const { rejected } = await user.push(editFrom(minute(0), "second", minute(2)));
    assert.deepEqual(rejected, [{ id: base.id, field: "memo", code: "conflict", stored }]);
    assert.equal((await pushOne(user, editFrom(minute(1), "second", minute(2)))).memo, "second");
  });

  it("ignores a deletion from before the last edit, unless it is final", async () => {
    const user = await join(server.url);
    const [a, b] = (
      await user.push(...manyRecords(2).map((each) => ({ ...each, updatedAt: minute(5) })))
    ).records;
    assert.deepEqual(await pushOne(user, { id: a.id, deletedAt: minute(4) }), a);
    await user.push(
      { id: a.id, deletedAt: minute(5) },
      { id: b.id, deletedAt: minute(4), isFinal: true },
    );
    await user.push({ id: a.id, deletedAt: minute(9), isFinal: true });
    const times = (await user.pullAll()).map(({ deletedAt }) => deletedAt);
    assert.deepEqual(times, [minute(5), minute(4)]);
  });

  it("brings a fast clock's stamps back, so that later edits still win", async () => {
    const user = await join(server.url);
    const base = await pushOne(user, sampleRecord());
    const fast = await pushOne(user, edit(base, { stars: 1 }, "2190-01-01T00:00:00.000Z"));
    assert.ok(Date.parse(fast.editedAt.stars) <= Date.now());

    const both = await pushOne(user, edit(base, { memo: "second phone" }, minute(1)));
    assert.deepEqual([both.stars, both.memo], [1, "second phone"]);
    const later = await pushOne(user, edit(both, { stars: 3 }, new Date().toISOString()));
    assert.equal(later.stars, 3);
  });

  it("keeps only a marker of a deleted record, whatever is sent later", async () => {
    const user = await join(server.url);
    const [seen, unseen, sentDeleted] = manyRecords(3);
    await user.push(seen);
    await user.succeed("DELETE", `/records/${seen.id}`);
    await user.succeed("DELETE", `/records/${seen.id}`);
    await user.succeed("DELETE", `/records/${unseen.id}`);
    await user.push({ ...sentDeleted, deletedAt: minute(1) });

    const updatedAt = new Date().toISOString();
    await user.push(...[seen, unseen, sentDeleted].map((record) => ({ ...record, updatedAt })));
    const markers = await user.pullAll();
    assert.equal(markers.length, 3);
    for (const marker of markers) {
      assert.deepEqual(Object.keys(marker), ["id", "updatedAt", "deletedAt"]);
    }
  });

  it("takes a record without its photo when asked to, but never one that another record names", async () => {
    const [owner, other] = [await join(server.url), await join(server.url)];
    const lacking = { photoKey: randomUUID(), photoMayBeMissing: true };
    const stored = await pushOne(owner, sampleRecord(lacking));
    const edited = await pushOne(owner, { id: stored.id, memo: "塩", updatedAt: minute(1) });
    assert.deepEqual([edited.memo, edited.photoKey], ["塩", lacking.photoKey]);
    for (const user of [owner, other]) {
      assert.equal((await user.push(sampleRecord(lacking))).rejected[0].code, "photo_in_use");
    }
  });

  it("keeps two users' records apart when they share an id", async () => {
    const [owner, other] = [await join(server.url), await join(server.url)];
    const original = await pushOne(owner, sampleRecord());
    const copy = await pushOne(other, sampleRecord({ id: original.id, memo: "", stars: 1 }));
    assert.deepEqual([copy.memo, copy.ownerId], ["", other.id]);
    await other.succeed("DELETE", `/records/${original.id}`);
    assert.deepEqual(await owner.pullAll(), [original]);
  });

  it("pages through changes and says how many remain", async () => {
    const user = await join(server.url);
    const records = manyRecords(1200);
    for (let at = 0; at < records.length; at += 800)
      await user.push(...records.slice(at, at + 800));

    const first = await user.pull();
    assert.deepEqual([first.records.length, first.more, first.remaining], [1000, true, 200]);
    await user.push({ ...records[0], stars: 1, updatedAt: minute(1) });
    const second = await user.pull(first.cursor);
    assert.deepEqual([second.more, second.remaining, second.reset], [false, 0, false]);
    assert.deepEqual(
      second.records.map(({ id }) => id),
      [...records.slice(1000), records[0]].map(({ id }) => id),
    );

    const pageOf = (limit) => user.call("GET", `/records?limit=${limit}`);
    assert.equal((await pageOf(1)).data.remaining, 1199);
    assert.equal((await pageOf(2500)).data.records.length, 1200);
    for (const limit of [0, 2501]) assert.equal((await pageOf(limit)).code, "out_of_range");
  });

  it("takes a full batch of records with every field, stamp and tag", async () => {
    const user = await join(server.url);
    const records = manyRecords(800).map((record) => ({
      ...createRecord(record.id, tidyContent({ ...record, soupTags: [..."12345678"] }), minute(0)),
      editedAt: stampEveryField(minute(0)),
      basedOn: { memo: minute(0), soupTags: minute(0), photoKey: minute(0) },
    }));
    assert.equal((await user.push(...records)).records.length, 800);
  });

  it("ends a page of the longest memos early", async () => {
    const user = await join(server.url);
    const memo = "👨‍👩‍👧‍👦".repeat(1000);
    for (const count of [200, 100])
      await user.push(...manyRecords(count).map((each) => ({ ...each, memo })));
    const { records, remaining } = await user.pull();
    assert.deepEqual([remaining > 0, records.length + remaining], [true, 300]);
    assert.equal((await user.pullAll()).length, 300);
  });

  it("in brief, repeats only what the sender does not have, and no implied stamps", async () => {
    const user = await join(server.url);
    const whole = () => ({
      ...createRecord(randomUUID(), tidyContent(sampleRecord()), minute(0)),
      editedAt: stampEveryField(minute(0)),
    });
    const [fresh, untidy, stale] = [whole(), { ...whole(), memo: " 塩 " }, whole()];
    const newer = edit(stale, { stars: 1 }, minute(9));
    await user.push(newer);
    const withoutStamps = ({ editedAt, ...record }) => record;
    const tidied = withoutStamps({ ...untidy, memo: "塩" });

    const sent = [fresh, untidy, stale, sampleRecord({ stars: 9 })];
    const receipt = await user.succeed("PUT", "/records", { records: sent, brief: true });
    assert.deepEqual([receipt.storedAsSent, receipt.records], [[fresh.id], [tidied, newer]]);
    assert.equal(receipt.rejected[0].field, "stars");

    const page = await user.succeed("GET", "/records?brief=true");
    assert.deepEqual(page.records, [newer, withoutStamps(fresh), tidied]);
    assert.deepEqual((await user.pullAll())[1], { ...fresh, ownerId: user.id });
  });

  it("starts again from a cursor that this database cannot have given", async () => {
    const user = await join(server.url);
    await user.push(sampleRecord());
    const { cursor } = await user.pull();
    for (const foreign of [`${cursor}00`, `${randomUUID()}.1`]) {
      const page = await user.pull(foreign);
      assert.deepEqual([page.reset, page.records.length, page.cursor], [true, 1, cursor]);
    }
    assert.equal((await user.call("GET", "/records?since=soon")).field, "since");
  });
});
