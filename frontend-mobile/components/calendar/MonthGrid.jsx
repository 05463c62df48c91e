import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { DayCell } from "@/components/calendar/DayCell";
import { AppText } from "@/components/themed/AppText";
import { SPACE } from "@/constants/sizes";
import { firstWeekday } from "@/device/week";
import { useColors } from "@/hooks/colors/useColors";
import { monthText, weekdayInitial } from "@/utils/calendarText";
import { weeksOf } from "@/utils/months";

const DRAG_SLOP = 16;
const SWIPE_DISTANCE = 48;

// Cells are keyed by their place, so that paging redraws them instead of building new ones.
const MonthGridView = ({ month, countByDay, today, chosenDay, onChoose, onPage }) => {
  const colors = useColors();
  const [weekStart] = useState(firstWeekday);
  const weeks = weeksOf(month, weekStart);
  const swipe = Gesture.Pan()
    .withTestId("month-swipe")
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onEnd(({ translationX }, isFinished) => {
      if (isFinished && Math.abs(translationX) >= SWIPE_DISTANCE) onPage(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID="month-grid" role="radiogroup" aria-label={monthText(month)}>
        <View aria-hidden style={styles.week}>
          {/* The second week is always whole. */}
          {weeks[1].map((day, column) => (
            <AppText key={column} variant="label" tone="muted" style={styles.weekday}>
              {weekdayInitial(day)}
            </AppText>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} style={[styles.week, styles.ruled, { borderColor: colors.divider }]}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  day={day}
                  count={countByDay[day] ?? 0}
                  isToday={day === today}
                  isChosen={day === chosenDay}
                  onPress={onChoose}
                />
              ) : (
                <View key={column} style={styles.blank} />
              ),
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
};

export const MonthGrid = memo(MonthGridView);

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  ruled: { paddingVertical: 1, borderTopWidth: StyleSheet.hairlineWidth },
  weekday: { flex: 1, paddingTop: SPACE.md, paddingBottom: SPACE.xs, textAlign: "center" },
  blank: { flex: 1 },
});
