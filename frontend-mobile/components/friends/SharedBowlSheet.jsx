import { groupByShop } from "@ramen-log/domain/shops/sameShop";
import { StyleSheet, View } from "react-native";

import { Verdict } from "@/components/bowl/Verdict";
import { BowlPhoto } from "@/components/image/BowlPhoto";
import { PhotoBadge } from "@/components/image/PhotoBadge";
import { Chip } from "@/components/input/Chip";
import { Sheet } from "@/components/modals/Sheet";
import { ShopLinks } from "@/components/shop/ShopLinks";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { language, t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { metresFrom } from "@/friends/sharedBowls";
import { useTownText } from "@/hooks/queries/useTowns";
import { eatenMomentText } from "@/utils/dateText";
import { distanceText, placeText, readingText } from "@/utils/shopText";
import { distinctTags, tagLabel } from "@/utils/tagRules";

const PlaceLine = ({ bowl, here }) => {
  const metres = metresFrom(here, bowl);
  const text = [placeText(bowl, useTownText(bowl)), metres !== null && distanceText(metres)]
    .filter(Boolean)
    .join(" · ");
  if (!text) return null;
  return (
    <View style={styles.place}>
      <Icon name={bowl.atHome ? "home-outline" : "map-marker-outline"} size={18} />
      <AppText testID="shared-place" variant="small" style={styles.placeText}>
        {text}
      </AppText>
    </View>
  );
};

// One of a friend's `bowls`. `here` is the user's position, if it is known.
export const SharedBowlSheet = ({ bowl, bowls, here, onShowShop, onZoom, onClose }) => {
  const atShop = groupByShop(bowls).find((group) => group.includes(bowl));
  const reading = atShop.find(({ shopReading }) => shopReading)?.shopReading;
  const tags = distinctTags(bowl.soupTags).map((tag) => tagLabel(tag, language));
  return (
    <Sheet title={bowl.shopName} onClose={onClose}>
      <View style={styles.content}>
        {reading && (
          <AppText variant="small" tone="muted">
            {readingText(reading)}
          </AppText>
        )}
        <PlaceLine bowl={bowl} here={here} />
        {bowl.photoKey && (
          <Tappable testID="shared-photo" label={t("friends.zoom")} onPress={onZoom}>
            <BowlPhoto
              photoKey={bowl.photoKey}
              friendId={bowl.friendId}
              kind="photo"
              style={styles.photo}
            />
            <PhotoBadge icon="arrow-expand" />
          </Tappable>
        )}
        {Boolean(bowl.dish) && (
          <AppText testID="shared-dish" selectable variant="strong">
            {bowl.dish}
          </AppText>
        )}
        <Verdict bowl={bowl} />
        <AppText variant="small" tone="muted">
          {[eatenMomentText(bowl), ...tags].join(" · ")}
        </AppText>
        <ShopLinks shop={bowl}>
          {atShop.length > 1 && (
            <Chip
              testID="shared-shop"
              text={t("friends.allAtShop", { count: atShop.length })}
              onPress={() => onShowShop(atShop)}
            />
          )}
        </ShopLinks>
        {Boolean(bowl.memo) && (
          <AppText selectable variant="prose">
            {bowl.memo}
          </AppText>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  place: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  placeText: { flex: 1 },
  photo: { borderRadius: RADIUS.panel },
});
