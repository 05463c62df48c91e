import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { QueryObserver } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { openAccountQueries } from "@/account/accountQueries";
import { TOPICS } from "@/database/topics";

import { listBowls, openMemoryJournal } from "./memoryJournal.js";
import { saveBowl } from "./searchSupport.js";

// A count of the bowls. One is saved between its first read and its answer.
const openOvertakenCount = async (t) => {
  const journal = await openMemoryJournal();
  const sync = { status: createStore(() => ({ isBusy: false })) };
  const { queryClient, close } = await openAccountQueries(journal, sync);
  t.after(close);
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
  const screen = new QueryObserver(queryClient, query);
  t.after(screen.subscribe(() => {}));
  while (queryClient.isFetching()) await setImmediate();
  assert.equal(screen.getCurrentResult().data, 1);
});

test("what was read ahead during a change is read again when it is wanted", async (t) => {
  const [queryClient, query] = await openOvertakenCount(t);
  await queryClient.prefetchQuery(query);
  assert.equal(await queryClient.fetchQuery(query), 1);
});
