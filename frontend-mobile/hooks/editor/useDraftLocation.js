import { hasPosition } from "@ramen-log/domain/geo/distance";
import { useEffect, useRef, useState } from "react";

import { t } from "@/constants/i18n";
import { useAccount } from "@/contexts/AccountContext";
import { addFix } from "@/database/draftSteps";
import { listHomesNear } from "@/database/editorHints";
import { findShopAt } from "@/database/shops";
import {
  allowLocation,
  insistOnLocation,
  knownPosition,
  quietFix,
  searchForFix,
  takeEarlyFix,
} from "@/device/location";
import { useDraftForm, useDraftValue } from "@/hooks/editor/useDraftForm";
import { showError } from "@/hooks/store/useNoticeStore";
import {
  askingWhereIAm,
  AT_THE_SHOP_METRES,
  findingShop,
  FIX_SEARCH_MS,
} from "@/utils/draftEvidence";
import { fixOfDraft, fixRequestedAt, placeFrom } from "@/utils/draftPlace";
import { ownOffer } from "@/utils/shopOffers";

const RECENT_POSITION_MS = 60_000;

const searchEndOf = (requestedAt) => Date.parse(requestedAt) + FIX_SEARCH_MS;

// The search outlives the editor. It ends early when a fix cannot be stored, as after a sign-out.
const locateDraft = (journal, id, requestedAt, earlyFix) => {
  const endsAt = searchEndOf(requestedAt);
  const store = (fix) =>
    journal.transaction((tx) => addFix(tx, id, { ...fix, requestedAt })).catch(() => false);
  earlyFix?.then((fix) => fix && Date.now() < endsAt && store(fix));
  return searchForFix(endsAt, store);
};

// The latest shot wants a fix, and so does a new bowl with no photo.
const fixRequestOf = ({ photoKey, evidence: { shots, begun, saved } }) =>
  (shots.at(-1) ?? (photoKey || saved ? null : begun))?.eatenAt;

// Searches for the draft's fix. When it is too late for that, gives the user's present position,
// which only orders the shops on offer.
export const useAutomaticFix = () => {
  const { journal } = useAccount();
  const { id, getValues } = useDraftForm();
  const requestedAt = useDraftValue(fixRequestOf);
  const [position, setPosition] = useState(null);

  useEffect(() => {
    allowLocation().then(async (isAllowed) => {
      if (!isAllowed) return;
      const values = getValues();
      if (Date.now() < searchEndOf(requestedAt) && !fixRequestedAt(values.evidence, requestedAt)) {
        locateDraft(journal, id, requestedAt, takeEarlyFix());
      } else if (!hasPosition(values)) {
        setPosition((await knownPosition(RECENT_POSITION_MS)) ?? (await quietFix()));
      }
    });
  }, [getValues, id, journal, requestedAt]);

  return position;
};

// A home with a shop next door could be either, so neither is filled in.
const findShopOrHome = async (journal, fix) => {
  const [shop, homes] = await Promise.all([
    findShopAt(journal, fix),
    listHomesNear(journal, fix, AT_THE_SHOP_METRES),
  ]);
  if (homes.length === 0) return shop && ownOffer(shop);
  const isOnlyHome = !shop || homes.some(({ shopName }) => shopName === shop.shopName);
  return isOnlyHome ? { shopName: shop?.shopName ?? t("editor.atHome"), atHome: true } : null;
};

// Tells a new bowl's draft which of the user's shops lies at its fix.
export const useShopAtFix = () => {
  const { journal } = useAccount();
  const { bowlId, change } = useDraftForm();
  const fix = useDraftValue(fixOfDraft);

  useEffect(() => {
    if (bowlId || !fix || fix.accuracy > AT_THE_SHOP_METRES) return;
    findShopOrHome(journal, fix).then(
      (shop) => shop && change(findingShop({ ...shop, ...placeFrom(fix) })),
      showError,
    );
  }, [bowlId, change, fix, journal]);
};

const IDLE = { isLocating: false, problem: null };

// "Where I am". `problem` is one of device/location's. `cancel` is for when the user chooses otherwise.
export const useWhereIAm = () => {
  const { journal } = useAccount();
  const { id, change, getValues } = useDraftForm();
  const [{ isLocating, problem }, setStatus] = useState(IDLE);
  const latest = useRef(null);
  const hasFix = useDraftValue(({ evidence }) =>
    Boolean(fixRequestedAt(evidence, evidence.placeChoices.at(-1)?.requestedAt)),
  );

  const ask = async () => {
    const requestedAt = new Date().toISOString();
    const report = (status) => latest.current === requestedAt && setStatus(status);
    latest.current = requestedAt;
    change(askingWhereIAm(getValues().evidence, requestedAt));
    report({ isLocating: true, problem: null });
    const access = await insistOnLocation();
    report({ isLocating: access.canLocate, problem: access.problem });
    if (!access.canLocate) return;
    await locateDraft(journal, id, requestedAt);
    if (Date.now() >= searchEndOf(requestedAt)) {
      report({ isLocating: false, problem: access.problem ?? "noFix" });
    }
  };

  const cancel = () => {
    latest.current = null;
    setStatus(IDLE);
  };

  return {
    ask,
    cancel,
    isLocating: isLocating && !hasFix,
    problem: hasFix && problem === "noFix" ? null : problem,
  };
};
