import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { useDeferredValue } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { MonthDays } from "@/components/calendar/MonthDays";
import { monthText } from "@/utils/dateText";
import { addMonths, monthOf } from "@/utils/months";

const STEPS = [-1, 0, 1];

const sheetOf = (month) => Number(month.slice(-2)) % STEPS.length;

// The months either side are drawn unseen in spare time, so turning a page only uncovers one.
export const MonthDeck = ({ month, chosenDay, ...props }) => {
  const settled = useDeferredValue(month, null);
  const nearby = settled ? STEPS.map((step) => addMonths(settled, step)) : [];
  return (
    <View role="radiogroup" aria-label={monthText(month)}>
      {sortBy(uniqBy([month, ...nearby], sheetOf), sheetOf).map((drawn) => (
        <View
          key={sheetOf(drawn)}
          aria-hidden={drawn !== month}
          style={drawn !== month && styles.unseen}
        >
          <MonthDays
            month={drawn}
            chosenDay={chosenDay && monthOf(chosenDay) === drawn ? chosenDay : null}
            {...props}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  unseen: {
    position: "absolute",
    width: "100%",
    ...Platform.select({
      web: { visibility: "hidden" },
      default: { opacity: 0, pointerEvents: "none" },
    }),
  },
});
