import assert from "node:assert/strict";
import { test } from "node:test";

import { searchBowls } from "@/database/search";
import { findCriteria } from "@/search/criteria";

import { journalWith, marksOnRow } from "./searchSupport.js";

const SAPPORO = { lat: 43.055, lng: 141.353 };
const IKEBUKURO = { lat: 35.73, lng: 139.711 };
const DECEMBER = { eatenAt: "2024-12-14T03:00:00.000Z" };

const memos = (...texts) => texts.map((memo) => ({ memo }));
const shops = (...names) => names.map((shopName) => ({ shopName }));

// Each case: its name, the bowls, and for each query its hits in order. A hit is the bowl's place
// in the list, then what its row marks. Queries that give the same hits are joined by |.
const CASES = [
  [
    "a kanji name by its reading",
    shops("麺屋武蔵", "風雲児", "創作麺工房 鳴龍", "春木屋", "中華そば しば田"),
    {
      "musashi|むさし|ムサシ|musas|musash|むさs": ["0 武蔵"],
      "menyamusashi|麺屋むさし": ["0 麺屋武蔵"],
      "fuunji|funji|fuuunji|Fūunji|huunzi|ふーうんじ": ["1 風雲児"],
      "nakiryu|nakiryuu|naki-ryu": ["2 鳴龍"],
      "はるきや|harukiya|haruki ya": ["3 春木屋"],
      "shibata|しばた": ["4 しば田"],
    },
  ],
  [
    "sounds that change, are unwritten or belong to a whole word",
    shops("一徹", "石巻屋", "八戸屋", "海老丸", "寿々㐂", "霞ヶ関軒", "8番", "大野家"),
    {
      ittetsu: ["0 一徹"],
      ishinomaki: ["1 石巻"],
      hachinohe: ["2 八戸"],
      ebimaru: ["3 海老丸"],
      suzu: ["4 寿々"],
      kasumigaseki: ["5 霞ヶ関"],
      hachiban: ["6 8番"],
      "onoya|oonoya|ohnoya|ōnoya": ["7 大野家"],
    },
  ],
  [
    "dishes and tags are read too, and memos are not",
    [{ dish: "月見そば" }, { soupTags: ["月見"] }, { memo: "月見" }],
    { tsukimi: ["0 月見", "1 月見"], 月見: ["0 月見", "1 月見", "2 月見"] },
  ],
  [
    "a stored reading finds what no guess would, and shows only then",
    [
      { shopName: "雪洞", shopReading: "ボンボリ" },
      { shopName: "武蔵", shopReading: "むさし" },
    ],
    { "bonbori|ぼんぼり": ["0 ボンボリ"], musashi: ["1 武蔵"] },
  ],
  [
    "kana finds a name in romaji",
    shops("Hanada", "Ramen Shota", "Kappa", "Nathanael"),
    { はなだ: ["0 Hanada"], しょうた: ["1 Shota"], かっぱ: ["2 Kappa"], はな: ["0 Hana"] },
  ],
  [
    "a reading crosses a space only from the start of a word",
    shops("らーめんじゃげな 高森店", "月影 本店"),
    { nakamoto: [], takamori: ["0 高森"], tsukikagehonten: ["1 月影 本店"], kagehonten: [] },
  ],
  [
    "a short sound must begin a word, and in a rare reading be the whole word",
    shops("秋田屋", "千秋", "ラーメン凪", "麺屋 智", "智恵", "中華そば", "中川", "🍜秋"),
    { aki: ["0 秋", "7 秋"], nagi: ["2 凪"], tomo: ["3 智"], naka: ["6 中"], あ: [] },
  ],
  [
    "guesses follow plain hits, and the start of a place follows guesses",
    [
      { lat: 35.706, lng: 139.56 },
      { shopName: "武蔵" },
      { memo: "むさし" },
      { shopName: "Musashi" },
    ],
    { musashi: ["3 Musashi", "2 むさし", "1 武蔵", "0 Musashino"] },
  ],
  [
    "names without their spaces and marks, and the other way round",
    shops("月影 本店", "Lulu’s", "Lulus", "Ichi-Ban", "Ichiban", "ルナ・ソル", "ルナソル"),
    {
      月影本店: ["0 月影 本店"],
      "lulus|Lulu's": ["1 Lulu’s", "2 Lulus"],
      "ichiban|Ichi-Ban": ["3 Ichi-Ban", "4 Ichiban"],
      "ルナソル|ルナ・ソル|ﾙﾅ･ｿﾙ": ["5 ルナ・ソル", "6 ルナソル"],
    },
  ],
  [
    "ヶ, ケ and が",
    shops("霞ヶ丘", "霞ケ丘", "霞が丘"),
    { "霞ヶ丘|霞ケ丘|霞が丘": ["0 霞ヶ丘", "1 霞ケ丘", "2 霞が丘"] },
  ],
  [
    "old forms of kanji",
    shops("横濱軒", "櫻", "澤", "国"),
    { "横浜|yokohama": ["0 横濱"], 桜: ["1 櫻"], 沢: ["2 澤"], 國: ["3 国"] },
  ],
  [
    "iteration marks, numerals and ヴ",
    [
      ...shops("寿々", "寿寿", "三丁目", "３丁目", "十二社"),
      { soupTags: ["ヴィーガン"] },
      { memo: "ビーガン" },
    ],
    {
      "寿寿|寿々": ["0 寿々", "1 寿寿"],
      々: ["0 々"],
      "3丁目|三丁目": ["2 三丁目", "3 ３丁目"],
      "12社": ["4 十二社"],
      "ビーガン|ヴィーガン": ["5 ヴィーガン", "6 ビーガン"],
    },
  ],
  [
    "invisible characters and decomposed text",
    shops("夕\u200b凪亭", "국물".normalize("NFD")),
    { 夕凪: ["0 夕\u200b凪"], 국물: [`1 ${"국물".normalize("NFD")}`] },
  ],
  [
    "a soup with a word for ramen",
    [{ soupType: "miso" }, { soupType: "shio" }, { shopName: "ラーメン月" }],
    {
      "味噌ラーメン|味噌 ラーメン|miso ramen|ramen miso|misoramen|みそらぁ麺|味噌ら|miso ra": [
        "0 SOUP",
      ],
      塩そば: ["1 SOUP"],
      ラーメン: ["2 ラーメン"],
      味噌汁: [],
    },
  ],
  [
    "a soup matches from its start",
    [{ soupType: "other" }],
    { "the|her|の他": [], "oth|その他": ["0 SOUP"] },
  ],
  [
    "an English word is not sought as two kana in a memo",
    [...memos("買ってある", "ヅケ丼も", "ほんのり甘い"), { dish: "まぐろヅケ丼" }],
    { "tea|tear": [], zuke: ["3 ヅケ"], honnori: ["2 ほんのり"] },
  ],
  [
    "a town, a prefecture and a country, in either language",
    [SAPPORO, { lat: 51.513, lng: -0.134 }, IKEBUKURO, { lat: 40.713, lng: -74.006 }, {}],
    {
      "札幌|札幌市|sapporo|さっぽろ|sapp|sapporo-shi|Sapporo City": ["0 Sapporo"],
      "北海道|hokkaido|Hokkaidō|hokkaidou": ["0 Hokkaido"],
      "london|ロンドン": ["1 London"],
      "イギリス|uk|united kingdom": ["1 United Kingdom"],
      "池袋|いけぶくろ": ["2 Ikebukuro"],
      "豊島区|toshima|toshima-ku|toshima-k|toshimaku|toshima ku|としまく": ["2 Toshima"],
      "tokyo-to|Tōkyō-to": ["2 Tokyo"],
      "Ikebukuro, Tokyo|東京・池袋": ["2 Ikebukuro Tokyo"],
      東京都豊島区: ["2 Tokyo Toshima"],
      "日本|japan": ["0 Japan", "2 Japan"],
      "new york": ["3 New York City"],
      "京都|kyoto|poro|東京都札幌市|kyoto-fu|toshima-ken": [],
    },
  ],
  [
    "a date, by the bowl's local day",
    [
      { eatenAt: "2024-12-31T15:30:00.000Z" },
      DECEMBER,
      { eatenAt: "2023-07-02T03:00:00.000Z", memo: "2024円" },
    ],
    {
      "2024年12月|dec 2024|12月|12月14日": ["1 DAY"],
      2024: ["1 DAY", "2 2024"],
      "winter|冬": ["0 DAY", "1 DAY"],
      "2025年1月1日": ["0 DAY"],
      "2月": [],
    },
  ],
  [
    "a place, a season and a soup together",
    [
      { ...SAPPORO, ...DECEMBER, soupType: "miso" },
      { ...SAPPORO, ...DECEMBER, soupType: "shio" },
      { ...IKEBUKURO, ...DECEMBER, soupType: "miso" },
      { ...SAPPORO, eatenAt: "2024-08-01T03:00:00.000Z", soupType: "miso" },
    ],
    { "札幌 冬 味噌|sapporo winter miso": ["0 DAY Sapporo SOUP"] },
  ],
];

