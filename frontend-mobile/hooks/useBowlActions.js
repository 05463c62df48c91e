import { useNavigation } from "@react-navigation/native";

import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { changeBowl, deleteBowl, restoreBowl } from "@/database/bowls";
import { removeDraft } from "@/database/drafts";
import { beginEdit, beginRepeatVisit } from "@/database/draftSteps";
import { newBowlId } from "@/device/ids";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";

export const useBowlActions = () => {
  const { journal, photos, sync } = useAccount();
  const navigation = useNavigation();
  const write = (work) => journal.transaction(work).catch(showError);

  const openDraft = (draftId, begin) =>
    journal.transaction(begin).then(() => navigation.navigate("Editor", { draftId }), showError);

  const remove = async (id) => {
    // Once sent, a deletion is final, so it waits for as long as Undo is on offer.
    const releaseDeletion = sync.holdDeletion(id);
    try {
      const photoKeys = await journal.transaction(async (tx) => {
        await deleteBowl(tx, id);
        return removeDraft(tx, id);
      });
      navigation.popToTop();
      showNotice({
        text: t("bowl.deleted"),
        action: { label: t("bowl.undo"), onPress: () => write((tx) => restoreBowl(tx, id)) },
        onEnd: releaseDeletion,
      });
      await photos.release(photoKeys);
    } catch (error) {
      releaseDeletion();
      showError(error);
    }
  };

  return {
    remove,
    edit: (bowl) => openDraft(bowl.id, (tx) => beginEdit(tx, bowl)),
    logAgain: (bowl) => {
      const id = newBowlId();
      return openDraft(id, (tx) => beginRepeatVisit(tx, id, bowl));
    },
    toggleFavourite: ({ id, isFavorite }) =>
      write((tx) => changeBowl(tx, id, { isFavorite: !isFavorite })),
  };
};
