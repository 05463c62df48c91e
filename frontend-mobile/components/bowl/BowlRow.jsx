import memoize from "lodash/memoize";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Stars } from "@/components/bowl/Stars";
import { BowlPhoto } from "@/components/image/BowlPhoto";
import { MarkedText } from "@/components/search/MarkedText";
import { MemoExcerpt } from "@/components/search/MemoExcerpt";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { PHOTO_RATIO, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/hooks/colors/useColors";
import { markedRuns, markedTags } from "@/search/markedRuns";
import { eatenDayText } from "@/utils/dateText";

const NO_WORDS = [];

// Each keystroke draws a row again, but these parts seldom change.
const Thumbnail = memo(BowlPhoto);
const Rating = memo(Stars);
const soupName = memoize((soupType) => t(`soups.${soupType}`));

// A friend's bowl carries `friendId`. `onPress` gets the bowl. Matches of `words` are marked.
const BowlRowView = ({ bowl, words = NO_WORDS, onPress, testID = "bowl-row" }) => {
  const colors = useColors();
  const soupColor = colors.soups[bowl.soupType];
  return (
    <View
      testID={testID}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      <Tappable onPress={() => onPress(bowl)} style={styles.row}>
        <View style={[styles.stripe, { backgroundColor: soupColor }]} />
        <Thumbnail
          photoKey={bowl.photoKey}
          friendId={bowl.friendId}
          kind="thumbnail"
          style={styles.photo}
        />
        <View style={styles.text}>
          <View style={styles.line}>
            <MarkedText
              variant="label"
              style={{ color: soupColor }}
              runs={markedRuns(soupName(bowl.soupType), words)}
            />
            <AppText variant="caption" tone="muted">
              {eatenDayText(bowl)}
            </AppText>
          </View>
          <MarkedText
            variant="strong"
            numberOfLines={words.length > 0 ? undefined : 2}
            runs={markedRuns(bowl.shopName, words)}
          />
          <View style={styles.rating}>
            <Rating count={bowl.stars} />
            {bowl.isFavorite && (
              <View role="img" aria-label={t("favourite")}>
                <Icon name="heart" size={14} tone="error" />
              </View>
            )}
          </View>
          {bowl.soupTags.length > 0 && (
            <MarkedText
              variant="caption"
              tone="muted"
              numberOfLines={words.length > 0 ? 2 : 1}
              runs={markedTags(bowl.soupTags, words)}
            />
          )}
          {words.length > 0 && <MemoExcerpt memo={bowl.memo} words={words} />}
        </View>
      </Tappable>
      <SyncBadge bowl={bowl} style={styles.badge} />
    </View>
  );
};

export const BowlRow = memo(BowlRowView);

const styles = StyleSheet.create({
  card: { marginBottom: 10, borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  stripe: { width: 5, alignSelf: "stretch" },
  photo: {
    width: 108,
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
  badge: { position: "absolute", left: SPACE.lg, bottom: SPACE.md },
});
