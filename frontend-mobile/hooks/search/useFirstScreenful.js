import { useEffect, useMemo, useState } from "react";

const SHORTEST_ROW = 107;
const TYPING_PAUSE_MS = 700;

// After the opening list, each new search draws only the rows that `height` has room for.
// The rest follow after a pause, or at once on `showAll`.
export const useFirstScreenful = (bowls, criteria, height) => {
  const [shownInFull, setShownInFull] = useState(null);
  if (shownInFull === null && criteria) setShownInFull(criteria);
  const rowCount = Math.ceil(height / SHORTEST_ROW);
  const isCut = shownInFull !== null && criteria !== shownInFull && bowls.length > rowCount;

  useEffect(() => {
    if (!isCut) return undefined;
    const timer = setTimeout(() => setShownInFull(criteria), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isCut, criteria]);

  const rows = useMemo(() => (isCut ? bowls.slice(0, rowCount) : bowls), [isCut, bowls, rowCount]);
  return { rows, showAll: () => setShownInFull(criteria) };
};
