import assert from "node:assert/strict";
import { test } from "node:test";

import { InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";

import { changeBowl, deleteBowl } from "@/database/bowls";
import { forgetSearches, listRecentSearches, rememberSearch } from "@/database/recentSearches";
import { listYears, NO_FILTERS } from "@/database/search";
import { bowlFeedQuery, readPastFeed } from "@/search/bowlFeed";

import { daysBack, journalWith, saveBowl } from "./searchSupport.js";

const only = (filters) => ({ ...NO_FILTERS, ...filters });
const idsIn = (feed) => feed.getCurrentResult().data.bowls.map(({ id }) => id);
const manyBowls = (length) => journalWith(Array.from({ length }, () => ({ memo: "煮干し" })));

const openFeed = async (journal, text = "", filters = NO_FILTERS) => {
  const options = { ...bowlFeedQuery(journal, { text, filters }), gcTime: Infinity };
  const feed = new InfiniteQueryObserver(new QueryClient(), options);
  await feed.refetch();
  return feed;
};

const scrollToEnd = async (feed) => {
  while (feed.getCurrentResult().hasNextPage) await feed.fetchNextPage();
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
  const { journal } = await manyBowls(3);
  const hiddenFor = async (text) =>
    (await openFeed(journal, text, only({ leastStars: 5 }))).getCurrentResult().data
      .hiddenByFilters;
  assert.deepEqual([await hiddenFor("煮干"), await hiddenFor("味噌")], [3, 0]);
});

test("shows the first page, then more as the list scrolls", async () => {
  const { journal, ids } = await manyBowls(130);
  const feed = await openFeed(journal, "niboshi");
  assert.deepEqual(idsIn(feed), ids.slice(0, 50));
  await scrollToEnd(feed);
  assert.deepEqual(idsIn(feed), ids);
});

test("far down the list, a change leaves every bowl once and in its place", async () => {
  const { journal, ids } = await manyBowls(600);
  const feed = await openFeed(journal);
  await scrollToEnd(feed);

  const added = await journal.transaction(async (tx) => {
    await changeBowl(tx, ids[502], { stars: 5 });
    await changeBowl(tx, ids[3], { eatenAt: daysBack(504.5) });
    await deleteBowl(tx, ids[100]);
    return saveBowl(tx, { eatenAt: daysBack(-1) });
  });
  const { data } = await feed.refetch();
  assert.equal(data.bowls.find(({ id }) => id === ids[502]).stars, 5);
  const rest = ids.filter((id) => id !== ids[3] && id !== ids[100]);
  rest.splice(rest.indexOf(ids[505]), 0, ids[3]);
  assert.deepEqual(idsIn(feed), [added, ...rest]);
});

test("a failed read is reported, and the next one clears it", async () => {
  const { journal, ids } = await manyBowls(1);
  const source = { ...journal, query: () => Promise.reject(new Error("disk I/O error")) };
  const feed = await openFeed(source);
  assert.match(feed.getCurrentResult().error.message, /disk/);
  source.query = journal.query;
  assert.deepEqual([(await feed.refetch()).error, idsIn(feed)], [null, ids]);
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

test("the next page comes although a refresh is under way, or cuts in", async () => {
  const { journal } = await manyBowls(60);
  const refresh = (feed) => feed.refetch();
  const readOn = (feed) => readPastFeed(feed.getCurrentResult().data, feed.fetchNextPage);
  for (const steps of [
    [refresh, readOn],
    [readOn, refresh],
  ]) {
    const feed = await openFeed(journal);
    await Promise.all(steps.map((step) => step(feed)));
    assert.equal(idsIn(feed).length, 60);
  }
});
