import assert from "node:assert/strict";
import { it } from "node:test";
import { metresBetween } from "@ramen-log/domain/geo/distance";
import fc from "fast-check";
import { importPlaces } from "../src/services/placeImportService.js";
import { readPlaceList } from "../src/services/placeLists/placeList.js";
import { callApi, join } from "./support/apiUser.js";
import { describeOnEachDatabase } from "./support/eachDatabase.js";
import { findNames, findPlaces } from "./support/placeImports.js";

const OSAKA = { lat: 34.7, lng: 135.5 };

describeOnEachDatabase("place search", (server) => {
  const joinWithShops = async (...rows) => {
    const { places } = readPlaceList(["name,lat,lng,reading,city", ...rows].join("\n"));
    await importPlaces(server.context.db, places, null);
    return join(server.url);
  };

  it("knows well-known shops from the start, at approximate positions", async () => {
    const user = await join(server.url);
    for (const q of ["吉村家", "ヨシムラヤ", "yoshimuraya"]) {
      const [{ name, district, approximate }] = await findPlaces(user, { q });
      assert.deepEqual([name, district, approximate], ["家系総本山 吉村家", "横浜市西区", true]);
    }
  });

  it("gives an imported shop's exact place", async () => {
    const user = await joinWithShops("月影,35.658034,139.701636,つきかげ,渋谷区");
    const [{ id, ...place }] = await findPlaces(user, { q: "ツキカゲ" });
    assert.equal(typeof id, "string");
    assert.deepEqual(place, {
      name: "月影",
      reading: "つきかげ",
      district: "渋谷区",
      lat: 35.658034,
      lng: 139.701636,
      approximate: false,
    });
  });

  it("finds a shop by its district, its town and a reading that nobody listed", async () => {
    const user = await joinWithShops("鶴亀食堂,43.06,141.35,,狸小路");
    const expected = {
      "一蘭 福岡": ["一蘭 本社総本店"],
      "ichiran tokyo": ["一蘭 渋谷店"],
      fuunji: ["風雲児"],
      tsurukame: ["鶴亀食堂"],
      "鶴亀 狸小路": ["鶴亀食堂"],
      "つるかめ sapporo": ["鶴亀食堂"],
      "鶴亀 東京": [],
    };
    for (const [q, names] of Object.entries(expected)) {
      assert.deepEqual(await findNames(user, { q }), names, q);
    }
  });

  it("puts a guessed reading after plain matches, unless it is nearby", async () => {
    const plain = Array.from({ length: 10 }, (_, index) => `ゆきぐも${index},36.${index},139`);
    const user = await joinWithShops("雪雲,34.7,135.5", ...plain);
    assert.ok(!(await findNames(user, { q: "yukigumo", lat: 34, lng: 135 })).includes("雪雲"));
    assert.equal((await findNames(user, { q: "yukigumo", ...OSAKA }))[0], "雪雲");
  });

  it("gives the shops within 3 km, nearest first, when it is given only a position", async () => {
    const user = await joinWithShops("遠,10.03,10", "中,10.02,10", "近,10.001,10,ちかい");
    const here = { lat: 10, lng: 10 };
    for (const query of [here, { ...here, q: " " }]) {
      const places = await findPlaces(user, query);
      assert.deepEqual(
        places.map(({ name, reading }) => [name, reading]),
        [
          ["近", "ちかい"],
          ["中", ""],
        ],
      );
    }
    assert.deepEqual(await findPlaces(user, { lat: -40, lng: -120 }), []);
  });

  it("folds as the diary's search does, and wants every word", async () => {
    const spellings = ["ラ－メン雲", "らぁ麺 雲", "ﾗｰﾒﾝ　雲", "ら～めん雲"];
    const rows = [...spellings, "うどん雲"].map((name, index) => `${name},35.${index},139`);
    const user = await joinWithShops(...rows);
    for (const q of ["ラーメン 雲", "雲　らーめん", "ramen 雲"]) {
      assert.deepEqual((await findNames(user, { q })).sort(), spellings.toSorted(), q);
    }
  });

  it("takes punctuation as plain text, and never matches across name and reading", async () => {
    const user = await joinWithShops("Joe’s (100%),35,139,ジョーズ", "霧島,35,139,きりしま");
    for (const q of ["joe's", "(", "%"]) {
      assert.deepEqual(await findNames(user, { q }), ["Joe’s (100%)"], q);
    }
    for (const q of [".*", "\\", "[", "島き"])
      assert.deepEqual(await findNames(user, { q }), [], q);
  });

  it("gives the nearest ten first, from anywhere on Earth", async () => {
    const spots = fc.record({
      lat: fc.integer({ min: -8900, max: 8900 }).map((value) => value / 100),
      lng: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
    });
    const branches = fc.sample(spots, { numRuns: 1500, seed: 1, unbiased: true });
    const user = await joinWithShops(
      ...branches.map(({ lat, lng }, index) => `鯨軒${index},${lat},${lng}`),
    );
    for (const near of [OSAKA, { lat: 0, lng: 179.99 }, { lat: 89, lng: -20 }]) {
      const metresTo = (places) => places.map((place) => Math.round(metresBetween(near, place)));
      assert.deepEqual(
        metresTo(await findPlaces(user, { q: "鯨軒", ...near })),
        metresTo(branches)
          .sort((a, b) => a - b)
          .slice(0, 10),
      );
    }
  });

  it("puts the shortest name first when it is given no position", async () => {
    const user = await joinWithShops("虹 駅前店,35,139", "虹,36,139", "虹 本店,37,139");
    assert.deepEqual(await findNames(user, { q: "虹" }), ["虹", "虹 本店", "虹 駅前店"]);
  });

  it("refuses a bad question, and one from nobody", async () => {
    const user = await join(server.url);
    const refusals = {
      "": ["required", "q"],
      "q=%20": ["required", "q"],
      "q=a&q=b": ["invalid", "q"],
      [`q=${"a".repeat(201)}`]: ["too_long", "q"],
      "q=a&lat=91&lng=0": ["out_of_range", "lat"],
      "q=a&lat=1&lng=east": ["invalid", "lng"],
      "lat=1": ["invalid", undefined],
      "q=a&lat=1": ["invalid", undefined],
    };
    for (const [query, expected] of Object.entries(refusals)) {
      const { status, code, field } = await user.call("GET", `/places?${query}`);
      assert.deepEqual([status, code, field], [400, ...expected], query);
    }
    for (const path of ["/places?q=a", "/places/credits"]) {
      assert.equal((await callApi(server.url, null, "GET", path)).status, 401);
    }
  });
});
