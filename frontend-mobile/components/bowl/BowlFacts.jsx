import { hasPosition } from "@ramen-log/domain/geo/distance";
import { StyleSheet, View } from "react-native";

import { FavouriteToggle } from "@/components/bowl/FavouriteToggle";
import { Verdict } from "@/components/bowl/Verdict";
import { InfoCard, InfoLine } from "@/components/common/InfoCard";
import { Chip } from "@/components/input/Chip";
import { ChipGroup } from "@/components/input/ChipGroup";
import { MiniMap } from "@/components/map/MiniMap";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { AppText } from "@/components/themed/AppText";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { eatenMomentText } from "@/utils/dateText";
import { distinctTags } from "@/utils/tagRules";

export const BowlFacts = ({ bowl, onSearch, onToggleFavourite }) => (
  <View style={styles.facts}>
    <View>
      <View style={styles.headline}>
        <Tappable
          testID="bowl-shop"
          label={t("bowl.searchFor", { text: bowl.shopName })}
          onPress={() => onSearch(bowl.shopName)}
          style={styles.shop}
        >
          <AppText variant="title">{bowl.shopName}</AppText>
        </Tappable>
        <FavouriteToggle
          testID="bowl-favourite"
          isOn={bowl.isFavorite}
          onToggle={onToggleFavourite}
        />
      </View>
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
      {hasPosition(bowl) ? (
        <MiniMap lat={bowl.lat} lng={bowl.lng} isFavorite={bowl.isFavorite} />
      ) : (
        <InfoLine
          icon="map-marker-off-outline"
          label={t("bowl.place")}
          value={t("bowl.noLocation")}
        />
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
  shop: { flexShrink: 1, alignSelf: "stretch" },
});
