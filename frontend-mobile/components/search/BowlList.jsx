import { useNavigation } from "@react-navigation/native";
import { Keyboard, StyleSheet, View } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { FeedView } from "@/components/search/FeedView";
import { ResultCount } from "@/components/search/ResultCount";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useBowlFeed } from "@/hooks/search/useBowlFeed";
import { monthText } from "@/utils/dateText";
import { withMonthHeadings } from "@/utils/months";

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
const rowsOf = (feed) => {
  if (!feed) return [];
  return feed.criteria.words.length > 0
    ? feed.bowls
    : withMonthHeadings(feed.bowls, feed.isComplete);
};

// The bowls that answer `search`.
export const BowlList = ({ search, ...props }) => {
  const navigation = useNavigation();
  const { data: feed, error, refetch, hasNextPage, fetchNextPage } = useBowlFeed(search);
  const handleOpen = ({ id }) => {
    Keyboard.dismiss();
    navigation.navigate("Bowl", { id });
  };
  return (
    <FeedView
      testID="bowl-list"
      {...{ feed, error, refetch, hasNextPage, fetchNextPage }}
      summary={feed?.criteria.isNarrowed && <ResultCount feed={feed} />}
      rows={rowsOf(feed)}
      getItemType={typeOf}
      renderItem={({ item }) =>
        item.month ? <MonthHeading heading={item} /> : <BowlRow bowl={item} onPress={handleOpen} />
      }
      {...props}
    />
  );
};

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
