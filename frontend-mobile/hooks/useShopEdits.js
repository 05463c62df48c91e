import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { findCorrection, editAlike, undoEditAlike } from "@/database/shopEdits";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";

export const useShopEdits = () => {
  const { journal } = useAccount();

  // Rejects if nothing could be written.
  const edit = async (ids, changes) => {
    const before = await journal.transaction((tx) => editAlike(tx, ids, changes));
    if (before.length === 0) return;
    const undo = () =>
      journal.transaction((tx) => undoEditAlike(tx, before, changes)).catch(showError);
    showNotice({
      text: t("shop.changed", { count: before.length }),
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
      action: { label: t("shop.rename"), onPress: () => edit(ids, names).catch(showError) },
    });
    return true;
  };

  return { edit, offerRename };
};