for (const [name, contents, expected] of CASES) {
  test(name, async () => {
    const { journal, ids } = await journalWith(contents);
    const [found, wanted] = [{}, {}];
    for (const [queries, hits] of Object.entries(expected)) {
      for (const query of queries.split("|")) {
        const criteria = await findCriteria(journal, query);
        wanted[query] = hits;
        found[query] = (await searchBowls(journal, criteria, { limit: 50 })).map((bowl) =>
          [ids.indexOf(bowl.id), ...marksOnRow(bowl, criteria.words)].join(" "),
        );
        assert.ok(!criteria.words.some(({ slip }) => slip), query);
      }
    }
    assert.deepEqual(found, wanted);
  });
}

test("a bowl near a border is found by either side's name", async () => {
  const { find } = await journalWith([{ lat: 35.545, lng: 139.708 }]);
  for (const query of ["東京", "大田区", "kanagawa", "川崎"])
    assert.deepEqual(await find(query), [0], query);
});

test("last year is counted from today", async () => {
  const inYear = (back) => ({ eatenAt: `${new Date().getFullYear() - back}-01-02T03:00:00.000Z` });
  const { find } = await journalWith([0, 1, 2].map(inYear));
  assert.deepEqual([await find("last year"), await find("去年")], [[1], [1]]);
});

test("a Latin word that finds nothing gives way to the nearest that does", async () => {
  const { journal, find } = await journalWith([
    { shopName: "Kanada-Ya", memo: "sticky", ...SAPPORO },
    { shopName: "麺屋武蔵", soupType: "miso", memo: "煮干し, a winner" },
  ]);
  for (const [query, used, hits] of [
    ["tonkostu", "tonkotsu", [0]],
    ["nibohi miso", "niboshi", [1]],
    ["kanadda", "kanada", [0]],
    ["musahsi", "musashi", [1]],
    ["hokaido", "hokkaido", [0]],
    // Found as it is, too short, two edits, in the vocabulary, a season, and nothing to find.
    ["sticky", undefined, [0]],
    ["mido", undefined, []],
    ["tnokostu", undefined, []],
    ["wonton", undefined, []],
    ["summer", undefined, []],
    ["tsukemne", undefined, []],
  ]) {
    const { words } = await findCriteria(journal, query);
    assert.equal(words.find(({ slip }) => slip)?.typed, used, query);
    assert.deepEqual(await find(query), hits, query);
  }
});
