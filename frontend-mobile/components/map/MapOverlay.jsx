import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/input/Chip";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// What floats over the top of the Map tab. Touches between its parts reach the map.
export const MapOverlay = ({ isEmpty, showsFriends, onToggleFriends }) => {
  const colors = useColors();
  return (
    <View style={styles.overlay}>
      <Chip
        testID="friend-layer"
        icon={showsFriends ? "account-multiple-check" : "account-multiple-outline"}
        text={t("map.friendLayer")}
        label={t("map.friendLayerLabel")}
        isOn={showsFriends}
        onPress={onToggleFriends}
        style={styles.toggle}
      />
      {isEmpty && (
        <View style={[styles.hint, { backgroundColor: colors.card }]}>
          <AppText style={styles.centred}>{t("map.noPins")}</AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    top: SPACE.sm,
    left: SPACE.md,
    right: SPACE.md,
    gap: SPACE.xs,
    pointerEvents: "box-none",
  },
  toggle: { alignSelf: "flex-end", filter: "drop-shadow(0 1px 2px rgba(0, 0, 0, 0.35))" },
  hint: {
    alignSelf: "center",
    padding: SPACE.md,
    borderRadius: RADIUS.panel,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.25)",
  },
  centred: { textAlign: "center" },
});
