import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { describe, test } from "node:test";

import { SOUP_TYPES } from "@ramen-log/domain/records/fields";
import { READY_MADE_TAGS } from "@ramen-log/domain/records/soupTags";

import { journalWith } from "./searchSupport.js";

const japanese = createRequire(import.meta.url)("../../constants/locales/ja/common.json");

const memos = (...texts) => texts.map((memo) => ({ memo }));
const shops = (...names) => names.map((shopName) => ({ shopName }));

// Each case: its name, the bowls, and for each query the bowls that it finds, in order.
const CASES = [
  [
    "words of one and two characters",
    memos("煮干しが強い 味噌 塩", "なし"),
    { 煮干: [0], 味噌: [0], 塩: [0] },
  ],
  [
    "every word must match, with either space",
    memos("つけ麺 醤油", "つけ麺 味噌"),
    { "つけ麺 味噌": [1], "つけ麺　味噌": [1] },
  ],
  [
    "each word may be in another field",
    [{ shopName: "月影", soupTags: ["限定"], memo: "行列" }, { shopName: "月影" }],
    { "行列 月 限定 豚骨": [0] },
  ],
  ["letters and digits inside Japanese", memos("限定、TKM大盛300g"), { tkm: [0], 300: [0] }],
  [
    "kana and width",
    shops("ラーメン月", "らーめん星", "ﾗｰﾒﾝ ＳＯＲＡ"),
    { らーめん: [0, 1, 2], sora: [2] },
  ],
  [
    "spellings of ramen",
    shops("ら～めん月", "らぁ麺 星", "ラ－メン空", "らあめん海", "拉麵 龍", "RAMEN GO"),
    { ラーメン: [0, 1, 2, 3, 4, 5], ramen: [0, 1, 2, 3, 4, 5], 拉麺: [0, 1, 2, 3, 4, 5] },
  ],
  [
    "long vowels outside the vocabulary",
    memos("ソーキそば", "そうきそば", "ソース"),
    { ソーキ: [0, 1], そうき: [0, 1], そう: [1] },
  ],
  ["voicing marks count", memos("かき", "かぎ"), { かき: [0], カギ: [1] }],
  ["accents and case", memos("Shōyu", "crème"), { SHOYU: [0], creme: [1] }],
  ["folding hides nothing", memos("こってりかあっさりか"), { あっさり: [0], かあ: [0], りか: [0] }],
  [
    "half-width kana beside an emoji",
    memos("🍜ﾊﾞﾘｶﾀでgood"),
    { good: [0], バリ: [0], ハリ: [], "🍜": [0] },
  ],
  [
    "punctuation is plain text",
    [{ shopName: "Joe’s tan-tan", memo: "100%" }, { memo: "100円" }, { memo: "“this” or that*" }],
    {
      "Joe's": [0],
      "tan-tan": [0],
      "%": [0],
      '"': [2],
      OR: [2],
      _: [],
      "*": [2],
      "NOT 100": [],
      "folded:": [],
    },
  ],
  [
    "a soup type in any script",
    [{ soupType: "shoyu" }, { soupType: "miso" }],
    { 醤油: [0], しょうゆ: [0], shouyu: [0], 正油: [0], "soy sauce": [0], 醤: [0] },
  ],
  [
    "romaji finds the vocabulary",
    memos("煮干しの香り", "こってり"),
    { niboshi: [0], kotteri: [1] },
  ],
  [
    "other romaji finds kana",
    shops("はなだ", "ショウタ", "しんばし", "まっちゃ", "ヨコヅナ"),
    { hanada: [0], shota: [1], shimbashi: [2], matcha: [3], yokozuna: [4] },
  ],
  [
    "romaji finds every kana that it may stand for",
    shops("よこづな", "すずづき", "ヅケ丼", "ちぢみ", "しんや", "きんえん", "らんち"),
    {
      yokozuna: [0],
      yokoz: [0],
      yokozun: [0],
      zuna: [0],
      suzuzuki: [1],
      zuke: [2],
      chijimi: [3],
      shinya: [4],
      kinen: [5],
      rannchi: [6],
    },
  ],
  [
    "a word's characters count only in their order",
    memos("月見山", "見山月見", "月見と見山", "山見月", "見山見", "山見山"),
    { 月見山: [0], 見山見: [4], 山見山: [5] },
  ],
  [
    "a word that is still being typed",
    [{ memo: "煮干しの香り" }, { shopName: "はなだ" }],
    {
      nib: [0],
      nibo: [0],
      nibos: [0],
      にぼ: [0],
      にぼs: [0],
      にぼｓｈ: [0],
      hana: [1],
      hanad: [1],
    },
  ],
  [
    "terms joined into one word",
    memos("味噌ラーメン", "みそらぁ麺", "Miso Ramen", "味噌とラーメン"),
    { 味噌ラーメン: [0, 1, 2], misoramen: [0, 1, 2] },
  ],
  [
    "a spelling inside another word is no synonym",
    [
      { memo: "old-fashioned counter", soupType: "miso" },
      ...memos("少しおいしい", "混みそう", "ラーメンまで", "the light was dim", "いいかも"),
    ],
    { 塩: [], shio: [0], 味噌: [0], menma: [], あっさり: [], duck: [], 鴨: [] },
  ],
  [
    "a term is found inside the dishes and toppings named after it",
    memos(
      "中華そば",
      "鶏そば",
      "しおそば",
      "穂先メンマ",
      "ヤサイマシマシ",
      "甘エビ",
      "紅しょうが",
      "黒ごま",
    ),
    {
      soba: [0, 1, 2],
      蕎麦: [0, 1, 2],
      塩: [2],
      menma: [3],
      yasai: [4],
      海老: [5],
      ginger: [6],
      goma: [7],
    },
  ],
  [
    "a term that two words spell by chance is no synonym",
    memos(
      "駅のそば",
      "府中本町店",
      "東京都庁",
      "ちょっとまとまりがない",
      "しょうがない",
      "えびす丸",
    ),
    { soba: [], nakamoto: [], kyoto: [], tomato: [], 生姜: [], 海老: [], そば: [0], 京都: [2] },
  ],
  [
    "a short spelling counts as a word",
    memos("しおが好き", "今日はしお", "しおらーめん"),
    { 塩: [0, 1, 2] },
  ],
  ["part of a usual spelling is no synonym", memos("ramen", "niboshi"), { 干: [], ーめ: [] }],
  [
    "a match never spans two fields",
    [
      { shopName: "月影", memo: "ねぎ多め" },
      { shopName: "麺 塩", soupTags: ["味噌", "らーめん"], memo: "海苔" },
    ],
    { 影ね: [], 味噌らーめん: [], 塩豚骨: [], 骨味: [], らーめん海苔: [] },
  ],
  [
    "shop-name hits come first",
    [
      { memo: "月見 大盛" },
      { shopName: "月影", memo: "大盛" },
      { memo: "満月" },
      { shopName: "新月" },
    ],
    { 月: [1, 3, 0, 2], "大盛 月": [1, 0] },
  ],
];

describe("what a query finds", () => {
  for (const [name, contents, expected] of CASES) {
    test(name, async () => {
      const { find } = await journalWith(contents);
      for (const [query, hits] of Object.entries(expected)) {
        assert.deepEqual(await find(query), hits, query);
      }
    });
  }

  test("every soup type, by its name in either language", async () => {
    const { find } = await journalWith(SOUP_TYPES.map((soupType) => ({ soupType })));
    for (const [place, soupType] of SOUP_TYPES.entries()) {
      assert.deepEqual(await find(soupType), [place]);
      assert.deepEqual(await find(japanese.soups[soupType]), [place]);
    }
  });

  test("every ready-made tag, by its label in either language", async () => {
    for (const { en, ja } of READY_MADE_TAGS) {
      const { find } = await journalWith([{ soupTags: [en] }, { soupTags: [ja] }, {}]);
      assert.deepEqual(await find(en), [0, 1], en);
      assert.deepEqual(await find(ja), [0, 1], ja);
    }
  });
});
