import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Stars } from "@/components/bowl/Stars";
import { BowlPhoto } from "@/components/image/BowlPhoto";
import { MatchedTags, MatchedText, MemoExcerpt } from "@/components/search/Matches";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { PHOTO_RATIO, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { eatenDayText } from "@/utils/dateText";

// A friend's bowl carries `friendId`. `onPress` gets the bowl.
const BowlRowView = ({ bowl, onPress, testID = "bowl-row" }) => {
  const colors = useColors();
  const soupColor = colors.soups[bowl.soupType];
  const stars = <Stars count={bowl.stars} />;
  return (
    <View
      testID={testID}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      <Tappable onPress={() => onPress(bowl)} style={[styles.row, { borderLeftColor: soupColor }]}>
        <BowlPhoto
          photoKey={bowl.photoKey}
          friendId={bowl.friendId}
          kind="thumbnail"
          style={styles.photo}
        />
        <View style={styles.text}>
          <View style={styles.line}>
            <MatchedText
              variant="label"
              style={{ color: soupColor }}
              text={t(`soups.${bowl.soupType}`)}
            />
            <AppText variant="caption" tone="muted">
              {eatenDayText(bowl)}
            </AppText>
          </View>
          <MatchedText variant="strong" text={bowl.shopName} />
          {bowl.isFavorite ? (
            <View style={styles.rating}>
              {stars}
              <View role="img" aria-label={t("favourite")}>
                <Icon name="heart" size={14} tone="error" />
              </View>
            </View>
          ) : (
            stars
          )}
          {bowl.soupTags.length > 0 && <MatchedTags tags={bowl.soupTags} />}
          <MemoExcerpt memo={bowl.memo} />
        </View>
      </Tappable>
      <SyncBadge bowl={bowl} style={styles.badge} />
    </View>
  );
};

export const BowlRow = memo(BowlRowView);

const styles = StyleSheet.create({
  card: { marginBottom: 10, borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: SPACE.sm,
    borderLeftWidth: 5,
  },
  photo: {
    width: 108,
    alignSelf: "flex-start",
    aspectRatio: PHOTO_RATIO,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  text: {
    flex: 1,
    gap: 2,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.md,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
  rating: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  badge: { position: "absolute", left: 17, top: SPACE.md },
});
