import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { BowlPhoto } from "@/components/image/BowlPhoto";
import { MatchedText } from "@/components/search/Matches";
import { RomajiName } from "@/components/shop/RomajiName";
import { AverageStars } from "@/components/shop/ShopFigures";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useTownText } from "@/hooks/queries/useTowns";
import { visitsText } from "@/utils/shopText";

// Calls `onOpen` and opens the shop's page, unless `onPress` replaces both. `caption` follows the
// town. A friend's shop needs `friendId` for its photo.
export const ShopRow = ({ shop, caption, friendId, onOpen, onPress, testID = "shop-row" }) => {
  const colors = useColors();
  const navigation = useNavigation();
  const town = useTownText(shop);

  const open = () => {
    onOpen?.(shop);
    navigation.navigate("Shop", { bowlId: shop.id });
  };

  return (
    <Tappable
      testID={testID}
      onPress={onPress ? () => onPress(shop) : open}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <BowlPhoto
        photoKey={shop.photoKey}
        friendId={friendId}
        kind="thumbnail"
        style={styles.photo}
      />
      <View style={styles.text}>
        <MatchedText variant="strong" text={shop.shopName} />
        <RomajiName shop={shop} />
        {Boolean(town || caption) && (
          <AppText variant="small" tone="muted">
            {[town, caption].filter(Boolean).join(" · ")}
          </AppText>
        )}
        <View style={styles.figures}>
          <AverageStars stars={shop.averageStars} variant="small" />
          {/* A friend shares only some bowls, so their visits are not known. */}
          {!friendId && (
            <AppText variant="small" tone="muted">
              {visitsText(shop.visits)}
            </AppText>
          )}
          {shop.isFavorite && (
            <View role="img" aria-label={t("favourite")}>
              <Icon name="heart" size={14} tone="error" />
            </View>
          )}
        </View>
      </View>
      <Icon name="chevron-right" size={20} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACE.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  photo: { width: 88, alignSelf: "flex-start", borderRadius: RADIUS.card },
  text: { flex: 1, gap: 2, paddingLeft: SPACE.md },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.md },
});
