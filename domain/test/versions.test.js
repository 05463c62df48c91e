import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { findConflict, mergeTags, mergeThreeWays } from "../records/conflicts.js";
import { FIELD_GROUPS, ORIGINAL_FIELDS, tidyContent } from "../records/fields.js";
import {
  correctStamps,
  createRecord,
  deletionMarker,
  editRecord,
  isSameVersion,
  mergeRecords,
  stampOf,
  stampsOf,
  withEveryField,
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
    dish: fc.constantFrom("", "特製"),
    placeIsApproximate: fc.boolean(),
    filter: fc.constantFrom("none", "mono"),
  },
  { requiredKeys: [] },
);
const edit = (record, [changed, now]) => editRecord(record, { ...record, ...changed }, now);
const live = fc
  .array(fc.tuple(changes, stamp), { maxLength: 3 })
  .map((edits) => edits.reduce(edit, FIRST));

const mergeAll = (versions) => versions.reduce((a, b) => mergeRecords(a, b));

test("versions merge to the same record in any order, grouping and number of meetings", () => {
  const meetings = fc.array(live, { minLength: 2, maxLength: 5 }).chain((versions) => {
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

test("a deletion beats the edits before it, and every edit once it is stored", () => {
  check(live, stamp, stamp, (record, now, other) => {
    const marker = deletionMarker(ID, now);
    assert.equal(mergeRecords(record, marker), now < record.updatedAt ? record : marker);
    assert.equal(mergeRecords(marker, record), marker);
    assert.equal(mergeRecords(marker, deletionMarker(ID, other)), marker);
  });
});

test("edits to different fields both survive", () => {
  const merged = mergeRecords(
    edit(FIRST, [{ isFavorite: true }, at(9)]),
    edit(FIRST, [{ memo: "煮干し" }, at(5)]),
  );
  assert.deepEqual([merged.isFavorite, merged.memo, merged.updatedAt], [true, "煮干し", at(9)]);
});

test("a field's added default never beats a value, whatever stamps came with it", () => {
  check(live, live, stamp, fc.boolean(), (stored, other, updatedAt, hasStamps) => {
    const { dish, ...older } = hasStamps ? other : { ...other, updatedAt, editedAt: undefined };
    return mergeRecords(withEveryField(older), stored).dish === stored.dish;
  });
  check(live, (stored) => {
    const { placeIsApproximate, ...older } = stored;
    return isSameVersion(mergeRecords(withEveryField(older), stored), stored);
  });
});

test("the original fields are those of 1.0, for good", () => {
  assert.equal(
    ORIGINAL_FIELDS.join(" "),
    "shopName soupType soupTags stars memo isFavorite eatenAt eatenOffset lat lng placeId photoKey filter",
  );
});

test("a tag that either side added or removed is added or removed", () => {
  const tags = fc.shuffledSubarray([..."abcde"]);
  check(tags, tags, tags, (base, mine, theirs) => {
    const expected = [..."abcde"].filter((tag) =>
      (mine.includes(tag) === base.includes(tag) ? theirs : mine).includes(tag),
    );
    assert.deepEqual(mergeTags(base, mine, theirs).sort(), expected);
  });
});

test("a three-way merge drops no new memo or photo, and the server then takes it as it is", () => {
  const change = fc.tuple(changes, stamp);
  check(live, change, change, (base, here, there) => {
    const [mine, theirs] = [edit(base, here), edit(base, there)];
    const bases = {};
    for (const field of ["soupTags", "memo", "photoKey"]) {
      if (stampOf(mine, field) === stampOf(base, field)) continue;
      bases[field] = { stamp: stampOf(base, field), values: [base[field]] };
    }
    const { merged, lost, bases: next } = mergeThreeWays(mine, theirs, bases);
    for (const field of ["memo", "photoKey"]) {
      const written = [mine[field], theirs[field]].filter((each) => each && each !== base[field]);
      assert.ok(written.every((value) => [merged[field], lost[field]].includes(value)));
    }
    const basedOn = Object.fromEntries(Object.keys(next).map((each) => [each, next[each].stamp]));
    assert.equal(findConflict(theirs, merged, basedOn), undefined);
    assert.deepEqual(mergeRecords(theirs, merged), merged);
  });
});

const correctedMemoStamp = (deviceTime, skewMs) => {
  const edited = edit(FIRST, [{ memo: "new" }, deviceTime]);
  const unsent = { madeAt: { memo: deviceTime }, madeAfter: FIRST.updatedAt };
  const corrected = correctStamps(edited, unsent, { skewMs, serverNow: START + 9000 });
  assert.deepEqual(corrected.editedAt, { ...stampsOf(FIRST), memo: corrected.updatedAt });
  return corrected.editedAt.memo;
};

test("a corrected stamp is the true time of the edit, on a fast clock or a slow one", () => {
  assert.equal(correctedMemoStamp(at(5000 + YEAR_MS), -YEAR_MS), at(5000));
  assert.equal(correctedMemoStamp(at(5000 - YEAR_MS), YEAR_MS), at(5000));
});

test("if the clock was put right since, the stamp lies between the old version and now", () => {
  assert.equal(correctedMemoStamp(at(YEAR_MS), 0), at(9000));
  assert.equal(correctedMemoStamp(at(-YEAR_MS), 0), at(9000));
  assert.equal(correctedMemoStamp(at(-5000), 0), at(1));
});

test("a new record's stamps are all corrected, createdAt too", () => {
  const made = createRecord(ID, tidyContent(FIRST), at(YEAR_MS));
  const clock = { skewMs: -YEAR_MS, serverNow: START };
  assert.ok(isSameVersion(correctStamps(made, { madeAt: {} }, clock), FIRST));
});

test("a record carries stamps only when they differ", () => {
  const sent = (record) => JSON.parse(JSON.stringify(record));
  assert.equal("editedAt" in sent(mergeRecords(FIRST, FIRST)), false);
  const { editedAt } = sent(edit(FIRST, [{ stars: 4 }, at(7)]));
  assert.deepEqual(editedAt, { ...stampsOf(FIRST), stars: at(7) });
});
