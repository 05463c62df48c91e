import maxBy from "lodash/maxBy";
import { StyleSheet, View } from "react-native";

import { BowlPhoto } from "@/components/image/BowlPhoto";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { PHOTO_RATIO, RADIUS } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { dayText } from "@/utils/dateText";

// Seven cells share the width, so their figures stop growing sooner than other text.
const MAX_FIGURE_SCALE = 1.4;

// The photo of the day's best bowl, with the number of bowls in its corner.
const DayPhoto = ({ bowls }) => {
  const colors = useColors();
  const best = maxBy(bowls, ({ photoKey, stars }) => (photoKey ? stars : 0));
  return (
    <>
      <BowlPhoto photoKey={best.photoKey} kind="thumbnail" iconSize={18} style={styles.photo} />
      <AppText
        tone="page"
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        style={[styles.count, { backgroundColor: colors.soups[best.soupType] }]}
      >
        {bowls.length}
      </AppText>
    </>
  );
};

export const DayCell = ({ day, bowls, isToday, isChosen, onPress }) => {
  const colors = useColors();
  const count = bowls?.length ?? 0;
  const label = [isToday && t("calendar.today"), dayText(day), t("bowlCount", { count })];
  return (
    <Tappable
      testID={`day-${day}`}
      role="radio"
      aria-checked={isChosen}
      label={label.filter(Boolean).join(", ")}
      onPress={() => onPress(day)}
      style={[
        styles.cell,
        isChosen && { backgroundColor: colors.accentWash, borderColor: colors.accent },
      ]}
    >
      <AppText
        variant="small"
        tone={isToday ? "accent" : "text"}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        style={isToday ? styles.today : styles.date}
      >
        {Number(day.slice(8))}
      </AppText>
      {bowls ? <DayPhoto bowls={bowls} /> : <View style={styles.photo} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    padding: 1,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.card + 2,
  },
  date: { textAlign: "center" },
  today: { textAlign: "center", fontWeight: "800", textDecorationLine: "underline" },
  photo: { aspectRatio: PHOTO_RATIO, borderRadius: RADIUS.card },
  count: {
    position: "absolute",
    right: 1,
    bottom: 1,
    minWidth: 14,
    paddingHorizontal: 3,
    borderTopLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    overflow: "hidden",
    textAlign: "center",
    fontSize: 11,
    fontWeight: "700",
  },
});
