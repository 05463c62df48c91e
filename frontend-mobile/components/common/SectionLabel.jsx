import { StyleSheet } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { SPACE } from "@/constants/sizes";

export const SectionLabel = ({ style, children }) => (
  <AppText role="heading" aria-level={2} variant="label" tone="muted" style={[styles.label, style]}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  label: {
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
});
