import difference from "lodash/difference";
import mapValues from "lodash/mapValues";

import { fetchFriendList, fetchSharedBowls } from "@/api/friends";
import { noteEndings } from "@/database/serverNotes";
import { distinctBowlsOf } from "@/friends/sharedBowls";

export const FRIENDS_KEY = "friends";
export const FRIEND_LIST_KEY = [FRIENDS_KEY, "list"];
const SHARED_BOWLS_KEY = [FRIENDS_KEY, "bowls"];
const FRESH_FOR_MS = 60_000;
const UNSEEN_BOWLS_FRESH_FOR_MS = 5 * 60_000;

const SOON_MS = 3000;
const soonAfterFailureOr = (ms) => (query) => (query.state.error ? SOON_MS : ms);

// Each is a refetchInterval, for what an open screen shows.
export const REFRESH = {
  list: SOON_MS,
  badge: 20_000,
  oneFriend: soonAfterFailureOr(15_000),
  allFriends: soonAfterFailureOr(60_000),
};

// A fetch that fails does so at once and leaves the last reply in place, for "Offline" to show.
const KEPT_FOR_OFFLINE = {
  networkMode: "always",
  retry: false,
  gcTime: Infinity,
  staleTime: FRESH_FOR_MS,
  refetchOnReconnect: "always",
  refetchOnWindowFocus: true,
};

const idsOf = (people) => people.map(({ id }) => id);
const photoKeysOf = (shared) => distinctBowlsOf(shared).flatMap(({ photoKey }) => photoKey ?? []);

// The people whose friendship or request has ended. A former friend may have asked again since.
const endedBetween = (before, list) => [
  ...difference(idsOf(before.friends), idsOf(list.friends)),
  ...difference(idsOf([...before.incoming, ...before.outgoing]), idsOf(Object.values(list).flat())),
];

// Photos are left alone unless something has ended: removing any restarts downloads under way.
const forgetWhatEnded = async (queryClient, { journal, photos, serverTime }, list) => {
  const before = queryClient.getQueryData(FRIEND_LIST_KEY);
  if (before) {
    const endedIds = endedBetween(before, list);
    if (endedIds.length === 0) return;
    await noteEndings(journal, "friendship", endedIds, serverTime());
  }
  const friendIds = idsOf(list.friends);
  await photos.keepOnlyFriends(friendIds);
  queryClient.setQueryData(FRIEND_LIST_KEY, list);
  queryClient.removeQueries({
    queryKey: SHARED_BOWLS_KEY,
    predicate: ({ queryKey }) => !friendIds.includes(queryKey.at(-1)),
  });
};

// Takes effect without another reply from the server, which may never come.
export const forgetPerson = async (queryClient, account, userId) => {
  await queryClient.cancelQueries({ queryKey: FRIEND_LIST_KEY });
  const before = queryClient.getQueryData(FRIEND_LIST_KEY);
  if (!before) return;
  const list = mapValues(before, (people) => people.filter(({ id }) => id !== userId));
  await forgetWhatEnded(queryClient, account, list);
};

export const sharedBowlsQuery = (account, friendId) => ({
  ...KEPT_FOR_OFFLINE,
  queryKey: [...SHARED_BOWLS_KEY, friendId],
  queryFn: async ({ client: queryClient, queryKey, signal }) => {
    const shared = await fetchSharedBowls(account.client, friendId, signal).catch(async (error) => {
      if (error.status === 403) await forgetPerson(queryClient, account, friendId);
      throw error;
    });
    const [before, photoKeys] = [queryClient.getQueryData(queryKey), photoKeysOf(shared)];
    if (!before || difference(photoKeysOf(before), photoKeys).length > 0) {
      await account.photos.keepOnlyFriendPhotos(friendId, photoKeys);
    }
    return shared;
  },
});

// Each friend's bowls follow the list, so that what is no longer shared does not linger unopened.
export const friendListQuery = (account) => ({
  ...KEPT_FOR_OFFLINE,
  queryKey: FRIEND_LIST_KEY,
  queryFn: async ({ client: queryClient, signal }) => {
    const list = await fetchFriendList(account.client, signal);
    await forgetWhatEnded(queryClient, account, list);
    for (const { id } of list.friends) {
      const staleTime = UNSEEN_BOWLS_FRESH_FOR_MS;
      queryClient.prefetchQuery({ ...sharedBowlsQuery(account, id), staleTime });
    }
    return list;
  },
});
