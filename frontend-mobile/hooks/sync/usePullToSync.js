import { useAccount } from "@/contexts/AccountContext";
import { usePullToRefresh } from "@/hooks/refresh/usePullToRefresh";
import { showError } from "@/hooks/store/useNoticeStore";

// Props for a list of the user's own bowls.
export const usePullToSync = () => {
  const { sync } = useAccount();
  return usePullToRefresh(async () => {
    const error = await sync.now();
    if (error) showError(error, "sync");
  });
};
