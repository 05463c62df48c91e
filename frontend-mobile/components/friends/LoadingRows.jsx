import times from "lodash/times";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { AVATAR_SIZE } from "@/components/friends/Avatar";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

const ROW_COUNT = 6;
const PULSE = {
  animationName: { to: { opacity: 0.4 } },
  animationDuration: "1100ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

export const LoadingRows = () => {
  const ground = { backgroundColor: useColors().fill };
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={[styles.rows, PULSE]}
    >
      {times(ROW_COUNT, (row) => (
        <View key={row} style={styles.row}>
          <View style={[styles.disc, ground]} />
          <View style={styles.bars}>
            <View style={[styles.bar, ground]} />
            <View style={[styles.bar, styles.short, ground]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  rows: { flex: 1, gap: SPACE.lg, padding: SPACE.lg, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  disc: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 },
  bars: { flex: 1, gap: SPACE.sm },
  bar: { width: "70%", height: 14, borderRadius: 7 },
  short: { width: "45%" },
});
