import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { findDraft, findPileAround, isUntouched, removeDraft } from "@/database/drafts";
import { saveDraft } from "@/database/draftSteps";
import { findNumberInYear } from "@/database/editorHints";
import { TOPICS } from "@/database/topics";
import { feelSuccess } from "@/device/haptics";
import { useDraftForm, useEditorQuery } from "@/hooks/editor/useDraftForm";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";
import { useShopEdits } from "@/hooks/useShopEdits";
import { userPartOf } from "@/utils/draftEvidence";
import { savedText } from "@/utils/editorText";
import { addingTypedTag } from "@/utils/tagRules";

const NO_PILE = { before: 0, after: 0, nextId: null };

// Moving a bowl to another of the user's shops is no correction of a name.
const correctsName = ({ shopName, evidence: { saved, pick } }) =>
  shopName !== saved.shopName && !(pick?.isOwn && pick.shopName === shopName);

// The editor goes from draft to draft through the library's photos, or through all new bowls when it
// was opened from their list. The route counts how many it has `finished` on the way.
const usePile = (draft) => {
  const { fromList = false, finished = 0 } = useRoute().params;
  const hasPile = !draft.bowlId && (fromList || draft.origin === "library");
  const read = (db) => (hasPile ? findPileAround(db, draft, fromList ? null : "library") : NO_PILE);
  const { data } = useEditorQuery([TOPICS.drafts, "pile", draft.id], read, { enabled: hasPile });
  const { before, after, nextId } = data ?? NO_PILE;
  const number = finished + before + 1;
  return { read, nextId, number, total: number + after, fromList, finished };
};

// The ways out of the editor: save, discard, skip to the next draft, or leave this one for later.
export const useDraftExits = (draft) => {
  const { journal, photos } = useAccount();
  const navigation = useNavigation();
  const form = useDraftForm();
  const pile = usePile(draft);
  const { offerRename } = useShopEdits();

  const openNext = (draftId, params) =>
    navigation.replace("Editor", { draftId, fromList: pile.fromList, ...params });

  // `work` gives {photoKeys, bowlId?}. Resolves to that with the rest of the pile, unless it failed.
  const finish = async (work) => {
    if (form.isClosing()) return null;
    form.setClosing(true);
    const result = await journal
      .transaction(async (tx) => ({ ...(await work(tx)), ...(await pile.read(tx)) }))
      .catch(showError);
    if (!result) {
      form.setClosing(false);
      return null;
    }
    const left = result.before + result.after;
    const params = { finished: pile.finished + 1, leftAfterSave: result.bowlId && left };
    Keyboard.dismiss();
    if (navigation.isFocused()) {
      if (result.nextId) openNext(result.nextId, params);
      else navigation.popToTop();
    }
    photos.release(result.photoKeys);
    return { ...result, left };
  };

  const acknowledge = async (values, { bowlId, left }) => {
    const { saved: before } = values.evidence;
    if (left > 0) showNotice({ text: t("editor.savedWithLeft", { count: left }) });
    else if (!before) showNotice({ text: savedText(await findNumberInYear(journal, bowlId)) });
    else if (!correctsName(values) || !(await offerRename({ ...before, id: bowlId }))) {
      showNotice({ text: t("editor.saved") });
    }
  };

  const save = async () => {
    const values = form.getValues();
    // A tag that was typed but never added is saved too.
    const changes = { ...userPartOf(values), ...addingTypedTag(values) };
    const saved = await finish((tx) => saveDraft(tx, draft.id, changes));
    if (!saved?.bowlId) return;
    feelSuccess();
    if (!saved.nextId) await acknowledge(values, saved).catch(showError);
  };

  const leave = useEffectEvent(async () => {
    if (form.isClosing()) return;
    const isKept = await journal.transaction(async (tx) => {
      tx.announce(TOPICS.drafts);
      const left = await findDraft(tx, draft.id);
      if (!left || !isUntouched(left)) return Boolean(left);
      await removeDraft(tx, draft.id);
      return false;
    });
    if (isKept && draft.bowlId) showNotice({ text: t("editor.changesKept") });
  });

  useEffect(
    () => navigation.addListener("beforeRemove", () => void leave().catch(showError)),
    [navigation],
  );

  return {
    progress: pile.total > 1 ? { number: pile.number, total: pile.total } : null,
    save,
    discard: () => finish(async (tx) => ({ photoKeys: await removeDraft(tx, draft.id) })),
    skip: () =>
      pile.nextId ? openNext(pile.nextId, { finished: pile.finished }) : navigation.goBack(),
  };
};
