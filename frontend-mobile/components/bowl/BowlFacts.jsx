import { hasPosition } from "@ramen-log/domain/geo/distance";
import { StyleSheet, View } from "react-native";

import { FavouriteToggle } from "@/components/bowl/FavouriteToggle";
import { Verdict } from "@/components/bowl/Verdict";
import { InfoCard, InfoLine } from "@/components/common/InfoCard";
import { Chip, ChipGroup } from "@/components/input/Chip";
import { MiniMap } from "@/components/map/MiniMap";
import { RomajiName } from "@/components/shop/RomajiName";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { useTownText } from "@/hooks/queries/useTowns";
import { eatenMomentText } from "@/utils/dateText";
import { placeText } from "@/utils/shopText";
import { distinctTags } from "@/utils/tagRules";

const PlaceLine = ({ bowl }) => {
  const town = useTownText(bowl);
  const isPinned = hasPosition(bowl);
  return (
    <InfoLine
      icon={isPinned ? "map-marker-outline" : "map-marker-off-outline"}
      label={t("bowl.place")}
    >
      <AppText testID="bowl-place" selectable>
        {placeText(bowl, town) || t(isPinned ? "bowl.pinned" : "bowl.noLocation")}
      </AppText>
    </InfoLine>
  );
};

export const BowlFacts = ({ bowl, onSearch, onOpenShop, onOpenMap, onToggleFavourite }) => (
  <View style={styles.facts}>
    <View>
      <View style={styles.headline}>
        <Tappable
          testID="bowl-shop"
          label={t("shop.open", { shopName: bowl.shopName })}
          onPress={onOpenShop}
          style={styles.shop}
        >
          <AppText variant="title" style={styles.name}>
            {bowl.shopName}
          </AppText>
          <Icon name="chevron-right" />
        </Tappable>
        <FavouriteToggle
          testID="bowl-favourite"
          isOn={bowl.isFavorite}
          onToggle={onToggleFavourite}
        />
      </View>
      <RomajiName shop={bowl} selectable variant="body" numberOfLines={2} />
      {bowl.dish !== "" && (
        <AppText testID="bowl-dish" selectable style={styles.dish}>
          {bowl.dish}
        </AppText>
      )}
      <Verdict bowl={bowl}>
        <SyncBadge bowl={bowl} />
      </Verdict>
    </View>
    {bowl.soupTags.length > 0 && (
      <ChipGroup>
        {distinctTags(bowl.soupTags).map((tag) => (
          <Chip
            key={tag}
            testID="bowl-tag"
            text={tag}
            label={t("bowl.searchFor", { text: tag })}
            onPress={() => onSearch(tag)}
          />
        ))}
      </ChipGroup>
    )}
    {bowl.memo !== "" && (
      <AppText testID="bowl-memo" variant="prose" selectable>
        {bowl.memo}
      </AppText>
    )}
    <InfoCard>
      <InfoLine icon="calendar-outline" label={t("bowl.eaten")} value={eatenMomentText(bowl)} />
      <PlaceLine bowl={bowl} />
      {hasPosition(bowl) && (
        <MiniMap lat={bowl.lat} lng={bowl.lng} isFavorite={bowl.isFavorite} onPress={onOpenMap} />
      )}
    </InfoCard>
  </View>
);

const styles = StyleSheet.create({
  facts: { gap: SPACE.md },
  headline: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: SPACE.md,
  },
  shop: { flexShrink: 1, flexDirection: "row", alignItems: "center", alignSelf: "stretch" },
  name: { flexShrink: 1 },
  dish: { fontSize: 16 },
});
