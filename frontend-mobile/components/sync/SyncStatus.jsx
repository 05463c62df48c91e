import { ListRow } from "@/components/common/ListRow";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { showError } from "@/hooks/store/useNoticeStore";
import { useSyncState, useUnsentCount } from "@/hooks/sync/useSyncState";
import { eatenMomentText } from "@/utils/dateText";
import { AppError } from "@/utils/errors";
import { errorText } from "@/utils/errorText";

const iconFor = (problem, unsentCount) => {
  if (problem) return "cloud-off-outline";
  return unsentCount > 0 ? "cloud-upload-outline" : "cloud-check-outline";
};

// A row that says when the last sync was, what waits and why. A tap syncs.
export const SyncStatus = () => {
  const { sync } = useAccount();
  const { isBusy, lastSyncedAt, problem } = useSyncState();
  const unsentCount = useUnsentCount();
  const lines = [
    lastSyncedAt
      ? t("sync.last", { time: eatenMomentText({ eatenAt: lastSyncedAt }) })
      : t("sync.never"),
    unsentCount > 0 && t("sync.waiting", { count: unsentCount }),
    problem && errorText(new AppError(problem), "sync"),
  ];
  const handlePress = async () => {
    const error = await sync.now();
    if (error) showError(error, "sync");
  };
  return (
    <ListRow
      testID="settings-sync"
      icon={iconFor(problem, unsentCount)}
      label={t(isBusy ? "sync.busy" : "sync.now")}
      detail={lines.filter(Boolean).join("\n")}
      trailingIcon="refresh"
      onPress={handlePress}
    />
  );
};
