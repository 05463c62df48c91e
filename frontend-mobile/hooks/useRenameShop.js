import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { findCorrection, renameBowls, undoRenaming } from "@/database/shopRenaming";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";

export const useRenameShop = () => {
  const { journal } = useAccount();

  // Rejects if nothing could be written.
  const rename = async (ids, names) => {
    const before = await journal.transaction((tx) => renameBowls(tx, ids, names));
    if (before.length === 0) return;
    const undo = () =>
      journal.transaction((tx) => undoRenaming(tx, before, names)).catch(showError);
    showNotice({
      text: t("shop.renamed", { count: before.length }),
      action: { label: t("bowl.undo"), onPress: undo },
    });
  };

  // Call it with a bowl as it was, once its edit is saved. Resolves to whether it made an offer.
  const offerRename = async (before) => {
    const correction = await findCorrection(journal, before);
    if (!correction) return false;
    const { ids, names } = correction;
    showNotice({
      text: t("shop.renameOthers", { count: ids.length, shopName: before.shopName }),
      action: { label: t("shop.rename"), onPress: () => rename(ids, names).catch(showError) },
    });
    return true;
  };

  return { rename, offerRename };
};
