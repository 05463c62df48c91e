import { StyleSheet, View } from "react-native";

import { InfoCard } from "@/components/common/InfoCard";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { eatenDayText } from "@/utils/dateText";

export const AverageStars = ({ stars, variant }) => {
  const average = stars?.toFixed(1);
  return (
    <AppText
      role="img"
      aria-label={average ? t("shop.averageLabel", { average }) : t("shop.notRated")}
      variant={variant}
      style={styles.average}
    >
      <AppText variant={variant} tone="star">
        {"★ "}
      </AppText>
      {average ?? "–"}
    </AppText>
  );
};

const Figure = ({ name, children }) => (
  <View testID={`shop-${name}`} accessible style={styles.figure}>
    <AppText variant="caption" tone="muted">
      {t(`shop.${name}`)}
    </AppText>
    {children}
  </View>
);

export const ShopFigures = ({ shop }) => (
  <InfoCard>
    <View style={styles.line}>
      <Figure name="visits">
        <AppText variant="title">{shop.visits}</AppText>
      </Figure>
      <Figure name="average">
        <AverageStars stars={shop.averageStars} variant="title" />
      </Figure>
    </View>
    <View style={styles.line}>
      <Figure name="first">
        <AppText>{eatenDayText(shop.first)}</AppText>
      </Figure>
      <Figure name="last">
        <AppText>{eatenDayText(shop.last)}</AppText>
      </Figure>
    </View>
  </InfoCard>
);

const styles = StyleSheet.create({
  average: { fontWeight: "700" },
  line: { flexDirection: "row", gap: SPACE.md, padding: SPACE.md },
  figure: { flex: 1, gap: 2 },
});
