import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import { toRomaji } from "wanakana";

import READINGS from "../generated/readings.js";
import { loadTowns } from "../geo/towns.js";
import { createNameMatcher } from "../search/nameMatcher.js";

const towns = await loadTowns();

const matcherFor = (shops) => {
  const matcher = createNameMatcher();
  shops.forEach((shop, at) => matcher.add(at, { ...shop, towns: towns.around(shop) }));
  return matcher;
};

const expectRanks = async (shops, expected) => {
  const matcher = matcherFor(shops);
  for (const [query, [plain = [], guessed = [], placed = []]] of Object.entries(expected)) {
    assert.deepEqual(await matcher.find(query), [plain, guessed, placed], query);
  }
};

const named = (...names) => names.map((name) => ({ name, lat: null, lng: null }));

test("names match in other spellings, by their readings and with a slip", () =>
  expectRanks(
    named("らぁ麺　二郎", "Ichiran Shibuya", "麺屋 はなだ", "Toshio's", "花田", "風雲児"),
    {
      "ramen jiro": [[0]],
      一蘭: [[1]],
      hanada: [[2], [4]],
      塩: [],
      toshios: [[3]],
      fuunji: [[], [5]],
      funuji: [[], [5]],
      shibuay: [[1]],
      " ": [[0, 1, 2, 3, 4, 5]],
    },
  ));

test("ヶ is が after kana too, and a plain け is not", () =>
  expectRanks(named("ひばりヶ丘", "ひばりが丘", "つけ麺"), {
    ひばりケ丘: [[0, 1]],
    ひばりが丘: [[0, 1]],
    hibarigaoka: [[], [0, 1]],
    つが: [],
    tsugamen: [],
  }));

test("a word may match the district or the town, from its start", () =>
  expectRanks(
    [
      { name: "一蘭 本社総本店", district: "福岡市博多区", lat: 33.593, lng: 130.405 },
      { name: "一蘭 渋谷店", district: "東京都渋谷区", lat: 35.661, lng: 139.701 },
      {
        name: "第一旭",
        reading: "だいいちあさひ",
        district: "京都府 京都市",
        lat: 34.986,
        lng: 135.763,
      },
      { name: "鉢ノ葦葉", district: "三重県四日市市", lat: null, lng: null },
      { name: "魂麺", district: "千葉県市川市", lat: null, lng: null },
      { name: "Totto", district: "Hell's Kitchen, New York", lat: null, lng: null },
    ],
    {
      "一蘭 福岡": [[0]],
      "ichiran hakata": [[0]],
      "一蘭 福岡市博多区": [[0]],
      "ichiran tokyo": [[1]],
      "ichiran fuku": [[], [0]],
      京都: [[], [], [2]],
      asahi: [[2]],
      四日市: [[], [], [3]],
      市川: [[], [], [4]],
      "totto new york": [[5]],
    },
  ));

test("any kanji are found by any run of their readings, in kana and in romaji", () => {
  const kanji = fc.constantFrom(...Object.keys(READINGS).filter((key) => key >= "一"));
  const part = fc.tuple(kanji, fc.nat()).map(([character, pick]) => {
    const sounds = READINGS[character].split(/[ |]/).filter((sound) => /^[ぁ-ん]+$/.test(sound));
    return { character, sound: sounds[pick % sounds.length] };
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(
        part.filter(({ sound }) => sound && !sound.endsWith("っ")),
        { minLength: 2, maxLength: 4 },
      ),
      async (parts) => {
        const matcher = matcherFor(
          named(`麺屋 ${parts.map(({ character }) => character).join("")}`),
        );
        const kana = parts.map(({ sound }) => sound).join("");
        for (const query of [kana, toRomaji(kana)]) {
          assert.deepEqual((await matcher.find(query)).flat(), [0], query);
        }
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});
