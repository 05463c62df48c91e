import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { ListCell } from "@/components/common/ListCell";
import { SectionLabel } from "@/components/common/SectionLabel";
import { PersonLine } from "@/components/friends/PersonLine";
import { RequestRow } from "@/components/friends/RequestRow";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { SPACE } from "@/constants/sizes";

const SECTIONS = ["incoming", "friends", "outgoing"];

const rowsOf = (list) =>
  SECTIONS.filter((section) => list[section].length > 0).flatMap((section) => [
    { type: "heading", key: section },
    ...list[section].map((person) => ({ type: section, key: person.id, person })),
  ]);

const ROWS = {
  heading: ({ key }) => <SectionLabel>{t(`friends.sections.${key}`)}</SectionLabel>,
  // Keyed, so that a recycled row does not inherit another request's answer in flight.
  incoming: ({ person }) => <RequestRow key={person.id} person={person} />,
  friends: ({ person }, { latestBowls, onOpen }) => {
    const shop = latestBowls[person.id]?.shopName;
    return (
      <Tappable testID="friend-row" onPress={() => onOpen(person)}>
        <PersonLine person={person} detail={shop && t("friends.latest", { shop })}>
          <Icon name="chevron-right" size={20} />
        </PersonLine>
      </Tappable>
    );
  },
  outgoing: ({ person }) => (
    <PersonLine testID="sent-row" person={person} detail={t("friends.waiting")} />
  ),
};

// `latestBowls` holds each friend's newest bowl, by friend id. Other props go to the list.
export const FriendList = ({ list, latestBowls, onOpen, ...props }) => (
  <FlashList
    CellRendererComponent={ListCell}
    data={rowsOf(list)}
    keyExtractor={({ key }) => key}
    getItemType={({ type }) => type}
    renderItem={({ item }) => ROWS[item.type](item, { latestBowls, onOpen })}
    maintainVisibleContentPosition={{ disabled: true }}
    contentContainerStyle={styles.list}
    {...props}
  />
);

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
