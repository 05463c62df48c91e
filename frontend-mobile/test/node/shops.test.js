import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { METRES_PER_DEGREE } from "@ramen-log/domain/geo/distance";
import { InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";

import { addBowl, changeBowl, deleteBowl } from "@/database/bowls";
import { NO_FILTERS } from "@/database/search";
import { editAlike, findCorrection, listUnplaced, undoEditAlike } from "@/database/shopEdits";
import { summariseShopsOfYear } from "@/database/shopLists";
import {
  findEarlierVisits,
  findNearestShop,
  findShop,
  findShopAt,
  listShopDishes,
  suggestShops,
} from "@/database/shops";
import { readFirstShops, shopFeedQuery } from "@/search/shopFeed";

import { listBowls, openMemoryJournal } from "./memoryJournal.js";

const IDS = Array.from({ length: 5 }, () => randomUUID());
const north = (metres) => ({ lat: 35.68 + metres / METRES_PER_DEGREE, lng: 139.76 });
const day = (number) => new Date(Date.UTC(2026, 0, number)).toISOString();

// Oldest first, a day apart.
const journalOf = async (bowls) => {
  const journal = await openMemoryJournal();
  await journal.transaction(async (tx) => {
    for (const [index, bowl] of bowls.entries()) {
      await addBowl(tx, bowl.id ?? randomUUID(), { stars: 3, eatenAt: day(index + 1), ...bowl });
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

test("suggestions know readings and towns, put plain matches first, and ignore memos", async () => {
  const [shibuya, hakata] = [
    { lat: 35.661, lng: 139.701 },
    { lat: 33.593, lng: 130.405 },
  ];
  const journal = await journalOf([
    { shopName: "むさし坊" },
    { shopName: "麺屋武蔵" },
    { shopName: "月影", shopReading: "ムーンライト", memo: "むさしより好き" },
    { shopName: "一蘭", ...hakata },
    { shopName: "一蘭", ...shibuya },
  ]);
  assert.deepEqual(await namesFor(journal, "musashi"), ["むさし坊", "麺屋武蔵"]);
  assert.deepEqual(await namesFor(journal, "むーんらいと"), ["月影"]);
  assert.deepEqual(await namesFor(journal, "福岡"), []);
  const latsFor = async (text, near) =>
    (await suggestShops(journal, { text, near })).map(({ lat }) => lat);
  assert.deepEqual(await latsFor("一蘭 福岡", shibuya), [hakata.lat]);
  assert.deepEqual(await latsFor("ichiran tokyo"), [shibuya.lat]);
  assert.deepEqual(await latsFor("ichiran", hakata), [hakata.lat, shibuya.lat]);
});

test("a typed name gives the ten latest of its many matches, and a nearby one however old", async () => {
  const chain = Array.from({ length: 30 }, (_, index) => ({ shopName: `山岡家 ${index}` }));
  const journal = await journalOf([{ shopName: "山岡家 近所", ...north(10) }, ...chain]);
  const latest = chain
    .slice(-10)
    .reverse()
    .map(({ shopName }) => shopName);
  assert.deepEqual(await namesFor(journal, "山岡"), latest);
  assert.deepEqual(await namesFor(journal, "yamaoka", north(0)), [
    "山岡家 近所",
    ...latest.slice(0, 9),
  ]);
});

test("suggestions and the list follow each change of a bowl", async () => {
  const journal = await journalOf([{ id: IDS[0], shopName: "月影" }]);
  const expectVisits = async (expected) => {
    const suggested = await suggestShops(journal, { text: "月" });
    const { shops: listed } = await readFirstShops(journal, { text: "月" }, "best");
    for (const shops of [suggested, listed]) {
      assert.deepEqual(
        shops.map(({ shopName, visits }) => `${shopName} ${visits}`),
        expected,
      );
    }
  };
  await expectVisits(["月影 1"]);
  await journal.transaction((tx) =>
    addBowl(tx, IDS[1], { shopName: "月影", stars: 3, eatenAt: day(5) }),
  );
  await expectVisits(["月影 2"]);
  await journal.transaction((tx) => changeBowl(tx, IDS[1], { shopName: "月光" }));
  await expectVisits(["月光 1", "月影 1"]);
  await journal.transaction((tx) => deleteBowl(tx, IDS[0]));
  await expectVisits(["月光 1"]);
});

test("spellings that fold alike are one shop, and far branches stay apart", async () => {
  const journal = await journalOf([
    { shopName: "イチラン", ...north(5000) },
    { shopName: "いちらん", ...north(0) },
    { shopName: "ｲﾁﾗﾝ", ...north(120), stars: 2 },
    { shopName: "イチラン", soupType: "tonkotsu", stars: 5 },
  ]);
  const [near, far, ...others] = await suggestShops(journal, { text: "", near: north(0) });
  assert.deepEqual([near.visits, near.last.stars, near.last.soupType], [3, 5, "tonkotsu"]);
  assert.deepEqual([near.lat, far.lat, far.visits], [north(120).lat, north(5000).lat, 1]);
  assert.deepEqual(others, []);

  const earlier = (eatenAt) =>
    findEarlierVisits(journal, { shopName: "いちらん", ...north(0), eatenAt });
  const { visits, last } = await earlier(day(4));
  assert.deepEqual([visits, last.stars], [2, 2]);
  assert.equal(await earlier(day(2)), null);
});

test("a shop is filled in only when it alone lies within 50 m of a good fix", async () => {
  const journal = await journalOf([
    { shopName: "here", ...north(20) },
    { shopName: "further", ...north(60) },
    { shopName: "no place" },
    { shopName: "roughly here", ...north(0), placeIsApproximate: true },
    { shopName: "自宅", ...north(-100) },
  ]);
  const nameAt = async (find, metres, accuracy) =>
    (await find(journal, { ...north(metres), accuracy }))?.shopName ?? null;
  assert.equal(await nameAt(findShopAt, 0, 15), "here");
  assert.equal(await nameAt(findShopAt, 30, 15), null);
  assert.equal(await nameAt(findShopAt, 0, 100), null);

  assert.equal(await nameAt(findNearestShop, 50, 100), "further");
  assert.equal(await nameAt(findNearestShop, -90, 15), "here");
  assert.equal(await nameAt(findNearestShop, 0, 1400), null);
  assert.equal(await nameAt(findNearestShop, 400, 15), null);
});

const hoursInto = (number, hours) =>
  new Date(Date.parse(day(number)) + hours * 3_600_000).toISOString();

test("a second bowl at one sitting is the same visit, and a bowl is never its own history", async () => {
  const shop = { shopName: "月影", ...north(0) };
  const journal = await journalOf([
    { ...shop, id: IDS[0], dish: "塩そば", stars: 5, soupType: "shio", soupTags: ["あっさり"] },
    { ...shop, id: IDS[1], dish: "つけ麺", eatenAt: hoursInto(2, 0) },
    { ...shop, ...north(9000), dish: "支店限定" },
  ]);
  const earlierAt = (eatenAt, id) => findEarlierVisits(journal, { ...shop, eatenAt, id });
  const summaryOf = ({ visits, last }) => [visits, last.dish, last.eatenAt];
  assert.deepEqual(summaryOf(await earlierAt(hoursInto(2, 0.5))), [1, "塩そば", day(1)]);
  assert.deepEqual(summaryOf(await earlierAt(hoursInto(2, 7))), [2, "つけ麺", day(2)]);
  assert.deepEqual(summaryOf(await earlierAt(day(9), IDS[1])), [1, "塩そば", day(1)]);
  assert.equal(await earlierAt(hoursInto(1, 1)), null);

  assert.deepEqual(
    (await listShopDishes(journal, shop)).map((one) => [
      one.dish,
      one.averageStars,
      one.soupType,
      one.soupTags,
    ]),
    [
      ["塩そば", 5, "shio", ["あっさり"]],
      ["つけ麺", 3, "other", []],
    ],
  );
});

const DIARY = [
  { shopName: "常連", soupType: "miso", stars: 3, eatenAt: "2025-06-01T03:00:00.000Z" },
  { shopName: "常連", soupType: "miso", stars: 4 },
  { shopName: "常連", soupType: "shio", stars: 5 },
  { shopName: "名店", soupType: "miso", stars: 5, ...north(0) },
  { shopName: "名店", soupType: "miso", stars: 4, ...north(0), eatenAt: hoursInto(4, 0.3) },
  { shopName: "名店", soupType: "shio", stars: 2, ...north(9000) },
  { shopName: "自宅", soupType: "miso", stars: 5 },
  { shopName: "お土産", soupType: "miso", stars: 5, atHome: true },
];
const figuresOf = (shops) => shops.map((shop) => [shop.shopName, shop.visits, shop.averageStars]);

test("the list names each shop once, by the bowls that match, and leaves out home", async () => {
  const journal = await journalOf(DIARY);
  const list = async (text, filters, order) =>
    figuresOf(
      (await readFirstShops(journal, { text, filters: { ...NO_FILTERS, ...filters } }, order))
        .shops,
    );
  const bestMiso = [
    ["名店", 1, 4.5],
    ["常連", 2, 3.5],
  ];
  assert.deepEqual(await list("", { soupType: "miso" }, "best"), bestMiso);
  assert.deepEqual(await list("味噌", {}, "visits"), bestMiso.toReversed());
  assert.deepEqual(await list("", {}, "visits"), [
    ["常連", 3, 4],
    ["名店", 1, 4.5],
    ["名店", 1, 2],
  ]);
  assert.deepEqual(await list("あ".repeat(201), {}, "best"), []);
});

test("the list says that filters hide only the bowls that clearing them would show", async () => {
  const journal = await journalOf(DIARY);
  const filters = { ...NO_FILTERS, favouritesOnly: true };
  const hiddenFor = async (text) =>
    (await readFirstShops(journal, { text, filters }, "best")).hiddenByFilters;
  assert.deepEqual([await hiddenFor("常連"), await hiddenFor("自宅")], [3, 0]);
});

test("a listed shop has its reading and place although the bowls that match lack them", async () => {
  const journal = await journalOf([
    { shopName: "雪洞", soupType: "miso", eatenAt: "2019-06-01T03:00:00.000Z" },
    { shopName: "雪洞", soupType: "shio", shopReading: "ぼんぼり", ...north(0) },
  ]);
  const { shops } = await readFirstShops(journal, { text: "miso", filters: NO_FILTERS }, "best");
  const { mostVisited } = await summariseShopsOfYear(journal, "2019");
  for (const [{ shopReading, lat, lng, visits }] of [shops, mostVisited]) {
    assert.deepEqual([shopReading, { lat, lng }, visits], ["ぼんぼり", north(0), 1]);
  }
});

test("the stand-in stars of unrated bowls count in no average", async () => {
  const journal = await journalOf([
    { shopName: "凪", dish: "並", stars: 5, id: IDS[0] },
    { shopName: "凪", dish: "並", soupTags: ["unrated"] },
    ...Array(3).fill({ shopName: "凪", dish: "特製", soupTags: ["煮干し", "未評価"] }),
    { shopName: "月影", stars: 1 },
    { shopName: "星", soupTags: ["unrated"] },
  ]);
  const { shops } = await readFirstShops(journal, { text: "", filters: NO_FILTERS }, "best");
  assert.deepEqual(figuresOf(shops), [
    ["凪", 5, 5],
    ["月影", 1, 1],
    ["星", 1, null],
  ]);
  assert.deepEqual(
    (await findShop(journal, IDS[0])).dishes.map(({ dish, averageStars }) => [dish, averageStars]),
    [
      ["並", 5],
      ["特製", null],
    ],
  );
});

test("the list of shops comes in pages", async () => {
  const names = Array.from({ length: 120 }, (_, index) => `shop ${index}`);
  const journal = await journalOf(names.map((shopName) => ({ shopName })));
  const query = shopFeedQuery(journal, { text: "", filters: NO_FILTERS }, "best");
  const list = new InfiniteQueryObserver(new QueryClient(), { ...query, gcTime: Infinity });
  assert.equal((await list.refetch()).data.shops.length, 50);
  await list.fetchNextPage();
  const { total, shops } = (await list.fetchNextPage()).data;
  assert.equal(total, 120);
  // A list asks for more whenever its rows change, so at the end they must stay the very same.
  assert.equal((await list.fetchNextPage()).data.shops, shops);
  assert.deepEqual(
    shops.map(({ shopName }) => shopName),
    names.toReversed(),
  );
});

test("a year counts its shops, those that were new, and its most visited", async () => {
  const journal = await journalOf(DIARY);
  const { shopCount, newShopCount, mostVisited } = await summariseShopsOfYear(journal, "2026");
  assert.deepEqual([shopCount, newShopCount], [3, 2]);
  assert.deepEqual(figuresOf(mostVisited), [
    ["常連", 2, 4.5],
    ["名店", 1, 4.5],
    ["名店", 1, 2],
  ]);
  assert.deepEqual(await summariseShopsOfYear(journal, "2020"), {
    shopCount: 0,
    newShopCount: 0,
    mostVisited: [],
  });
});

const MISSPELT = [
  { id: IDS[0], shopName: "一蘭", shopReading: "いちらん", ...north(0) },
  { id: IDS[1], shopName: "一欄", ...north(80) },
  { id: IDS[2], shopName: "一 欄", ...north(90) },
  { id: IDS[3], shopName: "一欄", ...north(70) },
  { id: IDS[4], shopName: "一欄", ...north(9000) },
];
const storedNames = async (journal) =>
  (await listBowls(journal)).map(({ shopName }) => shopName).reverse();

test("renaming to a neighbour's name merges the two, and Undo parts them as they were", async () => {
  const journal = await journalOf(MISSPELT);
  const ids = (await findShop(journal, IDS[1])).bowls.map(({ id }) => id);
  const names = { shopName: "一蘭", shopReading: "いちらん" };
  const before = await journal.transaction((tx) => editAlike(tx, ids, names));
  assert.deepEqual(await storedNames(journal), ["一蘭", "一蘭", "一蘭", "一蘭", "一欄"]);
  assert.equal((await findShop(journal, IDS[1])).visits, 4);

  await journal.transaction((tx) => undoEditAlike(tx, before, names));
  assert.deepEqual(
    await storedNames(journal),
    MISSPELT.map(({ shopName }) => shopName),
  );
  assert.equal((await findShop(journal, IDS[1])).shopReading, "");
});

test("Undo leaves what has changed since, and a refused name changes nothing", async () => {
  const journal = await journalOf(MISSPELT);
  const rename = (shopName) =>
    journal.transaction((tx) => editAlike(tx, IDS.slice(1, 4), { shopName }));
  await assert.rejects(rename("長".repeat(61)));
  const before = await rename("新");
  await journal.transaction(async (tx) => {
    await changeBowl(tx, IDS[1], { shopName: "別" });
    await deleteBowl(tx, IDS[3]);
    await undoEditAlike(tx, before, { shopName: "新" });
  });
  assert.deepEqual(await storedNames(journal), ["一蘭", "別", "一 欄", "一欄"]);
  assert.equal(await findShop(journal, IDS[3]), null);
});

test("correcting one bowl's name is offered for the rest of its branch, unless the bowl moved", async () => {
  const correct = async (at, changes) => {
    const journal = await journalOf(MISSPELT);
    await journal.transaction((tx) => changeBowl(tx, IDS[at], changes));
    return findCorrection(journal, MISSPELT[at]);
  };
  const names = { shopName: "一蘭" };
  assert.deepEqual(await correct(1, names), { ids: [IDS[3], IDS[2]], names });
  assert.equal(await correct(1, { memo: "うまい" }), null);
  assert.equal(await correct(1, { ...names, ...north(5000) }), null);
  assert.equal(await correct(1, { shopName: "自宅", atHome: true }), null);
  assert.equal(await correct(4, names), null);
});

test("a shop's place is on offer for its bowls with none, but never a home's or for a takeaway", () => {
  const imported = { shopName: "月影", lat: null, lng: null };
  const takeaway = { ...imported, soupTags: ["テイクアウト"] };
  const visit = { ...imported, ...north(0) };
  assert.deepEqual(listUnplaced([takeaway, visit, imported]), [imported]);
  assert.deepEqual(listUnplaced([{ ...visit, atHome: true }, imported]), []);
  assert.deepEqual(listUnplaced([imported, imported]), []);
});
