import { useFocusEffect } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { friendListQuery, FRIENDS_KEY, sharedBowlsQuery } from "@/friends/friendQueries";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { usePullToRefresh } from "@/hooks/sync/usePullToRefresh";

// Fetched again each time its screen comes to the front. A server that refuses counts as offline.
const useFreshOnFocus = (options) => {
  const { data, error, refetch } = useQuery(options);
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const pull = usePullToRefresh(() => queryClient.invalidateQueries({ queryKey: [FRIENDS_KEY] }));
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return { data, error, refetch, pull, isOffline: !isOnline || Boolean(error) };
};

export const useFriendList = () => useFreshOnFocus(friendListQuery(useAccount()));

export const useSharedBowls = (friendId) =>
  useFreshOnFocus(sharedBowlsQuery(useAccount(), friendId));

// The tab bar watches this, which also keeps the cache in step while no friend screen is open.
export const useIncomingRequestCount = () =>
  useQuery({ ...friendListQuery(useAccount()), select: (list) => list.incoming.length }).data ?? 0;
