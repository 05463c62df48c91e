import { useState } from "react";
import { RefreshControl } from "react-native";

import { useAccount } from "@/contexts/AccountContext";
import { useColors } from "@/contexts/ColorsContext";
import { showError } from "@/hooks/store/useNoticeStore";

// Props for a list. The spinner shows only for a pull, not for a refresh in the background.
export const usePullToRefresh = (refresh) => {
  const { accent, card } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = () => {
    setIsRefreshing(true);
    refresh().finally(() => setIsRefreshing(false));
  };
  return {
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={accent}
        colors={[accent]}
        progressBackgroundColor={card}
      />
    ),
  };
};

// Props for a list of the user's own bowls.
export const usePullToSync = () => {
  const { sync } = useAccount();
  return usePullToRefresh(async () => {
    const error = await sync.now();
    if (error) showError(error, "sync");
  });
};
