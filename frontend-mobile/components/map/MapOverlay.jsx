import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Chip } from "@/components/input/Chip";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { MAP_COLORS } from "@/constants/mapColors";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

// What floats over the top of the Map tab. Touches between its parts reach the map.
// `onShowFriends` is given while their pins are all out of view.
export const MapOverlay = ({ isEmpty, showsFriends, onToggleFriends, onShowFriends }) => {
  const hintStyle = [styles.hint, { backgroundColor: useColors().card }];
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
        <View style={hintStyle}>
          <AppText style={styles.centred}>{t("map.noPins")}</AppText>
        </View>
      )}
      {onShowFriends && (
        <Tappable testID="friends-elsewhere" onPress={onShowFriends} style={hintStyle}>
          <AppText aria-live="polite" style={styles.centred}>
            {t("map.friendsElsewhere")}
          </AppText>
          <AppText variant="strong" tone="accent" style={styles.centred}>
            {t("map.showFriends")}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

export const WhereIAmButton = ({ isLocating, onPress }) => {
  const palette = MAP_COLORS[useColors().isDark ? "dark" : "light"];
  return (
    <Tappable
      testID="map-locate"
      label={t("map.whereIAm")}
      aria-busy={isLocating}
      onPress={onPress}
      style={[styles.locate, { backgroundColor: palette.control }]}
    >
      {isLocating ? (
        <ActivityIndicator aria-hidden color={palette.text} />
      ) : (
        <Icon name="crosshairs-gps" color={palette.text} />
      )}
    </Tappable>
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
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.panel,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.25)",
  },
  // Above the outline map's two zoom buttons, and clear of the camera button.
  locate: {
    position: "absolute",
    right: SPACE.md,
    bottom: 2 * (TOUCH_TARGET + SPACE.md),
    alignItems: "center",
    borderRadius: RADIUS.button,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.35)",
  },
  centred: { textAlign: "center" },
});
