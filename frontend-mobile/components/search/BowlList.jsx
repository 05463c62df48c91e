import { StyleSheet, View } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { RowList } from "@/components/common/RowList";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { monthText } from "@/utils/dateText";
import { withMonthHeadings } from "@/utils/months";

const SCREENS_READ_AHEAD = 3;

const typeOf = (item) => (item.month ? "heading" : "bowl");

const MonthHeading = ({ heading: { month, count, mayHaveMore } }) => (
  <View testID="month-heading" style={styles.heading}>
    <AppText role="heading" aria-level={2} variant="heading">
      {monthText(month)}
    </AppText>
    <AppText variant="small" tone="muted">
      {t(mayHaveMore ? "search.atLeast" : "bowlCount", { count })}
    </AppText>
  </View>
);

// Hits for words are ranked, so only a list with no words runs month by month.
export const BowlList = ({ feed: { criteria, bowls, isComplete }, onOpen, ...props }) => (
  <RowList
    testID="bowl-list"
    data={criteria?.words.length > 0 ? bowls : withMonthHeadings(bowls, isComplete)}
    getItemType={typeOf}
    renderItem={({ item }) =>
      item.month ? <MonthHeading heading={item} /> : <BowlRow bowl={item} onPress={onOpen} />
    }
    onEndReachedThreshold={SCREENS_READ_AHEAD}
    {...props}
  />
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
});
