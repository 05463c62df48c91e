import { useState } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

import { DeleteBowlDialog } from "@/components/bowl/DeleteBowlDialog";
import { IconAction } from "@/components/button/IconAction";
import { Page } from "@/components/common/Page";
import { DiscardDraftDialog } from "@/components/drafts/DiscardDraftDialog";
import { BowlForm } from "@/components/editor/BowlForm";
import { t } from "@/constants/i18n";
import { useDraftExits } from "@/hooks/editor/useDraftExits";

export const DraftEditor = ({ draft }) => {
  const { save, discard } = useDraftExits(draft);
  const [question, setQuestion] = useState(null);
  const isEdit = draft.origin === "edit";
  const closeQuestion = () => setQuestion(null);

  const actions = (
    <>
      <IconAction
        testID="discard-draft"
        icon={isEdit ? "undo" : "trash-can-outline"}
        label={t(isEdit ? "editor.discardEdit.action" : "editor.discardDraft.action")}
        onPress={() => setQuestion("discard")}
      />
      {isEdit && (
        <IconAction
          testID="editor-delete"
          icon="trash-can-outline"
          label={t("bowl.delete")}
          onPress={() => setQuestion("delete")}
        />
      )}
    </>
  );

  return (
    <Page title={t(isEdit ? "editor.editTitle" : "editor.newTitle")} actions={actions}>
      <KeyboardAvoidingView behavior="padding" style={styles.editor}>
        <BowlForm draft={draft} onSave={save} />
      </KeyboardAvoidingView>
      {question === "discard" && (
        <DiscardDraftDialog draft={draft} onDiscard={discard} onClose={closeQuestion} />
      )}
      {question === "delete" && (
        <DeleteBowlDialog id={draft.id} shopName={draft.base.shopName} onClose={closeQuestion} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  editor: { flex: 1 },
});
