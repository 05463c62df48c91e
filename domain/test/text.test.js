import assert from "node:assert/strict";
import { describe, test } from "node:test";

import fc from "fast-check";
import { splitGraphemes } from "unicode-segmenter/grapheme";

import { excerptOf, markMatches } from "../search/excerpt.js";
import { findMatches } from "../search/highlight.js";
import { createLexicon } from "../search/lexicon.js";
import { parseQuery } from "../search/parseQuery.js";
import { foldText, nameKey } from "../text/fold.js";
import { loosen } from "../text/loosen.js";
import { numeralSpellings, withDigits } from "../text/numerals.js";
import { findQueryProblem } from "../text/query.js";
import { romanise } from "../text/romaji.js";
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
  "국".normalize("NFD"),
  "\u200b",
  "濱",
  "々",
  "ヴィ",
  "・",
  "葛\u{e0100}",
];
const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...AWKWARD, "ramen", "らぁ麺", "味噌", "しお", "ー", " ", "\n"),
    fc.string({ unit: "binary", maxLength: 1 }),
  ),
});

const lexicon = createLexicon({});
const matchesIn = (memo, query) => findMatches(memo, parseQuery(query, { lexicon }), "prose");
const runsFor = (memo, query) => markMatches(memo, matchesIn(memo, query));
const excerptFor = (memo, query) => excerptOf(memo, matchesIn(memo, query));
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
      ["横浜桜沢国広竜", "橫濱櫻澤國廣龍"],
      ["夕凪", "夕\u200b凪", "\ufeff夕\u00ad凪\u200e"],
      ["국물", "국물".normalize("NFD")],
    ]) {
      for (const other of others) assert.equal(foldText(other), foldText(first), other);
    }
  });

  test("gives spellings of one name one key", () => {
    assert.equal(nameKey("横濱軒\u200b　本店"), nameKey("横浜軒本店"));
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

  test("a long memo shows a stretch for each word", () => {
    const memo = `柚子${"あ".repeat(300)}替え玉${"い".repeat(300)}`;
    assert.equal(
      shown(excerptFor(memo, "kaedama yuzu")),
      `[柚子]${"あ".repeat(10)}…${"あ".repeat(8)}[替え玉]${"い".repeat(9)}…`,
    );
  });
});

test("a query may have 200 characters and 20 words", () => {
  assert.equal(findQueryProblem("🍜".repeat(200)), null);
  assert.equal(findQueryProblem("あ".repeat(201)), "too_long");
  assert.equal(findQueryProblem("a　".repeat(20)), null);
  assert.equal(findQueryProblem("a　".repeat(21)), "too_many_words");
});

test("loosening leaves long vowels, numbers and everyday kana alone", () => {
  for (const text of ["らーめん", "3.5", "1ー2", "つけ麺", "々", "味...薄い", "'quoted'"]) {
    assert.equal(loosen(text), text);
  }
});

test("a number written in kanji reads back as itself", () => {
  assert.deepEqual(numeralSpellings("21番"), ["二一番", "弐壱番", "二十一番"]);
  for (let number = 1; number <= 9999; number++) {
    for (const spelling of numeralSpellings(`${number}番`)) {
      assert.equal(withDigits(spelling), `${number}番`);
    }
  }
});

test("a reading is shown in romaji", () => {
  for (const [reading, romaji] of [
    ["めんや むさし", "Menya Musashi"],
    ["ラーメン　ジロウ", "Ramen Jirou"],
    ["ﾁｭｳｶｿﾊﾞ･ｲｯﾍﾟｲ", "Chuukasoba Ippei"],
    ["らぁめん カフェ", "Ramen Kafe"],
    ["AFURI えびす", "AFURI Ebisu"],
    ["マタイラーメンメンギョ", "Matai Ramen Mengyo"],
    ["はかたとんこつらぁめんたつ", "Hakata Tonkotsu Ramen Tatsu"],
    ["ふううんじ", "Fuunji"],
    ["らーめんや なぎ", "Ramenya Nagi"],
    ["", ""],
  ]) {
    assert.equal(romanise(reading), romaji);
  }
});
