import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { t } from "@/constants/i18n";

// Asks before `count` drafts, or the changes of one edit, are discarded.
export const DiscardDialog = ({ isEdit, count = 1, onDiscard, onClose }) => {
  const kind = isEdit ? "discardEdit" : "discardDraft";
  return (
    <ConfirmDialog
      title={t(`editor.${kind}.title`, { count })}
      message={t(`editor.${kind}.message`, { count })}
      confirmLabel={t("editor.discard")}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
};
