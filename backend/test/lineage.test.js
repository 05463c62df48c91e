import assert from "node:assert/strict";
import { it } from "node:test";
import { readRecord } from "@ramen-log/domain/records/incoming";
import { mergeBatch } from "../src/services/batchMerge.js";
import { befriend, join } from "./support/apiUser.js";
import { describeOnEachDatabase } from "./support/eachDatabase.js";
import { minute, sampleRecord } from "./support/samples.js";

const tagsAt = (time) => ({ soupTags: [`tag ${time}`], updatedAt: minute(time) });

const editOf = ({ id }, from, to) => ({
  id,
  ...tagsAt(to),
  basedOn: {},
  replaced: { soupTags: [{ stamp: minute(from), value: tagsAt(from).soupTags }] },
});

describeOnEachDatabase("what an edit replaced", (server) => {
  const startWithEdit = async () => {
    const [user, bowl] = [await join(server.url), sampleRecord(tagsAt(0))];
    await user.push(bowl);
    const [edited] = (await user.push(editOf(bowl, 0, 1))).records;
    return { user, edited };
  };

  it("shows a second edit of one version to be a conflict", async () => {
    const { user, edited } = await startWithEdit();
    const [{ field, code }] = (await user.push(editOf(edited, 0, 2))).rejected;
    assert.deepEqual([field, code], ["soupTags", "conflict"]);
  });

  it("does not hinder a client that sends back all that it pulled", async () => {
    const { user, edited } = await startWithEdit();
    const { records } = await user.push({ ...edited, ...tagsAt(2), editedAt: null });
    assert.deepEqual([records[0].soupTags, records[0].replaced], [["tag 2"], undefined]);
  });

  it("keeps the latest versions, in a list that can be sent again", async () => {
    const { user, edited } = await startWithEdit();
    for (let time = 2; time <= 40; time += 1) await user.push(editOf(edited, time - 1, time));
    const [stored] = await user.pullAll();
    const stamps = stored.replaced.soupTags.map(({ stamp }) => stamp);
    assert.deepEqual([stamps[0], stamps.at(-1)], [minute(14), minute(39)]);
    assert.deepEqual((await user.push({ ...stored, basedOn: {} })).rejected, []);
  });

  it("is refused in any other shape", async () => {
    const { user, edited } = await startWithEdit();
    const stamp = minute(0);
    const lines = [
      "text",
      [null],
      [{ stamp: "soon" }],
      [{ stamp, value: 1 }],
      Array(99).fill({ stamp }),
    ];
    for (const replaced of [[], { soupTags: [{ stamp }] }, ...lines.map((memo) => ({ memo }))]) {
      const { rejected } = await user.push({ ...editOf(edited, 1, 2), replaced });
      assert.deepEqual(rejected, [{ id: edited.id, field: "replaced", code: "invalid" }]);
    }
  });

  it("never reaches a friend, and goes with its bowl", async () => {
    const { user, edited } = await startWithEdit();
    const friend = await join(server.url);
    await befriend(user, friend);
    const shared = JSON.stringify(await friend.succeed("GET", `/friends/${user.id}/records`));
    assert.deepEqual([shared.includes("tag 1"), shared.includes("tag 0")], [true, false]);
    await user.succeed("DELETE", `/records/${edited.id}`);
    assert.doesNotMatch(JSON.stringify(await user.pullAll()), /tag/);
  });
});

// A batch holds hundreds of these, and nobody else is served meanwhile.
it("joins the longest lines without reading each version once for every other", (t) => {
  const bowl = sampleRecord();
  const [first, second] = [0, 1].map((side) => {
    const line = (length, value) =>
      Array.from({ length }, (_, at) => ({ stamp: minute(2 * at + side), value }));
    const replaced = { memo: line(40), soupTags: line(31, []) };
    return { ...bowl, ...tagsAt(100 + side), memo: `memo ${side}`, basedOn: {}, replaced };
  });
  const stored = new Map([[bowl.id, readRecord(first).record]]);
  const spies = [t.mock.method(Date, "parse"), t.mock.method(JSON, "stringify")];
  const { records } = mergeBatch([second], stored, { ownKeys: new Set() });
  const readings = spies.flatMap(({ mock }) => mock.calls).length;
  assert.ok(readings < 1000, `${readings} readings`);
  const { memo, soupTags } = records[0].replaced;
  assert.deepEqual([memo.length, memo.at(-1).stamp, soupTags.length], [40, minute(100), 31]);
});
