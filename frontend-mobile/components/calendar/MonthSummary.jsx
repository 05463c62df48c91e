import sumBy from "lodash/sumBy";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

export const MonthSummary = ({ total, topSoups }) => {
  const colors = useColors();
  return (
    <View testID="month-summary" style={[styles.panel, { backgroundColor: colors.fill }]}>
      <View style={styles.figures}>
        <AppText variant="heading">{t("bowlCount", { count: total })}</AppText>
        <View style={styles.soups}>
          {topSoups.map(({ soupType, count }, rank) => (
            <AppText key={rank} style={[styles.soup, { color: colors.soups[soupType] }]}>
              {`${t(`soups.${soupType}`)} ${count}`}
            </AppText>
          ))}
        </View>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        {topSoups.map(({ soupType, count }, rank) => (
          <View key={rank} style={{ flex: count, backgroundColor: colors.soups[soupType] }} />
        ))}
        {total > sumBy(topSoups, "count") && (
          <View style={{ flex: total - sumBy(topSoups, "count") }} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.panel },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
  soups: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
  soup: { fontSize: 13, fontWeight: "600" },
  bar: { height: 6, flexDirection: "row", gap: 2, borderRadius: 3, overflow: "hidden" },
});
