import { useNavigation } from "@react-navigation/native";

import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { changeBowl, deleteBowl, restoreBowl } from "@/database/bowls";
import { isUntouched, photoKeysOf, putDraft, takeDraftsOfBowl } from "@/database/drafts";
import { beginEdit } from "@/database/draftSteps";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";

export const useBowlActions = () => {
  const { journal, photos, sync } = useAccount();
  const navigation = useNavigation();
  const write = (work) => journal.transaction(work).catch(showError);

  const undoDeletion = (id, drafts) =>
    write(async (tx) => {
      await restoreBowl(tx, id);
      for (const draft of drafts) if (!isUntouched(draft)) await putDraft(tx, draft);
    });

  const remove = async (id) => {
    // Once sent, a deletion is final, so it waits for as long as Undo is on offer.
    const releaseDeletion = sync.holdDeletion(id);
    const drafts = await write(async (tx) => {
      await deleteBowl(tx, id);
      return takeDraftsOfBowl(tx, id);
    });
    if (!drafts) return releaseDeletion();
    navigation.popToTop();
    showNotice({
      text: t("bowl.deleted"),
      action: { label: t("bowl.undo"), onPress: () => undoDeletion(id, drafts) },
      onEnd: () => {
        releaseDeletion();
        photos.release(photoKeysOf(drafts));
      },
    });
  };

  // The way from an editor through its shop's page can lead back to the same bowl, and one draft
  // must have one form.
  const openEditor = (draftId) => {
    const { routes } = navigation.getState();
    const at = routes.findIndex(
      ({ name, params }) => name === "Editor" && params.draftId === draftId,
    );
    if (at < 0) navigation.push("Editor", { draftId });
    else navigation.pop(routes.length - 1 - at);
  };

  return {
    remove,
    edit: (bowl) =>
      journal.transaction((tx) => beginEdit(tx, bowl)).then(() => openEditor(bowl.id), showError),
    // Takes a bowl or a shop.
    logAgain: ({ id }) => navigation.navigate("Camera", { againBowlId: id }),
    toggleFavourite: ({ id, isFavorite }) =>
      write((tx) => changeBowl(tx, id, { isFavorite: !isFavorite })),
  };
};
