import { memo, use } from "react";
import { StyleSheet, View } from "react-native";

import { Stars } from "@/components/bowl/Stars";
import { BowlPhoto } from "@/components/image/BowlPhoto";
import { MarkedText, SearchWords } from "@/components/search/Matches";
import { RomajiName } from "@/components/shop/RomajiName";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { language, t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useTownText } from "@/hooks/queries/useTowns";
import { hasMatch, joined, rowTextsOf } from "@/search/rowTexts";
import { eatenDayText } from "@/utils/dateText";
import { tagLabel } from "@/utils/tagRules";

const RowTexts = ({ bowl, town }) => {
  const colors = useColors();
  const texts = rowTextsOf(bowl, use(SearchWords), {
    day: eatenDayText(bowl),
    town,
    tags: bowl.friendId ? bowl.soupTags.map((tag) => tagLabel(tag, language)) : bowl.soupTags,
    language,
  });
  const soup = {
    text: t(`soups.${bowl.soupType}`),
    isMatch: texts.isSoupMatch,
    style: { color: colors.soups[bowl.soupType], fontWeight: "700" },
  };
  // A bowl for which no soup was chosen is stored as Other too.
  const showsSoup = bowl.soupType !== "other" || soup.isMatch;
  const flavours = joined([showsSoup ? [soup] : [], texts.tags]);
  return (
    <View style={styles.texts}>
      <MarkedText variant="caption" tone="muted" lines={2} runs={texts.dateline} />
      <MarkedText variant="strong" lines={2} runs={texts.shopName} />
      <RomajiName shop={bowl} />
      <MarkedText variant="small" lines={1} runs={texts.dish} />
      <View style={styles.verdict}>
        <Stars count={bowl.stars} />
        {bowl.isFavorite && (
          <View role="img" aria-label={t("favourite")}>
            <Icon name="heart" size={14} tone="error" />
          </View>
        )}
        <MarkedText
          variant="caption"
          tone="muted"
          lines={1}
          runs={flavours}
          style={!hasMatch(flavours) && styles.cutFlavours}
        />
      </View>
      <MarkedText variant="small" tone="muted" lines={1} runs={texts.memo} />
      <MarkedText testID="excerpt" variant="small" runs={texts.excerpt} />
    </View>
  );
};

const TextsWithTownLookedUp = ({ bowl }) => <RowTexts bowl={bowl} town={useTownText(bowl)} />;

// `bowl.town` is the journal's cell. A friend's bowl has none, and carries `friendId`.
// `onPress` gets the bowl.
const BowlRowView = ({ bowl, onPress, testID = "bowl-row" }) => (
  <View testID={testID} style={[styles.frame, { borderColor: useColors().divider }]}>
    <Tappable onPress={() => onPress(bowl)} style={styles.row}>
      <BowlPhoto
        photoKey={bowl.photoKey}
        friendId={bowl.friendId}
        kind="thumbnail"
        style={styles.photo}
      />
      {bowl.town === undefined ? (
        <TextsWithTownLookedUp bowl={bowl} />
      ) : (
        <RowTexts bowl={bowl} town={JSON.parse(bowl.town)?.[language] ?? ""} />
      )}
    </Tappable>
    <SyncBadge bowl={bowl} style={styles.badge} />
  </View>
);

export const BowlRow = memo(BowlRowView);

const styles = StyleSheet.create({
  frame: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.md, paddingVertical: SPACE.md },
  photo: { width: "35%", borderRadius: RADIUS.card },
  texts: { flex: 1, gap: 2 },
  verdict: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  // With large text it drops below the stars, as does a long one that a match keeps whole.
  cutFlavours: { flexGrow: 1, flexBasis: 96 },
  badge: { position: "absolute", left: SPACE.xs, top: SPACE.lg },
});
