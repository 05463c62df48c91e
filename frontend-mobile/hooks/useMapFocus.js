import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { t } from "@/constants/i18n";
import { askForFix, knownPosition } from "@/device/location";
import { useOwnPosition } from "@/hooks/queries/useOwnPosition";
import { showError, showNotice } from "@/hooks/store/useNoticeStore";

const POSITION_MAX_AGE_MS = 60 * 60_000;

// The newest position that the phone has given, or null. Undefined until it has been asked.
const useHere = () => {
  const [here, setHere] = useState();
  const [lastFix, setLastFix] = useState(null);
  const fix = useOwnPosition(useIsFocused() && here !== undefined);
  useEffect(() => {
    knownPosition(POSITION_MAX_AGE_MS).then(setHere);
  }, []);
  if (fix && fix !== lastFix && here !== undefined) {
    setLastFix(fix);
    setHere(fix);
  }
  return [here, setHere];
};

// Where the Map tab looks, as `view`, which holds props for MapFrame. It opens at the phone's last
// known position, else at the latest pin. After that only three things move it: a bowl that is
// newer than any before, a new `place` from a bowl's page, and the user.
export const useMapFocus = (pins, place) => {
  const [here, setHere] = useHere();
  const [view, setView] = useState({ moveCount: 0 });
  const [shown, setShown] = useState({ place: undefined, newestId: -Infinity });

  const moveTo = (points, scale) =>
    setView(({ moveCount }) => ({
      focus: points.map(({ lat, lng }) => ({ lat, lng })),
      scale,
      moveCount: moveCount + 1,
    }));

  if (pins && here !== undefined) {
    // An own pin's id rises with the time of its latest bowl.
    const newestId = Math.max(shown.newestId, pins[0]?.id ?? -Infinity);
    const show = (points, scale) => {
      setShown({ place, newestId });
      moveTo(points, scale);
    };
    if (place && place !== shown.place) show([place], "street");
    else if (here && !view.focus?.length) show([here], "town");
    else if (!view.focus || newestId > shown.newestId) show(pins.slice(0, 1), "town");
  }

  const locating = useMutation({
    mutationFn: askForFix,
    onMutate: () => here && moveTo([here], "street"),
    onError: (error) => showError(error),
    onSuccess: ({ fix, problem }) => {
      if (problem) showNotice({ text: t(`editor.location.${problem}`) });
      if (!fix) return;
      setHere(fix);
      moveTo([fix], "street");
    },
  });

  return { view, here, isLocating: locating.isPending, moveTo, goToHere: () => locating.mutate() };
};
