import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { DayCell } from "@/components/calendar/DayCell";
import { useColors } from "@/contexts/ColorsContext";
import { useMonthSummary } from "@/hooks/queries/useCalendarQueries";
import { weeksOf } from "@/utils/months";

// Cells are keyed by their place, so that another month redraws them instead of building new ones.
const MonthDaysView = ({ month, zoneOffset, weekStart, today, chosenDay, onChoose }) => {
  const colors = useColors();
  const { data: summary } = useMonthSummary(month, zoneOffset);
  if (!summary) return null;
  return weeksOf(summary.month, weekStart).map((week, row) => (
    <View key={row} style={[styles.week, { borderColor: colors.divider }]}>
      {week.map((day, column) =>
        day ? (
          <DayCell
            key={column}
            day={day}
            count={summary.countByDay[day] ?? 0}
            isToday={day === today}
            isChosen={day === chosenDay}
            onPress={onChoose}
          />
        ) : (
          <View key={column} style={styles.blank} />
        ),
      )}
    </View>
  ));
};

export const MonthDays = memo(MonthDaysView);

const styles = StyleSheet.create({
  week: { flexDirection: "row", paddingVertical: 1, borderTopWidth: StyleSheet.hairlineWidth },
  blank: { flex: 1 },
});
