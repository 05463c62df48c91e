import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { METRES_PER_DEGREE } from "../geo/distance.js";
import { groupByShop, isExact, isSameShop } from "../shops/sameShop.js";
import { countVisits, listDishes, shopsOf } from "../shops/summary.js";

const NOWHERE = { lat: null, lng: null };
const north = (metres) => ({ lat: 35.68 + metres / METRES_PER_DEGREE, lng: 139.76 });
const roughly = (metres) => ({ ...north(metres), placeIsApproximate: true });
const hoursAgo = (hours) => new Date(Date.UTC(2026, 5, 1) - hours * 3_600_000).toISOString();

// Newest first, a day apart. A bowl's id is its index.
const bowlsOf = (contents) =>
  contents.map((content, id) => ({
    id,
    shopName: "月影",
    stars: 3,
    soupTags: [],
    eatenAt: hoursAgo(24 * id),
    ...content,
  }));
const idsByShop = (bowls) => groupByShop(bowls).map((shop) => shop.map(({ id }) => id));
const shopsAt = (...contents) => idsByShop(bowlsOf(contents));

test("visits 200 m apart are one shop, and a branch 600 m away is another", () => {
  assert.deepEqual(shopsAt(north(0), north(800), north(200)), [[0, 2], [1]]);
});

test("spellings that fold alike are one shop, and a neighbour is not", () => {
  const names = ["ラーメン凪", "らーめん 凪", "ラーメン凪 別館", "ﾗｰﾒﾝ凪"];
  assert.deepEqual(shopsAt(...names.map((shopName) => ({ shopName, ...north(0) }))), [
    [0, 1, 3],
    [2],
  ]);
});

test("a bowl with no place counts for the branch that was visited last", () => {
  assert.deepEqual(shopsAt(NOWHERE, north(5000), north(0), NOWHERE), [[0, 1, 3], [2]]);
  assert.deepEqual(shopsAt(NOWHERE, NOWHERE), [[0, 1]]);
});

test("an approximate place joins the nearest branch, and never links two", () => {
  assert.deepEqual(shopsAt(roughly(900), north(0), north(1500), roughly(9000)), [[0, 2], [1], [3]]);
  const [shop] = shopsOf(bowlsOf([roughly(900), north(0)]));
  assert.deepEqual([shop.lat, shop.visits], [north(0).lat, 2]);
});

test("each bowl has one shop, whatever the order, and exact bowls of one shop are never parted", () => {
  const metres = fc.nat(3000);
  const content = fc
    .tuple(
      fc.constantFrom("月影", "ツキカゲ", "つきかげ"),
      fc.oneof(metres.map(north), metres.map(north), metres.map(roughly), fc.constant(NOWHERE)),
    )
    .map(([shopName, place]) => ({ shopName, ...place }));
  fc.assert(
    fc.property(fc.array(content, { maxLength: 40, size: "max" }), (contents) => {
      const bowls = bowlsOf(contents);
      const shops = idsByShop(bowls);
      assert.deepEqual(idsByShop(bowls.toReversed()), shops);
      assert.deepEqual(
        shops.flat().sort((a, b) => a - b),
        [...bowls.keys()],
      );
      const shopOf = ({ id }) => shops.find((ids) => ids.includes(id));
      const exact = bowls.filter(isExact);
      for (const bowl of exact) {
        const together = exact.filter((other) => other !== bowl && shopOf(other) === shopOf(bowl));
        const near = exact.filter((other) => other !== bowl && isSameShop(bowl, other));
        assert.ok(near.every((other) => together.includes(other)));
        assert.equal(near.length > 0, together.length > 0);
      }
    }),
    { seed: 12 },
  );
});

test("two bowls at one sitting are one visit, and lunch and dinner are two", () => {
  const visitsAt = (...hours) => countVisits(hours.map((ago) => ({ eatenAt: hoursAgo(ago) })));
  assert.deepEqual(
    [visitsAt(0, 0), visitsAt(0, 0.4), visitsAt(0, 6, 6.2), visitsAt()],
    [1, 1, 2, 0],
  );
});

test("dishes come best first, each once, as they were last time", () => {
  const dishes = listDishes(
    bowlsOf([
      { dish: "つけ麺", stars: 3, soupType: "tsukemen" },
      { dish: "特製ラーメン", stars: 4, soupType: "shoyu" },
      { dish: "" },
      { dish: "特製 らーめん", stars: 5, soupType: "other" },
    ]),
  );
  assert.deepEqual(
    dishes.map((one) => [one.dish, one.averageStars, one.count, one.soupType]),
    [
      ["特製ラーメン", 4.5, 2, "shoyu"],
      ["つけ麺", 3, 1, "tsukemen"],
    ],
  );
});
