import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { ListRow } from "@/components/common/ListRow";
import { ConfirmDialog } from "@/components/modals/ConfirmDialog";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { takeBackImport } from "@/database/imports";
import { showNotice } from "@/hooks/store/useNoticeStore";
import { useChooseFile, useLastImportQuery } from "@/hooks/transfer/useImport";
import { errorText } from "@/utils/errorText";

export const TakeBackDialog = ({ imported: { id, fileName, count }, onTaken, onCancel }) => {
  const { journal } = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => journal.transaction((tx) => takeBackImport(tx, id)),
    onSuccess: () => {
      showNotice({ text: t("transfer.takeBack.done", { count }) });
      onTaken();
    },
  });
  return (
    <ConfirmDialog
      icon="undo"
      title={t("transfer.takeBack.title")}
      message={t("transfer.takeBack.warning", { count, fileName })}
      error={error && errorText(error)}
      confirmLabel={t("transfer.takeBack.confirm")}
      isBusy={isPending}
      onConfirm={() => mutate()}
      onCancel={onCancel}
    />
  );
};

// Settings' rows for export and import.
export const TransferRows = () => {
  const navigation = useNavigation();
  const chooseFile = useChooseFile();
  const { data: last } = useLastImportQuery();
  const [asked, setAsked] = useState(null);
  const handleClose = () => setAsked(null);
  return (
    <>
      <ListRow
        testID="settings-import"
        icon="tray-arrow-down"
        label={t("transfer.import.title")}
        detail={t("transfer.import.detail")}
        onPress={chooseFile}
      />
      {last && (
        <ListRow
          testID="settings-take-back"
          icon="undo"
          label={t("transfer.takeBack.last")}
          detail={`${last.fileName} · ${t("bowlCount", { count: last.count })}`}
          trailingIcon={null}
          onPress={() => setAsked(last)}
        />
      )}
      <ListRow
        testID="settings-export"
        icon="tray-arrow-up"
        label={t("transfer.export.title")}
        detail={t("transfer.export.detail")}
        onPress={() => navigation.navigate("Export")}
      />
      {asked && <TakeBackDialog imported={asked} onTaken={handleClose} onCancel={handleClose} />}
    </>
  );
};
