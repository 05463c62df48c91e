import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { MonthDeck } from "@/components/calendar/MonthDeck";
import { AppText } from "@/components/themed/AppText";
import { SPACE } from "@/constants/sizes";
import { firstWeekday } from "@/device/week";
import { weekdayInitial } from "@/utils/dateText";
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

export const MonthGrid = ({ onPage, ...props }) => {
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
        <MonthDeck weekStart={weekStart} {...props} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  weekdays: { flexDirection: "row" },
  weekday: { flex: 1, paddingTop: SPACE.md, paddingBottom: SPACE.xs, textAlign: "center" },
});
