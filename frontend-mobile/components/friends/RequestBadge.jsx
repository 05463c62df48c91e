import { StyleSheet } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { useColors } from "@/contexts/ColorsContext";
import { useIncomingRequestCount } from "@/hooks/queries/friends/useFriendQueries";

// Sits on the corner of the Friends tab's icon.
export const RequestBadge = () => {
  const colors = useColors();
  const count = useIncomingRequestCount();
  if (count === 0) return null;
  return (
    <AppText
      testID="request-badge"
      role="img"
      aria-label={t("friends.requestCount", { count })}
      tone="onError"
      allowFontScaling={false}
      style={[styles.badge, { backgroundColor: colors.error }]}
    >
      {count}
    </AppText>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 3,
    left: "58%",
    minWidth: 16,
    paddingHorizontal: 4,
    borderRadius: 8,
    overflow: "hidden",
    fontSize: 11,
    lineHeight: 16,
    fontWeight: "700",
    textAlign: "center",
  },
});
