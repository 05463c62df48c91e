import { useEffect, useMemo, useState } from "react";
import { Dimensions } from "react-native";

import { useAfterPaint } from "@/hooks/search/useAfterPaint";
import { useKeyboardTop } from "@/hooks/search/useKeyboardTop";

const SHORTEST_ROW = 109;
// The list's padding and the count of results.
const ABOVE_ROWS = 26;
const TYPING_PAUSE_MS = 700;
const NO_BOWLS = [];

const rowsIn = (height) => Math.max(Math.ceil(height / SHORTEST_ROW), 1);

// Splits `bowls` into `top`, the first screenful, and the `rest`, which follows a moment later.
// A new search draws only the rows in sight until typing pauses, or until `showAll`.
// A rest that is about to go waits out of sight, below a `gap` of that many points.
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
  const painted = useAfterPaint(hasRest ? bowls : NO_BOWLS);
  const rest = useMemo(() => painted.slice(topCount), [painted, topCount]);
  return {
    top: bowls.slice(0, isCut ? inSight : topCount),
    rest,
    gap: !hasRest && rest.length > 0 ? topCount * SHORTEST_ROW : 0,
    showAll: () => setShownInFull(criteria),
  };
};
