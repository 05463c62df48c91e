import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { FIELD_GROUPS, tidyContent } from "../records/fields.js";
import {
  briefRecord,
  correctStamps,
  createRecord,
  deletionMarker,
  editRecord,
  isSameVersion,
  mergeRecords,
  wholeRecord,
  withoutClaimOnPhoto,
} from "../records/versions.js";

const ID = "00000000-0000-4000-8000-000000000000";
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const START = Date.parse("2030-01-01T00:00:00Z");

const at = (ms) => new Date(START + ms).toISOString();
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 500 });

const FIRST = createRecord(ID, tidyContent({ shopName: "凪", stars: 3, eatenAt: at(0) }), at(0));

// So few stamps and values that ties are common.
const stamp = fc.integer({ min: 0, max: 4 }).map(at);
const changes = fc.record(
  {
    shopName: fc.constantFrom("凪", "月影"),
    stars: fc.constantFrom(1, 5),
    soupTags: fc.subarray(["家系", "rich"]),
    memo: fc.constantFrom("", "煮干し", "🍜"),
    isFavorite: fc.boolean(),
    eatenOffset: fc.constantFrom(null, 540),
    lat: fc.constantFrom(35, 36),
    lng: fc.constantFrom(139, 140),
    photoKey: fc.constantFrom(null, "a", "b"),
    filter: fc.constantFrom("none", "mono"),
  },
  { requiredKeys: [] },
);
const edit = (record, [changed, now]) => editRecord(record, { ...record, ...changed }, now);
const live = fc
  .array(fc.tuple(changes, stamp), { maxLength: 3 })
  .map((edits) => edits.reduce(edit, FIRST));
const version = fc.oneof(
  { weight: 12, arbitrary: live },
  stamp.map((now) => deletionMarker(ID, now)),
);

const mergeAll = (versions) => versions.reduce((a, b) => mergeRecords(a, b));

test("versions merge to the same record in any order, grouping and number of meetings", () => {
  const meetings = fc.array(version, { minLength: 2, maxLength: 5 }).chain((versions) => {
    const twice = [...versions, ...versions];
    const shuffled = fc.shuffledSubarray(twice, { minLength: twice.length });
    return fc.tuple(fc.constant(versions), shuffled, fc.integer({ min: 1, max: twice.length - 1 }));
  });
  check(meetings, ([versions, shuffled, cut]) => {
    const regrouped = mergeRecords(mergeAll(shuffled.slice(0, cut)), mergeAll(shuffled.slice(cut)));
    assert.deepEqual(regrouped, mergeAll(versions));
  });
});

test("a group of fields comes whole from one version", () => {
  check(live, live, (a, b) => {
    const merged = mergeRecords(a, b);
    const comesFrom = (group, source) => group.every((field) => merged[field] === source[field]);
    return FIELD_GROUPS.every((group) => comesFrom(group, a) || comesFrom(group, b));
  });
});

test("an edit beats the version that it changed, whatever the clock says", () => {
  check(live, changes, fc.constantFrom(-YEAR_MS, 0, YEAR_MS), (record, changed, offset) => {
    const edited = edit(record, [changed, at(offset)]);
    return isSameVersion(mergeRecords(record, edited), edited);
  });
});

test("a deletion beats every edit, and keeps no content", () => {
  check(live, stamp, (record, now) => {
    const marker = deletionMarker(ID, now);
    assert.deepEqual(mergeRecords(record, marker), marker);
  });
});

test("edits to different fields both survive", () => {
  const merged = mergeRecords(
    edit(FIRST, [{ isFavorite: true }, at(9)]),
    edit(FIRST, [{ memo: "煮干し" }, at(5)]),
  );
  assert.deepEqual([merged.isFavorite, merged.memo, merged.updatedAt], [true, "煮干し", at(9)]);
});

test("a version with no claim on the photo never takes another's away", () => {
  check(live, live, (a, b) => mergeRecords(withoutClaimOnPhoto(a), b).photoKey === b.photoKey);
});

const correctedMemoStamp = (deviceTime, skewMs) => {
  const edited = edit(FIRST, [{ memo: "new" }, deviceTime]);
  const unsent = { madeAt: { memo: deviceTime }, after: FIRST.updatedAt };
  const corrected = correctStamps(edited, unsent, { skewMs, serverNow: START + 9000 });
  assert.deepEqual(corrected.editedAt, { ...FIRST.editedAt, memo: corrected.updatedAt });
  return corrected.editedAt.memo;
};

test("a corrected stamp is the true time of the edit, on a fast clock or a slow one", () => {
  assert.equal(correctedMemoStamp(at(5000 + YEAR_MS), -YEAR_MS), at(5000));
  assert.equal(correctedMemoStamp(at(5000 - YEAR_MS), YEAR_MS), at(5000));
});

test("if the clock was put right since, the stamp lies between the old version and now", () => {
  assert.equal(correctedMemoStamp(at(YEAR_MS), 0), at(9000));
  assert.equal(correctedMemoStamp(at(-YEAR_MS), 0), at(1));
});

test("a new record's stamps are all corrected, createdAt too", () => {
  const made = createRecord(ID, tidyContent(FIRST), at(YEAR_MS));
  const clock = { skewMs: -YEAR_MS, serverNow: START };
  assert.deepEqual(correctStamps(made, { madeAt: {} }, clock), FIRST);
});

test("a brief record leaves out only stamps that can be made again", () => {
  const fresh = createRecord(ID, tidyContent({ shopName: "凪", stars: 3, eatenAt: at(0) }), at(0));
  const edited = editRecord(fresh, { ...fresh, stars: 4 }, at(1));
  const travelled = (record) => JSON.parse(JSON.stringify(briefRecord(record)));
  assert.equal("editedAt" in travelled(fresh), false);
  for (const record of [fresh, edited, { ...fresh, updatedAt: at(2) }, deletionMarker(ID, at(3))]) {
    assert.deepEqual(wholeRecord(travelled(record)), record);
  }
});
