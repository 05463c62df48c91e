import { useDeferredValue, useEffect, useState } from "react";
import { Dimensions } from "react-native";

import { useKeyboardTop } from "@/hooks/search/useKeyboardTop";

const SHORTEST_ROW = 109;
// The list's padding and the count of results.
const ABOVE_ROWS = 26;
const TYPING_PAUSE_MS = 700;
const NO_BOWLS = [];

const rowsIn = (height) => Math.max(Math.ceil(height / SHORTEST_ROW), 1);

// Splits `bowls` into `top`, the first screenful, and the `rest`, which follows a moment later.
// A new search draws only the rows in sight until typing pauses, or until `showAll`.
// `frame` is the list's {y, height} on the screen.
export const useListParts = (bowls, criteria, frame) => {
  const [topCount] = useState(() => rowsIn(Dimensions.get("window").height));
  const room = Math.min(frame.height, useKeyboardTop() - frame.y) - ABOVE_ROWS;
  const [shownInFull, setShownInFull] = useState(null);
  if (shownInFull === null && criteria) setShownInFull(criteria);
  const isNew = shownInFull !== null && criteria !== shownInFull;
  const inSight = Math.min(rowsIn(room), topCount);
  const isCut = isNew && bowls.length > inSight;

  useEffect(() => {
    if (!isCut) return undefined;
    const timer = setTimeout(() => setShownInFull(criteria), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isCut, criteria]);

  const hasRest = !isCut && bowls.length > topCount;
  const rest = useDeferredValue(hasRest ? bowls.slice(topCount) : NO_BOWLS);
  return {
    top: bowls.slice(0, isCut ? inSight : topCount),
    rest: hasRest ? rest : NO_BOWLS,
    showAll: () => setShownInFull(criteria),
  };
};
