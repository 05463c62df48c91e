import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { ACCENTS } from "@/constants/colors";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { colorsFor } from "@/utils/theme";

const DISC = 36;

export const AccentTiles = ({ chosen, onChoose }) => {
  const scheme = useColors().isDark ? "dark" : "light";
  return (
    <View role="radiogroup" aria-label={t("settings.accent")} style={styles.tiles}>
      {Object.keys(ACCENTS).map((name) => {
        const { accent, accentWash } = colorsFor(scheme, name);
        const isChosen = name === chosen;
        return (
          <Tappable
            key={name}
            testID={`accent-${name}`}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(name)}
            style={[
              styles.tile,
              { backgroundColor: accentWash, borderColor: isChosen ? accent : accentWash },
            ]}
          >
            <View style={[styles.disc, { backgroundColor: accent }]}>
              {isChosen && <Icon name="check" tone="onAccent" />}
            </View>
            <AppText variant="small" style={styles.name}>
              {t(`settings.accents.${name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.md, paddingTop: SPACE.sm },
  tile: {
    flexGrow: 1,
    minWidth: "28%",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  name: { fontWeight: "500" },
});
