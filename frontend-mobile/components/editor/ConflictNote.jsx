import { StyleSheet, View } from "react-native";

import { BowlPhoto } from "@/components/image/BowlPhoto";
import { Chip } from "@/components/input/Chip";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { RADIUS, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { lostFieldsOf } from "@/database/drafts";
import { useDraftForm, useDraftValue } from "@/hooks/editor/useDraftForm";
import { conflictText } from "@/utils/editorText";

const Caption = ({ name }) => (
  <AppText variant="label" tone="muted" style={styles.caption}>
    {t(`editor.conflict.${name}`)}
  </AppText>
);

const BothMemos = ({ saved, lost }) => {
  const { change, getValues } = useDraftForm();
  const hasBoth = useDraftValue(({ memo }) => memo.includes(saved));
  return (
    <>
      <Caption name="savedMemo" />
      <AppText>{saved || "—"}</AppText>
      <Caption name="lostMemo" />
      <AppText>{lost}</AppText>
      {!hasBoth && (
        <Chip
          testID="keep-both"
          icon="plus"
          text={t("editor.conflict.keepBoth")}
          onPress={() => change({ memo: `${saved}\n${getValues().memo}` })}
          style={styles.keepBoth}
        />
      )}
    </>
  );
};

// Says why an edit that the user did not leave is here, and shows what Save would replace.
export const ConflictNote = ({ draft }) => {
  const colors = useColors();
  const { saved } = draft.evidence;
  const lost = lostFieldsOf(draft);
  return (
    <View testID="conflict-note" style={[styles.note, { borderColor: colors.accent }]}>
      <AppText style={styles.reason}>{conflictText(lost)}</AppText>
      <AppText variant="small" tone="muted">
        {t("editor.conflict.hint")}
      </AppText>
      {lost.includes("memo") && <BothMemos saved={saved.memo} lost={draft.content.memo} />}
      {lost.includes("photoKey") && (
        <>
          <Caption name="savedPhoto" />
          <BowlPhoto photoKey={saved.photoKey} kind="thumbnail" style={styles.photo} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    gap: SPACE.xs,
    marginBottom: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
  },
  reason: { fontWeight: "600" },
  caption: { paddingTop: SPACE.sm },
  keepBoth: { alignSelf: "flex-start" },
  photo: { width: 120, borderRadius: RADIUS.card },
});
