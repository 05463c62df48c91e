import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { BowlPhoto } from "@/components/image/BowlPhoto";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { PHOTO_RATIO, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { eatenDayText, eatenTimeText } from "@/utils/dateText";

const DraftCardView = ({ draft, onPress, style }) => {
  const colors = useColors();
  const { content } = draft;
  return (
    <Tappable
      testID="draft-row"
      onPress={() => onPress(draft.id)}
      style={[styles.card, { backgroundColor: colors.accentWash }, style]}
    >
      <BowlPhoto photoKey={content.photoKey} kind="thumbnail" style={styles.photo} />
      <View style={styles.text}>
        <AppText variant="label" tone="accent">
          {t(draft.origin === "edit" ? "editor.unsavedChanges" : "editor.draft")}
        </AppText>
        <AppText variant="strong" numberOfLines={1}>
          {content.shopName.trim() || t("editor.finishDraft")}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {eatenDayText(content)} {eatenTimeText(content)}
        </AppText>
      </View>
      <Icon name="chevron-right" tone="accent" />
    </Tappable>
  );
};

export const DraftCard = memo(DraftCardView);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  photo: { width: 80, aspectRatio: PHOTO_RATIO, borderRadius: RADIUS.card },
  text: { flex: 1, gap: 1, paddingLeft: SPACE.xs },
});
