import { useNavigation, useRoute } from "@react-navigation/native";

import { useAccount } from "@/contexts/AccountContext";
import { addDraft, changeDraft, findDraft } from "@/database/drafts";
import { findShop } from "@/database/shops";
import { feelThud } from "@/device/haptics";
import { newBowlId } from "@/device/ids";
import { pickPhotos } from "@/device/photoLibrary";
import { useSoleTask } from "@/hooks/image/useSoleTask";
import { showError } from "@/hooks/store/useNoticeStore";
import { PHOTO_LIMITS } from "@/photos/inspection";
import { pickingShop } from "@/utils/draftEvidence";
import { ownOffer } from "@/utils/shopOffers";

const pickingShopOf = async (db, bowlId) => {
  const shop = bowlId && (await findShop(db, bowlId));
  return shop ? pickingShop(ownOffer(shop)) : {};
};

// The three ways out of the camera. With a `draftId`, the photo goes to that draft. With an
// `againBowlId` in the route, a new draft starts at that bowl's shop.
export const useCameraActions = ({ draftId, filter, capture }) => {
  const { journal, photos } = useAccount();
  const navigation = useNavigation();
  const { run, isBusy } = useSoleTask((error) => showError(error, "photo"));
  const againBowlId = useRoute().params?.againBowlId;

  // Someone who has left the camera meanwhile finds the draft on Home.
  const open = (draft) => {
    if (!navigation.isFocused()) return;
    if (draftId) navigation.goBack();
    else navigation.replace("Editor", { draftId: draft.id, draft });
  };

  const edit = async (id) => {
    const addShop = async (tx) => changeDraft(tx, id, await pickingShopOf(tx, againBowlId));
    open(await (againBowlId ? journal.transaction(addShop) : findDraft(journal, id)));
  };

  const shoot = () =>
    run(async () => {
      feelThud();
      const shot = await capture();
      if (shot) await edit(await photos.keepShot(shot, { draftId, filter }));
    });

  const importPicks = async (picks) => {
    // A batch offers to join photos to imported bowls.
    const mayJoinBowl = picks.length === 1 && !draftId && !againBowlId;
    if (picks.length > 1 || (mayJoinBowl && (await photos.matchesBowl(picks[0])))) {
      photos.startBatch(picks, filter);
      navigation.popTo("Tabs", { screen: "Home" });
    } else if (picks.length === 1) {
      const imported = await photos.importOne(picks[0], { draftId, filter });
      await edit(imported.draftId);
    }
  };

  const pick = () =>
    run(async () => importPicks(await pickPhotos(draftId ? 1 : PHOTO_LIMITS.batch)));

  const skipPhoto = () =>
    run(async () => {
      const content = await pickingShopOf(journal, againBowlId);
      open(
        await journal.transaction((tx) =>
          addDraft(tx, { id: newBowlId(), origin: "blank", content }),
        ),
      );
    });

  return { shoot, pick, skipPhoto, isBusy };
};
