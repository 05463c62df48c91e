import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { t } from "@/constants/i18n";
import { useBowlActions } from "@/hooks/useBowlActions";

export const DeleteBowlDialog = ({ id, shopName, onClose }) => {
  const { remove } = useBowlActions();
  return (
    <ConfirmDialog
      title={t("bowl.deleteTitle")}
      message={t("bowl.deleteMessage", { shopName })}
      confirmLabel={t("bowl.delete")}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        remove(id);
      }}
    />
  );
};
