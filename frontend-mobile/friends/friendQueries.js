import uniqBy from "lodash/uniqBy";

import { fetchFriendList, fetchSharedBowls } from "@/api/friends";

export const FRIENDS_KEY = "friends";
export const FRIEND_LIST_KEY = [FRIENDS_KEY, "list"];
const SHARED_BOWLS_KEY = [FRIENDS_KEY, "bowls"];
const FRESH_FOR_MS = 60_000;

// A fetch that fails does so at once and leaves the last reply in place, for "Offline" to show.
const KEPT_FOR_OFFLINE = {
  networkMode: "always",
  retry: false,
  gcTime: Infinity,
  staleTime: FRESH_FOR_MS,
  refetchOnReconnect: "always",
  refetchOnWindowFocus: true,
};

// A recent favourite is in both of a friend's lists.
export const distinctBowlsOf = ({ favourites, recent }) => uniqBy([...recent, ...favourites], "id");

// Rows, pins and photos tell a friend's bowl from one's own by its friendId.
export const bowlsOfFriend = (friend, bowls) =>
  bowls.map((bowl) => ({ ...bowl, friendId: friend.id, friendName: friend.displayName }));

const keepOnlyFriends = (queryClient, photos, friends) => {
  const friendIds = friends.map(({ id }) => id);
  queryClient.removeQueries({
    queryKey: SHARED_BOWLS_KEY,
    predicate: ({ queryKey }) => !friendIds.includes(queryKey.at(-1)),
  });
  return photos.keepOnlyFriends(friendIds);
};

// Takes effect without another reply from the server, which may never come.
export const forgetFriend = async (queryClient, { photos }, friendId) => {
  const list = queryClient.getQueryData(FRIEND_LIST_KEY);
  if (!list) return;
  const friends = list.friends.filter(({ id }) => id !== friendId);
  queryClient.setQueryData(FRIEND_LIST_KEY, { ...list, friends });
  await keepOnlyFriends(queryClient, photos, friends);
};

export const sharedBowlsQuery = (account, friendId) => ({
  ...KEPT_FOR_OFFLINE,
  queryKey: [...SHARED_BOWLS_KEY, friendId],
  queryFn: async ({ client: queryClient, signal }) => {
    try {
      const shared = await fetchSharedBowls(account.client, friendId, signal);
      const photoKeys = distinctBowlsOf(shared).flatMap(({ photoKey }) => photoKey ?? []);
      await account.photos.keepOnlyFriendPhotos(friendId, photoKeys);
      return shared;
    } catch (error) {
      if (error.status === 403) await forgetFriend(queryClient, account, friendId);
      throw error;
    }
  },
});

// Each friend's bowls follow the list, so that what is no longer shared does not linger unopened.
export const friendListQuery = (account) => ({
  ...KEPT_FOR_OFFLINE,
  queryKey: FRIEND_LIST_KEY,
  queryFn: async ({ client: queryClient, signal }) => {
    const list = await fetchFriendList(account.client, signal);
    await keepOnlyFriends(queryClient, account.photos, list.friends);
    list.friends.forEach(({ id }) => queryClient.prefetchQuery(sharedBowlsQuery(account, id)));
    return list;
  },
});
