import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useQueries, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { friendListQuery, FRIENDS_KEY, REFRESH, sharedBowlsQuery } from "@/friends/friendQueries";
import { bowlsOfFriend, distinctBowlsOf } from "@/friends/sharedBowls";
import { useIsOnline } from "@/hooks/sync/useSyncState";

const NO_FRIENDS = [];
const STALE_ON_SHOW = { queryKey: [FRIENDS_KEY], stale: true, type: "active" };

// All that friends share, each friend's recent bowls first. `bowls` changes only with its content.
// With `isLive`, it is fetched again and again while its screen is in front.
export const useFriendsBowls = (enabled, { isLive = true } = {}) => {
  const account = useAccount();
  const isOnline = useIsOnline();
  const refreshes = useIsFocused() && isLive;
  const list = useQuery({
    ...friendListQuery(account),
    enabled,
    refetchInterval: refreshes && REFRESH.list,
  });
  const friends = (enabled && list.data?.friends) || NO_FRIENDS;
  const { bowls, hasFailed } = useQueries({
    queries: friends.map(({ id }) => ({
      ...sharedBowlsQuery(account, id),
      refetchInterval: refreshes && REFRESH.allFriends,
    })),
    combine: useCallback(
      (results) => ({
        bowls: friends.flatMap((friend, index) => {
          const shared = results[index]?.data;
          return shared ? bowlsOfFriend(friend, distinctBowlsOf(shared)) : [];
        }),
        hasFailed: results.some(({ isError }) => isError),
      }),
      [friends],
    ),
  });

  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      if (enabled) queryClient.refetchQueries(STALE_ON_SHOW, { cancelRefetch: false });
    }, [enabled, queryClient]),
  );
  return { bowls, isOffline: enabled && (!isOnline || list.isError || hasFailed) };
};
