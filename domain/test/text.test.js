import assert from "node:assert/strict";
import { describe, test } from "node:test";

import fc from "fast-check";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { excerptOf, markMatches } from "../search/excerpt.js";
import { foldText, nameKey } from "../text/fold.js";
import { findMatches } from "../search/highlight.js";
import { nameAlternatives } from "../text/nameMatch.js";
import { parseQuery } from "../search/parseQuery.js";
import { findQueryProblem } from "../text/query.js";
import { respell } from "../text/terms.js";
import { VOCABULARY } from "../text/vocabulary.js";

const SEEDED = { seed: 4, numRuns: 500 };
const AWKWARD = [
  "ﾊﾞ",
  "は\u3099",
  "e\u0301",
  "👨‍👩‍👧",
  "🇯🇵",
  "㍿",
  "ﬃ",
  "ΟΣ",
  "İ",
  "ㄱㅏ",
  "葛\u{e0100}",
];
const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...AWKWARD, "ramen", "らぁ麺", "味噌", "しお", "ー", " ", "\n"),
    fc.string({ unit: "binary", maxLength: 1 }),
  ),
});

const runsFor = (text, query) => markMatches(text, findMatches(text, parseQuery(query), "prose"));
const excerptFor = (text, query) => excerptOf(text, findMatches(text, parseQuery(query), "prose"));
const shown = (runs) => runs.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");

describe("folding", () => {
  test("makes these alike", () => {
    for (const [first, ...others] of [
      ["ラーメン", "らーめん", "ﾗｰﾒﾝ", "ら～めん", "ら〜めん", "ラ－メン", "ら―めん", "ら-めん"],
      ["sora", "ＳＯＲＡ", "Sōra", "SO\u0304RA"],
      ["ばり", "ﾊﾞﾘ", "バリ", "ハ\u3099リ"],
      ["らあ麺", "らぁ麵", "ﾗｧ麺"],
      ["joe's", "Joe’s", "Joe´s"],
      ["strasse", "Straße"],
      ["❤", "❤️"],
    ]) {
      for (const other of others) assert.equal(foldText(other), foldText(first), other);
    }
  });

  test("keeps these apart", () => {
    for (const [one, other] of [
      ["かき", "かぎ"],
      ["はり", "ぱり"],
      ["きよう", "きょう"],
      ["и", "й"],
    ]) {
      assert.notEqual(foldText(one), foldText(other));
    }
  });

  test("folds a character the same way wherever it stands, and leaves no capital", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        assert.equal([...splitGraphemes(text)].map(foldText).join(""), foldText(text));
        assert.doesNotMatch(foldText(text), /[A-Z]/);
      }),
      SEEDED,
    );
  });
});

describe("the vocabulary", () => {
  test("has at least 100 folded terms, and each spelling leads to its own term", () => {
    assert.ok(VOCABULARY.length >= 100);
    for (const line of VOCABULARY) {
      assert.equal(line, foldText(line));
      const spellings = line.replace(/[()[\]]/g, "").split(", ");
      for (const spelling of spellings) assert.equal(respell(spelling), spellings[0], spelling);
    }
  });

  test("matches shop names in other spellings", () => {
    const matches = (query, name) =>
      nameAlternatives(query).every((texts) => texts.some((text) => nameKey(name).includes(text)));
    assert.ok(matches("ramen jiro", "らぁ麺　二郎"));
    assert.ok(matches("一蘭", "Ichiran Shibuya"));
    assert.ok(matches("hanada", "麺屋 はなだ"));
    assert.ok(!matches("塩", "Toshio's"));
    assert.ok(!matches("ramen jiro", "ラーメン月"));
  });
});

describe("highlights", () => {
  for (const [text, query, expected] of [
    ["🍜ﾊﾞﾘｶﾀでgood", "good", "🍜ﾊﾞﾘｶﾀで[good]"],
    ["🍜ﾊﾞﾘｶﾀでgood", "バリ", "🍜[ﾊﾞﾘ]ｶﾀでgood"],
    ["ﾗｰﾒﾝ ＳＯＲＡ", "sora", "ﾗｰﾒﾝ [ＳＯＲＡ]"],
    ["煮干しの香り", "niboshi", "[煮干し]の香り"],
    ["煮干しの香り", "煮干", "[煮干]しの香り"],
    ["こってり", "kotteri", "[こってり]"],
    ["Shōyu, not old-fashioned shio", "醤油 塩", "[Shōyu], not old-fashioned [shio]"],
    ["a Miso Ramen day", "味噌らぁ麺", "a [Miso Ramen] day"],
    ["家族👨‍👩‍👧で", "👩", "家族[👨‍👩‍👧]で"],
    ["㍿月", "会社", "[㍿]月"],
  ]) {
    test(`${query} marks ${expected}`, () => assert.equal(shown(runsFor(text, query)), expected));
  }

  test("never split a character or change the text", () => {
    fc.assert(
      fc.property(anyText, fc.nat(), anyText, (text, at, other) => {
        const folded = foldText(text);
        const runs = runsFor(text, `${folded.substr(at % (folded.length + 1), 2)} ${other}`);
        assert.deepEqual(
          runs.flatMap((run) => [...splitGraphemes(run.text)]),
          [...splitGraphemes(text)],
        );
      }),
      SEEDED,
    );
  });

  test("a long memo shows the stretch around its match", () => {
    const memo = `${"あ".repeat(500)}🍜🍜\n煮干し${"い".repeat(400)}`;
    assert.equal(shown(excerptFor(memo, "niboshi")), `…あああああ🍜🍜 [煮干し]${"い".repeat(42)}…`);
    assert.equal(shown(excerptFor("少し煮干し", "煮干")), "少し[煮干]し");
  });
});

test("a query may have 200 characters and 20 words", () => {
  assert.equal(findQueryProblem("🍜".repeat(200)), null);
  assert.equal(findQueryProblem("あ".repeat(201)), "too_long");
  assert.equal(findQueryProblem("a　".repeat(20)), null);
  assert.equal(findQueryProblem("a　".repeat(21)), "too_many_words");
});
