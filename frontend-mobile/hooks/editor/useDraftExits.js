import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { Keyboard } from "react-native";

import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { findDraft, isUntouched, listDrafts, removeDraft } from "@/database/drafts";
import { saveDraft } from "@/database/draftSteps";
import { TOPICS } from "@/database/topics";
import { feelSuccess } from "@/device/haptics";
import { newBowlId } from "@/device/ids";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";

const nextLibraryDraft = async (tx) =>
  (await listDrafts(tx)).find(({ origin }) => origin === "library");

// The three ways out of the editor: save, discard, or leave the draft for later.
export const useDraftExits = (draft) => {
  const { journal, photos } = useAccount();
  const navigation = useNavigation();
  const isEnding = useRef(false);

  const end = async (work) => {
    if (isEnding.current) return false;
    isEnding.current = true;
    try {
      const { photoKeys, next } = await journal.transaction(async (tx) => ({
        photoKeys: await work(tx),
        next: draft.origin === "library" && (await nextLibraryDraft(tx)),
      }));
      Keyboard.dismiss();
      if (navigation.isFocused()) {
        if (next) navigation.replace("Editor", { draftId: next.id });
        else navigation.popToTop();
      }
      photos.release(photoKeys).catch(showError);
      return true;
    } catch (error) {
      isEnding.current = false;
      showError(error);
      return false;
    }
  };

  const park = useEffectEvent(async () => {
    if (isEnding.current) return;
    const isKept = await journal.transaction(async (tx) => {
      tx.announce(TOPICS.drafts);
      const left = await findDraft(tx, draft.id);
      if (!left || !isUntouched(left)) return Boolean(left);
      await removeDraft(tx, draft.id);
      return false;
    });
    if (isKept && draft.origin === "edit") showNotice({ text: t("editor.changesKept") });
  });

  useEffect(
    () => navigation.addListener("beforeRemove", () => void park().catch(showError)),
    [navigation],
  );

  return {
    save: async (values) => {
      if (
        await end(
          async (tx) => (await saveDraft(tx, draft.id, { values, spareId: newBowlId() })).photoKeys,
        )
      )
        feelSuccess();
    },
    discard: () => end((tx) => removeDraft(tx, draft.id)),
  };
};
