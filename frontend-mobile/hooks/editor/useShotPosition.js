import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAccount } from "@/contexts/AccountContext";
import { placeLateFix } from "@/database/draftSteps";
import { currentPosition } from "@/device/location";
import { applyChanges } from "@/hooks/editor/useDraftForm";
import { showError } from "@/hooks/store/useNoticeStore";
import { withFix } from "@/utils/draftRules";

// After this long the user may have left the shop, so a fix no longer says where the photo is from.
const JUST_TAKEN_MS = 3 * 60_000;

const shotTimeOf = ({ origin, content, createdAt }) => {
  if (origin === "edit") return null;
  return content.shotAt ?? (origin === "camera" ? createdAt : null);
};

const isJustTaken = (shotAt) => shotAt !== null && Date.now() - Date.parse(shotAt) < JUST_TAKEN_MS;

// Gives the current position, and hands it to the draft only if its photo has just been taken.
export const useShotPosition = (draft, form) => {
  const { journal } = useAccount();
  const [position, setPosition] = useState(null);
  const isOpen = useRef(true);
  const shotAt = shotTimeOf(draft);

  const handleFix = useEffectEvent((fix) => {
    const values = form.getValues();
    const hasOlderPhoto = values.pickedAt > shotAt;
    setPosition(fix);
    if (!fix || !isJustTaken(shotAt) || values.fix || hasOlderPhoto) return;
    if (isOpen.current) applyChanges(form, withFix(values, fix));
    else if (values.placeSource !== "user") {
      journal.transaction((tx) => placeLateFix(tx, draft.id, fix)).catch(showError);
    }
  });

  useEffect(() => {
    isOpen.current = true;
    currentPosition().then((fix) => handleFix(fix));
    return () => {
      isOpen.current = false;
    };
  }, [shotAt]);

  return position;
};
