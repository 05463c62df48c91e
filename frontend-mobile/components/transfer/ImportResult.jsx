import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ActionButton } from "@/components/button/ActionButton";
import { TakeBackDialog } from "@/components/transfer/TransferRows";
import { countLines, TransferStatus } from "@/components/transfer/TransferStatus";
import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { pickPhotos } from "@/device/photoLibrary";
import { showError } from "@/hooks/store/useNoticeStore";
import { useLastImportQuery } from "@/hooks/transfer/useImport";
import { PHOTO_LIMITS } from "@/photos/inspection";

export const ImportResult = ({ result }) => {
  const { id, added, updated, photos: copied, known, skipped, sheet } = result;
  const { photos } = useAccount();
  const navigation = useNavigation();
  const { data: last } = useLastImportQuery();
  const [asked, setAsked] = useState(null);
  const offersPhotos = Boolean(sheet) && added > 0;
  const goHome = () => navigation.popTo("Tabs", { screen: "Home" });

  // Home shows how far the photos are, and which bowls they found.
  const addPhotos = async () => {
    const picks = await pickPhotos(PHOTO_LIMITS.batch);
    if (picks.length === 0) return;
    goHome();
    await photos.startBatch(picks, "none");
  };

  return (
    <TransferStatus
      icon="check-circle-outline"
      title={t("transfer.result.added", { count: added })}
      lines={countLines("result", { updated, photos: copied, known, skipped: skipped.length })}
      advice={offersPhotos && t("transfer.import.photosHint")}
      actions={[
        { testID: "import-done", label: t("transfer.done"), onPress: goHome },
        offersPhotos && {
          testID: "import-add-photos",
          label: t("transfer.import.addPhotos"),
          onPress: () => addPhotos().catch((error) => showError(error, "photo")),
        },
      ].filter(Boolean)}
    >
      {last?.id === id && (
        <ActionButton
          testID="import-take-back"
          kind="plain"
          label={t("transfer.takeBack.this")}
          onPress={() => setAsked(last)}
        />
      )}
      {asked && (
        <TakeBackDialog
          imported={asked}
          onTaken={() => navigation.goBack()}
          onCancel={() => setAsked(null)}
        />
      )}
    </TransferStatus>
  );
};
