import { useState } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { showError } from "@/hooks/store/useNoticeStore";

// Props for a list's pull-to-refresh.
export const usePullToSync = () => {
  const { sync } = useAccount();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    const error = await sync.now();
    setRefreshing(false);
    if (error) showError(error, "sync");
  };
  return { refreshing, onRefresh };
};
