import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { DayCell } from "@/components/calendar/DayCell";
import { AppText } from "@/components/themed/AppText";
import { SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { firstWeekday } from "@/device/week";
import { monthText, weekdayInitial } from "@/utils/dateText";
import { weeksOf } from "@/utils/months";

const DRAG_SLOP = 16;
const SWIPE_DISTANCE = 48;

// Any month's second week is whole.
const Weekdays = ({ weekStart }) => (
  <View aria-hidden style={styles.weekdays}>
    {weeksOf("2000-01", weekStart)[1].map((day) => (
      <AppText key={day} variant="label" tone="muted" style={styles.weekday}>
        {weekdayInitial(day)}
      </AppText>
    ))}
  </View>
);

export const MonthGrid = ({ summary, today, chosenDay, onChoose, onPage }) => {
  const colors = useColors();
  const [weekStart] = useState(firstWeekday);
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
      <View testID="month-grid">
        <Weekdays weekStart={weekStart} />
        <View role="radiogroup" aria-label={monthText(summary.month)}>
          {weeksOf(summary.month, weekStart).map((week, row) => (
            <View key={row} style={[styles.week, { borderColor: colors.divider }]}>
              {week.map((day, column) =>
                day ? (
                  <DayCell
                    key={column}
                    day={day}
                    bowls={summary.bowlsByDay[day]}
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
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: "row", paddingVertical: 1, borderTopWidth: StyleSheet.hairlineWidth },
  blank: { flex: 1 },
  weekdays: { flexDirection: "row" },
  weekday: { flex: 1, paddingTop: SPACE.md, paddingBottom: SPACE.xs, textAlign: "center" },
});
