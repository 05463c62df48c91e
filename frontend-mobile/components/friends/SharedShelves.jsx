import { nameKey } from "@ramen-log/domain/text/fold";
import { FlashList } from "@shopify/flash-list";
import groupBy from "lodash/groupBy";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { BowlRow } from "@/components/bowl/BowlRow";
import { BlankSlate } from "@/components/common/BlankSlate";
import { ListCell } from "@/components/common/ListCell";
import { Chip } from "@/components/input/Chip";
import { ChipGroup } from "@/components/input/ChipGroup";
import { BowlMap } from "@/components/map/BowlMap";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";
import { bowlsOfFriend, distinctBowlsOf } from "@/friends/friendQueries";

// The prefix keeps a shop named with digits alone in its place among the keys.
const shopByShop = (bowls) =>
  Object.values(groupBy(bowls, ({ shopName }) => `shop ${nameKey(shopName)}`)).flat();

// A friend's map over their two lists. A pin with several bowls adds a third. Other props go to the list.
export const SharedShelves = ({ friend, shared, onOpen, ...props }) => {
  const [chosen, setChosen] = useState({
    shelf: shared.favourites.length ? "favourites" : "recent",
  });
  const { all, ...shelves } = useMemo(
    () => ({
      all: bowlsOfFriend(friend, distinctBowlsOf(shared)),
      favourites: bowlsOfFriend(friend, shopByShop(shared.favourites)),
      recent: bowlsOfFriend(friend, shared.recent),
    }),
    [friend, shared],
  );
  const shown = chosen.ids
    ? { ...shelves, pin: all.filter(({ id }) => chosen.ids.has(id)) }
    : shelves;

  const handlePressPin = useCallback(
    (bowls) =>
      bowls.length === 1
        ? onOpen(bowls[0])
        : setChosen({ shelf: "pin", ids: new Set(bowls.map(({ id }) => id)) }),
    [onOpen],
  );

  return (
    <>
      {all.some(({ lat }) => lat !== null) && (
        <BowlMap bowls={all} onPressPin={handlePressPin} style={styles.map} />
      )}
      <ChipGroup role="radiogroup" aria-label={friend.displayName} style={styles.chips}>
        {Object.keys(shown).map((shelf) => (
          <Chip
            key={shelf}
            testID={`shelf-${shelf}`}
            role="radio"
            text={t(`friends.shelves.${shelf}`)}
            isOn={shelf === chosen.shelf}
            onPress={() => shelf !== chosen.shelf && setChosen({ shelf })}
          />
        ))}
      </ChipGroup>
      <FlashList
        CellRendererComponent={ListCell}
        key={chosen.shelf}
        data={shown[chosen.shelf]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BowlRow testID="shared-bowl" bowl={item} onPress={onOpen} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <BlankSlate
            {...t(
              `friends.emptyShelves.${chosen.shelf === "favourites" ? "favourites" : "recent"}`,
            )}
          />
        }
        {...props}
      />
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: "28%", marginHorizontal: SPACE.md, marginTop: SPACE.sm },
  chips: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  list: { paddingHorizontal: SPACE.md },
});
