import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { METRES_PER_DEGREE } from "@ramen-log/domain/geo/distance";
import fc from "fast-check";

import { addBowl, deleteBowl } from "@/database/bowls";
import { listBowlsAtPins, listPins } from "@/database/pins";
import { findShop, suggestShops } from "@/database/shops";
import { areaAround, isInArea, JAPAN, openCluster } from "@/utils/mapAreas";
import { bowlsAtPins, pinsOfBowls } from "@/utils/pins";

import { openMemoryJournal } from "./memoryJournal.js";

const SHOP = { lat: 35.6585, lng: 139.7015 };
const shifted = (north, east = 0) => ({
  lat: SHOP.lat + north / METRES_PER_DEGREE,
  lng: SHOP.lng + east / METRES_PER_DEGREE,
});

// The first is the newest.
const bowlsOf = (contents) =>
  contents.map((content, index) => ({
    id: randomUUID(),
    shopName: "ラーメン凪",
    stars: 4,
    eatenAt: new Date(Date.UTC(2026, 2, 1) - index * 3_600_000).toISOString(),
    ...content,
  }));

const journalWith = async (bowls) => {
  const journal = await openMemoryJournal();
  await journal.transaction(async (tx) => {
    for (const bowl of bowls) await addBowl(tx, bowl.id, bowl);
  });
  return journal;
};

const idsOf = (bowls) => bowls.map(({ id }) => id);
const summaryOf = (pins) => pins.map(({ shopName, kind, count }) => [shopName, kind, count]);

test("ten bowls at one shop are one pin that lists the ten, wherever the fixes wander", () => {
  const metres = fc.integer({ min: -45, max: 45 });
  const spellings = fc.constantFrom("ラーメン凪", "らーめん 凪", "ﾗｰﾒﾝ凪");
  const visits = fc.array(fc.tuple(spellings, metres, metres), { minLength: 10, maxLength: 10 });
  return fc.assert(
    fc.asyncProperty(visits, async (tuples) => {
      const bowls = bowlsOf(tuples.map(([shopName, ...by]) => ({ shopName, ...shifted(...by) })));
      const journal = await journalWith(bowls);
      const pins = await listPins(journal);
      assert.deepEqual(summaryOf(pins), [[bowls[0].shopName, "own", 10]]);
      assert.deepEqual(idsOf(await listBowlsAtPins(journal, [pins[0].id])), idsOf(bowls));
      assert.deepEqual(summaryOf(pinsOfBowls(bowls)), summaryOf(pins));
      await journal.close();
    }),
    { seed: 4, numRuns: 25 },
  );
});

test("pins, suggestions, a shop's page and a friend's pins agree on what one shop is", () => {
  const visit = fc.record({ metres: fc.nat(2500), placeIsApproximate: fc.boolean() });
  return fc.assert(
    fc.asyncProperty(fc.array(visit, { minLength: 1, maxLength: 10 }), async (visits) => {
      const bowls = bowlsOf(visits.map(({ metres, ...rest }) => ({ ...shifted(metres), ...rest })));
      const journal = await journalWith(bowls);
      const pins = await listPins(journal);
      const shops = await suggestShops(journal, { text: "" });
      const expected = pins.map(({ lat, count }) => [lat, count]);
      assert.deepEqual(
        shops.map(({ lat, bowlCount }) => [lat, bowlCount]),
        expected,
      );
      assert.deepEqual(
        pinsOfBowls(bowls).map(({ lat, count }) => [lat, count]),
        expected,
      );
      for (const [at, { id }] of shops.entries()) {
        assert.deepEqual(
          (await findShop(journal, id)).bowls,
          await listBowlsAtPins(journal, [pins[at].id]),
        );
      }
      await journal.close();
    }),
    { seed: 4, numRuns: 25, examples: [[[0, 200].map((metres) => ({ metres }))]] },
  );
});

test("branches and neighbours keep their own pins, and one favourite makes a pin gold", async () => {
  const bowls = bowlsOf([
    shifted(0),
    shifted(600),
    { shopName: "月影", ...shifted(0) },
    { isFavorite: true, ...shifted(-20) },
  ]);
  const journal = await journalWith(bowls);
  const pins = await listPins(journal);
  assert.deepEqual(summaryOf(pins), [
    ["ラーメン凪", "favourite", 2],
    ["ラーメン凪", "own", 1],
    ["月影", "own", 1],
  ]);
  assert.deepEqual({ lat: pins[0].lat, lng: pins[0].lng }, SHOP);
  assert.deepEqual(idsOf(await listBowlsAtPins(journal, [pins[1].id])), [bowls[1].id]);
});

test("a deleted bowl, or one with no place, is on no pin and no card", async () => {
  const bowls = bowlsOf([{}, SHOP, { ...SHOP, isFavorite: true }]);
  const journal = await journalWith(bowls);
  await journal.transaction((tx) => deleteBowl(tx, bowls[2].id));
  const pins = await listPins(journal);
  assert.deepEqual(summaryOf(pins), [["ラーメン凪", "own", 1]]);
  assert.deepEqual(idsOf(await listBowlsAtPins(journal, [pins[0].id])), [bowls[1].id]);
  assert.deepEqual(await listPins(await journalWith([])), []);
});

test("friends share a blue pin at a shop, even for a favourite", () => {
  const bowls = bowlsOf([
    { friendId: "ben", id: "same", isFavorite: true, ...SHOP },
    { friendId: "chie", ...shifted(30) },
    { friendId: "chie", id: "same", ...shifted(900) },
    { friendId: "chie", lat: null, lng: null },
  ]);
  const pins = pinsOfBowls(bowls.toReversed());
  assert.deepEqual(summaryOf(pins), [
    ["ラーメン凪", "friend", 2],
    ["ラーメン凪", "friend", 1],
  ]);
  assert.deepEqual(bowlsAtPins([pins[0]]), bowls.slice(0, 2));
});

test("an area holds all its points, and is Japan when there are none", () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const points = fc.array(fc.record({ lat: degrees(85), lng: degrees(179) }), { minLength: 1 });
  fc.assert(
    fc.property(points, (all) => all.every((point) => isInArea(point, areaAround(all, 100)))),
    { seed: 4 },
  );
  assert.equal(areaAround([], 100), JAPAN);
  const overDateLine = { lat: 0, lng: 179, latSpan: 10, lngSpan: 10 };
  const spots = [
    [4, -177],
    [6, 179],
    [0, 173],
  ];
  assert.deepEqual(
    spots.map(([lat, lng]) => isInArea({ lat, lng }, overDateLine)),
    [true, false, false],
  );
});

test("a cluster opens as a card only when no zoom would part its pins", () => {
  const outcomeAt = (metres) => {
    let outcome;
    const pins = [
      { id: 1, ...SHOP },
      { id: 2, ...shifted(metres) },
    ];
    openCluster(pins, {
      onPressPins: (ids) => (outcome = ids),
      showArea: () => (outcome = "zoom"),
    });
    return outcome;
  };
  assert.deepEqual([0, 30, 60].map(outcomeAt), [[1, 2], [1, 2], "zoom"]);
});
