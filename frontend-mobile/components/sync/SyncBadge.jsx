import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, RADIUS, SPACE } from "@/constants/sizes";
import { useAccount } from "@/contexts/AccountContext";
import { useColors } from "@/contexts/ColorsContext";
import { showError } from "@/hooks/store/useNoticeStore";

// On a row the badge lies over the thumbnail, which does not grow with the text.
const BadgeText = (props) => (
  <AppText variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE.header} {...props} />
);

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
        <BadgeText variant="caption" tone="error">
          {t("sync.failed")}
        </BadgeText>
        <BadgeText tone="error">{t("retry")}</BadgeText>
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
      <BadgeText>{t("sync.pending")}</BadgeText>
    </View>
  );
};

export const SyncBadge = ({ bowl, style }) => {
  if (bowl.syncState === "failed") return <FailedBadge bowl={bowl} style={style} />;
  return bowl.syncState === "pending" ? <PendingBadge style={style} /> : null;
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.panel,
  },
  inert: { pointerEvents: "none" },
});
