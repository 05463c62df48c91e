import assert from "node:assert/strict";
import { test } from "node:test";

import { changeBowl, deleteBowl } from "@/database/bowls";
import { forgetSearches, listRecentSearches, rememberSearch } from "@/database/recentSearches";
import { listYears, NO_FILTERS } from "@/database/search";
import { createBowlFeed } from "@/search/bowlFeed";

import { daysBack, journalWith, saveBowl } from "./searchSupport.js";

const only = (filters) => ({ ...NO_FILTERS, ...filters });
const idsIn = (feed) => feed.store.getState().bowls.map(({ id }) => id);
const manyBowls = (length) => journalWith(Array.from({ length }, () => ({ memo: "煮干し" })));

const scroll = async (feed, from, to) => {
  const stride = from < to ? 10 : -10;
  for (let row = from; row !== to + stride; row += stride) await feed.scrolledTo(row, row + 6);
};

test("filters narrow the list, with or without words", async () => {
  const { journal, find } = await journalWith([
    { soupType: "miso", stars: 5, memo: "大盛" },
    { soupType: "miso", stars: 3, isFavorite: true },
    { stars: 4, memo: "大盛", eatenAt: "2024-12-31T15:30:00.000Z" },
    { eatenAt: "2021-06-01T03:00:00.000Z" },
  ]);
  assert.deepEqual(await find("", only({ soupType: "miso" })), [0, 1]);
  assert.deepEqual(await find("", only({ leastStars: 4 })), [0, 2]);
  assert.deepEqual(await find("", only({ favouritesOnly: true })), [1]);
  assert.deepEqual(await find("", only({ year: "2025" })), [2]);
  assert.deepEqual(await find("omori", only({ soupType: "miso", leastStars: 4 })), [0]);
  assert.deepEqual(await listYears(journal), ["2026", "2025", "2021"]);
});

test("says how many hits the filters hide", async () => {
  const feed = createBowlFeed((await manyBowls(3)).journal);
  await feed.search("煮干", only({ leastStars: 5 }));
  assert.equal(feed.store.getState().hiddenByFilters, 3);
  await feed.search("味噌", only({ leastStars: 5 }));
  assert.equal(feed.store.getState().hiddenByFilters, 0);
});

test("shows the first page, then the count, then more as the list scrolls", async () => {
  const { journal, ids } = await manyBowls(130);
  const feed = createBowlFeed(journal);
  const seen = [];
  feed.store.subscribe(({ bowls, count }) => seen.push([bowls.length, count]));
  await feed.search("niboshi");
  assert.deepEqual(seen, [
    [50, null],
    [50, 130],
  ]);
  await scroll(feed, 0, 120);
  assert.deepEqual(idsIn(feed), ids);
});

test("an answer that was overtaken is never shown", async () => {
  const { journal, ids } = await journalWith([{ memo: "月" }, { memo: "星" }]);
  const overtaking = {
    query: (sql, params) => {
      feed.search("星");
      return journal.query(sql, params);
    },
  };
  const feed = createBowlFeed(overtaking);
  const seen = [];
  feed.store.subscribe(() => seen.push(idsIn(feed)));
  await feed.search("月");
  assert.deepEqual(seen, [[ids[1]]]);
});

test("far down the list, a change costs one read, and rows above are right on the way back", async () => {
  const { journal, ids } = await manyBowls(600);
  let reads = 0;
  const feed = createBowlFeed({ query: (...call) => (reads++, journal.query(...call)) });
  await scroll(feed, 0, 10);
  await scroll(feed, 10, 500);
  const before = feed.store.getState().bowls;

  const added = await journal.transaction(async (tx) => {
    await changeBowl(tx, ids[502], { stars: 5 });
    await changeBowl(tx, ids[3], { eatenAt: daysBack(504.5) });
    await deleteBowl(tx, ids[100]);
    return saveBowl(tx, { eatenAt: daysBack(-1) });
  });
  reads = 0;
  await feed.refresh();
  const { bowls } = feed.store.getState();
  assert.equal(reads, 1);
  assert.equal(bowls.find(({ id }) => id === ids[502]).stars, 5);
  assert.ok(bowls.includes(before[501]));
  assert.equal(new Set(idsIn(feed)).size, bowls.length);

  await scroll(feed, 500, 0);
  await scroll(feed, 0, 590);
  const rest = ids.filter((id) => id !== ids[3] && id !== ids[100]);
  rest.splice(rest.indexOf(ids[505]), 0, ids[3]);
  assert.deepEqual(idsIn(feed), [added, ...rest]);
});

test("a failed read is reported, and the next one clears it", async () => {
  const { journal, ids } = await manyBowls(1);
  const source = { query: () => Promise.reject(new Error("disk I/O error")) };
  const feed = createBowlFeed(source);
  await feed.refresh();
  assert.match(feed.store.getState().error.message, /disk/);
  source.query = journal.query;
  await feed.refresh();
  assert.deepEqual([feed.store.getState().error, idsIn(feed)], [null, ids]);
});

test("keeps the eight latest searches, each once", async () => {
  const { journal } = await journalWith([]);
  await journal.transaction(async (tx) => {
    for (const query of ["1", "2", "ミソ", ..."345678", " みそ ", "9"])
      await rememberSearch(tx, query);
  });
  assert.deepEqual(await listRecentSearches(journal), ["9", "みそ", ..."876543"]);
  await journal.transaction(forgetSearches);
  assert.deepEqual(await listRecentSearches(journal), []);
});
