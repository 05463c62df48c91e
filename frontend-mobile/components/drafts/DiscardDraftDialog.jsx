import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { t } from "@/constants/i18n";

export const DiscardDraftDialog = ({ draft, onDiscard, onClose }) => {
  const kind = draft.origin === "edit" ? "discardEdit" : "discardDraft";
  return (
    <ConfirmDialog
      title={t(`editor.${kind}.title`)}
      message={t(`editor.${kind}.message`)}
      confirmLabel={t("editor.discard")}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
};
