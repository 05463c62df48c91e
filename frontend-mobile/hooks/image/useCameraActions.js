import { useNavigation } from "@react-navigation/native";

import { useAccount } from "@/contexts/AccountContext";
import { addDraft, findDraft } from "@/database/drafts";
import { feelThud } from "@/device/haptics";
import { newBowlId } from "@/device/ids";
import { pickPhotos } from "@/device/photoLibrary";
import { useSoleTask } from "@/hooks/image/useSoleTask";
import { showError } from "@/hooks/store/useNoticeStore";
import { PHOTO_LIMITS } from "@/photos/inspection";

// The three ways out of the camera. With a `draftId`, the photo goes to that draft.
export const useCameraActions = ({ draftId, filter, capture }) => {
  const { journal, photos } = useAccount();
  const navigation = useNavigation();
  const { run, isBusy } = useSoleTask((error) => showError(error, "photo"));

  // Someone who has left the camera meanwhile finds the draft on Home.
  const edit = async (id, pickedShot) => {
    const draft = await findDraft(journal, id);
    if (!navigation.isFocused()) return;
    if (draftId) navigation.popTo("Editor", { pickedShot }, { merge: true });
    else navigation.replace("Editor", { draftId: id, draft });
  };

  const shoot = () =>
    run(async () => {
      feelThud();
      const shot = await capture();
      if (shot) await edit(await photos.keepShot(shot, { draftId, filter }));
    });

  const importPicks = async (picks) => {
    if (picks.length > 1) {
      photos.startBatch(picks, filter);
      navigation.popTo("Tabs", { screen: "Home" });
    } else if (picks.length === 1) {
      const imported = await photos.importOne(picks[0], { draftId, filter });
      await edit(imported.draftId, imported.shot);
    }
  };

  const pick = () =>
    run(async () => importPicks(await pickPhotos(draftId ? 1 : PHOTO_LIMITS.batch)));

  const skipPhoto = () =>
    run(async () => {
      const id = newBowlId();
      await journal.transaction((tx) => addDraft(tx, { id, origin: "blank", content: {} }));
      await edit(id);
    });

  return { shoot, pick, skipPhoto, isBusy };
};
