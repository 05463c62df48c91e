import chunk from "lodash/chunk";
import sumBy from "lodash/sumBy";
import union from "lodash/union";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/button/ActionButton";
import { SectionLabel } from "@/components/common/SectionLabel";
import { Chip } from "@/components/input/Chip";
import { Sheet } from "@/components/modals/Sheet";
import { ShopRow } from "@/components/shop/ShopRow";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useYearsQuery } from "@/hooks/queries/useBowlQueries";
import { useYearSummary } from "@/hooks/queries/useCalendarQueries";
import { monthText, shortMonthText, yearText } from "@/utils/dateText";

const TALLEST_BAR = 36;
// Twelve in one line would each be narrower than a thumb.
const BARS_PER_LINE = 6;

const MonthBars = ({ months, shownMonth, onJump }) => {
  const colors = useColors();
  const most = Math.max(...months.map(({ count }) => count), 1);
  return chunk(months, BARS_PER_LINE).map((line, index) => (
    <View key={index} style={styles.line}>
      {line.map(({ month, count }) => (
        <Tappable
          key={month}
          testID={`month-bar-${month}`}
          label={`${monthText(month)}, ${t("bowlCount", { count })}`}
          onPress={() => onJump(month)}
          style={[styles.month, month === shownMonth && { backgroundColor: colors.fill }]}
        >
          <AppText
            variant="label"
            tone={count > 0 ? "text" : "muted"}
            maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}
          >
            {count}
          </AppText>
          <View
            style={[
              styles.bar,
              {
                height: (TALLEST_BAR * count) / most,
                backgroundColor: count > 0 ? colors.accent : colors.divider,
              },
            ]}
          />
          <AppText variant="caption" tone="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}>
            {shortMonthText(month)}
          </AppText>
        </Tappable>
      ))}
    </View>
  ));
};

// A year at a glance. `onJump` gets the month that was tapped.
export const YearSheet = ({ month, onJump, onToday, onClose }) => {
  const shownYear = month.slice(0, 4);
  const [year, setYear] = useState(shownYear);
  const years = union(useYearsQuery().data, [shownYear]).sort().reverse();
  const { data: summary } = useYearSummary(year);
  return (
    <Sheet
      title={yearText(year)}
      onClose={onClose}
      footer={<ActionButton kind="quiet" label={t("calendar.today")} onPress={onToday} />}
    >
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t("calendar.years")}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.years}
      >
        {years.map((each) => (
          <Chip
            key={each}
            role="radio"
            text={yearText(each)}
            isOn={each === year}
            onPress={() => setYear(each)}
          />
        ))}
      </ScrollView>
      {summary && (
        <>
          <AppText testID="year-figures" variant="strong" style={styles.figures}>
            {[
              t("bowlCount", { count: sumBy(summary.months, "count") }),
              t("shopCount", { count: summary.shopCount }),
              t("calendar.newShops", { count: summary.newShopCount }),
            ].join(" · ")}
          </AppText>
          <MonthBars months={summary.months} shownMonth={month} onJump={onJump} />
          {summary.mostVisited.length > 0 && (
            <SectionLabel>{t("calendar.mostVisited")}</SectionLabel>
          )}
          {summary.mostVisited.map((shop) => (
            <ShopRow key={shop.id} shop={shop} onOpen={onClose} />
          ))}
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  years: { gap: SPACE.sm },
  figures: { paddingTop: SPACE.sm },
  line: { flexDirection: "row", paddingTop: SPACE.xs },
  month: {
    flex: 1,
    minHeight: TALLEST_BAR + 46,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
  bar: { width: "55%", minHeight: 2, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
