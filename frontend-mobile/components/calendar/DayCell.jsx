import { memo } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { dayText } from "@/utils/dateText";

// Seven cells share the width, so their figures stop growing sooner than other text.
const MAX_FIGURE_SCALE = 1.6;

const DayCellView = ({ day, count, isToday, isChosen, onPress }) => {
  const colors = useColors();
  const label = [isToday && t("calendar.today"), dayText(day), t("bowlCount", { count })];
  return (
    <Tappable
      testID={`day-${day}`}
      role="radio"
      aria-checked={isChosen}
      label={label.filter(Boolean).join(", ")}
      onPress={() => onPress(day)}
      style={[styles.cell, isChosen && { backgroundColor: colors.accentWash }]}
    >
      <AppText
        tone={isToday ? "accent" : "text"}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        style={[styles.date, isToday && styles.today]}
      >
        {Number(day.slice(8))}
      </AppText>
      <AppText
        variant="label"
        tone="onAccent"
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        style={[styles.count, count > 0 && { backgroundColor: colors.accent }]}
      >
        {count || "\u00a0"}
      </AppText>
    </Tappable>
  );
};

export const DayCell = memo(DayCellView);

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 4, borderRadius: RADIUS.panel },
  date: { fontSize: 14 },
  today: { fontWeight: "800", textDecorationLine: "underline" },
  count: {
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: RADIUS.sheet,
    overflow: "hidden",
    textAlign: "center",
  },
});
