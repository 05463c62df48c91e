import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// One control or feature: its icon, its name and what it does.
export const Explainer = ({ icon, title, text }) => (
  <View style={styles.row}>
    <View style={[styles.tile, { backgroundColor: useColors().accentWash }]}>
      <Icon name={icon} tone="accent" />
    </View>
    <View style={styles.text}>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="prose" tone="muted">
        {text}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.md, paddingVertical: SPACE.sm },
  tile: { padding: 10, borderRadius: RADIUS.button },
  text: { flex: 1, gap: 2 },
});
