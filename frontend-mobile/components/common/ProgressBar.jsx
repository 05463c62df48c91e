import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// A thin bar under a line of `text`.
export const ProgressBar = ({ text, done, total, style, ...props }) => {
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label={text}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[styles.box, style]}
      {...props}
    >
      <AppText variant="small" tone="muted">
        {text}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.accentWash }]}>
        <View style={{ flex: done, backgroundColor: colors.accent }} />
        <View style={{ flex: total - done }} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  box: { gap: SPACE.xs },
  track: { height: 4, flexDirection: "row", borderRadius: 2, overflow: "hidden" },
});
