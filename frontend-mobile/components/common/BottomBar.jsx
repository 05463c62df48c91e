import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// A screen's main actions, within reach of the thumb.
export const BottomBar = ({ children }) => {
  const colors = useColors();
  return <View style={[styles.bar, { borderColor: colors.divider }]}>{children}</View>;
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
