import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";

const distanceText = (metres) =>
  metres < 995
    ? `${Math.max(Math.round(metres / 10), 1) * 10} m`
    : `${Number((metres / 1000).toFixed(1))} km`;

const detailOf = ({ visits, metres, district }) => {
  if (!visits) return district;
  const visited = t("editor.visitCount", { count: visits });
  return metres === null ? visited : `${distanceText(metres)} · ${visited}`;
};

// One row of fixed height, so that the stars below never move under a thumb.
export const ShopSuggestions = ({ shops, onChoose }) => {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {shops.map((shop) => (
        <Tappable
          key={shop.visits ? shop.rowId : shop.placeId}
          testID={shop.visits ? "shop-suggestion" : "place-suggestion"}
          onPress={() => onChoose(shop)}
          style={[styles.shop, { backgroundColor: shop.visits ? colors.accentWash : colors.fill }]}
        >
          <AppText numberOfLines={1} style={styles.name}>
            {shop.shopName}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {detailOf(shop)}
          </AppText>
        </Tappable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  shop: {
    maxWidth: 240,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.panel,
  },
  name: { fontSize: 14, fontWeight: "600" },
});
