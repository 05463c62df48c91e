import { StyleSheet, View } from "react-native";

import { InfoCard } from "@/components/common/InfoCard";
import { AverageStars } from "@/components/shop/ShopFigures";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";

// `onPress` gets the id of the dish's latest bowl.
export const DishList = ({ dishes, onPress }) => (
  <InfoCard>
    {dishes.map(({ bowlId, dish, soupType, count, averageStars }) => (
      <Tappable key={bowlId} testID="shop-dish" onPress={() => onPress(bowlId)} style={styles.row}>
        <View style={styles.text}>
          <AppText style={styles.name}>{dish}</AppText>
          <AppText variant="caption" tone="muted">
            {`${t(`soups.${soupType}`)} · ${t("bowlCount", { count })}`}
          </AppText>
        </View>
        <AverageStars stars={averageStars} />
      </Tappable>
    ))}
  </InfoCard>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1, gap: 2 },
  name: { fontWeight: "500" },
});
