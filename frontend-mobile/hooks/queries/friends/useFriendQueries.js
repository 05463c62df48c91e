import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { friendListQuery, FRIENDS_KEY, REFRESH, sharedBowlsQuery } from "@/friends/friendQueries";
import { usePullToRefresh } from "@/hooks/sync/usePullToRefresh";
import { useIsOnline } from "@/hooks/sync/useSyncState";
import { AppError } from "@/utils/errors";

const STILL_OFFLINE = new AppError("offline");

// Fetched when its screen comes to the front, and again and again while it stays there.
// A server that refuses counts as offline.
const useLiveQuery = (options, refetchInterval) => {
  const isFocused = useIsFocused();
  const { data, error, errorUpdateCount, refetch } = useQuery({
    ...options,
    refetchInterval: isFocused && refetchInterval,
  });
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const pull = usePullToRefresh(() => queryClient.invalidateQueries({ queryKey: [FRIENDS_KEY] }));
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return {
    data,
    // With no data, each new try clears the error, which would make the screen flicker.
    error: error ?? (!data && errorUpdateCount > 0 ? STILL_OFFLINE : null),
    refetch,
    pull,
    isOffline: !isOnline || Boolean(error),
  };
};

export const useFriendList = () => useLiveQuery(friendListQuery(useAccount()), REFRESH.list);

export const useSharedBowls = (friendId) =>
  useLiveQuery(sharedBowlsQuery(useAccount(), friendId), REFRESH.oneFriend);

// The tab bar watches this, which also keeps the cache in step while no friend screen is open.
export const useIncomingRequestCount = () =>
  useQuery({
    ...friendListQuery(useAccount()),
    refetchInterval: REFRESH.badge,
    select: (list) => list.incoming.length,
  }).data ?? 0;
