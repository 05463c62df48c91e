import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";

import { QueryClient } from "@tanstack/react-query";

import { createClient } from "@/api/client";
import { listEndings, savedRepliesIn } from "@/database/serverNotes";
import { friendListQuery, FRIENDS_KEY, sharedBowlsQuery } from "@/friends/friendQueries";
import { persistFriendsQueries } from "@/friends/savedFriends";

import { startTestServer } from "../../../backend/test/support/testServer.js";
import { openApiAccount } from "../../../e2e/support/account.js";
import { openMemoryJournal } from "./memoryJournal.js";

const YEAR_MS = 365 * 86_400_000;
const SERVER_TIME = "2026-04-01T03:00:00.000Z";
const options = { timeout: 60_000 };

// Aiko's phone, holding the one bowl of her friend Kenji.
const phoneWithFriend = async (context) => {
  const server = await startTestServer();
  context.after(() => server.close());
  const aiko = await openApiAccount(server.url, "Aiko");
  const kenji = await openApiAccount(server.url, "Kenji");
  await kenji.addBowls([{ shopName: "月影" }]);
  await aiko.befriend(kenji);

  const journal = await openMemoryJournal();
  const photos = { keepOnlyFriends: context.mock.fn(), keepOnlyFriendPhotos: context.mock.fn() };
  const client = createClient({ serverUrl: server.url, getToken: () => aiko.token });
  const account = { client, photos, journal, serverTime: () => SERVER_TIME };
  const list = friendListQuery(account);
  const bowls = sharedBowlsQuery(account, kenji.user.id);
  const launch = async () => {
    const queryClient = new QueryClient();
    await persistFriendsQueries(queryClient, journal);
    return queryClient;
  };
  const untilSaved = async (holds) => {
    while (!holds((await savedRepliesIn(journal).getItem(FRIENDS_KEY)) ?? "")) {
      await pause(10, null, { signal: context.signal });
    }
  };

  const queryClient = await launch();
  await queryClient.fetchQuery(list);
  await untilSaved((saved) => saved.includes("月影"));
  return { aiko, kenji, journal, photos, list, bowls, launch, untilSaved, queryClient };
};

test("the cache outlives a failed fetch, a restart and a year", options, async (context) => {
  const { queryClient, list, bowls, launch, untilSaved } = await phoneWithFriend(context);
  const queryFn = () => Promise.reject(new Error("offline"));
  await queryClient.prefetchQuery({ ...bowls, staleTime: 0, queryFn });
  queryClient.setQueryData(["bowls", "own"], "my own diary");
  queryClient.setQueryData(list.queryKey, (data) => ({ ...data, mark: "saved again" }));
  await untilSaved((saved) => saved.includes("saved again"));

  context.mock.timers.enable({ apis: ["Date"], now: Date.now() + YEAR_MS });
  const relaunched = await launch();
  const { data, error } = relaunched.getQueryState(bowls.queryKey);
  assert.deepEqual([data.recent[0].shopName, error], ["月影", null]);
  assert.equal(relaunched.getQueryData(["bowls", "own"]), undefined);
});

for (const contact of ["list", "bowls"]) {
  test(`an ended friendship is forgotten on fetching the ${contact}`, options, async (context) => {
    const phone = await phoneWithFriend(context);
    await phone.kenji.call("DELETE", `/friends/${phone.aiko.user.id}`);

    const relaunched = await phone.launch();
    await relaunched.prefetchQuery({ ...phone[contact], staleTime: 0 });
    await phone.untilSaved((saved) => !/月影|Kenji/.test(saved));
    assert.deepEqual(phone.photos.keepOnlyFriends.mock.calls.at(-1).arguments, [[]]);
    assert.deepEqual(relaunched.getQueryData(phone.list.queryKey).friends, []);
    const [{ id, endedAt }] = await listEndings(phone.journal, "friendship");
    assert.deepEqual([id, endedAt], [phone.kenji.user.id, SERVER_TIME]);
  });
}

test("a reply in which nothing has ended leaves photos alone", options, async (context) => {
  const { queryClient, list, bowls, kenji, photos, journal } = await phoneWithFriend(context);
  await kenji.addBowls([{ shopName: "凪", photo: true }]);
  for (const query of [list, bowls]) await queryClient.fetchQuery({ ...query, staleTime: 0 });
  assert.equal(queryClient.getQueryData(bowls.queryKey).recent.length, 2);
  assert.deepEqual(
    Object.values(photos).map(({ mock }) => mock.callCount()),
    [1, 1],
  );
  assert.deepEqual(await listEndings(journal, "friendship"), []);
});

test("a damaged cache is dropped and does not stop the app", options, async (context) => {
  const journal = await openMemoryJournal();
  await savedRepliesIn(journal).setItem(FRIENDS_KEY, '{"clientState":');
  context.mock.method(console, "error", () => {});
  context.mock.method(console, "warn", () => {});
  await persistFriendsQueries(new QueryClient(), journal);
  assert.equal(await savedRepliesIn(journal).getItem(FRIENDS_KEY), undefined);
});
