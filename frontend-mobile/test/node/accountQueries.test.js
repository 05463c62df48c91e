import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { InfiniteQueryObserver, QueryObserver } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { openAccountQueries } from "@/account/accountQueries";
import { prepareSearch } from "@/database/searchWords";
import { TOPICS } from "@/database/topics";
import { bowlFeedQuery } from "@/search/bowlFeed";

import { listBowls, openMemoryJournal } from "./memoryJournal.js";
import { saveBowl } from "./searchSupport.js";

const openQueries = async (t) => {
  const journal = await openMemoryJournal();
  const sync = { status: createStore(() => ({ isBusy: false })) };
  const { queryClient, close } = await openAccountQueries(journal, sync);
  t.after(close);
  return { journal, queryClient };
};

const shownInTheEnd = async (t, queryClient, screen) => {
  t.after(screen.subscribe(() => {}));
  while (queryClient.isFetching()) await setImmediate();
  return screen.getCurrentResult().data;
};

// A count of the bowls. One is saved between its first read and its answer.
const openOvertakenCount = async (t) => {
  const { journal, queryClient } = await openQueries(t);
  const queryFn = async () => {
    const { length } = await listBowls(journal);
    if (length === 0) await journal.transaction(saveBowl);
    return length;
  };
  const queryKey = [TOPICS.bowls, "count"];
  return [queryClient, { queryKey, queryFn, staleTime: Infinity, gcTime: Infinity }];
};

test("a change during a screen's first read still reaches that screen", async (t) => {
  const [queryClient, query] = await openOvertakenCount(t);
  assert.equal(await shownInTheEnd(t, queryClient, new QueryObserver(queryClient, query)), 1);
});

test("a search that waits behind a write finds the new name", async (t) => {
  const { journal, queryClient } = await openQueries(t);
  await prepareSearch(journal);
  const saving = journal.transaction((tx) => saveBowl(tx, { shopName: "武蔵" }));
  const screen = new InfiniteQueryObserver(
    queryClient,
    bowlFeedQuery(journal, { text: "musashi" }),
  );
  const { bowls } = await shownInTheEnd(t, queryClient, screen);
  assert.deepEqual(
    bowls.map(({ id }) => id),
    [await saving],
  );
});

test("what was read ahead during a change is read again when it is wanted", async (t) => {
  const [queryClient, query] = await openOvertakenCount(t);
  await queryClient.prefetchQuery(query);
  assert.equal(await queryClient.fetchQuery(query), 1);
});
