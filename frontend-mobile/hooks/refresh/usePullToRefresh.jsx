import { useState } from "react";
import { RefreshControl } from "react-native";

import { useColors } from "@/hooks/colors/useColors";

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
