import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// A bordered panel with a hairline between its children.
export const InfoCard = ({ style, children }) => {
  const colors = useColors();
  const lines = { borderColor: colors.divider };
  return (
    <View style={[styles.card, lines, { backgroundColor: colors.card }, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && [styles.divided, lines]}>
          {child}
        </View>
      ))}
    </View>
  );
};

export const InfoLine = ({ icon, label, value, children }) => (
  <View style={styles.line}>
    <Icon name={icon} size={20} />
    <View style={styles.text}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      {children ?? <AppText selectable>{value}</AppText>}
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.panel, overflow: "hidden" },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.md },
  text: { flex: 1, gap: 2 },
});
