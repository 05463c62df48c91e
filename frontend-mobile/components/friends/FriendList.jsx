import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { ListCell } from "@/components/common/RowList";
import { SectionLabel } from "@/components/common/SectionLabel";
import { PersonLine } from "@/components/friends/PersonLine";
import { RequestRow, SentRequestRow } from "@/components/friends/RequestRow";
import { BowlPhoto } from "@/components/image/BowlPhoto";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { romajiNameOf } from "@/utils/shopText";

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
  friends: ({ person }, { bowlsByFriend, onOpen }) => {
    const bowls = bowlsByFriend[person.id] ?? [];
    const shop = bowls[0] && (romajiNameOf(bowls[0]) || bowls[0].shopName);
    const photoKey = bowls.find((bowl) => bowl.photoKey)?.photoKey;
    return (
      <Tappable testID="friend-row" onPress={() => onOpen(person)}>
        <PersonLine person={person} detail={shop && t("friends.latest", { shop })}>
          {photoKey && (
            <BowlPhoto
              photoKey={photoKey}
              friendId={person.id}
              kind="thumbnail"
              style={styles.photo}
            />
          )}
          <Icon name="chevron-right" size={20} />
        </PersonLine>
      </Tappable>
    );
  },
  outgoing: ({ person }) => <SentRequestRow key={person.id} person={person} />,
};

// `bowlsByFriend` holds each friend's bowls, newest first. Other props go to the list.
export const FriendList = ({ list, bowlsByFriend, onOpen, ...props }) => (
  <FlashList
    CellRendererComponent={ListCell}
    data={rowsOf(list)}
    keyExtractor={({ key }) => key}
    getItemType={({ type }) => type}
    renderItem={({ item }) => ROWS[item.type](item, { bowlsByFriend, onOpen })}
    maintainVisibleContentPosition={{ disabled: true }}
    contentContainerStyle={styles.list}
    {...props}
  />
);

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  photo: { width: 64, borderRadius: RADIUS.card },
});
