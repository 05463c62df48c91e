import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

const LETTERS = ["ら", "ー", "め", "ん"];

// The split curtain over a ramen shop's door, hung out when it is open. A picture, not text.
export const Noren = () => {
  const colors = useColors();
  const cloth = { backgroundColor: colors.accent };
  return (
    <View aria-hidden>
      <View style={[styles.rod, { backgroundColor: colors.soups.shoyu }]} />
      <View style={styles.curtain}>
        <View style={[styles.hem, cloth]} />
        {LETTERS.map((letter) => (
          <View key={letter} style={[styles.panel, cloth]}>
            <AppText allowFontScaling={false} tone="onAccent" style={styles.letter}>
              {letter}
            </AppText>
            <View style={[styles.stripe, { backgroundColor: colors.onAccent }]} />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rod: { position: "absolute", top: 6, left: 0, right: 0, height: 7, borderRadius: 4 },
  curtain: { flexDirection: "row", gap: SPACE.xs, marginHorizontal: SPACE.lg },
  hem: { position: "absolute", top: 0, left: 0, right: 0, height: 24 },
  panel: {
    flex: 1,
    aspectRatio: 0.62,
    alignItems: "center",
    justifyContent: "center",
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  letter: { fontSize: 40, fontWeight: "700" },
  stripe: { position: "absolute", left: 0, right: 0, bottom: SPACE.md, height: 2 },
});
