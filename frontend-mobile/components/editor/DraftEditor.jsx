import { useState } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

import { DeleteBowlDialog } from "@/components/bowl/DeleteBowlDialog";
import { IconAction } from "@/components/button/IconAction";
import { Page } from "@/components/common/Page";
import { DiscardDialog } from "@/components/drafts/DiscardDialog";
import { BowlForm } from "@/components/editor/BowlForm";
import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { AppText } from "@/components/themed/AppText";
import { t } from "@/constants/i18n";
import { MAX_TEXT_SCALE, SPACE } from "@/constants/sizes";
import { useColors } from "@/contexts/ColorsContext";
import { useDraftExits } from "@/hooks/editor/useDraftExits";
import { DraftFormContext, useDraftForm, useNewDraftForm } from "@/hooks/editor/useDraftForm";
import { eatenMomentText } from "@/utils/dateText";

// Leaves room for a camera whose clock runs fast.
const FUTURE_MS = 3_600_000;

const isNewlyInFuture = ({ eatenAt, evidence }) =>
  Date.parse(eatenAt) > Date.now() + FUTURE_MS && eatenAt !== evidence.saved?.eatenAt;

// Stands in for a notice, which would cover the next draft's controls.
const SavedLine = ({ left }) => (
  <AppText
    testID="saved-line"
    role="status"
    variant="small"
    maxFontSizeMultiplier={MAX_TEXT_SCALE.caption}
    style={[styles.saved, { backgroundColor: useColors().accentWash }]}
  >
    {t("editor.savedWithLeft", { count: left })}
  </AppText>
);

const EditorPage = ({ draft, leftAfterSave }) => {
  const { getValues } = useDraftForm();
  const { progress, save, discard, skip } = useDraftExits(draft);
  const [question, setQuestion] = useState(null);
  const isEdit = Boolean(draft.bowlId);
  const closeQuestion = () => setQuestion(null);
  const title = isEdit ? t("editor.editTitle") : t("editor.newTitle");

  const handleSave = () => {
    const values = getValues();
    if (isNewlyInFuture(values)) setQuestion({ kind: "future", date: eatenMomentText(values) });
    else save();
  };

  const actions = (
    <>
      <IconAction
        testID="discard-draft"
        icon={isEdit ? "undo" : "trash-can-outline"}
        label={t(isEdit ? "editor.discardEdit.action" : "editor.discardDraft.action")}
        onPress={() => setQuestion({ kind: "discard" })}
      />
      {isEdit && (
        <IconAction
          testID="editor-delete"
          icon="trash-can-outline"
          label={t("bowl.delete")}
          onPress={() => setQuestion({ kind: "delete" })}
        />
      )}
    </>
  );

  return (
    <Page title={progress ? t("editor.progress", progress) : title} actions={actions}>
      {leftAfterSave > 0 && <SavedLine left={leftAfterSave} />}
      <KeyboardAvoidingView behavior="padding" style={styles.editor}>
        <BowlForm draft={draft} onSave={handleSave} onSkip={progress && skip} />
      </KeyboardAvoidingView>
      {question?.kind === "discard" && (
        <DiscardDialog isEdit={isEdit} onDiscard={discard} onClose={closeQuestion} />
      )}
      {question?.kind === "delete" && (
        <DeleteBowlDialog
          id={draft.bowlId}
          shopName={draft.base.shopName}
          onClose={closeQuestion}
        />
      )}
      {question?.kind === "future" && (
        <ConfirmDialog
          icon="calendar-alert"
          title={t("editor.future.title")}
          message={t("editor.future.message", { date: question.date })}
          confirmLabel={t("editor.future.confirm")}
          onCancel={closeQuestion}
          onConfirm={() => {
            closeQuestion();
            save();
          }}
        />
      )}
    </Page>
  );
};

export const DraftEditor = (props) => (
  <DraftFormContext value={useNewDraftForm(props.draft)}>
    <EditorPage {...props} />
  </DraftFormContext>
);

const styles = StyleSheet.create({
  editor: { flex: 1 },
  saved: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, textAlign: "center" },
});
