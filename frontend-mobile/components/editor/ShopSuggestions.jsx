import { NEARBY_METRES, SAME_SHOP_METRES } from "@ramen-log/domain/shops/sameShop";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useTownTexts } from "@/hooks/queries/useTowns";
import { distanceText, romajiNameOf, visitsText } from "@/utils/shopText";

// One line that scrolls sideways, out to the screen's edges.
export const OfferRow = ({ children }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.row}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const detailOf = (shop, town) =>
  [
    shop.metres <= NEARBY_METRES && distanceText(shop.metres),
    romajiNameOf(shop),
    shop.isOwn && visitsText(shop.visits),
    shop.friendName && t("editor.friendWent", { name: shop.friendName }),
    // The town of a shop next door would only push the next suggestion out of view.
    shop.metres > SAME_SHOP_METRES && (town || shop.district),
  ]
    .filter(Boolean)
    .join(" · ");

// A name is never cut short: its end is what tells a chain's branches apart.
export const ShopSuggestions = ({ shops, onChoose }) => {
  const colors = useColors();
  const townOf = useTownTexts();
  return shops.map((shop) => (
    <Tappable
      key={shop.id}
      testID={shop.isOwn ? "shop-suggestion" : "place-suggestion"}
      onPress={() => onChoose(shop)}
      style={[styles.shop, { backgroundColor: shop.isOwn ? colors.accentWash : colors.fill }]}
    >
      <AppText numberOfLines={1} style={styles.name}>
        {shop.shopName}
      </AppText>
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {detailOf(shop, townOf(shop))}
      </AppText>
    </Tappable>
  ));
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  shop: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS.panel },
  name: { fontSize: 14, fontWeight: "600" },
});
