import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useAccount } from "@/contexts/AccountContext";
import { useColors } from "@/hooks/colors/useColors";
import { showError } from "@/hooks/store/useNoticeStore";

const FailedBadge = ({ bowl, style }) => {
  const colors = useColors();
  const { sync } = useAccount();
  const handleRetry = async () => {
    const error = await sync.retry(bowl.id).catch((failure) => failure);
    if (error) showError(error, "sync");
  };
  return (
    <Tappable
      testID="failed-badge"
      label={t("sync.retryLabel", { shop: bowl.shopName })}
      onPress={handleRetry}
      style={[styles.badge, { backgroundColor: colors.errorWash }, style]}
    >
      <Icon name="refresh" size={18} tone="error" />
      <View>
        <AppText variant="caption" tone="error">
          {t("sync.failed")}
        </AppText>
        <AppText variant="label" tone="error">
          {t("retry")}
        </AppText>
      </View>
    </Tappable>
  );
};

const PendingBadge = ({ style }) => {
  const colors = useColors();
  return (
    <View
      testID="pending-badge"
      style={[styles.badge, styles.inert, { backgroundColor: colors.fill }, style]}
    >
      <Icon name="cloud-upload-outline" size={14} tone="text" />
      <AppText variant="label">{t("sync.pending")}</AppText>
    </View>
  );
};

export const SyncBadge = ({ bowl, style }) => {
  if (bowl.syncState === "failed") return <FailedBadge bowl={bowl} style={style} />;
  return bowl.syncState === "pending" ? <PendingBadge style={style} /> : null;
};

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.panel,
  },
  inert: { pointerEvents: "none" },
});
