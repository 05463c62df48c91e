import { FILTERS } from "@ramen-log/domain/records/fields";
import { StyleSheet, View } from "react-native";

import { FilterSwatch } from "@/components/photo/FilterSwatch";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { feelTick } from "@/device/haptics";

export const FilterStrip = ({ value, onChange }) => {
  const colors = useColors();

  const handlePress = (filter) => {
    feelTick();
    onChange(filter);
  };

  return (
    <View role="radiogroup" aria-label={t("photo.filter")} style={styles.strip}>
      {FILTERS.map((filter) => {
        const isOn = filter === value;
        return (
          <Tappable
            key={filter}
            testID={`filter-${filter}`}
            role="radio"
            aria-checked={isOn}
            label={t(`photo.filters.${filter}`)}
            onPress={() => handlePress(filter)}
            style={styles.choice}
          >
            <View style={[styles.ring, { borderColor: isOn ? colors.accent : "transparent" }]}>
              <FilterSwatch filter={filter} />
            </View>
            <AppText
              variant="caption"
              maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}
              tone={isOn ? "text" : "muted"}
              style={styles.name}
            >
              {t(`photo.filters.${filter}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: "row", paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  choice: { flex: 1, alignItems: "center", justifyContent: "flex-start", gap: 2 },
  ring: { alignSelf: "stretch", padding: 2, borderWidth: 2, borderRadius: RADIUS.panel },
  name: { textAlign: "center" },
});
