import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { METRES_PER_DEGREE } from "@ramen-log/domain/geo/distance";

import { addBowl } from "@/database/bowls";
import { findEarlierVisits, suggestShops } from "@/database/shops";
import { listMostUsedTags } from "@/database/tags";
import { shopAtFix } from "@/utils/draftRules";
import { tagsOnOffer } from "@/utils/tagRules";

import { openMemoryJournal } from "./memoryJournal.js";

const north = (metres) => ({ lat: 35.68 + metres / METRES_PER_DEGREE, lng: 139.76 });
const day = (number) => new Date(Date.UTC(2026, 0, number)).toISOString();

// Oldest first, a day apart.
const journalOf = async (bowls) => {
  const journal = await openMemoryJournal();
  await journal.transaction(async (tx) => {
    for (const [index, bowl] of bowls.entries()) {
      await addBowl(tx, randomUUID(), { stars: 3, eatenAt: day(index + 1), ...bowl });
    }
  });
  return journal;
};
const namesFor = async (journal, text, near) =>
  (await suggestShops(journal, { text, near })).map(({ shopName }) => shopName);

test("shops come nearest first, then most recent", async () => {
  const journal = await journalOf([
    { shopName: "next door", ...north(30) },
    { shopName: "down the road", ...north(900) },
    { shopName: "other city", ...north(400_000) },
    { shopName: "no place" },
  ]);
  const byDistance = ["next door", "down the road", "no place", "other city"];
  assert.deepEqual(await namesFor(journal, "", north(0)), byDistance);
  assert.deepEqual((await namesFor(journal, "", null)).slice(0, 2), ["no place", "other city"]);
});

test("an old neighbour is offered ahead of many recent shops", async () => {
  const recent = Array.from({ length: 30 }, (_, index) => ({ shopName: `shop ${index}` }));
  const journal = await journalOf([{ shopName: "neighbour", ...north(10) }, ...recent]);
  assert.deepEqual((await namesFor(journal, "", north(0))).slice(0, 2), ["neighbour", "shop 29"]);
});

test("typing narrows the shops under the folding of search", async () => {
  const journal = await journalOf(
    ["ﾗｰﾒﾝ ＳＯＲＡ", "らぁ麺 星", "100% 煮干"].map((shopName) => ({ shopName, ...north(5) })),
  );
  assert.deepEqual(await namesFor(journal, "ラーメン"), ["らぁ麺 星", "ﾗｰﾒﾝ ＳＯＲＡ"]);
  assert.deepEqual(await namesFor(journal, "ramen sora", north(0)), ["ﾗｰﾒﾝ ＳＯＲＡ"]);
  assert.deepEqual(await namesFor(journal, "%"), ["100% 煮干"]);
  assert.deepEqual(await namesFor(journal, "a ".repeat(30)), ["ﾗｰﾒﾝ ＳＯＲＡ"]);
});

test("spellings that fold alike are one shop, and far branches stay apart", async () => {
  const journal = await journalOf([
    { shopName: "イチラン", ...north(5000) },
    { shopName: "いちらん", ...north(0) },
    { shopName: "ｲﾁﾗﾝ", ...north(120), stars: 2 },
    { shopName: "イチラン", soupType: "tonkotsu", stars: 5 },
  ]);
  const [near, far, ...others] = await suggestShops(journal, { text: "", near: north(0) });
  assert.deepEqual([near.visits, near.stars, near.soupType], [3, 5, "tonkotsu"]);
  assert.deepEqual([near.lat, far.lat, far.visits], [north(120).lat, north(5000).lat, 1]);
  assert.deepEqual(others, []);

  const earlier = (eatenAt) =>
    findEarlierVisits(journal, { shopName: "いちらん", ...north(0), eatenAt });
  const { visits, stars } = await earlier(day(4));
  assert.deepEqual([visits, stars], [2, 2]);
  assert.equal(await earlier(day(2)), null);
});

test("a shop is filled in only when it alone lies within 50 m of a good fix", () => {
  const [here, nextDoor, further] = [north(20), north(-45), north(60)];
  const fix = { ...north(0), accuracy: 15 };
  assert.equal(shopAtFix([here, further, { lat: null, lng: null }], fix), here);
  assert.equal(shopAtFix([here, nextDoor], fix), null);
  assert.equal(shopAtFix([here], { ...fix, accuracy: 120 }), null);
});

test("the user's most used tags lead, and a ready-made tag is offered in one language", async () => {
  const journal = await journalOf([
    { shopName: "a", soupTags: ["こってり", "海苔増し"] },
    { shopName: "b", soupTags: ["海苔増し"] },
  ]);
  const mostUsed = await listMostUsedTags(journal);
  const offered = tagsOnOffer({ chosen: ["mine", "Rich"], mostUsed, language: "en" });
  assert.deepEqual(offered.slice(0, 4), ["mine", "海苔増し", "こってり", "light"]);
});
