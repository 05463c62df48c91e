import { hasPosition } from "@ramen-log/domain/geo/distance";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { BlankSlate } from "@/components/common/BlankSlate";
import { ListCell } from "@/components/common/RowList";
import { Chip, ChipGroup } from "@/components/input/Chip";
import { BowlMap } from "@/components/map/BowlMap";
import { ShopRow } from "@/components/shop/ShopRow";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { bowlsOfFriend, favouriteShopsOf } from "@/friends/sharedBowls";
import { distanceText, placeText } from "@/utils/shopText";

const USUAL_LISTS = ["favourites", "recent"];

const rowsOf = ({ list, ids }, { friend, shared, bowls, here }) => {
  if (ids) return bowls.filter(({ id }) => ids.has(id));
  return list === "recent"
    ? bowlsOfFriend(friend, shared.recent)
    : favouriteShopsOf(shared.favourites, here);
};

// A friend's map over one of their lists. `choice` is {list}, with the `ids` of its bowls for a
// pin's or a shop's. `onOpen` gets a bowl's id. Other props go to the list.
export const SharedLists = ({
  friend,
  shared,
  bowls,
  here,
  choice,
  footer,
  onChoose,
  onOpen,
  ...props
}) => {
  const showsShops = choice.list === "favourites";
  // A shop's id is that of its latest bowl.
  const handlePress = ({ id }) => onOpen(id);
  const handlePressPin = (atPin) =>
    atPin.length === 1
      ? onOpen(atPin[0].id)
      : onChoose({ list: "pin", ids: new Set(atPin.map(({ id }) => id)) });

  const renderShop = ({ item: shop }) => (
    <ShopRow
      testID="shared-bowl"
      shop={shop}
      friendId={friend.id}
      caption={shop.metres === null ? placeText(shop, "") : distanceText(shop.metres)}
      onPress={handlePress}
    />
  );
  const renderBowl = ({ item }) => (
    <BowlRow testID="shared-bowl" bowl={item} onPress={handlePress} />
  );

  return (
    <>
      {bowls.some(hasPosition) && (
        <BowlMap bowls={bowls} onPressPin={handlePressPin} style={styles.map} />
      )}
      <ChipGroup role="radiogroup" aria-label={friend.displayName} style={styles.chips}>
        {(choice.ids ? [...USUAL_LISTS, choice.list] : USUAL_LISTS).map((list) => (
          <Chip
            key={list}
            testID={`shelf-${list}`}
            role="radio"
            text={t(`friends.lists.${list}`)}
            isOn={list === choice.list}
            onPress={() => list !== choice.list && onChoose({ list })}
          />
        ))}
      </ChipGroup>
      <FlashList
        CellRendererComponent={ListCell}
        // Rows that only move would keep their old order for a screen reader.
        key={showsShops && here ? "nearest" : choice.list}
        data={rowsOf(choice, { friend, shared, bowls, here })}
        keyExtractor={({ id }) => id}
        renderItem={showsShops ? renderShop : renderBowl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <BlankSlate {...t(`friends.emptyLists.${showsShops ? "favourites" : "recent"}`)} />
        }
        ListFooterComponent={
          <>
            {showsShops && shared.moreFavourites && (
              <AppText variant="small" tone="muted">
                {t("friends.moreFavourites", { count: shared.favourites.length })}
              </AppText>
            )}
            {footer}
          </>
        }
        {...props}
      />
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: "28%", marginHorizontal: SPACE.lg, marginTop: SPACE.sm },
  chips: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  list: { paddingHorizontal: SPACE.lg },
});
