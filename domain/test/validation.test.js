import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import { countGraphemes } from "unicode-segmenter/grapheme";

import { tidyContent } from "../records/fields.js";
import { findContentProblems } from "../records/validation.js";
import { cutToLength } from "../text/length.js";

const problemsOf = (changes) =>
  findContentProblems(
    tidyContent({ shopName: "凪", stars: 3, eatenAt: "2026-03-01T12:00:00+09:00", ...changes }),
  ).map(({ field, code }) => `${field} ${code}`);

test("lengths count characters as people see them", () => {
  const [memo, tag] = [`${"あ".repeat(999)}🍜`, "abcdefghijklmn👨‍👩‍👧"];
  assert.deepEqual(problemsOf({ memo, soupTags: [tag], shopName: "𠮷".repeat(60) }), []);
  assert.deepEqual(problemsOf({ memo: `${memo}。`, soupTags: [`${tag}x`] }), [
    "soupTags too_long",
    "memo too_long",
  ]);
});

const FAULTS = [
  [{ shopName: " 　\n" }, "shopName required"],
  [{ shopName: `a${"\u0301".repeat(5000)}` }, "shopName too_long"],
  [{ shopName: 7 }, "shopName invalid"],
  [{ memo: "nul\0" }, "memo invalid"],
  [{ memo: "half \ud83c" }, "memo invalid"],
  [{ stars: null }, "stars required"],
  [{ stars: 6 }, "stars out_of_range"],
  [{ stars: 3.5 }, "stars invalid"],
  [{ soupType: "curry" }, "soupType invalid"],
  [{ soupTags: [..."123456789"] }, "soupTags too_many"],
  [{ soupTags: "rich" }, "soupTags invalid"],
  [{ eatenAt: "2026-02-30T12:00:00Z" }, "eatenAt invalid"],
  [{ eatenAt: "2026-03-01T12:00:00" }, "eatenAt invalid"],
  [{ eatenAt: "0026-03-01T12:00:00Z" }, "eatenAt out_of_range"],
  [{ eatenAt: "2026-13-01T12:00:00Z" }, "eatenAt invalid"],
  [{ dish: "麺".repeat(61) }, "dish too_long"],
  [{ shopReading: "な".repeat(121) }, "shopReading too_long"],
  [{ atHome: "yes" }, "atHome invalid"],
  [{ placeIsApproximate: 1 }, "placeIsApproximate invalid"],
  [{ lat: 35 }, "lng required"],
  [{ lat: 91, lng: 0 }, "lat out_of_range"],
  [{ photoKey: "../secret" }, "photoKey invalid"],
];
for (const [changes, problem] of FAULTS) {
  test(`${JSON.stringify(changes).slice(0, 40)} gives ${problem}`, () => {
    assert.deepEqual(problemsOf(changes), [problem]);
  });
}

test("text is trimmed and otherwise stored as typed", () => {
  const memo = "<b>R&B</b> ﾊﾞﾘｶﾀ\n👨‍👩‍👧";
  assert.equal(tidyContent({ memo: `　${memo} ` }).memo, memo);
});

test("no value in any field makes the check throw", () => {
  const field = fc.constantFrom(...Object.keys(tidyContent({})));
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, value) =>
      Array.isArray(problemsOf({ [name]: value })),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("cutting text keeps its start and whole characters", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), fc.integer({ min: 1, max: 8 }), (text, limit) => {
      const cut = cutToLength(text, limit);
      assert.ok(text.startsWith(cut));
      assert.equal(countGraphemes(cut), Math.min(limit, countGraphemes(text)));
    }),
    { seed: 1 },
  );
});
