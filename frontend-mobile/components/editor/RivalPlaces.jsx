import isEqual from "lodash/isEqual";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useDraftForm, useDraftValue } from "@/hooks/editor/useDraftForm";
import { useTownText } from "@/hooks/queries/useTowns";
import { placeFrom, rivalPlacesOf } from "@/utils/draftPlace";

const RivalPlace = ({ source, place }) => {
  const colors = useColors();
  const { change } = useDraftForm();
  const isOn = isEqual(useDraftValue(placeFrom), place);
  const town = useTownText(place);
  return (
    <Tappable
      testID={`place-of-${source}`}
      role="radio"
      aria-checked={isOn}
      onPress={() => change(place)}
      style={[styles.place, { borderColor: isOn ? colors.accent : colors.divider }]}
    >
      <View style={styles.source}>
        <Icon
          name={isOn ? "radiobox-marked" : "radiobox-blank"}
          size={16}
          tone={isOn ? "accent" : "muted"}
        />
        <AppText variant="caption" tone="muted" style={styles.sourceText}>
          {t(`editor.placeOf.${source}`)}
        </AppText>
      </View>
      {town !== "" && <AppText style={styles.town}>{town}</AppText>}
    </Tappable>
  );
};

// The two places between which the user chooses when the shop lies far from the rest of the evidence.
export const RivalPlaces = () => {
  const rivals = useDraftValue(rivalPlacesOf);
  if (rivals.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t("bowl.place")} style={styles.row}>
      {rivals.map((rival) => (
        <RivalPlace key={rival.source} {...rival} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm, paddingTop: SPACE.sm },
  place: {
    flex: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
  },
  source: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  sourceText: { flex: 1 },
  town: { fontSize: 13, fontWeight: "600" },
});
