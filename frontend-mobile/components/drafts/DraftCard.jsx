import { StyleSheet, View } from "react-native";

import { BowlPhoto } from "@/components/image/BowlPhoto";
import { AppText } from "@/components/themed/AppText";
import { Icon } from "@/components/themed/Icon";
import { Tappable } from "@/components/themed/Tappable";
import { t } from "@/constants/i18n";
import { PHOTO_RATIO, RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { lostFieldsOf, valuesOf } from "@/database/drafts";
import { useTownText } from "@/hooks/queries/useTowns";
import { eatenDayText, eatenTimeText } from "@/utils/dateText";
import { isDateGuessed } from "@/utils/draftEvidence";
import { conflictText } from "@/utils/editorText";

const PHOTO_WIDTH = 80;
export const DRAFT_CARD_HEIGHT = PHOTO_WIDTH / PHOTO_RATIO + 2 * SPACE.sm;

const detailOf = (draft) => {
  if (draft.origin === "conflict") return conflictText(lostFieldsOf(draft));
  if (isDateGuessed(valuesOf(draft))) return t("editor.dateIsGuess");
  return `${eatenDayText(draft.content)} ${eatenTimeText(draft.content)}`;
};

export const DraftCard = ({ draft, onPress, style }) => {
  const colors = useColors();
  const { content } = draft;
  const town = useTownText(content);
  return (
    <Tappable
      testID="draft-row"
      onPress={() => onPress(draft.id)}
      style={[styles.card, { backgroundColor: colors.accentWash }, style]}
    >
      <BowlPhoto photoKey={content.photoKey} kind="thumbnail" style={styles.photo} />
      <View style={styles.text}>
        <AppText variant="label" tone="accent" numberOfLines={1}>
          {draft.bowlId
            ? t("editor.unsavedChanges")
            : [t("editor.draft"), town].filter(Boolean).join(" · ")}
        </AppText>
        <AppText variant="strong" numberOfLines={1}>
          {content.shopName.trim() || t("editor.finishDraft")}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {detailOf(draft)}
        </AppText>
      </View>
      <Icon name="chevron-right" tone="accent" />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  photo: { width: PHOTO_WIDTH, borderRadius: RADIUS.card },
  text: { flex: 1, gap: 1, paddingLeft: SPACE.xs },
});
