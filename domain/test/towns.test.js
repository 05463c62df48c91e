import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import table from "../generated/towns.js";
import { metresBetween } from "../geo/distance.js";
import { loadTowns, townText } from "../geo/towns.js";

const towns = await loadTowns();

test("a position is named by its town, in both languages", () => {
  const expected = [
    [35.6812, 139.7671, "Marunouchi, Tokyo", "東京・丸の内"],
    [33.588, 130.422, "Hakata, Fukuoka", "福岡・博多"],
    [33.584, 130.36, "Fukuoka", "福岡市"],
    [35.7295, 139.7109, "Ikebukuro, Tokyo", "東京・池袋"],
    [35.661, 139.701, "Shibuya, Tokyo", "東京・渋谷区"],
    [43.055, 141.353, "Sapporo, Hokkaido", "北海道・札幌市"],
    [35.011, 135.76, "Kyoto", "京都市"],
    [34.703, 135.497, "Umeda, Osaka", "大阪・梅田"],
    [37.65, 139.87, "Kitakata, Fukushima", "福島・喜多方市"],
    [51.513, -0.133, "London, United Kingdom", "イギリス・ロンドン"],
    [40.65, -73.95, "Brooklyn, New York City", "ニューヨーク・ブルックリン"],
    [21.28, -157.83, "Honolulu, Hawaii", "ハワイ・ホノルル"],
    [1.29, 103.85, "Singapore", "シンガポール"],
  ];
  const found = expected.map(([lat, lng]) => {
    const town = towns.nearest({ lat, lng });
    return [lat, lng, townText(town, "en"), townText(town, "ja")];
  });
  assert.deepEqual(found, expected);
});

test("a town has its city, prefecture and country", () => {
  assert.deepEqual(towns.nearest({ lat: 35.73, lng: 139.711 }), {
    en: { town: "Ikebukuro", city: "Toshima", region: "Tokyo", country: "Japan" },
    ja: { town: "池袋", city: "豊島区", region: "東京都", country: "日本" },
  });
});

test("both sides of a border are around a position, and only one in a city's middle", () => {
  const regionsAt = (lat, lng) => new Set(towns.around({ lat, lng }).map(({ en }) => en.region));
  assert.deepEqual(regionsAt(35.541, 139.445), new Set(["Tokyo", "Kanagawa"]));
  assert.equal(towns.around({ lat: 43.055, lng: 141.353 }).length, 1);
});

test("there is no town in mid-ocean, at a pole or with no position", () => {
  for (const position of [{ lat: 20, lng: 170 }, { lat: 90, lng: 0 }, { lat: null }, undefined]) {
    assert.equal(towns.nearest(position), null);
  }
});

test("the look-up finds what a scan of the whole table finds", () => {
  const shift = fc.integer({ min: -400, max: 400 }).map((value) => value / 1000);
  fc.assert(
    fc.property(fc.nat(table.rows.length - 1), shift, shift, (at, north, east) => {
      const position = { lat: table.rows[at][0] + north, lng: table.rows[at][1] + east };
      const distances = table.rows.map(
        ([lat, lng, reach]) => metresBetween(position, { lat, lng }) / reach,
      );
      const least = Math.min(...distances);
      const names = table.rows.filter((_, row) => distances[row] === least).map((row) => row[4]);
      const { town } = towns.nearest(position).en;
      return names.some((name) => name.split("|")[0] === town);
    }),
    { seed: 12, numRuns: 150, unbiased: true },
  );
});
