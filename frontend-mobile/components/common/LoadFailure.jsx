import { ActionButton } from "@/components/button/ActionButton";
import { BlankSlate } from "@/components/common/BlankSlate";
import { t } from "@/constants/i18n";
import { errorText } from "@/utils/errorText";

// Stands in for content that could not be read, when there is no older copy to show.
export const LoadFailure = ({ error, onRetry }) => {
  const isOffline = error.code === "offline";
  return (
    <BlankSlate
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      title={t(isOffline ? "offline" : "loadFailed")}
      hint={errorText(error)}
    >
      <ActionButton kind="quiet" label={t("retry")} onPress={() => onRetry()} />
    </BlankSlate>
  );
};
