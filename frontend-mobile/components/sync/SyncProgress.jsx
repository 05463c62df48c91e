import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useAccount } from "@/contexts/AccountContext";
import { useColors } from "@/contexts/ColorsContext";

export const SyncProgress = () => {
  const colors = useColors();
  const progress = useStore(useAccount().sync.status, (status) => status.progress);
  if (!progress) return null;
  const { received, total } = progress;
  const text = t("sync.progress", { received, total });
  return (
    <View
      testID="sync-progress"
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={received}
      style={styles.box}
    >
      <AppText variant="small" tone="muted">
        {text}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.accentWash }]}>
        <View style={{ flex: received, backgroundColor: colors.accent }} />
        <View style={{ flex: total - received }} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  box: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  track: { height: 4, flexDirection: "row", borderRadius: 2, overflow: "hidden" },
});
