import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

export const OfflineBanner = () => (
  <View
    testID="offline"
    role="status"
    style={[styles.banner, { backgroundColor: useColors().fill }]}
  >
    <Icon name="cloud-off-outline" size={16} />
    <AppText variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}>
      {t("offline")}
    </AppText>
    <AppText variant="caption" tone="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}>
      {t("friends.savedCopy")}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACE.sm,
    padding: SPACE.sm,
  },
});
