import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";

const SIZE = 76;

export const Shutter = ({ isBusy, onPress }) => (
  <Tappable
    testID="shutter"
    label={t("camera.shutter")}
    aria-busy={isBusy}
    onPress={onPress}
    style={styles.ring}
  >
    <View style={styles.disc}>{isBusy && <ActivityIndicator aria-hidden color="#11181C" />}</View>
  </Tappable>
);

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: 4,
    borderRadius: SIZE / 2,
    borderWidth: 3,
    borderColor: "#FFFFFF",
  },
  disc: { flex: 1, justifyContent: "center", borderRadius: SIZE / 2, backgroundColor: "#FFFFFF" },
});
